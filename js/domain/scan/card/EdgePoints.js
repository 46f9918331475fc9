import {peakOffset} from '../Sampling';

/** A step is counted in tenths of a brightness level: five pixels side by side, and two on each side of the step. */
const UNITS_PER_LEVEL = 10;
const LEAST_LEVELS = 2.5;
/** A step of this many levels has half the weight of the strongest. */
const HALF_WEIGHT_LEVELS = 10;
/** A shadow moves a faint step most, so a fit goes on trusting stronger steps more up to about this many levels. */
const FULL_TRUST_LEVELS = 60;
/** The rise this many samples to either side is taken off, which cancels the slow ramp of a shadow. */
const RAMP_REACH = 3;
/** Taking it off leaves echoes beside a real step. They have less than this share of their rise in the picture. */
const LEAST_REAL_SHARE = 0.3;

// What may lie within NEAR_MM of a step, as shares of its own strength. An opposite step as strong makes it a hair or a
// printed line, unless it is the far side of the dark gap that a card's shadow makes.
const NEAR_MM = 1.8;
const MOST_ALIKE = 1.7;
const MOST_OPPOSITE = 0.9;
const MOST_SHADOW = 1.6;
/** A step that is undone this sharply just outside may still be a printed line. */
const THIN_SHARE = 0.8;

/** How sharply brightness rises at each of `count` samples, as [the plain rise, the same without any ramp]. */
function readRises(luma, start, onward, sideways, count) {
  'worklet';
  const plain = new Int16Array(count);
  const sharp = new Int16Array(count);
  const twice = 2 * sideways;
  let back1 = 0;
  let back2 = 0;
  let back3 = 0;
  let back4 = 0;
  for (let i = 0, at = start; i < count; i++, at += onward) {
    const level = luma[at - twice] + luma[at - sideways] + luma[at] + luma[at + sideways] + luma[at + twice];
    if (i >= 4) {
      plain[i - 2] = level + back1 - back3 - back4;
    }
    back4 = back3;
    back3 = back2;
    back2 = back1;
    back1 = level;
  }
  for (let i = RAMP_REACH + 2, end = count - i; i < end; i++) {
    sharp[i] = plain[i] - (plain[i - RAMP_REACH] + plain[i + RAMP_REACH]) / 2;
  }
  return [plain, sharp];
}

function standsAlone(plain, sharp, at, near, outward) {
  'worklet';
  const rise = sharp[at];
  const mostOutside = rise * outward < 0 ? MOST_SHADOW : MOST_OPPOSITE;
  for (let i = -near; i <= near; i++) {
    const share = sharp[at + i] / rise;
    if (share > MOST_ALIKE || share < -(i * outward > 0 ? mostOutside : MOST_OPPOSITE)) {
      // Bold print further off leaves an echo here, which is no reason to doubt a faint edge.
      const isEcho = Math.abs(i) > RAMP_REACH && plain[at + i] / sharp[at + i] < LEAST_REAL_SHARE;
      if (!isEcho) {
        return false;
      }
    }
  }
  return true;
}

function isThin(plain, at, near, outward) {
  'worklet';
  for (let i = 1; i <= near; i++) {
    if (plain[at + i * outward] / plain[at] < -THIN_SHARE) {
      return true;
    }
  }
  return false;
}

/**
 * The steps in brightness that could be on an `edge`, along the one column (for a level edge) or row at `across`,
 * between `from` and `to`. Each is {at, rises, weight, trust, thin}, with `at` to a fraction of a pixel. `mm` is about
 * how many pixels make a millimetre.
 */
export function findSteps(image, edge, across, from, to, mm) {
  'worklet';
  const {level, outward} = edge;
  const pitch = Math.max(1, Math.round(mm / 3.5));
  const near = Math.max(3, Math.round((NEAR_MM * mm) / pitch));
  const margin = near + RAMP_REACH + 2;
  const first = Math.max(0, Math.floor(from) - margin * pitch);
  const last = Math.min((level ? image.height : image.width) - 1, Math.ceil(to) + margin * pitch);
  const count = Math.floor((last - first) / pitch) + 1;
  const steps = [];
  if (!(count > 2 * margin && across >= 2 && across < (level ? image.width : image.height) - 2)) {
    return steps;
  }
  const sideways = level ? 1 : image.stride;
  const onward = level ? image.stride : 1;
  const rises = readRises(image.luma, across * sideways + first * onward, onward * pitch, sideways, count);
  const sharp = rises[1];
  const least = LEAST_LEVELS * UNITS_PER_LEVEL;
  for (let i = margin; i < count - margin; i++) {
    const rise = sharp[i];
    const isPeak =
      rise >= least
        ? rise > sharp[i - 1] && rise >= sharp[i + 1]
        : rise <= -least && rise < sharp[i - 1] && rise <= sharp[i + 1];
    if (isPeak && rises[0][i] / rise >= LEAST_REAL_SHARE && standsAlone(rises[0], sharp, i, near, outward)) {
      const part = peakOffset(sharp[i - 1], rise, sharp[i + 1]);
      const levels = Math.abs(rise) / UNITS_PER_LEVEL;
      steps.push({
        at: first + (i + part) * pitch + 0.5,
        rises: rise > 0,
        thin: isThin(rises[0], i, near, outward),
        weight: levels / (levels + HALF_WEIGHT_LEVELS),
        trust: (levels / (levels + FULL_TRUST_LEVELS)) ** 2,
      });
    }
  }
  return steps;
}
