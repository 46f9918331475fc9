import {PROFILE_LENGTH, PROFILE_MIDDLE} from './LimbusEdges';

/** Crossings with less prior weight than this, at the ends of an arc, often lie on bright skin. */
const CLEAR_OF_LIDS = 0.4;

/**
 * The bright places on one side's crossings, whether the fit used them or not. `peak` is the highest level. `spot` is
 * the most by which one outshines both the sclera and a crossing above it, which the skin of a low lid does not.
 */
export function findSpots({priors, profiles}, first, end, sclera) {
  'worklet';
  let peak = 0;
  let spot = 0;
  let above = Infinity;
  for (let i = first; i < end; i++) {
    const middle = i * PROFILE_LENGTH + PROFILE_MIDDLE;
    let brightest = 0;
    for (let at = middle - 2; at <= middle + 6; at += 2) {
      brightest = profiles[at] > brightest ? profiles[at] : brightest;
    }
    above = brightest < above ? brightest : above;
    if (priors[i] > CLEAR_OF_LIDS) {
      const excess = brightest - (above > sclera ? above : sclera);
      peak = brightest > peak ? brightest : peak;
      spot = excess > spot ? excess : spot;
    }
  }
  return {peak, spot};
}
