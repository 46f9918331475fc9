import {getFSInfo, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {Platform} from 'react-native';

export {database} from './Database';
export {keyValue} from './KeyValue';

const FULL_BELOW_BYTES = 20e6;

/** Runs tasks one at a time, in the order of the calls. */
export const exclusively = pLimit(1);

/** Runs restores one at a time, apart from the tasks above. */
export const whileRestoring = pLimit(1);

export const isRestoreRunning = async () => whileRestoring.activeCount > 0;

/** A phone never removes an app's documents to make room. */
export const mayBeEvicted = async () => false;

/** A phone runs one copy of the app, so there is nobody to tell or to hear from. */
export function announceChange() {}
export function onChangeElsewhere() {}

/** Keeps the database out of iCloud. On Android the manifest turns backups off. */
export async function protectStorage() {
  if (Platform.OS === 'ios') {
    await mkdir(`${LibraryDirectoryPath}/Application Support/async-storage`, {NSURLIsExcludedFromBackupKey: true});
  }
}

/** iOS words its errors in the user's language, or calls a failed write ENOENT, so the free space is asked too. */
export async function isDiskFull(error) {
  return /ENOSPC|SQLITE_FULL|disk is full/.test(error.message) || (await getFSInfo()).freeSpace < FULL_BELOW_BYTES;
}
