import {readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {pdFromDepth} from '../../js/domain/precise/depth/PdFromDepth';
import {calibrationOf} from '../../js/domain/optics/Calibration';
import {monocularPds, SPLIT_ERROR_MM} from '../../js/domain/optics/Monocular';
import {distanceBetween, isPlausiblePd, seenPdMm} from '../../js/domain/optics/Pd';
import {findCard} from '../../js/domain/precise/card';
import {createBridgeBuffers, findBridge} from '../../js/domain/scan/Bridge';
import {createEyeTracker, findEyes} from '../../js/domain/scan/eyes';
import {centreOf} from '../../js/domain/scan/ReadFrame';
import {chromaPlanes} from '../../js/platform/Camera/browser/FramePixels';

/** Reads a faces file, named as it was typed to `npm run`. Throws a message for the user when it cannot. */
export function readFaces(argument) {
  const file = path.resolve(process.env.INIT_CWD ?? '.', argument);
  let records;
  try {
    records = JSON.parse(readFileSync(file, 'utf8').replace(/^\uFEFF/, ''));
  } catch (error) {
    throw new Error(`Cannot read ${file}: ${error.message}`);
  }
  if (!Array.isArray(records)) {
    throw new Error(`${file} must hold a JSON array of records.`);
  }
  return {records, folder: path.dirname(file)};
}

const isPoint = (point) => Array.isArray(point) && Number.isFinite(point[0]) && Number.isFinite(point[1]);
const isContour = (contour) => Array.isArray(contour) && contour.length >= 4 && contour.every(isPoint);

export const isUsableRecord = (record) =>
  typeof record?.file === 'string' &&
  Array.isArray(record.eyes) &&
  record.eyes.length === 2 &&
  record.eyes.every(isContour);

const toPoints = (pairs) => pairs.map(([x, y]) => ({x, y}));

export const contoursOf = (record) => record.eyes.map(toPoints);

/** Decodes a record's photo, upright, to the luma that a camera would give (BT.601), and for a card the chroma too. */
export async function readPhoto(folder, record) {
  // Many phones write JPEGs that make the decoder warn, and that are whole all the same.
  const {data, info} = await sharp(path.resolve(folder, record.file), {failOn: 'error'})
    .autoOrient()
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({resolveWithObject: true});
  const {width, height, channels} = info;
  const luma = new Uint8Array(width * height);
  for (let i = 0, at = 0; i < luma.length; i++, at += channels) {
    luma[i] = 0.299 * data[at] + 0.587 * data[at + 1] + 0.114 * data[at + 2] + 0.5;
  }
  const colour = record.withCard ? {chroma: chromaPlanes({data, width, height})} : {};
  return {
    image: {luma, width, height, stride: width, ...colour},
    contours: contoursOf(record),
    withCard: Boolean(record.withCard),
  };
}

function scaleFromDepth({map, focalPx}, {width, height}, eyes) {
  const measured = pdFromDepth(map, {width, height, focalPx}, eyes, 'far');
  const {refused} = measured ? calibrationOf(measured.irisMm, 0) : {refused: 'noDepth'};
  return refused ? {refused} : {irisMm: measured.irisMm, farPdMm: measured.farPdMm};
}

/** The app's own scan of one photo, for a far gaze, with nothing kept from any other. `depth` gives it its scale. */
export function measurePhoto({image, contours, withCard}, depth = null) {
  const {refused, pupils, irisPx} = findEyes(createEyeTracker(), image, contours, {withCard});
  if (refused) {
    return {refused};
  }
  const scale = depth ? scaleFromDepth(depth, image, {pupils, irisPx}) : {};
  if (scale.refused) {
    return scale;
  }
  const farPdMm = scale.farPdMm ?? seenPdMm(distanceBetween(...pupils), irisPx);
  return isPlausiblePd(farPdMm) ? {pupils, irisPx, ...scale, farPdMm} : {refused: 'outOfRange'};
}

/** Each eye's share of a measured photo's PD, from a record's `noseBridge` and `yaw`. Nulls where the app gives none. */
export function splitInPhoto({image}, {noseBridge, yaw}, {pupils, farPdMm}) {
  const isLine = Array.isArray(noseBridge) && noseBridge.length === 2 && noseBridge.every(isPoint);
  const point = isLine ? findBridge(createBridgeBuffers(), image, pupils, toPoints(noseBridge)) : null;
  const markers = {rightPupil: pupils[0], leftPupil: pupils[1], noseBridge: point, yaw};
  return {...monocularPds(markers, farPdMm), splitErrorMm: SPLIT_ERROR_MM};
}

/** The corners of the card in a photo, as four [x, y], or null. */
export function cardInPhoto({image, contours}) {
  return findCard(image, contours.map(centreOf)).corners?.map(({x, y}) => [x, y]) ?? null;
}
