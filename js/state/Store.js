import {configureStore} from '@reduxjs/toolkit';
import {filesOf} from '../domain/photos/PhotoFiles';
import {RecordsError} from '../domain/records/Errors';
import {photoNamesOf} from '../domain/records/Records';
import {listPhotoFiles, removePhotoFiles, sweepTemporaryFiles} from '../platform/Photos';
import {onChangeElsewhere} from '../platform/Storage';
import {createPagedStorage} from './PagedStorage';
import {entitlementSlice, savedReducer} from './Reducers';
import {transaction} from './Transaction';

const FIRST_PATIENCE_MS = 5000;

// Doubles after each slow load, so that Retry gets through on a phone that is always slow.
let patienceMs = FIRST_PATIENCE_MS;

function createStore(storage, saved) {
  return configureStore({
    reducer: {saved: savedReducer, entitlement: entitlementSlice.reducer},
    preloadedState: {saved},
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: {storage, session: new Map()}},
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
}

async function inTime(loading) {
  let timer;
  const tooSlow = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      patienceMs *= 2;
      reject(new RecordsError('slow'));
    }, patienceMs);
  });
  try {
    const loaded = await Promise.race([loading, tooSlow]);
    patienceMs = FIRST_PATIENCE_MS;
    return loaded;
  } catch (error) {
    throw error instanceof RecordsError ? error : new RecordsError('storage', error);
  } finally {
    clearTimeout(timer);
  }
}

/** Removes the files that a kill left behind: photos that no record names, and temporary files. */
function sweep(launchedAt) {
  return transaction(async ({records}) => {
    // With no profile nothing was ever saved here, or the database is lost. Either way it says nothing about photos.
    if (records.profiles.length > 0) {
      const inUse = new Set(photoNamesOf(records).flatMap(filesOf));
      await removePhotoFiles((await listPhotoFiles()).filter((file) => !inUse.has(file)));
    }
    await sweepTemporaryFiles(launchedAt);
  });
}

/** Loads the records. Rejects with the code 'storage', 'slow', 'unreadable' or 'newer', having changed nothing. */
export async function openStore() {
  const launchedAt = new Date();
  const storage = createPagedStorage();
  const store = createStore(storage, await inTime(storage.load()));

  // Nobody waits for these. A failed sweep is made up for at the next launch, a failed catch-up at the next change.
  const inBackground = (thunk) => store.dispatch(thunk).catch(() => {});
  inBackground(sweep(launchedAt));
  onChangeElsewhere(() => inBackground(transaction(() => {})));
  return store;
}
