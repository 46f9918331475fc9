const MAX_FOCAL_DIFFERENCE = 0.02;

/**
 * Whether a depth map shows the same field of view as the colour frame that it is paired with. A square sensor may crop
 * its two streams differently, and the PD would then be wrong by the ratio of their focal lengths. `lensFocalPx` is the
 * one that the camera gave with the colour frame; without it nothing is known, and the answer is no.
 */
export function focalLengthsAgree({depth, lensFocalPx, height}) {
  return Math.abs((depth.focalShare * height) / lensFocalPx - 1) <= MAX_FOCAL_DIFFERENCE;
}
