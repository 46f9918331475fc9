import path from 'node:path';
import sharp from 'sharp';

/** A 16-bit PNG in tenths of a millimetre, with 0 for a hole, as the app's depth map. */
export async function readDepthMap(file) {
  const {depth, channels} = await sharp(file).metadata();
  if (depth !== 'ushort' || channels !== 1) {
    throw new Error(`${file} is not a 16-bit grey picture.`);
  }
  const {data, info} = await sharp(file)
    .toColourspace('grey16')
    .raw({depth: 'ushort'})
    .toBuffer({resolveWithObject: true});
  const {width, height} = info;
  return {
    values: new Uint16Array(data.buffer, data.byteOffset, width * height),
    width,
    height,
    stride: width,
    mmPerUnit: 0.1,
  };
}

/** A record's `depth` and `focalPx`, as {map, focalPx}. */
export async function readDepth(folder, {depth, focalPx}) {
  if (!(Number.isFinite(focalPx) && focalPx > 0)) {
    throw new Error('A depth map needs a focal length.');
  }
  return {map: await readDepthMap(path.resolve(folder, depth)), focalPx};
}
