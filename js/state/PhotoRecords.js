import {filesOf} from '../domain/photos/PhotoFiles';
import {RecordsError} from '../domain/records/Errors';
import {findById, photoNamesOf} from '../domain/records/Records';
import {keepPhoto, readPhotoFile, writePhotoFile} from '../platform/Photos';
import {newPhotoName} from './NewId';
import {dropPhotos, mustFind, transaction} from './Transaction';

// The order is the same throughout: new photos, then the record, and only then are old and temporary photos removed.
// Wherever that stops, no record names a photo that is not whole.

const LAST_DELETED = 'lastDeleted';

export async function keepNewPhoto(temporaryUri, claim) {
  const name = newPhotoName();
  claim(name);
  await keepPhoto(temporaryUri, name);
  return name;
}

/** By name, the contents of those files that can be read. */
async function readFiles(files) {
  const contents = new Map();
  for (const file of files) {
    await readPhotoFile(file).then(
      (data) => contents.set(file, data),
      () => {},
    );
  }
  return contents;
}

/** The photos leave the disk at once. For Undo they stay in memory, until the next delete or the app's end. */
export const deleteFrom = (collection, id) =>
  transaction(async ({records, commit, session}) => {
    const record = findById(records[collection], id);
    if (record) {
      const photos = photoNamesOf({[collection]: [record]});
      const files = await readFiles(photos.flatMap(filesOf));
      await commit({[collection]: {remove: [record]}});
      session.set(LAST_DELETED, {collection, record, photos, files});
      await dropPhotos(photos);
    }
  });

/** Puts back the measurement or prescription that was deleted last. Any other id is refused as 'notFound'. */
export const undoDelete = (id) =>
  transaction(async ({records, commit, claim, session}) => {
    const {collection, record, photos, files} = session.get(LAST_DELETED) ?? {};
    if (record?.id !== id) {
      throw new RecordsError('notFound');
    }
    if (!findById(records[collection], id)) {
      mustFind(records.profiles, record.profileId);
      photos.forEach(claim);
      for (const [file, data] of files) {
        await writePhotoFile(file, data);
      }
      await commit({[collection]: {add: [record]}});
    }
  });
