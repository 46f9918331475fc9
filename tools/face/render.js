import sharp from 'sharp';
import {createRandom} from './Random';
import {chromaPlanes} from '../../js/platform/Camera/browser/FramePixels';
import {svgDocument, tag} from '../../js/sample/Svg';

const NOISE_TABLE_SIZE = 4096;

function addNoise(data, sd, seed) {
  const random = createRandom(seed);
  const table = Float32Array.from({length: NOISE_TABLE_SIZE}, () => random.normal(0, sd));
  const clamped = new Uint8ClampedArray(data.buffer, data.byteOffset, data.length);
  for (let index = 0; index < clamped.length; index++) {
    clamped[index] += table[Math.floor(random.next() * NOISE_TABLE_SIZE)];
  }
}

function rasterise({svg}, blur) {
  const picture = sharp(Buffer.from(svg)).removeAlpha();
  return (blur >= 0.3 ? picture.blur({sigma: blur, precision: 'float', minAmplitude: 0.01}) : picture).raw().toBuffer();
}

// Each takes a drawing, {svg, width, height}, and {blur: sigma in pixels, noise: SD in levels, seed}.

/** Three bytes a pixel, as {data, width, height}. */
export async function renderRgb(drawing, {blur = 0, noise = 0, seed = 1} = {}) {
  const data = await rasterise(drawing, blur);
  if (noise > 0) {
    addNoise(data, noise, seed);
  }
  return {data, width: drawing.width, height: drawing.height};
}

/** BT.601 luma, as a camera gives it. */
export function lumaOf(rgb) {
  const luma = new Uint8Array(rgb.length / 3);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = 0.299 * rgb[3 * index] + 0.587 * rgb[3 * index + 1] + 0.114 * rgb[3 * index + 2] + 0.5;
  }
  return luma;
}

/** The chroma of a frame that is grey but for one part, whose corner is on even coordinates. */
function chromaWithPart({width, height}, part, left, top) {
  const stride = 2 * Math.ceil(width / 2);
  const pairs = new Uint8Array(stride * Math.ceil(height / 2)).fill(128);
  for (let row = 0; row * part.stride < part.cb.length; row++) {
    pairs.set(part.cb.subarray(row * part.stride, (row + 1) * part.stride), (top / 2 + row) * stride + left);
  }
  return {cb: pairs, cr: pairs.subarray(1), stride, step: 2};
}

/**
 * The scan's `image`, with chroma if `colour` is set or a card is drawn. With `only`, a box {x, y, width, height},
 * the rest stays black, which is much quicker.
 */
export async function renderImage(drawing, options = {}) {
  const {blur = 0, noise = 0, seed = 1, only = null, colour = Boolean(drawing.truth?.card)} = options;
  const grid = colour ? 2 : 1;
  const {width, height} = drawing;
  const [left, top] = [only?.x ?? 0, only?.y ?? 0].map((start) => Math.max(0, grid * Math.floor(start / grid)));
  const across = (only ? Math.min(width, Math.ceil(only.x + only.width)) : width) - left;
  const down = (only ? Math.min(height, Math.ceil(only.y + only.height)) : height) - top;
  const svg = svgDocument(across, down, [tag('g', {transform: `translate(${-left} ${-top})`}, [drawing.svg])]);
  const rgb = await rasterise({svg}, blur);
  const part = lumaOf(rgb);
  if (noise > 0) {
    addNoise(part, noise, seed);
  }
  const luma = new Uint8Array(width * height);
  for (let row = 0; row < down; row++) {
    luma.set(part.subarray(row * across, (row + 1) * across), (top + row) * width + left);
  }
  if (!colour) {
    return {luma, width, height, stride: width};
  }
  const chroma = chromaPlanes({data: rgb, width: across, height: down});
  if (noise > 0) {
    addNoise(chroma.cb, noise / 2, seed + 1);
  }
  return {luma, width, height, stride: width, chroma: chromaWithPart(drawing, chroma, left, top)};
}

export async function renderJpeg(drawing, {quality = 95, ...options} = {}) {
  const {data, width, height} = await renderRgb(drawing, options);
  return sharp(data, {raw: {width, height, channels: 3}})
    .jpeg({quality})
    .toBuffer();
}
