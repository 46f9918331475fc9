/** The shortest corridors on sale need about this much lens, and this much of it below the pupil. */
export const PROGRESSIVE_MIN_MM = {lensHeight: 28, fittingHeight: 14};

/** Whether a progressive lens's reading part would be cut off. Either of `frame` and `heights` may be null. */
export const isTooShallow = (frame, heights) =>
  (frame?.lensHeightMm ?? Infinity) < PROGRESSIVE_MIN_MM.lensHeight ||
  (heights ? Math.min(heights.rightMm, heights.leftMm) : Infinity) < PROGRESSIVE_MIN_MM.fittingHeight;
