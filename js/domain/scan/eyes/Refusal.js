import {areCentresSound} from './Faults';
import {MAX_RADIUS_SPANS} from './IrisSearch';
import {isHazy} from './Light';
import {IN_SHADOW, MIN_IRIS_PX, OPENING, WHITE} from './Tuning';

const GLARE_FAULTS = ['burntOut', 'lampOnEdge'];
const BLUR_FAULTS = ['softEdge', 'shakeAcross', 'shakeUpward', 'shakeOnSlant', 'paleBlur'];

function areLidsBelow(share, lids) {
  'worklet';
  return lids.eyes.some((eye) => !(eye.opening > share * eye.width));
}

/** Why eyes with these lids and this light are not worth searching, or null. */
export function refusalBeforeSearch(lids, light, wearsGlasses) {
  'worklet';
  if (2 * MAX_RADIUS_SPANS * lids.span < MIN_IRIS_PX) {
    return 'tooSmall';
  }
  if (light.level < WHITE.darkest) {
    return 'dark';
  }
  if (wearsGlasses) {
    // The noise of a poor light can look like a frame.
    return light.acceptable ? 'glasses' : 'dark';
  }
  return areLidsBelow(OPENING.shut, lids) ? 'squint' : null;
}

/** What the person can mend, when the irises' faults are too large, or none were fitted and `faults` is empty. */
export function causeOf(faults, image, lids, light) {
  'worklet';
  // Poor light makes edges soft and ragged, so it is named before what it leads to.
  if (Math.min(...light.whites) < IN_SHADOW * Math.max(...light.whites)) {
    return 'shadow';
  }
  if (isHazy(image, lids, light.level)) {
    return 'haze';
  }
  if (light.level < WHITE.dim) {
    return 'dark';
  }
  const worst = Math.max(...Object.values(faults));
  const isToBlame = (name) => faults[name] >= Math.min(1, worst);
  if (GLARE_FAULTS.some(isToBlame) || light.level > WHITE.burntOut) {
    return 'glare';
  }
  // Circles that have missed the irises lie on soft edges too.
  if (BLUR_FAULTS.some((name) => faults[name] === worst || (faults[name] >= 1 && areCentresSound(faults)))) {
    return 'blur';
  }
  if (areLidsBelow(OPENING.narrow, lids)) {
    return 'squint';
  }
  // Without contrast, any unevenness looks like a patch.
  if (faults.lowContrast < 1 && (faults.lampOnEdge > 0 || isToBlame('patchOnEdge'))) {
    return 'glare';
  }
  return faults.unlikeIrises === worst ? 'irisMismatch' : 'noEye';
}
