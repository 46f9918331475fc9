import {CLIPPED, isVeiled, showsGlare} from './Glare';
import {leastOfSides, meanOfSides} from './IrisQuality';
import {offsetOf} from './Lids';
import {LIMBUS_FACTOR} from './Limbus';

const SMALLEST_IRIS_PX = 19;
const DARKEST = 45;
/** Below this level, ragged edges are put down to sensor noise. */
const DIM = 75;

// Shares of the span between the eyes.
const IRIS_RADIUS = {min: 0.062, max: 0.155};
const FURTHEST_FROM_CENTROID = 0.14;
const MOST_HEIGHT_DIFFERENCE = 0.12;

/** An iris is about 0.43 of its eye's width. A circle much smaller is a pupil. */
const LEAST_SHARE_OF_EYE = 0.33;

// The lids' opening, as shares of the eye's width and of the iris's.
const SHUT = 0.13;
const NARROW = 0.25;
const LEAST_OPENING = 0.42;

// Shares of the iris's radius.
const MOST_SOFTNESS = 0.28;
const MOST_SOFTNESS_BELOW = 0.36;
const MOST_SKEW = 0.19;
const MOST_SCATTER = 0.028;
const MOST_ERROR = 0.008;
const MOST_MISMATCH = 0.055;

const MOST_OF_BOTH = 1.31;
const LEAST_CONTRAST = 0.24;
const LEAST_SUPPORT = 0.24;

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
function sitInLids(irises, lids) {
  'worklet';
  const offsets = irises.map((iris, side) => offsetOf(iris.circle, lids.eyes[side], lids));
  return (
    irises.every(
      ({circle}) => circle.radius > IRIS_RADIUS.min * lids.span && circle.radius < IRIS_RADIUS.max * lids.span,
    ) &&
    irises.every(({circle}, side) => 2 * circle.radius > LEAST_SHARE_OF_EYE * lids.eyes[side].width) &&
    offsets.every(({along, down}) => Math.hypot(along, down) < FURTHEST_FROM_CENTROID * lids.span) &&
    Math.abs(offsets[0].down - offsets[1].down) < MOST_HEIGHT_DIFFERENCE * lids.span
  );
}

/** How soft the edges are, where 1 is the limit across, up and down, or both together. */
function blurOf(irises) {
  'worklet';
  const across = meanOfSides(irises, 'softness') / MOST_SOFTNESS;
  const below = (irises[0].softnessBelow + irises[1].softnessBelow) / 2 / MOST_SOFTNESS_BELOW;
  return Math.max(across, below, Math.hypot(across, below) / MOST_OF_BOTH);
}

/** Motion on a slant softens the same side of both irises, where a face's own differences are mirrored. */
function skewOf(irises) {
  'worklet';
  const left = (irises[0].left.softness + irises[1].left.softness) / 2;
  const right = (irises[0].right.softness + irises[1].right.softness) / 2;
  return Math.sqrt(Math.abs(left * left - right * right));
}

/**
 * Weighs the evidence about two fitted irises. Gives `{refused}`, or `{irisPx, confidence}`, where the confidence falls
 * from 1 to 0 as any measure nears its limit.
 */
export function judgeIrises(irises, lids, light) {
  'worklet';
  const [first, second] = irises;
  const irisPx = (first.circle.radius + second.circle.radius) * LIMBUS_FACTOR;
  const blur = blurOf(irises);
  const raggedness = Math.max(
    Math.max(first.scatter, second.scatter) / MOST_SCATTER,
    Math.hypot(first.error, second.error) / 2 / MOST_ERROR,
    LEAST_SUPPORT / leastOfSides(irises, 'support'),
    LEAST_CONTRAST / Math.max(0, leastOfSides(irises, 'contrast')),
  );
  const mismatch = Math.abs(Math.log(first.circle.radius / second.circle.radius)) / MOST_MISMATCH;

  if (!sitInLids(irises, lids) || !(meanOfSides(irises, 'contrast') > LEAST_CONTRAST)) {
    return {refused: causeOfPoorEdges(lids, light)};
  }
  if (irisPx < SMALLEST_IRIS_PX) {
    return {refused: 'tooSmall'};
  }
  if (showsGlare(irises, light)) {
    return {refused: 'glare'};
  }
  if (!(blur < 1)) {
    return {refused: 'blur'};
  }
  if (Math.min(lids.eyes[0].opening, lids.eyes[1].opening) < LEAST_OPENING * irisPx) {
    return {refused: 'squint'};
  }
  if (!(raggedness < 1)) {
    return {refused: causeOfPoorEdges(lids, light)};
  }
  if (isVeiled(irises)) {
    return {refused: 'glare'};
  }
  if (!(skewOf(irises) < MOST_SKEW)) {
    return {refused: 'blur'};
  }
  if (!(mismatch < 1)) {
    return {refused: 'irisMismatch'};
  }
  return {irisPx, confidence: 1 - Math.max(blur, raggedness, mismatch) ** 4};
}
