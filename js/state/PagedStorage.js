import {getStoredState} from 'redux-persist';
import {RecordsError} from '../domain/records/Errors';
import {NO_RECORDS} from '../domain/records/Records';
import {
  allPageKeys,
  EMPTY_LAYOUT,
  KEY_PREFIX,
  parseRoot,
  parsePages,
  planWrite,
  ROOT_KEY,
} from '../domain/records/StoredFormat';
import {database} from '../platform/Storage';
import {migrate} from './Migrations';
import {newId} from './NewId';

// Older SQLite takes at most 999 values in a query.
const KEYS_A_READ = 500;

async function readRoot() {
  const text = await database.getItem(ROOT_KEY);
  return text === null ? null : parseRoot(text);
}

async function readPages(root) {
  const keys = allPageKeys(root);
  const texts = {};
  for (let at = 0; at < keys.length; at += KEYS_A_READ) {
    Object.assign(texts, await database.getMany(keys.slice(at, at + KEYS_A_READ)));
  }
  return texts;
}

/** Resolves with null when nothing was ever saved. */
async function readAll() {
  const hasKeys = (await database.getAllKeys()).some((key) => key.startsWith(KEY_PREFIX));
  const root = await readRoot();
  if (!root) {
    if (hasKeys) {
      throw new RecordsError('unreadable');
    }
    return null;
  }
  const texts = await readPages(root);
  const savedMeanwhile = (await readRoot())?.revision !== root.revision;
  return savedMeanwhile ? readAll() : parsePages(root, texts);
}

/** Keeps the records in pages, and writes only the pages that a change touches. */
export function createPagedStorage() {
  let layout = EMPTY_LAYOUT;

  return {
    /** The records, in today's format. */
    async load() {
      let found = EMPTY_LAYOUT;
      const getItem = async () => {
        const stored = await readAll();
        found = stored?.layout ?? found;
        return stored && {...stored.records, _persist: {version: found.version}};
      };
      const stored = await getStoredState({key: 'records', storage: {getItem}, deserialize: false});
      const {settings, profiles, measurements, prescriptions} = (await migrate(stored)) ?? NO_RECORDS;
      layout = found;
      return {settings, profiles, measurements, prescriptions};
    },

    /** Writes a `change`, which led to `records`, in one transaction. */
    async write(records, change) {
      const plan = planWrite(layout, {records, change}, newId());
      await database.setMany(plan.entries);
      layout = plan.layout;
    },

    /** Whether the disk still holds what was last loaded or written here. */
    async isCurrent() {
      return ((await readRoot())?.revision ?? null) === layout.revision;
    },
  };
}
