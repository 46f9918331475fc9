import {doubtOf, faultsOf} from './Doubt';
import {isDazzled} from './Glare';
import {meanOfSides} from './IrisQuality';
import {offsetOf} from './Lids';
import {widthFactorOf} from './Limbus';

const SMALLEST_IRIS_PX = 19;
const DARKEST = 45;
/** Below this level, ragged edges are put down to sensor noise. */
const DIM = 75;
/** Whites above this level are at the top of the scale. */
const CLIPPED = 253;

// Shares of the span between the eyes.
const IRIS_RADIUS = {min: 0.062, max: 0.155};
const FURTHEST_FROM_CENTROID = 0.14;
const MOST_HEIGHT_DIFFERENCE = 0.12;

// The lids' opening, as shares of the eye's width and of the iris's.
const SHUT = 0.13;
const NARROW = 0.25;
const LEAST_OPENING = 0.38;

const LEAST_CONTRAST = 0.2;

/** Why eyes with these lids and this light are not worth searching, or null. */
export function refusalBeforeSearch(lids, light, wearsGlasses) {
  'worklet';
  if (2 * IRIS_RADIUS.max * lids.span < SMALLEST_IRIS_PX) {
    return 'tooSmall';
  }
  if (light.level < DARKEST) {
    return 'dark';
  }
  if (wearsGlasses) {
    // The noise of a poor light can look like a frame.
    return light.acceptable ? 'glasses' : 'dark';
  }
  return lids.eyes.some((eye) => !(eye.opening > SHUT * eye.width)) ? 'squint' : null;
}

/** The likeliest cause when the edges of the irises are missing or ragged. */
export function causeOfPoorEdges(lids, light) {
  'worklet';
  if (light.level < DIM) {
    return 'dark';
  }
  if (light.level > CLIPPED) {
    return 'glare';
  }
  return lids.eyes.some((eye) => eye.opening < NARROW * eye.width) ? 'squint' : 'noEye';
}

/** Whether both circles have the size and place that irises have inside these contours. */
export function sitInLids(irises, lids) {
  'worklet';
  const offsets = irises.map((iris, side) => offsetOf(iris.circle, lids.eyes[side], lids));
  return (
    irises.every(
      ({circle}) => circle.radius > IRIS_RADIUS.min * lids.span && circle.radius < IRIS_RADIUS.max * lids.span,
    ) &&
    offsets.every(({along, down}) => Math.hypot(along, down) < FURTHEST_FROM_CENTROID * lids.span) &&
    Math.abs(offsets[0].down - offsets[1].down) < MOST_HEIGHT_DIFFERENCE * lids.span
  );
}

/**
 * Weighs the evidence about two fitted irises. Gives `{refused}`, or `{irisPx, confidence}`, where the confidence falls
 * from 1 to 0 as the faults near their limit.
 */
export function judgeIrises(irises, lids, light) {
  'worklet';
  const irisPx = (irises[0].circle.radius + irises[1].circle.radius) * widthFactorOf(irises);
  if (!sitInLids(irises, lids) || !(meanOfSides(irises, 'contrast') > LEAST_CONTRAST)) {
    return {refused: causeOfPoorEdges(lids, light)};
  }
  if (irisPx < SMALLEST_IRIS_PX) {
    return {refused: 'tooSmall'};
  }
  if (isDazzled(irises)) {
    return {refused: 'glare'};
  }
  const faults = faultsOf(irises, lids);
  const doubt = doubtOf(faults, (2 * irisPx) / (lids.eyes[0].width + lids.eyes[1].width));
  const pastLimit = faults.find((fault) => !(fault[1] < 1));
  if (pastLimit || !(doubt < 1)) {
    const [cause] = pastLimit ?? faults.reduce((worst, fault) => (fault[1] > worst[1] ? fault : worst));
    return {refused: cause === 'edges' ? causeOfPoorEdges(lids, light) : cause};
  }
  if (Math.min(lids.eyes[0].opening, lids.eyes[1].opening) < LEAST_OPENING * irisPx) {
    return {refused: 'squint'};
  }
  return {irisPx, confidence: 1 - doubt ** 4, fitError: 0.008 * doubt ** 2};
}
