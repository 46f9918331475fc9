import {RecordsError} from './Errors';
import {COLLECTIONS, findById, PHOTO_FIELDS} from './Records';

/** The fields that the app keeps for itself. A change to them is no edit. */
const UPKEEP_FIELDS = ['updatedAt', 'reminderIds'];

const keysOf = (a, b) => [...new Set([...Object.keys(a), ...Object.keys(b)])];

function isSame(a, b) {
  return a instanceof Object && b instanceof Object
    ? keysOf(a, b).every((key) => isSame(a[key], b[key]))
    : (a ?? null) === (b ?? null);
}

/** The fields in which two copies of a record differ for their user. */
export const differingFields = (a, b) =>
  keysOf(a, b).filter((field) => !UPKEEP_FIELDS.includes(field) && !isSame(a[field], b[field]));

/**
 * The stored record `current` with an editor's `values`, where `base` is the record as that editor opened it. A field
 * that the editor left alone keeps what was saved meanwhile, and one that both changed is refused as
 * 'changedElsewhere'. Each eye counts as one field. Without a `base`, the values simply apply.
 */
export function withEdits(current, values, base = current) {
  const edited = differingFields(base, {...base, ...values}).filter((field) => values[field] !== undefined);
  if (edited.some((field) => !isSame(current[field], base[field]) && !isSame(current[field], values[field]))) {
    throw new RecordsError('changedElsewhere');
  }
  return {...current, ...Object.fromEntries(edited.map((field) => [field, values[field]]))};
}

/**
 * A user's change with its times: `updatedAt` on each record that it edits, and `notBackedUpSince` in the settings if
 * it is the first to add or edit a PD or a prescription since the last backup.
 */
export function stamped(change, records, now) {
  const next = {...change};
  let needsBackup = false;
  for (const collection of COLLECTIONS.filter((name) => change[name])) {
    const {add = [], update = []} = change[collection];
    let isNews = add.length > 0;
    const stamp = (record) => {
      const before = findById(records[collection], record.id);
      if (differingFields(before, record).length === 0) {
        return {...record, updatedAt: before.updatedAt};
      }
      isNews = true;
      // Later than the edit before it, even if the clock has been set back.
      return {...record, updatedAt: new Date(Math.max(now, Date.parse(before.updatedAt) + 1 || 0)).toISOString()};
    };
    next[collection] = {...change[collection], update: update.map(stamp)};
    needsBackup ||= isNews && collection in PHOTO_FIELDS;
  }
  if (needsBackup && !records.settings.notBackedUpSince) {
    next.settings = {...change.settings, notBackedUpSince: new Date(now).toISOString()};
  }
  return next;
}
