// The markers that a user sets on a photo of themselves in a frame. All lengths are in the photo's pixels.
import {clamp} from '../numbers/Numbers';
import {hasStrayPupil, PUPILS} from '../optics/MarkerEdits';
import {distanceBetween, roundToTenth} from '../optics/Pd';
import {fittingHeights, heightsProblem} from './FittingHeight';

export const BOTTOMS = ['rightBottom', 'leftBottom'];

// Shares of the distance between the pupils.
const FIRST_DROP = 0.4;
const LINE_REACH = 0.25;
const REGION = {width: 2.1, above: 0.2, below: 0.7};

const acrossOf = ({rightPupil, leftPupil}) => ({x: leftPupil.x - rightPupil.x, y: leftPupil.y - rightPupil.y});

/** Where the lines start. No height is worked out until the user has moved both. */
export function guessBottoms(capture) {
  const across = acrossOf(capture);
  const below = ({x, y}) => ({x: x - FIRST_DROP * across.y, y: y + FIRST_DROP * across.x});
  return {rightBottom: below(capture.rightPupil), leftBottom: below(capture.leftPupil)};
}

/** The SVG path of a bottom's line, level with the eyes, so that it touches a curved rim at its lowest point. */
export function bottomLine(markers, name) {
  const across = acrossOf(markers);
  const [x, y] = [LINE_REACH * across.x, LINE_REACH * across.y];
  return `M${markers[name].x - x} ${markers[name].y - y}l${2 * x} ${2 * y}`;
}

/** The part of the photo that holds the eyes and the deepest frame. */
export function frameRegionOf({rightPupil, leftPupil, photo}) {
  const span = distanceBetween(rightPupil, leftPupil);
  const width = Math.min(REGION.width * span, photo.width);
  const height = Math.min((REGION.above + REGION.below) * span, photo.height);
  return {
    x: clamp((rightPupil.x + leftPupil.x - width) / 2, 0, photo.width - width),
    y: clamp((rightPupil.y + leftPupil.y) / 2 - REGION.above * span, 0, photo.height - height),
    width,
    height,
  };
}

/**
 * {heights} to keep from a capture and the user's `edits`, scaled by the order's PD. Or else a `problem`: 'unplaced'
 * with the `next` marker to place, 'stray', or one of `heightsProblem`'s.
 */
export function judgeMarkers(capture, edits, {pd, lenses}) {
  const next = [...BOTTOMS, ...(capture.placedByHand ? PUPILS : [])].find((name) => !edits[name]);
  if (next || hasStrayPupil(capture, edits)) {
    return next ? {problem: 'unplaced', next} : {problem: 'stray'};
  }
  const {photo, focalPx, tilt} = capture;
  const view = {width: photo.width, height: photo.height, focalPx, tilt};
  const {rightMm, leftMm, errorMm} = fittingHeights({...capture, ...edits}, view, pd);
  const source = capture.sample || pd.sample ? 'sample' : 'measured';
  const heights = {source, rightMm: roundToTenth(rightMm), leftMm: roundToTenth(leftMm), errorMm};
  const problem = heightsProblem(heights, lenses.frame);
  return problem ? {problem} : {heights};
}
