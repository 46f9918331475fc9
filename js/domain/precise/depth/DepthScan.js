import {mean} from '../../maths/Mean';
import {calibrationOf} from '../../optics/Calibration';
import {SCALE_METHODS} from '../../optics/ScaleMethods';
import {addToHold, agreeingFrames, holdFrameOf, holdProgress, sinceMs} from '../Hold';
import {FACE_WIDTH, eyesProblem, ruleProblem} from '../../scan/Readiness';
import {irisFromDepth} from './IrisFromDepth';

const HOLD_MS = 2000;
/** With the eyes in good view for this long and no steady depth, the card is the better way. */
const PATIENCE_MS = {noDepth: 3000, unsteady: 12000};
const AGREEMENT = 0.015;

function step(before, reading) {
  const problem = ruleProblem(reading, FACE_WIDTH) ?? eyesProblem(reading);
  if (problem) {
    return {state: {...before, lastMs: reading.timeMs}, problem};
  }
  const {depth, eyes} = reading;
  const irisMm = depth
    ? irisFromDepth(depth, {...reading, focalPx: depth.focalShare * reading.height}, eyes, 'phone')
    : null;
  const elapsedMs = sinceMs(before.lastMs, reading.timeMs);
  const state = {
    lastMs: reading.timeMs,
    waitedMs: before.waitedMs + elapsedMs,
    noDepthMs: irisMm ? 0 : before.noDepthMs + elapsedMs,
    frames: irisMm ? addToHold(before.frames, {...holdFrameOf(reading), irisMm}) : before.frames,
  };
  const agreed =
    holdProgress(state.frames, HOLD_MS) === 1 && agreeingFrames(state.frames, (frame) => frame.irisMm, AGREEMENT);
  if (agreed) {
    return {state, capture: calibrationOf(mean(agreed.map((frame) => frame.irisMm)), SCALE_METHODS.depth.error)};
  }
  const isHopeless = state.noDepthMs >= PATIENCE_MS.noDepth || state.waitedMs >= PATIENCE_MS.unsteady;
  return {state, capture: isHopeless ? {refused: 'noDepth'} : null};
}

/**
 * The depth step, as a hands-free kind of scan (see scan/HandsFree.js), with the eyes on the lens. A reading's `depth`
 * is null or a map with `focalShare`, the focal length over its long side. The capture is {irisMm, scaleError} or
 * {refused}.
 */
export const depthScan = {
  prompt: 'lookAtLens',
  start: {frames: [], waitedMs: 0, noDepthMs: 0, lastMs: null},
  step,
  stepOf: () => 'near',
  ovalShare: () => 0.5,
  wantsPhoto: () => false,
  progress: ({frames}) => holdProgress(frames, HOLD_MS),
};
