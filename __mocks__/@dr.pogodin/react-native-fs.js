const {Buffer} = require('buffer');
const {Platform} = require('react-native');
const fake = require('../../test/fakeDisk');

const {appFolders, disk, firstHalf, isFolder, makeFolders, nativeCall, nativeError, parentOf} = fake;

const isIos = () => Platform.OS === 'ios';
const missing = (path) => nativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`);

// The library cuts off the scheme and decodes nothing.
const normalize = (path) =>
  path
    .replace(/^file:\/\//, '')
    .replace(/\/+/g, '/')
    .replace(/\/$/, '');

function encodingOf(option) {
  const name = (typeof option === 'string' ? option : option?.encoding) ?? 'utf8';
  return name === 'ascii' ? 'latin1' : name;
}

function bytesAt(path) {
  if (!disk.files.has(path)) {
    throw missing(path);
  }
  return disk.files.get(path).bytes;
}

function store(path, bytes) {
  if (!isFolder(parentOf(path))) {
    throw missing(path);
  }
  disk.files.set(path, {bytes, mtime: new Date()});
}

const reading =
  (name, effect) =>
  (path, ...rest) =>
    nativeCall({name, target: normalize(path)}, () => effect(normalize(path), ...rest));

// On a full disk iOS reports a file that it could not create as missing.
const writing =
  (name, effect, {needsSpace = true} = {}) =>
  (path, ...rest) => {
    const full = () =>
      isIos() ? missing(path) : nativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
    return nativeCall({name, target: normalize(path), writes: true, fullError: needsSpace && full}, (isCutShort) =>
      effect({path: normalize(path), written: (bytes) => (isCutShort ? firstHalf(bytes) : bytes)}, ...rest),
    );
  };

function describe(path) {
  const file = disk.files.get(path);
  return {
    name: path.slice(path.lastIndexOf('/') + 1),
    path,
    size: file?.bytes.length ?? 64,
    mtime: file?.mtime ?? new Date(0),
    isFile: () => Boolean(file),
    isDirectory: () => !file,
  };
}

function list(folder) {
  if (!isFolder(folder)) {
    throw nativeError(isIos() ? 'NSCocoaErrorDomain:260' : 'RNFS', 'Folder does not exist');
  }
  return [...disk.folders, ...disk.files.keys()].filter((path) => parentOf(path) === folder).map(describe);
}

function copy({path, written}, into) {
  if (isIos() && disk.files.has(normalize(into))) {
    throw nativeError('NSCocoaErrorDomain:516', 'An item with the same name already exists.');
  }
  store(normalize(into), written(bytesAt(path)));
}

module.exports = {
  __esModule: true,
  get DocumentDirectoryPath() {
    return appFolders().documents;
  },
  get LibraryDirectoryPath() {
    return appFolders().library;
  },
  get CachesDirectoryPath() {
    return appFolders().caches;
  },
  get TemporaryDirectoryPath() {
    return isIos() ? `${appFolders().temporary}/` : appFolders().temporary;
  },
  get ExternalDirectoryPath() {
    return appFolders().external;
  },

  getFSInfo: () => nativeCall({name: 'getFSInfo'}, () => ({totalSpace: 64e9, freeSpace: disk.isFull ? 4096 : 8e9})),
  exists: reading('exists', (path) => disk.files.has(path) || isFolder(path)),
  readDir: reading('readDir', list),
  readdir: reading('readDir', (folder) => list(folder).map((item) => item.name)),
  readFile: reading('readFile', (path, encoding) => bytesAt(path).toString(encodingOf(encoding))),
  read: reading('read', (path, length = 0, position = 0, encoding) => {
    const bytes = bytesAt(path);
    if (!isIos() && length > 0 && position >= bytes.length) {
      throw nativeError('RNFS', 'length=-1');
    }
    // A length of 0 means the rest of the file on iOS, and nothing on Android.
    return bytes.toString(encodingOf(encoding), position, length === 0 && isIos() ? bytes.length : position + length);
  }),
  stat: reading('stat', (path) => {
    if (!disk.files.has(path) && !isFolder(path)) {
      throw missing(path);
    }
    return describe(path);
  }),

  writeFile: writing('writeFile', ({path, written}, contents, encoding) =>
    store(path, written(Buffer.from(contents, encodingOf(encoding)))),
  ),
  appendFile: writing('appendFile', ({path, written}, contents, encoding) => {
    const added = written(Buffer.from(contents, encodingOf(encoding)));
    store(path, Buffer.concat([disk.files.get(path)?.bytes ?? Buffer.alloc(0), added]));
  }),
  copyFile: writing('copyFile', copy),
  moveFile: writing(
    'moveFile',
    ({path}, into) => {
      copy({path, written: (bytes) => bytes}, into);
      disk.files.delete(path);
    },
    {needsSpace: false},
  ),
  mkdir: writing(
    'mkdir',
    ({path}, options) => {
      makeFolders(path);
      if (isIos() && options?.NSURLIsExcludedFromBackupKey) {
        disk.excludedFromBackup.add(path);
      }
    },
    {needsSpace: false},
  ),
  unlink: writing(
    'unlink',
    ({path}) => {
      if (disk.files.delete(path)) {
        return;
      }
      if (!disk.folders.delete(path)) {
        throw isIos() ? missing(path) : nativeError('RNFS', 'File does not exist');
      }
      for (const paths of [disk.files, disk.folders]) {
        [...paths.keys()].filter((other) => other.startsWith(`${path}/`)).forEach((other) => paths.delete(other));
      }
    },
    {needsSpace: false},
  ),
};
