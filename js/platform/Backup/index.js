import {appendFile, CachesDirectoryPath, mkdir, read, stat, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {MOST_BACKUP_BYTES} from '../../domain/backup/BackupFile';
import {decode, encode, pathOf, removeIfPresent} from '../Files';

/** A file in the cache, where the share sheet can reach it. It replaces the one before, and goes at the next launch. */
export async function createBackupFile(name) {
  const folder = `${CachesDirectoryPath}/backup`;
  const path = `${folder}/${name}`;
  await removeIfPresent(folder);
  await mkdir(folder);
  return {
    write: (parts) => appendFile(path, encode(...parts), 'base64'),
    finish: () => path,
    discard: () => unlink(folder),
  };
}

async function pickOne() {
  try {
    // Any type is offered, since mail and cloud apps label a zip in several ways.
    return (await pick())[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** Asks for a file. Resolves with `{size, read(position, length), close()}`, or null if the user backs out. */
export async function pickBackupFile() {
  const picked = await pickOne();
  if (!picked) {
    return null;
  }
  if (picked.size > MOST_BACKUP_BYTES) {
    // Its size is enough to refuse it. iOS has made a copy already, which Android has not.
    return {size: picked.size, close: async () => picked.uri.startsWith('file://') && unlink(pathOf(picked.uri))};
  }
  // A provider's stream may not seek. The copy lands in a new folder of its own.
  const files = [{uri: picked.uri, fileName: 'restore.zip'}];
  const [copy] = await keepLocalCopy({files, destination: 'cachesDirectory'});
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = pathOf(copy.localUri);
  return {
    size: (await stat(path)).size,
    read: async (position, length) => decode(await read(path, length, position, 'base64')),
    close: () => unlink(path.slice(0, path.lastIndexOf('/'))),
  };
}
