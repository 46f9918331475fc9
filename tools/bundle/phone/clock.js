// The app's timers run on a clock that only `wait` moves, so a launch does the same on a slow machine as on a fast one.
import {nextTask, reportError} from './vm';

const FRAME_MS = 16;
const timers = new Map();
const afterEachTask = [];
let lastId = 0;
let nowMs = 0;

export const now = () => nowMs;
export const onIdle = (work) => afterEachTask.push(work);

function schedule(work, ms, repeats) {
  timers.set(++lastId, {work, dueMs: nowMs + (ms || 0), everyMs: repeats ? Math.max(ms, FRAME_MS) : null});
  return lastId;
}
const cancel = (id) => timers.delete(id);

export const timerGlobals = {
  setTimeout: (work, ms, ...args) => schedule(() => work(...args), ms),
  setInterval: (work, ms) => schedule(work, ms, true),
  requestAnimationFrame: (work) => schedule(() => work(nowMs), FRAME_MS),
  clearTimeout: cancel,
  clearInterval: cancel,
  cancelAnimationFrame: cancel,
};

function runDueTimers() {
  const due = [...timers].filter(([, {dueMs}]) => dueMs <= nowMs);
  for (const [id, timer] of due) {
    if (timers.delete(id)) {
      if (timer.everyMs) {
        timers.set(id, {...timer, dueMs: nowMs + timer.everyMs});
      }
      try {
        timer.work();
      } catch (error) {
        reportError(error);
      }
    }
  }
  return due.length > 0;
}

const STEP_MS = 100;
/** A timer that sets itself again with no delay must not hold up the clock. */
const MAX_TASKS_PER_STEP = 50;

export async function wait(ms) {
  for (let step = 0; step < ms / STEP_MS; step++) {
    nowMs += STEP_MS;
    let tasks = 0;
    do {
      await nextTask();
      afterEachTask.forEach((work) => work());
    } while (runDueTimers() && ++tasks < MAX_TASKS_PER_STEP);
  }
  await nextTask();
}
