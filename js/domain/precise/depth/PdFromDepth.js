import {mean} from '../../numbers/Numbers';
import {PUPIL_AHEAD_MM, distanceBetween} from '../../optics/Pd';
import {TYPICAL_PD_MM} from '../Pupils';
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
const MAX_DIFFERENCE_MM = {lids: 16, eyes: 15};

function lidDepthMm(map, frame, {pupil, along}, {rows}, pxPerMm) {
  const points = rows.flatMap((down) =>
    COLUMNS.map((aside) => ({
      x: pupil.x + pxPerMm * (aside * along.x - down * along.y),
      y: pupil.y + pxPerMm * (aside * along.y + down * along.x),
    })),
  );
  return depthAtMm(map, frame, points);
}

function irisDepthMm(map, frame, eye, spanPx) {
  // A typical PD finds the lower lid well enough to give the true scale, which keeps the rows off the cornea.
  const roughMm = lidDepthMm(map, frame, eye, LIDS[0], spanPx / TYPICAL_PD_MM);
  const depths = LIDS.map((lid) => roughMm && lidDepthMm(map, frame, eye, lid, frame.focalPx / roughMm));
  if (depths.includes(null) || Math.abs(depths[0] - depths[1]) > MAX_DIFFERENCE_MM.lids) {
    return null;
  }
  return LIDS.reduce((sum, {aheadMm, weight}, lid) => sum + weight * (depths[lid] + aheadMm), 0);
}

/** Where an eye points from: its pupil, or for an eye that looks at the lens, the centre of rotation behind that. */
function eyeInSpace({x, y}, depthMm, {width, height, focalPx}, gaze) {
  const pupil = [x - width / 2, y - height / 2, focalPx].map((px) => lengthAtMm(px, depthMm, focalPx));
  const further = gaze === 'phone' ? 1 + PUPIL_AHEAD_MM / Math.hypot(...pupil) : 1;
  return pupil.map((mm) => mm * further);
}

/**
 * The unrounded far PD from a depth map (see DepthMap.js) of a frame {width, height, focalPx} in which the `pupils`
 * were found: {farPdMm, distanceMm, irisMm}, or null when the lids have no depth. `gaze` is 'far' or 'phone'. The iris
 * plays no part in the PD, and `irisMm` is null with no `irisPx`.
 */
export function pdFromDepth(map, frame, {pupils, irisPx}, gaze) {
  const [right, left] = pupils;
  const spanPx = distanceBetween(right, left);
  const along = {x: (left.x - right.x) / spanPx, y: (left.y - right.y) / spanPx};
  const depths = pupils.map((pupil) => irisDepthMm(map, frame, {pupil, along}, spanPx));
  if (!isSameShape(map, frame) || depths.includes(null) || Math.abs(depths[0] - depths[1]) > MAX_DIFFERENCE_MM.eyes) {
    return null;
  }
  const [first, second] = pupils.map((pupil, side) => eyeInSpace(pupil, depths[side], frame, gaze));
  const distanceMm = mean(depths);
  return {
    farPdMm: Math.hypot(...first.map((mm, axis) => mm - second[axis])),
    distanceMm,
    irisMm: irisPx ? lengthAtMm(irisPx, distanceMm, frame.focalPx) : null,
  };
}
