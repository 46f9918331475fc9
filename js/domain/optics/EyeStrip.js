import {clamp} from '../numbers/Numbers';
import {distanceBetween} from './Pd';

const WIDTH_IN_PUPIL_DISTANCES = 1.7;
const ASPECT = 2.6;

/** The part of a measurement's photo that shows both eyes, in whole pixels and inside the photo. */
export function eyeStripOf({leftPupil, rightPupil, photoWidth, photoHeight}) {
  const width = Math.min(Math.round(distanceBetween(leftPupil, rightPupil) * WIDTH_IN_PUPIL_DISTANCES), photoWidth);
  const height = Math.min(Math.round(width / ASPECT), photoHeight);
  return {
    x: clamp(Math.round((leftPupil.x + rightPupil.x - width) / 2), 0, photoWidth - width),
    y: clamp(Math.round((leftPupil.y + rightPupil.y - height) / 2), 0, photoHeight - height),
    width,
    height,
  };
}
