import {READY_FRAMES} from './Readiness';

/** Longer than a blink. A problem is named, and Ready is lost, only once it has gone on this long. */
const LASTING_MS = 450;
/** Time to read an instruction before the next. */
const DWELL_MS = 700;
const RECENT_MS = 1200;
/** A slow detector gives few frames in RECENT_MS. */
const RECENT_FRAMES = 3;

export const startGuidance = () => ({status: 'starting', shownMs: -Infinity, steadyFrames: 0, recent: []});

export const progressOf = ({steadyFrames}) => steadyFrames / READY_FRAMES;

/** The commonest problem that lasts or keeps coming back, and is not yet mended. */
function standingProblem(recent, shown) {
  const nowMs = recent.at(-1).timeMs;
  let best = {problem: null, score: 0};
  for (const problem of new Set(recent.map((frame) => frame.problem))) {
    const times = recent.filter((frame) => frame.problem === problem).map((frame) => frame.timeMs);
    const stands = times.at(-1) - times[0] >= LASTING_MS && nowMs - times.at(-1) < LASTING_MS;
    const score = times.length * (problem === shown ? 1.5 : 1);
    if (problem && stands && score > best.score) {
      best = {problem, score};
    }
  }
  return best.problem;
}

/** How long the newest frames have all had a problem. */
function lapseMs(recent) {
  const first = recent.findLastIndex((frame) => !frame.problem) + 1;
  return first < recent.length ? recent.at(-1).timeMs - recent[first].timeMs : 0;
}

function countSteady({status, steadyFrames}, {problem, breaksRule}, lapsed) {
  if (lapsed || problem === 'twoFaces') {
    return 0;
  }
  if (status === 'ready') {
    return READY_FRAMES;
  }
  if (breaksRule) {
    return 0;
  }
  return problem ? steadyFrames : steadyFrames + 1;
}

/**
 * Takes one frame, {timeMs, problem, breaksRule}, and gives the one status to show.
 * A frame that breaks the readiness rule restarts the count. One that meets it, but whose pupils were not found, only
 * fails to add to it. Ready outlasts a blink, as the burst judges each of its frames again, but not a second face.
 */
export function guide(guidance, frame) {
  const {timeMs, problem} = frame;
  const recent = [...guidance.recent, frame].filter(
    (each, index, all) => timeMs - each.timeMs <= RECENT_MS || index >= all.length - RECENT_FRAMES,
  );
  const lapsed = lapseMs(recent) >= LASTING_MS;
  const steadyFrames = countSteady(guidance, frame, lapsed);

  let {status} = guidance;
  if (steadyFrames >= READY_FRAMES) {
    status = 'ready';
  } else if (status === 'starting' || status === 'ready') {
    status = problem ?? 'holdStill';
  } else if (timeMs - guidance.shownMs >= DWELL_MS) {
    const latest = problem ? status : 'holdStill';
    const isStale = lapsed && !recent.some((each) => each.problem === status);
    status = standingProblem(recent, status) ?? (isStale ? problem : latest);
  }
  return {status, shownMs: status === guidance.status ? guidance.shownMs : timeMs, steadyFrames, recent};
}
