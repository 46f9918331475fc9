/** A camera that opens, or stays open, and gives no frame for this long has stopped without saying so. */
export const SILENCE_LIMIT_MS = 10000;

/**
 * Calls `onSilence` unless `sawFrame` keeps being called, which may set a shorter limit for the next frame. The wait for
 * the first frame starts at once.
 */
export function startFrameWatchdog(onSilence) {
  let timer;
  const stop = () => clearTimeout(timer);
  const sawFrame = (limitMs = SILENCE_LIMIT_MS) => {
    stop();
    timer = setTimeout(() => onSilence(new Error('The camera gives no frames.')), limitMs);
  };
  sawFrame();
  return {sawFrame, stop};
}
