import {backupFileName, MAX_PHOTO_BYTES, writeBackup} from '../domain/backup/BackupFile';
import {ownProfileOf} from '../domain/backup/OwnProfile';
import {photoOf} from '../domain/photos/PhotoFiles';
import {photoNamesOf, recordsOf} from '../domain/records/Records';
import {createBackupFile} from '../platform/Backup';
import {listPhotoSizes, readPhotoFile} from '../platform/Photos';
import {shareFile} from '../platform/Share';
import {backupJob} from './BackupJob';
import {currentRecords, transaction, withCode} from './Transaction';

/** Resolves with the zip's `uri`, and the names of the photos that could not be read and are `lost` to it. */
async function writeZip(records, name, onProgress) {
  const lost = new Set(photoNamesOf(records));
  const isWanted = ([file, size]) => lost.has(photoOf(file)) && size > 0 && size <= MAX_PHOTO_BYTES;
  const sizes = new Map([...(await listPhotoSizes())].filter(isWanted));
  async function readFile(file) {
    const data = await readPhotoFile(file).catch(() => null);
    if (data) {
      lost.delete(file);
    }
    return data;
  }

  const zip = await createBackupFile(name);
  try {
    await writeBackup({records, sizes, readFile, write: zip.write, onProgress});
    return {uri: zip.finish(), lost};
  } catch (error) {
    // The cause is judged first, since removing the file frees space.
    const coded = await withCode(error);
    await zip.discard().catch(() => {});
    throw coded;
  }
}

/** What goes into a backup. Of the settings it takes those that make sense on another device. */
function contentsOf(records, profileId) {
  const {readingDistanceMm, remindersOn, activeProfileId} = records.settings;
  const ownProfileId = ownProfileOf(records)?.id ?? null;
  const settings = {readingDistanceMm, remindersOn, activeProfileId, ownProfileId, isOnePerson: Boolean(profileId)};
  return {...(profileId ? recordsOf(records, profileId) : records), settings};
}

/** Whatever changed while the zip was being written is in no backup yet. */
const noteBackup = (held, time) =>
  transaction(({records, commit}) => {
    const holdsAll = records.measurements === held.measurements && records.prescriptions === held.prescriptions;
    return commit({settings: {backedUpAt: time, notBackedUpSince: holdsAll ? null : time}});
  });

/**
 * Makes a zip of the records as they are now, or of one profile's alone, and offers it. Saves go on meanwhile.
 * Resolves with `shareFile`'s `outcome` and the number of `lostPhotos`, or with null if the user backs out.
 */
export const exportBackup = (profileId) =>
  backupJob('export', async ({dispatch, getState, progress}) => {
    const records = await dispatch(currentRecords());
    const now = new Date();
    const name = backupFileName(now);
    progress(0);
    const {uri, lost} = await writeZip(contentsOf(records, profileId), name, progress);
    const outcome = await shareFile({uri, name, type: 'application/zip'});
    if (outcome === 'cancelled') {
      return null;
    }
    if (!profileId) {
      // The backup is made, even if a full disk keeps that from being noted.
      await dispatch(noteBackup(records, now.toISOString())).catch(() => {});
    }
    return {outcome, lostPhotos: photoNamesOf(getState().saved).filter((photo) => lost.has(photo)).length};
  });
