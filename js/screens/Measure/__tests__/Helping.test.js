import {fakeSpeaker} from '@mhpdev/react-native-speech';
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {resetDisk} from '../../../../test/fakeDisk';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {
  alignFace,
  cameraStarted,
  captureFace,
  faceWithoutIrises,
  scanFace,
  scanStatus,
} from '../../../../test/scanFace';
import {selectSettings} from '../../../state';

const HIDDEN = {includeHiddenElements: true};
const heard = () => fakeSpeaker.heard.map(({text}) => text);

async function openMeasure(settings) {
  await renderApp({premium: true, settings});
  await press('home.measure');
  await cameraStarted();
}

/** The drawn face with a thin frame's bridge and rims painted over it. */
async function faceInGlasses() {
  const scene = await fakeCamera.drawScene({gaze: 'phone'});
  const {pupils, irisPx} = scene.truth;
  const {stride} = scene.image;
  const luma = scene.image.luma.slice();
  const dot = (x, y) =>
    [0, 1, 2, 3, 4, 5].forEach((row) => {
      const at = (Math.round(y) + row) * stride + Math.round(x);
      luma.fill(25, at, at + 6);
    });
  for (const {x, y} of pupils) {
    for (let angle = 0; angle < 2 * Math.PI; angle += 0.01) {
      dot(x + 2 * irisPx * Math.cos(angle), y + 1.6 * irisPx * Math.sin(angle));
    }
  }
  for (let x = pupils[0].x + 1.9 * irisPx; x < pupils[1].x - 1.9 * irisPx; x++) {
    dot(x, pupils[0].y - 0.4 * irisPx);
  }
  return {...scene, image: {...scene.image, luma}};
}

beforeEach(() => {
  resetDisk();
  fakeSpeaker.reset();
});

describePhones('the voice', () => {
  test('speaks each instruction and the countdown on the device, and no name or value', async () => {
    await openMeasure();
    await fakeCamera.play({distanceMm: 400}, {frames: 3});
    await fakeCamera.play({gaze: 'phone'}, {frames: 2, gapMs: 700});
    await scanFace();
    await find('result.farPd');
    expect(heard()).toEqual([
      'Move closer',
      'Fill the oval with your face.',
      'Hold still',
      'Ready',
      'Tap the screen, then look far away.',
      'Look far away',
      '2',
      '1',
      'Done',
      'Glasses back on',
    ]);
    expect(fakeSpeaker.queued).toEqual(['Done', 'Glasses back on']);
    for (const line of fakeSpeaker.heard) {
      expect(line).toMatchObject({language: 'en-US', isOnDevice: true, speed: 1});
    }
  });

  test('stops at mute, which is remembered, and on leaving', async () => {
    await openMeasure();
    await fakeCamera.play({distanceMm: 400});
    await press('measure.mute');
    await fakeCamera.play({yaw: 12}, {frames: 3, gapMs: 700});
    expect(fakeSpeaker.queued).toEqual([]);
    expect(selectSettings(await storedState()).voiceOn).toBe(false);

    await press('measure.mute');
    await fakeCamera.play({yaw: 12});
    expect(fakeSpeaker.queued).toContain('Look straight');
    await press('bar.back');
    expect(fakeSpeaker.queued).toEqual([]);
  });

  test.each([
    ['the phone is silenced', () => (fakeSpeaker.isSilenced = true)],
    ['there is no speech engine', () => (fakeSpeaker.hasEngine = false)],
    ['a screen reader is on', () => AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)],
  ])('is silent when %s, and the scan goes on', async (_, arrange) => {
    arrange();
    await openMeasure();
    await alignFace();
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
    expect(heard()).toEqual([]);
  });
});

test('a tap anywhere captures, once Ready', async () => {
  await openMeasure();
  await fakeCamera.play({gaze: 'phone'}, {frames: 14});
  expect(screen.queryAllByTestId('measure.anywhere', HIDDEN).length).toBe(0);
  await fakeCamera.play({gaze: 'phone'});
  await captureFace({gaze: 'far'}, 'measure.anywhere');
  expect(await find('result.farPd')).toBeVisible();
});

test.each([
  [{distanceMm: 400}, 'front', 'closer'],
  [{distanceMm: 160}, 'front', 'farther'],
  // Turned to their own left, they must turn to their right, which a mirror shows on the right.
  [{yaw: 12}, 'front', 'right'],
  [{yaw: 12}, 'back', 'left'],
  [{yaw: -12}, 'front', 'left'],
  [{roll: 9}, 'front', 'anticlockwise'],
  [{roll: 9}, 'back', 'clockwise'],
])('%j on the %s camera shows the arrow %s', async (face, camera, arrow) => {
  await openMeasure();
  if (camera === 'back') {
    await press('measure.switchCamera');
  }
  await fakeCamera.play(face);
  expect(screen.getByTestId(`measure.arrow.${arrow}`, HIDDEN)).toBeTruthy();
});

test('glasses are refused, with no capture by hand, until the person says that they wear none', async () => {
  await openMeasure();
  const scene = await faceInGlasses();
  await fakeCamera.play(scene, {frames: 30, gapMs: 1000});
  expect(scanStatus()).toHaveTextContent('Take off your glasses');
  expect(screen.queryAllByTestId('measure.byHand').length).toBe(0);
  await press('measure.noGlasses');
  await alignFace(scene);
});

describePhones('capturing anyway', () => {
  test('is offered after 20 seconds of refusals with the rule met, and leads to markers by hand', async () => {
    await openMeasure();
    const scene = await faceWithoutIrises();
    await fakeCamera.play({yaw: 12}, {frames: 25, gapMs: 1000});
    await fakeCamera.play(scene, {frames: 19, gapMs: 1000});
    expect(screen.queryAllByTestId('measure.byHand').length).toBe(0);
    await fakeCamera.play(scene, {frames: 2, gapMs: 1000});
    expect(heard().at(-1)).toMatch(/capture anyway/);
    expect(screen.getByTestId('measure.capture')).toBeDisabled();

    await press('measure.byHand');
    expect(await find('confirm')).toHaveTextContent(/Are your glasses off\?/);
    await captureFace(scene, 'confirm.yes');
    expect(heard().slice(-5, -1)).toEqual(['Look far away', '2', '1', 'Done']);
    expect(await find('result.unplaced')).toBeVisible();
    expect(screen.queryAllByTestId('result.farPd').length).toBe(0);
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });
});
