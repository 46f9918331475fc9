import {dayOf} from '../domain/calendar/Days';
import {dayOfPd, isTypedPd} from '../domain/optics/CurrentPd';
import {recomputed} from '../domain/optics/Recompute';
import {filesOf} from '../domain/photos/PhotoFiles';
import {hasPhotoFile, readPhotoFile, writePhotoFile} from '../platform/Photos';
import {newId, newPhotoName} from './NewId';
import {checkedRecord, mustFind, transaction} from './Transaction';

async function copyPhoto(name, claim) {
  const copy = newPhotoName();
  claim(copy);
  for (const [index, file] of filesOf(name).entries()) {
    if (await hasPhotoFile(file)) {
      await writePhotoFile(filesOf(copy)[index], await readPhotoFile(file));
    }
  }
  return copy;
}

/**
 * Saves a person's latest real scan again, as a new record on the scale that they have now, and leaves the old one as
 * it is. Resolves with the new record, or null when there is no such scan.
 */
export const rescaleLatestScan = (profileId) =>
  transaction(async ({records, commit, claim}) => {
    const profile = mustFind(records.profiles, profileId);
    const today = dayOf(new Date().toISOString());
    const latest = records.measurements.find(
      (one) => one.profileId === profileId && !isTypedPd(one) && !one.sample && dayOfPd(one) <= today,
    );
    const rescaled = latest && recomputed(latest, {profile});
    if (!rescaled) {
      return null;
    }
    const record = checkedRecord('measurements', {
      ...rescaled,
      id: newId(),
      // The same sitting, and the newer of the two.
      takenAt: new Date(Date.parse(latest.takenAt) + 1).toISOString(),
      updatedAt: null,
      photoUri: await copyPhoto(latest.photoUri, claim),
    });
    await commit({measurements: {add: [record]}});
    return record;
  });
