import {BURST_FRAMES} from './Burst';
import {guide, progressOf} from './Guidance';
import {ruleProblem} from './Readiness';
import {isCapturing, startAgain, statusOf} from './Session';

const COUNTDOWN_SECONDS = 2;
const BURST_LIMIT_MS = 5000;
/** After this long of refusals with the readiness rule met, the user may capture anyway. */
const PATIENCE_MS = 20000;
/** The user cannot see the oval during the burst, and the PD does not depend on the face's width. */
const BURST_WIDTH_SLACK = 1.1;

export const isReady = (session) => statusOf(session) === 'ready';

/** Whether to offer a capture whose markers the user places. Glasses would spoil that too. */
export const canCaptureByHand = (session) =>
  Boolean(session.rules.byHand) &&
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
const collectorOf = ({rules, isByHand}) => (isByHand ? rules.byHand : rules);

export function secondsLeft({phase, burstMs, timeMs}) {
  return phase === 'countdown' ? Math.ceil((burstMs - timeMs) / 1000) : null;
}

function align(session, reading) {
  const {rules, watched} = session;
  const broken = ruleProblem(reading, rules.width) ?? (reading.isOutOfView ? 'offCentre' : null);
  const problem = broken ?? rules.problem(reading, watched);
  const guidance = guide(session.guidance, {timeMs: reading.timeMs, problem, breaksRule: broken !== null});
  if (!problem) {
    return {...session, guidance, watched: rules.watch(watched, reading)};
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
  const {rules, watched} = session;
  const width = {min: rules.width.min / BURST_WIDTH_SLACK, max: rules.width.max * BURST_WIDTH_SLACK};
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

function add(before, reading, elapsedMs) {
  const refused = !ruleProblem(reading, before.rules.width) && reading.eyes.refused;
  const session = refused && refused !== 'glasses' ? {...before, refusedMs: before.refusedMs + elapsedMs} : before;
  if (session.phase === 'aligning') {
    return align(session, reading);
  }
  return reading.timeMs < session.burstMs ? session : collect(session, reading);
}

function progress(session) {
  const {phase, guidance, frames, watched, failure} = session;
  if (phase === 'aligning') {
    return failure ? 0 : progressOf(guidance);
  }
  return Math.min(1, collectorOf(session).progress(frames, watched));
}

function haptic(before, after) {
  if (isCapturing(after)) {
    return secondsLeft(after) !== null && secondsLeft(after) !== secondsLeft(before) ? 'tick' : null;
  }
  if (isCapturing(before)) {
    return 'failed';
  }
  return isReady(after) && !isReady(before) ? 'ready' : null;
}

/**
 * The machine (see Session.js) for a scan that waits for Capture: 'aligning', 'countdown', 'burst', 'done'. Its rules
 * give the face's `width` range, the `prompt` during the burst, and:
 * - `problem(reading, watched)`: a status if the reading cannot be used;
 * - `watch(watched, reading)` and `add(frames, reading)`: what to keep while aligning, and in the burst;
 * - `progress(frames, watched)`, and `finish(frames, watched, isTimeUp)`: {capture}, {failure} or null;
 * - optionally `byHand`: the same four but `watch`, for Capture anyway.
 */
export const TAPPED = {
  needsTap: true,
  start: () => ({watched: [], dropped: [], burstMs: null, isByHand: false}),
  add,
  progress,
  haptic,
};
