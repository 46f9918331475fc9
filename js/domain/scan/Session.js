import {startGuidance} from './Guidance';

/** How long the reason for a failure stands in place of the guidance: time to look back and read it. */
export const FAILURE_MS = 4000;

/**
 * One scan, from aligning to a capture. It keeps time by the readings' own clock. Its `rules` say what to measure, and
 * name the `machine` that runs them: Tapped.js or HandsFree.js. Photos are wanted in the phase 'burst', and there is a
 * `capture` in 'done'. `failure` says why the last try gave nothing.
 */
export const startSession = (rules) => ({
  rules,
  phase: 'aligning',
  guidance: startGuidance(),
  timeMs: null,
  frames: [],
  capture: null,
  failure: null,
  failedMs: null,
  refusedMs: 0,
  ...rules.machine.start(rules),
});

/** Another try by the same person, whose time spent on refusals still counts. */
export const startAgain = ({rules, refusedMs}, failure = null) => ({...startSession(rules), refusedMs, failure});

export const isCapturing = ({phase}) => phase === 'countdown' || phase === 'burst';

/** The one thing to tell the user. */
export function statusOf(session) {
  if (isCapturing(session)) {
    return session.rules.prompt;
  }
  if (session.phase === 'done') {
    return 'done';
  }
  return session.failure ? 'failed' : session.guidance.status;
}

/** How full the ring is, from 0 to 1. */
export const ringProgress = (session) => (session.phase === 'done' ? 1 : session.rules.machine.progress(session));

/** The haptic that marks a step from one session to the next, or null. */
export function hapticBetween(before, after) {
  if (after.phase === 'done') {
    return before.phase === 'done' ? null : 'done';
  }
  return after.rules.machine.haptic(before, after);
}

/** The photos that the session still needs. The caller releases every other one. */
export function heldPhotos({frames, capture}) {
  return (capture ? [capture] : frames).map((each) => each.photo).filter(Boolean);
}

function expireFailure(session, timeMs) {
  const failedMs = session.failure && (session.failedMs ?? timeMs);
  return {...session, failedMs, failure: timeMs - failedMs < FAILURE_MS ? session.failure : null};
}

export function addReading(session, reading) {
  const {phase, rules, failure} = session;
  const {timeMs} = reading;
  if (phase === 'done') {
    return session;
  }
  // A camera that restarts may restart its clock.
  if (timeMs < session.timeMs) {
    return addReading(startAgain(session, failure), reading);
  }
  const elapsedMs = timeMs - (session.timeMs ?? timeMs);
  return rules.machine.add({...expireFailure(session, timeMs), timeMs}, reading, elapsedMs);
}
