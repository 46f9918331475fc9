import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {filesOf} from '../domain/photos/PhotoFiles';
import {RecordsError} from '../domain/records/Errors';
import {photoNamesOf} from '../domain/records/Records';
import {FORMAT_VERSION} from '../domain/records/StoredFormat';
import {listPhotoFiles, removePhotoFiles, sweepTemporaryFiles} from '../platform/Photos';
import {onChangeElsewhere} from '../platform/Storage';
import {migrate} from './Migrations';
import {createPagedStorage} from './PagedStorage';
import {draftReducer, entitlementSlice, recordsSettled, savedReducer} from './Reducers';
import {transaction} from './Transaction';

const FIRST_PATIENCE_MS = 5000;

// Doubles after each slow load, so that Retry gets through on a phone that is always slow.
let patienceMs = FIRST_PATIENCE_MS;

function createStore(onRehydrate) {
  const storage = createPagedStorage();
  const persistence = {key: 'records', version: FORMAT_VERSION, storage, migrate};
  const watchRehydrate = () => (next) => (action) => {
    const result = next(action);
    if (action.type === REHYDRATE) {
      onRehydrate(action.err);
    }
    return result;
  };
  const store = configureStore({
    reducer: {
      // On its own timeout redux-persist would carry on with no records.
      draft: persistReducer({...persistence, serialize: false, deserialize: false, timeout: 0}, draftReducer),
      saved: savedReducer,
      entitlement: entitlementSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {extraArgument: {storage, flush: () => persistor.flush(), session: new Map()}},
        // Both checks walk every record on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(watchRehydrate),
    devTools: false,
  });
  const persistor = persistStore(store);
  return store;
}

function loadStore() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      patienceMs *= 2;
      reject(new RecordsError('slow'));
    }, patienceMs);
    const store = createStore((error) => {
      clearTimeout(timer);
      if (error) {
        reject(error instanceof RecordsError ? error : new RecordsError('storage', error));
      } else {
        resolve(store);
      }
    });
  });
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
  const store = await loadStore();
  patienceMs = FIRST_PATIENCE_MS;
  store.dispatch(recordsSettled(store.getState().draft));

  // Nobody waits for these. A failed sweep is made up for at the next launch, a failed catch-up at the next change.
  const inBackground = (thunk) => store.dispatch(thunk).catch(() => {});
  inBackground(sweep(launchedAt));
  onChangeElsewhere(() => inBackground(transaction(() => {})));
  return store;
}
