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
    const fx = x % 1;
    const fy = y % 1;
    const at = (y - fy) * stride + (x - fx);
    const a = luma[at];
    const b = luma[at + stride];
    const top = a + (luma[at + 1] - a) * fx;
    out[i] = top + (b + (luma[at + stride + 1] - b) * fx - top) * fy;
    x += stepX;
    y += stepY;
  }
}
