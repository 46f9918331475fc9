import {Inflate} from 'fflate';
import {RecordsError} from '../records/Errors';
import {asBinary, asBytes, checksumOf} from './FileData';
import {createPacer} from './Pace';

// fflate reads a zip either whole or by scanning every byte for headers, and checks no checksums. So the directory
// at the end of the file is read here, and each entry is then fetched on its own.
const LOCAL_HEADER = {signature: 'PK\x03\x04', bytes: 30};
const DIRECTORY_ENTRY = {signature: 'PK\x01\x02', bytes: 46};
const END = {signature: 'PK\x05\x06', bytes: 22};
const END_64_LOCATOR = {signature: 'PK\x06\x07', bytes: 20};
const END_64_BYTES = 56;
const MAX_COMMENT_BYTES = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_EXTRA = 1;
const STORED = 0;
const DEFLATED = 8;
const MAX_DIRECTORY_BYTES = 16e6;
const INFLATE_STEP_BYTES = 16384;

const damaged = () => new RecordsError('damaged');

/** The little-endian numbers in a binary string, with a refusal for any that lies past the end. */
function numbersIn(bytes) {
  return (at, length) => {
    if (at < 0 || at + length > bytes.length) {
      throw damaged();
    }
    let value = 0;
    for (let index = length - 1; index >= 0; index--) {
      value = value * 256 + bytes.charCodeAt(at + index);
    }
    return value;
  };
}

async function readRange(file, position, length) {
  if (position + length > file.size) {
    throw damaged();
  }
  return length === 0 ? new Uint8Array(0) : file.read(position, length);
}

const readBinary = async (file, position, length) => asBinary(await readRange(file, position, length));

async function findDirectory(file) {
  const tailLength = Math.min(file.size, END_64_LOCATOR.bytes + END.bytes + MAX_COMMENT_BYTES);
  const tail = await readBinary(file, file.size - tailLength, tailLength);
  const end = tailLength < END.bytes ? -1 : tail.lastIndexOf(END.signature, tailLength - END.bytes);
  if (end < 0) {
    const startsAsZip = file.size >= 4 && (await readBinary(file, 0, 4)) === LOCAL_HEADER.signature;
    throw startsAsZip ? damaged() : new RecordsError('foreign');
  }
  const number = numbersIn(tail);
  const locator = end - END_64_LOCATOR.bytes;
  if (locator >= 0 && tail.startsWith(END_64_LOCATOR.signature, locator)) {
    const end64 = numbersIn(await readBinary(file, number(locator + 8, 8), END_64_BYTES));
    return {length: end64(40, 8), position: end64(48, 8)};
  }
  return {length: number(end + 12, 4), position: number(end + 16, 4)};
}

/** Zip64 keeps these three, in this order, in an extra field when the usual place holds SEE_ZIP64. */
function widen(entry, number, extraStart, extraEnd) {
  for (let at = extraStart; at + 4 <= extraEnd; at += 4 + number(at + 2, 2)) {
    if (number(at, 2) === ZIP64_EXTRA) {
      const wide = ['size', 'packedSize', 'position'].filter((field) => entry[field] === SEE_ZIP64);
      return {...entry, ...Object.fromEntries(wide.map((field, index) => [field, number(at + 4 + 8 * index, 8)]))};
    }
  }
  return entry;
}

function entryOf(line) {
  const number = numbersIn(line);
  const nameEnd = DIRECTORY_ENTRY.bytes + number(28, 2);
  const entry = {
    // The names that matter are ASCII, whichever encoding the rest are in. Some Windows tools write backslashes.
    name: line.slice(DIRECTORY_ENTRY.bytes, nameEnd).replace(/\\/g, '/'),
    hasPassword: number(8, 1) % 2 === 1,
    method: number(10, 2),
    checksum: number(16, 4),
    packedSize: number(20, 4),
    size: number(24, 4),
    position: number(42, 4),
  };
  return widen(entry, number, nameEnd, nameEnd + number(30, 2));
}

/** The entries of a `file`, which is `{size, read(position, length)}`. */
export async function listEntries(file) {
  const {position, length} = await findDirectory(file);
  if (length > MAX_DIRECTORY_BYTES) {
    throw length > file.size ? damaged() : new RecordsError('tooLarge');
  }
  const directory = await readBinary(file, position, length);
  const pace = createPacer();
  const entries = [];
  // Each entry is found by its signature and read within its own bytes, so that a damaged one hides no other.
  for (let at = directory.indexOf(DIRECTORY_ENTRY.signature), next; at >= 0; at = next) {
    next = directory.indexOf(DIRECTORY_ENTRY.signature, at + DIRECTORY_ENTRY.bytes);
    try {
      entries.push(entryOf(directory.slice(at, next < 0 ? length : next)));
    } catch {
      continue;
    }
    await pace();
  }
  if (length > 0 && entries.length === 0) {
    throw damaged();
  }
  return entries;
}

/** Stops as soon as more comes out than the entry declared. */
async function inflate(packed, size) {
  const pace = createPacer();
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
      inflater.push(asBytes(packed.slice(at, at + INFLATE_STEP_BYTES)), at + INFLATE_STEP_BYTES >= packed.length);
      await pace();
    }
  } catch {
    throw damaged();
  }
  return bytes.subarray(0, filled);
}

/** An entry's data, unpacked and checked. */
export async function readEntry(file, entry, maxBytes) {
  if (Math.max(entry.size, entry.packedSize) > maxBytes) {
    throw new RecordsError('tooLarge');
  }
  const header = await readBinary(file, entry.position, LOCAL_HEADER.bytes);
  if (!header.startsWith(LOCAL_HEADER.signature) || ![STORED, DEFLATED].includes(entry.method)) {
    throw damaged();
  }
  const number = numbersIn(header);
  const packed = await readRange(
    file,
    entry.position + LOCAL_HEADER.bytes + number(26, 2) + number(28, 2),
    entry.packedSize,
  );
  const data = entry.method === DEFLATED ? await inflate(packed, entry.size) : packed;
  if (data.length !== entry.size || (await checksumOf(data)) !== entry.checksum) {
    throw damaged();
  }
  return data;
}
