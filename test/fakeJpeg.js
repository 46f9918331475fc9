// Small stand-ins for JPEG files. The segments up to the scan are real, so size, orientation and location are read as
// from any photo. In place of compressed data, a comment holds the picture as a grid of grey levels.
import {Buffer} from 'buffer';

export const GRID = 8;
export const LOCATION = 'GPS 52.5200N 13.4050E';
/** The level of a transparent cell, for a file that stands in for a PNG. */
export const CLEAR = 222;
const GRID_MARK = 'grid';

export const drawGrid = (levelAt) =>
  Uint8Array.from({length: GRID * GRID}, (_, at) => levelAt(at % GRID, Math.floor(at / GRID)));

/** No two cells are alike, so any turn or mirroring shows. */
export const UPRIGHT_GRID = drawGrid((x, y) => y * GRID + x);

const LAST = GRID - 1;

/** For each EXIF orientation, where the cell seen at (x, y) lies in the stored pixels. */
const STORED_AT = {
  1: (x, y) => [x, y],
  2: (x, y) => [LAST - x, y],
  3: (x, y) => [LAST - x, LAST - y],
  4: (x, y) => [x, LAST - y],
  5: (x, y) => [y, x],
  6: (x, y) => [y, LAST - x],
  7: (x, y) => [LAST - y, LAST - x],
  8: (x, y) => [LAST - y, x],
};

/** Stored pixels as a viewer that honours the orientation shows them. */
export function asSeen({width, height, grid, orientation}) {
  const seen = drawGrid((x, y) => {
    const [column, row] = STORED_AT[orientation](x, y);
    return grid[row * GRID + column];
  });
  return orientation > 4 ? {width: height, height: width, grid: seen} : {width, height, grid: seen};
}

const word = (value) => [Math.floor(value / 256), value % 256];
const segment = (marker, body) => [0xff, marker, ...word(body.length + 2), ...body];

function exifSegment(orientation, withLocation) {
  const directory = [...word(1), ...word(0x0112), ...word(3), 0, 0, 0, 1, ...word(orientation), 0, 0, 0, 0, 0, 0];
  const location = withLocation ? Buffer.from(LOCATION) : [];
  return segment(0xe1, [...Buffer.from('Exif\0\0MM\0*'), 0, 0, 0, 8, ...directory, ...location]);
}

/** `width`, `height` and `grid` describe the stored pixels. */
export function makeJpeg({width = 1080, height = 1440, grid = UPRIGHT_GRID, orientation = 1, withLocation} = {}) {
  return Buffer.from([
    ...word(0xffd8),
    ...(orientation > 1 || withLocation ? exifSegment(orientation, withLocation) : []),
    ...segment(0xfe, [...Buffer.from(GRID_MARK), ...grid]),
    ...segment(0xc0, [8, ...word(height), ...word(width), 1, 1, 0x11, 0]),
    ...word(0xffd9),
  ]);
}

/** Reads one of these, or the size of a real JPEG. Null for anything else, or for a file that was cut short. */
export function readJpeg(bytes) {
  const file = Buffer.from(bytes);
  if (file.length < 4 || file.readUInt16BE(0) !== 0xffd8 || file.readUInt16BE(file.length - 2) !== 0xffd9) {
    return null;
  }
  const picture = {grid: UPRIGHT_GRID, orientation: 1};
  for (let at = 2; at + 4 < file.length; at += 2 + file.readUInt16BE(at + 2)) {
    const body = file.subarray(at + 4);
    if (file[at + 1] === 0xe1 && body.toString('latin1', 0, 8) === 'Exif\0\0MM' && body.readUInt16BE(16) === 0x0112) {
      picture.orientation = body.readUInt16BE(24);
    } else if (file[at + 1] === 0xfe && body.toString('latin1', 0, 4) === GRID_MARK) {
      picture.grid = Uint8Array.from(body.subarray(4, 4 + GRID * GRID));
    } else if (file[at + 1] === 0xc0 || file[at + 1] === 0xc2) {
      return {...picture, height: body.readUInt16BE(1), width: body.readUInt16BE(3)};
    }
  }
  return null;
}
