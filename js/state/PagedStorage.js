import {RecordsError} from '../domain/records/Errors';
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

/**
 * A storage engine for redux-persist that takes state objects, spreads their records over pages, and writes only the
 * pages that changed.
 */
export function createPagedStorage() {
  let layout = EMPTY_LAYOUT;
  let isWritable = false;

  return {
    async getItem() {
      const stored = await readAll();
      layout = stored?.layout ?? EMPTY_LAYOUT;
      return stored && {...stored.records, _persist: {version: layout.version}};
    },

    /** redux-persist swallows a rejection, so a failure comes back as `{error}`, which `flush` hands on. */
    async setItem(key, {change, ...records}) {
      if (!isWritable) {
        return {};
      }
      try {
        const plan = planWrite(layout, {records, change}, newId());
        await database.setMany(plan.entries);
        layout = plan.layout;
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
      return ((await readRoot())?.revision ?? null) === layout.revision;
    },

    /** Makes `isCurrent` false until the next successful read. */
    forget() {
      layout = {...layout, revision: undefined};
    },
  };
}
