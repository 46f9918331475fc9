import {roundToTenth} from './Pd';

/** Beyond this turn of the head, the error in the yaw itself outweighs what the correction gains. */
export const MONOCULAR_MAX_YAW_DEGREES = 2.5;
/** The nose bridge lies about 25 mm ahead of the eyes' centres of rotation, which so near a lens looks like more. */
const BRIDGE_AHEAD_MM = 28;
/** Sides further apart than this mean a misplaced marker. */
export const MAX_SIDE_DIFFERENCE_MM = 8;

/**
 * The ± that holds 19 times in 20 for one scan's split alone, without the total's error. It is mostly the detector's yaw
 * and the light, so the frames of one burst do not average it out, while separate scans do.
 */
export const SPLIT_ERROR_MM = 1.3;
/** The part of it that every scan of one face repeats, such as a nose that leans. Averaging scans stops here. */
export const MIN_SPLIT_ERROR_MM = 0.5;

/** How far along from the right pupil (0) to the left (1) a point lies. */
function shareAlong(point, right, left) {
  const [dx, dy] = [left.x - right.x, left.y - right.y];
  return ((point.x - right.x) * dx + (point.y - right.y) * dy) / (dx * dx + dy * dy);
}

/** Where the detector's nose bridge, [top, bottom], crosses the line between the pupils, [right, left]; or null. */
export function bridgePoint(noseBridge, [right, left]) {
  'worklet';
  if (!noseBridge) {
    return null;
  }
  const [top, bottom] = noseBridge;
  const side = (point) => (point.x - top.x) * (bottom.y - top.y) - (point.y - top.y) * (bottom.x - top.x);
  const share = side(right) / (side(right) - side(left));
  return share > 0 && share < 1
    ? {x: right.x + share * (left.x - right.x), y: right.y + share * (left.y - right.y)}
    : null;
}

export const isStraightEnough = (yaw) => Number.isFinite(yaw) && Math.abs(yaw) <= MONOCULAR_MAX_YAW_DEGREES;

/**
 * The right and left PD, in tenths that add up to the rounded total, or two nulls. A head turned toward the image's
 * right carries the bridge that way while the eyes stay on their target, so that shift is taken off the right side.
 */
export function monocularPds({rightPupil, leftPupil, noseBridge, yaw}, farPdMm) {
  const none = {rightPdMm: null, leftPdMm: null};
  if (!noseBridge || !isStraightEnough(yaw)) {
    return none;
  }
  const shiftMm = BRIDGE_AHEAD_MM * Math.tan((yaw * Math.PI) / 180);
  const total = roundToTenth(farPdMm);
  const rightPdMm = roundToTenth(shareAlong(noseBridge, rightPupil, leftPupil) * total - shiftMm);
  const leftPdMm = roundToTenth(total - rightPdMm);
  return Math.abs(rightPdMm - leftPdMm) <= MAX_SIDE_DIFFERENCE_MM ? {rightPdMm, leftPdMm} : none;
}
