import {mean} from '../../numbers/Numbers';
import {PUPIL_AHEAD_MM, distanceBetween} from '../../optics/Pd';
import {TYPICAL_PD_MM} from '../Pupils';
import {depthAtMm, isSameShape, lengthAtMm} from './DepthMap';

const ACROSS = [-6, -4, -2, 0, 2, 4, 6];
/**
 * The cornea gives holes or wrong values, so depth is read on patches round it: `rows` in millimetres below the pupil,
 * and `columns` toward the temple. `aheadMm` is how far each lies ahead of the iris, on a model of scanned adult heads.
 * They are wide enough to hold several pixels of a coarse map, and far enough out for those to miss the cornea.
 * The lower lid varies less from person to person than the upper, which offsets a nod. The white varies least.
 */
const LIDS = [
  {rows: [8, 9, 10, 11, 12], columns: ACROSS, aheadMm: 1.1, weight: 0.85},
  {rows: [-8, -9, -10], columns: ACROSS, aheadMm: 3.7, weight: 0.15},
];
const WHITE = {rows: [-3, -1.5, 0, 1.5, 3], columns: [8, 9, 10], aheadMm: -0.4, weight: 0.5};
/** Readings further apart than this are of hair, a frame, a hand or a glint. */
const MAX_DIFFERENCE_MM = {lids: 16, eyes: 15, white: 6};

function patchDepthMm(map, frame, {pupil, along, outward, turnedMm}, {rows, columns}, pxPerMm) {
  const points = rows.flatMap((down) =>
    columns.map((out) => ({
      x: pupil.x + pxPerMm * (outward * (out + turnedMm) * along.x - down * along.y),
      y: pupil.y + pxPerMm * (outward * (out + turnedMm) * along.y + down * along.x),
    })),
  );
  return depthAtMm(map, frame, points);
}

function irisDepthMm(map, frame, eye, spanPx) {
  // A typical PD finds the lower lid well enough to give the true scale, which keeps the patches off the cornea.
  const roughMm = patchDepthMm(map, frame, eye, LIDS[0], spanPx / TYPICAL_PD_MM);
  const depthOf = (patch) => roughMm && patchDepthMm(map, frame, eye, patch, frame.focalPx / roughMm);
  const depths = LIDS.map(depthOf);
  if (depths.includes(null) || Math.abs(depths[0] - depths[1]) > MAX_DIFFERENCE_MM.lids) {
    return null;
  }
  const byLidsMm = LIDS.reduce((sum, {aheadMm, weight}, lid) => sum + weight * (depths[lid] + aheadMm), 0);
  // The white is wet, and a sensor may fail on it too.
  const differenceMm = (depthOf(WHITE) ?? Infinity) + WHITE.aheadMm - byLidsMm;
  return byLidsMm + (Math.abs(differenceMm) < MAX_DIFFERENCE_MM.white ? WHITE.weight * differenceMm : 0);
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
 * plays no part in the PD, and `irisMm` is null with no `irisPx`. `acrossMm` and `deeperMm` are the PD's parts across
 * the lens's axis and along it.
 */
export function pdFromDepth(map, frame, {pupils, irisPx}, gaze) {
  const [right, left] = pupils;
  const spanPx = distanceBetween(right, left);
  const along = {x: (left.x - right.x) / spanPx, y: (left.y - right.y) / spanPx};
  // The patches keep their places on the face when the pupils turn inward.
  const turnedMm = gaze === 'phone' ? (PUPIL_AHEAD_MM * spanPx) / 2 / frame.focalPx : 0;
  const depths = pupils.map((pupil, side) =>
    irisDepthMm(map, frame, {pupil, along, outward: side ? 1 : -1, turnedMm}, spanPx),
  );
  if (!isSameShape(map, frame) || depths.includes(null) || Math.abs(depths[0] - depths[1]) > MAX_DIFFERENCE_MM.eyes) {
    return null;
  }
  const [first, second] = pupils.map((pupil, side) => eyeInSpace(pupil, depths[side], frame, gaze));
  const [dx, dy, deeperMm] = first.map((mm, axis) => mm - second[axis]);
  const distanceMm = mean(depths);
  return {
    farPdMm: Math.hypot(dx, dy, deeperMm),
    acrossMm: Math.hypot(dx, dy),
    deeperMm,
    distanceMm,
    irisMm: irisPx ? lengthAtMm(irisPx, distanceMm, frame.focalPx) : null,
  };
}
