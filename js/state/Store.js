import {configureStore} from '@reduxjs/toolkit';
import {RecordsError} from '../domain/records/Errors';
import {onChangeElsewhere} from '../platform/Storage';
import {backupJobSlice} from './BackupJob';
import {createPagedStorage} from './PagedStorage';
import {entitlementSlice, savedReducer} from './Reducers';
import {currentRecords} from './Transaction';
import {tidyUp} from './Upkeep';

const FIRST_PATIENCE_MS = 5000;

// Doubles after each slow load, so that Retry gets through on a phone that is always slow.
let patienceMs = FIRST_PATIENCE_MS;

function createStore(storage, saved) {
  return configureStore({
    reducer: {saved: savedReducer, entitlement: entitlementSlice.reducer, backupJob: backupJobSlice.reducer},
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

/**
 * Loads the records. Rejects with the code 'storage', 'slow', 'unreadable' or 'newer', having changed nothing.
 * With `skipDamaged` it opens whatever can be read. Records whose profile is lost get one called `standInName`.
 * `afterFirstScreen(task)` is given the rest of the launch's work. Damage that this finds goes to `onDamage`, and
 * nothing is written.
 */
export async function openStore({afterFirstScreen = (task) => task(), onDamage, ...options} = {}) {
  const launchedAt = new Date();
  const storage = createPagedStorage();
  const store = createStore(storage, await inTime(storage.load({...options, isLaunch: true})));

  // A failed tidy-up is made up for at the next launch, a failed catch-up at the next change.
  const inBackground = (thunk) =>
    store.dispatch(thunk).catch((error) => error.code === 'unreadable' && onDamage?.(error));
  const tidy = () => inBackground(tidyUp(launchedAt));
  if (options.skipDamaged) {
    // Tidying first sets the damage aside. This waits for that, so that a restart with the rest on show does not ask again.
    tidy();
    await inBackground(currentRecords());
  } else {
    afterFirstScreen(tidy);
  }
  onChangeElsewhere(() => inBackground(currentRecords()));
  return store;
}
