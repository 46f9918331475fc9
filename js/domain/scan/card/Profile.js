// Reads the colours along a short line of the full-size frame, and finds the edges that it crosses.
import {createBuffer, isInside, sampleLine} from '../Sampling';
import {CHROMA_WEIGHT} from './GridEdges';

const LONGEST = 72;
/** The faintest edge, in luma levels. */
const FAINTEST = 6;
/** An edge is placed at the middle of where its gradient is above this share of its peak, which suits motion blur. */
const CREST = 0.6;
/** A camera's sharpening leaves a weak echo to each side of an edge. */
const ECHO = {samples: 5, share: 0.33};

export function createProfile() {
  'worklet';
  const [luma, cb, cr, change] = [0, 1, 2, 3].map(() => createBuffer(LONGEST));
  return {luma, cb, cr, change};
}

/** As sampleLine, for both chroma planes. */
function sampleChroma(chroma, startX, startY, stepX, stepY, count, cb, cr) {
  'worklet';
  const {cb: blues, cr: reds, stride, step} = chroma;
  let x = startX / 2 - 0.5;
  let y = startY / 2 - 0.5;
  for (let i = 0; i < count; i++, x += stepX / 2, y += stepY / 2) {
    /* eslint-disable no-bitwise -- the quickest way to round down in Hermes */
    const column = x | 0;
    const row = y | 0;
    /* eslint-enable no-bitwise */
    const fx = x - column;
    const fy = y - row;
    const d = fx * fy;
    const b = fx - d;
    const c = fy - d;
    const a = 1 - fx - c;
    const at = row * stride + column * step;
    const below = at + stride;
    cb[i] = a * blues[at] + b * blues[at + step] + c * blues[below] + d * blues[below + step];
    cr[i] = a * reds[at] + b * reds[at + step] + c * reds[below] + d * reds[below + step];
  }
}

/** Whether an edge only gets lighter, in the same hue, as at the outside of a shadow. */
function leavesShadow({luma, cb, cr}, inner, outer) {
  'worklet';
  const ratio = luma[inner] / luma[outer];
  if (ratio >= 1 || ratio < 0.35) {
    return false;
  }
  const hueShift = Math.hypot(cb[inner] - 128 - ratio * (cb[outer] - 128), cr[inner] - 128 - ratio * (cr[outer] - 128));
  return hueShift < 3 + 0.1 * (luma[outer] - luma[inner]);
}

function edgeAt(profile, peak, count) {
  'worklet';
  const {luma, cb, cr, change} = profile;
  const strength = change[peak];
  const floor = CREST * strength;
  let first = peak;
  let last = peak;
  while (first > 2 && change[first - 1] > floor) {
    first--;
  }
  while (last < count - 3 && change[last + 1] > floor) {
    last++;
  }
  let sum = 0;
  let moment = 0;
  for (let i = first; i <= last; i++) {
    if (change[i] > strength) {
      return null;
    }
    sum += change[i] - floor;
    moment += (change[i] - floor) * i;
  }
  for (let i = Math.max(2, peak - ECHO.samples), end = Math.min(count - 3, peak + ECHO.samples); i <= end; i++) {
    if (ECHO.share * change[i] > strength) {
      return null;
    }
  }
  return {
    at: moment / sum,
    strength,
    width: last - first + 1,
    luma: luma[last + 1] - luma[first - 1],
    cb: cb[last + 1] - cb[first - 1],
    cr: cr[last + 1] - cr[first - 1],
    isShadow: leavesShadow(profile, first - 2, last + 2),
  };
}

/**
 * The edges among `count` samples from (x, y), or none if they leave the frame. Each has its place `at` and `width`
 * in samples, its `strength` in luma levels, and the change in `luma`, `cb` and `cr` across it.
 */
export function edgesAlong(profile, image, x, y, stepX, stepY, count) {
  'worklet';
  const halfX = (stepX * count) / 2;
  const halfY = (stepY * count) / 2;
  if (!isInside(image, x + halfX, y + halfY, Math.abs(halfX) + 1, Math.abs(halfY) + 1)) {
    return [];
  }
  const {luma, cb, cr, change} = profile;
  const chromaWeight = CHROMA_WEIGHT;
  sampleLine(image, x, y, stepX, stepY, count, luma, 0);
  sampleChroma(image.chroma, x, y, stepX, stepY, count, cb, cr);
  for (let i = 2; i < count - 2; i++) {
    const dLuma = luma[i + 2] + luma[i + 1] - luma[i - 1] - luma[i - 2];
    const dCb = cb[i + 2] + cb[i + 1] - cb[i - 1] - cb[i - 2];
    const dCr = cr[i + 2] + cr[i + 1] - cr[i - 1] - cr[i - 2];
    change[i] = Math.sqrt(dLuma * dLuma + chromaWeight * (dCb * dCb + dCr * dCr)) / 2;
  }
  const edges = [];
  for (let i = 3; i < count - 3; i++) {
    if (change[i] > FAINTEST && change[i] > change[i - 1] && change[i] >= change[i + 1]) {
      const edge = edgeAt(profile, i, count);
      if (edge) {
        edges.push(edge);
      }
    }
  }
  return edges;
}

/** The distance between a profile's samples in millimetres, for a card of `pxPerMm`. */
export function sampleMm(pxPerMm) {
  'worklet';
  return Math.max(0.25, 0.65 / pxPerMm);
}

/** Whether two edges change colour the same way: 1 if so, and -1 if one undoes the other. */
export function likeness(a, b) {
  'worklet';
  const weight = CHROMA_WEIGHT;
  const aa = a.luma * a.luma + weight * (a.cb * a.cb + a.cr * a.cr);
  const bb = b.luma * b.luma + weight * (b.cb * b.cb + b.cr * b.cr);
  return (a.luma * b.luma + weight * (a.cb * b.cb + a.cr * b.cr)) / Math.sqrt(aa * bb);
}
