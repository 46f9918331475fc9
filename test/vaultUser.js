// What a user of the Vault does, for tests through the real screens.
import {fakeNotifications} from '@notifee/react-native';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {fakeCropper} from 'react-native-image-crop-picker';
import {fakePicker} from 'react-native-image-picker';
import {addDays, atLocalHour, dayOf} from '../js/domain/calendar/Days';
import {openStore, selectPrescriptions} from '../js/state';
import {resetDisk} from './fakeDisk';
import {find, press, renderApp} from './renderApp';
import {seedPhone} from './seedPhone';

const ALL_BUT_DATE = [
  ...['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'setImmediate', 'clearImmediate'],
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'nextTick', 'queueMicrotask', 'performance', 'hrtime'],
];

const appStateListeners = new Set();

/** Call in `beforeEach`. The clock stands at noon on 10 January 2027, and timers still run. */
export function newPhone() {
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12), doNotFake: ALL_BUT_DATE});
  [fakeNotifications, fakePicker, fakeCropper].forEach((fake) => fake.reset());
  resetDisk();
  AppState.addEventListener.mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
}

export const returnToApp = () => act(async () => [...appStateListeners].forEach((listener) => listener('active')));

export const eventually = (check) => waitFor(check, {timeout: 20000});

export const inDays = (days) => addDays(dayOf(new Date()), days);

export const savedPrescriptions = async () => selectPrescriptions((await openStore()).getState());

export const pendingTimes = () => fakeNotifications.pending().map(({trigger}) => new Date(trigger.timestamp));

export async function startWith(records, {premium = true} = {}) {
  seedPhone(records);
  return renderApp({onboarded: false, premium});
}

export async function openVault(records) {
  await startWith(records);
  await press('home.vault');
  await find('vault.add');
}

export async function pickPhoto(side, source = 'camera') {
  await press('editor.paper');
  const button = await find(`editor.${side}.${source}`);
  await act(() => fireEvent.press(button));
  await eventually(() => expect(screen.getByTestId('editor.paper')).toBeEnabled());
}

export async function pickDate(name, day) {
  await press(`editor.${name}`);
  await fireEvent(await find(`editor.${name}.picker`), 'valueChange', {}, atLocalHour(day, 12));
}

/** From the Vault, fills in the two required fields. */
export async function beginPrescription(expiryDate = inDays(365)) {
  await press('vault.add');
  await pickPhoto('front');
  await pickDate('expiryDate', expiryDate);
}

export async function save() {
  await press('editor.save');
  await eventually(() => expect(screen.queryByTestId('editor.save')).toBeNull());
  await find('vault.add');
}
