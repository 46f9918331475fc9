import {photoOf, thumbnailOf} from '../domain/photos/PhotoFiles';
import {photoNamesOf} from '../domain/records/Records';
import {unusedFiles} from '../domain/records/Recovery';
import {listPhotoFiles, makeThumbnail, removePhotoFiles, sweepTemporaryFiles} from '../platform/Photos';
import {isRestoreRunning} from '../platform/Storage';
import {readKeptFiles} from './DamagedData';
import {transaction} from './Transaction';

/** Whether the records can be trusted to name every photo that matters. */
function namesEveryPhoto(records, files) {
  const present = new Set(files);
  // With no profile nothing was ever saved here, or the database is lost. And where a record's photo is missing, it may
  // be the name that is damaged.
  return records.profiles.length > 0 && photoNamesOf(records).every((name) => present.has(name));
}

async function sweepPhotos(unused) {
  const kept = await readKeptFiles();
  await removePhotoFiles(unused.filter((file) => !kept.has(file)));
}

function photosWithoutThumbnails(files, unused) {
  const [present, skipped] = [new Set(files), new Set(unused)];
  return files.filter((file) => file === photoOf(file) && !present.has(thumbnailOf(file)) && !skipped.has(file));
}

/**
 * What follows a launch: stores migrated or recovered records, removes the files that a kill left behind, and makes
 * lost thumbnails again.
 */
export const tidyUp =
  (launchedAt) =>
  async (dispatch, getState, {storage}) => {
    const photos = await dispatch(
      transaction(async ({records, commit}) => {
        // A restore in another tab writes its photos long before its records.
        if (await isRestoreRunning()) {
          return [];
        }
        await sweepTemporaryFiles(launchedAt).catch(() => {});
        if (storage.needsRewriting()) {
          await commit({});
        }
        const files = await listPhotoFiles();
        const unused = unusedFiles(files, records);
        if (unused.length > 0 && namesEveryPhoto(records, files)) {
          await sweepPhotos(unused);
        }
        return photosWithoutThumbnails(files, unused);
      }),
    );
    // One at a time, so that a save waits for one at most.
    for (const name of photos) {
      await dispatch(transaction(() => makeThumbnail(name).catch(() => {})));
    }
  };
