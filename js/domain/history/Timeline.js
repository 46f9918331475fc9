import {dayOfPd} from '../optics/PdRecord';
import {dayOfPrescription} from '../prescription/Current';
import {compareText} from '../text/Compare';

export const isPrescription = (record) => 'expiryDate' in record;

/** The day under which a record is listed. */
export const dayShown = (record) => (isPrescription(record) ? dayOfPrescription(record) : dayOfPd(record));

const newestFirst = (a, b) => compareText(b.day, a.day) || compareText(b.time, a.time);

/** Both kinds as one list, by the day shown and then by the time saved. `measurements` are newest first already. */
export function mergeNewestFirst(measurements, prescriptions) {
  const placed = (record) => ({record, day: dayShown(record), time: record.takenAt ?? record.createdAt});
  const waiting = prescriptions.map(placed).sort(newestFirst);
  const merged = [];
  let next = 0;
  for (const measurement of measurements) {
    const place = next < waiting.length && placed(measurement);
    while (next < waiting.length && newestFirst(waiting[next], place) < 0) {
      merged.push(waiting[next++].record);
    }
    merged.push(measurement);
  }
  return merged.concat(waiting.slice(next).map(({record}) => record));
}
