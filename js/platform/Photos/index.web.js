import {createStore, delMany, entries, get, keys, set, setMany} from 'idb-keyval';
import {
  cropInPixels,
  filesToShow,
  fitWithin,
  PHOTO,
  PHOTO_DATABASE,
  THUMBNAIL,
  thumbnailOf,
} from '../../domain/photos/PhotoFiles';
import {drawJpeg, toDataUri} from './CanvasJpeg.web';

const JPEG = 'image/jpeg';
const photos = createStore(PHOTO_DATABASE.name, PHOTO_DATABASE.store);

/** Decoding applies the EXIF orientation. */
async function withBitmap(blob, work) {
  const bitmap = await createImageBitmap(blob);
  try {
    return await work(bitmap);
  } finally {
    bitmap.close();
  }
}

async function toJpeg(bitmap, {maxSide, quality, crop}) {
  const part = cropInPixels(bitmap, crop);
  const {width, height} = fitWithin(part, maxSide);
  const blob = await drawJpeg({width, height, quality: quality / 100}, (context) =>
    context.drawImage(bitmap, part.x, part.y, part.width, part.height, 0, 0, width, height),
  );
  return {blob, width, height};
}

/**
 * Stores a picture, or only its `crop` in fractions, and a thumbnail under a name. Both are encoded anew from pixels,
 * so no metadata survives.
 */
export async function keepPhoto(temporaryUri, name, crop) {
  const source = await (await fetch(temporaryUri)).blob();
  const [photo, thumbnail] = await withBitmap(source, (bitmap) =>
    Promise.all([PHOTO, THUMBNAIL].map((size) => toJpeg(bitmap, {...size, crop}))),
  );
  await setMany(
    [
      [name, photo.blob],
      [thumbnailOf(name), thumbnail.blob],
    ],
    photos,
  );
}

/** Makes a stored photo's thumbnail again. */
export async function makeThumbnail(name) {
  const {blob} = await withBitmap(await get(name, photos), (bitmap) => toJpeg(bitmap, THUMBNAIL));
  await set(thumbnailOf(name), blob, photos);
}

async function readablePicture(file) {
  const blob = await get(file, photos);
  return blob && withBitmap(blob, () => blob).catch(() => null);
}

/** Whether a stored file is there and can be decoded. */
export const isReadablePicture = (file) => readablePicture(file).then(Boolean, () => false);

/**
 * A URI to show a stored photo with, or null when it is missing or unreadable. Unlike a blob URL, a data URI needs no
 * release.
 */
export async function photoSource(name, {thumbnail = false} = {}) {
  for (const file of filesToShow(name, thumbnail)) {
    const blob = await readablePicture(file);
    if (blob) {
      return toDataUri(blob);
    }
  }
  return null;
}

/** A stored photo as a JPEG to embed, or null when it is missing. `crop` is in fractions of the photo. */
export async function readPhotoDataUri(name, {maxSide = PHOTO.maxSide, crop} = {}) {
  const stored = name && (await get(name, photos));
  if (!stored) {
    return null;
  }
  const {blob, width, height} = await withBitmap(stored, (bitmap) => toJpeg(bitmap, {...PHOTO, maxSide, crop}));
  return {uri: await toDataUri(blob), width, height};
}

export async function discardTemporaryPhoto(uri) {
  URL.revokeObjectURL(uri);
}

/** Temporary photos are blob URLs, which end with their page. */
export async function sweepTemporaryFiles() {}

export async function hasPhotoFile(file) {
  return Boolean(await get(file, photos));
}

export function listPhotoFiles() {
  return keys(photos);
}

/** A Map of each file's name to its size in bytes. A stored blob is only a handle until it is read. */
export async function listPhotoSizes() {
  return new Map((await entries(photos)).map(([name, blob]) => [name, blob.size]));
}

export async function readPhotoFile(file) {
  return new Uint8Array(await (await get(file, photos)).arrayBuffer());
}

export function writePhotoFile(file, bytes) {
  return set(file, new Blob([bytes], {type: JPEG}), photos);
}

export function removePhotoFiles(files) {
  return delMany(files, photos);
}
