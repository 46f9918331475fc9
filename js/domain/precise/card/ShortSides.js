// Fingers can leave only a few millimetres of a side, too little to stand out among hair. Such a stub starts where
// the card's top or bottom edge ends, so it is looked for there.
import {fitCells, takeLine} from './GridLines';

const LINES_TRIED = 8;
/** A side begins this many cells above or below the level line, past the corner's curve. */
const START_CELLS = [-6, -3, 3, 6];
/** How far beyond the end of the level line the side may be. */
const BEYOND_CELLS = {min: -1, max: 6};
const CHAIN_CELLS = {min: 4, max: 12};
const LEAST_WEIGHT = 2.5;

/** Follows an upright edge from a cell, a row at a time, up (-1) or down (1). */
function chainFrom({weight, across, alongStep}, startRow, startColumn, direction) {
  'worklet';
  const cells = [];
  let at = startRow * alongStep + startColumn;
  for (let row = startRow; weight[at] > 0 && cells.length < 2 * CHAIN_CELLS.max; row += direction) {
    cells.push(row, at);
    const place = across[at];
    at = (row + direction) * alongStep + Math.floor(place);
    at += weight[at] > 0 ? 0 : 1;
    if (!(Math.abs(across[at] - place) < 0.7)) {
      break;
    }
  }
  return cells;
}

/** Upright lines that rise or fall from the ends of the strongest `levels`. Call it after findLines on the same edges. */
export function findShortSides({taken}, edges, levels) {
  'worklet';
  const sides = [];
  const searchNear = (level, x, outward) => {
    for (let i = 0; i < START_CELLS.length; i++) {
      const row = Math.round(level.offset + level.slope * x) + START_CELLS[i];
      for (let beyond = BEYOND_CELLS.min; beyond <= BEYOND_CELLS.max; beyond++) {
        const cells = chainFrom(edges, row, x + outward * beyond, Math.sign(START_CELLS[i]));
        const isLong = cells.length >= 2 * CHAIN_CELLS.min;
        const line = isLong && takeLine(edges, taken, fitCells(edges, cells), LEAST_WEIGHT);
        if (line) {
          sides.push(line);
        }
      }
    }
  };
  levels.slice(0, LINES_TRIED).forEach((level) => {
    level.ends.forEach((places, index) => places.forEach((x) => searchNear(level, x, 2 * index - 1)));
  });
  return sides;
}
