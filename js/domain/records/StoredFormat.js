import {RecordsError} from './Errors';
import {COLLECTIONS, DEFAULT_SETTINGS, NO_RECORDS, orderOf, TIME_FIELD} from './Records';

export const FORMAT_VERSION = 1;
export const DATABASE_NAME = 'pupil-gauge';
export const KEY_PREFIX = 'records/';
export const ROOT_KEY = `${KEY_PREFIX}root`;

// With the longest possible notes a page stays under 1 MB, half of what Android can read back.
const RECORDS_A_PAGE = 20;

const pageKey = (collection, number) => `${KEY_PREFIX}${collection}/${number}`;
const byCollection = (make) => Object.fromEntries(COLLECTIONS.map((name) => [name, make(name)]));

/** A snapshot mirrors the disk: the records in order, and the same records as they lie in their pages. */
export const EMPTY_SNAPSHOT = {revision: null, records: NO_RECORDS, pages: byCollection(() => [])};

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

export function parseSnapshot(root, texts) {
  const pages = byCollection((collection) => {
    const isRecord = (record) => typeof record?.id === 'string' && typeof record[TIME_FIELD[collection]] === 'string';
    return pageKeysOf(root, collection).map((key) =>
      parse(texts[key], (page) => Array.isArray(page) && page.every(isRecord)),
    );
  });
  const lists = byCollection((collection) => pages[collection].flat().sort(orderOf(collection)));
  return {revision: root.revision, pages, records: {settings: {...DEFAULT_SETTINGS, ...root.settings}, ...lists}};
}

/** Records are immutable and in order, so two lists differ only between their common start and their common end. */
function difference(before, after) {
  const shortest = Math.min(before.length, after.length);
  let start = 0;
  while (start < shortest && before[start] === after[start]) {
    start++;
  }
  let end = 0;
  while (end < shortest - start && before[before.length - 1 - end] === after[after.length - 1 - end]) {
    end++;
  }
  const gone = new Set(before.slice(start, before.length - end));
  const come = after.slice(start, after.length - end).filter((record) => !gone.delete(record));
  return {gone, come};
}

function repage(pages, before, after) {
  const {gone, come} = difference(before, after);
  const isGone = (record) => gone.has(record);
  const next = gone.size
    ? pages.map((page) => (page.some(isGone) ? page.filter((record) => !isGone(record)) : page))
    : pages.slice();
  for (let number = 0; come.length > 0; number++) {
    const page = next[number] ?? [];
    if (page.length < RECORDS_A_PAGE) {
      next[number] = page.concat(come.splice(0, RECORDS_A_PAGE - page.length));
    }
  }
  return next;
}

/** The keys to write, in one transaction, to bring the disk from a snapshot to `records`; and the snapshot after. */
export function planWrite(snapshot, records, revision) {
  const entries = {};
  const pages = byCollection((collection) => {
    const before = snapshot.pages[collection];
    if (snapshot.records[collection] === records[collection]) {
      return before;
    }
    const after = repage(before, snapshot.records[collection], records[collection]);
    after.forEach((page, number) => {
      if (page !== before[number]) {
        entries[pageKey(collection, number)] = JSON.stringify(page);
      }
    });
    return after;
  });
  entries[ROOT_KEY] = JSON.stringify({
    version: FORMAT_VERSION,
    revision,
    settings: records.settings,
    pages: byCollection((collection) => pages[collection].length),
  });
  return {entries, snapshot: {revision, records, pages}};
}
