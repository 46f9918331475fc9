import {findById} from '../domain/records/Records';
import {checkedNote, storedTime} from '../domain/records/Rules';
import {discardTemporaryPhoto} from '../platform/Photos';
import {deleteFrom, keepNewPhoto} from './PhotoRecords';
import {checkedRecord, mustFind, transaction} from './Transaction';

/** Saving an id that is already stored does nothing. The temporary photo is kept after a failure, for another try. */
export const saveMeasurement = (draft, temporaryPhotoUri) =>
  transaction(async ({records, commit, claim}) => {
    let record = findById(records.measurements, draft.id);
    if (!record) {
      mustFind(records.profiles, draft.profileId);
      record = checkedRecord('measurements', {
        ...draft,
        takenAt: storedTime(draft.takenAt),
        note: checkedNote(draft.note),
        photoUri: await keepNewPhoto(temporaryPhotoUri, claim),
      });
      await commit({measurements: {add: [record]}});
    }
    await discardTemporaryPhoto(temporaryPhotoUri);
    return record;
  });

export const updateMeasurement = (id, changes) =>
  transaction(({records, commit}) => {
    const before = mustFind(records.measurements, id);
    const note = checkedNote(changes.note ?? before.note);
    const profileId = mustFind(records.profiles, changes.profileId ?? before.profileId).id;
    return commit({measurements: {update: [{...before, note, profileId}]}});
  });

export const deleteMeasurement = (id) => deleteFrom('measurements', id);
