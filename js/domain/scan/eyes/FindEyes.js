import {fitIris} from './IrisFit';
import {createSearchBuffers, SEARCH_REACH, searchIrises} from './IrisSearch';
import {describeLids} from './Lids';
import {judgeLight, LIGHT_SAMPLES, whiteLevel} from './Light';
import {LIMBUS_FACTOR} from './Limbus';
import {createRays} from './LimbusEdges';
import {isInside} from './Sampling';

export function createEyeTracker() {
  'worklet';
  return {light: new Float64Array(LIGHT_SAMPLES), search: createSearchBuffers(), limbus: createRays()};
}

export function findEyes(tracker, image, contours) {
  'worklet';
  const lids = describeLids(contours);
  if (!lids.eyes.every((eye) => lids.span > 0 && isInside(image, eye.x, eye.y, SEARCH_REACH * lids.span))) {
    return {refused: 'noEye', light: {acceptable: false, level: 0}};
  }
  const whites = lids.eyes.map((eye) => whiteLevel(tracker.light, image, lids, eye));
  const light = judgeLight(whites);
  const starts = searchIrises(tracker.search, image, lids, whites);
  const fits = starts && starts.map((start) => fitIris(tracker.limbus, image, lids, start));
  if (!fits || !fits[0] || !fits[1]) {
    return {refused: 'noEye', light};
  }
  tracker.fits = fits;
  if (Math.abs(fits[0].radius / fits[1].radius - 1) > 0.05) {
    return {refused: 'irisMismatch', light};
  }
  return {
    pupils: fits.map(({x, y}) => ({x, y})),
    irises: fits.map(({x, y, radius}) => ({x, y, radius: radius * LIMBUS_FACTOR})),
    irisPx: (fits[0].radius + fits[1].radius) * LIMBUS_FACTOR,
    confidence: Math.min(fits[0].support, fits[1].support),
    light,
  };
}
