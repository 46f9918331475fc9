import {DATABASE_NAME} from '../../domain/records/StoredFormat';
import {exclusively} from '../../platform/Storage';
import {databaseValues, disk} from '../../../test/fakeDisk';
import {openStore} from '..';

export const idle = () => exclusively(() => {});

/** Starts the app and waits for its clean-up. */
export async function launch() {
  const store = await openStore();
  await idle();
  return store;
}

export const saved = (store) => store.getState().saved;
export const storedValues = () => databaseValues(DATABASE_NAME);

export function everythingOnDisk() {
  return {
    values: Object.fromEntries(storedValues()),
    files: Object.fromEntries([...disk.files].map(([path, {bytes}]) => [path, bytes.toString('base64')])),
  };
}

/** Makes every native call of this name fail. */
export function failCalls(failing) {
  disk.intercept = ({name}) => {
    if (name === failing) {
      throw new Error('Input/output error');
    }
  };
}
