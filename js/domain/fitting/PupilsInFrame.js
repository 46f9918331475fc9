import {distanceBetween} from '../optics/Pd';
import {centreOf} from '../scan/ReadFrame';

/** What `findEyes` is asked for. The scale comes from the PD, so a doubtful iris width is no reason to refuse. */
export const THROUGH_LENSES = {pupilsOnly: true, noGlasses: true};

/** A pupil further than this share of the PD above or below the middle of its lids is a rim, a brow or a shadow. */
const MAX_RISE = 0.065;

/**
 * The markers for eyes that were found through lenses, or null. Where glare or blur left the irises in doubt, the pupils
 * are only a first guess, which the user must place.
 */
export function pupilsInFrame({pupils, irises, irisPx}, contours) {
  const maxRisePx = pupils && MAX_RISE * distanceBetween(...pupils);
  if (!pupils || pupils.some(({y}, side) => Math.abs(y - centreOf(contours[side]).y) > maxRisePx)) {
    return null;
  }
  const [rightPupil, leftPupil] = pupils;
  return {rightPupil, leftPupil, irisPx: irises[0].radius + irises[1].radius, placedByHand: irisPx === null};
}
