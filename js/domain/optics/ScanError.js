// Standard deviations. docs/accuracy.md gives the ground for each.
/** As a share of the PD: what light, lids and the camera's processing do to an iris of any size. */
const ANY_SIZE = 0.006;
/** In pixels of iris width, so that it counts for more in a small iris. */
const FITTED_PX = 0.16;
/** Markers placed by hand: where a person sees the iris's soft rim, and how finely they can place it. */
const BY_HAND = 0.02;
const BY_HAND_PX = 0.7;

/** How far one scan of a person lies from another, as one standard deviation and a share of the PD. */
export function scanErrorShare({irisPx, placedByHand = false}) {
  return placedByHand ? Math.hypot(BY_HAND, BY_HAND_PX / irisPx) : Math.hypot(ANY_SIZE, FITTED_PX / irisPx);
}
