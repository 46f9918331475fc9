import {drawFace} from '../../../../sample/DrawnFace';
import {renderImage} from '../../../../../tools/face/render';
import {distanceBetween} from '../../../optics/Pd';

export const UNDER_NOSE = {offset: {x: 0, y: -30}, card: {y: 72, aheadMm: 22, pitch: 0}};

/** The forehead of a drawn face that holds a card, as {image, ...truth}. */
export async function photograph(options, camera) {
  const drawing = drawFace({
    width: 560,
    height: 560,
    focalPx: 1380,
    distanceMm: 500,
    offset: {x: 0, y: 30},
    gaze: 'phone',
    card: true,
    ...options,
  });
  return {image: await renderImage(drawing, {blur: 1, noise: 3, colour: true, ...camera}), ...drawing.truth};
}

/** The worst corner's distance from the drawn one, as a share of the card's width. */
export const cornerError = (corners, card) =>
  Math.max(...corners.map((corner, index) => distanceBetween(corner, card.corners[index]))) / card.widthPx;
