// The picker in its import mode. iOS hands over a copy in the app's temporary folder, and `keepLocalCopy` moves it.
// Android hands over a content URI, and `keepLocalCopy` copies from it.
import {Platform} from 'react-native';
import {appFolders, disk, fileBytes, nativeError, putFile} from '../../test/fakeDisk';

const CONTENT_URI = 'content://com.android.providers.downloads.documents/document/42';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export const types = {pdf: 'application/pdf'};

let next = null;
let provided = null;
let copyCount = 0;

/** What the user picks next. `size` overrides the size that the provider reports. Without this the user backs out. */
export function chooseDocument(bytes, {name = 'my backup.zip', size = bytes.length} = {}) {
  next = {bytes, name, size};
}

export async function pick() {
  [provided, next] = [next, null];
  if (!provided) {
    throw nativeError(errorCodes.OPERATION_CANCELED, 'user canceled the document picker');
  }
  const {bytes, name, size} = provided;
  const uri = Platform.OS === 'ios' ? putFile(`${appFolders().temporary}/Inbox/${name}`, bytes) : CONTENT_URI;
  return [{uri, name, size, type: 'application/zip'}];
}

export async function keepLocalCopy({files, destination}) {
  const root = destination === 'documentDirectory' ? appFolders().documents : appFolders().caches;
  const folder = `${root}/copy-${++copyCount}`;
  return files.map(({uri, fileName}) => {
    if (uri === CONTENT_URI && disk.isFull) {
      return {status: 'error', sourceUri: uri, copyError: 'write failed: ENOSPC (No space left on device)'};
    }
    const localUri = putFile(`${folder}/${fileName}`, uri === CONTENT_URI ? provided.bytes : fileBytes(uri));
    disk.files.delete(decodeURIComponent(uri.replace('file://', '')));
    return {status: 'success', sourceUri: uri, localUri};
  });
}
