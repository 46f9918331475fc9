import {calibrationOf, irisThatReads} from '../optics/Calibration';
import {distanceBetween, isPlausiblePd, roundToTenth} from '../optics/Pd';
import {eyeBandOf} from './EyeBand';

/** How far one hold's reading of an iris lies from that person's usual one: a standard deviation, as a share. */
const IRIS_ERROR = 0.006;
/** A typical lens and sensor blur an edge by about this much, as a standard deviation. */
const BLUR_PX = 1;

/** Blur draws a disc's halfway edge inward by its variance over the diameter: 0.2% of an iris at arm's length. */
const unblurred = (irisPx) => irisPx + (2 * BLUR_PX ** 2) / irisPx;

/** A turned head shows this share of its PD. */
export const facing = ({yaw}) => Math.cos((yaw * Math.PI) / 180);

/** The iris width with which a hold (see eyesOfHold) reads this PD, or null when it read no iris. */
export function irisOfHold(hold, farPdMm) {
  const {spanPx, irisShare, focalPx} = hold;
  const pupils = {rightPupil: {x: 0, y: 0}, leftPupil: {x: spanPx, y: 0}};
  const capture = {...pupils, irisPx: unblurred(irisShare * spanPx), focalPx, gaze: 'phone'};
  return irisShare ? irisThatReads(capture, farPdMm * facing(hold)) : null;
}

/**
 * What a card or a depth camera ends on, or {refused: 'outOfRange'}.
 *
 * - From `solved`: the `method`, the unrounded `farPdMm`, its `pdError` as one standard deviation and a share,
 *   `widenedBy` ('shortArm', 'slip' or null) and `distanceMm`.
 * - `irisMm` and `scaleError`: the calibration for later quick scans, or nulls. The PD owes nothing to them.
 * - The `photo`, its `eyeBand`, which is all of it that may be kept, and markers on it as a quick scan's capture has.
 */
export function preciseResult(solved, hold, {photo, pupils, corners, width, height}) {
  if (!isPlausiblePd(roundToTenth(solved.farPdMm))) {
    return {refused: 'outOfRange'};
  }
  const exactMm = irisOfHold(hold, solved.farPdMm);
  const calibration = exactMm ? calibrationOf(exactMm, Math.hypot(solved.pdError, IRIS_ERROR)) : {};
  const {irisMm = null, scaleError = null} = calibration;
  const [right, left] = pupils;
  const {irisShare, bridgeShare: share, yaw, focalPx} = hold;
  return {
    ...solved,
    irisMm,
    scaleError,
    photo,
    eyeBand: eyeBandOf(pupils, {width, height}, corners),
    rightPupil: right,
    leftPupil: left,
    irisPx: irisShare && irisShare * distanceBetween(right, left),
    noseBridge: share && {x: right.x + share * (left.x - right.x), y: right.y + share * (left.y - right.y)},
    yaw,
    focalPx,
    gaze: 'phone',
  };
}
