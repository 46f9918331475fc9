// A file's data is a Uint8Array, or a binary string with one character for each byte. Phones use the string: their
// files cross the bridge as base64, which the engine turns into one natively and into an array only in slow JavaScript.
import CRC32 from 'crc-32';
import {strFromU8, strToU8} from 'fflate';
import {createPacer} from './Pace';

const CHECKSUM_STEP = 65536;

const isBinary = (data) => typeof data === 'string';

export const asBinary = (data) => (isBinary(data) ? data : strFromU8(data, true));

export const asBytes = (data) => (isBinary(data) ? strToU8(data, true) : data);

/** The text of a binary string in UTF-8. These two functions are native, where Hermes may have no TextDecoder. */
export const decodeUtf8 = (binary) => decodeURIComponent(escape(binary));

/** The CRC-32 of data, or of that data after more whose CRC-32 is `before`. */
export async function checksumOf(data, before = 0) {
  const pace = createPacer();
  let checksum = before;
  for (let at = 0; at < data.length; at += CHECKSUM_STEP) {
    await pace();
    const end = at + CHECKSUM_STEP;
    checksum = isBinary(data) ? CRC32.bstr(data.slice(at, end), checksum) : CRC32.buf(data.subarray(at, end), checksum);
  }
  return checksum < 0 ? checksum + 2 ** 32 : checksum;
}
