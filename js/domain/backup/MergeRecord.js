import {differingFields} from '../records/Edits';
import {STAND_IN_TIME} from '../records/Soundness';
import {compareText} from '../text/Compare';

/** What a record can lack. Prescription values are not among them: a blank cylinder is a value. */
const EXTRAS = ['note', 'fullName', 'birthDate', 'backPhotoUri'];

export const isStandIn = (record) => record.createdAt === STAND_IN_TIME && !record.updatedAt;

/** A calibration has a time of its own. One that a later copy lacks was removed, if that is all that differs. */
function calibrationOf(winner, loser, isLater) {
  if (winner.calibration && loser.calibration) {
    return loser.calibration.calibratedAt > winner.calibration.calibratedAt ? loser.calibration : winner.calibration;
  }
  const wasRemoved = isLater && differingFields(winner, loser).length === 1;
  return winner.calibration ?? (wasRemoved ? null : loser.calibration);
}

/**
 * One record from its copy `here` and `theirs` in a backup. The later edit wins. Where that is not known, as between
 * records of format 1, the copy here stays and takes only what it lacks.
 */
export function mergeRecord(here, theirs) {
  if (isStandIn(here)) {
    return theirs;
  }
  const order = compareText(here.updatedAt ?? '', theirs.updatedAt ?? '');
  const [winner, loser] = order < 0 ? [theirs, here] : [here, theirs];
  const lacking = order === 0 ? EXTRAS.filter((field) => !winner[field] && loser[field]) : [];
  return {
    ...winner,
    ...Object.fromEntries(lacking.map((field) => [field, loser[field]])),
    ...('calibration' in here && {calibration: calibrationOf(winner, loser, order !== 0)}),
    ...('reminderIds' in here && {reminderIds: here.reminderIds}),
  };
}
