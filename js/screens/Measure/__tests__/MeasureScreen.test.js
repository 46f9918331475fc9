import {screen} from '@testing-library/react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {resetDisk} from '../../../../test/fakeDisk';
import {find, press, renderApp} from '../../../../test/renderApp';
import {cameraStarted, scanFace, scanStatus} from '../../../../test/scanFace';
import {selectActiveProfile, setCalibration} from '../../../state';

const shownFarMm = async () => Number((await find('result.farPd')).children.join('').match(/[\d.]+/)[0]);

beforeEach(resetDisk);

test('a scan leads to its Result, and Retake to a fresh scan', async () => {
  await renderApp({premium: true});
  await press('home.measure');
  await scanFace();
  expect(Math.abs((await shownFarMm()) - 62.8)).toBeLessThanOrEqual(0.5);
  expect(fakeCamera.isRunning()).toBe(false);

  await press('result.retake');
  await cameraStarted();
  expect(scanStatus()).toHaveTextContent('Starting camera…');
  expect(screen.getByTestId('measure.capture')).toBeDisabled();
  await scanFace({pdMm: 58});
  expect(Math.abs((await shownFarMm()) - 58)).toBeLessThanOrEqual(0.5);
});

test("a child whom the average iris would put out of range is measured with the profile's own", async () => {
  const calibration = {irisMm: 12.6, method: 'card', calibratedAt: '2026-05-01T10:00:00.000Z'};
  await renderApp({
    premium: true,
    seed: (store) => store.dispatch(setCalibration(selectActiveProfile(store.getState()).id, calibration)),
  });
  await press('home.measure');
  await scanFace({pdMm: 47, irisMm: 12.6, distanceMm: 215});
  expect(Math.abs((await shownFarMm()) - 47)).toBeLessThanOrEqual(0.5);
});
