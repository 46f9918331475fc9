import {median} from '../numbers/Numbers';

/** Aligning frames kept for the check: ten seconds at 15 frames a second. */
export const WATCHED_FRAMES = 150;

const STRETCH_FRAMES = 7;
/** The share of the PD by which lids and light move a fit from one pose to the next. It does not average out. */
const POSE_ERROR = 0.006;
/** Rises and their errors are on a scale from 0, eyes on the phone, to 1, eyes far away. */
const MAX_ERROR = 0.35;
/** A larger change is a wrong fit and not the eyes' doing, even allowing for a lens wider than assumed. */
const MAX_RISE = 1.4;
/** A full rise must be a hundred times likelier than none. */
const MIN_LOG_ODDS = Math.log(100);

/** The standard deviation of the noise in a series, from neighbouring values, so that a real change hardly counts. */
export function noiseOf(values) {
  const steps = values.slice(1).map((value, index) => Math.abs(value - values[index]));
  return steps.length ? median(steps) * 1.048 : 0;
}

const errorOfMedian = (noise, count) => (1.253 * noise) / Math.sqrt(count);

/** The lowest stretch of a series, with every stretch near it: the lowest alone would be low by chance. */
function lowestSteady(values, reach) {
  const stretches = [];
  for (let end = values.length; end >= STRETCH_FRAMES; end -= STRETCH_FRAMES) {
    stretches.push(values.slice(end - STRETCH_FRAMES, end));
  }
  const lowest = Math.min(...stretches.map(median));
  return stretches.filter((stretch) => median(stretch) <= lowest + reach).flat();
}

/**
 * Where the eyes looked in the burst: 'far' if the pupils clearly parted, else 'unsure', or null if no gaze explains
 * the change. Pupils that did not part prove nothing: the eyes may have stayed on the phone, or looked past it all along.
 *
 * `watched` are the frames from aligning, and each frame is {seenMm, convertedMm}. Converted values are compared, as
 * they do not depend on how far away the phone was.
 */
export function judgeGaze(watched, burst) {
  if (watched.length < STRETCH_FRAMES) {
    return 'unsure';
  }
  const before = watched.map((frame) => frame.convertedMm);
  const during = burst.map((frame) => frame.convertedMm);
  const fullRise = median(burst.map((frame) => (frame.convertedMm / frame.seenMm - 1) * frame.convertedMm));
  const steady = lowestSteady(before, fullRise / 2);
  const rise = (median(during) - median(steady)) / fullRise;

  const noise = Math.max(noiseOf(before), noiseOf(during)) / fullRise;
  const poseError = (POSE_ERROR * median(during)) / fullRise;
  const error = Math.hypot(errorOfMedian(noise, steady.length), errorOfMedian(noise, during.length), poseError);
  const logOddsOfFar = (rise - 0.5) / error ** 2;
  if (Math.abs(rise) > MAX_RISE + 2 * error) {
    return null;
  }
  return error <= MAX_ERROR && logOddsOfFar >= MIN_LOG_ODDS ? 'far' : 'unsure';
}
