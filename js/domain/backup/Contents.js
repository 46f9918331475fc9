import {RecordsError} from '../records/Errors';
import {byCollection, COLLECTIONS, PHOTO_FIELDS} from '../records/Records';
import {SCHEMAS} from '../records/schema';
import {lostOwnerIds, sortOut, standInProfiles} from '../records/Soundness';
import {createPacer} from './Pace';

const RECORDS_PER_STEP = 50;

// With more faults than this a file is no backup, and finding them all would take minutes.
const MAX_DAMAGED = 1000;

/**
 * A manifest's sound records, without any field that the app does not know, and the number of `lostRecords`.
 * Records whose profile is lost get one called `standInName`. If none is sound, the file is refused.
 */
export async function checkedContents(manifest, standInName) {
  const pace = createPacer();
  const records = byCollection(() => []);
  let lostRecords = 0;
  for (const name of COLLECTIONS) {
    const ids = new Set();
    for (let at = 0; at < manifest[name].length && lostRecords <= MAX_DAMAGED; at += RECORDS_PER_STEP) {
      const {sound, damaged} = sortOut(name, manifest[name].slice(at, at + RECORDS_PER_STEP), ids);
      records[name].push(...sound);
      lostRecords += damaged.length;
      await pace();
    }
  }
  const ownerIds = lostOwnerIds(records);
  const isAllLost = lostRecords > 0 && COLLECTIONS.every((name) => records[name].length === 0);
  if (isAllLost || lostRecords + ownerIds.length > MAX_DAMAGED) {
    throw new RecordsError('damaged');
  }
  records.profiles.push(...standInProfiles(ownerIds, records.profiles, standInName));
  return {...records, settings: SCHEMAS.backupSettings.safeParse(manifest.settings).data ?? {}, lostRecords};
}

/**
 * The `backup` with a new name for each photo whose name belongs to another record, here or in the backup, so that no
 * file is overwritten or shared. `sources` maps each of its photos' names to the one in the zip.
 */
export async function withOwnPhotoNames(backup, local, newPhotoName) {
  const pace = createPacer();
  const owners = new Map();
  const sources = new Map();
  const renamed = {...backup};
  const collections = Object.entries(PHOTO_FIELDS);
  for (const [collection, fields] of collections) {
    local[collection].forEach((record) => fields.forEach((field) => owners.set(record[field], record.id)));
  }
  for (const [collection, fields] of collections) {
    renamed[collection] = [];
    for (const record of backup[collection]) {
      let own = record;
      for (const field of fields.filter((one) => record[one])) {
        if (sources.has(record[field]) || (owners.get(record[field]) ?? record.id) !== record.id) {
          own = {...own, [field]: newPhotoName()};
        }
        sources.set(own[field], record[field]);
      }
      renamed[collection].push(own);
      await pace();
    }
  }
  return {backup: renamed, sources};
}
