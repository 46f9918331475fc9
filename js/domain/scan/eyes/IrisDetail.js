import {offsetFrom} from './Lids';
import {createBuffer, sampleLine} from '../Sampling';

// A grid over the pupil and the glints round it, in cells of this many radii.
const CELL = 0.1;
const CELLS_ACROSS = 12;

export function createDetailBuffer() {
  'worklet';
  return createBuffer(CELLS_ACROSS * CELLS_ACROSS);
}

/**
 * How much fine detail an iris holds from side to side and along each diagonal, as sums of squared second differences,
 * and how much `coarse` detail, from first differences.
 */
export function describeDetail(grid, image, lids, circle) {
  'worklet';
  const columns = CELLS_ACROSS;
  const cell = CELL * circle.radius;
  const corner = (cell * (1 - columns)) / 2;
  for (let row = 0; row < columns; row++) {
    const {x, y} = offsetFrom(circle, lids, corner, corner + row * cell);
    sampleLine(image, x, y, cell * lids.cos, cell * lids.sin, columns, grid, row * columns);
  }
  let across = 0;
  let falling = 0;
  let rising = 0;
  let coarse = 0;
  for (let row = 1; row < columns - 1; row++) {
    for (let at = row * columns + 1, end = at + columns - 2; at < end; at++) {
      const twice = 2 * grid[at];
      const left = grid[at - 1];
      const right = grid[at + 1];
      const above = grid[at - columns];
      const below = grid[at + columns];
      const level = left + right - twice;
      const fall = grid[at - columns - 1] + grid[at + columns + 1] - twice;
      const rise = grid[at + columns - 1] + grid[at - columns + 1] - twice;
      across += level * level;
      falling += fall * fall;
      rising += rise * rise;
      coarse += (right - left) * (right - left) + (below - above) * (below - above);
    }
  }
  return {across, falling, rising, coarse};
}
