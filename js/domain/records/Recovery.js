import {photoOf} from '../photos/PhotoFiles';
import {byCollection, COLLECTIONS, orderOf, photoNamesOf} from './Records';
import {soundSettings} from './Rules';
import {lostOwnerIds, sortOut, standInProfiles} from './Soundness';

/**
 * Checks loaded records one by one. Gives those that are sound, in order, and the `damage`: `torn` (see `readStored`)
 * and a `{part, text}` for each other fault. After any damage there is a profile for every record, and at least one.
 */
export function recover(loaded, torn, {standInName, newId}) {
  const damage = [...torn];
  const records = byCollection((part) => {
    const {sound, damaged} = sortOut(part, loaded[part]);
    damaged.forEach((record) => damage.push({part, text: JSON.stringify(record)}));
    return sound;
  });
  const settings = soundSettings(loaded.settings);

  const standInIds = lostOwnerIds(records);
  if (standInIds.length > 0) {
    damage.push({part: 'profiles', text: null});
  }
  if (damage.length > 0) {
    settings.onboarded = true;
    if (records.profiles.length + standInIds.length === 0) {
      settings.starterProfileId = newId();
      standInIds.push(settings.starterProfileId);
    }
    records.profiles.push(...standInProfiles(standInIds, records.profiles, standInName));
    if (!records.profiles.some(({id}) => id === settings.activeProfileId)) {
      settings.activeProfileId = records.profiles[0].id;
    }
  }
  COLLECTIONS.forEach((name) => records[name].sort(orderOf(name)));
  return {records: {settings, ...records}, damage};
}

export function unusedFiles(files, records) {
  const inUse = new Set(photoNamesOf(records));
  return files.filter((file) => !inUse.has(photoOf(file)));
}
