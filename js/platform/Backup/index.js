import {appendFile, CachesDirectoryPath, mkdir, read, unlink} from '@dr.pogodin/react-native-fs';
import {MAX_BACKUP_BYTES} from '../../domain/backup/BackupFile';
import {decode, encode, removeIfPresent} from '../Files';
import {pickDocument} from '../Files/PickDocument';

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

/** Asks for a file. Resolves with `{size, read(position, length), close()}`, or null if the user backs out. */
export async function pickBackupFile() {
  // Any type is offered, since mail and cloud apps label a zip in several ways.
  const file = await pickDocument({fileName: 'restore.zip', maxBytes: MAX_BACKUP_BYTES});
  return file && {...file, read: async (position, length) => decode(await read(file.path, length, position, 'base64'))};
}
