import {act, screen, waitFor} from '@testing-library/react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {resetDisk} from '../../../../test/fakeDisk';
import {leanPhoneBack} from '../../../../test/fakeGravity';
import {describePhones} from '../../../../test/describePhones';
import {makePrescription, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {alignFace, cameraStarted, captureFace, scanStatus} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {selectPrescriptions} from '../../../state';
import {IN_FRAME, setLensBottoms} from './support';

const EYE = {sph: -1, add: 2};
const FRAME = {lensWidthMm: 50, bridgeMm: 18, armMm: null, lensHeightMm: 36};

async function open() {
  resetDisk();
  seedPhone({
    measurements: [makeTypedPd({farPdMm: 63, rightPdMm: 31.5, leftPdMm: 31.5})],
    prescriptions: [makePrescription({rightEye: EYE, leftEye: EYE, frame: FRAME})],
  });
  await renderApp({onboarded: false, premium: true});
  for (const control of ['home.order', 'order.frame', 'frame.fitting']) {
    await press(control);
  }
}

const keptHeights = async () => selectPrescriptions(await storedState())[0].fittingHeights;

async function typeHeights(right, left) {
  await type('fitting.right', right);
  await type('fitting.left', left);
  await press('fitting.save');
}

test('typed heights are checked, kept and removed', async () => {
  await open();
  await typeHeights('20', '');
  expect(screen.getByText('Type a number from 8 to 36.')).toBeOnTheScreen();
  await typeHeights('21', '12');
  expect(await find('fitting.uneven')).toBeOnTheScreen();
  expect(await keptHeights()).toBeNull();

  await typeHeights('13,5 mm', '14');
  expect(await find('frame.fitting')).toHaveTextContent(/Right \(OD\) 13.5 mm · Left \(OS\) 14.0 mm/);
  expect(await find('frame.shallow')).toBeOnTheScreen();
  expect(await keptHeights()).toEqual({source: 'typed', rightMm: 13.5, leftMm: 14, errorMm: null, frameSize: '50-18'});

  await press('frame.fitting');
  await typeHeights('', ' ');
  await waitFor(async () => expect(await keptHeights()).toBeNull());
});

test('Back asks before it drops typed heights', async () => {
  await open();
  await type('fitting.right', '20');
  await press('bar.back');
  expect(await find('confirm.yes')).toBeOnTheScreen();
});

describePhones('measuring', () => {
  test('waits for an upright phone at eye level, and allows for the tilt that is left', async () => {
    await open();
    await press('fitting.measure');
    await cameraStarted();
    const statusFor = async (tilt, face) => {
      leanPhoneBack(tilt);
      await fakeCamera.play({...IN_FRAME, ...face}, {frames: 8, gapMs: 200});
      return scanStatus();
    };
    expect(await statusFor(25)).toHaveTextContent('Hold the phone upright');
    expect(await statusFor(0, {offset: {x: 0, y: -30}})).toHaveTextContent('Raise the phone');
    expect(await statusFor(0, {offset: {x: 0, y: 30}})).toHaveTextContent('Lower the phone');
    expect(await statusFor(0, {pitch: 16})).toHaveTextContent('Look straight');

    // Unsensed, these 4° would take off nearly 2 mm.
    leanPhoneBack(4);
    const face = {...IN_FRAME, pitch: 4};
    await alignFace(face);
    await captureFace(face);
    expect(await find('fitting.review.save')).toBeDisabled();
    await setLensBottoms(face);
    await press('fitting.review.save');

    expect(await find('fitting.done')).toBeOnTheScreen();
    const heights = await keptHeights();
    expect(heights).toMatchObject({source: 'measured', errorMm: 2.2, frameSize: '50-18'});
    expect(Math.max(Math.abs(heights.rightMm - 21), Math.abs(heights.leftMm - 21))).toBeLessThan(0.5);
    await act(async () => {});
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });
});

test('with no sensor it asks how the phone was held, and states a wider error', async () => {
  await open();
  await press('fitting.measure');
  for (const answer of ['fitting.notUpright', 'fitting.upright']) {
    await alignFace(IN_FRAME);
    await captureFace(IN_FRAME);
    await press(answer);
  }
  await setLensBottoms(IN_FRAME);
  expect(await find('fitting.status')).toHaveTextContent(/±2.9\smm/);
});
