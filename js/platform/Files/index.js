import {exists, unlink} from '@dr.pogodin/react-native-fs';
import {asBinary} from '../../domain/backup/FileData';

/* global atob, btoa */

// Files cross the bridge as base64. Hermes converts that natively, to and from a binary string.
export const decode = (base64) => atob(base64);
export const encode = (...parts) => btoa(parts.map(asBinary).join(''));

/** The file library only cuts the scheme off a URI, and leaves its escapes. */
export function pathOf(uri) {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
