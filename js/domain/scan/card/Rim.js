import {distanceBetween} from '../../optics/Pd';
import {createBuffer, isInside, sampleLine} from '../Sampling';

// A narrow margin hides a card's true edge from the search, beside the bolder edge of its print. Averaging along a side
// that is already known brings it out.
const STRETCHES = 6;
const SAMPLES = 8;
const CLEAR_OF_CORNER_MM = 4;
const WIDEST_MM = 5.5;
/** A rise of this share of the brightness may be where the card's shadow ends. A fall cannot. */
const SHADOW_SHARE = 0.15;
const NOISE_LEVELS = 2;
const HALF_WEIGHT_LEVELS = 6;
/** Less than this is what hair and brows give. */
const LEAST_WEIGHT = 0.3;

/** The weight, from 0 to 1, of a step at one place of a profile. A ramp, or the tail of a step nearby, has none. */
function stepWeight(profile, at) {
  'worklet';
  const rise = profile[at + 1] - profile[at - 1];
  const sharp = rise - (profile[at + 3] - profile[at - 3] - rise) / 2;
  const levels = rise > 0 ? Math.min(rise, sharp) - SHADOW_SHARE * profile[at + 1] : -Math.max(rise, sharp);
  return levels > NOISE_LEVELS ? (levels - NOISE_LEVELS) / (levels - NOISE_LEVELS + HALF_WEIGHT_LEVELS) : 0;
}

/** Whether another edge runs just outside the side between two corners, taken clockwise. `mm` is in pixels. */
export function hasRim(image, from, to, mm) {
  'worklet';
  const pitch = Math.max(1, mm / 3);
  const count = Math.round((WIDEST_MM * mm) / pitch) + 4;
  if (![from, to].every(({x, y}) => isInside(image, x, y, count * pitch, count * pitch))) {
    return false;
  }
  const length = distanceBetween(from, to);
  const cos = (to.x - from.x) / length;
  const sin = (to.y - from.y) / length;
  const start = CLEAR_OF_CORNER_MM * mm;
  const spacing = (length - 2 * start) / (STRETCHES * SAMPLES - 1);
  const weights = createBuffer(count);
  const profile = [];
  const samples = [];
  for (let stretch = 0; stretch < STRETCHES; stretch++) {
    const along = start + stretch * SAMPLES * spacing;
    for (let at = 0; at < count; at++) {
      const outward = (at - 1) * pitch;
      const x = from.x + along * cos + outward * sin;
      const y = from.y + along * sin - outward * cos;
      sampleLine(image, x, y, spacing * cos, spacing * sin, SAMPLES, samples, 0);
      profile[at] = samples.reduce((sum, level) => sum + level) / SAMPLES;
    }
    for (let at = 3; at < count - 3; at++) {
      weights[at] += stepWeight(profile, at) / STRETCHES;
    }
  }
  return weights.some((weight) => weight > LEAST_WEIGHT);
}
