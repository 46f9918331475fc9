import {screen} from '@testing-library/react-native';
import {openStore} from '../js/state';
import {exportBytes, restoreBytes} from '../js/state/__tests__/support';
import {resetDisk} from './fakeDisk';
import {renderApp} from './renderApp';

/** Closes the app and opens it on what it stored. `options` are `renderApp`'s. */
export async function restart(options) {
  await screen.unmount();
  await renderApp({onboarded: false, ...options});
}

/** Closes the app, and opens it on a new phone to which its backup was restored. */
export async function restartFromBackup(options) {
  await screen.unmount();
  const backup = await exportBytes(await openStore());
  resetDisk();
  await renderApp({...options, seed: (store) => restoreBytes(store, backup)});
}
