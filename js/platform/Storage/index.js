import {getFSInfo, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import pLimit from 'p-limit';
import {Platform} from 'react-native';

export {database, keyValue} from './Database';

const FULL_BELOW_BYTES = 20e6;

/** Runs tasks one at a time, in the order of the calls. */
export const exclusively = pLimit(1);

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
