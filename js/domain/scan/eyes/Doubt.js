import {liftOf} from './Glare';
import {leastOfSides, meanOfSides, softnessBelowOf} from './IrisQuality';

// Shares of the iris's radius.
const MOST_SOFTNESS = 0.45;
const MOST_MOTION = {across: 0.16, upward: 0.29};
const MOST_SKEW = 0.19;
const MOST_SCATTER = 0.031;
const MOST_ERROR = 0.0085;
const MOST_MISMATCH = 0.055;

// IrisQuality.js and Glare.js say what these measure.
const LEAST_CONTRAST = 0.13;
const LEAST_SUPPORT = 0.24;
const MOST_COVERED = 0.55;
const MOST_BEND = 0.5;
const MOST_BEYOND = 0.25;
const MOST_LIFT = 0.85;
const MOST_SHINE = 0.7;

/** The faults' fourth powers may add up to this, so several that are each near their limit refuse a frame together. */
const MOST_IN_ALL = 1.65;

/**
 * An iris is usually this share of its eye's width. A circle through one side of the limbus and the far side of the
 * pupil is smaller, and ragged too, so the further a size is from the usual, the cleaner its edge must be.
 */
const USUAL_SHARE = {min: 0.405, max: 0.5};
const FURTHEST_BELOW = 0.17;
const FURTHEST_ABOVE = 0.22;

/** How soft the edges are, where 1 is the limit. Motion softens them one way only, and gets less room than a soft lens. */
function blurOf(irises) {
  'worklet';
  const across = meanOfSides(irises, 'softness');
  const below = softnessBelowOf(irises);
  return Math.max(
    Math.hypot(across, below) / MOST_SOFTNESS,
    (across - below / 2) / MOST_MOTION.across,
    (below - across / 2) / MOST_MOTION.upward,
  );
}

/** Motion on a slant softens the same side of both irises, where a face's own differences are mirrored. */
function skewOf(irises) {
  'worklet';
  const left = (irises[0].left.softness + irises[1].left.softness) / 2;
  const right = (irises[0].right.softness + irises[1].right.softness) / 2;
  return Math.sqrt(Math.abs(left * left - right * right));
}

/** A reflection lies at the same place in both eyes, so each side is taken over both. */
function onWorseSide([first, second], key) {
  'worklet';
  return Math.max(0, first.left[key] + second.left[key], first.right[key] + second.right[key]) / 2;
}

/** Everything that may be wrong with two fitted irises, each as `[cause, size]` with 1 for its limit. */
export function faultsOf(irises) {
  'worklet';
  const [first, second] = irises;
  return [
    ['glare', Math.max(first.covered, second.covered) / MOST_COVERED],
    ['blur', blurOf(irises)],
    ['edges', Math.max(first.scatter, second.scatter) / MOST_SCATTER],
    ['edges', Math.hypot(first.error, second.error) / 2 / MOST_ERROR],
    ['edges', LEAST_SUPPORT / leastOfSides(irises, 'support')],
    ['edges', LEAST_CONTRAST / Math.max(0, leastOfSides(irises, 'contrast'))],
    ['glare', liftOf(irises) / MOST_LIFT],
    ['glare', Math.max(first.left.shine, first.right.shine, second.left.shine, second.right.shine) / MOST_SHINE],
    ['glare', onWorseSide(irises, 'bend') / MOST_BEND],
    ['glare', onWorseSide(irises, 'beyond') / MOST_BEYOND],
    ['blur', skewOf(irises) / MOST_SKEW],
    ['irisMismatch', Math.abs(Math.log(first.circle.radius / second.circle.radius)) / MOST_MISMATCH],
  ];
}

/** All the faults and an unusual size together, with 1 for the limit. */
export function doubtOf(faults, shareOfEye) {
  'worklet';
  let total = 0;
  for (let i = 0; i < faults.length; i++) {
    total += faults[i][1] ** 4;
  }
  const oddness = Math.max(
    0,
    Math.log(USUAL_SHARE.min / shareOfEye) / FURTHEST_BELOW,
    Math.log(shareOfEye / USUAL_SHARE.max) / FURTHEST_ABOVE,
  );
  return Math.sqrt(Math.sqrt(total / MOST_IN_ALL) + oddness * oddness);
}
