import {offsetFrom} from './Lids';
import {createBuffer, sampleLine} from '../Sampling';

const COLUMNS = 18;
const ROWS = 3;
/** Samples reach this share of the span to either side of an eye's centroid. */
const HALF_WIDTH = 0.19;
/** Of the samples across an open eye, this share is no brighter than its white; glints are the rest. */
const WHITE_RANK = 0.85;

const ENOUGH_LIGHT = 60;
/** A face is backlit when the whites of its eyes are this much darker than what is behind it. */
const BACKLIT = 0.33;
const SURROUND_ROWS = 8;

export function createLightBuffers() {
  'worklet';
  return {eye: createBuffer(COLUMNS * ROWS), counts: new Uint8Array(256)};
}

/** The brightness of the white of one eye, which unlike skin is much the same for everyone. */
export function whiteLevel(buffers, image, lids, eye) {
  'worklet';
  const {eye: samples, counts} = buffers;
  const step = (2 * HALF_WIDTH * lids.span) / (COLUMNS - 1);
  for (let row = 0; row < ROWS; row++) {
    const {x, y} = offsetFrom(eye, lids, -HALF_WIDTH * lids.span, (row - 0.5) * 0.02 * lids.span);
    sampleLine(image, x, y, step * lids.cos, step * lids.sin, COLUMNS, samples, row * COLUMNS);
  }
  counts.fill(0);
  for (let i = 0; i < samples.length; i++) {
    counts[Math.round(samples[i])]++;
  }
  let level = 256;
  for (let brighter = 0; brighter < (1 - WHITE_RANK) * samples.length; brighter += counts[level]) {
    level--;
  }
  return level;
}

/** The mean brightness down the upper part of the frame's brighter side. */
function surroundLevel(image) {
  'worklet';
  const {luma, width, height, stride} = image;
  const inset = Math.floor(width / 16);
  let left = 0;
  let right = 0;
  for (let i = 1; i <= SURROUND_ROWS; i++) {
    const row = Math.floor((i * height) / (2 * SURROUND_ROWS)) * stride;
    left += luma[row + inset];
    right += luma[row + width - 1 - inset];
  }
  return Math.max(left, right) / SURROUND_ROWS;
}

/** Light is judged at the eyes, so that dark skin in good light passes and a backlit face does not. */
export function judgeLight(image, whites) {
  'worklet';
  const level = Math.round((whites[0] + whites[1]) / 2);
  return {acceptable: level >= ENOUGH_LIGHT && level >= BACKLIT * surroundLevel(image), level};
}
