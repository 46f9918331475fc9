/**
 * The shortest wait before each photo of a burst, which gets no more than these six. A photo is an 11 MB bitmap, and on
 * iOS disposing of one frees nothing until the garbage is collected. The waits spread them over the burst's five seconds.
 */
const MIN_GAPS_MS = [0, 300, 700, 1000, 1200, 1200];

export function createPhotoLimit() {
  'worklet';
  return {taken: 0, lastMs: -Infinity};
}

/** Whether a frame at this time may become a photo. If so, it is counted. */
export function allowPhoto(limit, timeMs) {
  'worklet';
  if (limit.taken === MIN_GAPS_MS.length || timeMs - limit.lastMs < MIN_GAPS_MS[limit.taken]) {
    return false;
  }
  limit.taken++;
  limit.lastMs = timeMs;
  return true;
}
