import {drawJpeg, toDataUri} from '../../Photos/CanvasJpeg.web';
import {holdPhoto} from '../HeldPhoto';

/** Holds a frame's ImageData. A browser may page a blob out to disk, so `inMemory` gives a data URI instead. */
export function holdCanvasPhoto(imageData, {inMemory}) {
  let pixels = imageData;
  const {width, height} = pixels;
  return holdPhoto({
    width,
    height,
    async encode(quality) {
      const jpeg = await drawJpeg({width, height, quality}, (context) => context.putImageData(pixels, 0, 0));
      return inMemory ? toDataUri(jpeg) : URL.createObjectURL(jpeg);
    },
    dispose() {
      pixels = null;
    },
  });
}
