import {strToU8} from 'fflate';
import {RecordsError} from '../records/Errors';
import {byCollection, COLLECTIONS} from '../records/Records';
import {FORMAT_VERSION} from '../records/StoredFormat';
import {decodeUtf8} from './FileData';
import {createPacer} from './Pace';

export const FORMAT = 'pupil-gauge-backup';

const RECORDS_A_PIECE = 50;
const MARKS_A_STEP = 4096;

// Each is above what the largest manifest of real records holds. JSON of 2 KB zipped can otherwise parse to gigabytes.
const MOST = {
  depth: 8,
  marks: 12e6,
  marksARecord: 1000,
  otherMarks: 1e6,
  containers: 5e5,
  records: 15e4,
  partLength: 1e5,
};

const damaged = () => new RecordsError('damaged');

/** The manifest's bytes, in pieces. Of the settings it takes those that make sense on another device. */
export async function manifestPieces(records) {
  const pace = createPacer();
  const {readingDistanceMm, remindersOn, activeProfileId} = records.settings;
  const head = {format: FORMAT, version: FORMAT_VERSION, settings: {readingDistanceMm, remindersOn, activeProfileId}};
  const pieces = [];
  let pending = JSON.stringify(head).slice(0, -1);
  for (const name of COLLECTIONS) {
    pending += `,"${name}":[`;
    for (let at = 0; at < records[name].length; at += RECORDS_A_PIECE) {
      const list = JSON.stringify(records[name].slice(at, at + RECORDS_A_PIECE));
      pieces.push(strToU8((at > 0 ? ',' : pending) + list.slice(1, -1)));
      pending = '';
      await pace();
    }
    pending += ']';
  }
  return [...pieces, strToU8(`${pending}}`)];
}

function parsePart(binary) {
  try {
    return JSON.parse(decodeUtf8(binary));
  } catch {
    throw damaged();
  }
}

/** Where the string that opens at `start` closes. */
function closingQuote(binary, start) {
  for (
    let at = binary.indexOf('"', start + 1);
    at >= 0 && at - start < MOST.partLength;
    at = binary.indexOf('"', at + 1)
  ) {
    let slashes = 0;
    while (binary[at - slashes - 1] === '\\') {
      slashes++;
    }
    if (slashes % 2 === 0) {
      return at;
    }
  }
  throw damaged();
}

/**
 * Parses one JSON object a record at a time, so that neither its size nor its depth can exhaust time or memory.
 * Gives the `outline`, in which each list is `[n]`, and the `lists` of objects that those numbers stand for.
 */
async function parseInParts(binary) {
  const pace = createPacer();
  const marks = /["{}[\],]/g;
  const count = {depth: 0, marks: 0, marksARecord: 0, otherMarks: 0, containers: 0, records: 0};
  const lists = [];
  let outline = '';
  let [list, partStart] = [null, binary.indexOf('{')];
  const partUpTo = (end) => {
    if (outline.length + end - partStart > MOST.partLength) {
      throw damaged();
    }
    return binary.slice(partStart, end);
  };

  while (marks.test(binary)) {
    const at = marks.lastIndex - 1;
    const mark = binary[at];
    if (mark === '"') {
      marks.lastIndex = closingQuote(binary, at) + 1;
    } else if (mark === '{' || mark === '[') {
      if (++count.depth > MOST.depth || ++count.containers > MOST.containers) {
        throw damaged();
      }
      if (count.depth === 2 && mark === '[') {
        outline += `${partUpTo(at)}[${lists.length}`;
        lists.push((list = []));
      } else if (count.depth === 3 && list) {
        [partStart, count.marksARecord] = [at, 0];
      }
    } else if (mark !== ',') {
      if (count.depth === 3 && list) {
        list.push(parsePart(partUpTo(at + 1)));
        count.records++;
      } else if (count.depth === 2 && list) {
        [list, partStart] = [null, at];
      }
      count.depth--;
    }
    if (list && count.depth > 2 ? ++count.marksARecord > MOST.marksARecord : ++count.otherMarks > MOST.otherMarks) {
      throw damaged();
    }
    if (++count.marks % MARKS_A_STEP === 0) {
      if (count.marks > MOST.marks || count.records > MOST.records) {
        throw damaged();
      }
      await pace();
    }
  }
  return {outline: parsePart(outline + partUpTo(binary.length)), lists};
}

/** Reads a manifest from a binary string. Its records are not yet checked. */
export async function parseManifest(binary) {
  const {outline, lists} = await parseInParts(binary);
  const {format, version, settings} = outline;
  if (format !== FORMAT) {
    throw new RecordsError('foreign');
  }
  if (version > FORMAT_VERSION) {
    throw new RecordsError('newer');
  }
  if (!Number.isInteger(version) || version < 1 || !COLLECTIONS.every((name) => Array.isArray(outline[name]))) {
    throw damaged();
  }
  return {version, settings, ...byCollection((name) => lists[outline[name][0]])};
}
