import {addDays, atLocalHour, dayOf} from '../calendar/Days';
import {compareText} from '../text/Compare';

export const REMINDER_DAYS_BEFORE = [60, 7];
export const REMINDER_HOUR = 9;
/** iOS keeps no more pending notifications than this. Later ones are scheduled as earlier ones pass. */
export const PENDING_LIMIT = 64;

const reminderId = ({id, expiryDate}, daysBefore) => `${id}_${expiryDate}_${daysBefore}`;

/**
 * What the system should hold at `now`.
 *
 * `upcoming` is the soonest reminders, in order. `dueIds` are those whose time passed earlier today: they are never
 * scheduled, but one that Android has held back to save power must not be cancelled either.
 *
 * Days are compared as text, so that date arithmetic is done only for the few reminders that can make the list.
 */
export function planReminders({prescriptions, remindersOn}, now) {
  if (!remindersOn) {
    return {upcoming: [], dueIds: []};
  }
  const today = dayOf(now);
  const todayHasPassed = atLocalHour(today, REMINDER_HOUR) <= now;
  const inUse = prescriptions.filter(({replaced}) => !replaced);
  const dueIds = [];
  const candidates = REMINDER_DAYS_BEFORE.flatMap((daysBefore) => {
    const expiryForToday = addDays(today, daysBefore);
    const ahead = [];
    for (const prescription of inUse) {
      if (prescription.expiryDate === expiryForToday && todayHasPassed) {
        dueIds.push(reminderId(prescription, daysBefore));
      } else if (prescription.expiryDate >= expiryForToday) {
        ahead.push(prescription);
      }
    }
    return ahead
      .sort((a, b) => compareText(a.expiryDate, b.expiryDate))
      .slice(0, PENDING_LIMIT)
      .map((prescription) => ({
        id: reminderId(prescription, daysBefore),
        prescription,
        timestamp: atLocalHour(addDays(prescription.expiryDate, -daysBefore), REMINDER_HOUR).getTime(),
      }));
  });
  return {upcoming: candidates.sort((a, b) => a.timestamp - b.timestamp).slice(0, PENDING_LIMIT), dueIds};
}

/** The `reminderIds` of each prescription whose record differs from the reminders that are now `scheduled`. */
export function changedReminderIds(prescriptions, scheduled) {
  const idsOf = new Map();
  for (const {id, prescriptionId} of scheduled) {
    idsOf.set(prescriptionId, [...(idsOf.get(prescriptionId) ?? []), id]);
  }
  const changes = {};
  for (const {id, reminderIds} of prescriptions) {
    const ids = idsOf.get(id) ?? [];
    if (String(ids) !== String(reminderIds)) {
      changes[id] = ids;
    }
  }
  return changes;
}
