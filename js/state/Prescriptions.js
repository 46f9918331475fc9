import {editsAfterDeleting} from '../domain/prescription/Renewal';
import {withEdits} from '../domain/records/Edits';
import {RecordsError} from '../domain/records/Errors';
import {findById, photoNamesOf} from '../domain/records/Records';
import {checkedNote, storedTime} from '../domain/records/Rules';
import {discardTemporaryPhoto} from '../platform/Photos';
import {deleteFrom, keepNewPhoto} from './PhotoRecords';
import {checkedRecord, dropPhotos, mustFind, transaction} from './Transaction';

/**
 * Adds or edits; `base` is the record as the editor opened it. A side left out keeps its photo, and a `back` of null
 * removes it.
 */
export const savePrescription = (draft, {front, back} = {}, base) =>
  transaction(async ({records, commit, claim, session}) => {
    const before = (base ? mustFind : findById)(records.prescriptions, draft.id);
    const edited = before ? withEdits(before, draft, base) : draft;
    mustFind(records.profiles, edited.profileId);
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
      ...edited,
      createdAt: before?.createdAt ?? storedTime(draft.createdAt ?? Date.now()),
      reminderIds: before?.reminderIds ?? [],
      note: checkedNote(edited.note),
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

/** A replaced prescription stays in the Vault, with no reminders and no warning. */
export const setReplaced = (id, replaced) =>
  transaction(({records, commit}) =>
    commit({prescriptions: {update: [{...mustFind(records.prescriptions, id), replaced}]}}),
  );

/** Marks the prescription `id` replaced, until its renewal is deleted. */
export const replacePrescription = (id, renewalId) =>
  transaction(({records, commit}) => {
    const [old, renewal] = [id, renewalId].map((one) => mustFind(records.prescriptions, one));
    return commit({
      prescriptions: {
        update: [
          {...old, replaced: true},
          {...renewal, replacesId: id},
        ],
      },
    });
  });

export const deletePrescription = (id) => deleteFrom('prescriptions', id, editsAfterDeleting);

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
