import {createNamer} from './ProfileNames';
import {isObject} from './Salvage';
import {SCHEMAS} from './schema';

/** The `createdAt` of a profile that was made to hold records whose own profile is lost. */
export const STAND_IN_TIME = new Date(0).toISOString();

const hasKeyBeyond = (one, other) =>
  isObject(one) &&
  isObject(other) &&
  Object.keys(one).some((key) => other[key] === undefined || hasKeyBeyond(one[key], other[key]));

/** The record as its schema gives it, which is the same object if that changes nothing; or null if it is damaged. */
export function soundRecord(collection, record) {
  const {data} = SCHEMAS[collection].safeParse(record);
  if (!data) {
    return null;
  }
  const [isMissing, isUnknown] = [hasKeyBeyond(data, record), hasKeyBeyond(record, data)];
  // A field that is missing, beside one that is unknown, is a damaged name: its default would hide a lost value.
  if (isMissing && isUnknown) {
    return null;
  }
  return isMissing || isUnknown ? data : record;
}

/** Parts a list into its `sound` records and the `damaged` ones. `ids` holds those that are taken, and grows. */
export function sortOut(collection, records, ids = new Set()) {
  const sound = [];
  const damaged = [];
  for (let at = 0; at < records.length; at++) {
    const record = soundRecord(collection, records[at]);
    if (record && !ids.has(record.id)) {
      ids.add(record.id);
      sound.push(record);
    } else {
      damaged.push(records[at]);
    }
  }
  return {sound, damaged};
}

/** A stand-in keeps the lost profile's id, so that a restore can put the real one in its place. */
export function standInProfiles(ids, profiles, name) {
  const distinct = createNamer(profiles.map((profile) => profile.name));
  return ids.map((id) => SCHEMAS.profiles.parse({id, name: distinct(name), createdAt: STAND_IN_TIME}));
}

/** The ids of the profiles that records belong to and that are not there. */
export function lostOwnerIds({profiles, measurements, prescriptions}) {
  const ids = new Set();
  measurements.concat(prescriptions).forEach((record) => ids.add(record.profileId));
  profiles.forEach((profile) => ids.delete(profile.id));
  return [...ids];
}
