import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {fakeDepth} from '../../../../test/fakeDepth';
import {disk, resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement} from '../../../../test/records';
import {find, press, renderApp} from '../../../../test/renderApp';
import {cameraStarted} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {sweepCard} from '../../../../test/sweepCard';
import {openCalibration, storedCalibration} from './support';

const PERSON = {irisMm: 11.1};
const NOTHING_HELD = {frames: 0, images: 0};

async function startDepth() {
  await openCalibration();
  await press('calibration.scanDepth');
  await cameraStarted();
}

beforeEach(() => {
  resetDisk();
  fakeDepth.fit();
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['disparity-16-bit', {width: 4032, height: 3024}],
  ['disparity-32-bit', {width: 3024, height: 4032}],
  ['depth-16-bit', {width: 3088, height: 2316}],
  ['depth-32-bit', {width: 640, height: 480}],
])('%s with intrinsics for %j gives the iris width', async (pixelFormat, reference) => {
  const focal = 0.8 * Math.max(reference.width, reference.height);
  const cameraCalibrationData = {
    cameraIntrinsicMatrix: [focal, 0, 0, 0, focal, 0, reference.width / 2, reference.height / 2, 1],
    intrinsicMatrixReferenceDimensions: reference,
  };
  await startDepth();
  await fakeDepth.play({...PERSON, focalPx: 0.8 * 1280}, {pixelFormat, cameraCalibrationData});
  await press('review.save');

  const {method, irisMm, scaleError} = await storedCalibration();
  expect({method, scaleError}).toEqual({method: 'depth', scaleError: 0.008});
  expect(Math.abs(irisMm - 11.1)).toBeLessThan(0.08);
  expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
  expect(disk.files.size).toBe(0);
  // The scan that follows is on the plain camera.
  await cameraStarted();
  expect(fakeDepth.isRunning()).toBe(false);
});

test.each([
  ['relative depth', {depthDataAccuracy: 'relative'}],
  ['filtered depth', {isDepthDataFiltered: true}],
  ['a buffer on its side', {cannotTurn: true}],
  ['a mirrored buffer', {cannotUnmirror: true}],
  ['no intrinsics', {cameraCalibrationData: undefined}],
  ['holes on the lids', {head: {heightAt: () => NaN}}],
  ['depth from another moment', {lagMs: 100}],
  ['an impossible iris', {focalShare: 0.5}],
])('%s leads to the card', async (_, fault) => {
  await startDepth();
  await fakeDepth.play(PERSON, fault);
  expect(await find('review.depthFailed')).toHaveTextContent(/card works as well/);
  expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
});

test('after the session fails, the card calibrates on the plain camera', async () => {
  await startDepth();
  await fakeCamera.emitError();
  await press('review.useCard');
  await sweepCard(PERSON);
  await press('review.save');
  await waitFor(async () => expect(await storedCalibration()).toMatchObject({method: 'card'}));
});

test.each([
  ['an iPad', () => jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(true)],
  [
    'an iPad that runs the iPhone app',
    () => jest.spyOn(Platform, 'constants', 'get').mockReturnValue({...Platform.constants, systemName: 'iPadOS'}),
  ],
  ['Android', () => jest.replaceProperty(Platform, 'OS', 'android')],
  ['an iPhone with no Face ID', fakeCamera.reset],
])('%s is offered the card and not depth', async (_, become) => {
  become();
  await openCalibration();
  await find('calibration.scanCard');
  expect(screen.queryByTestId('calibration.scanDepth')).toBeNull();
});

test("from Home's next step, depth leads back to a calibrated PD", async () => {
  seedPhone({measurements: [makeMeasurement()]});
  await renderApp();
  await press('home.next');
  await press('calibration.scanDepth');
  await cameraStarted();
  await fakeDepth.play(PERSON);
  await press('review.save');
  // 62.8 mm on an 11.7 mm iris is 59.6 mm on this one.
  expect(await find('home.farPd')).toHaveTextContent(/(59|60) mm/);
  expect(screen.getByTestId('home.error')).toHaveTextContent(/within 1\.5 mm/);
  expect(screen.getByTestId('home.next')).toHaveAccessibleName('Add prescription');
});
