import {backupFileName, openBackup, writeBackup} from '../domain/backup/BackupFile';
import {planMerge} from '../domain/backup/Merge';
import {filesOf, isPhotoName} from '../domain/photos/PhotoFiles';
import {RecordsError} from '../domain/records/Errors';
import {COLLECTIONS, photoNamesOf} from '../domain/records/Records';
import {createBackupFile, pickBackupFile} from '../platform/Backup';
import {listPhotoFiles, readPhotoFile, writePhotoFile} from '../platform/Photos';
import {shareFile} from '../platform/Share';
import {migrate} from './Migrations';
import {newPhotoName} from './NewId';
import {transaction, withCode} from './Transaction';

const ignore = () => {};

async function rethrowWithCode(error) {
  throw await withCode(error);
}

const writeToFile = (name, onProgress) =>
  transaction(async ({records}) => {
    const present = new Set(await listPhotoFiles());
    const files = photoNamesOf(records)
      .flatMap(filesOf)
      .filter((file) => present.has(file));
    const file = await createBackupFile(name);
    try {
      await writeBackup({records, files, readFile: readPhotoFile, write: file.write, onProgress});
      return file.finish();
    } catch (error) {
      const coded = await withCode(error);
      await file.discard().catch(ignore);
      throw coded;
    }
  });

/** Makes the zip and offers it. Resolves with `shareFile`'s outcome. `onProgress` is given 0 to 1. */
export const exportBackup =
  (onProgress = ignore) =>
  async (dispatch) => {
    const name = backupFileName(new Date());
    const uri = await dispatch(writeToFile(name, onProgress));
    return shareFile({uri, name, type: 'application/zip'}).catch(rethrowWithCode);
  };

async function contentsOf(manifest) {
  // Required here so that building the schemas is no part of start-up.
  const {checkedContents} = require('../domain/backup/Contents');
  const migrated = await migrate({...manifest, _persist: {version: manifest.version}}).catch(() => {
    throw new RecordsError('damaged');
  });
  return checkedContents(migrated);
}

const mergeFile = (file, onProgress) =>
  transaction(async ({records, commit, claim}) => {
    const {manifest, readFile} = await openBackup(file);
    const backup = await contentsOf(manifest);
    const localFiles = new Set(await listPhotoFiles());
    const {change, copies} = planMerge({local: records, localFiles, backup, newPhotoName});

    [...copies.values()].filter(isPhotoName).forEach(claim);
    for (const [index, name] of backup.files.entries()) {
      // A file that is not needed is still checked, so that a damaged backup is never reported as sound.
      const bytes = await readFile(name);
      if (copies.has(name)) {
        await writePhotoFile(copies.get(name), bytes);
      }
      onProgress((index + 1) / backup.files.length);
    }
    if (change) {
      await commit(change, {isRestore: true});
    }
    const countOf = (name) => (change ? change[name].add.length + (change[name].update?.length ?? 0) : 0);
    return Object.fromEntries(COLLECTIONS.map((name) => [name, countOf(name)]));
  });

/**
 * Asks for a backup and merges it in. Resolves with how many `{profiles, measurements, prescriptions}` came back, or
 * with null if no file was chosen. A refusal's code is 'foreign', 'damaged', 'newer', 'tooLarge' or 'unsafe'.
 */
export const restoreBackup =
  (onProgress = ignore) =>
  async (dispatch) => {
    const file = await pickBackupFile().catch(rethrowWithCode);
    try {
      return file && (await dispatch(mergeFile(file, onProgress)));
    } finally {
      await file?.close().catch(ignore);
    }
  };
