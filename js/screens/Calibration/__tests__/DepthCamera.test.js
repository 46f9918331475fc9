import {screen, waitFor} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {fakeDepth} from '../../../../test/fakeDepth';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement} from '../../../../test/records';
import {find, press, renderApp} from '../../../../test/renderApp';
import {cameraStarted} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {sweepCard} from '../../../../test/sweepCard';
import {openCalibration, saved, shownMm, storedCalibration} from './openCalibration';

const PERSON = {irisMm: 11.1};
const NOTHING_HELD = {frames: 0, images: 0};

async function startDepth() {
  await openCalibration();
  await press('precise.start');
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
])('%s with intrinsics for %j gives the PD and the iris', async (pixelFormat, reference) => {
  const focal = 0.8 * Math.max(reference.width, reference.height);
  const cameraCalibrationData = {
    cameraIntrinsicMatrix: [focal, 0, 0, 0, focal, 0, reference.width / 2, reference.height / 2, 1],
    intrinsicMatrixReferenceDimensions: reference,
  };
  await startDepth();
  await fakeDepth.play({...PERSON, focalPx: 0.8 * 1280}, {pixelFormat, cameraCalibrationData});
  expect(Math.abs((await shownMm('result.farPd')) - 62.8)).toBeLessThanOrEqual(0.4);
  expect(fakeDepth.isRunning()).toBe(false);
  expect(await saved()).toMatchObject([{totalFrom: 'depth'}]);

  const {method, irisMm} = await storedCalibration();
  expect(method).toBe('depth');
  expect(Math.abs(irisMm - 11.1)).toBeLessThan(0.08);
  expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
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
  expect(await find('precise.depthFailed')).toHaveTextContent(/card works as well/);
  expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
});

test("at a quick scan's distance it asks the user to move back, and waits", async () => {
  await startDepth();
  await fakeDepth.play({...PERSON, distanceMm: 260});
  expect(screen.getAllByText('Move back')).not.toHaveLength(0);
  await fakeDepth.play(PERSON);
  expect(Math.abs((await shownMm('result.farPd')) - 62.8)).toBeLessThanOrEqual(0.4);
});

test('after the session fails, the card calibrates on the plain camera', async () => {
  await startDepth();
  await fakeCamera.emitError();
  await press('precise.start');
  await sweepCard(PERSON);
  await press('result.save');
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
  expect(await find('precise.instruction')).toHaveTextContent(/Card on your forehead/);
  expect(screen.queryByTestId('precise.method.depth')).toBeNull();
});

test("from Home's next step, depth leads back to its PD", async () => {
  seedPhone({measurements: [makeMeasurement({farPdMm: 66.2})]});
  await renderApp();
  await press('home.next');
  await press('precise.start');
  await cameraStarted();
  await fakeDepth.play(PERSON);
  await press('result.save');
  expect(await find('home.farPd')).toHaveTextContent('≈ 63 mm');
  expect(screen.getByTestId('home.error')).toHaveTextContent(/0\.9 mm/);
});
