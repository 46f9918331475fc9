import {asBytes} from '../domain/backup/FileData';
import {jpegSize} from '../domain/photos/Exif';
import {filesOf, thumbnailOf} from '../domain/photos/PhotoFiles';
import {photoRefusal} from '../domain/prescription/PhotoRules';
import {isReadablePicture, listPhotoSizes, makeThumbnail, removePhotoFiles, writePhotoFile} from '../platform/Photos';

/** A stored photo has no metadata, so its size comes after a colour profile at most. */
const HEAD_BYTES = 16384;

/** A small file can claim more pixels than memory holds, so it is measured before anything decodes it. */
const isPhoto = (data) => !photoRefusal({bytes: data.length, ...jpegSize(asBytes(data.slice(0, HEAD_BYTES)))});

/** Copies photos out of an opened `zip`. `sources` maps a photo's name on this device to its name there. */
export function createPhotoCopier(zip, sources) {
  const tried = new Set();
  const whole = new Set();
  const written = new Set();
  const created = [];
  let sizes;

  /** A stored file never changes, so one that is shorter than its copy, or is no picture, is damaged. */
  const isWhole = async (file, source) =>
    sizes.has(file) && sizes.get(file) >= zip.sizeOf(source) && isReadablePicture(file);

  /** Resolves with whether the file is whole afterwards. */
  async function bringFile(file, source) {
    if (await isWhole(file, source)) {
      return true;
    }
    const data = await zip.readFile(source);
    if (!data || !isPhoto(data)) {
      return false;
    }
    created.push(...(sizes.has(file) ? [] : [file]));
    await writePhotoFile(file, data);
    written.add(file);
    return true;
  }

  async function bringPhoto(name) {
    const source = sources.get(name);
    tried.add(name);
    whole.delete(name);
    if (await bringFile(name, source)) {
      whole.add(name);
      if (!(await bringFile(thumbnailOf(name), thumbnailOf(source)))) {
        // Without one, the photo itself is shown.
        await makeThumbnail(name).catch(() => {});
      }
    }
  }

  return {
    /** Brings those of these photos that the backup names and the device lacks. A second call skips what is done. */
    async bring(names, onProgress) {
      sizes = await listPhotoSizes();
      const isDue = (name) => sources.has(name) && (!tried.has(name) || (whole.has(name) && !sizes.has(name)));
      const due = names.filter(isDue);
      for (const [index, name] of due.entries()) {
        await bringPhoto(name);
        onProgress?.((index + 1) / due.length);
      }
    },
    isLost: (name) => tried.has(name) && !whole.has(name),
    wasWritten: (name) => written.has(name),

    /** Removes the new files, but for those of the photos `inUse`. */
    takeBack(inUse) {
      const kept = new Set(inUse.flatMap(filesOf));
      const files = created.flatMap((file) => (sources.has(file) ? filesOf(file) : []));
      return removePhotoFiles(files.filter((file) => !kept.has(file)));
    },
  };
}
