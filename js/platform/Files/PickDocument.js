import {stat, unlink} from '@dr.pogodin/react-native-fs';
import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {pathOf} from './index';

async function pickOne(options) {
  try {
    return (await pick(options))[0];
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/**
 * Asks for a file, and copies it into the cache as `fileName`. Resolves with `{size, path, close()}`, or null if the
 * user backs out. A file that is known to be over `maxBytes` is not copied, and has no `path`.
 */
export async function pickDocument({fileName, maxBytes, ...options}) {
  const picked = await pickOne(options);
  if (!picked) {
    return null;
  }
  if (picked.size > maxBytes) {
    // iOS has made a copy already, which Android has not.
    return {size: picked.size, close: async () => picked.uri.startsWith('file://') && unlink(pathOf(picked.uri))};
  }
  // A provider's stream may not seek. The copy lands in a new folder of its own.
  const [copy] = await keepLocalCopy({files: [{uri: picked.uri, fileName}], destination: 'cachesDirectory'});
  if (copy.status !== 'success') {
    throw new Error(copy.copyError);
  }
  const path = pathOf(copy.localUri);
  return {size: (await stat(path)).size, path, close: () => unlink(path.slice(0, path.lastIndexOf('/')))};
}
