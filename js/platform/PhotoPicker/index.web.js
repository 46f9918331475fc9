import {PHOTO} from '../../domain/photos/PhotoFiles';
import {photoRefusal} from '../../domain/prescription/PhotoRules';
import {chooseFile} from '../Files/ChooseFile.web';
import {drawJpeg} from '../Photos/CanvasJpeg.web';

export const openCameraSettings = async () => {};

async function cut(bitmap, {left, top, right, bottom}) {
  const [width, height] = [(right - left) * bitmap.width, (bottom - top) * bitmap.height];
  const scale = Math.min(1, PHOTO.maxSide / Math.max(width, height));
  const size = {width: Math.ceil(width * scale), height: Math.ceil(height * scale)};
  const jpeg = await drawJpeg({...size, quality: 0.95}, (context) =>
    context.drawImage(bitmap, left * bitmap.width, top * bitmap.height, width, height, 0, 0, size.width, size.height),
  );
  return URL.createObjectURL(jpeg);
}

/** The browser has no cropper: `chooseArea({uri, width, height})` gives the edges to keep as shares, or null. */
export async function pickPhoto(source, {chooseArea}) {
  const file = await chooseFile({accept: 'image/*', fromCamera: source === 'camera'});
  if (!file) {
    return {};
  }
  const tooLarge = photoRefusal({bytes: file.size}) === 'tooLarge';
  const bitmap = tooLarge ? null : await createImageBitmap(file).catch(() => null);
  const refused = photoRefusal({bytes: file.size, width: bitmap?.width, height: bitmap?.height});
  if (refused) {
    return {refused};
  }
  const uri = URL.createObjectURL(file);
  try {
    const area = await chooseArea({uri, width: bitmap.width, height: bitmap.height});
    return area ? {uri: await cut(bitmap, area)} : {};
  } finally {
    URL.revokeObjectURL(uri);
    bitmap.close();
  }
}
