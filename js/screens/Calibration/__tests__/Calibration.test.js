import {screen} from '@testing-library/react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {disk, resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {scanFace, WITH_CARD} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';
import {selectActiveProfile, selectMeasurements} from '../../../state';

async function openCalibration() {
  await renderApp();
  await press('home.settings');
  await press('settings.profiles');
  await press('profiles.improve');
}

const storedCalibration = async () => selectActiveProfile(await storedState()).calibration;

beforeEach(resetDisk);

test("an optician's PD and a scan give the person's iris width", async () => {
  await openCalibration();
  await type('calibration.knownPd', '31,3 / 31,5');
  await press('calibration.scanKnown');
  await scanFace({irisMm: 11.1});
  expect(await find('review.knownPd')).toHaveTextContent(/62\.8 mm/);
  await press('review.save');

  expect(await find('profiles.row')).toHaveTextContent(/Calibrated/);
  expect(await storedCalibration()).toMatchObject({method: 'knownPd', irisMm: expect.closeTo(11.1, 1)});
});

test('a PD that would need an impossible iris is refused with the reason', async () => {
  await openCalibration();
  await type('calibration.knownPd', '31.5');
  await press('calibration.scanKnown');
  expect(await find('calibration.knownPd.error')).toHaveTextContent(/one eye/);

  await type('calibration.knownPd', '75');
  await press('calibration.scanKnown');
  await scanFace();
  expect(await find('review.problem')).toHaveTextContent(/outside 10\.2 mm to 13\.2 mm/);
  expect(screen.getByTestId('review.save')).toBeDisabled();
});

test('a card gives the iris width, and its picture is never written to disk', async () => {
  await openCalibration();
  const written = [];
  disk.intercept = ({name, writes}) => {
    if (writes) {
      written.push(name);
    }
  };
  await press('calibration.scanCard');
  await scanFace({...WITH_CARD, irisMm: 12.2, gaze: 'phone'});
  await find('review.iris');
  expect(written).toEqual([]);

  await press('review.save');
  await find('profiles.row');
  const {method, irisMm} = await storedCalibration();
  expect(method).toBe('card');
  expect(Math.abs(irisMm - 12.2)).toBeLessThan(0.1);
  expect(disk.files.size).toBe(0);
  expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
});

test('removing a calibration leaves saved values as they were', async () => {
  const measurement = makeMeasurement({irisMm: 11.1, scaleMethod: 'card', farPdMm: 59.5});
  const calibration = {irisMm: 11.1, method: 'card', calibratedAt: '2026-01-01T00:00:00.000Z'};
  seedPhone({profiles: [makeProfile({calibration})], measurements: [measurement]});
  await openCalibration();
  await press('calibration.remove');
  await press('confirm.yes');

  expect(await storedCalibration()).toBeNull();
  expect(selectMeasurements(await storedState())).toEqual([measurement]);
});
