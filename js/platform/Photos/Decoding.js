import {read} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {asBytes} from '../../domain/backup/FileData';
import {EXIF_HEAD_BYTES, uprightCorrection} from '../../domain/photos/Exif';
import {fitWithin, PHOTO} from '../../domain/photos/PhotoFiles';
import {decode} from '../Files';

/** Decoded pictures are large and the garbage collector is late, so each one passed to `hold` is freed at the end. */
export async function withImages(work) {
  const held = [];
  try {
    return await work(async (pending) => {
      const image = await pending;
      held.push(image);
      return image;
    });
  } finally {
    held.forEach((image) => image.dispose());
  }
}

export function shrink(image, maxSide) {
  const {width, height} = fitWithin(image, maxSide);
  return image.resizeAsync(width, height);
}

/** iOS applies the EXIF orientation when it redraws a picture. Android's decoder ignores it. */
export async function loadUpright(path, hold) {
  let image = await hold(shrink(await hold(Images.loadFromFileAsync(path)), PHOTO.maxSide));
  if (Platform.OS === 'android') {
    const {mirror, degrees} = uprightCorrection(asBytes(decode(await read(path, EXIF_HEAD_BYTES, 0, 'base64'))));
    image = mirror ? await hold(image.mirrorHorizontallyAsync()) : image;
    image = degrees ? await hold(image.rotateAsync(degrees)) : image;
  }
  return image;
}

/** A camera frame, already upright, from its JPEG data URI. The library reads only the bytes, and finds the size itself. */
export function loadFrame(dataUri) {
  const {buffer} = asBytes(decode(dataUri.slice(dataUri.indexOf(',') + 1)));
  return Images.loadFromEncodedImageDataAsync({buffer, width: 0, height: 0, imageFormat: 'jpg'});
}
