import {createEdge} from './CircleFit';
import {createSideReadings, trustSide} from './LimbusTrust';
import {createBuffer, sampleLine} from '../Sampling';

// The limbus is crossed on its two side arcs, in degrees below the line between the eyes. Lids hide the rest.
const FIRST_ANGLE = -20;
const LAST_ANGLE = 50;

// On a crossing, three windows of three samples read the iris, the edge and the sclera. The middle one is tried up to
// SLACK samples from the circle.
export const SAMPLES_PER_RADIUS = 21;
const SLACK = 3;
export const PROFILE_MIDDLE = SLACK + 4;
export const PROFILE_LENGTH = 2 * PROFILE_MIDDLE + 1;

export function createLimbusBuffers(crossingsPerSide) {
  'worklet';
  const edges = [];
  const priors = [];
  for (let side = 0; side < 2; side++) {
    for (let i = 0; i < crossingsPerSide; i++) {
      const share = i / (crossingsPerSide - 1);
      const angle = ((FIRST_ANGLE + share * (LAST_ANGLE - FIRST_ANGLE)) * Math.PI) / 180;
      edges.push(createEdge(side === 0 ? Math.PI - angle : angle));
      // The ends of an arc, nearest the lids, count least.
      priors.push(1 - 3.2 * (share - 0.5) ** 2);
    }
  }
  return {
    edges,
    priors,
    profiles: createBuffer(edges.length * PROFILE_LENGTH),
    readings: createSideReadings(crossingsPerSide),
  };
}

/**
 * Finds the place on a profile whose brightness is halfway between the levels on either side of it. Sets the edge's
 * `distance` to that place, in samples from the middle, and gives the slope there (0 if there is none).
 */
function findHalfway(edge, profiles, offset) {
  'worklet';
  const middle = offset + PROFILE_MIDDLE;
  const first = middle - SLACK;
  let inner = profiles[first - 4] + profiles[first - 3] + profiles[first - 2];
  let between = profiles[first - 1] + profiles[first] + profiles[first + 1];
  let outer = profiles[first + 2] + profiles[first + 3] + profiles[first + 4];
  let lastExcess = 2 * between - inner - outer;
  let distance = 0;
  let steepest = 0;
  for (let i = first + 1; i <= middle + SLACK; i++) {
    const leaving = profiles[i - 2];
    const entering = profiles[i + 1];
    inner += leaving - profiles[i - 5];
    between += entering - leaving;
    outer += profiles[i + 4] - entering;
    const excess = 2 * between - inner - outer;
    if (lastExcess < 0 && excess >= 0) {
      const part = lastExcess / (lastExcess - excess);
      const slope = (1 - part) * (profiles[i] - leaving) + part * (entering - profiles[i - 1]);
      if (slope > steepest) {
        steepest = slope;
        distance = i - 1 + part - middle;
      }
    }
    lastExcess = excess;
  }
  edge.distance = distance;
  return steepest;
}

/**
 * Finds the limbus near each point of a circle's side arcs. Crossings run level with the eyes, not out from the centre:
 * iris and sclera are then read under the same shadow of the upper lid, and the lower lid is not run into.
 */
export function findLimbusEdges(buffers, image, lids, circle) {
  'worklet';
  const {edges, priors, profiles, readings} = buffers;
  const {slopes, irises, whites} = readings;
  const {cos, sin} = lids;
  const {radius} = circle;
  const sample = radius / SAMPLES_PER_RADIUS;
  for (let first = 0; first < edges.length; first += edges.length / 2) {
    const end = first + edges.length / 2;
    for (let i = first; i < end; i++) {
      const edge = edges[i];
      const step = sample / edge.along;
      const along = edge.along * radius - PROFILE_MIDDLE * step;
      const down = edge.down * radius;
      const x = circle.x + along * cos - down * sin;
      const y = circle.y + along * sin + down * cos;
      sampleLine(image, x, y, step * cos, step * sin, PROFILE_LENGTH, profiles, i * PROFILE_LENGTH);
      const middle = i * PROFILE_LENGTH + PROFILE_MIDDLE;
      slopes[i - first] = findHalfway(edge, profiles, i * PROFILE_LENGTH);
      irises[i - first] = profiles[middle - 4];
      let white = 0;
      for (let at = middle + 2; at <= middle + 6; at += 2) {
        white = profiles[at] > white ? profiles[at] : white;
      }
      whites[i - first] = white;
      edge.distance = radius + edge.distance * sample;
    }
    trustSide(readings, priors, edges, first);
  }
}
