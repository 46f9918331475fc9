import {createFaceDetector} from 'react-native-vision-camera-face-detector';
import {centreOf} from '../../../domain/scan/ReadFrame';

const LID_POINTS = 16;
const FRAMES_PER_COUNT = 3;

let detectors = null;

/** ML Kit reports a single face while contours are on, so a second detector does the counting. */
export function faceDetectors() {
  detectors ??= {
    // Classifications also keep the angles coming: with contours alone, every head would read as straight.
    detail: createFaceDetector({runContours: true, runClassifications: true}),
    count: createFaceDetector({minFaceSize: 0.08}),
  };
  return detectors;
}

function copyPoints(points) {
  'worklet';
  return points.map((point) => ({x: point.x, y: point.y}));
}

/** Ordered by position, because ML Kit's LEFT and RIGHT labels depend on the platform's idea of mirroring. */
function lidsOf(contours) {
  'worklet';
  if (contours?.LEFT_EYE?.length !== LID_POINTS || contours.RIGHT_EYE?.length !== LID_POINTS) {
    return null;
  }
  return [copyPoints(contours.LEFT_EYE), copyPoints(contours.RIGHT_EYE)].sort((a, b) => centreOf(a).x - centreOf(b).x);
}

function noseBridgeOf(contours) {
  'worklet';
  return contours?.NOSE_BRIDGE?.length === 2 ? copyPoints(contours.NOSE_BRIDGE).sort((a, b) => a.y - b.y) : null;
}

/** A face is a native object whose getters recompute on every read, so each is read once. */
function copyFace(face) {
  'worklet';
  const {bounds, contours, leftEyeOpenProbability: left, rightEyeOpenProbability: right} = face;
  return {
    bounds: {x: bounds.x, y: bounds.y, width: bounds.width, height: bounds.height},
    yaw: face.yawAngle,
    roll: face.rollAngle,
    pitch: face.pitchAngle,
    eyesOpen: left === undefined || right === undefined ? null : [right, left],
    contours: lidsOf(contours),
    noseBridge: noseBridgeOf(contours),
  };
}

export function createFaceCounter() {
  'worklet';
  return {framesToSkip: 0};
}

/**
 * The `detection` that readFrame expects. Each detector costs far more than our own scan, so while one face is alone in
 * view the counting one runs only on every third frame. Otherwise it runs on all: a second face is then seen in each
 * frame until it leaves, and a face too small for contours still comes back.
 */
export function detectFaces({detail, count}, counter, frame) {
  'worklet';
  const detailed = detail.detectFaces(frame);
  if (detailed.length === 1 && counter.framesToSkip > 0) {
    counter.framesToSkip--;
    return {faceCount: 1, face: copyFace(detailed[0])};
  }
  const counted = count.detectFaces(frame);
  const faceCount = Math.max(detailed.length, counted.length);
  counter.framesToSkip = faceCount === 1 ? FRAMES_PER_COUNT - 1 : 0;
  const face = detailed[0] ?? counted[0];
  return {faceCount, face: face ? copyFace(face) : null};
}
