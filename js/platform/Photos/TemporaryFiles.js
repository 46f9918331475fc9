import {
  CachesDirectoryPath,
  exists,
  ExternalDirectoryPath,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

// Other libraries keep their own data in these folders, so only pictures, reports and backups are removed.
const LEFTOVER = /\.(jpe?g|png|heic|heif|webp|gif|pdf|zip)$/i;
const FOLDER_DEPTH = 2;

async function sweep(folder, before, depth) {
  for (const item of await readDir(folder)) {
    if (item.isFile() && LEFTOVER.test(item.name) && item.mtime < before) {
      await unlink(item.path);
    } else if (item.isDirectory() && depth > 0) {
      // The system keeps folders here that the app may not list.
      await sweep(item.path, before, depth - 1).catch(() => {});
    }
  }
}

/** Removes what the camera, the pickers, reports and backups left in temporary folders before a given time. */
export async function sweepTemporaryFiles(before) {
  // Android's cropper writes to the app's external folder, which iOS does not have.
  for (const folder of new Set([TemporaryDirectoryPath, CachesDirectoryPath, ExternalDirectoryPath])) {
    if (folder && (await exists(folder))) {
      await sweep(folder, before, FOLDER_DEPTH);
    }
  }
}
