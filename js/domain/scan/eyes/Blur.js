import {blackOf, meanOfSides, mostOfSides, softnessBelowOf} from './IrisQuality';

// Shares of the iris's radius.
const MOST_SOFTNESS = 0.53;
const MOST_SIDE_SOFTNESS = 0.34;
const MOST_MOTION = {across: 0.18, upward: 0.33};
const MOST_SKEW = 0.25;
const MOST_PALE_BLUR = 0.35;

/** The log of how much more detail one diagonal may hold than the other. */
const MOST_SLANT = 1;

function detailOf([first, second], key) {
  'worklet';
  // One level of detail stands in where a dark iris shows none.
  return first.detail[key] + second.detail[key] + 1;
}

/** How soft the edges are. Motion softens them one way only, and gets less room than a soft lens. */
function softnessOf(irises) {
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

/** Pupils, lamps and upright windows look alike along both diagonals, until motion on a slant draws them out. */
function slantOf(irises) {
  'worklet';
  return Math.abs(Math.log(detailOf(irises, 'falling') / detailOf(irises, 'rising')));
}

/**
 * Blur fades the thin dark rim of a pale iris, which moves the edge outward and leaves it looking fairly sharp. The pupil
 * and the glints show such blur: from side to side, they keep their coarse detail and lose the fine.
 */
function paleBlurOf(irises) {
  'worklet';
  const black = blackOf(irises);
  const paleness = Math.max(0, (meanOfSides(irises, 'iris') - black) / (meanOfSides(irises, 'sclera') - black));
  const coarseness = Math.sqrt(detailOf(irises, 'coarse') / detailOf(irises, 'across'));
  return paleness * coarseness * meanOfSides(irises, 'softness');
}

/** The signs of blur in two fitted irises, as `faultsOf` gives them. */
export function blurFaultsOf(irises) {
  'worklet';
  return [
    ['blur', softnessOf(irises)],
    ['blur', mostOfSides(irises, 'softness') / MOST_SIDE_SOFTNESS],
    ['blur', skewOf(irises) / MOST_SKEW],
    ['blur', slantOf(irises) / MOST_SLANT],
    ['blur', paleBlurOf(irises) / MOST_PALE_BLUR],
  ];
}
