import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {describePhones} from '../../../test/describePhones';
import {resetDisk} from '../../../test/fakeDisk';
import {find, press, renderApp} from '../../../test/renderApp';

const tapAt = (testID, pageX, pageY) => fireEvent.press(screen.getByTestId(testID), {nativeEvent: {pageX, pageY}});

beforeEach(resetDisk);

describePhones('taps', () => {
  test('a double tap on Next does not accept the medical notice, and a later tap does', async () => {
    await renderApp({onboarded: false});
    await tapAt('onboarding.next', 200, 780);
    await tapAt('onboarding.next', 206, 771);
    expect(screen.getByTestId('onboarding.notice')).toBeVisible();

    await waitFor(() => expect(screen.queryAllByTestId('app.shield').length).toBe(0), {timeout: 5000});
    await tapAt('onboarding.next', 206, 771);
    expect(screen.getByTestId('onboarding.reminders')).toBeVisible();
  });

  test('a quick tap somewhere else is not lost', async () => {
    await renderApp({onboarded: false});
    await tapAt('onboarding.next', 60, 780);
    await tapAt('onboarding.next', 300, 780);
    expect(screen.getByTestId('onboarding.reminders')).toBeVisible();
  });

  test('a stepper counts every tap', async () => {
    await renderApp();
    await press('home.settings');
    await find('settings.distance.more');
    await tapAt('settings.distance.more', 300, 400);
    await tapAt('settings.distance.more', 300, 400);
    expect(await screen.findByText('420 mm')).toBeVisible();
  });

  test('a sheet puts the keyboard away as it opens', async () => {
    await renderApp();
    const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await press('home.switcher');
    await find('switcher.manage');
    expect(dismiss).toHaveBeenCalledTimes(1);
  });
});
