import {strToU8} from 'fflate';
import {RecordsError} from '../records/Errors';
import {byCollection, COLLECTIONS} from '../records/Records';
import {isObject} from '../records/Salvage';
import {FORMAT_VERSION} from '../records/StoredFormat';
import {decodeUtf8} from './FileData';
import {createPacer} from './Pace';

export const FORMAT = 'pupil-gauge-backup';

const RECORDS_PER_PIECE = 50;

// JSON of a few megabytes can parse to gigabytes. Each cap is above what the largest manifest of real records holds.
const MAX_MARKS = {'{': 5e5, '[': 5e5, ',': 5e6};
const MAX_RECORD_LENGTH = 1e5;

// Below the shortest real record, a profile of format 1.
const MIN_RECORD_LENGTH = 50;

const damaged = () => new RecordsError('damaged');

/** The manifest's bytes, in pieces. */
export async function manifestPieces(records) {
  const pace = createPacer();
  const head = {format: FORMAT, version: FORMAT_VERSION, settings: records.settings};
  const pieces = [];
  let pending = JSON.stringify(head).slice(0, -1);
  for (const name of COLLECTIONS) {
    pending += `,"${name}":[`;
    for (let at = 0; at < records[name].length; at += RECORDS_PER_PIECE) {
      const list = JSON.stringify(records[name].slice(at, at + RECORDS_PER_PIECE));
      pieces.push(strToU8((at > 0 ? ',' : pending) + list.slice(1, -1)));
      pending = '';
      await pace();
    }
    pending += ']';
  }
  return [...pieces, strToU8(`${pending}}`)];
}

async function hasTooManyMarks(binary) {
  const pace = createPacer();
  for (const [mark, max] of Object.entries(MAX_MARKS)) {
    let count = 0;
    for (let at = 0; at < binary.length && count <= max; at += MAX_RECORD_LENGTH) {
      count += binary.slice(at, at + MAX_RECORD_LENGTH).split(mark).length - 1;
      await pace();
    }
    if (count > max) {
      return true;
    }
  }
  return false;
}

/** Undefined for bytes that are not JSON in UTF-8, or that hold a record too long or too deep to be real. */
async function parseRecords(binary) {
  const pace = createPacer();
  try {
    const manifest = JSON.parse(decodeUtf8(binary.slice(binary.indexOf('{'))));
    const records = COLLECTIONS.flatMap((name) => manifest[name] ?? []);
    if (records.length > binary.length / MIN_RECORD_LENGTH) {
      return undefined;
    }
    for (const record of records) {
      if (JSON.stringify(record).length > MAX_RECORD_LENGTH) {
        return undefined;
      }
      await pace();
    }
    return manifest;
  } catch {
    return undefined;
  }
}

/** Reads a manifest from a binary string. Its records are objects, and not yet checked. */
export async function parseManifest(binary) {
  const manifest = !(await hasTooManyMarks(binary)) && (await parseRecords(binary));
  if (!manifest) {
    throw damaged();
  }
  const {format, version, settings} = manifest;
  if (format !== FORMAT) {
    throw new RecordsError('foreign');
  }
  if (version > FORMAT_VERSION) {
    throw new RecordsError('newer');
  }
  if (!Number.isInteger(version) || version < 1 || !COLLECTIONS.every((name) => Array.isArray(manifest[name]))) {
    throw damaged();
  }
  return {version, settings, ...byCollection((name) => manifest[name].map((one) => (isObject(one) ? one : {})))};
}
