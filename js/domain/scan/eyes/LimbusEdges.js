import {createEdge} from './CircleFit';
import {sampleLine} from './Sampling';

// The limbus is crossed on its two side arcs, in degrees below the line between the eyes. Lids hide the rest.
const FIRST_ANGLE = -24;
const LAST_ANGLE = 44;
const CROSSINGS_PER_SIDE = 24;

// Positions on a crossing, in samples from the edge: the iris and sclera levels are read from LEVEL_FROM to LEVEL_TO
// on either side, and the edge is looked for up to SLACK from the circle.
export const SAMPLES_PER_RADIUS = 30;
const MIDDLE = 2;
const LEVEL_FROM = 3;
const LEVEL_TO = 7;
const SLACK = 4;
export const PROFILE_MIDDLE = SLACK + LEVEL_TO;
export const PROFILE_LENGTH = 2 * PROFILE_MIDDLE + 1;

export function createLimbusBuffers() {
  'worklet';
  const edges = [];
  const priors = [];
  for (let side = 0; side < 2; side++) {
    for (let i = 0; i < CROSSINGS_PER_SIDE; i++) {
      const share = i / (CROSSINGS_PER_SIDE - 1);
      const angle = ((FIRST_ANGLE + share * (LAST_ANGLE - FIRST_ANGLE)) * Math.PI) / 180;
      edges.push(createEdge(side === 0 ? Math.PI - angle : angle));
      // The ends of an arc, nearest the lids, count least.
      priors.push(1 - 3.2 * (share - 0.5) ** 2);
    }
  }
  return {
    edges,
    priors,
    profiles: new Float64Array(edges.length * PROFILE_LENGTH),
    sums: new Float64Array(PROFILE_LENGTH + 1),
  };
}

/**
 * Finds the place on a profile whose brightness is halfway between the levels on either side of it. Sets the edge's
 * `distance` to that place, in samples from the middle, and its `trust` to the slope there (0 if there is none).
 */
function findHalfway(edge, profiles, offset, sums) {
  'worklet';
  let total = 0;
  for (let i = 0; i < PROFILE_LENGTH; i++) {
    total += profiles[offset + i];
    sums[i + 1] = total;
  }
  const middleShare = (2 * (LEVEL_TO - LEVEL_FROM + 1)) / (2 * MIDDLE + 1);
  let lastExcess = 0;
  edge.distance = 0;
  edge.trust = 0;
  for (let i = LEVEL_TO; i < PROFILE_LENGTH - LEVEL_TO; i++) {
    const levels = sums[i - LEVEL_FROM + 1] - sums[i - LEVEL_TO] + sums[i + LEVEL_TO + 1] - sums[i + LEVEL_FROM];
    const excess = (sums[i + MIDDLE + 1] - sums[i - MIDDLE]) * middleShare - levels;
    if (lastExcess < 0 && excess >= 0) {
      const slope = sums[i + 2] - 2 * sums[i] + sums[i - 2];
      if (slope > edge.trust) {
        edge.trust = slope;
        edge.distance = i - 1 + lastExcess / (lastExcess - excess) - PROFILE_MIDDLE;
      }
    }
    lastExcess = excess;
  }
}

/**
 * Finds the limbus near each point of a circle's side arcs. Crossings run level with the eyes, not out from the centre:
 * iris and sclera are then read under the same shadow of the upper lid, and the lower lid is not run into.
 */
export function findLimbusEdges(buffers, image, lids, circle) {
  'worklet';
  const {edges, priors, profiles, sums} = buffers;
  const {cos, sin} = lids;
  const {radius} = circle;
  const sample = radius / SAMPLES_PER_RADIUS;
  for (let first = 0; first < edges.length; first += CROSSINGS_PER_SIDE) {
    const end = first + CROSSINGS_PER_SIDE;
    let steepest = 0;
    for (let i = first; i < end; i++) {
      const edge = edges[i];
      const step = sample / edge.along;
      const along = edge.along * radius - PROFILE_MIDDLE * step;
      const down = edge.down * radius;
      const x = circle.x + along * cos - down * sin;
      const y = circle.y + along * sin + down * cos;
      sampleLine(image, x, y, step * cos, step * sin, PROFILE_LENGTH, profiles, i * PROFILE_LENGTH);
      findHalfway(edge, profiles, i * PROFILE_LENGTH, sums);
      edge.distance = radius + edge.distance * sample;
      edge.trust *= priors[i];
      steepest = edge.trust > steepest ? edge.trust : steepest;
    }
    // Each side has an equal say, however it is lit.
    for (let i = first; i < end && steepest > 0; i++) {
      edges[i].trust /= steepest;
    }
  }
}
