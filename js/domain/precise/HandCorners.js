import {CARD_MM} from './Card';
import {distanceBetween} from '../optics/Pd';

/** Clockwise from the picture's top left. */
export const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

const TYPICAL_PD_MM = 60;
const TYPICAL_ABOVE_MM = 18;
/** The room round the eyes in which a card can lie, in distances between the pupils. */
const ROOM = {aside: 1.2, above: 1.75, below: 0.2};

/** Where a card usually lies above these pupils: a first guess, for the user to correct. */
export function guessCorners({rightPupil, leftPupil}) {
  const [dx, dy] = [leftPupil.x - rightPupil.x, leftPupil.y - rightPupil.y].map((px) => px / TYPICAL_PD_MM);
  const [half, top] = [CARD_MM.width / 2, TYPICAL_ABOVE_MM + CARD_MM.height];
  const at = (aside, above) => ({
    x: (rightPupil.x + leftPupil.x) / 2 + aside * dx + above * dy,
    y: (rightPupil.y + leftPupil.y) / 2 + aside * dy - above * dx,
  });
  return [at(-half, top), at(half, top), at(half, TYPICAL_ABOVE_MM), at(-half, TYPICAL_ABOVE_MM)];
}

/** The part of a sweep's photo that shows the eyes and wherever the card may be. */
export function cardRegionOf({rightPupil, leftPupil, photo}) {
  const span = distanceBetween(rightPupil, leftPupil);
  const [middleX, middleY] = [(rightPupil.x + leftPupil.x) / 2, (rightPupil.y + leftPupil.y) / 2];
  const [x, y] = [Math.max(0, middleX - ROOM.aside * span), Math.max(0, middleY - ROOM.above * span)];
  return {
    x,
    y,
    width: Math.min(photo.width, middleX + ROOM.aside * span) - x,
    height: Math.min(photo.height, middleY + ROOM.below * span) - y,
  };
}
