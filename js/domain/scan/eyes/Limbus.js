import {meanOfSides, softnessBelowOf} from './IrisQuality';

/**
 * The limbus is a soft band, not a line. The scan finds where brightness is halfway from iris to sclera. People
 * who mark the iris on a photograph put its edge a little further in, so:
 *
 *     iris width = LIMBUS_FACTOR × the width between the halfway points
 */
export const LIMBUS_FACTOR = 0.984;

/** A limbus that a sharp camera sees is at most this soft, in radii. */
const OWN_SOFTNESS = 0.18;
const REGAINED = 0.26;

/**
 * What turns the halfway width of two fitted irises into their width. A lens blurs light before the camera's tone curve
 * lifts the shadows, so the white spreads into the iris: more with a softer edge, and more with a darker iris.
 */
export function widthFactorOf(irises) {
  'worklet';
  const contrast = meanOfSides(irises, 'contrast');
  // A lens softens every edge, where a pale or old iris has a soft rim of its own.
  const lensSoftness = Math.max(0, Math.min(meanOfSides(irises, 'softness'), softnessBelowOf(irises)) - OWN_SOFTNESS);
  return LIMBUS_FACTOR * (1 + (REGAINED * lensSoftness * contrast) / (2 - contrast));
}
