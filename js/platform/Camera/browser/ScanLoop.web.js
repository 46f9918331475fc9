import {createEyeTracker} from '../../../domain/scan/eyes';
import {readFrame} from '../../../domain/scan/ReadFrame';
import {wantsPhoto} from '../WantsPhoto';
import {holdCanvasPhoto} from './CanvasPhoto.web';
import {chromaPlanes, frameRegion, lumaImage} from './FramePixels';

/**
 * Reads a feed until `signal` aborts. A feed is `{element, nextPicture()}`: something a canvas can draw, and a
 * promise of `{width, height, focalPx}` once it shows a new picture.
 *
 * Each picture is copied to one canvas first, so the detector, the scan and the photo all see the same pixels.
 */
export async function scanFeed({feed, detector, signal, props, onFrameSize}) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', {willReadFrequently: true});
  let tracker = null;
  let luma = null;
  let chroma = null;

  while (!signal.aborted) {
    const picture = await feed.nextPicture();
    const timeMs = performance.now();
    const {x, width, height} = frameRegion(picture.width, picture.height);
    const isNewStream = !tracker || canvas.width !== width || canvas.height !== height;
    if (isNewStream) {
      Object.assign(canvas, {width, height});
      tracker = createEyeTracker();
      luma = new Uint8Array(width * height);
      chroma = null;
      onFrameSize(width, height);
    }
    context.drawImage(feed.element, x, 0, width, height, 0, 0, width, height);
    const detection = await (isNewStream ? detector.detectStill(canvas) : detector.detect(canvas));
    if (signal.aborted) {
      return;
    }

    const {withCard, noGlasses, pupilsOnly, onReading} = props.current;
    const pixels = context.getImageData(0, 0, width, height);
    chroma = withCard ? chromaPlanes(pixels, chroma) : null;
    const reading = readFrame(tracker, {...lumaImage(pixels, luma), chroma}, detection, {
      timeMs,
      focalPx: picture.focalPx,
      withCard,
      noGlasses,
      pupilsOnly,
    });
    if (wantsPhoto(reading, props.current)) {
      reading.photo = holdCanvasPhoto(pixels, {inMemory: withCard});
    }
    onReading(reading);
  }
}
