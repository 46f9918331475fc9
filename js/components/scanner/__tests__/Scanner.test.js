import {NavigationContainer, createNavigationContainerRef} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {fakeScreen} from '@sayem314/react-native-keep-awake';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo, AppState, Linking} from 'react-native';
import {trigger} from 'react-native-haptic-feedback';
import {getAnimatedStyle} from 'react-native-reanimated';
import {PaperProvider} from 'react-native-paper';
import {Provider} from 'react-redux';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {disk, fileBytes, resetDisk} from '../../../../test/fakeDisk';
import {alignFace, cameraStarted, captureFace, scanFace, scanStatus} from '../../../../test/scanFace';
import {distanceBetween, farPdOf} from '../../../domain/optics/Pd';
import {applyLanguage} from '../../../i18n';
import {finishOnboarding, openStore} from '../../../state';
import {QUICK_SCAN} from '../kinds/QuickScan';
import {STALL_MS} from '../ScanRunner';
import {Scanner} from '../Scanner';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// Development builds print each frame's facts, which is a render that no release has.
jest.mock('../../../platform/Camera/phone/DebugOverlay', () => ({DebugOverlay: null}));

const Stack = createStackNavigator();
const Blank = () => null;
const HIDDEN = {includeHiddenElements: true};
const NOTHING_HELD = {frames: 0, images: 0};
const appStateListeners = new Set();

const haptics = () => trigger.mock.calls.map(([effect]) => effect);
const setAppState = (state) => act(async () => [...appStateListeners].forEach((listener) => listener(state)));
const press = (testID) => fireEvent.press(screen.getByTestId(testID));

async function open() {
  const navigation = createNavigationContainerRef();
  const [onCapture, onRender] = [jest.fn(), jest.fn()];
  const store = await openStore();
  await store.dispatch(finishOnboarding('Me'));
  await render(
    <Provider store={store}>
      <PaperProvider>
        <NavigationContainer ref={navigation} initialState={{routes: [{name: 'home'}, {name: 'scan'}]}}>
          <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
            <Stack.Screen name="home" component={Blank} />
            <Stack.Screen name="other" component={Blank} />
            <Stack.Screen name="secondScan">{() => <Scanner kind={QUICK_SCAN} />}</Stack.Screen>
            <Stack.Screen name="scan">
              {() => (
                <Profiler id="scan" onRender={onRender}>
                  <Scanner kind={QUICK_SCAN} onCapture={onCapture} />
                </Profiler>
              )}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </Provider>,
  );
  return {navigation, onCapture, onRender};
}

/** Leaves the scan part-way through its burst, holding photos. */
async function startBurst() {
  await alignFace();
  await press('measure.capture');
  await fakeCamera.play({}, {frames: 14, gapMs: 200});
  expect(fakeCamera.undisposed().images).toBeGreaterThan(0);
}

