import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../js/app/App';
import {i18n} from '../js/i18n';
import {Billing} from '../js/platform/Billing';
import {finishOnboarding, openStore, updateSettings} from '../js/state';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// A key that is put together at run time, and does not exist, fails the test that meets it.
Object.assign(i18n.options, {
  saveMissing: true,
  missingKeyHandler(_languages, _namespace, key) {
    throw new Error(`No string for ${key}`);
  },
});

/**
 * Starts the whole app on the phone fakes, at Home. `seed(store)` may first save records with the real thunks.
 * With `onboarded` false it starts on whatever is stored, as a restart or a first launch does.
 */
export async function renderApp({onboarded = true, premium = false, settings, seed} = {}) {
  if (onboarded) {
    const store = await openStore();
    await store.dispatch(finishOnboarding('Me'));
    if (settings) {
      await store.dispatch(updateSettings(settings));
    }
    await seed?.(store);
  }
  if (premium) {
    await Billing.purchase('lifetime');
  }
  const app = await render(<App />);
  await find(/^(home\.measure|onboarding\.next|startup\.retry)$/);
  return app;
}

/** The preset ends every animation after 16 ms. */
const TRANSITION_MS = 20;
const realSetTimeout = setTimeout;
const PATIENCE = {timeout: 20000};

export const find = (testID) => screen.findByTestId(testID, {}, PATIENCE);

/** Presses a control once it is there, and lets what that starts settle. */
export async function press(testID) {
  const [control] = await screen.findAllByTestId(testID, {}, PATIENCE);
  await fireEvent.press(control);
  await act(() => new Promise((resolve) => realSetTimeout(resolve, TRANSITION_MS)));
}

export const type = async (testID, text) => fireEvent.changeText(await find(testID), text);

/** What the next launch would load. */
export const storedState = async () => (await openStore()).getState();
