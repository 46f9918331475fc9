// Standard deviations, as shares of the PD. docs/accuracy.md gives the ground for each.
/** What light, lids and a phone's processing do to an iris of any size. */
const ANY_SIZE = 0.0065;
/** What too few pixels add for an iris of this width. It grows fourfold when the width halves. */
const SMALL_IRIS = {px: 26, error: 0.008};
/** Markers placed by hand: where a person sees the iris's soft rim, and how many pixels off they place it. */
const BY_HAND = 0.02;
const BY_HAND_PX = 0.7;

/**
 * How far a scan may lie from the same person's usual result, as one standard deviation and a share of the PD.
 * `fitError` is what the faults of its own frames add, in the same unit. Older records have none.
 */
export function scanErrorShare({irisPx, fitError, placedByHand = false}) {
  const scan = Math.hypot(ANY_SIZE, SMALL_IRIS.error * (SMALL_IRIS.px / irisPx) ** 2, fitError ?? 0);
  return placedByHand ? Math.hypot(scan, BY_HAND, BY_HAND_PX / irisPx) : scan;
}
