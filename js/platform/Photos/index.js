import {DocumentDirectoryPath, exists, mkdir, readDir, readdir, readFile, writeFile} from '@dr.pogodin/react-native-fs';
import {Images} from 'react-native-nitro-image';
import {cropInPixels, filesToShow, PHOTO, THUMBNAIL, thumbnailOf} from '../../domain/photos/PhotoFiles';
import {decode, encode, pathOf, removeIfPresent} from '../Files';
import {loadFrame, loadUpright, shrink, withImages} from './Decoding';

export {sweepTemporaryFiles} from './TemporaryFiles';

const folder = () => `${DocumentDirectoryPath}/photos`;
const pathTo = (file) => `${folder()}/${file}`;
const isInMemory = (uri) => uri.startsWith('data:');
const makeFolder = () => mkdir(folder(), {NSURLIsExcludedFromBackupKey: true});

async function saveThumbnail(photo, name, hold) {
  const thumbnail = await hold(shrink(photo, THUMBNAIL.maxSide));
  await thumbnail.saveToFileAsync(pathTo(thumbnailOf(name)), 'jpg', THUMBNAIL.quality);
}

function cropped(photo, crop) {
  const {x, y, width, height} = cropInPixels(photo, crop);
  return photo.cropAsync(x, y, x + width, y + height);
}

/**
 * Stores a picture, or only its `crop` in fractions, and a thumbnail under a name. Both are encoded anew from pixels,
 * so no metadata survives.
 */
export function keepPhoto(temporaryUri, name, crop) {
  return withImages(async (hold) => {
    await makeFolder();
    const whole = await (isInMemory(temporaryUri)
      ? hold(loadFrame(temporaryUri))
      : loadUpright(pathOf(temporaryUri), hold));
    const photo = crop ? await hold(cropped(whole, crop)) : whole;
    await photo.saveToFileAsync(pathTo(name), 'jpg', PHOTO.quality);
    await saveThumbnail(photo, name, hold);
  });
}

/** Makes a stored photo's thumbnail again. */
export function makeThumbnail(name) {
  return withImages(async (hold) => saveThumbnail(await hold(Images.loadFromFileAsync(pathTo(name))), name, hold));
}

/** Whether a stored file is there and can be decoded. */
export function isReadablePicture(file) {
  return withImages((hold) => hold(Images.loadFromFileAsync(pathTo(file)))).then(Boolean, () => false);
}

/** A URI to show a stored photo with, or null when it is missing or unreadable. */
export async function photoSource(name, {thumbnail = false} = {}) {
  for (const file of filesToShow(name, thumbnail)) {
    if (await isReadablePicture(file)) {
      return `file://${pathTo(file)}`;
    }
  }
  return null;
}

/** A stored photo as a JPEG to embed, or null when it is missing. `crop` is in fractions of the photo. */
export async function readPhotoDataUri(name, {maxSide = PHOTO.maxSide, crop} = {}) {
  if (!name || !(await hasPhotoFile(name))) {
    return null;
  }
  return withImages(async (hold) => {
    const photo = await hold(Images.loadFromFileAsync(pathTo(name)));
    const part = await hold(shrink(await hold(cropped(photo, crop)), maxSide));
    const {buffer} = await part.toEncodedImageDataAsync('jpg', PHOTO.quality);
    const uri = `data:image/jpeg;base64,${encode(new Uint8Array(buffer))}`;
    return {uri, width: part.width, height: part.height};
  });
}

/** Never rejects: whatever cannot be removed now goes at the next launch. */
export async function discardTemporaryPhoto(uri) {
  if (uri && !isInMemory(uri)) {
    await removeIfPresent(pathOf(uri)).catch(() => {});
  }
}

export function hasPhotoFile(file) {
  return exists(pathTo(file));
}

export async function listPhotoFiles() {
  return (await exists(folder())) ? readdir(folder()) : [];
}

/** A Map of each file's name to its size in bytes. */
export async function listPhotoSizes() {
  const items = (await exists(folder())) ? await readDir(folder()) : [];
  return new Map(items.map(({name, size}) => [name, Number(size)]));
}

export async function readPhotoFile(file) {
  return decode(await readFile(pathTo(file), 'base64'));
}

export async function writePhotoFile(file, data) {
  await makeFolder();
  await writeFile(pathTo(file), encode(data), 'base64');
}

export async function removePhotoFiles(files) {
  for (const file of files) {
    await removeIfPresent(pathTo(file));
  }
}
