import {getStoredState} from 'redux-persist';
import {createPacer} from '../domain/backup/Pace';
import {RecordsError} from '../domain/records/Errors';
import {byCollection, COLLECTIONS, NO_RECORDS, orderOf} from '../domain/records/Records';
import {recover, unusedFiles} from '../domain/records/Recovery';
import {soundSettings} from '../domain/records/Rules';
import {asideEntries} from '../domain/records/SetAside';
import {lostOwnerIds, soundRecord} from '../domain/records/Soundness';
import {EMPTY_LAYOUT, KEY_PREFIX, planWrite, readStored, ROOT_KEY} from '../domain/records/StoredFormat';
import {listPhotoFiles} from '../platform/Photos';
import {database} from '../platform/Storage';
import {migrate} from './Migrations';
import {newId} from './NewId';

// Older SQLite takes at most 999 values in a query.
const KEYS_PER_READ = 500;

// Checking 5,000 records takes a second where there is no JIT. So a launch checks this many of each kind, and the rest
// after the first screen.
const CHECKED_AT_LAUNCH = 50;

export async function readValues(isWanted) {
  const keys = (await database.getAllKeys()).filter(isWanted);
  const texts = {};
  for (let at = 0; at < keys.length; at += KEYS_PER_READ) {
    Object.assign(texts, await database.getMany(keys.slice(at, at + KEYS_PER_READ)));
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
  const counts = byCollection((name) => records[name].length);
  return Object.assign(new RecordsError('unreadable'), {parts, counts, language: records.settings.language});
}

/** The records in order, if there are many and nothing is wrong with the first of each kind; or else null. */
function soundAtFirstSight(loaded) {
  const records = byCollection((name) => [...loaded[name]].sort(orderOf(name)));
  const looksSound = (name) =>
    records[name].slice(0, CHECKED_AT_LAUNCH).every((record) => soundRecord(name, record) === record);
  const isLong = COLLECTIONS.some((name) => records[name].length > CHECKED_AT_LAUNCH);
  return isLong && COLLECTIONS.every(looksSound) && lostOwnerIds(records).length === 0
    ? {...records, settings: soundSettings(loaded.settings)}
    : null;
}

/** Checks every record, leaving the screen time to draw. */
async function isAllSound(records) {
  const pace = createPacer();
  for (const name of COLLECTIONS) {
    const ids = new Set();
    for (const record of records[name]) {
      if (soundRecord(name, record) !== record || ids.has(record.id)) {
        return false;
      }
      ids.add(record.id);
      await pace();
    }
  }
  return true;
}

/** Keeps the records in pages, and writes only the pages that a change touches. */
export function createPagedStorage() {
  let layout = EMPTY_LAYOUT;
  let aside = null;
  let unchecked = null;

  return {
    /**
     * The records, checked and in today's format. Damage rejects with 'unreadable', the damaged `parts` and the
     * `counts` of what can be read. With `skipDamaged` it gives those, and the next write sets the rest aside.
     * When it `isLaunch`, most of a long list's check is left to `isCurrent`, which comes before any write.
     */
    async load({skipDamaged = false, standInName = '?', isLaunch = false} = {}) {
      const stored = await getStoredState({key: 'records', storage: engine, deserialize: false});
      if (!stored) {
        [layout, aside, unchecked] = [EMPTY_LAYOUT, null, null];
        return NO_RECORDS;
      }
      const migrated = await migrate(stored.records, stored.version);
      const shown = isLaunch && !skipDamaged && stored.torn.length === 0 && soundAtFirstSight(migrated);
      if (shown) {
        [layout, unchecked] = [stored.layout, shown];
        return shown;
      }
      const {records, damage} = recover(migrated, stored.torn, {standInName, newId});
      const isDamaged = damage.length > 0;
      if (isDamaged && !skipDamaged) {
        throw unreadable(records, damage);
      }
      aside = isDamaged ? asideEntries(damage, unusedFiles(await listPhotoFiles(), records), newId()) : null;
      layout = {...stored.layout, isTidy: stored.layout.isTidy && !isDamaged};
      unchecked = null;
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

    /** Whether what was last loaded or written here is sound, and is still what the disk holds. */
    async isCurrent() {
      if (unchecked && (await isAllSound(unchecked))) {
        unchecked = null;
      }
      return !unchecked && (await database.getItem(ROOT_KEY)) === layout.rootText;
    },
  };
}