beforeEach(async () => {
  await applyLanguage('en');
  resetDisk();
  jest.clearAllMocks();
  AppState.addEventListener.mockImplementation((type, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});
afterEach(() => jest.useRealTimers());

describePhones('the Scanner', () => {
  test('measures a face, with a haptic at each step, and keeps only the chosen photo', async () => {
    const {onCapture} = await open();
    await alignFace();
    expect(fakeScreen.isKeptAwake()).toBe(true);
    await captureFace();

    expect(onCapture).toHaveBeenCalledTimes(1);
    const [capture] = onCapture.mock.calls[0];
    const {truth} = await fakeCamera.drawScene();
    expect(capture).toMatchObject({gaze: 'far', sample: false, photo: {width: 960, height: 1280}});
    expect(Math.abs(farPdOf(capture) - 62.8)).toBeLessThanOrEqual(0.5);
    expect(distanceBetween(capture.rightPupil, truth.pupils[0])).toBeLessThan(1);
    expect(haptics()).toEqual(['impactMedium', 'impactHeavy', 'impactHeavy', 'notificationSuccess']);
    expect(fileBytes(capture.photo.uri)).toBeDefined();
    expect(disk.files.size).toBe(1);
    expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
  });

  test('makes only a handful of bitmaps in a burst that fails', async () => {
    await open();
    await alignFace();
    await press('measure.capture');
    await fakeCamera.play({yaw: 6}, {frames: 110});
    expect(screen.getByTestId('measure.failure')).toBeVisible();
    expect(fakeCamera.bitmapsInMemory()).toBeLessThanOrEqual(6);
  });

  test('scans again after another screen has used the camera', async () => {
    const {navigation} = await open();
    await cameraStarted();
    await act(async () => navigation.navigate('secondScan'));
    await cameraStarted();
    await act(async () => navigation.goBack());
    await waitFor(() => expect(screen.getAllByTestId('measure.screen', HIDDEN)).toHaveLength(1));
    expect(fakeCamera.isRunning()).toBe(true);
    await alignFace();
  });

  test('explains a refused permission, and opens Settings', async () => {
    fakeCamera.setPermission('not-determined', {allows: false});
    await open();
    expect(await screen.findByTestId('measure.trouble')).toHaveTextContent('Camera access is off');
    await press('measure.openSettings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
    expect(fakeScreen.isKeptAwake()).toBe(false);

    fakeCamera.setPermission('authorized');
    await setAppState('active');
    await alignFace();
  });

  test('names a busy camera, lets go of everything, and scans again on Retry', async () => {
    await open();
    await startBurst();
    await fakeCamera.interrupt();
    // Android is given a few seconds to get the camera back.
    expect(await screen.findByTestId('measure.trouble', {}, {timeout: 15000})).toHaveTextContent('The camera is busy');
    expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
    await press('measure.retry');
    await alignFace();
  });
});

describe('guidance', () => {
  test.each([
    ['Move closer', {distanceMm: 400}],
    ['Move back', {distanceMm: 160}],
    ['Look straight', {yaw: 12}],
    ['Open your eyes', {blink: 1}],
    ['Better light needed', {light: 0.12, backgroundLight: 1}],
    ['One face only', {secondFace: true}],
  ])('says and announces "%s" for %j, and is never Ready', async (status, face) => {
    await open();
    await cameraStarted();
    await fakeCamera.play(face, {frames: 20});
    expect(scanStatus()).toHaveTextContent(status);
    expect(screen.getByTestId('measure.capture')).toBeDisabled();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining(status));
    expect(haptics()).toEqual([]);
  });

  test.each([
    ['Better light needed', 0.08],
    ['No face in view', 1],
  ])('says "%s" when the detector finds nobody in light of %d', async (status, light) => {
    await open();
    await cameraStarted();
    await fakeCamera.play({...(await fakeCamera.drawScene({light})), detection: {faceCount: 0, face: null}});
    expect(scanStatus()).toHaveTextContent(status);
  });

  test('moves the markers with the pupils, mirrored, without a render', async () => {
    const {onRender} = await open();
    await cameraStarted();
    const layout = {width: 324, height: 500};
    await fireEvent(screen.getByTestId('measure.viewfinder', HIDDEN), 'layout', {nativeEvent: {layout}});
    await fakeCamera.play({gaze: 'phone'});
    onRender.mockClear();

    const {truth} = await fakeCamera.play({gaze: 'phone', offset: {x: 9, y: -5}}, {frames: 13});
    // The oval is 300 wide, so the preview is 600; a marker's box is 48.
    const expected = {x: (960 - truth.pupils[0].x) * (600 / 960) - 24, y: truth.pupils[0].y * (600 / 960) - 24};
    await waitFor(() => {
      const [{translateX}, {translateY}] = getAnimatedStyle(
        screen.getByTestId('measure.marker.right', HIDDEN),
      ).transform;
      expect(distanceBetween({x: translateX, y: translateY}, expected)).toBeLessThan(1);
    });
    expect(onRender).not.toHaveBeenCalled();

    await fakeCamera.play({gaze: 'phone'}, {frames: 30});
    expect(scanStatus()).toHaveTextContent('Ready');
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  test('asks for a far gaze and counts down', async () => {
    await open();
    await alignFace();
    await press('measure.capture');
    expect(screen.getByText('Look over the top of the phone.')).toBeVisible();
    expect(screen.getByTestId('measure.countdown', HIDDEN)).toHaveTextContent('2');
    await fakeCamera.play({}, {frames: 6, gapMs: 200});
    expect(screen.getByTestId('measure.countdown', HIDDEN)).toHaveTextContent('1');
  });
});

describe('a capture that fails', () => {
  async function expectFailure(reason) {
    expect(screen.getByTestId('measure.failure')).toHaveTextContent("Couldn't measure reliably, try again");
    expect(screen.getByTestId('measure.reason')).toHaveTextContent(reason);
    expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
  }

  test('says that the eyes looked aside, and the next try works', async () => {
    const {onCapture} = await open();
    await alignFace();
    await captureFace({gaze: 15});
    await expectFailure(/straight ahead/);
    expect(haptics().at(-1)).toBe('notificationError');
    await scanFace({gaze: 'phone'});
    expect(onCapture.mock.calls).toEqual([[expect.objectContaining({gaze: 'unsure'})]]);
    expect(screen.queryByTestId('measure.failure')).toBeNull();
  });

  test('refuses a PD out of range', async () => {
    const {onCapture} = await open();
    await scanFace({pdMm: 83, distanceMm: 280});
    await expectFailure(/45 to 80 mm/);
    expect(onCapture).not.toHaveBeenCalled();
  });

  test('says that the disk is full', async () => {
    await open();
    disk.isFull = true;
    await scanFace();
    await expectFailure(/free space/);
  });

  test('does not wait for ever on a camera that has frozen', async () => {
    await open();
    await startBurst();
    jest.useFakeTimers();
    await fakeCamera.play();
    await act(async () => jest.advanceTimersByTime(STALL_MS));
    await expectFailure(/too slow/);
  });

  test('ends when the app goes to the background, and starts afresh on return', async () => {
    await open();
    await startBurst();
    await setAppState('background');
    expect(fakeCamera.isRunning()).toBe(false);
    expect(fakeScreen.isKeptAwake()).toBe(false);
    await setAppState('active');
    await expectFailure(/interrupted/);
    await alignFace();
  });
});

describe('leaving', () => {
  test.each([
    ['going back', (navigation) => navigation.goBack()],
    ['another screen', (navigation) => navigation.navigate('other')],
  ])('by %s stops the camera, even with a frame on its way', async (_, leave) => {
    const {navigation, onCapture} = await open();
    await startBurst();
    const sendLateFrame = fakeCamera.holdCamera();
    await act(async () => leave(navigation));
    await sendLateFrame(await fakeCamera.drawScene());

    expect(fakeCamera.isRunning()).toBe(false);
    expect(fakeScreen.isKeptAwake()).toBe(false);
    expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
    expect(haptics().at(-1)).toBe('impactHeavy');
    expect(onCapture).not.toHaveBeenCalled();
  });

  test('while the photo is being written leaves no file', async () => {
    const {navigation, onCapture} = await open();
    await startBurst();
    let finishWriting;
    disk.intercept = () => new Promise((resolve) => (finishWriting = resolve));
    await fakeCamera.play({}, {frames: 8});
    expect(scanStatus()).toHaveTextContent('Done');
    await act(async () => navigation.goBack());
    disk.intercept = null;
    await act(async () => finishWriting());

    await waitFor(() => expect(disk.calls).toContain('unlink'));
    expect(disk.files.size).toBe(0);
    expect(fakeCamera.undisposed()).toEqual(NOTHING_HELD);
    expect(onCapture).not.toHaveBeenCalled();
  });
});

test('a phone with no front camera says so, and offers no sample', async () => {
  fakeCamera.removeFrontCamera();
  await open();
  expect(await screen.findByTestId('measure.trouble')).toHaveTextContent('No camera found');
  expect(screen.queryByTestId('measure.sample')).toBeNull();
});
