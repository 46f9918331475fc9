import {encode as toBase64} from '../../Files';
import {holdPhoto} from '../HeldPhoto';

/** Holds a frame's native image. With `inMemory` its JPEG never touches the disk. */
export function holdFramePhoto(image, {inMemory}) {
  return holdPhoto({
    width: image.width,
    height: image.height,
    async encode(quality) {
      const percent = Math.round(quality * 100);
      if (!inMemory) {
        return `file://${await image.saveToTemporaryFileAsync('jpg', percent)}`;
      }
      const {buffer} = await image.toEncodedImageDataAsync('jpg', percent);
      return `data:image/jpeg;base64,${toBase64(new Uint8Array(buffer))}`;
    },
    dispose: () => image.dispose(),
  });
}
