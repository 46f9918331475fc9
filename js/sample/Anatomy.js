// The drawn eye's measures. They are kept apart from the app's own constants, so that a wrong one there shows up as a
// wrong PD here.

/** A schematic adult eye, in millimetres. */
export const TYPICAL_EYE = {
  /** From the front of the cornea back to the point about which the eye turns. */
  rotationDepthMm: 13.5,
  /** From the front of the cornea back to where the pupil is seen through it. */
  pupilDepthMm: 3.04,
  /** The limbus is a soft band from iris to white. */
  limbusBandMm: 0.7,
  /** How far through that band, from the inside, people mark the iris's edge. */
  limbusMarkedAt: 0.35,
  pupilMm: 4.2,
  /** How far the middle of each lid is from the line between the eye's corners. */
  upperLidMm: 5.9,
  lowerLidMm: 4.6,
};

/** One person's eye, for a benchmark. `random` has `normal(mean, sd)` and `between(low, high)`. */
export const variedEye = (random) => ({
  rotationDepthMm: random.normal(TYPICAL_EYE.rotationDepthMm, 0.9),
  pupilDepthMm: random.normal(TYPICAL_EYE.pupilDepthMm, 0.3),
  limbusBandMm: random.between(0.5, 0.9),
  limbusMarkedAt: random.normal(TYPICAL_EYE.limbusMarkedAt, 0.04),
  pupilMm: random.between(2.8, 5.5),
  upperLidMm: random.between(4.9, 6.3),
  lowerLidMm: random.between(4.2, 5),
});
