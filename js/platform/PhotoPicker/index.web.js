import {PHOTO} from '../../domain/photos/PhotoFiles';
import {photoRefusal} from '../../domain/prescription/PhotoRules';

export const openCameraSettings = async () => {};

function chooseFile(source) {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  return new Promise((resolve) => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function cut(bitmap, {left, top, right, bottom}) {
  const [width, height] = [(right - left) * bitmap.width, (bottom - top) * bitmap.height];
  const scale = Math.min(1, PHOTO.maxSide / Math.max(width, height));
  const canvas = new OffscreenCanvas(Math.ceil(width * scale), Math.ceil(height * scale));
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would put black behind a scan's black text.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, left * bitmap.width, top * bitmap.height, width, height, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({type: 'image/jpeg', quality: 0.95}));
}

/** The browser has no cropper: `chooseArea({uri, width, height})` gives the edges to keep as shares, or null. */
export async function pickPhoto(source, {chooseArea}) {
  const file = await chooseFile(source);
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
