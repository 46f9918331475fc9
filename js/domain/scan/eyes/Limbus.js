import {blackOf, meanOfSides, softnessBelowOf} from './IrisQuality';
import {HAZE, LIMBUS_FACTOR, SOFT_LENS} from './Tuning';

/**
 * The share of its width that an iris loses to a soft lens. A lens spreads light before the camera's tone curve lifts
 * the shadows, so the white creeps into the iris: more with a softer edge, and more with a darker iris.
 */
function lostToBlur(irises) {
  'worklet';
  const contrast = meanOfSides(irises, 'contrast');
  // A lens softens every edge, where a pale or old iris has a soft rim of its own.
  const softness = Math.min(meanOfSides(irises, 'softness'), softnessBelowOf(irises));
  return (SOFT_LENS.loss * Math.max(0, softness - SOFT_LENS.from) * contrast) / (2 - contrast);
}

/** The share that it gains from haze, which greys the blacks and so undoes that creep. A pale iris had little to undo. */
function gainedFromHaze(irises) {
  'worklet';
  const black = blackOf(irises);
  const darkness = Math.min(1, black / meanOfSides(irises, 'iris'));
  const haze = Math.max(0, black / meanOfSides(irises, 'sclera') - HAZE.from);
  // A reflection over the pupils hides the black too, and is not haze.
  const seen = 1 - Math.min(irises[0].covered, irises[1].covered);
  return haze > 0 ? HAZE.gain * haze * seen * meanOfSides(irises, 'softness') * darkness ** 4 : 0;
}

/** What turns the halfway width of two fitted irises into the width that a sharp, clear picture would give. */
export function widthFactorOf(irises) {
  'worklet';
  return LIMBUS_FACTOR * (1 + lostToBlur(irises) - gainedFromHaze(irises));
}
