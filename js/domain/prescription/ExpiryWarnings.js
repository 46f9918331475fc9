import {compareText} from '../text/Compare';
import {daysUntilExpiry, EXPIRING_SOON_DAYS} from './Expiry';

/** A warning stays this long after the expiry, unless the prescription is marked as replaced. */
const WARN_AFTER_DAYS = 60;

/**
 * The prescriptions whose expiry Home shows, soonest first. `own` has this person's next expiry and their last, if that
 * was lately; `others` has the same for everyone else, where it is near.
 */
export function expiryWarnings(prescriptions, profileId, today) {
  const inUse = prescriptions.filter(({replaced}) => !replaced).sort((a, b) => compareText(a.expiryDate, b.expiryDate));
  const daysLeft = ({expiryDate}) => daysUntilExpiry(expiryDate, today);
  const urgentOf = (list) => ({
    lapsed: list.findLast((one) => daysLeft(one) < 0 && daysLeft(one) >= -WARN_AFTER_DAYS),
    next: list.find((one) => daysLeft(one) >= 0),
  });
  const own = urgentOf(inUse.filter((one) => one.profileId === profileId));
  const other = urgentOf(inUse.filter((one) => one.profileId !== profileId));
  return {
    own: [own.lapsed, own.next].filter(Boolean),
    others: [other.lapsed, other.next].filter((one) => one && daysLeft(one) <= EXPIRING_SOON_DAYS),
  };
}
