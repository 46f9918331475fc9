/**
 * The least time before each photo of a burst, which gets no more than these. A photo is an 11 MB bitmap, and on iOS
 * disposing of one frees nothing until the garbage is collected. The gaps spread them over the burst's five seconds.
 */
const GAPS_MS = [0, 300, 700, 1000, 1200, 1200];

export function createPhotoRation() {
  'worklet';
  return {taken: 0, lastMs: -Infinity};
}

/** Whether a frame at this time may become a photo. If so, it is counted. */
export function takeFromRation(ration, timeMs) {
  'worklet';
  if (ration.taken === GAPS_MS.length || timeMs - ration.lastMs < GAPS_MS[ration.taken]) {
    return false;
  }
  ration.taken++;
  ration.lastMs = timeMs;
  return true;
}
