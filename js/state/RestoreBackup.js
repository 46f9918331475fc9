import {openBackup} from '../domain/backup/BackupFile';
import {checkedContents, withOwnPhotoNames} from '../domain/backup/Contents';
import {planMerge} from '../domain/backup/Merge';
import {ownProfileQuestion} from '../domain/backup/OwnProfile';
import {RecordsError} from '../domain/records/Errors';
import {byCollection, photoNamesOf} from '../domain/records/Records';
import {pickBackupFile} from '../platform/Backup';
import {listPhotoFiles} from '../platform/Photos';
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
async function prepare(merge, onProgress) {
  const {local, copier} = merge;
  const onDevice = new Set(await listPhotoFiles());
  const plan = (hasPhoto) => planMerge({...merge, hasPhoto, isOnDevice: (name) => onDevice.has(name)});
  const {change} = await plan(() => true);
  await copier.bring([...new Set([...photoNamesOf(local), ...photosIn(change)])], onProgress);
  return plan((name) => !copier.isLost(name));
}

/** The one step that saves wait for. It plans again only if the records have changed since `prepared`. */
const commitMerge = (merge, prepared) =>
  transaction(async ({records, commit}) => {
    const {backup, copier} = merge;
    const {change, updated, kept} = records === merge.local ? prepared : await prepare({...merge, local: records});
    const photosBefore = photoNamesOf(records);
    const photosAfter = new Set(photoNamesOf(change ? await commit(change, {isRestore: true}) : records));
    await dropPhotos(photosBefore.filter((name) => !photosAfter.has(name)));
    return {
      ...byCollection((name) => change?.[name].add.length ?? 0),
      updated,
      kept,
      repairedPhotos: photosBefore.filter(copier.wasWritten).length,
      lostRecords: backup.lostRecords,
      lostPhotos: [...photosAfter].filter(copier.isLost).length,
    };
  });

async function mergeFile(file, {dispatch, progress, ask, asks, standInName}) {
  progress(0);
  const zip = await openBackup(file);
  const contents = await contentsOf(zip.manifest, standInName);
  const question = ownProfileQuestion(await dispatch(currentRecords()), contents);
  const answer = question && asks ? await ask(question) : {ownId: question?.suggestedId};
  const local = await dispatch(currentRecords());
  const {backup, sources} = await withOwnPhotoNames(contents, local, newPhotoName);
  const merge = {local, backup, answer, standInName, copier: createPhotoCopier(zip, sources)};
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
 * or with null if the user backs out. `openBackup` lists the refusals. Unless it `asks`, it takes the ready answer to
 * `ownProfileQuestion`.
 */
export const restoreBackup = ({standInName = '?', asks = false} = {}) =>
  backupJob('restore', async (job) => {
    const file = await pickBackupFile();
    try {
      return file && (await whileRestoring(() => mergeFile(file, {...job, asks, standInName})));
    } finally {
      await file?.close().catch(() => {});
    }
  });
