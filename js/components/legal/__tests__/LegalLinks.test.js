import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {find, press, renderApp} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';

jest.mock('../../../../json/build.json', () => ({
  ...jest.requireActual('../../../../json/build.json'),
  privacyPolicyUrl: 'https://pupilgauge.example/privacy',
  termsUrl: '',
}));

beforeEach(async () => {
  resetDisk();
  seedPhone();
  Linking.openURL.mockReset().mockResolvedValue();
  await renderApp();
});

test.each([
  ['settings', 'home.settings'],
  ['paywall', 'home.vault'],
])('the %s screen has the link that is set, and not the other', async (name, control) => {
  await press(control);
  await press(`${name}.privacyPolicy`);
  expect(Linking.openURL).toHaveBeenCalledWith('https://pupilgauge.example/privacy');
  expect(screen.queryByTestId(`${name}.termsOfUse`)).toBeNull();
});

test('a phone that cannot open a link shows its address', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await press('home.settings');
  await press('settings.privacyPolicy');
  expect(await screen.findByText(/pupilgauge\.example\/privacy/)).toBeOnTheScreen();
});

test('the privacy sheet says what face data and depth are used for', async () => {
  await press('home.settings');
  await press('settings.privacy');
  expect(await find('privacy')).toHaveTextContent(/TrueDepth.*only to measure/);
});
