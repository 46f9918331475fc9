import {RecordsError} from './Errors';
import {COLLECTIONS, DEFAULT_SETTINGS, orderOf, TIME_FIELD} from './Records';

export const FORMAT_VERSION = 2;
export const DATABASE_NAME = 'pupil-gauge';
export const KEY_PREFIX = 'records/';
export const ROOT_KEY = `${KEY_PREFIX}root`;

// With the longest possible notes a page stays under 1 MB, half of what Android can read back.
const RECORDS_A_PAGE = 20;

const pageKey = (collection, number) => `${KEY_PREFIX}${collection}/${number}`;
const byCollection = (make) => Object.fromEntries(COLLECTIONS.map((name) => [name, make(name)]));

/** A layout mirrors the disk: its version and revision, and the records as they lie in their pages. */
export const EMPTY_LAYOUT = {version: null, revision: null, pages: byCollection(() => [])};

function parse(text, isValid) {
  let value;
  try {
    value = JSON.parse(text);
  } catch {
    // The parser's own error quotes the text, which is the user's.
    throw new RecordsError('unreadable');
  }
  if (!value || !isValid(value)) {
    throw new RecordsError('unreadable');
  }
  return value;
}

export function parseRoot(text) {
  if (parse(text, ({version}) => Number.isInteger(version)).version > FORMAT_VERSION) {
    throw new RecordsError('newer');
  }
  return parse(
    text,
    ({settings, pages}) => settings instanceof Object && COLLECTIONS.every((name) => Number.isInteger(pages?.[name])),
  );
}

function pageKeysOf(root, collection) {
  return Array.from({length: root.pages[collection]}, (_, number) => pageKey(collection, number));
}

export function allPageKeys(root) {
  return COLLECTIONS.flatMap((collection) => pageKeysOf(root, collection));
}

export function parsePages(root, texts) {
  const pages = byCollection((collection) => {
    const isRecord = (record) => typeof record?.id === 'string' && typeof record[TIME_FIELD[collection]] === 'string';
    return pageKeysOf(root, collection).map((key) =>
      parse(texts[key], (page) => Array.isArray(page) && page.every(isRecord)),
    );
  });
  const lists = byCollection((collection) => pages[collection].flat().sort(orderOf(collection)));
  return {
    layout: {version: root.version, revision: root.revision, pages},
    records: {settings: {...DEFAULT_SETTINGS, ...root.settings}, ...lists},
  };
}

function changePages(pages, {add = [], update = [], remove = []}) {
  const goneIds = new Set([...update, ...remove].map((record) => record.id));
  const stays = (record) => !goneIds.has(record.id);
  const next = goneIds.size ? pages.map((page) => (page.every(stays) ? page : page.filter(stays))) : pages.slice();
  const waiting = [...update, ...add];
  for (let number = 0; waiting.length > 0; number++) {
    const page = next[number] ?? [];
    if (page.length < RECORDS_A_PAGE) {
      next[number] = page.concat(waiting.splice(0, RECORDS_A_PAGE - page.length));
    }
  }
  return next;
}

/**
 * The keys to write, in one transaction, for a `change` (see `applyChange`) that led to `records`; and the layout
 * after it. Records that were migrated, or never stored, are written whole.
 */
export function planWrite(layout, {records, change}, revision) {
  const entries = {};
  const pages = byCollection((collection) => {
    const before = layout.pages[collection];
    const after =
      layout.version === FORMAT_VERSION
        ? change[collection] && changePages(before, change[collection])
        : changePages(before, {remove: before.flat(), add: records[collection]});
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
  return {entries, layout: {version: FORMAT_VERSION, revision, pages}};
}
