import {chooseDocument} from '@react-native-documents/picker';
import {fakeShare} from 'react-native-share';
import {DATABASE_NAME} from '../../domain/records/StoredFormat';
import {exclusively} from '../../platform/Storage';
import {databaseValues, disk, fileBytes} from '../../../test/fakeDisk';
import {exportBackup, openStore, restoreBackup} from '..';

export const idle = () => exclusively(() => {});

/** Starts the app and waits for its clean-up. */
export async function launch(options) {
  const store = await openStore(options);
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

/** Holds up one native call of this name, after `skip` others. `reached` resolves when it comes. */
export function holdCall(held, {skip = 0} = {}) {
  const hold = {};
  let count = 0;
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.reached = new Promise((resolve) => {
    disk.intercept = ({name}) => name === held && count++ === skip && (resolve(), released);
  });
  return hold;
}

export async function exportBytes(store) {
  await store.dispatch(exportBackup());
  return Uint8Array.from(fileBytes(fakeShare.sheets.at(-1).path));
}

export function restoreBytes(store, bytes, options) {
  chooseDocument(bytes);
  return store.dispatch(restoreBackup(options));
}
