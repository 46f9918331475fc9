import {screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement} from '../../../../test/records';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {SUPPORT_EMAIL} from '../../../BuildSettings';
import {setCrashReporting} from '../../../platform/CrashReports';
import {selectMeasurements, selectSettings} from '../../../state';

jest.mock('../../../platform/CrashReports');

async function openSettings(records) {
  seedPhone(records);
  await renderApp();
  await press('home.settings');
}

beforeEach(resetDisk);

test('the reading distance stops at 500 mm, and leaves saved measurements as they were', async () => {
  const measurement = makeMeasurement();
  await openSettings({measurements: [measurement], settings: {readingDistanceMm: 490}});
  await press('settings.distance.more');
  await waitFor(() => expect(screen.getByTestId('settings.distance')).toHaveTextContent('500 mm'));
  expect(screen.getByTestId('settings.distance.more')).toBeDisabled();

  const state = await storedState();
  expect(selectSettings(state).readingDistanceMm).toBe(500);
  expect(selectMeasurements(state)).toEqual([measurement]);
});

test('crash reports are off until they are switched on, and follow the switch', async () => {
  await openSettings();
  expect(await find('settings.analytics')).not.toBeChecked();
  expect(setCrashReporting).not.toHaveBeenCalledWith(true);
  await press('settings.analytics');
  await waitFor(() => expect(setCrashReporting).toHaveBeenLastCalledWith(true));
  await press('settings.analytics');
  await waitFor(() => expect(setCrashReporting).toHaveBeenLastCalledWith(false));
});

test('support opens a mail, or gives the address when there is no mail app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));
  await openSettings();
  await press('settings.support');
  expect(openURL).toHaveBeenCalledWith(`mailto:${SUPPORT_EMAIL}?subject=Pupil%20Gauge`);
  expect(await find('toast.text')).toHaveTextContent(SUPPORT_EMAIL, {exact: false});
});

test('the privacy text names everything that leaves the phone', async () => {
  await openSettings();
  await press('settings.privacy');
  expect(await find('privacy')).toHaveTextContent(/Sentry.*ML Kit/);
});
