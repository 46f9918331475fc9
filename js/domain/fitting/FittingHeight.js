// A fitting height runs straight down from the pupil to the lowest point of the lens. Eyes that look into the camera
// point at it from their centres of rotation, so in the photo each pupil stands where that centre does. The centres are
// the far PD apart, which gives their distance, and the lenses are a known way in front of them.
import {FITTING_HEIGHT_MM, isWithin} from '../frame/FrameLimits';
import {distanceBetween, LENS_TO_ROTATION_MM} from '../optics/Pd';

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/** Standard deviations of what a photo cannot show. Angles are in degrees. */
const SPREAD = {
  posture: 2,
  sensedTilt: 0.5,
  /** A phone that someone judges to be upright. */
  judgedTilt: 2,
  markersMm: 0.4,
  /** A lens's real place before the eye, and the camera's real focal length, as a share of the height. */
  scale: 0.012,
};
const SPREADS_IN_ERROR = 2;

/** A frame leans in toward the cheeks, usually by about 8°, so its bottom is this much nearer the face than its middle. */
const BOTTOM_SET_BACK_MM = 3;

/** Two heights that differ by more than this mean a misplaced marker, or a frame that sits askew. */
const MAX_DIFFERENCE_MM = 5;

/**
 * How far the phone's top leans away from the face, in degrees, which points the front camera upward. `gravity` is in
 * the phone's axes, with y toward its top and z out of the screen.
 */
export const tiltOf = ({y, z}) => toDegrees(Math.atan2(-z, -y));

/** Where the ray through a pixel is when it has gone one unit forward, level with the ground. y points down. */
function levelRay({x, y}, {width, height, focalPx, tilt}) {
  const [across, down] = [(x - width / 2) / focalPx, (y - height / 2) / focalPx];
  const [sin, cos] = [Math.sin(toRadians(tilt ?? 0)), Math.cos(toRadians(tilt ?? 0))];
  const forward = cos + down * sin;
  return {x: across / forward, y: (down * cos - sin) / forward};
}

/** By how many degrees a point of the picture is above the camera. `view` is {width, height, focalPx, tilt}. */
export const elevationOf = (point, view) => toDegrees(Math.atan(-levelRay(point, view).y));

/** The ± of a measured height, which holds 19 times in 20. `pd` is {farPdMm, errorMm}. */
function errorOf(heightMm, pd, tilt) {
  const degrees = Math.hypot(SPREAD.posture, tilt === null ? SPREAD.judgedTilt : SPREAD.sensedTilt);
  const spreadMm = Math.hypot(LENS_TO_ROTATION_MM * toRadians(degrees), SPREAD.markersMm, SPREAD.scale * heightMm);
  return Math.ceil(10 * Math.hypot(SPREADS_IN_ERROR * spreadMm, (heightMm * pd.errorMm) / pd.farPdMm)) / 10;
}

/**
 * {rightMm, leftMm, errorMm}, unrounded, from the `markers` {rightPupil, leftPupil, rightBottom, leftBottom} of a photo
 * that was taken with this `view`. Its `tilt` is null where no sensor gave it. `pd` is the person's far PD.
 */
export function fittingHeights(markers, view, pd) {
  const [right, left] = [markers.rightPupil, markers.leftPupil].map((pupil) => levelRay(pupil, view));
  const span = distanceBetween(right, left);
  const eyesMm = pd.farPdMm / span;
  const bottomsMm = eyesMm - LENS_TO_ROTATION_MM + BOTTOM_SET_BACK_MM;
  // Down is the head's own, so neither a head nor a phone that leans sideways matters.
  const down = {x: (right.y - left.y) / span, y: (left.x - right.x) / span};
  const heightOf = (eye, bottom) => {
    const {x, y} = levelRay(bottom, view);
    return (x * bottomsMm - eye.x * eyesMm) * down.x + (y * bottomsMm - eye.y * eyesMm) * down.y;
  };
  const [rightMm, leftMm] = [heightOf(right, markers.rightBottom), heightOf(left, markers.leftBottom)];
  return {rightMm, leftMm, errorMm: errorOf(Math.max(rightMm, leftMm), pd, view.tilt)};
}

/** The heights that one eye can have in a frame, which may be null. A pupil cannot be above its lens. */
export const heightLimitsIn = (frame) => ({
  min: FITTING_HEIGHT_MM.min,
  max: Math.min(FITTING_HEIGHT_MM.max, frame?.lensHeightMm ?? Infinity),
});

/** Why two heights cannot be right in a frame: 'outOfRange', 'uneven' or null. */
export function heightsProblem({rightMm, leftMm}, frame) {
  if (![rightMm, leftMm].every((mm) => isWithin(mm, heightLimitsIn(frame)))) {
    return 'outOfRange';
  }
  return Math.abs(rightMm - leftMm) > MAX_DIFFERENCE_MM ? 'uneven' : null;
}
