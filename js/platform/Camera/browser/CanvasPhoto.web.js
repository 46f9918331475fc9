import {holdPhoto} from '../HeldPhoto';

function toBlobUrl(canvas, quality) {
  return new Promise((resolve, reject) => {
    const finish = (blob) => (blob ? resolve(URL.createObjectURL(blob)) : reject(new Error('JPEG encoding failed.')));
    canvas.toBlob(finish, 'image/jpeg', quality);
  });
}

/** Holds a frame's ImageData. A browser may page a blob out to disk, so `inMemory` gives a data URI instead. */
export function holdCanvasPhoto(imageData, {inMemory}) {
  let pixels = imageData;
  const {width, height} = pixels;
  return holdPhoto({
    width,
    height,
    encode(quality) {
      const canvas = Object.assign(document.createElement('canvas'), {width, height});
      canvas.getContext('2d').putImageData(pixels, 0, 0);
      return inMemory ? canvas.toDataURL('image/jpeg', quality) : toBlobUrl(canvas, quality);
    },
    dispose() {
      pixels = null;
    },
  });
}
