import {RecordsError} from '../domain/records/Errors';
import {NO_RECORDS} from '../domain/records/Records';
import {
  allPageKeys,
  EMPTY_SNAPSHOT,
  KEY_PREFIX,
  parseRoot,
  parseSnapshot,
  planWrite,
  ROOT_KEY,
} from '../domain/records/StoredFormat';
import {database} from '../platform/Storage';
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
async function readSnapshot() {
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
  return savedMeanwhile ? readSnapshot() : {...parseSnapshot(root, texts), version: root.version};
}

/**
 * A storage engine for redux-persist that takes state objects, spreads their records over pages, and writes only the
 * pages that changed.
 */
export function createPagedStorage() {
  let snapshot = EMPTY_SNAPSHOT;
  let isWritable = false;

  return {
    async getItem() {
      const stored = await readSnapshot();
      snapshot = stored ?? EMPTY_SNAPSHOT;
      return stored && {...stored.records, _persist: {version: stored.version}};
    },

    /** redux-persist swallows a rejection, so a failure comes back as `{error}`, which `flush` hands on. */
    async setItem(key, state) {
      if (!isWritable || Object.keys(NO_RECORDS).every((part) => state[part] === snapshot.records[part])) {
        return {};
      }
      try {
        // redux-persist goes on changing the object that it passed.
        const plan = planWrite(snapshot, {...state}, newId());
        await database.setMany(plan.entries);
        snapshot = plan.snapshot;
        return {};
      } catch (error) {
        return {error};
      }
    },

    /**
     * Lets through the writes that `flush` starts, and no others. Left alone, redux-persist answers a failed read by
     * writing its initial state over the stored one.
     */
    allowingWrites(flush) {
      isWritable = true;
      try {
        return flush();
      } finally {
        isWritable = false;
      }
    },

    /** Whether the disk still holds what this engine last read or wrote. */
    async isCurrent() {
      return ((await readRoot())?.revision ?? null) === snapshot.revision;
    },

    /** Makes `isCurrent` false until the next successful read. */
    forget() {
      snapshot = {...snapshot, revision: undefined};
    },
  };
}
