import {distanceBetween} from '../optics/Pd';

/** Clockwise from the picture's top left. */
export const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'];

// In distances between the pupils.
/** Too low for its width to be any card, so that corners left near where they started are refused. */
const FIRST_BOX = {aside: 0.55, top: 0.95, bottom: 0.55};
/** The room round the eyes in which a card can lie. */
const ROOM = {aside: 1.2, above: 1.75, below: 0.2};

/** Where the corners start, on the forehead above these pupils, for the user to pull out to the card's. */
export function guessCorners({rightPupil, leftPupil}) {
  const [dx, dy] = [leftPupil.x - rightPupil.x, leftPupil.y - rightPupil.y];
  const at = (aside, above) => ({
    x: (rightPupil.x + leftPupil.x) / 2 + aside * dx + above * dy,
    y: (rightPupil.y + leftPupil.y) / 2 + aside * dy - above * dx,
  });
  const {aside, top, bottom} = FIRST_BOX;
  return [at(-aside, top), at(aside, top), at(aside, bottom), at(-aside, bottom)];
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
