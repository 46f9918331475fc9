import {bendOf} from './CircleFit';
import {createDetailBuffer, describeDetail} from './IrisDetail';
import {offsetFrom} from './Lids';
import {PROFILE_LENGTH, PROFILE_MIDDLE, SAMPLES_PER_RADIUS} from './LimbusEdges';
import {createBuffer, sampleLine} from '../Sampling';
import {WHITE} from './Tuning';

// Columns run down from near the iris's centre, across its lower rim or the lower lid. Places are in radii from the centre.
const COLUMNS = 5;
const COLUMN_GAP = 0.22;
const COLUMN_START = -0.2;
const COLUMN_LENGTH = 34;
/** The levels on either side of the edge are read within this many samples of it. */
const COLUMN_LEVEL = 9;

export function createQualityBuffers() {
  'worklet';
  return {
    mean: createBuffer(PROFILE_LENGTH),
    weights: [],
    column: createBuffer(COLUMN_LENGTH),
    grid: createDetailBuffer(),
  };
}

/** The weighted sum of the profiles from `first` to `end`, a window of three samples at a time. */
function sumProfiles(profiles, weights, first, end, sums) {
  'worklet';
  for (let j = 0; j < PROFILE_LENGTH; j += 3) {
    let a = 0;
    let b = 0;
    let c = 0;
    for (let i = first, at = first * PROFILE_LENGTH + j; i < end; i++, at += PROFILE_LENGTH) {
      const weight = weights[i];
      a += weight * profiles[at];
      b += weight * profiles[at + 1];
      c += weight * profiles[at + 2];
    }
    sums[j] = a;
    sums[j + 1] = b;
    sums[j + 2] = c;
  }
}

/**
 * One side of an iris, from the crossings that its fit used:
 * - `support`, `burntOut`: the shares of the arc that were seen, and that border on pure white;
 * - `iris`, `sclera`, `contrast`: the levels on either side of the edge;
 * - `softness`: the edge's width in radii;
 * - `bend`: see `bendOf`.
 */
function describeSide(limbus, first, end, radius, {mean, weights}) {
  'worklet';
  const {edges, priors, profiles} = limbus;
  let total = 0;
  let possible = 0;
  let burntOut = 0;
  for (let i = first; i < end; i++) {
    weights[i] = edges[i].weight;
    total += weights[i];
    possible += priors[i];
    burntOut += profiles[i * PROFILE_LENGTH + PROFILE_MIDDLE + 3] > WHITE.burntOut ? priors[i] : 0;
  }
  sumProfiles(profiles, weights, first, end, mean);
  let iris = Infinity;
  let sclera = 0;
  let slope = 0;
  for (let j = 1; j <= PROFILE_MIDDLE; j++) {
    iris = Math.min(iris, mean[PROFILE_MIDDLE - j]);
    sclera = Math.max(sclera, mean[PROFILE_MIDDLE + j]);
  }
  for (let j = PROFILE_MIDDLE - 2; j < PROFILE_MIDDLE + 2; j++) {
    slope = Math.max(slope, mean[j + 1] - mean[j]);
  }
  return {
    support: total / possible,
    burntOut: burntOut / possible,
    bend: bendOf(edges, first, end, radius),
    iris: iris / total,
    sclera: sclera / total,
    contrast: 1 - iris / sclera,
    softness: (sclera - iris) / slope / SAMPLES_PER_RADIUS,
  };
}

/**
 * The width in radii of the edge below an iris, which shows the up-and-down blur that leaves the side arcs sharp, the
 * share of the iris that reflections make brighter than `white`, and the level of its blackest spot.
 */
function describeColumns(column, image, lids, circle, white) {
  'worklet';
  const step = circle.radius / SAMPLES_PER_RADIUS;
  // The first half of a column lies well inside the iris.
  const inside = COLUMN_LENGTH / 2;
  let slopes = 0;
  let heights = 0;
  let covered = 0;
  let darkest = Infinity;
  for (let i = 0; i < COLUMNS; i++) {
    const {x, y} = offsetFrom(
      circle,
      lids,
      (i - (COLUMNS - 1) / 2) * COLUMN_GAP * circle.radius,
      COLUMN_START * circle.radius,
    );
    sampleLine(image, x, y, -step * lids.sin, step * lids.cos, COLUMN_LENGTH, column, 0);
    for (let j = 0; j < inside; j++) {
      covered += column[j] > white ? 1 : 0;
      const three = column[j] + column[j + 1] + column[j + 2];
      darkest = three < darkest ? three : darkest;
    }
    let slope = 0;
    let at = COLUMN_LEVEL;
    for (let j = COLUMN_LEVEL; j < COLUMN_LENGTH - 4; j++) {
      if (column[j + 1] - column[j - 1] > slope) {
        slope = column[j + 1] - column[j - 1];
        at = j;
      }
    }
    let low = column[at];
    let high = low;
    for (let j = 1; j <= COLUMN_LEVEL; j++) {
      low = column[at - j] < low ? column[at - j] : low;
      high = at + j < COLUMN_LENGTH && column[at + j] > high ? column[at + j] : high;
    }
    slopes += slope / 2;
    heights += high - low;
  }
  return {
    softnessBelow: heights / slopes / SAMPLES_PER_RADIUS,
    black: darkest / 3,
    covered: covered / (COLUMNS * inside),
  };
}

/**
 * The evidence about the iris that was fitted last with the `limbus` buffers. Sides are the image's left and right.
 * `knownDetail`, from an earlier frame, saves reading it again.
 */
export function describeIris(buffers, limbus, image, lids, fit, knownDetail) {
  'worklet';
  const {circle, error} = fit;
  const count = limbus.edges.length;
  const left = describeSide(limbus, 0, count / 2, circle.radius, buffers);
  const right = describeSide(limbus, count / 2, count, circle.radius, buffers);
  const {softnessBelow, covered, black} = describeColumns(
    buffers.column,
    image,
    lids,
    circle,
    (left.sclera + right.sclera) / 2,
  );
  const detail = knownDetail ?? describeDetail(buffers.grid, image, lids, circle);
  return {circle, error, left, right, softnessBelow, covered, black, detail};
}

export function meanOfSides(irises, key) {
  'worklet';
  return (irises[0].left[key] + irises[0].right[key] + irises[1].left[key] + irises[1].right[key]) / 4;
}

export function minOfSides(irises, key) {
  'worklet';
  return Math.min(irises[0].left[key], irises[0].right[key], irises[1].left[key], irises[1].right[key]);
}

export function maxOfSides(irises, key) {
  'worklet';
  return Math.max(irises[0].left[key], irises[0].right[key], irises[1].left[key], irises[1].right[key]);
}

export function blackOf(irises) {
  'worklet';
  return Math.min(irises[0].black, irises[1].black);
}

export function softnessBelowOf(irises) {
  'worklet';
  return (irises[0].softnessBelow + irises[1].softnessBelow) / 2;
}
