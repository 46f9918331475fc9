import {createMigrate} from 'redux-persist';
import {FORMAT_VERSION} from '../domain/records/StoredFormat';
import {toVersion2} from '../domain/records/Version2';
import {toVersion3} from '../domain/records/Version3';

/**
 * For each version after the first, a function from the records of the version before to the records of that one.
 * It meets records before they are checked, and must leave alone any that are already in a later format.
 * Stored records and backups both pass through here.
 */
const MIGRATIONS = {2: toVersion2, 3: toVersion3};

/** Brings `{settings, profiles, measurements, prescriptions}` of some version to today's. */
export function migrate(records, version) {
  return createMigrate(MIGRATIONS)({...records, _persist: {version}}, FORMAT_VERSION);
}
