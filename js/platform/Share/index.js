import {CachesDirectoryPath, copyFile, exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Android can hand other apps a file only from the cache folder.
const COPIES = `${CachesDirectoryPath}/shared`;

const toFileUrl = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

async function openSheet(options) {
  const {dismissedAction} = await Share.open({...options, failOnCancel: false});
  return dismissedAction ? 'cancelled' : 'shared';
}

/** Removes the copy made for the last share. It outlives the sheet, since the receiving app may read it later. */
export async function clearSharedFiles() {
  if (await exists(COPIES)) {
    await unlink(COPIES);
  }
}

async function shareablePath(path, name) {
  if (path.startsWith(`${CachesDirectoryPath}/`) && path.endsWith(`/${name}`)) {
    return path;
  }
  await clearSharedFiles();
  await mkdir(COPIES);
  await copyFile(path, `${COPIES}/${name}`);
  return `${COPIES}/${name}`;
}

/**
 * Offers a file through the system sheet and leaves the original as it is. `uri` is a path, with or without `file://`.
 * A large file should be written into the cache under `name`, as it is then shared with no copy.
 */
export async function shareFile({uri, name, type, message}) {
  const path = await shareablePath(uri.replace(/^file:\/\//, ''), name);
  return openSheet({url: toFileUrl(path), type, ...(message && {message})});
}

export function shareText(text) {
  return openSheet({message: text});
}
