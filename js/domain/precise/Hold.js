import {mean} from '../maths/Mean';
import {distanceBetween} from '../optics/Pd';
import {median} from '../scan/Median';

/** A phone is still while the eyes' size in the picture stays within this share. */
const STILL = 0.025;
/** Frames agree when their measure is within this share of the median. */
const AGREEMENT = 0.008;
const AGREEING_SHARE = 0.7;
const FRAMES = {enough: 10, fewest: 5, most: 90};
/** A slow detector gets by with the fewest frames after this long. */
const SLOW_MS = 2500;

/** What a hold keeps of a reading whose eyes were found. */
export const holdFrameOf = ({timeMs, eyes, face, focalPx}) => ({
  timeMs,
  spanPx: distanceBetween(...eyes.pupils),
  irisPx: eyes.irisPx,
  focalPx,
  yaw: face.yaw,
});

/** Adds a frame to a hold: the frames since the phone last moved. */
export function addToHold(frames, frame) {
  const moved = frames.findLastIndex(({spanPx}) => Math.abs(spanPx / frame.spanPx - 1) > STILL);
  return [...frames.slice(moved + 1), frame].slice(-FRAMES.most);
}

/** From 0 to 1, when the hold has enough frames and has lasted `leastMs`. */
export function holdProgress(frames, leastMs) {
  const lastedMs = frames.length ? frames.at(-1).timeMs - frames[0].timeMs : 0;
  const needed = lastedMs >= SLOW_MS ? FRAMES.fewest : FRAMES.enough;
  return Math.min(1, frames.length / needed, lastedMs / leastMs);
}

/** The frames whose `measureOf` is near the median, or null when too few are. */
export function agreeingFrames(frames, measureOf, within = AGREEMENT) {
  const middle = median(frames.map(measureOf));
  const agreed = frames.filter((frame) => Math.abs(measureOf(frame) / middle - 1) <= within);
  return agreed.length >= Math.max(FRAMES.fewest, AGREEING_SHARE * frames.length) ? agreed : null;
}

/** The mean of each number that the items hold. */
export function meanOfEach(items) {
  const names = Object.keys(items[0]).filter((name) => typeof items[0][name] === 'number');
  return Object.fromEntries(names.map((name) => [name, mean(items.map((item) => item[name]))]));
}

/** A gap between frames counts for no more than this toward any wait. */
const LONGEST_GAP_MS = 600;

export const sinceMs = (lastMs, timeMs) => Math.min(timeMs - (lastMs ?? timeMs), LONGEST_GAP_MS);
