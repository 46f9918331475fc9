import {dayOf} from '../domain/calendar/Days';
import {withEdits} from '../domain/records/Edits';
import {RecordsError} from '../domain/records/Errors';
import {byCollection, photoNamesOf, recordsOf} from '../domain/records/Records';
import {checkedBirthDate, checkedFullName, checkedName, checkedSettings, storedTime} from '../domain/records/Rules';
import {forgetDamaged} from './DamagedData';
import {newId} from './NewId';
import {commitRemoval} from './PhotoRecords';
import {checkedRecord, dropPhotos, mustFind, transaction} from './Transaction';

/** Only the details that are given. */
function checkedDetails({fullName, birthDate}) {
  return {
    ...(fullName !== undefined && {fullName: checkedFullName(fullName)}),
    ...(birthDate !== undefined && {birthDate: checkedBirthDate(birthDate, dayOf(Date.now()))}),
  };
}

function newProfile(name, profiles, details = {}) {
  // Later than every other profile's, so that they stay in the order in which they were added.
  const latest = profiles.length ? Date.parse(profiles[profiles.length - 1].createdAt) : 0;
  const createdAt = new Date(Math.max(Date.now(), latest + 1)).toISOString();
  const profile = {id: newId(), name: checkedName(name, profiles), createdAt, ...checkedDetails(details)};
  return checkedRecord('profiles', profile);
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
  (name, details) =>
  (dispatch, getState, {session}) => {
    const key = `addProfile/${name}`;
    if (!session.has(key)) {
      const adding = transaction(async ({records, commit}) => {
        const profile = newProfile(name, records.profiles, details);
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

/** Changes any of `{name, fullName, birthDate}`. `base` is the profile as the editor opened it: see `withEdits`. */
export const editProfile = (id, {name, ...details}, base) =>
  transaction(({records, commit}) => {
    const before = mustFind(records.profiles, id);
    const profile = withEdits(before, {name: name?.trim(), ...checkedDetails(details)}, base);
    // Format 1 let two profiles share a name, so only a new name is held to the rules.
    if (profile.name !== before.name) {
      checkedName(
        profile.name,
        records.profiles.filter((other) => other !== before),
      );
    }
    return commit({
      profiles: {update: [checkedRecord('profiles', profile)]},
      settings: records.settings.starterProfileId === id && {starterProfileId: null},
    });
  });

export const renameProfile = (id, name) => editProfile(id, {name});

export const setCalibration = (id, calibration) =>
  transaction(({records, commit}) => {
    const profile = checkedRecord('profiles', {
      ...mustFind(records.profiles, id),
      calibration: calibration && {...calibration, calibratedAt: storedTime(calibration.calibratedAt)},
    });
    return commit({profiles: {update: [profile]}});
  });

/** Removes a profile with its measurements, prescriptions and photos. Resolves with the ids of all that went. */
export const deleteProfile = (id) =>
  transaction(async ({records, commit}) => {
    const others = records.profiles.filter((profile) => profile.id !== id);
    if (others.length === records.profiles.length) {
      return [];
    }
    if (others.length === 0) {
      throw new RecordsError('lastProfile');
    }
    const own = recordsOf(records, id);
    await commitRemoval(commit, {
      ...byCollection((name) => ({remove: own[name]})),
      settings: records.settings.activeProfileId === id && {activeProfileId: others[0].id},
    });
    await dropPhotos(photoNamesOf(own));
    const ids = Object.values(own).flatMap((list) => list.map((record) => record.id));
    await forgetDamaged(ids, records);
    return ids;
  });
