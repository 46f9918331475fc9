import {clamp} from '../numbers/Numbers';
import {AVERAGE_IRIS_MM, distanceBetween} from './Pd';

/** A nudge moves a marker by about 0.1 mm on the face. */
const NUDGE_IN_IRISES = 0.1 / AVERAGE_IRIS_MM;
/** A nudge changes the iris width by a share that moves the PD about as much. */
const RESIZE_NUDGE = 0.002;
/** Rings stay within this factor of the width that the scan found, so they can always be grabbed again. */
const RESIZE_LIMIT = 2;

/** A first guess is further from the truth than a scan, so its markers take longer steps. */
const BY_HAND_STEPS = 4;
/** How far a pupil's centre can lie from the scanned one, in iris widths, before the pupil leaves that iris. */
const PUPIL_REACH = 0.35;
/** A first guess gives only the middle of the eye. */
const BY_HAND_REACH = 1;

export const PUPILS = ['rightPupil', 'leftPupil'];

const stepOf = ({irisPx, placedByHand}) => irisPx * (placedByHand ? BY_HAND_STEPS : 1);
export const nudgePx = (capture) => stepOf(capture) * NUDGE_IN_IRISES;
export const resizeNudgePx = (capture) => stepOf(capture) * RESIZE_NUDGE;

/** Whether the user's `edits` put a pupil outside its iris. */
export function hasStrayPupil(capture, edits) {
  const reachPx = capture.irisPx * (capture.placedByHand ? BY_HAND_REACH : PUPIL_REACH);
  return PUPILS.some((name) => edits[name] && distanceBetween(edits[name], capture[name]) > reachPx);
}

/** The markers that are still only a first guess. No value may be worked out from those. */
export const unplacedMarkers = (capture, edits) =>
  capture.placedByHand ? [...PUPILS, 'irisPx'].filter((name) => !(name in edits)) : [];

/** A point moved by {x, y}, kept inside a region. */
export const movedPoint = (point, by, region) => ({
  x: clamp(point.x + by.x, region.x, region.x + region.width),
  y: clamp(point.y + by.y, region.y, region.y + region.height),
});

export const resizedIris = (irisPx, byPx, scannedPx) =>
  clamp(irisPx + byPx, scannedPx / RESIZE_LIMIT, scannedPx * RESIZE_LIMIT);
