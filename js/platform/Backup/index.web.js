import {chooseFile} from '../Files/ChooseFile.web';

let lastUrl;

/** The parts are blobs, which the browser moves to disk as they add up. Each backup releases the one before. */
export async function createBackupFile() {
  URL.revokeObjectURL(lastUrl);
  const parts = [];
  return {
    write: async (more) => parts.push(new Blob(more)),
    finish() {
      lastUrl = URL.createObjectURL(new Blob(parts, {type: 'application/zip'}));
      return lastUrl;
    },
    discard: async () => parts.splice(0),
  };
}

/** Asks for a file. Resolves with `{size, read(position, length), close()}`, or null if the user backs out. */
export async function pickBackupFile() {
  const file = await chooseFile({accept: '.zip'});
  if (!file) {
    return null;
  }
  return {
    size: file.size,
    read: async (position, length) => new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
    close: async () => {},
  };
}
