import {RecordsError} from '../domain/records/Errors';
import {photoNamesOf} from '../domain/records/Records';
import {checkedName, checkedSettings, storedTime} from '../domain/records/Rules';
import {newId} from './NewId';
import {checkedRecord, dropPhotos, mustFind, transaction} from './Transaction';

/** Later than every other profile's, so that they stay in the order in which they were added. */
function newProfile(name, profiles) {
  const latest = profiles.length ? Date.parse(profiles[profiles.length - 1].createdAt) : 0;
  const createdAt = new Date(Math.max(Date.now(), latest + 1)).toISOString();
  return checkedRecord('profiles', {id: newId(), name: checkedName(name), createdAt});
}

export const finishOnboarding = (firstProfileName) =>
  transaction(async ({records, commit}) => {
    if (records.profiles.length > 0) {
      return commit({settings: {onboarded: true}});
    }
    const profile = newProfile(firstProfileName, []);
    return commit({
      profiles: {add: [profile]},
      settings: {onboarded: true, activeProfileId: profile.id, starterProfileId: profile.id},
    });
  });

export const updateSettings = (changes) =>
  transaction(async ({records, commit}) => {
    if ('activeProfileId' in changes) {
      mustFind(records.profiles, changes.activeProfileId);
    }
    await commit({settings: checkedSettings(changes)});
  });

/** Resolves with the new profile. A second call with the same name, while the first is under way, joins it. */
export const addProfile =
  (name) =>
  (dispatch, getState, {session}) => {
    const key = `addProfile/${name}`;
    if (!session.has(key)) {
      const adding = transaction(async ({records, commit}) => {
        const profile = newProfile(name, records.profiles);
        await commit({profiles: {add: [profile]}});
        return profile;
      });
      session.set(
        key,
        dispatch(adding).finally(() => session.delete(key)),
      );
    }
    return session.get(key);
  };

export const renameProfile = (id, name) =>
  transaction(({records, commit}) =>
    commit({
      profiles: {update: [{...mustFind(records.profiles, id), name: checkedName(name)}]},
      settings: records.settings.starterProfileId === id && {starterProfileId: null},
    }),
  );

export const setCalibration = (id, calibration) =>
  transaction(({records, commit}) => {
    const profile = checkedRecord('profiles', {
      ...mustFind(records.profiles, id),
      calibration: calibration && {...calibration, calibratedAt: storedTime(calibration.calibratedAt)},
    });
    return commit({profiles: {update: [profile]}});
  });

/** Removes a profile with its measurements, prescriptions and photos. */
export const deleteProfile = (id) =>
  transaction(async ({records, commit}) => {
    const others = records.profiles.filter((profile) => profile.id !== id);
    if (others.length === records.profiles.length) {
      return;
    }
    if (others.length === 0) {
      throw new RecordsError('lastProfile');
    }
    const measurements = records.measurements.filter((record) => record.profileId === id);
    const prescriptions = records.prescriptions.filter((record) => record.profileId === id);
    await commit({
      profiles: {remove: [{id}]},
      measurements: {remove: measurements},
      prescriptions: {remove: prescriptions},
      settings: records.settings.activeProfileId === id && {activeProfileId: others[0].id},
    });
    await dropPhotos(photoNamesOf({measurements, prescriptions}));
  });
