/** A buffer of numbers. Hermes reads and writes a plain array faster than a typed one. */
export function createBuffer(length) {
  'worklet';
  const buffer = [];
  for (let i = 0; i < length; i++) {
    buffer.push(0);
  }
  return buffer;
}

/** Whether a box round a point can be sampled. False for a point that is not a number. */
export function isInside(image, x, y, reachX, reachY) {
  'worklet';
  return x - reachX >= 1 && y - reachY >= 1 && x + reachX < image.width - 2 && y + reachY < image.height - 2;
}

/**
 * Writes `count` interpolated brightnesses along a line into `out` from `offset`. The line must lie inside the image.
 * Coordinates run from the image's top left corner, so the first pixel's centre is (0.5, 0.5).
 */
export function sampleLine(image, startX, startY, stepX, stepY, count, out, offset) {
  'worklet';
  const luma = image.luma;
  const stride = image.stride;
  const end = offset + count;
  let x = startX - 0.5;
  let y = startY - 0.5;
  for (let i = offset; i < end; i++) {
    /* eslint-disable no-bitwise -- the quickest way to round down in Hermes */
    const column = x | 0;
    const row = y | 0;
    /* eslint-enable no-bitwise */
    const fx = x - column;
    const at = row * stride + column;
    const a = luma[at];
    const b = luma[at + stride];
    const top = a + (luma[at + 1] - a) * fx;
    out[i] = top + (b + (luma[at + stride + 1] - b) * fx - top) * (y - row);
    x += stepX;
    y += stepY;
  }
}

/** How far a peak lies from the middle one of three samples, by the parabola through them. */
export function peakOffset(before, peak, after) {
  'worklet';
  return (before - after) / (2 * (before - 2 * peak + after));
}
