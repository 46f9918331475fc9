import {Zip} from 'fflate';
import {dayOf} from '../calendar/Days';
import {RecordsError} from '../records/Errors';
import {asBinary, checksumOf} from './FileData';
import {FORMAT, manifestPieces, parseManifest} from './Manifest';
import {createPacer} from './Pace';
import {listEntries, readEntry} from './ZipReader';

/** Android's file library cannot seek past 2 GiB. */
export const MAX_BACKUP_BYTES = 2e9;
export const MAX_PHOTO_BYTES = 20e6;
const MAX_MANIFEST_BYTES = 64e6;

// Records, each with ids of its own, shrink far less than this. A file built to exhaust memory shrinks a thousandfold.
const MAX_COMPRESSION = 400;

// An entry's header, its descriptor and its line in the directory. Two of them also hold its name.
const ENTRY_OVERHEAD_BYTES = 92;

const MANIFEST = 'pupil-gauge.json';
const PHOTO_FOLDER = 'photos/';

export const backupFileName = (now) => `${FORMAT}-${dayOf(now)}.zip`;

function refuseOversized(bytes, limit = MAX_BACKUP_BYTES) {
  if (bytes > limit) {
    throw new RecordsError('tooLarge');
  }
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/**
 * Streams the records and the photo files in `sizes`, a Map of names to bytes, into `write(parts)`, holding one file
 * at a time. A file for which `readFile` gives null is left out. Nothing is compressed: JPEGs would not shrink.
 */
export async function writeBackup({records, sizes, readFile, write, onProgress}) {
  const pieces = await manifestPieces(records);
  const manifestBytes = sum(pieces.map((piece) => piece.length));
  const packedSizeOf = (name, size) => size + ENTRY_OVERHEAD_BYTES + 2 * (PHOTO_FOLDER.length + name.length);
  const total =
    packedSizeOf(MANIFEST, manifestBytes) + sum(Array.from(sizes, ([name, size]) => packedSizeOf(name, size)));
  // A backup that a restore would refuse is worse than none.
  refuseOversized(manifestBytes, MAX_MANIFEST_BYTES);
  refuseOversized(total);

  const ready = [];
  let written = 0;
  const zip = new Zip((error, part) => {
    if (error) {
      throw error;
    }
    ready.push(part);
  });

  // fflate lays out the zip, and passes on an entry's data without looking into it.
  async function add(filename, parts) {
    const entry = {filename, compression: 0, size: 0, crc: 0};
    zip.add(entry);
    for (const [index, part] of parts.entries()) {
      entry.crc = await checksumOf(part, entry.crc);
      entry.size += part.length;
      entry.ondata(null, part, index === parts.length - 1);
      written += sum(ready.map(({length}) => length));
      await write(ready.splice(0));
      onProgress(written / total);
    }
  }

  await add(MANIFEST, pieces);
  for (const name of sizes.keys()) {
    const data = await readFile(name);
    if (data) {
      await add(PHOTO_FOLDER + name, [data]);
    }
  }
  zip.end();
  await write(ready);
}

const leavesFolder = (name) => /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i.test(name);

/** The entries by name, counted from the manifest's folder, since desktop tools often zip the enclosing folder. */
async function indexEntries(entries) {
  const pace = createPacer();
  const manifests = entries.filter(({name}) => name === MANIFEST || name.endsWith(`/${MANIFEST}`));
  if (manifests.length !== 1) {
    const holdsZip = manifests.length === 0 && entries.some(({name}) => /\.zip$/i.test(name));
    throw new RecordsError(holdsZip ? 'nested' : 'foreign');
  }
  const folder = manifests[0].name.slice(0, -MANIFEST.length);
  const index = new Map();
  for (const entry of entries) {
    if (leavesFolder(entry.name)) {
      throw new RecordsError('unsafe');
    }
    if (entry.name.startsWith(folder)) {
      index.set(entry.name.slice(folder.length), entry);
    }
    await pace();
  }
  // An entry of an impossible size is never read.
  refuseOversized(sum(Array.from(index.values(), ({size}) => (size > MAX_PHOTO_BYTES ? 0 : size))));
  return index;
}

function readManifest(file, entry) {
  if (entry.hasPassword) {
    throw new RecordsError('password');
  }
  if (entry.size > entry.packedSize * MAX_COMPRESSION) {
    throw new RecordsError('damaged');
  }
  return readEntry(file, entry, MAX_MANIFEST_BYTES);
}

/**
 * Opens a `file`, which is `{size, read(position, length)}`. The manifest's records are not yet checked.
 * Rejects with the code 'foreign', 'nested', 'password', 'damaged', 'newer', 'tooLarge' or 'unsafe'.
 */
export async function openBackup(file) {
  refuseOversized(file.size);
  const entries = await indexEntries(await listEntries(file));
  return {
    manifest: await parseManifest(asBinary(await readManifest(file, entries.get(MANIFEST)))),
    sizeOf: (name) => entries.get(PHOTO_FOLDER + name)?.size ?? 0,

    /** A photo file's data, or null if it is missing or damaged. */
    async readFile(name) {
      const entry = entries.get(PHOTO_FOLDER + name);
      try {
        return entry?.size ? await readEntry(file, entry, MAX_PHOTO_BYTES) : null;
      } catch (error) {
        if (error instanceof RecordsError) {
          return null;
        }
        throw error;
      }
    },
  };
}
