import {offsetFrom} from './Lids';
import {createBuffer, isInside, sampleLine} from '../Sampling';

// The search runs on a coarse grid round each eye, whose cells scale with the distance between the eyes.
const CELLS_PER_SPAN = 80;
const HALF_COLUMNS = 22;
const ROWS_ABOVE = 8;
const ROWS_BELOW = 10;
const COLUMNS = 2 * HALF_COLUMNS + 1;
const ROWS = ROWS_ABOVE + ROWS_BELOW + 1;

// Radii from 0.069 to 0.144 of the span reach from wide-set adult eyes to a small child's.
const SMALLEST_RADIUS = 5.5;
const RADIUS_STEP = 0.5;
const RADII = 13;
const SIDEWAYS = 8;
const UPWARD = 5;
const DOWNWARD = 3;
/** Heights of the points tried on each side of a circle, in radii below its centre. Lids hide the rest. */
const ARC = [-0.15, 0, 0.15, 0.3, 0.45, 0.58];

/** A circle surrounds another when it is this much wider, and is worth a try with this share of its score. */
const RING_GAP = 0.24;
const FAIR_SCORE = 0.01;

/** Whether the whole grid round an eye lies in the image. */
export function canSearch(image, lids, eye) {
  'worklet';
  const cell = lids.span / CELLS_PER_SPAN;
  const along = (HALF_COLUMNS + 1) * cell;
  const down = ROWS_BELOW * cell;
  const cos = Math.abs(lids.cos);
  const sin = Math.abs(lids.sin);
  return isInside(image, eye.x, eye.y, along * cos + down * sin, along * sin + down * cos);
}

export function createSearchBuffers() {
  'worklet';
  return {
    lines: createBuffer(2 * COLUMNS),
    tones: createBuffer(COLUMNS),
    steps: createBuffer(2 * COLUMNS * ROWS),
    leftArc: createBuffer(ARC.length),
    rightArc: createBuffer(ARC.length),
  };
}

/**
 * Fills `steps` with the rise in squared brightness from left to right, at every half cell. Squaring, capped at the
 * white of the eye, keeps a light eye's pupil and any glint from outscoring the limbus.
 */
function fillSteps(buffers, image, lids, eye, white) {
  'worklet';
  const {lines, tones, steps} = buffers;
  const {cos, sin} = lids;
  const cell = lids.span / CELLS_PER_SPAN;
  const along = -(HALF_COLUMNS + 0.25) * cell;
  for (let row = 0; row < ROWS; row++) {
    const {x, y} = offsetFrom(eye, lids, along, (row - ROWS_ABOVE) * cell);
    sampleLine(image, x, y, (cell * cos) / 2, (cell * sin) / 2, 2 * COLUMNS, lines, 0);
    for (let column = 0; column < COLUMNS; column++) {
      const tone = (lines[2 * column] + lines[2 * column + 1]) / (2 * white);
      tones[column] = tone < 1 ? tone * tone : 1;
    }
    for (let column = 1; column < COLUMNS - 2; column++) {
      const at = 2 * (row * COLUMNS + column);
      const wide = tones[column + 1] - tones[column - 1];
      steps[at] = wide;
      steps[at + 1] = (wide + tones[column + 2] - tones[column]) / 2;
    }
  }
}

/** The best circle of one radius: both of its sides must step from dark to bright. */
function bestCircle(buffers, radius) {
  'worklet';
  const {steps, leftArc, rightArc} = buffers;
  const points = ARC.length;
  for (let i = 0; i < points; i++) {
    const row = Math.round(ARC[i] * radius);
    const halfCells = Math.round(2 * Math.sqrt(radius * radius - row * row));
    leftArc[i] = 2 * row * COLUMNS - halfCells;
    rightArc[i] = 2 * row * COLUMNS + halfCells;
  }
  const best = {score: 0, column: 0, row: 0, radius};
  for (let row = -UPWARD; row <= DOWNWARD; row++) {
    for (let column = -SIDEWAYS; column <= SIDEWAYS; column++) {
      const centre = 2 * ((row + ROWS_ABOVE) * COLUMNS + column + HALF_COLUMNS);
      if (steps[centre + leftArc[2]] < 0 && steps[centre + rightArc[2]] > 0) {
        let left = 0;
        let right = 0;
        for (let i = 0; i < points; i++) {
          left -= steps[centre + leftArc[i]];
          right += steps[centre + rightArc[i]];
        }
        if (left > 0 && left * right > best.score) {
          best.score = left * right;
          best.column = column;
          best.row = row;
        }
      }
    }
  }
  return best;
}

function toCircles(pair, lids) {
  'worklet';
  const cell = lids.span / CELLS_PER_SPAN;
  return pair.map(({column, row, radius}, side) => {
    const {x, y} = offsetFrom(lids.eyes[side], lids, column * cell, row * cell);
    return {x, y, radius: radius * cell};
  });
}

function scoreOf(pair) {
  'worklet';
  return pair ? pair[0].score * pair[1].score : 0;
}

function surrounds(outer, inner) {
  'worklet';
  const gap = outer.radius - inner.radius;
  return gap >= RING_GAP * inner.radius && Math.abs(outer.column - inner.column) <= gap;
}

function strongest(pairs) {
  'worklet';
  return pairs.reduce((best, pair) => (scoreOf(pair) > scoreOf(best) ? pair : best), null);
}

/**
 * Roughly where the two irises are, as the `best` pair of circles of one size. A wide pupil in a pale iris can
 * outscore the limbus, so `outer` is the best fair pair round that one. Either may be null.
 */
export function searchIrises(buffers, image, lids, whites) {
  'worklet';
  const pairs = [];
  for (let side = 0; side < 2; side++) {
    fillSteps(buffers, image, lids, lids.eyes[side], whites[side]);
    for (let i = 0; i < RADII; i++) {
      pairs[i] = pairs[i] || [];
      pairs[i].push(bestCircle(buffers, SMALLEST_RADIUS + i * RADIUS_STEP));
    }
  }
  const best = strongest(pairs);
  if (!best) {
    return {best: null, outer: null};
  }
  const outer = strongest(pairs.filter((pair) => surrounds(pair[0], best[0]) && surrounds(pair[1], best[1])));
  const isFair = scoreOf(outer) > FAIR_SCORE * scoreOf(best);
  return {best: toCircles(best, lids), outer: isFair ? toCircles(outer, lids) : null};
}
