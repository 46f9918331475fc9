import {dayOf, daysBetween} from '../calendar/Days';

const PATIENCE_DAYS = 60;

/**
 * Why to suggest a backup, if there are records that none holds: 'evictable' where the browser may drop them, or 'old'
 * two months after the last backup or, if there never was one, after the first record. Otherwise null.
 */
export function backupNudgeOf({settings, hasRecords, mayBeEvicted, today}) {
  if (!hasRecords || !settings.notBackedUpSince) {
    return null;
  }
  if (mayBeEvicted) {
    return 'evictable';
  }
  return daysBetween(dayOf(settings.backedUpAt ?? settings.notBackedUpSince), today) >= PATIENCE_DAYS ? 'old' : null;
}
