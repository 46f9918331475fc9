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

/** A step of this share of the white counts half as much as any step can. */
const HALF_STEP = 0.12;
/** A circle this many cells beside the eye's middle scores half. */
const OFF_CENTRE = 6;
/** An iris's width as a share of its eye's, at any age, and the spread of that share's log. */
const USUAL_SHARE_OF_EYE = 0.44;
const SHARE_SPREAD = 0.15;
/** A rival is this many radii from the strongest pair, and is worth a try with this share of its score. */
const RIVAL_GAP = 3;
const FAIR_SCORE = 0.05;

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
 * Fills `steps` with the rise in brightness from left to right, at every half cell. Large steps count little more than
 * modest ones, so a faint limbus that runs all along an arc outscores a pupil or a reflection that fits part of it.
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
      tones[column] = tone < 1 ? tone : 1;
    }
    for (let column = 1; column < COLUMNS - 2; column++) {
      const at = 2 * (row * COLUMNS + column);
      const wide = tones[column + 1] - tones[column - 1];
      const next = (wide + tones[column + 2] - tones[column]) / 2;
      steps[at] = wide / (HALF_STEP + (wide < 0 ? -wide : wide));
      steps[at + 1] = next / (HALF_STEP + (next < 0 ? -next : next));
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
        const score = (left * right) / (1 + (column * column) / (OFF_CENTRE * OFF_CENTRE));
        if (left > 0 && score > best.score) {
          best.score = score;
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

/** How likely a radius in cells is for eyes of this width, from 0 to 1. */
function likelihoodOf(radius, lids) {
  'worklet';
  const usual = (USUAL_SHARE_OF_EYE * CELLS_PER_SPAN * (lids.eyes[0].width + lids.eyes[1].width)) / (4 * lids.span);
  return Math.exp(-((Math.log(radius / usual) / SHARE_SPREAD) ** 2) / 2);
}

function strongestOf(scores, first, end) {
  'worklet';
  let best = -1;
  for (let i = first; i < end; i++) {
    best = best < 0 || scores[i] > scores[best] ? i : best;
  }
  return best;
}

/**
 * Roughly where the two irises may be, as pairs of circles of one size: the `best` pair, and the best `wider` and
 * `narrower` ones if they come near it. Each may be null.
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
  const scores = pairs.map((pair) => pair[0].score * pair[1].score * likelihoodOf(pair[0].radius, lids));
  const best = strongestOf(scores, 0, RADII);
  const ifFair = (i) => (scores[i] > FAIR_SCORE * scores[best] ? toCircles(pairs[i], lids) : null);
  return {
    best: ifFair(best),
    wider: ifFair(strongestOf(scores, best + RIVAL_GAP, RADII)),
    narrower: ifFair(strongestOf(scores, 0, best - RIVAL_GAP + 1)),
  };
}
