import {PHOTO} from '../../domain/photos/PhotoFiles';
import {photoRefusal, WHOLE_AREA} from '../../domain/prescription/PhotoRules';
import {chooseFile} from '../Files/ChooseFile.web';
import {photoSource} from '../Photos';
import {drawJpeg, pictureSize} from '../Photos/CanvasJpeg.web';

export {pickPdf} from './PickPdf.web';

export const openAppSettings = async () => {};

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
  const refused = photoRefusal({bytes: file.size, ...(await pictureSize(file))});
  const bitmap = refused ? null : await createImageBitmap(file).catch(() => null);
  if (!bitmap) {
    return {refused: refused ?? 'notImage'};
  }
  // A small copy is shown, so that a large photo is decoded only once.
  const uri = await cut(bitmap, WHOLE_AREA);
  try {
    const area = await chooseArea({uri, width: bitmap.width, height: bitmap.height});
    return area ? {uri: await cut(bitmap, area)} : {};
  } finally {
    URL.revokeObjectURL(uri);
    bitmap.close();
  }
}

/** A temporary copy of a saved (`{name}`) or temporary (`{uri}`) photo, a quarter turn clockwise. */
export async function turnPhoto({uri, name}) {
  const response = await fetch(uri ?? (await photoSource(name)));
  const bitmap = await createImageBitmap(await response.blob());
  const jpeg = await drawJpeg({width: bitmap.height, height: bitmap.width, quality: 0.95}, (context) => {
    context.rotate(Math.PI / 2);
    context.drawImage(bitmap, 0, -bitmap.height);
  });
  bitmap.close();
  return {uri: URL.createObjectURL(jpeg)};
}
