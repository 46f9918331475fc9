import {createBuffer} from '../Sampling';

/** A crossing counts most when it is this many times as steep as is usual on its side. */
const STEEPEST = 1.3;

// A crossing counts half when its iris or its white is brighter than usual by this many of the usual slope. A white
// varies by WHITE_PLAY of its own, which is not held against it.
const IRIS_LIFT = 0.62;
const WHITE_PLAY = 0.8;
const WHITE_LIFT = 0.6;

/** What was read on one side's crossings: the edge's slope (0 for none), and the levels inside and outside it. */
export function createSideReadings(count) {
  'worklet';
  return {
    slopes: createBuffer(count),
    irises: createBuffer(count),
    whites: createBuffer(count),
    weights: createBuffer(count),
  };
}

function cappedMean(values, weights, total, cap) {
  'worklet';
  const count = values.length;
  let sum = 0;
  for (let i = 0; i < count; i++) {
    const value = values[i];
    sum += weights[i] * (value < cap ? value : cap);
  }
  return sum / total;
}

/** A reflection only ever adds light, so the usual value is a mean with the high ones cut down, twice over. */
function usualOf(values, weights, total) {
  'worklet';
  const mean = cappedMean(values, weights, total, Infinity);
  return cappedMean(values, weights, total, cappedMean(values, weights, total, mean));
}

/**
 * Weighs each crossing by its slope, capped at the mean slope, and gives the total weight. So a faint edge on a lid hardly
 * counts in the side's usual levels, and a reflection's steep one counts no more than the rest.
 */
function weighBySlope({slopes, weights}, priors) {
  'worklet';
  const count = slopes.length;
  let seen = 0;
  for (let i = 0; i < count; i++) {
    seen += slopes[i] > 0 ? priors[i] : 0;
  }
  const mean = cappedMean(slopes, priors, seen, Infinity);
  let total = 0;
  for (let i = 0; i < count; i++) {
    weights[i] = priors[i] * (slopes[i] < mean ? slopes[i] : mean);
    total += weights[i];
  }
  return total;
}

/**
 * Sets the trust of one side's edges, from `first`, so that both sides weigh the same however they are lit. A shallow edge
 * is uncertain. One that is much steeper than usual, or brighter inside or outside, is a reflection's.
 */
export function trustSide(readings, priors, edges, first) {
  'worklet';
  const {slopes, irises, whites, weights} = readings;
  const total = weighBySlope(readings, priors);
  const slope = usualOf(slopes, weights, total);
  const iris = usualOf(irises, weights, total);
  const white = usualOf(whites, weights, total) + WHITE_PLAY * slope;
  const last = slopes.length - 1;
  for (let i = 0; i <= last; i++) {
    const steepness = slopes[i] / (STEEPEST * slope);
    const clarity = steepness < 1 ? steepness * Math.sqrt(steepness) : 1 / (steepness * steepness);
    const lift = irises[i] > iris ? (irises[i] - iris) / (IRIS_LIFT * slope) : 0;
    // A reflection's skirt reaches the crossings next to it.
    const brightest = Math.max(whites[i > 0 ? i - 1 : i], whites[i], whites[i < last ? i + 1 : i]);
    const shine = brightest > white ? (brightest - white) / (WHITE_LIFT * slope) : 0;
    edges[first + i].trust = slopes[i] > 0 ? (priors[i] * clarity) / (1 + lift * lift + shine * shine) : 0;
  }
}
