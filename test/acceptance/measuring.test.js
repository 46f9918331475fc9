import {screen} from '@testing-library/react-native';
import {fakeCamera} from '../fakeCamera';
import {resetDisk} from '../fakeDisk';
import {describePhones} from '../describePhones';
import {find, press, renderApp} from '../renderApp';
import {cameraStarted, scanFace, scanStatus} from '../scanFace';
import {shownMm} from './shownMm';

beforeEach(resetDisk);

describePhones('measuring', () => {
  test('acceptance 1: finishing onboarding shows Home with "Me" and no measurements', async () => {
    fakeCamera.setPermission('not-determined');
    await renderApp({onboarded: false});
    await press('onboarding.next');
    expect(await find('onboarding.next')).toHaveAccessibleName('I understand');
    await press('onboarding.next');
    await press('onboarding.next');

    expect(await find('home.empty')).toHaveTextContent('No measurements yet – Measure now');
    expect(screen.getByRole('heading', {name: 'Me'})).toBeVisible();
    expect(fakeCamera.promptCount()).toBe(0);
  });

  test('acceptance 2: with the camera denied, Measure shows the explainer and Open Settings', async () => {
    fakeCamera.setPermission('denied');
    await renderApp();
    await press('home.measure');

    expect(await find('measure.openSettings')).toHaveAccessibleName('Open Settings');
    expect(screen.getByTestId('measure.trouble')).toHaveTextContent(/camera/i);
    expect(fakeCamera.isRunning()).toBe(false);
  });

  test('acceptance 3: two faces are never Ready, and Capture stays disabled', async () => {
    await renderApp();
    await press('home.measure');
    await cameraStarted();
    const scene = await fakeCamera.drawScene({gaze: 'phone'});

    for (let frame = 0; frame < 30; frame++) {
      await fakeCamera.play({...scene, detection: {...scene.detection, faceCount: 2}});
      expect(scanStatus()).not.toHaveTextContent('Ready');
      expect(screen.getByTestId('measure.capture')).toBeDisabled();
    }
  });

  test('acceptance 4: a free user sees "≈ 63 mm" with a lock, and History lists it after saving', async () => {
    await renderApp();
    await press('home.measure');
    await scanFace();

    expect(await find('result.farPd')).toHaveTextContent('≈ 63 mm');
    expect(screen.getByTestId('result.lock')).toBeVisible();
    await press('result.save');
    expect(await find('history.row')).toHaveTextContent(/≈ 63 mm/);
  });

  test('acceptance 5: with Premium the same measurement shows 62.8 mm far and 58.8 mm near', async () => {
    await renderApp({premium: true});
    await press('home.measure');
    await scanFace();

    // The scan reads the drawn 62.8 mm to within a few tenths. Each nudge of a pupil takes off or adds one.
    const tenthsOver = Math.round(((await shownMm('result.farPd')) - 62.8) * 10);
    expect(Math.abs(tenthsOver)).toBeLessThanOrEqual(3);
    await press('result.adjust');
    for (let count = 0; count < Math.abs(tenthsOver); count++) {
      await press(tenthsOver > 0 ? 'result.nudge.right' : 'result.nudge.left');
    }
    await press('result.done');

    expect(await find('result.farPd')).toHaveTextContent('62.8 mm');
    expect(screen.getByTestId('result.nearPd')).toHaveTextContent('58.8 mm');
    expect(screen.getByText('Near PD at 400 mm')).toBeVisible();
    expect(screen.queryByTestId('result.lock')).toBeNull();
  });
});
