import {createMigrate} from 'redux-persist';
import {FORMAT_VERSION} from '../domain/records/StoredFormat';
import {toVersion2} from '../domain/records/Version2';

/**
 * For each version after the first, a function from the records of the version before to the records of that one.
 * It must return new objects for whatever it changes. Stored records and backups both pass through here.
 */
export const MIGRATIONS = {2: toVersion2};

/** Takes `{settings, profiles, measurements, prescriptions, _persist: {version}}`. */
export function migrate(stored) {
  return createMigrate(MIGRATIONS)(stored, FORMAT_VERSION);
}
