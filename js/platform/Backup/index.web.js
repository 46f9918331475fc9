let lastUrl;

/** The parts are blobs, which the browser moves to disk as they add up. Each backup releases the one before. */
export async function createBackupFile() {
  URL.revokeObjectURL(lastUrl);
  const parts = [];
  return {
    write: async (bytes) => parts.push(new Blob([bytes])),
    finish() {
      lastUrl = URL.createObjectURL(new Blob(parts, {type: 'application/zip'}));
      return lastUrl;
    },
    discard: async () => parts.splice(0),
  };
}

function chooseFile() {
  const input = Object.assign(document.createElement('input'), {type: 'file', accept: '.zip', hidden: true});
  // Safari drops the events of an input that is not in the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files[0]);
    input.click();
  }).finally(() => input.remove());
}

/** Asks for a file. Resolves with `{size, read(position, length), close()}`, or null if the user backs out. */
export async function pickBackupFile() {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  return {
    size: file.size,
    read: async (position, length) => new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
    close: async () => {},
  };
}
