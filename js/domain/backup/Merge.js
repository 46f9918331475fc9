import {filesOf} from '../photos/PhotoFiles';
import {createNamer} from '../records/Names';
import {PHOTO_FIELDS, photoNamesOf} from '../records/Records';

const byId = (list) => new Map(list.map((record) => [record.id, record]));
const ownedRecords = (records) => [...records.measurements, ...records.prescriptions];

/** The profile that onboarding made, if it is still as onboarding left it and the backup has others to offer. */
function unusedStarter(local, backup, newProfiles) {
  const starter = byId(local.profiles).get(local.settings.starterProfileId);
  const isUnused =
    starter &&
    !starter.calibration &&
    !byId(backup.profiles).has(starter.id) &&
    !ownedRecords(local).some((record) => record.profileId === starter.id);
  return isUnused && newProfiles.length > 0 ? starter : undefined;
}

/** On a device with no records the backup's settings apply, and its active profile if that has anything to show. */
function settingsAfter(local, backup, starter) {
  const isFresh = ownedRecords(local).length === 0;
  const shown = ownedRecords(backup).map((record) => record.profileId);
  const candidates = shown.length > 0 ? shown : backup.profiles.map((profile) => profile.id);
  const preferred = backup.settings.activeProfileId;
  const switches = isFresh || starter?.id === local.settings.activeProfileId;
  return {
    ...(isFresh && backup.settings),
    ...(starter && {starterProfileId: null}),
    activeProfileId:
      (switches && (candidates.includes(preferred) ? preferred : candidates[0])) || local.settings.activeProfileId,
  };
}

/**
 * How a checked backup joins the local records. What is here already wins, except that a photo whose file is lost is
 * brought back. Returns the `change`, and `copies`: for each file to take from the backup, its name on this device.
 * A copy never takes a name that a local record uses, so nothing is overwritten.
 */
export function planMerge({local, localFiles, backup, newPhotoName}) {
  const usedNames = new Set(photoNamesOf(local));
  const backupFiles = new Set(backup.files);
  const copies = new Map();

  function withPhotos(record, fields) {
    const names = fields.map((field) => {
      const name = usedNames.has(record[field]) ? newPhotoName() : record[field];
      filesOf(record[field]).forEach((file, index) => copies.set(file, filesOf(name)[index]));
      return [field, name];
    });
    return {...record, ...Object.fromEntries(names)};
  }

  const change = {};
  for (const [collection, fields] of Object.entries(PHOTO_FIELDS)) {
    const localRecords = byId(local[collection]);
    change[collection] = {add: [], update: []};
    for (const record of backup[collection]) {
      const here = localRecords.get(record.id);
      const isLost = (field) =>
        here[field] === record[field] && !localFiles.has(here[field]) && backupFiles.has(here[field]);
      if (!here) {
        const present = fields.filter((field) => record[field]);
        change[collection].add.push(withPhotos(record, present));
      } else if (fields.some(isLost)) {
        change[collection].update.push(withPhotos(here, fields.filter(isLost)));
      }
    }
  }

  const localProfiles = byId(local.profiles);
  const newProfiles = backup.profiles.filter((profile) => !localProfiles.has(profile.id));
  const starter = unusedStarter(local, backup, newProfiles);
  const distinct = createNamer(local.profiles.filter((profile) => profile !== starter).map(({name}) => name));
  change.profiles = {
    add: newProfiles.map((profile) => ({...profile, name: distinct(profile.name)})),
    remove: starter ? [starter] : [],
  };

  const isChanged = Object.values(change).some(({add, update = []}) => add.length + update.length > 0);
  return {change: isChanged ? {...change, settings: settingsAfter(local, backup, starter)} : null, copies};
}
