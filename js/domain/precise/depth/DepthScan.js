import {HANDS_FREE} from '../../scan/HandsFree';
import {
  addToHold,
  agreeingFrames,
  eyesOfHold,
  holdFrameOf,
  holdProgress,
  isStillAfter,
  meanOfEach,
  sinceMs,
} from '../Hold';
import {preciseResult} from '../PreciseResult';
import {readPupils} from '../Pupils';
import {pdFromDepth} from './PdFromDepth';

/**
 * About 320 to 450 mm away. The depths of a person's lids and centres of rotation are not known, and each millimetre
 * of them costs 0.25 mm of PD at a quick scan's 250 mm, but 0.17 here.
 */
const FACE_WIDTH = {min: 0.31, max: 0.44, oval: 0.36};
const HOLD_MS = 2000;
/** With the eyes in good view for this long and no steady depth, the card is the better way. */
const PATIENCE_MS = {noDepth: 3000, unsteady: 12000};
const AGREEMENT = 0.015;
/** Standard deviations, as shares of the PD: the sensor and the lids, and more where the irises were unclear. */
const PD_ERROR = {usual: 0.007, noIris: 0.009};

function resultOf(frames, {photo}, {pupils}, frame) {
  const hold = eyesOfHold(frames);
  // Noise in one eye's depth can only lengthen a frame's PD, so the parts are averaged first.
  const {acrossMm, deeperMm, distanceMm} = meanOfEach(frames.map(({measured}) => measured));
  const farPdMm = Math.hypot(acrossMm, deeperMm);
  const pdError = hold.irisShare ? PD_ERROR.usual : PD_ERROR.noIris;
  return preciseResult({method: 'depth', farPdMm, pdError, widenedBy: null, distanceMm}, hold, {
    ...frame,
    photo,
    pupils,
  });
}

function step(before, reading) {
  const {depth, width, height, timeMs} = reading;
  const elapsedMs = sinceMs(before.lastMs, timeMs);
  const {refusedMs, problem, eyes} = readPupils(before.refusedMs, reading, elapsedMs, FACE_WIDTH);
  if (problem) {
    return {state: {...before, refusedMs, lastMs: timeMs}, problem};
  }
  const frame = {width, height, focalPx: depth ? depth.focalShare * height : reading.focalPx};
  const holdFrame = holdFrameOf({...reading, ...frame}, eyes);
  if (before.agreed && reading.photo && isStillAfter(before.agreed, holdFrame)) {
    return {state: before, capture: resultOf(before.agreed, reading, eyes, frame)};
  }
  // With no pupils, only the card's way lets the user place them.
  const measured = depth && !eyes.areGuessed ? pdFromDepth(depth, frame, eyes, 'phone') : null;
  const frames = measured ? addToHold(before.frames, {...holdFrame, measured}) : before.frames;
  const isHeld = holdProgress(frames, HOLD_MS) === 1;
  const state = {
    refusedMs,
    lastMs: timeMs,
    waitedMs: before.waitedMs + elapsedMs,
    noDepthMs: measured ? 0 : before.noDepthMs + elapsedMs,
    frames,
    agreed: isHeld ? agreeingFrames(frames, (each) => each.measured.farPdMm, AGREEMENT) : null,
  };
  const isHopeless = state.noDepthMs >= PATIENCE_MS.noDepth || state.waitedMs >= PATIENCE_MS.unsteady;
  return {state, capture: isHopeless ? {refused: 'noDepth'} : null};
}

/**
 * The depth step, as a hands-free kind of scan (see scan/HandsFree.js), with the eyes on the lens. A reading's `depth`
 * is null or a map with `focalShare`, the focal length over its long side. The capture is that of
 * PreciseResult.js, or {refused: 'noDepth'}.
 */
export const depthScan = {
  machine: HANDS_FREE,
  prompt: 'lookAtLens',
  start: {refusedMs: 0, frames: [], agreed: null, waitedMs: 0, noDepthMs: 0, lastMs: null},
  step,
  stepOf: () => 'near',
  ovalShare: () => FACE_WIDTH.oval,
  wantsPhoto: ({agreed}) => Boolean(agreed),
  progress: ({frames}) => holdProgress(frames, HOLD_MS),
};
