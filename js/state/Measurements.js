import {wasCalibratedBy} from '../domain/optics/Calibration';
import {recomputed} from '../domain/optics/Recompute';
import {lacksOwnScale} from '../domain/optics/ScaleMethods';
import {isPrecise} from '../domain/optics/TotalSource';
import {timeOfTypedPd} from '../domain/optics/TypedPdTime';
import {withEdits} from '../domain/records/Edits';
import {RecordsError} from '../domain/records/Errors';
import {findById} from '../domain/records/Records';
import {checkedNote, storedTime} from '../domain/records/Rules';
import {discardTemporaryPhoto} from '../platform/Photos';
import {newId} from './NewId';
import {deleteFrom, keepNewPhoto} from './PhotoRecords';
import {checkedRecord, mustFind, transaction} from './Transaction';

/** To call a PD wrong was to judge that value for that person. */
const withMarkChecked = (after, before) => ({
  ...after,
  markedWrong: Boolean(before?.markedWrong) && after.farPdMm === before.farPdMm && after.profileId === before.profileId,
});

/**
 * Stores a scan with its photo, or only the `crop` of it, and any `calibration` for its person: all of them, or none.
 * Saving an id that is already stored does nothing. The temporary photo is kept after a failure, for another try.
 */
export const saveMeasurement = (draft, temporaryPhotoUri, {calibration, crop} = {}) =>
  transaction(async ({records, commit, claim}) => {
    let record = findById(records.measurements, draft.id);
    if (!record) {
      const profile = mustFind(records.profiles, draft.profileId);
      record = checkedRecord('measurements', {
        ...draft,
        takenAt: storedTime(draft.takenAt),
        note: checkedNote(draft.note),
        photoUri: await keepNewPhoto(temporaryPhotoUri, claim, crop),
      });
      await commit({
        measurements: {add: [record]},
        ...(calibration && {profiles: {update: [checkedRecord('profiles', {...profile, calibration})]}}),
      });
    }
    await discardTemporaryPhoto(temporaryPhotoUri);
    return record;
  });

/**
 * Adds a PD from an optician's paper, or edits the one with this `id`; `base` is that record as its form opened it.
 * Resolves with the record.
 */
export const saveTypedPd = ({id = newId(), ...typed}, base) =>
  transaction(async ({records, commit}) => {
    const before = (base ? mustFind : findById)(records.measurements, id);
    const edited = before ? withEdits(before, typed, base) : typed;
    mustFind(records.profiles, edited.profileId);
    const keepsDay = before?.measuredOn === edited.measuredOn;
    const record = checkedRecord('measurements', {
      ...withMarkChecked(edited, before),
      id,
      source: 'optician',
      takenAt: keepsDay ? before.takenAt : storedTime(timeOfTypedPd(edited, Date.now(), records.measurements)),
      note: checkedNote(edited.note),
    });
    await commit({measurements: {[before ? 'update' : 'add']: [record]}});
    return record;
  });

/** A record that changes owner was of another face, and so was the iris that it gave. That iris goes with it. */
function profilesAfterMove(profiles, before, after) {
  const [from, to] = [before, after].map(({profileId}) => mustFind(profiles, profileId));
  if (from === to || !wasCalibratedBy(from, before)) {
    return [];
  }
  const takesIris = isPrecise(before) && lacksOwnScale(to);
  return [{...from, calibration: null}, ...(takesIris ? [{...to, calibration: from.calibration}] : [])];
}

/**
 * Changes any of `note`, `gaze` and `profileId`. A scan given a profile is worked out again on that person's scale.
 * `base` is the record as it was when the note was first typed over.
 */
export const updateMeasurement = (id, {note, gaze, profileId}, base) =>
  transaction(({records, commit}) => {
    const before = mustFind(records.measurements, id);
    const after = recomputed(before, {gaze, profile: profileId && mustFind(records.profiles, profileId)});
    if (!after) {
      throw new RecordsError('invalid');
    }
    return commit({
      profiles: {update: profilesAfterMove(records.profiles, before, after)},
      measurements: {
        update: [{...withMarkChecked(after, before), note: checkedNote(withEdits(before, {note}, base).note)}],
      },
    });
  });

export const deleteMeasurement = (id) => deleteFrom('measurements', id);
