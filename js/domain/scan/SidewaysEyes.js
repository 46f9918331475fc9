import {AVERAGE_IRIS_MM, PUPIL_AHEAD_MM, distanceBetween} from '../optics/Pd';

/** A glance narrows the iris by its cosine: 1% here, and 3.4% (2 mm of PD) at 15°. */
const MAX_GLANCE_DEGREES = 8;
/** How far off centre the lids may put eyes that look straight. */
const MAX_USUAL_DEGREES = 4;

/**
 * How far both eyes are turned toward the image's right, from where each iris sits between its eye's corners.
 * Converging eyes turn opposite ways and cancel.
 */
export function glanceDegrees({face, eyes}) {
  const [first, second] = eyes.irises;
  const span = distanceBetween(first, second);
  const along = ({x, y}) => (x * (second.x - first.x) + y * (second.y - first.y)) / span;
  const offsetPx = (iris, contour) => {
    const places = contour.map(along);
    return along(iris) - (Math.min(...places) + Math.max(...places)) / 2;
  };
  const meanPx = (offsetPx(first, face.contours[0]) + offsetPx(second, face.contours[1])) / 2;
  const sine = ((meanPx / eyes.irisPx) * AVERAGE_IRIS_MM) / PUPIL_AHEAD_MM;
  return (Math.asin(Math.max(-1, Math.min(1, sine))) * 180) / Math.PI;
}

/** `usual` is this person's glance while they watched the screen. Before it is known, any usual value is allowed for. */
export function isSideways(degrees, usual = null) {
  const centre = Math.max(-MAX_USUAL_DEGREES, Math.min(MAX_USUAL_DEGREES, usual ?? degrees));
  return Math.abs(degrees - centre) > MAX_GLANCE_DEGREES;
}
