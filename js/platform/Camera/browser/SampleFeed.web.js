import {clamp} from '../../../domain/numbers/Numbers';
import {drawFace} from '../../../sample/DrawnFace';
import {SWEEP_MM, WITH_CARD} from '../../../sample/Sweep';

const FRAME_MS = 1000 / 15;
/** How far the phone moves between two frames of the card's sweep. */
const STRIDE_MM = 20;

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
 * It watches the screen until `sample.lookFar`, as a person would, and for `withCard` holds one up at the distance of
 * `sample.step`. For `withFrame` it wears glasses.
 */
export function openSampleFeed(currentProps) {
  const element = document.createElement('canvas');
  let shown = null;
  let distanceMm = SWEEP_MM.near;

  return {
    element,
    async nextPicture() {
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
      const {sample, withCard, withFrame} = currentProps();
      distanceMm += withCard && sample ? clamp(SWEEP_MM[sample.step] - distanceMm, -STRIDE_MM, STRIDE_MM) : 0;
      const options = {
        gaze: sample?.lookFar ? 'far' : 'phone',
        frame: withFrame,
        ...(withCard && {...WITH_CARD, distanceMm}),
      };
      const key = JSON.stringify(options);
      if (shown?.key !== key) {
        shown = {key, focalPx: await drawOn(element, options)};
      }
      return {width: element.width, height: element.height, focalPx: shown.focalPx};
    },
  };
}
