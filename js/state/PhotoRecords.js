import {filesOf, photoOf} from '../domain/photos/PhotoFiles';
import {RecordsError} from '../domain/records/Errors';
import {findById, photoNamesOf} from '../domain/records/Records';
import {keepPhoto, listPhotoFiles, readPhotoFile, removePhotoFiles, writePhotoFile} from '../platform/Photos';
import {forgetDamaged} from './DamagedData';
import {newPhotoName} from './NewId';
import {dropPhotos, mustFind, transaction, withCode} from './Transaction';

// The order is the same throughout: new photos, then the record, and only then are old and temporary photos removed.
// Wherever that stops, no record names a photo that is not whole.

const LAST_DELETED = 'lastDeleted';
const THUMBNAILS_FOR_ROOM = 50;

export async function keepNewPhoto(temporaryUri, claim, crop) {
  const name = newPhotoName();
  claim(name);
  await keepPhoto(temporaryUri, name, crop);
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

/**
 * Commits a change that removes records. That too needs room on the disk, so on a full one it tries again without some
 * thumbnails, which the next launch makes anew.
 */
export async function commitRemoval(commit, change) {
  try {
    await commit(change);
  } catch (error) {
    const coded = await withCode(error);
    if (coded.code !== 'diskFull') {
      throw coded;
    }
    const thumbnails = (await listPhotoFiles()).filter((file) => file !== photoOf(file));
    await removePhotoFiles(thumbnails.slice(0, THUMBNAILS_FOR_ROOM));
    await commit(change);
  }
}

/** The records that these edits, each `{id, ...fields}`, lead to. One whose record has gone is left out. */
const edited = (list, edits) =>
  edits.filter(({id}) => findById(list, id)).map((edit) => ({...findById(list, edit.id), ...edit}));

const opposite = (list, edit) =>
  Object.fromEntries(Object.keys(edit).map((field) => [field, findById(list, edit.id)[field]]));

/**
 * The photos leave the disk at once. For Undo they stay in memory, until the next delete or the app's end.
 * `editsAfter(record, list)` gives what the delete changes in other records, which Undo changes back.
 */
export const deleteFrom = (collection, id, editsAfter = () => []) =>
  transaction(async ({records, commit, session}) => {
    const list = records[collection];
    const record = findById(list, id);
    if (record) {
      const photos = photoNamesOf({[collection]: [record]});
      const files = await readFiles(photos.flatMap(filesOf));
      const edits = editsAfter(record, list);
      await commitRemoval(commit, {[collection]: {remove: [record], update: edited(list, edits)}});
      session.set(LAST_DELETED, {collection, record, photos, files, edits: edits.map((edit) => opposite(list, edit))});
      await dropPhotos(photos);
      await forgetDamaged([id], records);
    }
  });

/** Puts back the measurement or prescription that was deleted last. Any other id is refused as 'notFound'. */
export const undoDelete = (id) =>
  transaction(async ({records, commit, claim, session}) => {
    const {collection, record, photos, files, edits} = session.get(LAST_DELETED) ?? {};
    if (record?.id !== id) {
      throw new RecordsError('notFound');
    }
    if (!findById(records[collection], id)) {
      mustFind(records.profiles, record.profileId);
      photos.forEach(claim);
      for (const [file, data] of files) {
        await writePhotoFile(file, data);
      }
      await commit({[collection]: {add: [record], update: edited(records[collection], edits)}});
    }
  });
