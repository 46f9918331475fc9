import {glanceDegrees, isSideways} from './SidewaysEyes';

export const READY_FRAMES = 15;
export const MAX_ANGLE_DEGREES = 5;
export const MIN_EYES_OPEN = 0.8;
export const FACE_WIDTH = {min: 0.45, max: 0.7};

/** A face this near the top of its range cannot gain pixels by coming closer. */
const NEARLY_TOO_CLOSE = 0.92;

const REFUSAL_STATUS = {
  blur: 'blurry',
  squint: 'openWider',
  glare: 'glare',
  glasses: 'glasses',
  irisMismatch: 'eyesHidden',
  noEye: 'eyesHidden',
  dark: 'betterLight',
  shadow: 'betterLight',
  haze: 'hazy',
  tooSmall: 'moveCloser',
};

/** The first condition of the readiness rule that a reading breaks, or null. The order is the order to mend them in. */
export function ruleProblem({faceCount, face, eyes, isDark}, width = FACE_WIDTH) {
  if (faceCount > 1) {
    return 'twoFaces';
  }
  if (isDark) {
    return 'betterLight';
  }
  if (faceCount < 1 || !face) {
    return 'noFace';
  }
  if (!(face.widthShare >= width.min)) {
    return 'moveCloser';
  }
  if (face.widthShare > width.max) {
    return 'tooClose';
  }
  if (!(Math.abs(face.yaw) < MAX_ANGLE_DEGREES && Math.abs(face.roll) < MAX_ANGLE_DEGREES)) {
    return 'lookStraight';
  }
  if (eyes && !eyes.light.acceptable) {
    return 'betterLight';
  }
  if (!eyes || face.eyesOpen === null) {
    return 'eyesHidden';
  }
  return face.eyesOpen > MIN_EYES_OPEN ? null : 'eyesShut';
}

/** Why the eyes of a reading that meets the rule cannot be measured, or null. */
export function eyesProblem(reading, usualGlance = null) {
  const {eyes, face} = reading;
  if (eyes.refused === 'tooSmall' && face.widthShare > FACE_WIDTH.max * NEARLY_TOO_CLOSE) {
    return 'lowDetail';
  }
  if (eyes.refused) {
    return REFUSAL_STATUS[eyes.refused];
  }
  return isSideways(glanceDegrees(reading), usualGlance) ? 'sideways' : null;
}
