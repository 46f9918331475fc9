import {screen} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {alignFace, captureFace, scanFace} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {sweepCard} from '../../../../test/sweepCard';
import {hasPhotoFile} from '../../../platform/Photos';
import {selectMeasurements, selectProfileById} from '../../../state';
import {openCalibration, storedCalibration} from './support';

const OLD_CARD = {irisMm: 11.1, method: 'card', scaleError: null, calibratedAt: '2020-01-01T00:00:00.000Z'};

const storedPds = async () => selectMeasurements(await storedState());
const shownMm = async (testID) => Number(/[\d.]+/.exec((await find(testID)).props.children)[0]);

async function scanWithKnownPd(typed, face) {
  await type('calibration.knownPd', typed);
  await press('calibration.scanKnown');
  await scanFace(face);
}

beforeEach(resetDisk);

test("an optician's PD and a scan give the iris width, and that scan becomes the person's PD", async () => {
  await openCalibration();
  await scanWithKnownPd('31,3 / 31,5', {irisMm: 11.1});
  expect(await find('review.knownPd')).toHaveTextContent(/62\.8 mm/);
  await press('review.save');

  expect(await find('profiles.row')).toHaveTextContent(/Calibrated/);
  expect(await storedCalibration()).toMatchObject({
    method: 'knownPd',
    irisMm: expect.closeTo(11.1, 1),
    scaleError: 0.009,
  });
  expect(await storedPds()).toMatchObject([{farPdMm: 62.8, scaleMethod: 'knownPd'}]);
});

test.each([
  [46, 12.3, 200],
  [75, 10.8, 270],
])('a PD of %d with an iris of %d can be calibrated, and then measured', async (pdMm, irisMm, distanceMm) => {
  await openCalibration();
  await scanWithKnownPd(String(pdMm), {pdMm, irisMm, distanceMm});
  await press('review.save');
  await find('profiles.row');
  expect(Math.abs((await storedCalibration()).irisMm - irisMm)).toBeLessThan(0.1);

  await renderApp({onboarded: false, premium: true});
  await press('home.measure');
  await scanFace({pdMm, irisMm, distanceMm});
  expect(await shownMm('result.farPd')).toBeCloseTo(pdMm, 0);
});

test.each(['far', 'phone'])('a %s gaze all along is asked about, with nothing chosen', async (gaze) => {
  await openCalibration();
  await type('calibration.knownPd', '62.8');
  await press('calibration.scanKnown');
  await alignFace({irisMm: 11, gaze});
  await captureFace({irisMm: 11, gaze});
  expect(await find('review.gaze.far')).not.toBeChecked();
  expect(screen.getByTestId('review.gaze.phone')).not.toBeChecked();
  expect(screen.queryByTestId('review.iris')).toBeNull();
  expect(screen.getByTestId('review.save')).toBeDisabled();

  await press(`review.gaze.${gaze}`);
  expect(Math.abs((await shownMm('review.iris')) - 11)).toBeLessThan(0.11);
});

test('a PD that would need an impossible iris is refused with the reason', async () => {
  await openCalibration();
  await type('calibration.knownPd', '31.5');
  await press('calibration.scanKnown');
  expect(await find('calibration.knownPd.error')).toHaveTextContent(/one eye/);

  await scanWithKnownPd('75');
  expect(await find('review.problem')).toHaveTextContent(/outside 10\.2 mm to 13\.2 mm/);
  expect(screen.getByTestId('review.save')).toBeDisabled();
});

test("a saved optician's PD needs no retyping, and is not offered for someone else", async () => {
  const [me, child] = [makeProfile(), makeProfile({name: 'Mia'})];
  seedPhone({profiles: [me, child], measurements: [makeTypedPd({profileId: me.id, farPdMm: 61.5})]});
  await openCalibration();
  expect(await find('calibration.knownPd')).toHaveDisplayValue('61.5');

  await press('calibration.who');
  await press(`calibration.who.${child.id}`);
  expect(await find('calibration.knownPd')).toHaveDisplayValue('');
  await scanWithKnownPd('54', {pdMm: 54, irisMm: 11.2});
  expect(await find('review.who.name')).toHaveTextContent('Mia');
  await press('review.save');
  await screen.findAllByTestId('profiles.row');
  expect(selectProfileById(await storedState(), child.id).calibration.irisMm).toBeCloseTo(11.2, 1);
  expect(await storedCalibration()).toBeNull();
});

test('after a card, Home shows the latest scan on the new scale, and the old record is as it was', async () => {
  await renderApp({premium: true});
  await press('home.measure');
  await scanFace({irisMm: 11});
  await press('result.save');
  await find('history.row');
  const [before] = await storedPds();
  expect(before.farPdMm).toBeGreaterThan(66);

  await openCalibration();
  await press('calibration.scanCard');
  await sweepCard({irisMm: 11});
  await press('review.save');
  await find('profiles.row');

  const [after, old] = await storedPds();
  expect(old).toEqual(before);
  expect(after.photoUri).not.toBe(old.photoUri);
  expect(await hasPhotoFile(after.photoUri)).toBe(true);
  await renderApp();
  expect(Math.abs((await shownMm('home.farPd')) - 62.8)).toBeLessThan(0.5);
});

test('an old card calibration asks to be redone, and removing it leaves saved values as they were', async () => {
  const measurement = makeMeasurement({irisMm: 11.1, scaleMethod: 'card', farPdMm: 59.5});
  seedPhone({profiles: [makeProfile({calibration: OLD_CARD})], measurements: [measurement]});
  await openCalibration();
  expect(await find('calibration.current')).toHaveTextContent(/should be done again/);
  await press('calibration.remove');
  await press('confirm.yes');

  expect(await storedCalibration()).toBeNull();
  expect(await storedPds()).toEqual([measurement]);
});
