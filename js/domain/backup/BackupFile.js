import {strFromU8, strToU8, Zip, ZipPassThrough} from 'fflate';
import {RecordsError} from '../records/Errors';
import {FORMAT_VERSION} from '../records/StoredFormat';
import {listEntries, readEntry} from './ZipReader';

/** Android's file library cannot seek past 2 GiB. */
export const MOST_BACKUP_BYTES = 2e9;
const MOST_MANIFEST_BYTES = 64e6;
const MOST_PHOTO_BYTES = 20e6;

const FORMAT = 'pupil-gauge-backup';
const MANIFEST = 'pupil-gauge.json';
const PHOTO_FOLDER = 'photos/';

export function backupFileName(now) {
  const day = [now.getFullYear(), now.getMonth() + 1, now.getDate()].map((part) => String(part).padStart(2, '0'));
  return `${FORMAT}-${day.join('-')}.zip`;
}

export function refuseOversized(bytes, limit = MOST_BACKUP_BYTES) {
  if (bytes > limit) {
    throw new RecordsError('tooLarge');
  }
}

/**
 * Streams the records and the photo `files` into `write(bytes)`, holding one file at a time. Nothing is compressed:
 * JPEGs would not shrink, and it would be slow.
 */
export async function writeBackup({records, files, readFile, write, onProgress}) {
  const chunks = [];
  let written = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  async function drain() {
    for (const chunk of chunks.splice(0)) {
      written += chunk.length;
      refuseOversized(written);
      await write(chunk);
    }
  }

  function add(name, bytes, mostBytes) {
    // A backup that a restore would refuse is worse than none.
    refuseOversized(bytes.length, mostBytes);
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    return drain();
  }

  const {readingDistanceMm, remindersOn, activeProfileId} = records.settings;
  const settings = {readingDistanceMm, remindersOn, activeProfileId};
  const manifest = {format: FORMAT, version: FORMAT_VERSION, ...records, settings, files};
  await add(MANIFEST, strToU8(JSON.stringify(manifest)), MOST_MANIFEST_BYTES);
  for (const [index, file] of files.entries()) {
    await add(PHOTO_FOLDER + file, await readFile(file), MOST_PHOTO_BYTES);
    onProgress((index + 1) / files.length);
  }
  zip.end();
  await drain();
}

/** The entries by name, counted from the manifest's folder, since desktop tools often zip the enclosing folder. */
function indexEntries(entries) {
  const named = entries.map((entry) => ({...entry, name: entry.name.replace(/\\/g, '/')}));
  if (named.some(({name}) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name))) {
    throw new RecordsError('unsafe');
  }
  const manifests = named.filter(({name}) => name === MANIFEST || name.endsWith(`/${MANIFEST}`));
  if (manifests.length !== 1) {
    throw new RecordsError('foreign');
  }
  const folder = manifests[0].name.slice(0, -MANIFEST.length);
  const inside = named.filter(({name}) => name.startsWith(folder));
  refuseOversized(inside.reduce((sum, {size}) => sum + size, 0));
  return new Map(inside.map((entry) => [entry.name.slice(folder.length), entry]));
}

function parseManifest(bytes) {
  let manifest;
  try {
    manifest = JSON.parse(strFromU8(bytes));
  } catch {
    throw new RecordsError('damaged');
  }
  if (manifest?.format !== FORMAT) {
    throw new RecordsError('foreign');
  }
  if (!Number.isInteger(manifest.version) || manifest.version < 1) {
    throw new RecordsError('damaged');
  }
  if (manifest.version > FORMAT_VERSION) {
    throw new RecordsError('newer');
  }
  return manifest;
}

/**
 * Opens a `file`, which is `{size, read(position, length)}`. The manifest's records are not yet checked.
 * Rejects, as `readFile` does, with the code 'foreign', 'damaged', 'newer', 'tooLarge' or 'unsafe'.
 */
export async function openBackup(file) {
  refuseOversized(file.size);
  const entries = indexEntries(await listEntries(file));
  return {
    manifest: parseManifest(await readEntry(file, entries.get(MANIFEST), MOST_MANIFEST_BYTES)),
    async readFile(name) {
      const entry = entries.get(PHOTO_FOLDER + name);
      if (!entry) {
        throw new RecordsError('damaged');
      }
      return readEntry(file, entry, MOST_PHOTO_BYTES);
    },
  };
}
