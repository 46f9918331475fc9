import {getStoredState} from 'redux-persist';
import {RecordsError} from '../domain/records/Errors';
import {byCollection, NO_RECORDS} from '../domain/records/Records';
import {asideEntries, isKeptPhotosKey, recover, unusedFiles} from '../domain/records/Recovery';
import {EMPTY_LAYOUT, KEY_PREFIX, planWrite, readStored, ROOT_KEY} from '../domain/records/StoredFormat';
import {listPhotoFiles} from '../platform/Photos';
import {database} from '../platform/Storage';
import {migrate} from './Migrations';
import {newId} from './NewId';

// Older SQLite takes at most 999 values in a query.
const KEYS_A_READ = 500;

async function readValues(isWanted) {
  const keys = (await database.getAllKeys()).filter(isWanted);
  const texts = {};
  for (let at = 0; at < keys.length; at += KEYS_A_READ) {
    Object.assign(texts, await database.getMany(keys.slice(at, at + KEYS_A_READ)));
  }
  return texts;
}

/** The storage engine that redux-persist reads from. It gives null when nothing was ever saved. */
const engine = {
  async getItem() {
    const rootText = await database.getItem(ROOT_KEY);
    const texts = await readValues((key) => key.startsWith(KEY_PREFIX));
    if ((await database.getItem(ROOT_KEY)) !== rootText) {
      // Another tab saved meanwhile.
      return engine.getItem();
    }
    return Object.keys(texts).length > 0 ? readStored(texts) : null;
  },
};

function unreadable(records, damage) {
  const parts = [...new Set(damage.map(({part}) => part))];
  return Object.assign(new RecordsError('unreadable'), {parts, counts: byCollection((name) => records[name].length)});
}

/** The photo files that were set aside with damaged records, and are never swept. */
export async function readKeptFiles() {
  return new Set(Object.values(await readValues(isKeptPhotosKey)).flatMap((text) => text.split('\n')));
}

/** Keeps the records in pages, and writes only the pages that a change touches. */
export function createPagedStorage() {
  let layout = EMPTY_LAYOUT;
  let aside = null;

  return {
    /**
     * The records, checked and in today's format. Damage rejects with 'unreadable', the damaged `parts` and the
     * `counts` of what can be read. With `skipDamaged` it gives those, and the next write sets the rest aside.
     */
    async load({skipDamaged = false, standInName = '?'} = {}) {
      const stored = await getStoredState({key: 'records', storage: engine, deserialize: false});
      if (!stored) {
        [layout, aside] = [EMPTY_LAYOUT, null];
        return NO_RECORDS;
      }
      const migrated = await migrate(stored.records, stored.version);
      const {records, damage} = recover(migrated, stored.torn, {standInName, newId});
      const isDamaged = damage.length > 0;
      if (isDamaged && !skipDamaged) {
        throw unreadable(records, damage);
      }
      aside = isDamaged ? asideEntries(damage, unusedFiles(await listPhotoFiles(), records), newId()) : null;
      layout = {...stored.layout, isTidy: stored.layout.isTidy && !isDamaged};
      return records;
    },

    /** Writes a `change`, which led to `records`, in one transaction. */
    async write(records, change) {
      const plan = planWrite(layout, {records, change}, newId());
      await database.setMany({...aside, ...plan.entries});
      [layout, aside] = [plan.layout, null];
    },

    /** Whether what was loaded was damaged or of an older format, and has not been written since. */
    needsRewriting: () => !layout.isTidy && layout !== EMPTY_LAYOUT,

    /** Whether the disk still holds what was last loaded or written here. */
    isCurrent: async () => (await database.getItem(ROOT_KEY)) === layout.rootText,
  };
}
