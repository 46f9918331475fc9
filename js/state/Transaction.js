import {filesOf} from '../domain/photos/PhotoFiles';
import {stamped} from '../domain/records/Edits';
import {RecordsError} from '../domain/records/Errors';
import {applyChange, findById} from '../domain/records/Records';
import {SCHEMAS} from '../domain/records/schema';
import {removePhotoFiles} from '../platform/Photos';
import {announceChange, exclusively, isDiskFull, protectStorage} from '../platform/Storage';
import {recordsSettled} from './Reducers';

export async function withCode(error) {
  if (error instanceof RecordsError) {
    return error;
  }
  return new RecordsError((await isDiskFull(error).catch(() => false)) ? 'diskFull' : 'storage', error);
}

export function mustFind(list, id) {
  const record = findById(list, id);
  if (!record) {
    throw new RecordsError('notFound');
  }
  return record;
}

/** A record as it will be stored. */
export function checkedRecord(collection, draft) {
  const {success, data, error} = SCHEMAS[collection].safeParse(draft);
  if (!success) {
    throw new RecordsError('invalid', error);
  }
  return data;
}

/** Never rejects: a photo that nothing refers to is swept at the next launch. */
export function dropPhotos(names) {
  return removePhotoFiles(names.flatMap(filesOf)).catch(() => {});
}

/**
 * A thunk that runs `work` alone, on the records as the disk has them. `work` is given:
 * - `records`;
 * - `commit(change)`, which writes a change (see `applyChange`) in one step and only then shows it, and resolves
 *   with the records after it. It stamps the time on what is edited, unless it is also given `{isRestore: true}`;
 * - `claim(name)`, to call before writing a new photo, which is removed again unless a commit follows;
 * - `session`, memory that lasts as long as the store.
 */
export function transaction(work) {
  return (dispatch, getState, {storage, session}) => {
    let claimed = [];
    let isInDoubt = false;

    async function commit(given, {isRestore = false} = {}) {
      await protectStorage();
      const change = isRestore ? given : stamped(given, getState().saved, Date.now());
      const records = applyChange(getState().saved, change);
      try {
        await storage.write(records, change);
      } catch (error) {
        // Should the write have landed after all, its records need their photos.
        isInDoubt = !(await storage.isCurrent().catch(() => false));
        throw error;
      }
      claimed = [];
      dispatch(recordsSettled(records));
      announceChange();
      return records;
    }

    return exclusively(async () => {
      try {
        if (!(await storage.isCurrent())) {
          // Another tab has saved, or a record has failed its check.
          dispatch(recordsSettled(await storage.load()));
        }
        return await work({records: getState().saved, commit, claim: (name) => claimed.push(name), session});
      } catch (error) {
        // The cause is judged first, since removing the photos frees space.
        const coded = await withCode(error);
        if (!isInDoubt) {
          await dropPhotos(claimed);
        }
        throw coded;
      }
    });
  };
}

/** Resolves with the records as the disk has them, once the changes that are under way are done. */
export const currentRecords = () => transaction(({records}) => records);
