import {CARD_MM} from '../Card';
import {isInside} from '../../scan/Sampling';
import {EYES_CELL, SPAN_CELLS, toPixels} from './FaceGrid';
import {onCard, perspectiveOf, widthOf} from './Perspective';

/** A card needs about this much of the picture above the eyes, in distances between them. */
const HEADROOM = 1.1;
/** The nose, in cells, as a sample of the skin. */
const NOSE = {x: EYES_CELL.x, y: EYES_CELL.y + 0.3 * SPAN_CELLS};
/** Where fingers are looked for: this far inside a side, at these shares of its length. */
const INSIDE_MM = 4;
const SHARES = [0.1, 0.25, 0.4, 0.5, 0.6, 0.75, 0.9];
const FEWEST_SKIN = 3;

function colourAt(image, {x, y}) {
  'worklet';
  if (!isInside(image, x, y, 0, 0)) {
    return null;
  }
  const {cb, cr, stride, step} = image.chroma;
  const at = Math.floor(y / 2) * stride + Math.floor(x / 2) * step;
  return {blue: cb[at] - 128, red: cr[at] - 128};
}

/** Whether a colour has the skin's hue, and is not far greyer or bolder. */
function isLike(colour, skin) {
  'worklet';
  const size = Math.hypot(colour.blue, colour.red);
  const skinSize = Math.hypot(skin.blue, skin.red);
  const isSameHue = colour.blue * skin.blue + colour.red * skin.red >= 0.85 * size * skinSize;
  return isSameHue && size >= 0.3 * skinSize && size <= 2.5 * skinSize;
}

/** Why a side, 0 to 3 clockwise from the top, could not be traced. */
function whyHidden({image, place}, corners, side) {
  'worklet';
  const {width, height} = CARD_MM;
  const perspective = perspectiveOf(corners);
  const inward = side === 0 || side === 3 ? INSIDE_MM : (side === 1 ? width : height) - INSIDE_MM;
  const colours = SHARES.map((share) =>
    colourAt(
      image,
      side % 2 ? onCard(perspective, inward, share * height) : onCard(perspective, share * width, inward),
    ),
  );
  const skin = colourAt(image, toPixels(place, NOSE));
  const fingers = colours.filter((colour) => skin && colour && isLike(colour, skin));
  return fingers.length >= FEWEST_SKIN ? 'cardCovered' : 'cardUnclear';
}

/**
 * What the rest of the app is told of a fit: {corners, widthPx}, or {refused} with one of 'noCard', 'cardCovered',
 * 'cardOutOfFrame', 'cardWrongShape' and 'cardUnclear'.
 */
export function cardReading(view, {corners, refused, weakSide}) {
  'worklet';
  const {image, place} = view;
  if (!refused) {
    return {corners, widthPx: widthOf(corners)};
  }
  if (refused === 'noCard') {
    return {refused: place.middle.y < HEADROOM * SPAN_CELLS * place.cellPx ? 'cardOutOfFrame' : refused};
  }
  const margin = 3 * place.cellPx;
  if (corners.some(({x, y}) => !isInside(image, x, y, margin, margin))) {
    return {refused: 'cardOutOfFrame'};
  }
  return {refused: weakSide === undefined ? refused : whyHidden(view, corners, weakSide)};
}
