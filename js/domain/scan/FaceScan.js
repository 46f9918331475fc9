import {PD_RANGE_MM, farPdOf, isPlausiblePd} from '../optics/Pd';
import {BURST_FRAMES, addFrame, agreeingFrames, eyeFrameOf, finishBurst} from './Burst';
import {HAND_SCAN} from './HandScan';
import {WATCHED_FRAMES} from './LookAwayCheck';
import {median} from '../numbers/Numbers';
import {FACE_WIDTH, READY_FRAMES, eyesProblem} from './Readiness';
import {TAPPED} from './Tapped';

function usualGlance(watched) {
  return watched.length < READY_FRAMES ? null : median(watched.slice(-READY_FRAMES).map((frame) => frame.glance));
}

/** A capture of unsure gaze stands if either answer that the user may give is in range. */
function rangeFailure(capture, irisMm) {
  const gazes = capture.gaze === 'unsure' ? ['far', 'phone'] : [capture.gaze];
  const pds = gazes.flatMap((gaze) => [irisMm].flat().map((mm) => farPdOf({...capture, gaze}, mm)));
  if (pds.some(isPlausiblePd)) {
    return null;
  }
  return pds[0] < PD_RANGE_MM.min ? 'smallPd' : 'outOfRange';
}

/** The rules of the quick scan (see Tapped.js). `irisMm` is the person's own, or several that it may be. */
export const faceScan = (irisMm) => ({
  machine: TAPPED,
  width: FACE_WIDTH,
  ovalShare: () => 0.5,
  prompt: 'lookFar',
  byHand: HAND_SCAN,
  problem: (reading, watched) => eyesProblem(reading, usualGlance(watched)),
  watch: (watched, reading) => [...watched.slice(1 - WATCHED_FRAMES), {...eyeFrameOf(reading), photo: null}],
  add: (frames, reading) => addFrame(frames, eyeFrameOf(reading)),
  progress: (frames, watched) => agreeingFrames(frames, watched).length / BURST_FRAMES,
  finish(frames, watched, isTimeUp) {
    const capture = finishBurst(frames, watched, isTimeUp);
    const failure = capture && rangeFailure(capture, irisMm);
    return capture && (failure ? {failure} : {capture});
  },
});
