import {mkdirSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {describeLids} from '../../js/domain/scan/eyes/Lids';
import {drawCardStages} from './cardStages';
import {drawEyeStages} from './eyeStages';

const WIDTH_PX = 1200;

/** The part of the photo to show, as an SVG view box: the eyes, or with a card the whole face. */
function viewOf({contours, withCard}) {
  const {eyes, span} = describeLids(contours);
  const [width, height] = withCard ? [3 * span, 4 * span] : [1.8 * span, span];
  return {x: (eyes[0].x + eyes[1].x - width) / 2, y: (eyes[0].y + eyes[1].y - height) / 2, width, height};
}

/** Writes one picture for each stage of a photo's scan, as `<prefix>-<step>-<stage>.png`, over the luma that it read. */
export async function writeStagePictures(photo, prefix) {
  const {luma, width, height} = photo.image;
  const view = viewOf(photo);
  if (!(view.width > 0)) {
    return;
  }
  const grey = await sharp(luma, {raw: {width, height, channels: 1}})
    .jpeg({quality: 95})
    .toBuffer();
  const size = `width="${WIDTH_PX}" height="${Math.round((WIDTH_PX * view.height) / view.width)}"`;
  const start = `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${Object.values(view).join(' ')}">
    <image width="${width}" height="${height}" href="data:image/jpeg;base64,${grey.toString('base64')}"/>`;
  mkdirSync(path.dirname(prefix), {recursive: true});
  const stages = [...drawEyeStages(photo), ...(photo.withCard ? drawCardStages(photo) : [])];
  for (const [step, {name, svg}] of stages.entries()) {
    await sharp(Buffer.from(`${start}${svg}</svg>`), {unlimited: true}).toFile(`${prefix}-${step + 1}-${name}.png`);
  }
}
