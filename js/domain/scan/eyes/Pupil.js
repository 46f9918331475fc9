import {createEdge, fitCircle} from './CircleFit';
import {createBuffer, peakOffset, sampleLine} from '../Sampling';

// Rays leave the iris's centre everywhere but upward, where lashes and their shadow are as dark as the pupil.
const RAYS = 16;
const ABOVE_DEGREES = 25;
const SAMPLES_PER_RADIUS = 25;
const LENGTH = 21;
/** An edge is a rise over this many samples on either side. */
const HALF_EDGE = 2;
/** A ray's edge is looked for within this many samples of where most rays have theirs. */
const SLACK = 3;
/** The fit leaves out edges further from the circle than this share of its radius. */
const TOLERANCE = 0.35;

/** Anything this share of the way from the iris's brightness to the sclera's is a glint. */
const GLINT = 0.45;
/** The pupil counts in full when its edge rises by this share of the sclera's brightness. */
const CLEAR = 0.2;
/** The standard error, in iris radii, at which a pupil's place counts half. */
const HALF_BELIEVED = 0.007;

export function createPupilBuffers() {
  'worklet';
  const edges = [];
  for (let i = 0; i < RAYS; i++) {
    edges.push(createEdge(((-ABOVE_DEGREES + (i * (180 + 2 * ABOVE_DEGREES)) / (RAYS - 1)) * Math.PI) / 180));
  }
  return {edges, line: createBuffer(LENGTH), rises: createBuffer(RAYS * LENGTH), totals: createBuffer(LENGTH)};
}

/** Notes the outward rise in brightness along every ray, leaving glints out, and gives the radius where most rise. */
function findRises(buffers, image, lids, iris, glint) {
  'worklet';
  const {edges, line, rises, totals} = buffers;
  const sample = iris.radius / SAMPLES_PER_RADIUS;
  totals.fill(0);
  rises.fill(0);
  for (let i = 0; i < RAYS; i++) {
    const {along, down} = edges[i];
    const dx = sample * (along * lids.cos - down * lids.sin);
    const dy = sample * (along * lids.sin + down * lids.cos);
    sampleLine(image, iris.x, iris.y, dx, dy, LENGTH, line, 0);
    let clearFrom = HALF_EDGE;
    for (let j = 1; j < LENGTH; j++) {
      if (line[j] > glint) {
        clearFrom = j + HALF_EDGE + 1;
        // A glint's skirt rises too.
        for (let k = Math.max(0, j - HALF_EDGE - 3); k < j; k++) {
          totals[k] -= rises[i * LENGTH + k];
          rises[i * LENGTH + k] = 0;
        }
      } else if (j - HALF_EDGE >= clearFrom) {
        const rise = (line[j] + line[j - 1] - line[j - 3] - line[j - 4]) / 2;
        if (rise > 0) {
          rises[i * LENGTH + j - HALF_EDGE] = rise;
          totals[j - HALF_EDGE] += rise;
        }
      }
    }
  }
  let radius = SLACK + 1;
  for (let j = SLACK + 1; j < LENGTH - HALF_EDGE - 1; j++) {
    radius = totals[j] > totals[radius] ? j : radius;
  }
  return radius;
}

/** Puts each ray's edge at the peak of its rise near `radius`, and gives the mean rise. */
function placeEdges(buffers, radius) {
  'worklet';
  const {edges, rises} = buffers;
  let total = 0;
  for (let i = 0; i < RAYS; i++) {
    const first = i * LENGTH;
    let at = first + radius;
    for (let j = first + radius - SLACK; j <= first + radius + SLACK; j++) {
      at = rises[j] > rises[at] ? j : at;
    }
    const before = rises[at - 1];
    const after = rises[at + 1];
    const isPeak = before > 0 && after > 0 && before < rises[at] && after <= rises[at];
    edges[i].trust = isPeak ? rises[at] : 0;
    edges[i].distance = at - first + (isPeak ? peakOffset(before, rises[at], after) : 0);
    total += edges[i].trust;
  }
  for (let i = 0; i < RAYS && total > 0; i++) {
    edges[i].trust = Math.min(1, (edges[i].trust * RAYS) / total);
  }
  return total / RAYS;
}

/**
 * How far, in iris radii, the darkest blob lies from the middle of an iris. It is found from its rim, because glints sit
 * on it. The fainter or more ragged the blob, the nearer the answer stays to the middle, so it never jumps between the two.
 */
export function findPupil(buffers, image, lids, described) {
  'worklet';
  const {circle: iris, left, right} = described;
  const dark = (left.iris + right.iris) / 2;
  const white = Math.max(left.sclera, right.sclera);
  const radius = findRises(buffers, image, lids, iris, dark + GLINT * (white - dark));
  const contrast = placeEdges(buffers, radius) / white;
  const fit = fitCircle(buffers.edges, radius, TOLERANCE);
  if (!fit) {
    return {along: 0, down: 0};
  }
  const error = (fit.scatter * fit.alongGain) / SAMPLES_PER_RADIUS;
  const belief = Math.min(1, (contrast / CLEAR) ** 2) / (1 + (error / HALF_BELIEVED) ** 2);
  const scale = belief / SAMPLES_PER_RADIUS;
  return {along: fit.along * scale, down: fit.down * scale};
}
