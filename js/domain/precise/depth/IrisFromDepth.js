import {mean} from '../../maths/Mean';
import {AVERAGE_IRIS_MM, distanceBetween} from '../../optics/Pd';
import {depthAtMm, isSameShape, lengthAtMm} from './DepthMap';

/**
 * The cornea gives holes or wrong values, so depth is read on the lids: these rows, in millimetres below the pupil.
 * `aheadMm` is how far each lid lies ahead of the iris, on a model of scanned adult heads. The lower varies less from
 * person to person, and the upper offsets a nod.
 */
const LIDS = [
  {rows: [7, 8, 9, 10], aheadMm: 1.4, weight: 2 / 3},
  {rows: [-7, -7.5, -8], aheadMm: 3.3, weight: 1 / 3},
];
const COLUMNS = [-4, -3, -2, -1, 0, 1, 2, 3, 4];
/** Readings further apart than this are of hair, a frame or a hand, and not of two lids or two eyes. */
const MOST_DIFFERENCE_MM = {lids: 16, eyes: 15};

function lidDepthMm(map, frame, {pupil, along}, {rows}, pxPerMm) {
  const points = rows.flatMap((down) =>
    COLUMNS.map((aside) => ({
      x: pupil.x + pxPerMm * (aside * along.x - down * along.y),
      y: pupil.y + pxPerMm * (aside * along.y + down * along.x),
    })),
  );
  return depthAtMm(map, frame, points);
}

function irisDepthMm(map, frame, eye, irisPx) {
  // An average iris finds the lower lid well enough to give the true scale, which keeps the rows off the cornea.
  const roughMm = lidDepthMm(map, frame, eye, LIDS[0], irisPx / AVERAGE_IRIS_MM);
  const depths = LIDS.map((lid) => roughMm && lidDepthMm(map, frame, eye, lid, frame.focalPx / roughMm));
  if (depths.includes(null) || Math.abs(depths[0] - depths[1]) > MOST_DIFFERENCE_MM.lids) {
    return null;
  }
  return LIDS.reduce((sum, {aheadMm, weight}, lid) => sum + weight * (depths[lid] + aheadMm), 0);
}

/**
 * The unrounded iris width from a depth map (see DepthMap.js) of a frame {width, height, focalPx} in which `eyes` were
 * found, or null when the lids have no depth. `gaze` is 'far' or 'phone'.
 */
export function irisFromDepth(map, frame, {pupils, irisPx}, gaze) {
  const [right, left] = pupils;
  const spanPx = distanceBetween(right, left);
  const along = {x: (left.x - right.x) / spanPx, y: (left.y - right.y) / spanPx};
  const depths = pupils.map((pupil) => irisDepthMm(map, frame, {pupil, along}, irisPx));
  if (!isSameShape(map, frame) || depths.includes(null) || Math.abs(depths[0] - depths[1]) > MOST_DIFFERENCE_MM.eyes) {
    return null;
  }
  // An iris that is turned to the lens from off its axis is drawn out across the picture.
  const stretchOf = ({x}) => (gaze === 'phone' ? Math.hypot(1, (x - frame.width / 2) / frame.focalPx) : 1);
  return lengthAtMm(irisPx, mean(depths), frame.focalPx) / mean(pupils.map(stretchOf));
}
