import * as z from 'zod/mini';
import {filesOf} from '../photos/PhotoFiles';
import {RecordsError} from '../records/Errors';
import {COLLECTIONS, photoNamesOf} from '../records/Records';
import {SCHEMAS} from '../records/schema';

const contents = z.object({
  ...Object.fromEntries(COLLECTIONS.map((collection) => [collection, z.array(SCHEMAS[collection])])),
  settings: SCHEMAS.backupSettings,
  files: z.array(z.string()),
});

const areDistinct = (values) => new Set(values).size === values.length;

function hangsTogether(backup) {
  const profileIds = new Set(backup.profiles.map((one) => one.id));
  const photos = photoNamesOf(backup);
  const photoFiles = new Set(photos.flatMap(filesOf));
  return (
    COLLECTIONS.every((collection) => areDistinct(backup[collection].map((record) => record.id))) &&
    [...backup.measurements, ...backup.prescriptions].every((record) => profileIds.has(record.profileId)) &&
    areDistinct(photos) &&
    areDistinct(backup.files) &&
    backup.files.every((file) => photoFiles.has(file))
  );
}

/** A backup's records and list of files, without any field that the app does not know. */
export function checkedContents(manifest) {
  const {success, data} = contents.safeParse(manifest);
  if (!success || !hangsTogether(data)) {
    throw new RecordsError('damaged');
  }
  return data;
}
