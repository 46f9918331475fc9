// Reads the colours along a short line of the full-size frame, and finds the edges that it crosses.
import {createBuffer, isInside, sampleLine} from '../../scan/Sampling';
import {EDGES, TRACE} from './Tuning';

/** The distance between a ray's samples in millimetres, for a card of `pxPerMm`. */
export function sampleMm(pxPerMm) {
  'worklet';
  return Math.max(EDGES.step.mm, EDGES.step.minPx / pxPerMm);
}

export function createProfile() {
  'worklet';
  const [luma, cb, cr, change] = [0, 1, 2, 3].map(() => createBuffer(Math.ceil((3 * TRACE.wideMm) / EDGES.step.mm)));
  return {luma, cb, cr, change};
}

/** As sampleLine, for both chroma planes. They have half the detail, so every other sample is the mean of two. */
function sampleChroma(chroma, startX, startY, stepX, stepY, count, cb, cr) {
  'worklet';
  const {cb: blues, cr: reds, stride, step} = chroma;
  let x = startX / 2 - 0.5;
  let y = startY / 2 - 0.5;
  for (let i = 0; i <= count; i += 2, x += stepX, y += stepY) {
    const column = x | 0; // eslint-disable-line no-bitwise
    const row = y | 0; // eslint-disable-line no-bitwise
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
    if (i > 0) {
      cb[i - 1] = (cb[i - 2] + cb[i]) / 2;
      cr[i - 1] = (cr[i - 2] + cr[i]) / 2;
    }
  }
}

/** Whether an edge that gets lighter keeps its hue, as at the outside of a shadow. */
function leavesShadow({luma, cb, cr}, inner, outer) {
  'worklet';
  const ratio = luma[inner] / luma[outer];
  const hueShift = Math.hypot(cb[inner] - 128 - ratio * (cb[outer] - 128), cr[inner] - 128 - ratio * (cr[outer] - 128));
  return ratio > EDGES.shadow.minLight && hueShift < EDGES.shadow.maxHueShift + (luma[outer] - luma[inner]) / 10;
}

/** The edge whose squared change peaks at a sample, or null if that is a ripple on a stronger one. */
function edgeAt(profile, peak, count) {
  'worklet';
  const {luma, cb, cr, change} = profile;
  const top = change[peak];
  const {echo, crest: crestShare} = EDGES;
  const echoOf = top / (echo.share * echo.share);
  const end = peak + echo.samples < count - 3 ? peak + echo.samples : count - 3;
  for (let i = peak - echo.samples > 2 ? peak - echo.samples : 2; i <= end; i++) {
    if (change[i] > echoOf) {
      return null;
    }
  }
  const crest = crestShare * crestShare * top;
  let first = peak;
  let last = peak;
  while (first > 2 && change[first - 1] > crest) {
    first--;
  }
  while (last < count - 3 && change[last + 1] > crest) {
    last++;
  }
  const height = Math.sqrt(top);
  let sum = 0;
  let moment = 0;
  for (let i = first; i <= last; i++) {
    if (change[i] > top) {
      return null;
    }
    const above = Math.sqrt(change[i]) - crestShare * height;
    sum += above;
    moment += above * i;
  }
  return {
    at: moment / sum,
    strength: height / 2,
    width: last - first + 1,
    luma: luma[last + 1] - luma[first - 1],
    cb: cb[last + 1] - cb[first - 1],
    cr: cr[last + 1] - cr[first - 1],
    isShadow: luma[first - 2] < luma[last + 2] && leavesShadow(profile, first - 2, last + 2),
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
  const chromaWeight = EDGES.chromaWeight;
  sampleLine(image, x, y, stepX, stepY, count, luma, 0);
  sampleChroma(image.chroma, x, y, stepX, stepY, count, cb, cr);
  // The change at a sample is the two samples after it less the two before, squared.
  let lumaStep = luma[3] - luma[0];
  let cbStep = cb[3] - cb[0];
  let crStep = cr[3] - cr[0];
  for (let i = 2, end = count - 2; i < end; i++) {
    const lumaNext = luma[i + 2] - luma[i - 1];
    const cbNext = cb[i + 2] - cb[i - 1];
    const crNext = cr[i + 2] - cr[i - 1];
    const dLuma = lumaStep + lumaNext;
    const dCb = cbStep + cbNext;
    const dCr = crStep + crNext;
    change[i] = dLuma * dLuma + chromaWeight * (dCb * dCb + dCr * dCr);
    lumaStep = lumaNext;
    cbStep = cbNext;
    crStep = crNext;
  }
  const edges = [];
  const faintest = 4 * EDGES.minStrength ** 2;
  for (let i = 3, end = count - 3; i < end; i++) {
    const here = change[i];
    const edge = here > faintest && here > change[i - 1] && here >= change[i + 1] && edgeAt(profile, i, count);
    if (edge) {
      edges.push(edge);
    }
  }
  return edges;
}

/** Whether two edges change colour the same way: 1 if so, and -1 if one undoes the other. */
export function likeness(a, b) {
  'worklet';
  const weight = EDGES.chromaWeight;
  const aa = a.luma * a.luma + weight * (a.cb * a.cb + a.cr * a.cr);
  const bb = b.luma * b.luma + weight * (b.cb * b.cb + b.cr * b.cr);
  return (a.luma * b.luma + weight * (a.cb * b.cb + a.cr * b.cr)) / Math.sqrt(aa * bb);
}
