import {DATABASE_NAME} from '../../domain/records/StoredFormat';

export {database} from './Database';
export {keyValue} from './KeyValue';

const FULL_BELOW_BYTES = 2e6;
const RESTORE_LOCK = `${DATABASE_NAME}/restore`;

const tabs = new BroadcastChannel(DATABASE_NAME);

/** Runs tasks one at a time across all tabs, in the order of the calls. */
export function exclusively(task) {
  return navigator.locks.request(DATABASE_NAME, task);
}

/** Runs restores one at a time across all tabs, apart from the tasks above. */
export function whileRestoring(task) {
  return navigator.locks.request(RESTORE_LOCK, task);
}

export async function isRestoreRunning() {
  return (await navigator.locks.query()).held.some(({name}) => name === RESTORE_LOCK);
}

/** Whether the browser has not promised to keep the data. */
export async function mayBeEvicted() {
  return !(await navigator.storage.persisted());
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

/** Browsers do not all name a full disk in their error, so the quota is asked too. */
export async function isDiskFull(error) {
  const {quota, usage} = await navigator.storage.estimate();
  return /quota/i.test(`${error.name} ${error.message}`) || quota - usage < FULL_BELOW_BYTES;
}
