import {sampleLine} from './Sampling';

const COLUMNS = 16;
const ROWS = 3;
export const LIGHT_SAMPLES = COLUMNS * ROWS;

/** Of the samples across an open eye, this share is no brighter than its white; glints are the rest. */
const WHITE_RANK = 0.85;
const ENOUGH_LIGHT = 55;

/** The brightness of the white of one eye, which unlike skin is much the same for everyone. */
export function whiteLevel(samples, image, lids, eye) {
  'worklet';
  const {cos, sin, span} = lids;
  const step = (0.34 * span) / (COLUMNS - 1);
  const along = -0.17 * span;
  for (let row = 0; row < ROWS; row++) {
    const down = (row - 0.5) * 0.02 * span;
    const x = eye.x + along * cos - down * sin;
    const y = eye.y + along * sin + down * cos;
    sampleLine(image, x, y, step * cos, step * sin, COLUMNS, samples, row * COLUMNS);
  }
  samples.sort();
  return samples[Math.floor(WHITE_RANK * LIGHT_SAMPLES)];
}

export function judgeLight(whites) {
  'worklet';
  const level = Math.round((whites[0] + whites[1]) / 2);
  return {acceptable: level >= ENOUGH_LIGHT, level};
}
