import {drawFace} from '../../../sample/DrawnFace';

const FRAME_MS = 1000 / 15;
/** A card is held at arm's length, where the iris needs more pixels. */
const CARD_POSE = {card: true, distanceMm: 450, width: 1440, height: 1920};

/** Draws the face on the canvas, and resolves to the focal length that it was drawn with. */
async function drawOn(canvas, options) {
  const {svg, width, height, truth} = drawFace(options);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  Object.assign(canvas, {width, height});
  canvas.getContext('2d', {willReadFrequently: true}).drawImage(image, 0, 0, width, height);
  return truth.focalPx;
}

/**
 * The drawn face as a feed (see ScanLoop): only its pixels and its focal length go on to the detector and the scan.
 * It watches the screen until `sample.lookFar`, as a person would, and holds up a card for `withCard`.
 */
export function openSampleFeed(currentProps) {
  const element = document.createElement('canvas');
  let shown = null;

  return {
    element,
    async nextPicture() {
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
      const {sample, withCard} = currentProps();
      const options = {gaze: sample?.lookFar ? 'far' : 'phone', ...(withCard && CARD_POSE)};
      const key = JSON.stringify(options);
      if (shown?.key !== key) {
        shown = {key, focalPx: await drawOn(element, options)};
      }
      return {width: element.width, height: element.height, focalPx: shown.focalPx};
    },
  };
}
