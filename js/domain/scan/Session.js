import {BURST_FRAMES} from './Burst';
import {guide, progressOf, startGuidance} from './Guidance';
import {followHandsFree} from './HandsFree';
import {ruleProblem} from './Readiness';

export const COUNTDOWN_SECONDS = 2;
export const BURST_LIMIT_MS = 5000;
/** How long the reason for a failed burst stands in place of the guidance: time to look back and read it. */
export const FAILURE_MS = 4000;
/** After this long of refusals with the readiness rule met, the user may capture anyway. */
export const PATIENCE_MS = 20000;

/** The user cannot see the oval during the burst, and the PD does not depend on the face's width. */
const BURST_WIDTH_SLACK = 1.1;

/**
 * One scan, from aligning to a capture: phases 'aligning', 'countdown', 'burst' and 'done'. It keeps time by the
 * readings' own clock. `kind` is FaceScan.js, or one with a `step` of its own (see HandsFree.js). `failure` says why
 * the last burst gave nothing.
 */
export const startSession = (kind) => ({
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
  failure: null,
  failedMs: null,
  refusedMs: 0,
  isByHand: false,
});

/** Another try by the same person, whose time spent on refusals still counts. */
export const startAgain = ({kind, refusedMs}, failure = null) => ({...startSession(kind), refusedMs, failure});

export const isCapturing = ({phase}) => phase === 'countdown' || phase === 'burst';

/** The one thing to tell the user. */
export function statusOf(session) {
  if (isCapturing(session)) {
    return session.kind.prompt;
  }
  if (session.phase === 'done') {
    return 'done';
  }
  return session.failure ? 'failed' : session.guidance.status;
}

export const isReady = (session) => statusOf(session) === 'ready';

/** Whether to offer a capture whose markers the user places. Glasses would spoil that too. */
export const canCaptureByHand = (session) =>
  Boolean(session.kind.byHand) &&
  session.phase === 'aligning' &&
  session.refusedMs >= PATIENCE_MS &&
  session.guidance.status !== 'glasses';

const countDown = (session, isByHand) => ({
  ...session,
  phase: 'countdown',
  burstMs: session.timeMs + COUNTDOWN_SECONDS * 1000,
  failure: null,
  isByHand,
});

/** The user tapped Capture. */
export const startCountdown = (session) => (isReady(session) ? countDown(session, false) : session);

/** The user chose to capture anyway. A session that has had no frame has no clock to count down by. */
export const startByHand = (session) =>
  canCaptureByHand(session) && session.timeMs !== null ? countDown(session, true) : session;

/** What judges and collects the burst's frames. */
const collectorOf = ({kind, isByHand}) => (isByHand ? kind.byHand : kind);

export function secondsLeft({phase, burstMs, timeMs}) {
  return phase === 'countdown' ? Math.ceil((burstMs - timeMs) / 1000) : null;
}

/** How full the ring is, from 0 to 1. */
export function ringProgress(session) {
  const {phase, kind, state, guidance, frames, watched, failure} = session;
  if (kind.step) {
    return kind.progress(state);
  }
  if (phase === 'aligning') {
    return failure ? 0 : progressOf(guidance);
  }
  return phase === 'done' ? 1 : Math.min(1, collectorOf(session).progress(frames, watched));
}

/** The photos that the session still needs. The caller releases every other one. */
export function heldPhotos({frames, capture}) {
  return (capture ? [capture] : frames).map((each) => each.photo).filter(Boolean);
}

function expireFailure(session) {
  const failedMs = session.failure && (session.failedMs ?? session.timeMs);
  return {...session, failedMs, failure: session.timeMs - failedMs < FAILURE_MS ? session.failure : null};
}

/** Adds the time since the last reading if this one meets the rule and is refused. */
function refusedMsWith({kind, refusedMs, timeMs}, reading) {
  const refused = !ruleProblem(reading, kind.width) && reading.eyes.refused;
  return refused && refused !== 'glasses' ? refusedMs + reading.timeMs - (timeMs ?? reading.timeMs) : refusedMs;
}

function align(session, reading) {
  const {kind, watched} = session;
  const broken = ruleProblem(reading, kind.width) ?? (reading.isOutOfView ? 'offCentre' : null);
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
  const collector = collectorOf(session);
  const problem = ruleProblem(reading, width) ?? collector.problem(reading, watched);
  const next = problem
    ? {...session, phase: 'burst', dropped: [...session.dropped, problem]}
    : {...session, phase: 'burst', frames: collector.add(session.frames, reading)};

  const isTimeUp = reading.timeMs - session.burstMs >= BURST_LIMIT_MS;
  const outcome = collector.finish(next.frames, watched, isTimeUp);
  if (outcome?.capture) {
    return {...next, phase: 'done', capture: outcome.capture};
  }
  if (!outcome && !isTimeUp) {
    return next;
  }
  const failure = outcome?.failure ?? whyTooFew(next);
  // Fits that never agree refuse a person just as surely.
  const refusedMs = next.refusedMs + (failure === 'unsteady' ? BURST_LIMIT_MS : 0);
  return startAgain({...next, refusedMs}, failure);
}

export function addReading(session, reading) {
  if (session.phase === 'done') {
    return session;
  }
  // A camera that restarts may restart its clock.
  if (reading.timeMs < session.timeMs) {
    return addReading(startAgain(session, session.failure), reading);
  }
  const timed = expireFailure({...session, timeMs: reading.timeMs});
  if (session.kind.step) {
    return followHandsFree(timed, reading);
  }
  const now = {...timed, refusedMs: refusedMsWith(session, reading)};
  if (session.phase === 'aligning') {
    return align(now, reading);
  }
  return reading.timeMs < session.burstMs ? now : collect(now, reading);
}
