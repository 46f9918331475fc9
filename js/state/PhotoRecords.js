import {findById, photoNamesOf} from '../domain/records/Records';
import {keepPhoto} from '../platform/Photos';
import {newPhotoName} from './NewId';
import {dropPhotos, transaction} from './Transaction';

// The order is the same throughout: new photos, then the record, and only then are old and temporary photos removed.
// Wherever that stops, no record names a photo that is not whole.

export async function keepNewPhoto(temporaryUri, claim) {
  const name = newPhotoName();
  claim(name);
  await keepPhoto(temporaryUri, name);
  return name;
}

export const deleteFrom = (collection, id) =>
  transaction(async ({records, commit}) => {
    const record = findById(records[collection], id);
    if (record) {
      await commit({[collection]: {remove: [record]}});
      await dropPhotos(photoNamesOf({[collection]: [record]}));
    }
  });
