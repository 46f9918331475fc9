/**
 * The limbus is a soft band, not a line. The scan finds where brightness is halfway from iris to sclera, the point that
 * blur moves least. People who mark the iris on a photograph put its edge a little further in, so:
 *
 *     iris width = LIMBUS_FACTOR × the width between the halfway points
 */
export const LIMBUS_FACTOR = 0.982;
