import {trackBridge} from './Bridge';
import {trackCard} from '../precise/card';
import {isDarkFrame} from './DarkFrame';
import {findEyes} from './eyes';

/** The focal length of a typical front camera, as a share of the sensor's long side. */
const FOCAL_SHARE = 0.72;

export function assumedFocalPx(width, height) {
  'worklet';
  return FOCAL_SHARE * Math.max(width, height);
}

export function centreOf(points) {
  'worklet';
  let x = 0;
  let y = 0;
  for (let i = 0; i < points.length; i++) {
    x += points[i].x;
    y += points[i].y;
  }
  return {x: x / points.length, y: y / points.length};
}

function describeFace(face, frameWidth) {
  'worklet';
  const {bounds, eyesOpen} = face;
  return {
    widthShare: bounds.width / frameWidth,
    centre: {x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2},
    yaw: face.yaw,
    roll: face.roll,
    pitch: face.pitch,
    eyesOpen: eyesOpen ? Math.min(eyesOpen[0], eyesOpen[1]) : null,
    contours: face.contours,
  };
}

/**
 * All the work done on one frame, the same on every platform. The image is upright and not mirrored. The reading
 * holds plain numbers only, so it can leave the camera thread and outlive the frame.
 *
 * For the card step the image also has `chroma`, {cb, cr, stride, step}: the colour of pixel (x, y) is at
 * floor(y / 2) × stride + floor(x / 2) × step in both arrays.
 *
 * `options` holds `timeMs`, and may hold `focalPx`, `withCard`, `pupilsOnly` (see findEyes) and
 * `noGlasses` (the person says that they wear none).
 *
 * Pixels are scanned only when exactly one face is in view: with two, the contours could be the wrong person's.
 */
export function readFrame(tracker, image, detection, options) {
  'worklet';
  const {faceCount, face} = detection;
  const contours = faceCount === 1 && face ? face.contours : null;
  const eyes = contours ? findEyes(tracker, image, contours, options) : null;
  const focalPx = options.focalPx ?? assumedFocalPx(image.width, image.height);
  const card =
    contours && options.withCard
      ? trackCard(tracker, image, [centreOf(contours[0]), centreOf(contours[1])], focalPx)
      : null;
  const noseBridge = eyes?.pupils
    ? trackBridge(tracker.bridge, image, eyes.pupils, face.noseBridge, tracker.framesTracked)
    : null;
  return {
    timeMs: options.timeMs,
    width: image.width,
    height: image.height,
    focalPx,
    faceCount,
    isDark: !contours && isDarkFrame(image),
    face: face ? describeFace(face, image.width) : null,
    eyes,
    noseBridge,
    card,
  };
}
