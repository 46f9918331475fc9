import {DATABASE_NAME} from '../../domain/records/StoredFormat';

export {database, keyValue} from './Database';

const FULL_BELOW_BYTES = 2e6;

const tabs = new BroadcastChannel(DATABASE_NAME);

/** Runs tasks one at a time across all tabs, in the order of the calls. */
export function exclusively(task) {
  return navigator.locks.request(DATABASE_NAME, task);
}

export function announceChange() {
  tabs.postMessage('changed');
}

export function onChangeElsewhere(listener) {
  tabs.onmessage = listener;
}

/** Asks the browser not to evict the data when space runs low. Some browsers ask the user, so nothing waits for it. */
export async function protectStorage() {
  navigator.storage.persist();
}

/** async-storage keeps only the message of an IndexedDB error, so the quota is asked too. */
export async function isDiskFull(error) {
  const {quota, usage} = await navigator.storage.estimate();
  return /quota/i.test(`${error.name} ${error.message}`) || quota - usage < FULL_BELOW_BYTES;
}
