import {dayOf, daysBetween} from '../calendar/Days';

export const EXPIRING_SOON_DAYS = 60;

/** Whole calendar days: 0 on the last valid day, and negative after it. */
export const daysUntilExpiry = (expiryDate, now = new Date()) => daysBetween(dayOf(now), expiryDate);

/** @returns {'valid'|'expiring'|'expired'} */
export function expiryStatus(expiryDate, now = new Date()) {
  const days = daysUntilExpiry(expiryDate, now);
  if (days < 0) {
    return 'expired';
  }
  return days <= EXPIRING_SOON_DAYS ? 'expiring' : 'valid';
}
