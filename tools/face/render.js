import sharp from 'sharp';
import {createRandom} from './Random';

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

/** The scan's `image`, with BT.601 luma as a camera gives it. */
export async function renderImage(drawing, {blur = 0, noise = 0, seed = 1} = {}) {
  const {width, height} = drawing;
  const rgb = await rasterise(drawing, blur);
  const luma = new Uint8Array(width * height);
  for (let index = 0; index < luma.length; index++) {
    luma[index] = 0.299 * rgb[3 * index] + 0.587 * rgb[3 * index + 1] + 0.114 * rgb[3 * index + 2] + 0.5;
  }
  if (noise > 0) {
    addNoise(luma, noise, seed);
  }
  return {luma, width, height, stride: width};
}

export async function renderJpeg(drawing, {quality = 95, ...options} = {}) {
  const {data, width, height} = await renderRgb(drawing, options);
  return sharp(data, {raw: {width, height, channels: 3}})
    .jpeg({quality})
    .toBuffer();
}
