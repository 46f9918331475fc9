import {blackOf, meanOfSides, softnessBelowOf} from './IrisQuality';

/**
 * The limbus is a soft band, not a line. The scan finds where brightness is halfway from iris to sclera. People who mark
 * the iris on a photograph put its edge a little further in, so in a sharp, clear picture:
 *
 *     iris width = LIMBUS_FACTOR × the width between the halfway points
 */
export const LIMBUS_FACTOR = 0.984;

/** A limbus that a sharp camera sees is at most this soft, in radii. */
const OWN_SOFTNESS = 0.18;
const LOSS_PER_SOFTNESS = 0.26;
/** In a clear picture, the blackest spot of an iris is at most this share of the white. */
const OWN_BLACK = 0.27;
const GAIN_PER_HAZE = 0.27;

/**
 * The share of its width that an iris loses to a soft lens. A lens spreads light before the camera's tone curve lifts
 * the shadows, so the white creeps into the iris: more with a softer edge, and more with a darker iris.
 */
function lostToBlur(irises) {
  'worklet';
  const contrast = meanOfSides(irises, 'contrast');
  // A lens softens every edge, where a pale or old iris has a soft rim of its own.
  const softness = Math.min(meanOfSides(irises, 'softness'), softnessBelowOf(irises));
  return (LOSS_PER_SOFTNESS * Math.max(0, softness - OWN_SOFTNESS) * contrast) / (2 - contrast);
}

/** The share that it gains from haze, which greys the blacks and so undoes that creep. A pale iris had little to undo. */
function gainedFromHaze(irises) {
  'worklet';
  const black = blackOf(irises);
  const darkness = Math.min(1, black / meanOfSides(irises, 'iris'));
  const haze = Math.max(0, black / meanOfSides(irises, 'sclera') - OWN_BLACK);
  // A reflection over the pupils hides the black too, and is not haze.
  const seen = 1 - Math.min(irises[0].covered, irises[1].covered);
  return haze > 0 ? GAIN_PER_HAZE * haze * seen * meanOfSides(irises, 'softness') * darkness ** 4 : 0;
}

/** What turns the halfway width of two fitted irises into the width that a sharp, clear picture would give. */
export function widthFactorOf(irises) {
  'worklet';
  return LIMBUS_FACTOR * (1 + lostToBlur(irises) - gainedFromHaze(irises));
}
