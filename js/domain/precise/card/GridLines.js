// Straight lines among the grid's edges, by a Hough transform. A line is {offset, slope, sums, ends}: it lies at
// offset + slope × along, sums[along] is the weight of its edges up to there, and `ends` is from endsOf.
import {createBuffer} from '../../scan/Sampling';
import {COLUMNS, ROWS} from './FaceGrid';

const SLOPE_STEP = 0.03;
/** Slopes tried to either side of level and of upright. Perspective tips the sides further than the top and bottom. */
const SLOPE_STEPS = {level: 14, upright: 18};
/** An edge votes for lines within this many steps of its own slope. */
const VOTE_STEPS = 5;
/** How far an edge may be from a line that it is on, in cells and in slope. */
const ON_LINE = {cells: 0.65, slope: 0.25};
const LEAST_WEIGHT = {level: 9, upright: 4.5};
const MOST_LINES = {level: 18, upright: 30};
const PEAKS_PER_LINE = 5;
/** In cells: the shortest stretch of a line whose ends count, and the gaps that it may have. */
const STRETCH = {shortest: 7, gap: 2};

export function createVotes() {
  'worklet';
  return {votes: createBuffer((2 * SLOPE_STEPS.upright + 1) * COLUMNS), taken: createBuffer(COLUMNS * ROWS)};
}

function castVotes(votes, edges, steps) {
  'worklet';
  const {length, breadth, alongStep, acrossStep, weight, across, slope} = edges;
  votes.fill(0);
  for (let along = 1; along < length - 1; along++) {
    const shift = (along - length / 2) * SLOPE_STEP;
    for (let at = along * alongStep, end = at + breadth * acrossStep; at < end; at += acrossStep) {
      const vote = weight[at];
      if (vote > 0) {
        const own = Math.round(slope[at] / SLOPE_STEP);
        const first = own - VOTE_STEPS < -steps ? -steps : own - VOTE_STEPS;
        const last = own + VOTE_STEPS > steps ? steps : own + VOTE_STEPS;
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

function peaksOf(votes, {length, breadth}, steps, least) {
  'worklet';
  const peaks = [];
  for (let step = 1 - steps; step < steps; step++) {
    for (let bin = 1, at = (step + steps) * breadth + 1; bin < breadth - 1; bin++, at++) {
      const count = votes[at];
      if (count > least && count > votes[at - 1] && count >= votes[at + 1]) {
        if (count > votes[at - breadth] && count >= votes[at + breadth]) {
          const total = votes[at - 1] + count + votes[at + 1];
          const middle = bin + (votes[at + 1] - votes[at - 1]) / total;
          const slope = step * SLOPE_STEP;
          peaks.push({offset: middle - (slope * length) / 2, slope, count});
        }
      }
    }
  }
  return peaks.sort((a, b) => b.count - a.count);
}

/** The cells on a line, as pairs of `along` and index. Only runs of three or more count: hair gives scattered ones. */
function cellsOn(edges, {offset, slope}) {
  'worklet';
  const {length, breadth, alongStep, acrossStep, weight, across, slope: slopes} = edges;
  const {cells: near, slope: parallel} = ON_LINE;
  const cells = [];
  let run = 0;
  for (let along = 1, place = offset + slope; along < length; along++, place += slope) {
    let isOn = false;
    if (place >= 0 && place < breadth - 1) {
      let at = along * alongStep + (place | 0) * acrossStep; // eslint-disable-line no-bitwise
      at += weight[at] > 0 ? 0 : acrossStep;
      if (weight[at] > 0) {
        const gap = across[at] - place;
        const turn = slopes[at] - slope;
        isOn = gap < near && gap > -near && turn < parallel && turn > -parallel;
        if (isOn) {
          cells.push(along, at);
          run++;
        }
      }
    }
    if (!isOn && run > 0) {
      cells.length -= run < 3 ? 2 * run : 0;
      run = 0;
    }
  }
  return cells;
}

/** The least-squares line through cells. */
export function fitCells({weight, across}, cells) {
  'worklet';
  let sum = 0;
  let x = 0;
  let y = 0;
  let xx = 0;
  let xy = 0;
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

/** Where a line's well-seen stretches start, and where they stop. */
function endsOf(cells) {
  'worklet';
  const ends = [[], []];
  for (let i = 0, start = cells[0]; i < cells.length; i += 2) {
    if (!(cells[i + 2] - cells[i] <= STRETCH.gap + 1)) {
      if (cells[i] - start >= STRETCH.shortest) {
        ends[0].push(start);
        ends[1].push(cells[i]);
      }
      start = cells[i + 2];
    }
  }
  return [ends[0].slice(0, 2), ends[1].slice(-2)];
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
  return {offset: line.offset, slope: line.slope, sums, ends: endsOf(cells)};
}

/** Fits a rough line to the edges on it and marks them as taken. Null if less than `least` of their weight was free. */
export function takeLine(edges, taken, rough, least) {
  'worklet';
  const near = cellsOn(edges, rough);
  if (freeWeight(edges.weight, taken, near) < least / 2) {
    return null;
  }
  const line = fitCells(edges, cellsOn(edges, fitCells(edges, near)));
  const cells = cellsOn(edges, line);
  return freeWeight(edges.weight, taken, cells) < least ? null : claim(edges, taken, line, cells);
}

/** The strongest distinct lines among `edges`. */
export function findLines({votes, taken}, edges) {
  'worklet';
  const kind = edges.isLevel ? 'level' : 'upright';
  const least = LEAST_WEIGHT[kind];
  castVotes(votes, edges, SLOPE_STEPS[kind]);
  const peaks = peaksOf(votes, edges, SLOPE_STEPS[kind], least).slice(0, PEAKS_PER_LINE * MOST_LINES[kind]);
  const lines = [];
  taken.fill(0);
  for (let i = 0; i < peaks.length && lines.length < MOST_LINES[kind]; i++) {
    const line = takeLine(edges, taken, peaks[i], least);
    if (line) {
      lines.push(line);
    }
  }
  return lines;
}
