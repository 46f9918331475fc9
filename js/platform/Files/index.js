import {exists, unlink} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

// Files cross the bridge as base64, and converting is slow on Hermes. A backup writes out the very bytes that it
// read, so remembering their text spares the way back.
const textOf = new WeakMap();

export function decode(base64) {
  const bytes = toByteArray(base64);
  textOf.set(bytes, base64);
  return bytes;
}

export function encode(bytes) {
  return textOf.get(bytes) ?? fromByteArray(bytes);
}

/** The file library only cuts the scheme off a URI, and leaves its escapes. */
export function pathOf(uri) {
  return uri.startsWith('file://') ? decodeURIComponent(uri.slice('file://'.length)) : uri;
}

export async function removeIfPresent(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}
