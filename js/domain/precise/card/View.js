import {SPAN_CELLS, placeGrid} from './FaceGrid';

/** An image without chroma is read as grey. */
const GREY = {cb: [128], cr: [128], stride: 0, step: 0};
/** With fewer pixels between the eyes, a round corner cannot be told from a square one. */
const LEAST_SPAN_PX = 70;
/** In distances between the eyes: the focal length of any camera held from 150 to 900 mm away. */
export const ANY_FOCAL = {min: 2.4, max: 14};
/** How wrong a given focal length may be. Most phones and all webcams give only a guess. */
const FOCAL_DOUBT = 1.45;

/**
 * What the finder knows of one frame, or null if the eyes are no place to start from. A photo may be cropped, so its
 * lens may point at the eyes as well as at its centre. Without `focalPx`, any focal length will do.
 */
export function createView(profile, frame, eyes, focalPx) {
  'worklet';
  const {luma, width, height, stride} = frame;
  const place = placeGrid(eyes);
  const span = place.cellPx * SPAN_CELLS;
  if (!(span >= LEAST_SPAN_PX && span < width && place.dx > Math.abs(place.dy))) {
    return null;
  }
  const lens = {
    centres: [place.middle, {x: width / 2, y: height / 2}],
    shortest: focalPx ? focalPx / FOCAL_DOUBT : ANY_FOCAL.min * span,
    longest: focalPx ? focalPx * FOCAL_DOUBT : ANY_FOCAL.max * span,
  };
  return {profile, image: {luma, width, height, stride, chroma: frame.chroma ?? GREY}, place, lens};
}
