import {differingFields} from '../records/Edits';
import {createNamer, nameKey} from '../records/ProfileNames';
import {COLLECTIONS, findById, PHOTO_FIELDS} from '../records/Records';
import {isStandIn, joinProfiles, mergeRecord} from './MergeRecord';
import {ownProfileOf, realRecords, senderOf} from './OwnProfile';
import {createPacer} from './Pace';

const byId = (list) => new Map(list.map((record) => [record.id, record]));

/** The backup's active profile if that has anything to show, or else the first that has. */
function profileToShow(backup) {
  const shown = backup.measurements.concat(backup.prescriptions).map((record) => record.profileId);
  const candidates = shown.length > 0 ? shown : backup.profiles.map((profile) => profile.id);
  return candidates.includes(backup.settings.activeProfileId) ? backup.settings.activeProfileId : candidates[0];
}

/** On a device with no records, the user's own backup brings its settings. Someone else's leaves the user on show. */
function settingsAfter(local, backup, joined) {
  const own = joined ?? ownProfileOf(local) ?? senderOf(backup);
  const isOwnBackup = !backup.settings.isOnePerson && own?.id === senderOf(backup)?.id;
  const applies = isOwnBackup && realRecords(local).length === 0;
  const {readingDistanceMm, remindersOn} = {...local.settings, ...(applies && backup.settings)};
  return {
    readingDistanceMm,
    remindersOn,
    onboarded: true,
    ownProfileId: own?.id ?? null,
    activeProfileId: (applies && profileToShow(backup)) || joined?.id || local.settings.activeProfileId,
    ...(joined && {starterProfileId: null}),
  };
}

/** The backup's copy of a record that is here too, less a name that does not suit and any photo that did not arrive. */
function usableCopy(collection, here, theirs, {local, backup, hasPhoto}) {
  if (collection === 'profiles') {
    const isTaken = local.profiles.some((other) => other !== here && nameKey(other.name) === nameKey(theirs.name));
    // The sender is "Me" only on their own device.
    const isOtherMe = theirs === senderOf(backup) && here !== ownProfileOf(local);
    return (isTaken || isOtherMe) && !isStandIn(here) ? {...theirs, name: here.name} : theirs;
  }
  const lost = PHOTO_FIELDS[collection].filter((field) => theirs[field] && !hasPhoto(theirs[field]));
  return {...theirs, ...Object.fromEntries(lost.map((field) => [field, here[field]]))};
}

/** Two profiles called "Me" may be two people, so they stay apart, and the one that arrives is numbered. */
function withDistinctNames({add, update, remove = []}, profiles) {
  const here = byId(profiles);
  const isRenamed = (profile) => profile.name !== here.get(profile.id)?.name;
  const freed = byId([...remove, ...update.filter(isRenamed)]);
  const distinct = createNamer(profiles.filter(({id}) => !freed.has(id)).map(({name}) => name));
  const named = (profile) => (isRenamed(profile) ? {...profile, name: distinct(profile.name)} : profile);
  return {update: update.map(named), add: add.map(named), remove};
}

/**
 * Adds the user's answer to a `change`. The profile that they chose takes the place of their own here, with its records,
 * and is returned. A sender who is someone else arrives as `senderName`, if that is given.
 */
function applyAnswer(change, {local, backup, answer: {ownId, senderName}}) {
  const [own, sender] = [ownProfileOf(local), senderOf(backup)];
  const chosen = findById(backup.profiles, ownId);
  const others = change.profiles.add
    .filter((profile) => profile !== chosen)
    .map((profile) => (profile === sender && senderName ? {...profile, name: senderName} : profile));
  if (others.length === change.profiles.add.length) {
    change.profiles.add = others;
    return undefined;
  }
  const joined = joinProfiles(own, chosen, own.id === local.settings.starterProfileId ? chosen.name : own.name);
  Object.assign(change.profiles, {add: [joined, ...others], remove: [own]});
  for (const collection of Object.keys(PHOTO_FIELDS)) {
    const records = byId([...local[collection], ...change[collection].update]);
    const moved = [...records.values()].filter(({profileId}) => profileId === own.id);
    const update = byId([...change[collection].update, ...moved.map((one) => ({...one, profileId: joined.id}))]);
    change[collection].update = [...update.values()];
  }
  return joined;
}

/**
 * How a checked backup joins the local records: no record is deleted, and `mergeRecord` settles each that both have.
 * `answer` is the user's to `ownProfileQuestion`. Gives the `change`, or null, how many records are `updated`, and how
 * many differ from the backup's and are `kept` as they are.
 */
export async function planMerge(merge) {
  const {local, backup} = merge;
  const pace = createPacer();
  const change = {};
  const counts = {updated: 0, kept: 0};
  for (const collection of COLLECTIONS) {
    const localRecords = byId(local[collection]);
    const {add, update} = (change[collection] = {add: [], update: []});
    for (const record of backup[collection]) {
      const here = localRecords.get(record.id);
      if (!here) {
        add.push(record);
      } else if (!isStandIn(record) && differingFields(here, record).length > 0) {
        const theirs = usableCopy(collection, here, record, merge);
        const merged = mergeRecord(here, theirs, merge);
        if (differingFields(here, merged).length > 0) {
          update.push(merged);
          counts.updated++;
        } else if (differingFields(here, theirs).length > 0) {
          counts.kept++;
        }
      }
      await pace();
    }
  }

  const joined = applyAnswer(change, merge);
  change.profiles = withDistinctNames(change.profiles, local.profiles);
  const isChanged = Object.values(change).some(({add, update}) => add.length + update.length > 0);
  return {change: isChanged ? {...change, settings: settingsAfter(local, backup, joined)} : null, ...counts};
}
