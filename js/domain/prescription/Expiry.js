import {addYears, dayOf, daysBetween} from '../calendar/Days';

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

/** The prescription that expires next. When all have expired, the one that did so last. Replaced ones never count. */
export function nextExpiry(prescriptions, now = new Date()) {
  const today = dayOf(now);
  const comesBefore = (a, b) => (b < today ? a > b : a >= today && a < b);
  return prescriptions
    .filter(({replaced}) => !replaced)
    .reduce(
      (best, prescription) => (!best || comesBefore(prescription.expiryDate, best.expiryDate) ? prescription : best),
      null,
    );
}

/** What Home shows: this person's next expiry as `own`, and as `other` the soonest of anyone else's that is near. */
export function expiriesToShow(prescriptions, profileId, now = new Date()) {
  const own = nextExpiry(
    prescriptions.filter((one) => one.profileId === profileId),
    now,
  );
  const other = nextExpiry(
    prescriptions.filter((one) => one.profileId !== profileId),
    now,
  );
  return {own, other: other && expiryStatus(other.expiryDate, now) === 'expiring' ? other : null};
}

/** The expiry of a prescription that runs for `years` from its issue date, or from today when it has none. */
export const expiryAfterYears = (issueDate, years, now = new Date()) => addYears(issueDate || dayOf(now), years);
