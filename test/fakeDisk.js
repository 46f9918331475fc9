// The one disk behind the fakes of async-storage, the file library and nitro-image, with the ways in which it fails.
import {Buffer} from 'buffer';
import {Platform} from 'react-native';

export const disk = {
  /** Path to `{bytes, mtime}`. */
  files: new Map(),
  folders: new Set(),
  excludedFromBackup: new Set(),
  /** Database name to a Map of its keys and values. */
  databases: new Map(),
  /** iOS moves an app's folders to a new container on an update. */
  container: 'A1',
  isFull: false,
  /** The names of the native calls so far. */
  calls: [],
  /**
   * Called with `{name, target, writes}` before each native call. It may wait, throw (the call fails and does nothing),
   * or return 'half' (a file is left half written and the call fails) or 'after' (the call works and then fails).
   */
  intercept: null,
};

/** A new phone. */
export function resetDisk() {
  [disk.files, disk.folders, disk.excludedFromBackup].forEach((collection) => collection.clear());
  disk.databases.forEach((values) => values.clear());
  Object.assign(disk, {container: 'A1', isFull: false, calls: [], intercept: null});
}

export function appFolders() {
  if (Platform.OS === 'ios') {
    const home = `/var/mobile/Containers/Data/Application/${disk.container}`;
    const library = `${home}/Library`;
    return {documents: `${home}/Documents`, library, caches: `${library}/Caches`, temporary: `${home}/tmp`};
  }
  const home = '/data/user/0/com.pupilgauge';
  const external = '/storage/emulated/0/Android/data/com.pupilgauge/files';
  return {documents: `${home}/files`, caches: `${home}/cache`, temporary: `${home}/cache`, external};
}

export const parentOf = (path) => path.slice(0, path.lastIndexOf('/'));

export function isFolder(path) {
  return disk.folders.has(path) || Object.values(appFolders()).includes(path);
}

export function makeFolders(path) {
  for (let folder = path; folder && !isFolder(folder); folder = parentOf(folder)) {
    disk.folders.add(folder);
  }
}

const plainPath = (uri) => (uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri);

/** Puts a file on the disk at once, with its folders, and returns its URI. */
export function putFile(pathOrUri, bytes, mtime = new Date()) {
  const path = plainPath(pathOrUri);
  makeFolders(parentOf(path));
  disk.files.set(path, {bytes: Buffer.from(bytes), mtime});
  return `file://${encodeURI(path)}`;
}

export const fileBytes = (pathOrUri) => disk.files.get(plainPath(pathOrUri))?.bytes;

export function databaseValues(name) {
  if (!disk.databases.has(name)) {
    disk.databases.set(name, new Map());
  }
  return disk.databases.get(name);
}

export const nativeError = (code, message) => Object.assign(new Error(message), {code});

/** Every fake call goes through here. `effect` is told whether to leave its file half written. */
export async function nativeCall({name, target, writes = false, fullError}, effect) {
  disk.calls.push(name);
  // Native work never starts within the call itself.
  await null;
  const fault = await disk.intercept?.({name, target, writes});
  if (disk.isFull && fullError) {
    throw fullError();
  }
  const result = effect(fault === 'half');
  if (fault === 'half' || fault === 'after') {
    throw nativeError('EIO', 'Input/output error');
  }
  return result;
}

export const firstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2));
