import {act, fireEvent, screen} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {resetDisk} from '../../../../test/fakeDisk';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {alignFace, cameraStarted, captureFace, scanFace, scanStatus} from '../../../../test/scanFace';
import {SILENCE_LIMIT_MS} from '../../../platform/Camera/FrameWatchdog';
import {addProfile, selectActiveProfile, selectMeasurements, selectProfiles, setCalibration} from '../../../state';

const shownMm = async (testID) => Number((await find(testID)).children.join('').match(/[\d.]+/)[0]);
const shownFarMm = () => shownMm('result.farPd');

beforeEach(resetDisk);
afterEach(() => jest.useRealTimers());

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

test('Measure names the person, and a switch there holds through Retake and Save', async () => {
  await renderApp({premium: true, seed: (store) => store.dispatch(addProfile('Ada'))});
  const before = await storedState();
  const active = selectActiveProfile(before);
  const other = selectProfiles(before).find(({id}) => id !== active.id);
  await press('home.measure');
  expect(await find('measure.who.name')).toHaveTextContent(active.name);
  await alignFace();
  await press('measure.who');
  await press(`measure.who.${other.id}`);
  expect(screen.getByTestId('measure.capture')).toBeDisabled();

  await scanFace();
  await press('result.retake');
  expect(await find('measure.who.name')).toHaveTextContent(other.name);
  await scanFace();
  await press('result.save');
  await find('history.row');
  const after = await storedState();
  expect(selectMeasurements(after).map(({profileId}) => profileId)).toEqual([other.id]);
  expect(selectActiveProfile(after).id).toBe(active.id);
});

test('a name picked during the countdown stops the scan, and the next is that person’s', async () => {
  await renderApp({seed: (store) => store.dispatch(addProfile('Ada'))});
  const ada = selectProfiles(await storedState()).find(({name}) => name === 'Ada');
  await press('home.measure');
  await alignFace();
  await press('measure.capture');
  await press('measure.who');
  expect(fakeCamera.isRunning()).toBe(false);
  await press(`measure.who.${ada.id}`);
  await scanFace();
  expect(await find('result.profile.name')).toHaveTextContent('Ada');
});

test('a PD under 45 mm points to typing one in, for longer than the reason shows', async () => {
  await renderApp();
  await press('home.measure');
  const child = {pdMm: 43, distanceMm: 200};
  await scanFace(child);
  expect(screen.getByTestId('measure.reason')).toHaveTextContent(/under 45 mm/);
  await alignFace(child);
  await press('measure.typePd');
  expect(await find('typedPd.save')).toBeVisible();
});

test('a scan that another screen asked for is saved and returns there', async () => {
  await renderApp({premium: true});
  await press('home.report');
  await press('report.measure');
  await scanFace();
  await press('result.save');
  await find('report.share');
  expect(screen.queryAllByTestId(/^(history.row|measure.screen)$/, {includeHiddenElements: true}).length).toBe(0);
});

test.each(['front', 'back'])(
  'on the %s camera, a child who looks far all along is asked, and reads true',
  async (camera) => {
    await renderApp({premium: true});
    await press('home.measure');
    if (camera === 'back') {
      await press('measure.switchCamera');
    }
    await alignFace({pdMm: 54, distanceMm: 220, gaze: 'far'});
    await captureFace({pdMm: 54, distanceMm: 220, gaze: 'far'});
    expect(await find('result.gaze.phone')).not.toBeChecked();
    expect(screen.queryByTestId('result.farPd')).toBeNull();
    await press('result.gaze.far');
    expect(Math.abs((await shownFarMm()) - 54)).toBeLessThanOrEqual(0.5);
  },
);

test('eyes outside the part of the preview that shows are never Ready', async () => {
  await renderApp();
  await press('home.measure');
  await cameraStarted();
  await fakeCamera.play({gaze: 'phone', offset: {x: 0, y: -110}}, {frames: 20});
  expect(scanStatus()).toHaveTextContent('Centre your face');
});

describePhones('right and left', () => {
  const SIDES = {rightPdMm: 30, leftPdMm: 33};

  async function expectSides() {
    expect(Math.abs((await shownMm('result.rightPd')) - 30)).toBeLessThanOrEqual(0.6);
    expect(Math.abs((await shownMm('result.leftPd')) - 33)).toBeLessThanOrEqual(0.6);
  }

  // Corrected with the wrong sign, this turn moves each side by 2 mm.
  test.each([-2.2, 2.2])('hold on the front camera for a head turned by %d°', async (yaw) => {
    await renderApp({premium: true});
    await press('home.measure');
    await cameraStarted();
    expect([fakeCamera.position(), fakeCamera.isPreviewMirrored()]).toEqual(['front', true]);
    await scanFace({...SIDES, yaw});
    await expectSides();
  });

  test('hold on the back camera', async () => {
    await renderApp({premium: true});
    await press('home.measure');
    await press('measure.switchCamera');
    await cameraStarted();
    expect([fakeCamera.position(), fakeCamera.isPreviewMirrored()]).toEqual(['back', false]);
    await scanFace({...SIDES, gaze: 'far'});
    expect(Math.abs((await shownFarMm()) - 63)).toBeLessThanOrEqual(0.5);
    await expectSides();
  });
});

describePhones('a camera that gives no frames', () => {
  test.each([0, 15])('after %i is said to have stopped, and Retry opens it again', async (frames) => {
    const scene = await fakeCamera.drawScene({gaze: 'phone'});
    await renderApp();
    await press('home.measure');
    jest.useFakeTimers();
    await fireEvent.press(screen.getByTestId('measure.switchCamera'));
    await fakeCamera.play(scene, {frames});
    await act(async () => jest.advanceTimersByTime(SILENCE_LIMIT_MS));
    jest.useRealTimers();
    expect(screen.getByTestId('measure.trouble')).toHaveTextContent('The camera stopped');
    await press('measure.retry');
    await alignFace();
  });
});
