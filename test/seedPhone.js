import {filesOf} from '../js/domain/photos/PhotoFiles';
import {photoNamesOf} from '../js/domain/records/Records';
import {DATABASE_NAME} from '../js/domain/records/StoredFormat';
import {appFolders, databaseValues, disk, putFile} from './fakeDisk';
import {makeJpeg} from './fakeJpeg';
import {storedEntries} from './records';

let temporaryCount = 0;

export const photoPath = (file) => `${appFolders().documents}/photos/${file}`;

/**
 * Puts `{profiles, measurements, prescriptions, settings}` on the fake phone, for the next `openStore` to find.
 * Each photo gets its files unless `photos` is false. Call `resetDisk` first for a new phone.
 */
export function seedPhone({photos = true, ...records} = {}) {
  Object.entries(storedEntries(records)).forEach(([key, value]) => databaseValues(DATABASE_NAME).set(key, value));
  const jpeg = makeJpeg();
  for (const file of photos ? photoNamesOf(records).flatMap(filesOf) : []) {
    putFile(photoPath(file), jpeg);
  }
}

/** The URI of a new temporary photo, as the camera or the cropper leaves one. The options are `makeJpeg`'s. */
export function temporaryPhoto(options) {
  return putFile(`${appFolders().temporary}/photo-${++temporaryCount}.jpg`, makeJpeg(options));
}

/** The names of the files in the private photo folder, thumbnails included. */
export function storedPhotoFiles() {
  const folder = photoPath('');
  return [...disk.files.keys()]
    .filter((path) => path.startsWith(folder))
    .map((path) => path.slice(folder.length))
    .sort();
}
