import {Inflate, strFromU8, ZipPassThrough} from 'fflate';
import {RecordsError} from '../records/Errors';

// fflate reads a zip either whole or by scanning every byte for headers, and checks no checksums. So the directory
// at the end of the file is read here, and each entry is then fetched on its own.
const LOCAL_HEADER = {signature: 0x04034b50, bytes: 30};
const DIRECTORY_ENTRY = {signature: 0x02014b50, bytes: 46};
const END = {signature: 0x06054b50, bytes: 22};
const END_64_LOCATOR = {signature: 0x07064b50, bytes: 20};
const END_64_BYTES = 56;
const LONGEST_COMMENT = 0xffff;
const SEE_ZIP64 = 0xffffffff;
const ZIP64_EXTRA = 1;
const STORED = 0;
const DEFLATED = 8;
const MOST_DIRECTORY_BYTES = 16e6;
const INFLATE_STEP_BYTES = 16384;

const damaged = () => new RecordsError('damaged');

/** Little-endian numbers, with a refusal for any that lies past the end. */
function numbersIn(bytes) {
  return (at, length) => {
    if (at < 0 || at + length > bytes.length) {
      throw damaged();
    }
    let value = 0;
    for (let index = length - 1; index >= 0; index--) {
      value = value * 256 + bytes[at + index];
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

async function findDirectory(file) {
  const tailLength = Math.min(file.size, END_64_LOCATOR.bytes + END.bytes + LONGEST_COMMENT);
  const tail = numbersIn(await readRange(file, file.size - tailLength, tailLength));
  let end = tailLength - END.bytes;
  while (end >= 0 && tail(end, 4) !== END.signature) {
    end--;
  }
  if (end < 0) {
    const startsAsZip = file.size >= 4 && numbersIn(await readRange(file, 0, 4))(0, 4) === LOCAL_HEADER.signature;
    throw startsAsZip ? damaged() : new RecordsError('foreign');
  }
  const locator = end - END_64_LOCATOR.bytes;
  if (locator >= 0 && tail(locator, 4) === END_64_LOCATOR.signature) {
    const end64 = numbersIn(await readRange(file, tail(locator + 8, 8), END_64_BYTES));
    return {length: end64(40, 8), position: end64(48, 8)};
  }
  return {length: tail(end + 12, 4), position: tail(end + 16, 4)};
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

/** The entries of a `file`, which is `{size, read(position, length)}`. */
export async function listEntries(file) {
  const {position, length} = await findDirectory(file);
  if (length > MOST_DIRECTORY_BYTES) {
    throw length > file.size ? damaged() : new RecordsError('tooLarge');
  }
  const bytes = await readRange(file, position, length);
  const number = numbersIn(bytes);
  const entries = [];
  for (let at = 0; at < length;) {
    if (number(at, 4) !== DIRECTORY_ENTRY.signature) {
      throw damaged();
    }
    const nameEnd = at + DIRECTORY_ENTRY.bytes + number(at + 28, 2);
    const extraEnd = nameEnd + number(at + 30, 2);
    const entry = {
      // The names that matter are ASCII, whichever encoding the rest are in.
      name: strFromU8(bytes.subarray(at + DIRECTORY_ENTRY.bytes, nameEnd), true),
      method: number(at + 10, 2),
      checksum: number(at + 16, 4),
      packedSize: number(at + 20, 4),
      size: number(at + 24, 4),
      position: number(at + 42, 4),
    };
    entries.push(widen(entry, number, nameEnd, extraEnd));
    at = extraEnd + number(at + 32, 2);
  }
  return entries;
}

/** Stops as soon as more comes out than the entry declared. */
function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
      inflater.push(packed.subarray(at, at + INFLATE_STEP_BYTES), at + INFLATE_STEP_BYTES >= packed.length);
    }
  } catch {
    throw damaged();
  }
  return bytes.subarray(0, filled);
}

/** fflate exposes its CRC-32 only as part of a zip entry. */
function checksumOf(bytes) {
  const entry = new ZipPassThrough('');
  entry.ondata = () => {};
  entry.push(bytes, true);
  return entry.crc < 0 ? entry.crc + 2 ** 32 : entry.crc;
}

/** An entry's bytes, unpacked and checked. */
export async function readEntry(file, entry, mostBytes) {
  if (Math.max(entry.size, entry.packedSize) > mostBytes) {
    throw new RecordsError('tooLarge');
  }
  const header = numbersIn(await readRange(file, entry.position, LOCAL_HEADER.bytes));
  if (header(0, 4) !== LOCAL_HEADER.signature || ![STORED, DEFLATED].includes(entry.method)) {
    throw damaged();
  }
  const start = entry.position + LOCAL_HEADER.bytes + header(26, 2) + header(28, 2);
  const packed = await readRange(file, start, entry.packedSize);
  const bytes = entry.method === DEFLATED ? inflate(packed, entry.size) : packed;
  if (bytes.length !== entry.size || checksumOf(bytes) !== entry.checksum) {
    throw damaged();
  }
  return bytes;
}
