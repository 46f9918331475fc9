// Straight lines among the grid's edges, by a Hough transform. A line is {offset, slope, sums}: it lies at
// offset + slope × along, and sums[along] is the weight of its edges up to there.
import {createBuffer} from '../../scan/Sampling';
import {COLUMNS, ROWS} from './FaceGrid';
import {LINES} from './Tuning';

/** Slopes tried to either side of level, or of upright. */
const SLOPE_STEPS = Math.floor(LINES.slopes.max / LINES.slopes.step);

export function createVotes() {
  'worklet';
  return {votes: createBuffer((2 * SLOPE_STEPS + 1) * COLUMNS), taken: createBuffer(COLUMNS * ROWS)};
}

function castVotes(votes, edges) {
  'worklet';
  const {length, breadth, alongStep, acrossStep, weight, across, slope} = edges;
  const [steps, slopeStep, spread] = [SLOPE_STEPS, LINES.slopes.step, Math.round(LINES.maxTurn / LINES.slopes.step)];
  votes.fill(0);
  for (let along = 1; along < length - 1; along++) {
    const shift = (along - length / 2) * slopeStep;
    for (let at = along * alongStep, end = at + breadth * acrossStep; at < end; at += acrossStep) {
      const vote = weight[at];
      if (vote > 0) {
        const own = Math.round(slope[at] / slopeStep);
        const first = own - spread < -steps ? -steps : own - spread;
        const last = own + spread > steps ? steps : own + spread;
        let middle = across[at] - first * shift;
        for (let row = (first + steps) * breadth, stop = (last + steps) * breadth; row <= stop; row += breadth) {
          if (middle >= 0 && middle < breadth - 1) {
            const bin = middle | 0; // eslint-disable-line no-bitwise
            const share = vote * (middle - bin);
            votes[row + bin] += vote - share;
            votes[row + bin + 1] += share;
          }
          middle -= shift;
        }
      }
    }
  }
}

function peaksOf(votes, {length, breadth}, minWeight) {
  'worklet';
  const peaks = [];
  for (let step = 1 - SLOPE_STEPS; step < SLOPE_STEPS; step++) {
    for (let bin = 1, at = (step + SLOPE_STEPS) * breadth + 1; bin < breadth - 1; bin++, at++) {
      const count = votes[at];
      const isPeak = count > minWeight && count > votes[at - 1] && count >= votes[at + 1];
      if (isPeak && count > votes[at - breadth] && count >= votes[at + breadth]) {
        const middle = bin + (votes[at + 1] - votes[at - 1]) / (votes[at - 1] + count + votes[at + 1]);
        const slope = step * LINES.slopes.step;
        peaks.push({offset: middle - (slope * length) / 2, slope, count});
      }
    }
  }
  return peaks.sort((a, b) => b.count - a.count);
}

/** The cells on a line, as pairs of `along` and index. */
function cellsOn(edges, {offset, slope}) {
  'worklet';
  const {length, breadth, alongStep, acrossStep, weight, across, slope: slopes} = edges;
  const {cells: nearCells, slope: nearSlope} = LINES.near;
  const cells = [];
  for (let along = 1, place = offset + slope; along < length; along++, place += slope) {
    if (place >= 0 && place < breadth - 1) {
      let at = along * alongStep + (place | 0) * acrossStep; // eslint-disable-line no-bitwise
      at += weight[at] > 0 ? 0 : acrossStep;
      const gap = across[at] - place;
      const turn = slopes[at] - slope;
      if (weight[at] > 0 && gap < nearCells && gap > -nearCells && turn < nearSlope && turn > -nearSlope) {
        cells.push(along, at);
      }
    }
  }
  return cells;
}

/** The least-squares line through cells. */
function fitCells({weight, across}, cells) {
  'worklet';
  let [sum, x, y, xx, xy] = [0, 0, 0, 0, 0];
  for (let i = 0; i < cells.length; i += 2) {
    const share = weight[cells[i + 1]];
    const moment = share * cells[i];
    sum += share;
    x += moment;
    y += share * across[cells[i + 1]];
    xx += moment * cells[i];
    xy += moment * across[cells[i + 1]];
  }
  const slope = (sum * xy - x * y) / (sum * xx - x * x);
  return {offset: (y - slope * x) / sum, slope};
}

/** The weight of the cells that no stronger line has taken. */
function freeWeight(weight, taken, cells) {
  'worklet';
  let sum = 0;
  for (let i = 1; i < cells.length; i += 2) {
    sum += taken[cells[i]] ? 0 : weight[cells[i]];
  }
  return sum;
}

function claim(edges, taken, line, cells) {
  'worklet';
  const sums = [0];
  for (let along = 0, i = 0, sum = 0; along < edges.length; along++) {
    if (cells[i] === along) {
      sum += edges.weight[cells[i + 1]];
      taken[cells[i + 1]] = 1;
      i += 2;
    }
    sums.push(sum);
  }
  return {offset: line.offset, slope: line.slope, sums};
}

/** Fits a rough line to the edges on it and marks them as taken. Null if less than `minWeight` of their weight was free. */
function takeLine(edges, taken, rough, minWeight) {
  'worklet';
  const near = cellsOn(edges, rough);
  if (freeWeight(edges.weight, taken, near) < minWeight / 2) {
    return null;
  }
  const line = fitCells(edges, cellsOn(edges, fitCells(edges, near)));
  const cells = cellsOn(edges, line);
  return freeWeight(edges.weight, taken, cells) < minWeight ? null : claim(edges, taken, line, cells);
}

/** The strongest distinct lines among `edges`. */
export function findLines({votes, taken}, edges) {
  'worklet';
  // A card's top and bottom are longer than its sides, and less hidden by fingers.
  const [minWeight, count] = edges.isLevel ? [2 * LINES.minWeight, LINES.count / 2] : [LINES.minWeight, LINES.count];
  castVotes(votes, edges);
  const peaks = peaksOf(votes, edges, minWeight).slice(0, LINES.peaks);
  const lines = [];
  taken.fill(0);
  for (let i = 0; i < peaks.length && lines.length < count; i++) {
    const line = takeLine(edges, taken, peaks[i], minWeight);
    if (line) {
      lines.push(line);
    }
  }
  return lines;
}
