import {distanceBetween} from '../optics/Pd';
import {centreOf} from '../scan/ReadFrame';

/** What `findEyes` is asked for. The scale comes from the PD, so a doubtful iris width is no reason to refuse. */
export const THROUGH_LENSES = {pupilsOnly: true, noGlasses: true};

// Shares of the distance between the eyes.
/** A pupil further than this above or below the middle of its lids is a rim, a brow or a shadow. */
const MAX_RISE = 0.065;
const USUAL_IRIS = 0.185;

/**
 * The markers for `eyes` that were sought through lenses, between the lids' `contours`. Where glare, blur or a rim left
 * them in doubt they are only a first guess, to be `placedByHand`.
 */
export function pupilsInFrame({pupils, irisPx}, contours) {
  const middles = contours.map(centreOf);
  const span = distanceBetween(...middles);
  const areBetweenLids = pupils?.every(({y}, side) => Math.abs(y - middles[side].y) <= MAX_RISE * span);
  const [rightPupil, leftPupil] = areBetweenLids ? pupils : middles;
  const areSure = Boolean(areBetweenLids && irisPx);
  return {rightPupil, leftPupil, irisPx: areSure ? irisPx : USUAL_IRIS * span, placedByHand: !areSure};
}
