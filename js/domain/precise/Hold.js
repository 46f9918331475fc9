import {mean, median} from '../numbers/Numbers';
import {distanceBetween} from '../optics/Pd';

/** A phone is still while the eyes' size in the picture stays within this share. */
const STILL = 0.025;
/** Frames agree when their measure is within this share of the median. */
const AGREEMENT = {usual: 0.008, iris: 0.02};
const AGREEING_SHARE = 0.7;
const FRAMES = {enough: 10, min: 5, max: 90};
/** A slow detector gets by with the fewest frames after this long. */
const SLOW_MS = 2500;

/** What a hold keeps of a reading and its `eyes` (see Pupils.js). A share is of the distance between the pupils. */
export function holdFrameOf({timeMs, width, face, focalPx, noseBridge}, {pupils, irisPx, areGuessed}) {
  const spanPx = distanceBetween(...pupils);
  return {
    timeMs,
    spanPx,
    // Lids wobble too much to show that a phone is still.
    sizePx: areGuessed ? face.widthShare * width : spanPx,
    irisShare: irisPx && irisPx / spanPx,
    bridgeShare: noseBridge && distanceBetween(pupils[0], noseBridge) / spanPx,
    focalPx,
    yaw: face.yaw,
  };
}

/** Adds a frame to a hold: the frames since the phone last moved. */
export function addToHold(frames, frame) {
  const moved = frames.findLastIndex(({sizePx}) => Math.abs(sizePx / frame.sizePx - 1) > STILL);
  return [...frames.slice(moved + 1), frame].slice(-FRAMES.max);
}

export const isStillAfter = (frames, frame) => addToHold(frames.slice(-1), frame).length > 1;

/** From 0 to 1, when the hold has enough frames and has lasted `minMs`. */
export function holdProgress(frames, minMs) {
  const lastedMs = frames.length ? frames.at(-1).timeMs - frames[0].timeMs : 0;
  const needed = lastedMs >= SLOW_MS ? FRAMES.min : FRAMES.enough;
  return Math.min(1, frames.length / needed, lastedMs / minMs);
}

/** The frames whose `measureOf` is near the median, or null when too few are. */
export function agreeingFrames(frames, measureOf, within = AGREEMENT.usual) {
  const middle = median(frames.map(measureOf));
  const agreed = frames.filter((frame) => Math.abs(measureOf(frame) / middle - 1) <= within);
  return agreed.length >= Math.max(FRAMES.min, AGREEING_SHARE * frames.length) ? agreed : null;
}

/** The mean of each number that the items hold. */
export function meanOfEach(items) {
  const names = Object.keys(items[0]).filter((name) => typeof items[0][name] === 'number');
  return Object.fromEntries(names.map((name) => [name, mean(items.map((item) => item[name]))]));
}

/** What a hold's frames say of the eyes. `irisShare` and `bridgeShare` are null where they were not read steadily. */
export function eyesOfHold(frames) {
  const {spanPx, focalPx, yaw} = meanOfEach(frames);
  const valuesOf = (name) => frames.map((frame) => frame[name]).filter(Boolean);
  const irises = agreeingFrames(valuesOf('irisShare'), (share) => share, AGREEMENT.iris);
  const bridges = valuesOf('bridgeShare');
  return {
    spanPx,
    focalPx,
    yaw,
    irisShare: irises && mean(irises),
    bridgeShare: bridges.length ? median(bridges) : null,
  };
}

/** A gap between frames counts for no more than this toward any wait. */
const MAX_GAP_MS = 600;

export const sinceMs = (lastMs, timeMs) => Math.min(timeMs - (lastMs ?? timeMs), MAX_GAP_MS);
