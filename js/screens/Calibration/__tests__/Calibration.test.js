import {screen} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {alignFace, captureFace, scanFace} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {dayOf} from '../../../domain/calendar/Days';
import {selectProfiles} from '../../../state';
import {openCalibration, saved, shownMm, storedCalibration, storedPds} from './openCalibration';

const OLD_CARD = {irisMm: 11.1, method: 'card', scaleError: null, calibratedAt: '2020-01-01T00:00:00.000Z'};
const mia = makeProfile({name: 'Mia'});

async function startWithKnownPd(farPdMm) {
  const typed = makeTypedPd({farPdMm, rightPdMm: null, leftPdMm: null, measuredOn: dayOf(Date.now())});
  seedPhone({profiles: [makeProfile({createdAt: '2020-01-01T00:00:00.000Z'}), mia], measurements: [typed]});
  await openCalibration();
  await press('precise.method.knownPd');
}

beforeEach(resetDisk);

test("an optician's PD and a scan give the iris and each eye's share, saved together", async () => {
  await startWithKnownPd(62.8);
  await scanFace({irisMm: 11.1});
  expect(await find('result.farPd.figure')).toHaveTextContent('Far PD62.8 mm±1.0 mm');
  expect((await saved())[0]).toMatchObject({farPdMm: 62.8, totalFrom: 'knownPd', rightPdMm: expect.closeTo(31.4, 0)});
  expect(await storedCalibration()).toMatchObject({method: 'knownPd', irisMm: expect.closeTo(11.1, 1)});
});

test.each([
  [46, 12.3, 200],
  [75, 10.8, 270],
])('a PD of %d with an iris of %d can be calibrated, and then measured', async (pdMm, irisMm, distanceMm) => {
  await startWithKnownPd(pdMm);
  await scanFace({pdMm, irisMm, distanceMm});
  await saved();
  expect(Math.abs((await storedCalibration()).irisMm - irisMm)).toBeLessThan(0.1);

  await renderApp({onboarded: false, premium: true});
  await press('home.measure');
  await scanFace({pdMm, irisMm, distanceMm});
  expect(await shownMm('result.farPd')).toBeCloseTo(pdMm, 0);
});

test.each(['far', 'phone'])('a %s gaze all along is asked about, and the answer widens the error', async (gaze) => {
  await startWithKnownPd(62.8);
  await alignFace({irisMm: 11, gaze});
  await captureFace({irisMm: 11, gaze});
  expect(await find('result.gaze.far')).not.toBeChecked();
  expect(screen.getByTestId('result.save')).toBeDisabled();

  await press(`result.gaze.${gaze}`);
  expect(await find('result.widened')).toHaveTextContent(/Another try/);
  await saved();
  const {irisMm, scaleError} = await storedCalibration();
  expect(Math.abs(irisMm - 11)).toBeLessThan(0.11);
  expect(scaleError).toBeGreaterThan(0.02);
});

test('a PD that would need an impossible iris is refused with the reason', async () => {
  await startWithKnownPd(75);
  await scanFace();
  expect(await find('result.refused')).toHaveTextContent(/does not fit the optician's PD/);
  expect(screen.getByTestId('result.save')).toBeDisabled();
});

test("another person gets neither the first one's PD nor an iris from it", async () => {
  await startWithKnownPd(58);
  await scanFace({pdMm: 54});
  await press('result.profile');
  await press(`result.profile.${mia.id}`);
  expect((await saved())[0]).toMatchObject({profileId: mia.id, farPdMm: expect.closeTo(54, 0), totalFrom: 'iris'});
  expect(selectProfiles(await storedState()).map(({calibration}) => calibration)).toEqual([null, null]);
});

test("someone with no optician's PD is first led to typing it in", async () => {
  await openCalibration();
  await press('precise.method.knownPd');
  expect(await find('typedPd.save')).toBeVisible();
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
