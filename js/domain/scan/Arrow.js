import {MAX_ANGLE_DEGREES} from './Readiness';

const BY_STATUS = {
  moveCloser: 'closer',
  tooClose: 'farther',
  stretchArm: 'farther',
  raisePhone: 'up',
  lowerPhone: 'down',
};

/**
 * The move that mends a status, as it looks in the preview: 'closer', 'farther', 'up', 'down', 'left', 'right',
 * 'clockwise', 'anticlockwise' or null. A positive yaw is a turn toward the frame's right, and a positive roll is
 * anticlockwise.
 */
export function arrowFor(status, face, isMirrored) {
  if (status !== 'lookStraight') {
    return BY_STATUS[status] ?? null;
  }
  const side = isMirrored ? -1 : 1;
  if (Math.abs(face?.yaw) >= MAX_ANGLE_DEGREES) {
    return side * face.yaw > 0 ? 'left' : 'right';
  }
  if (Math.abs(face?.roll) >= MAX_ANGLE_DEGREES) {
    return side * face.roll > 0 ? 'clockwise' : 'anticlockwise';
  }
  return null;
}
