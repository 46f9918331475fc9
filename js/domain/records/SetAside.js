// Text that could not be read is kept under `damaged/`, with a list of the photo files that lost records may have named.
import {filesOf} from '../photos/PhotoFiles';
import {RECORD_START} from './Salvage';

const PREFIX = 'damaged/';
const PHOTO_LIST = '/photos';

export const isAsideKey = (key) => key.startsWith(PREFIX);
export const isPhotoListKey = (key) => isAsideKey(key) && key.endsWith(PHOTO_LIST);

/** The keys and values that keep some `damage` (see `recover`) and its photo files. */
export function asideEntries(damage, files, folder) {
  const texts = damage.filter(({text}) => text).map(({part, text}, at) => [`/${part}/${at}`, text]);
  const entries = [...texts, [PHOTO_LIST, files.join('\n')]];
  return Object.fromEntries(entries.map(([key, text]) => [PREFIX + folder + key, text]));
}

/** The photo files that these entries keep. */
export const asideFiles = (entries) =>
  Object.entries(entries).flatMap(([key, text]) => (isPhotoListKey(key) ? text.split('\n').filter(Boolean) : []));

/** Whether the entries hold any text, beside their lists of photos. */
export const hasAsideText = (entries) =>
  Object.entries(entries).some(([key, text]) => !isPhotoListKey(key) && /[^[\],]/.test(text));

const idsIn = (text, fields) =>
  Array.from(text.matchAll(new RegExp(`"(?:${fields})":"([\\w-]+)`, 'g')), ([, id]) => id);

/**
 * Takes out of the entries each record, whole or torn, that has one of these ids or belongs to a profile that has.
 * Gives the entries that `changed`, and the photo `files` that only those records named.
 */
export function withoutRecords(entries, ids) {
  const gone = new Set(ids);
  const changed = {};
  const files = [];
  for (const [key, text] of Object.entries(entries).filter(([one]) => !isPhotoListKey(one))) {
    const pieces = text.split(RECORD_START).map((piece, at) => (at > 0 ? RECORD_START + piece : piece));
    const isGone = (piece) => idsIn(piece, 'id|profileId').some((id) => gone.has(id));
    if (pieces.some(isGone)) {
      changed[key] = pieces.filter((piece) => !isGone(piece)).join('');
    }
    // A tear can run two people's records together, and then their photos cannot be told apart.
    const own = pieces.filter((piece) => isGone(piece) && idsIn(piece, 'profileId').every((id) => gone.has(id)));
    files.push(...own.flatMap((piece) => piece.match(/[\w-]+\.jpg(?=")/g) ?? []).flatMap(filesOf));
  }
  return {changed, files};
}
