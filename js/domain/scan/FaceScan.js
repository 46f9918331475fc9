import {farPdOf, isPlausiblePd} from '../optics/Pd';
import {BURST_FRAMES, addFrame, agreeingFrames, eyeFrameOf, finishBurst} from './Burst';
import {handScan} from './HandScan';
import {WATCHED_FRAMES} from './LookAwayCheck';
import {median} from '../numbers/Numbers';
import {FACE_WIDTH, READY_FRAMES, eyesProblem} from './Readiness';

function usualGlance(watched) {
  return watched.length < READY_FRAMES ? null : median(watched.slice(-READY_FRAMES).map((frame) => frame.glance));
}

/** A capture of unsure gaze stands if either answer that the user may give is in range. */
function isPlausible(capture, irisMm) {
  const gazes = capture.gaze === 'unsure' ? ['far', 'phone'] : [capture.gaze];
  return gazes.some((gaze) => [irisMm].flat().some((mm) => isPlausiblePd(farPdOf({...capture, gaze}, mm))));
}

/**
 * The measurement, as a kind of scan for Session.js. `irisMm` is the person's own, or several that it may be. With
 * `atLens` the person is asked to look at the lens, as someone behind the phone is, and not into the distance.
 */
export const faceScan = (irisMm, {atLens = false} = {}) => ({
  width: FACE_WIDTH,
  ovalShare: () => 0.5,
  prompt: atLens ? 'lookAtLens' : 'lookFar',
  byHand: handScan(atLens ? 'phone' : 'unsure'),
  problem: (reading, watched) => eyesProblem(reading, usualGlance(watched)),
  watch: (watched, reading) => [...watched.slice(1 - WATCHED_FRAMES), {...eyeFrameOf(reading), photo: null}],
  add: (frames, reading) => addFrame(frames, eyeFrameOf(reading)),
  progress: (frames, watched) => agreeingFrames(frames, watched).length / BURST_FRAMES,
  finish(frames, watched, isTimeUp) {
    const burst = finishBurst(frames, watched, isTimeUp);
    if (!burst) {
      return null;
    }
    // Pupils that parted have left the lens, and converting them would add 3 mm.
    if (atLens && burst.gaze === 'far') {
      return {failure: 'lookAtLens'};
    }
    const capture = atLens ? {...burst, gaze: 'phone'} : burst;
    return isPlausible(capture, irisMm) ? {capture} : {failure: 'outOfRange'};
  },
});
