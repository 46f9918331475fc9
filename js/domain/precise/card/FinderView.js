import {distanceBetween} from '../../optics/Pd';
import {placeGrid} from './FaceGrid';
import {VIEW} from './Tuning';

/**
 * What the finder knows of one frame, or null if the eyes are no place to start from. A photo may be cropped, so its
 * lens may point at the eyes as well as at its centre. Without `focalPx`, any focal length will do.
 */
export function createView(profile, frame, eyes, minScore, focalPx) {
  'worklet';
  const {luma, width, height, stride} = frame;
  const place = placeGrid(eyes);
  const span = distanceBetween(eyes[0], eyes[1]);
  if (!(span >= VIEW.minSpanPx && span < width && place.dx > Math.abs(place.dy))) {
    return null;
  }
  const lens = {
    centres: [place.middle, {x: width / 2, y: height / 2}],
    shortest: focalPx ? focalPx / VIEW.focalDoubt : VIEW.focalSpans.min * span,
    longest: focalPx ? focalPx * VIEW.focalDoubt : VIEW.focalSpans.max * span,
  };
  const grey = {cb: [128], cr: [128], stride: 0, step: 0};
  return {profile, image: {luma, width, height, stride, chroma: frame.chroma ?? grey}, place, span, lens, minScore};
}
