import {farPdOf, isPlausiblePd} from '../optics/Pd';
import {BURST_FRAMES, addFrame, agreeingFrames, eyeFrameOf, finishBurst} from './Burst';
import {WATCHED_FRAMES} from './LookAwayCheck';
import {median} from './Median';
import {FACE_WIDTH, READY_FRAMES, eyesProblem} from './Readiness';

function usualGlance(watched) {
  return watched.length < READY_FRAMES ? null : median(watched.slice(-READY_FRAMES).map((frame) => frame.glance));
}

/** A capture of unsure gaze stands if either answer that the user may give is in range. */
function isPlausible(capture, irisMm) {
  const gazes = capture.gaze === 'unsure' ? ['far', 'phone'] : [capture.gaze];
  return gazes.some((gaze) => [irisMm].flat().some((mm) => isPlausiblePd(farPdOf({...capture, gaze}, mm))));
}

/** The measurement, as a kind of scan for Session.js. `irisMm` is the person's own, or several that it may be. */
export const faceScan = (irisMm) => ({
  width: FACE_WIDTH,
  ovalShare: () => 0.5,
  prompt: 'lookFar',
  problem: (reading, watched) => eyesProblem(reading, usualGlance(watched)),
  watch: (watched, reading) => [...watched.slice(1 - WATCHED_FRAMES), {...eyeFrameOf(reading), photo: null}],
  add: (frames, reading) => addFrame(frames, eyeFrameOf(reading)),
  progress: (frames, watched) => agreeingFrames(frames, watched).length / BURST_FRAMES,
  finish(frames, watched, isTimeUp) {
    const capture = finishBurst(frames, watched, isTimeUp);
    return capture && (isPlausible(capture, irisMm) ? {capture} : {failure: 'outOfRange'});
  },
});
