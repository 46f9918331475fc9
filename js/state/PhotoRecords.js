import {RecordsError} from '../domain/records/Errors';
import {findById, photoNamesOf} from '../domain/records/Records';
import {checkedNote, storedTime} from '../domain/records/Rules';
import {discardTemporaryPhoto, keepPhoto} from '../platform/Photos';
import {newPhotoName} from './NewId';
import {checkedRecord, dropPhotos, mustFind, transaction} from './Transaction';

// The order is the same throughout: new photos, then the record, and only then are old and temporary photos removed.
// Wherever that stops, no record names a photo that is not whole.

async function keepNewPhoto(temporaryUri, claim) {
  const name = newPhotoName();
  claim(name);
  await keepPhoto(temporaryUri, name);
  return name;
}

const deleteFrom = (collection, id) =>
  transaction(async ({records, commit}) => {
    const record = findById(records[collection], id);
    if (record) {
      await commit({[collection]: {remove: [record]}});
      await dropPhotos(photoNamesOf({[collection]: [record]}));
    }
  });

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

/** Adds or edits. A side left out keeps its photo, and a `back` of null removes it. */
export const savePrescription = (draft, {front, back} = {}) =>
  transaction(async ({records, commit, claim, session}) => {
    const before = findById(records.prescriptions, draft.id);
    mustFind(records.profiles, draft.profileId);
    if (!front && !before) {
      throw new RecordsError('photoRequired');
    }

    // A double tap brings temporary photos that the first tap has stored and removed.
    const photoFor = async (uri, current) => {
      if (!uri || session.get(`source/${current}`) === uri) {
        return current;
      }
      const name = await keepNewPhoto(uri, claim);
      session.set(`source/${name}`, uri);
      return name;
    };
    const record = checkedRecord('prescriptions', {
      ...draft,
      createdAt: before?.createdAt ?? storedTime(draft.createdAt ?? Date.now()),
      reminderIds: before?.reminderIds ?? [],
      note: checkedNote(draft.note),
      frontPhotoUri: await photoFor(front, before?.frontPhotoUri),
      backPhotoUri: back === null ? null : await photoFor(back, before?.backPhotoUri ?? null),
    });
    await commit({prescriptions: {[before ? 'update' : 'add']: [record]}});

    const kept = photoNamesOf({prescriptions: [record]});
    await dropPhotos(photoNamesOf({prescriptions: before && [before]}).filter((name) => !kept.includes(name)));
    for (const uri of [front, back].filter(Boolean)) {
      await discardTemporaryPhoto(uri);
    }
    return record;
  });

export const deletePrescription = (id) => deleteFrom('prescriptions', id);

/** Writes only what differs, so that whoever watches the prescriptions is not woken in a loop. */
export const setReminderIds = (idsByPrescription) =>
  transaction(async ({records, commit}) => {
    const update = records.prescriptions
      .filter(({id, reminderIds}) => idsByPrescription[id] && String(idsByPrescription[id]) !== String(reminderIds))
      .map((record) => checkedRecord('prescriptions', {...record, reminderIds: idsByPrescription[record.id]}));
    if (update.length > 0) {
      await commit({prescriptions: {update}});
    }
  });
