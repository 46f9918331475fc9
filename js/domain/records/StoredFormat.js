import {RecordsError} from './Errors';
import {byCollection, COLLECTIONS} from './Records';
import {isObject, parseJson, salvageRecords} from './Salvage';

export const FORMAT_VERSION = 3;
export const DATABASE_NAME = 'pupil-gauge';
export const KEY_PREFIX = 'records/';
export const ROOT_KEY = `${KEY_PREFIX}root`;

// With the longest possible notes a page stays under 1 MB, half of what Android can read back.
const RECORDS_PER_PAGE = 20;

const pageKey = (collection, number) => `${KEY_PREFIX}${collection}/${number}`;

/**
 * A layout mirrors the disk: the root's text, and the records as they lie in their pages. Unless `isTidy`, the pages
 * are absent, damaged or of an older format, and the next write replaces them all.
 */
export const EMPTY_LAYOUT = {isTidy: false, rootText: null, pages: byCollection(() => [])};

/** The chosen language can be read even from a root that is torn or of a newer format, for the page that says so. */
const languageIn = (rootText) => /"language":"([\w-]+)"/.exec(rootText)?.[1] ?? null;

/** Null for one that is lost or damaged. */
function parseRoot(text) {
  const root = parseJson(text);
  if (root?.version > FORMAT_VERSION) {
    throw Object.assign(new RecordsError('newer'), {language: languageIn(text)});
  }
  const isWhole =
    Number.isInteger(root?.version) &&
    root.version >= 1 &&
    isObject(root.settings) &&
    COLLECTIONS.every((name) => Number.isInteger(root.pages?.[name]));
  return isWhole ? root : null;
}

/** The keys say which pages there are, and the root only how many there should be. */
function pageCountOf(keys, collection) {
  const prefix = pageKey(collection, '');
  return keys.reduce(
    (count, key) => Math.max(count, (key.startsWith(prefix) && Number(key.slice(prefix.length)) + 1) || 0),
    0,
  );
}

/**
 * Reads all that can be read from `texts`, the database's keys and values. Gives the `layout`, the `version`, the
 * `records`, unchecked and in no order, and `torn`: a `{part, text}` for each value that is damaged or lost.
 */
export function readStored(texts) {
  const rootText = texts[ROOT_KEY] ?? null;
  const root = parseRoot(rootText);
  const torn = root ? [] : [{part: 'settings', text: rootText}];
  const pages = byCollection((part) => {
    const length = pageCountOf(Object.keys(texts), part);
    if (root?.pages[part] > length) {
      torn.push({part, text: null});
    }
    return Array.from({length}, (_, number) => {
      const text = texts[pageKey(part, number)] ?? null;
      const page = parseJson(text);
      if (Array.isArray(page) && page.every(isObject)) {
        return page;
      }
      torn.push({part, text});
      return salvageRecords(text);
    });
  });
  // Migrations leave alone what is already in a later format, so an unknown version can count as the first.
  const version = root?.version ?? 1;
  return {
    layout: {isTidy: version === FORMAT_VERSION && torn.length === 0, rootText, pages},
    version,
    records: {
      settings: root?.settings ?? {language: languageIn(rootText)},
      ...byCollection((name) => pages[name].flat()),
    },
    torn,
  };
}

function changePages(pages, {add = [], update = [], remove = []}) {
  const goneIds = new Set([...update, ...remove].map((record) => record.id));
  const stays = (record) => !goneIds.has(record.id);
  const next = goneIds.size ? pages.map((page) => (page.every(stays) ? page : page.filter(stays))) : pages.slice();
  const waiting = [...update, ...add];
  for (let number = 0; waiting.length > 0; number++) {
    const page = next[number] ?? [];
    if (page.length < RECORDS_PER_PAGE) {
      next[number] = page.concat(waiting.splice(0, RECORDS_PER_PAGE - page.length));
    }
  }
  return next;
}

/**
 * The keys to write, in one transaction, for a `change` (see `applyChange`) that led to `records`; and the layout
 * after it.
 */
export function planWrite(layout, {records, change}, revision) {
  const entries = {};
  const pages = byCollection((collection) => {
    const before = layout.pages[collection];
    const after = layout.isTidy
      ? change[collection] && changePages(before, change[collection])
      : changePages(
          before.map(() => []),
          {add: records[collection]},
        );
    after?.forEach((page, number) => {
      if (page !== before[number]) {
        entries[pageKey(collection, number)] = JSON.stringify(page);
      }
    });
    return after ?? before;
  });
  entries[ROOT_KEY] = JSON.stringify({
    version: FORMAT_VERSION,
    revision,
    settings: records.settings,
    pages: byCollection((collection) => pages[collection].length),
  });
  return {entries, layout: {isTidy: true, rootText: entries[ROOT_KEY], pages}};
}
