import {BURST_FRAMES} from './Burst';
import {guide, progressOf, startGuidance} from './Guidance';
import {followHandsFree} from './HandsFree';
import {ruleProblem} from './Readiness';

export const COUNTDOWN_SECONDS = 2;
export const BURST_LIMIT_MS = 5000;

/** The user cannot see the oval during the burst, and the PD does not depend on the face's width. */
const BURST_WIDTH_SLACK = 1.1;

/**
 * One scan, from aligning to a capture: phases 'aligning', 'countdown', 'burst' and 'done'. It keeps time by the
 * readings' own clock. `kind` is FaceScan.js, or one with a `step` of its own (see HandsFree.js). `failure` says why
 * the last burst gave nothing.
 */
export const startSession = (kind, failure = null) => ({
  kind,
  state: kind.start,
  phase: 'aligning',
  guidance: startGuidance(),
  watched: [],
  timeMs: null,
  burstMs: null,
  frames: [],
  dropped: [],
  capture: null,
  failure,
});

export const isReady = (session) => session.phase === 'aligning' && session.guidance.status === 'ready';

export const isCapturing = ({phase}) => phase === 'countdown' || phase === 'burst';

/** The one thing to tell the user. */
export function statusOf(session) {
  if (isCapturing(session)) {
    return session.kind.prompt;
  }
  return session.phase === 'done' ? 'done' : session.guidance.status;
}

/** The user tapped Capture. */
export function startCountdown(session) {
  return isReady(session)
    ? {...session, phase: 'countdown', burstMs: session.timeMs + COUNTDOWN_SECONDS * 1000, failure: null}
    : session;
}

export function secondsLeft({phase, burstMs, timeMs}) {
  return phase === 'countdown' ? Math.ceil((burstMs - timeMs) / 1000) : null;
}

/** How full the ring is, from 0 to 1. */
export function ringProgress({phase, kind, state, guidance, frames, watched}) {
  if (kind.step) {
    return kind.progress(state);
  }
  if (phase === 'aligning') {
    return progressOf(guidance);
  }
  return phase === 'done' ? 1 : Math.min(1, kind.progress(frames, watched));
}

/** The photos that the session still needs. The caller releases every other one. */
export function heldPhotos({frames, capture}) {
  return (capture ? [capture] : frames).map((each) => each.photo).filter(Boolean);
}

function align(session, reading) {
  const {kind, watched} = session;
  const broken = ruleProblem(reading, kind.width);
  const problem = broken ?? kind.problem(reading, watched);
  const guidance = guide(session.guidance, {timeMs: reading.timeMs, problem, breaksRule: broken !== null});
  if (!problem) {
    return {...session, guidance, watched: kind.watch(watched, reading)};
  }
  // Whoever is in view next may be someone else.
  const isAnyoneNew = guidance.steadyFrames === 0 && reading.faceCount !== 1;
  return {...session, guidance, watched: isAnyoneNew ? [] : watched};
}

function commonest(items) {
  const count = (item) => items.filter((each) => each === item).length;
  return [...new Set(items)].sort((a, b) => count(b) - count(a))[0];
}

function whyTooFew({frames, dropped}) {
  if (dropped.length >= frames.length && dropped.length > 0) {
    return commonest(dropped);
  }
  return frames.length + dropped.length < BURST_FRAMES ? 'slowCamera' : 'unsteady';
}

function collect(session, reading) {
  const {kind, watched} = session;
  const width = {min: kind.width.min / BURST_WIDTH_SLACK, max: kind.width.max * BURST_WIDTH_SLACK};
  const problem = ruleProblem(reading, width) ?? kind.problem(reading, watched);
  const next = problem
    ? {...session, phase: 'burst', dropped: [...session.dropped, problem]}
    : {...session, phase: 'burst', frames: kind.add(session.frames, reading)};

  const isTimeUp = reading.timeMs - session.burstMs >= BURST_LIMIT_MS;
  const outcome = kind.finish(next.frames, watched, isTimeUp);
  if (outcome?.capture) {
    return {...next, phase: 'done', capture: outcome.capture};
  }
  return outcome || isTimeUp ? startSession(kind, outcome?.failure ?? whyTooFew(next)) : next;
}

export function addReading(session, reading) {
  if (session.phase === 'done') {
    return session;
  }
  // A camera that restarts may restart its clock.
  if (reading.timeMs < session.timeMs) {
    return addReading(startSession(session.kind, session.failure), reading);
  }
  const now = {...session, timeMs: reading.timeMs};
  if (session.kind.step) {
    return followHandsFree(now, reading);
  }
  if (session.phase === 'aligning') {
    return align(now, reading);
  }
  return reading.timeMs < session.burstMs ? now : collect(now, reading);
}
