import {offsetFrom} from './Lids';
import {createBuffer, sampleLine} from '../Sampling';
import {BACKLIT, HAZY_BLACK, WHITE} from './Tuning';

const COLUMNS = 18;
const ROWS = 3;
/** Samples reach this share of the span to either side of an eye's centroid. */
const HALF_WIDTH = 0.19;
/** This share of the samples across an open eye is brighter than its white. */
const GLINTS = 0.15;

export function createLightBuffers() {
  'worklet';
  return {samples: createBuffer(COLUMNS * ROWS), counts: new Uint8Array(256)};
}

/** The brightness of the white of one eye, which unlike skin is much the same for everyone. */
function whiteLevel({samples, counts}, image, lids, eye) {
  'worklet';
  const step = (2 * HALF_WIDTH * lids.span) / (COLUMNS - 1);
  for (let row = 0; row < ROWS; row++) {
    const {x, y} = offsetFrom(eye, lids, -HALF_WIDTH * lids.span, (row - 0.5) * step);
    sampleLine(image, x, y, step * lids.cos, step * lids.sin, COLUMNS, samples, row * COLUMNS);
  }
  counts.fill(0);
  for (let i = 0; i < samples.length; i++) {
    counts[Math.round(samples[i])]++;
  }
  let white = counts.length;
  for (let brighter = 0; brighter < GLINTS * samples.length; brighter += counts[white]) {
    white--;
  }
  return white;
}

/** The mean brightness down the upper part of the frame's brighter side. */
function surroundLevel(image) {
  'worklet';
  const {luma, width, height, stride} = image;
  const inset = Math.floor(width / COLUMNS);
  let left = 0;
  let right = 0;
  for (let i = 1; i <= COLUMNS; i++) {
    const row = Math.floor((i * height) / (2 * COLUMNS)) * stride;
    left += luma[row + inset];
    right += luma[row + width - 1 - inset];
  }
  return Math.max(left, right) / COLUMNS;
}

/** Light is judged at the eyes, so that dark skin in good light passes and a backlit face does not. */
export function judgeLight(buffers, image, lids) {
  'worklet';
  const whites = lids.eyes.map((eye) => whiteLevel(buffers, image, lids, eye));
  const level = Math.round((whites[0] + whites[1]) / 2);
  return {acceptable: level >= WHITE.enough && level >= BACKLIT * surroundLevel(image), level, whites};
}

/** Whether a veil of stray light has greyed every black near the eyes: pupils, lashes and brows. */
export function isHazy({luma, width, height, stride}, {eyes, span}, whiteOfEyes) {
  'worklet';
  const step = Math.ceil((HALF_WIDTH * span) / COLUMNS);
  for (let side = 0; side < 2; side++) {
    const eye = eyes[side];
    const right = Math.min(width, eye.x + HALF_WIDTH * span);
    const bottom = Math.min(height, eye.y + span / 2);
    for (let y = Math.max(0, Math.round(eye.y - span / 2)); y < bottom; y += step) {
      for (let x = Math.max(0, Math.round(eye.x - HALF_WIDTH * span)); x < right; x += step) {
        if (luma[y * stride + x] < HAZY_BLACK * whiteOfEyes) {
          return false;
        }
      }
    }
  }
  return true;
}
