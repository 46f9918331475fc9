/** How much of a JPEG to read: the EXIF segment holds at most 64 KB, and few segments may come before it. */
export const EXIF_HEAD_BYTES = 96 * 1024;

const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
/** Baseline, extended and progressive. */
const FRAME_HEADERS = [0xffc0, 0xffc1, 0xffc2];
const APP1 = 0xffe1;
const EXIF = 0x45786966;
const LITTLE_ENDIAN = 0x4949;
const ORIENTATION_TAG = 0x0112;

/** For orientations 1 to 8: mirror first, then turn clockwise. */
const CORRECTIONS = [
  {mirror: false, degrees: 0},
  {mirror: true, degrees: 0},
  {mirror: false, degrees: 180},
  {mirror: true, degrees: 180},
  {mirror: true, degrees: 270},
  {mirror: false, degrees: 90},
  {mirror: true, degrees: 90},
  {mirror: false, degrees: 270},
];

function orientationInTiff(view, tiff) {
  const little = view.getUint16(tiff) === LITTLE_ENDIAN;
  const directory = tiff + view.getUint32(tiff + 4, little);
  if (directory + 2 > view.byteLength) {
    return 1;
  }
  const end = Math.min(view.byteLength, directory + 2 + 12 * view.getUint16(directory, little));
  for (let entry = directory + 2; entry + 12 <= end; entry += 12) {
    if (view.getUint16(entry, little) === ORIENTATION_TAG) {
      return view.getUint16(entry + 8, little);
    }
  }
  return 1;
}

function isJpeg(bytes) {
  return bytes[0] * 256 + bytes[1] === START_OF_IMAGE;
}

/** Where the first of a JPEG's header segments that passes `isWanted(marker, at)` starts, or -1. */
function findSegment(view, isWanted) {
  for (
    let at = 2;
    at + 9 <= view.byteLength && view.getUint16(at) !== START_OF_SCAN;
    at += 2 + view.getUint16(at + 2)
  ) {
    if (isWanted(view.getUint16(at), at)) {
      return at;
    }
  }
  return -1;
}

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

function readOrientation(bytes) {
  const view = viewOf(bytes);
  const at = findSegment(view, (marker, start) => marker === APP1 && view.getUint32(start + 4) === EXIF);
  return at >= 0 && at + 18 <= bytes.length ? orientationInTiff(view, at + 10) : 1;
}

/** A JPEG's `{width, height}` from the start of its file, or `{}` if that is no JPEG. */
export function jpegSize(head) {
  const view = viewOf(head);
  const at = isJpeg(head) ? findSegment(view, (marker) => FRAME_HEADERS.includes(marker)) : -1;
  return at < 0 ? {} : {width: view.getUint16(at + 7), height: view.getUint16(at + 5)};
}

/** What sets a picture's stored pixels upright, from the start of its file. Anything unclear is left as it is. */
export function uprightCorrection(head) {
  return (isJpeg(head) && CORRECTIONS[readOrientation(head) - 1]) || CORRECTIONS[0];
}
