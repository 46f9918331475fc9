import {unusedFiles} from '../domain/records/Recovery';
import {asideFiles, hasAsideText, isAsideKey, isPhotoListKey, withoutRecords} from '../domain/records/SetAside';
import {listPhotoFiles, removePhotoFiles} from '../platform/Photos';
import {database} from '../platform/Storage';
import {readValues} from './PagedStorage';
import {transaction} from './Transaction';

/** The photo files that were set aside with damaged records, and are never swept. */
export const readKeptFiles = async () => new Set(asideFiles(await readValues(isPhotoListKey)));

/** Removes what was set aside of deleted records or profiles. Never rejects: what stays can be erased in Settings. */
export async function forgetDamaged(ids, records) {
  try {
    const {changed, files} = withoutRecords(await readValues(isAsideKey), ids);
    if (Object.keys(changed).length > 0) {
      await removePhotoFiles(unusedFiles(files, records));
      await database.setMany(changed);
    }
  } catch {
    return;
  }
}

async function readAside(records) {
  const entries = await readValues(isAsideKey);
  const kept = new Set(unusedFiles(asideFiles(entries), records));
  return {entries, files: kept.size > 0 ? (await listPhotoFiles()).filter((file) => kept.has(file)) : []};
}

/** Resolves with whether any damaged text, or any photo that no record names, is being kept. */
export const hasDamagedData = () =>
  transaction(async ({records}) => {
    const {entries, files} = await readAside(records);
    return files.length > 0 || hasAsideText(entries);
  });

export const eraseDamagedData = () =>
  transaction(async ({records}) => {
    const {entries, files} = await readAside(records);
    await removePhotoFiles(files);
    await database.removeMany(Object.keys(entries));
  });
