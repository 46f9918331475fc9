import {blurFaultsOf} from './Blur';
import {liftOf} from './Glare';
import {blackOf, leastOfSides, meanOfSides, mostOfSides} from './IrisQuality';
import {divergenceOf} from './Lids';

// Shares of the iris's radius.
const MOST_SCATTER = 0.035;
const MOST_ERROR = 0.014;
const MOST_MISMATCH = 0.053;

// IrisQuality.js, Glare.js and Lids.js say what these measure.
const MOST_DIVERGENCE = 0.13;
const LEAST_CONTRAST = 0.17;
const LEAST_SUPPORT = 0.1;
const MOST_COVERED = 0.7;
const MOST_BEND = 0.46;
const MOST_BEYOND = 0.23;
const MOST_LIFT = 0.85;
const MOST_SHINE = 0.75;
/** A `spot` times the radius's error: the brighter a reflection on the limbus, the cleaner the fit beside it must be. */
const MOST_SPOT_ERROR = 0.55;
/** A peak this many levels above the whites is surely a lamp. That refuses nothing, but leaves less room for other faults. */
const LAMP = {levels: 130, size: 0.95};

/** The faults' fourth powers may add up to this, so several that are each near their limit refuse a frame together. */
const MOST_IN_ALL = 1.65;

/**
 * An iris is usually this share of its eye's width. A circle through one side of the limbus and the far side of the
 * pupil is smaller, and ragged too, so the further a size is from the usual, the cleaner its edge must be.
 */
const USUAL_SHARE = {min: 0.405, max: 0.5};
const FURTHEST_BELOW = 0.17;
const FURTHEST_ABOVE = 0.22;

/** The contrast of the faintest side, counted from the blackest spot, since haze lifts all levels and moves no edge. */
function faintestOf(irises) {
  'worklet';
  const black = blackOf(irises);
  const contrastOf = ({iris, sclera}) => Math.max(0, sclera - iris) / Math.max(1, sclera - Math.min(black, iris));
  const [first, second] = irises;
  return Math.min(contrastOf(first.left), contrastOf(first.right), contrastOf(second.left), contrastOf(second.right));
}

/** A reflection lies at the same place in both eyes, so each side is taken over both. */
function onWorseSide([first, second], key) {
  'worklet';
  return Math.max(0, first.left[key] + second.left[key], first.right[key] + second.right[key]) / 2;
}

/** Everything that may be wrong with two fitted irises, each as `[cause, size]` with 1 for its limit. */
export function faultsOf(irises, lids) {
  'worklet';
  const [first, second] = irises;
  const error = Math.hypot(first.error, second.error) / 2;
  const peak = mostOfSides(irises, 'peak') - meanOfSides(irises, 'sclera');
  const contrast = faintestOf(irises);
  return [
    ['glare', Math.max(first.covered, second.covered) / MOST_COVERED],
    ...blurFaultsOf(irises),
    ['edges', Math.max(first.scatter, second.scatter) / MOST_SCATTER],
    // Shading moves a faint edge as a whole, which its scatter does not show.
    ['edges', error / Math.sqrt(contrast) / MOST_ERROR],
    ['edges', LEAST_SUPPORT / leastOfSides(irises, 'support')],
    ['edges', LEAST_CONTRAST / contrast],
    ['glare', liftOf(irises) / MOST_LIFT],
    ['glare', mostOfSides(irises, 'shine') / MOST_SHINE],
    ['glare', onWorseSide(irises, 'bend') / MOST_BEND],
    ['glare', onWorseSide(irises, 'beyond') / MOST_BEYOND],
    ['glare', (mostOfSides(irises, 'spot') * error) / MOST_SPOT_ERROR],
    ['glare', LAMP.size * Math.min(1, Math.max(0, peak) / LAMP.levels)],
    ['irisMismatch', Math.abs(Math.log(first.circle.radius / second.circle.radius)) / MOST_MISMATCH],
    ['edges', divergenceOf(first.circle, second.circle, lids) / MOST_DIVERGENCE],
  ];
}

/** All the faults and an unusual size together, with 1 for the limit. */
export function doubtOf(faults, shareOfEye) {
  'worklet';
  let total = 0;
  for (let i = 0; i < faults.length; i++) {
    const square = faults[i][1] * faults[i][1];
    total += square * square;
  }
  const oddness = Math.max(
    0,
    Math.log(USUAL_SHARE.min / shareOfEye) / FURTHEST_BELOW,
    Math.log(shareOfEye / USUAL_SHARE.max) / FURTHEST_ABOVE,
  );
  return Math.sqrt(Math.sqrt(total / MOST_IN_ALL) + oddness * oddness);
}
