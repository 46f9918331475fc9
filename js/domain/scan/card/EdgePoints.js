/** The least step in brightness that counts as an edge. */
const LEAST_STEP = 5;
/** An edge must be this strong beside the strongest near it, which drops shadows and sharpening halos. */
const LEAST_SHARE_OF_NEIGHBOUR = 0.6;
/** This much of a step must last on both sides of it, which drops hairs and printed lines. */
const LEAST_LASTING_SHARE = 0.25;

/** Sums of three pixels side by side, for `count` steps along a row or a column. */
function readRun(image, upright, across, first, count, pitch) {
  'worklet';
  const luma = image.luma;
  const sideways = upright ? 1 : image.stride;
  const onward = upright ? image.stride : 1;
  const step = onward * pitch;
  const run = new Int16Array(count);
  let at = across * sideways + first * onward;
  for (let i = 0; i < count; i++) {
    run[i] = luma[at - sideways] + luma[at] + luma[at + sideways];
    at += step;
  }
  return run;
}

function isStrongestNearby(slopes, at, reach) {
  'worklet';
  const limit = Math.abs(slopes[at]) / LEAST_SHARE_OF_NEIGHBOUR;
  for (let i = at - reach; i <= at + reach; i++) {
    if (slopes[i] > limit || slopes[i] < -limit) {
      return false;
    }
  }
  return true;
}

/**
 * The steps in brightness down one column (`upright`) or along one row, between `from` and `to`, each as
 * {at, rises}, to a fraction of a pixel. `mm` is about how many pixels make a millimetre.
 */
export function findSteps(image, upright, across, from, to, mm) {
  'worklet';
  const pitch = Math.max(1, Math.round(mm / 3.5));
  const near = Math.max(3, Math.round((1.8 * mm) / pitch));
  const margin = near + 3;
  const first = Math.max(0, Math.floor(from) - margin * pitch);
  const last = Math.min((upright ? image.height : image.width) - 1, Math.ceil(to) + margin * pitch);
  const count = Math.floor((last - first) / pitch) + 1;
  const steps = [];
  if (!(count > 2 * margin && across >= 1 && across < (upright ? image.width : image.height) - 1)) {
    return steps;
  }
  const run = readRun(image, upright, across, first, count, pitch);
  // Six times the step's height, for a sharp step.
  const slopes = new Int16Array(count);
  for (let i = 2; i < count - 2; i++) {
    slopes[i] = run[i + 2] + run[i + 1] - run[i - 1] - run[i - 2];
  }
  const least = 6 * LEAST_STEP;
  for (let i = margin; i < count - margin; i++) {
    const slope = slopes[i];
    const isPeak =
      slope >= least
        ? slope > slopes[i - 1] && slope >= slopes[i + 1]
        : slope <= -least && slope < slopes[i - 1] && slope <= slopes[i + 1];
    if (isPeak && isStrongestNearby(slopes, i, near)) {
      const lasting = run[i + near] + run[i + near + 1] - run[i - near] - run[i - near - 1];
      if (lasting / slope >= LEAST_LASTING_SHARE) {
        const part = (slopes[i - 1] - slopes[i + 1]) / (2 * (slopes[i - 1] - 2 * slope + slopes[i + 1]));
        steps.push({at: first + (i + part) * pitch + 0.5, rises: slope > 0});
      }
    }
  }
  return steps;
}
