import {offsetFrom} from './Lids';
import {createBuffer, isInside, sampleLine} from '../Sampling';
import {USUAL_SHARE_OF_EYE} from './Tuning';

// The search runs on a coarse grid round each eye, whose cells scale with the distance between the eyes.
const CELLS_PER_SPAN = 80;
/** In cells. These reach from wide-set adult eyes to a small child's, and every half cell between them is tried. */
const RADIUS = {min: 5.5, max: 11.5};
export const MAX_RADIUS_SPANS = RADIUS.max / CELLS_PER_SPAN;
/** How many cells a circle's centre may lie from the eye's centroid. */
const SIDEWAYS = 8;
const UPWARD = 5;
const DOWNWARD = 3;
/** Points are tried down each side of a circle, this many radii apart, from one above its centre. Lids hide the rest. */
const ARC_STEP = 0.15;
const ARC_POINTS = 6;

const HALF_COLUMNS = SIDEWAYS + Math.ceil(RADIUS.max) + 2;
const COLUMNS = 2 * HALF_COLUMNS + 1;
const ROWS_ABOVE = UPWARD + Math.ceil(ARC_STEP * RADIUS.max);
const ROWS = ROWS_ABOVE + DOWNWARD + Math.ceil(ARC_STEP * ARC_POINTS * RADIUS.max);

/** A step of this share of the white counts half as much as any step can. */
const HALF_STEP = 0.12;
/** A circle this many cells beside the eye's middle scores half. */
const OFF_CENTRE = 6;
/** The spread of the log of an iris's share of its eye's width. */
const SHARE_SPREAD = 0.15;
/** A wider pair is at least this many half cells larger than the strongest. */
const WIDER_BY = 2;

/** Whether the whole grid round an eye lies in the image. */
export function canSearch(image, lids, eye) {
  'worklet';
  const cell = lids.span / CELLS_PER_SPAN;
  const along = (HALF_COLUMNS + 1) * cell;
  const down = (ROWS - ROWS_ABOVE) * cell;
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
    leftArc: createBuffer(ARC_POINTS),
    rightArc: createBuffer(ARC_POINTS),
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
  const points = ARC_POINTS;
  for (let i = 0; i < points; i++) {
    const row = Math.round((i - 1) * ARC_STEP * radius);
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

function strongestOf(scores, first) {
  'worklet';
  let best = -1;
  for (let i = first; i < scores.length; i++) {
    best = best < 0 || scores[i] > scores[best] ? i : best;
  }
  return best;
}

/**
 * Roughly where the two irises may be, as pairs of circles of one size: the `best` pair, and the best `wider`
 * one, with its score as a share of the best's. Either may be null.
 */
export function searchIrises(buffers, image, lids, whites) {
  'worklet';
  const pairs = [];
  for (let side = 0; side < 2; side++) {
    fillSteps(buffers, image, lids, lids.eyes[side], whites[side]);
    for (let i = 0; i <= 2 * (RADIUS.max - RADIUS.min); i++) {
      pairs[i] = pairs[i] || [];
      pairs[i].push(bestCircle(buffers, RADIUS.min + i / 2));
    }
  }
  const scores = pairs.map((pair) => pair[0].score * pair[1].score * likelihoodOf(pair[0].radius, lids));
  const best = strongestOf(scores, 0);
  const wider = strongestOf(scores, best + WIDER_BY);
  const circlesOf = (i) => (scores[i] > 0 ? toCircles(pairs[i], lids) : null);
  return {best: circlesOf(best), wider: circlesOf(wider), widerScore: scores[wider] / scores[best]};
}
