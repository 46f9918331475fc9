import {openBackup} from '../domain/backup/BackupFile';
import {checkedContents, withOwnPhotoNames} from '../domain/backup/Contents';
import {planMerge} from '../domain/backup/Merge';
import {RecordsError} from '../domain/records/Errors';
import {byCollection, COLLECTIONS, photoNamesOf} from '../domain/records/Records';
import {pickBackupFile} from '../platform/Backup';
import {whileRestoring} from '../platform/Storage';
import {backupJob} from './BackupJob';
import {migrate} from './Migrations';
import {newPhotoName} from './NewId';
import {createPhotoCopier} from './RestorePhotos';
import {currentRecords, dropPhotos, transaction, withCode} from './Transaction';

async function contentsOf(manifest, standInName) {
  const migrated = await migrate(manifest, manifest.version).catch(() => {
    throw new RecordsError('damaged');
  });
  return checkedContents(migrated, standInName);
}

const photosIn = (change) =>
  change ? ['add', 'update'].flatMap((part) => photoNamesOf(byCollection((name) => change[name][part]))) : [];

/** Brings the photos of the records that are here or would arrive, and plans the merge with those that came. */
async function prepare({local, backup, copier}, onProgress) {
  const {change} = await planMerge({local, backup, hasPhoto: () => true});
  await copier.bring([...new Set([...photoNamesOf(local), ...photosIn(change)])], onProgress);
  return planMerge({local, backup, hasPhoto: (name) => !copier.isLost(name)});
}

/** The one step that saves wait for. It plans again only if the records have changed since `prepared`. */
const commitMerge = (merge, prepared) =>
  transaction(async ({records, commit}) => {
    const {backup, copier} = merge;
    const {change, kept} = records === merge.local ? prepared : await prepare({...merge, local: records});
    const photosBefore = photoNamesOf(records);
    const photosAfter = new Set(photoNamesOf(change ? await commit(change, {isRestore: true}) : records));
    await dropPhotos(photosBefore.filter((name) => !photosAfter.has(name)));
    return {
      ...byCollection((name) => change?.[name].add.length ?? 0),
      updated: change ? COLLECTIONS.flatMap((name) => change[name].update).length : 0,
      kept,
      repairedPhotos: photosBefore.filter(copier.wasWritten).length,
      lostRecords: backup.lostRecords,
      lostPhotos: [...photosAfter].filter(copier.isLost).length,
    };
  });

async function mergeFile(file, {dispatch, progress, standInName}) {
  progress(0);
  const zip = await openBackup(file);
  const contents = await contentsOf(zip.manifest, standInName);
  const local = await dispatch(currentRecords());
  const {backup, sources} = await withOwnPhotoNames(contents, local, newPhotoName);
  const merge = {local, backup, copier: createPhotoCopier(zip, sources)};
  try {
    const prepared = await prepare(merge, progress);
    progress(1);
    return await dispatch(commitMerge(merge, prepared));
  } catch (error) {
    // The cause is judged first, since removing the photos frees space.
    const coded = await withCode(error);
    await dispatch(transaction(({records}) => merge.copier.takeBack(photoNamesOf(records)))).catch(() => {});
    throw coded;
  }
}

/**
 * Asks for a backup and merges it in. Saves go on meanwhile. Resolves with how many `profiles`, `measurements` and
 * `prescriptions` came back and with the counts `updated`, `kept`, `repairedPhotos`, `lostRecords` and `lostPhotos`,
 * or with null if the user backs out. `openBackup` lists the refusals.
 */
export const restoreBackup = ({standInName = '?'} = {}) =>
  backupJob('restore', async (job) => {
    const file = await pickBackupFile();
    try {
      return file && (await whileRestoring(() => mergeFile(file, {...job, standInName})));
    } finally {
      await file?.close().catch(() => {});
    }
  });
