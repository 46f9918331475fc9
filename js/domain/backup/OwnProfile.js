import {nameKey} from '../records/ProfileNames';
import {findById} from '../records/Records';

/** The profile of the person whose device, or backup, this is. Until a restore has asked, it is the first one made. */
export const ownProfileOf = ({profiles, settings}) =>
  findById(profiles, settings.ownProfileId) ?? findById(profiles, settings.starterProfileId) ?? profiles[0];

/** The own profile of whoever made a backup. A file of one other person's records has none. */
export const senderOf = (backup) =>
  backup.settings.isOnePerson ? findById(backup.profiles, backup.settings.ownProfileId) : ownProfileOf(backup);

/** The drawn face's measurements are nobody's. */
export const realRecords = ({measurements, prescriptions}) =>
  measurements.filter(({sample}) => !sample).concat(prescriptions);

/** Joining two people cannot be undone, so a profile that holds anything of a real person is never joined by default. */
function suggestion(local, backup, offered) {
  const [own, sender] = [ownProfileOf(local), senderOf(backup)];
  if (own.calibration || realRecords(local).some(({profileId}) => profileId === own.id)) {
    return undefined;
  }
  if (own.id !== local.settings.starterProfileId) {
    return offered.find(({name}) => nameKey(name) === nameKey(own.name));
  }
  // One person's records are sent to someone else: to that person, unless they are the sender's own.
  return backup.settings.isOnePerson ? offered.find((profile) => profile !== sender) : sender;
}

/**
 * What to ask before a restore: which of the backup's new `profiles` is the user, who is `own` on this device. The
 * ready answer is `suggestedId`, or null for none of them. There is no question once either side knows the other.
 */
export function ownProfileQuestion(local, backup) {
  const [own, sender] = [ownProfileOf(local), senderOf(backup)];
  const profiles = backup.profiles.filter(({id}) => !findById(local.profiles, id));
  if (!own || profiles.length === 0 || findById(backup.profiles, own.id) || (sender && !profiles.includes(sender))) {
    return null;
  }
  return {own, sender, profiles, suggestedId: suggestion(local, backup, profiles)?.id ?? null};
}
