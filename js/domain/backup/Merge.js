import {differingFields} from '../records/Edits';
import {createNamer, nameKey} from '../records/Names';
import {COLLECTIONS, PHOTO_FIELDS} from '../records/Records';
import {isStandIn, mergeRecord} from './MergeRecord';
import {createPacer} from './Pace';

const byId = (list) => new Map(list.map((record) => [record.id, record]));
const ownedRecords = (records) => records.measurements.concat(records.prescriptions);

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
    onboarded: true,
    activeProfileId:
      (switches && (candidates.includes(preferred) ? preferred : candidates[0])) || local.settings.activeProfileId,
  };
}

/** The backup's copy of a record that is here too, less a name that is taken and any photo that did not arrive. */
function usableCopy(collection, here, theirs, {local, hasPhoto}) {
  if (collection === 'profiles') {
    const isTaken = local.profiles.some((other) => other !== here && nameKey(other.name) === nameKey(theirs.name));
    return isTaken && !isStandIn(here) ? {...theirs, name: here.name} : theirs;
  }
  const lost = PHOTO_FIELDS[collection].filter((field) => theirs[field] && !hasPhoto(theirs[field]));
  return {...theirs, ...Object.fromEntries(lost.map((field) => [field, here[field]]))};
}

/** Two profiles called "Me" may be two people, so they stay apart, and the one that arrives is numbered. */
function withDistinctNames({add, update, remove}, profiles) {
  const here = byId(profiles);
  const isRenamed = (profile) => profile.name !== here.get(profile.id)?.name;
  const freed = byId([...remove, ...update.filter(isRenamed)]);
  const distinct = createNamer(profiles.filter(({id}) => !freed.has(id)).map(({name}) => name));
  const named = (profile) => (isRenamed(profile) ? {...profile, name: distinct(profile.name)} : profile);
  return {update: update.map(named), add: add.map(named), remove};
}

/**
 * How a checked backup joins the local records: nothing is deleted, and `mergeRecord` settles each record that both
 * have. Gives the `change`, or null, and how many records differ from the backup's and are `kept` as they are.
 */
export async function planMerge({local, backup, hasPhoto}) {
  const pace = createPacer();
  const change = {};
  let kept = 0;
  for (const collection of COLLECTIONS) {
    const localRecords = byId(local[collection]);
    const {add, update} = (change[collection] = {add: [], update: []});
    for (const record of backup[collection]) {
      const here = localRecords.get(record.id);
      if (!here) {
        add.push(record);
      } else if (!isStandIn(record) && differingFields(here, record).length > 0) {
        const theirs = usableCopy(collection, here, record, {local, hasPhoto});
        const merged = mergeRecord(here, theirs);
        if (differingFields(here, merged).length > 0) {
          update.push(merged);
        } else if (differingFields(here, theirs).length > 0) {
          kept++;
        }
      }
      await pace();
    }
  }

  const starter = unusedStarter(local, backup, change.profiles.add);
  change.profiles = withDistinctNames({...change.profiles, remove: starter ? [starter] : []}, local.profiles);
  const isChanged = Object.values(change).some(({add, update}) => add.length + update.length > 0);
  return {change: isChanged ? {...change, settings: settingsAfter(local, backup, starter)} : null, kept};
}
