import {CachesDirectoryPath, copyFile, mkdir} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import {pathOf, removeIfPresent} from '../Files';

/** iOS ends an app that saves to the photo library without asking for that permission, which we never do. */
const SAVE_IMAGE = 'com.apple.UIKit.activity.SaveToCameraRoll';

const toFileUrl = (path) => `file://${path.split('/').map(encodeURIComponent).join('/')}`;

async function openSheet(options) {
  const {dismissedAction} = await Share.open({...options, failOnCancel: false, excludedActivityTypes: [SAVE_IMAGE]});
  return dismissedAction ? 'cancelled' : 'shared';
}

// Android can hand other apps a file only from the cache folder.
async function shareablePath(path, name) {
  if (path.startsWith(`${CachesDirectoryPath}/`) && path.endsWith(`/${name}`)) {
    return path;
  }
  // A copy outlives its sheet, since the receiving app may read it later. The next share or launch removes it.
  const copies = `${CachesDirectoryPath}/shared`;
  await removeIfPresent(copies);
  await mkdir(copies);
  await copyFile(path, `${copies}/${name}`);
  return `${copies}/${name}`;
}

/**
 * Offers a file through the system sheet and leaves the original as it is. `uri` is a path or a file URL.
 * A large file should be written into the cache under `name`, as it is then shared with no copy.
 */
export async function shareFile({uri, name, type, message}) {
  const path = await shareablePath(pathOf(uri), name);
  return openSheet({url: toFileUrl(path), type, ...(message && {message})});
}

export function shareText(text) {
  return openSheet({message: text});
}
