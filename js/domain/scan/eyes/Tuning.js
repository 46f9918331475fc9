// Every threshold of the eye scan. The numbers in the other files only lay out where pixels are sampled and weighed.
// Levels are luma from 0 to 255. The span is the distance between the centroids of the two lid contours.

/**
 * The size at which each fault alone refuses a frame. Faults.js measures them, and `npm run bench:eyeRules` shows what
 * happens without each. Lengths are in iris radii.
 */
export const FAULT_LIMITS = {
  /** The width of the softest of the four side edges. */
  softEdge: 0.34,
  /** How much softer the sides are than the edge below the iris, as after a sideways shake; and the reverse. */
  shakeAcross: 0.2,
  shakeUpward: 0.345,
  /** The log of how much more detail one diagonal holds than the other, as after a shake on a slant. */
  shakeOnSlant: 1.1,
  /** A pale iris's lack of fine detail. */
  paleBlur: 0.46,
  /** The standard error of the radius. */
  raggedEdge: 0.016,
  /** How far a side strays from the circle's curve, where 1 is as straight as the edge of a reflected window. */
  straightEdge: 0.45,
  /** One over the share of a side's arc that is seen. */
  hiddenEdge: 11,
  /** The share of all four arcs that borders on pure white. */
  burntOut: 0.68,
  /** The same share on one side of the eyes, where the other side is not burnt out. */
  lampOnEdge: 0.2,
  /** How much brighter one side of the irises is than the other, as a share of the step up to the white. */
  patchOnEdge: 0.75,
  /** One over the contrast of the irises against the whites. */
  lowContrast: 6.7,
  /** The log of the ratio of the two radii. Some people's irises do differ by 6%. */
  unlikeIrises: 0.1,
  /**
   * That log times the signs that a reflection has narrowed one iris: one side softer than another, and a small circle.
   * Irises that really differ have four like edges and the usual mean width.
   */
  unlikeEdges: 0.0038,
  /** The log of how far the iris falls short of its usual share of the eye, as a circle on a pupil or a reflection does. */
  smallCircle: 0.18,
  /** A wider pair of circles that fits nearly as well. A reflection inside the limbus makes a false edge; skin seldom does. */
  widerRival: 0.06,
  /** By what share the irises lie nearer or further apart than the contours. */
  divergence: 0.13,
};

/** Pupils alone need less of an edge than a width does: its faults may be this many times their limits. */
export const PUPILS_ONLY_ROOM = 2;

/** The standard deviation, as a share of the PD, that faults add to a frame which is only just accepted. */
export const MAX_FIT_ERROR = 0.013;

/** The pupils, the detail round them and the nose hardly move within a face, so video reads them once in this many frames. */
export const FRAMES_PER_DETAIL = 3;

export const MIN_IRIS_PX = 19;
/** An iris's width as a share of its eye's, from corner to corner, at any age. */
export const USUAL_SHARE_OF_EYE = 0.44;

/** The lids' opening as a share of the eye's width. Below `narrow`, a poor edge is put down to the lids. */
export const OPENING = {shut: 0.16, narrow: 0.25};

/** Levels of the white of the eye. Below `dim`, a poor edge is put down to sensor noise. */
export const WHITE = {darkest: 45, enough: 60, dim: 75, unlit: 220, burntOut: 240};
/** A face is backlit when the whites are this much darker than what is behind it. */
export const BACKLIT = 0.33;
/** One eye is in shadow when its white is this much darker than the other's. */
export const IN_SHADOW = 0.55;
/** A picture is hazy when nothing round the eyes is darker than this share of the white. */
export const HAZY_BLACK = 0.5;

/**
 * The limbus is a soft band, and the scan finds where brightness is halfway from iris to sclera. People who mark an iris
 * on a photograph put its edge a little further in. This factor shifts every result: 0.01 is 0.6 mm of PD.
 */
export const LIMBUS_FACTOR = 0.984;
/** A sharp camera sees a limbus at most this soft, in radii. Softness beyond it takes this share off the width. */
export const SOFT_LENS = {from: 0.175, loss: 0.26};
/** In a clear picture, the iris's blackest spot is at most this share of the white. Haze beyond it adds to the width. */
export const HAZE = {from: 0.27, gain: 0.27};

/** A frame's line strength is the bridge's plus `rimWeight` of the rims'. Beside a card, the rims must show on their own. */
export const GLASSES = {rimWeight: 0.45, threshold: -0.5, rimThreshold: -1};
