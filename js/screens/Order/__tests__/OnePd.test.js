import {screen, waitFor} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {inDays} from '../../../../test/vaultUser';
import {saveTypedPd, selectActiveProfile, selectMeasurements} from '../../../state';

const scale = {irisMm: 11.7, scaleError: 0.007};
const calibration = {...scale, method: 'card', calibratedAt: '2019-01-01T00:00:00.000Z'};
const on = (day) => ({takenAt: `${day}T12:00:00.000Z`});
const scan = (farPdMm, day, more) => makeMeasurement({...scale, ...on(day), scaleMethod: 'card', farPdMm, ...more});
const typed = (farPdMm, day) => makeTypedPd({...on(day), measuredOn: day, farPdMm, rightPdMm: null, leftPdMm: null});
const glasses = (eye) => makePrescription({expiryDate: '2999-01-01', rightEye: eye, leftEye: eye});

async function openHome(measurements, {premium = true, seed, ...records} = {}) {
  resetDisk();
  seedPhone({profiles: [makeProfile({calibration})], prescriptions: [glasses({sph: -7})], measurements, ...records});
  await renderApp({premium, seed});
}

test("an optician's total keeps its error when a scan splits it", async () => {
  await openHome([typed(68, inDays(-9)), scan(68.3, inDays(-1), {rightPdMm: 33.2, leftPdMm: 35.1})]);
  expect(await find('home.latest')).toHaveTextContent(/^68.0 mm±1.0 mm.*33.1 mm.*34.9 mm/);
  await press('home.order');
  expect(await find('order.verdict.pass')).toHaveTextContent(/may be 1.0\smm off/);
  expect(await find('order.rightPd')).toHaveTextContent('33.0 mm');
  expect(await find('order.origin')).toHaveTextContent(/Each eye's PD \(±1.\d mm\)/);
});

test.each([
  [
    'a typed 58 before two scans',
    [typed(58, inDays(-30)), scan(63, inDays(-9)), scan(63.1, inDays(-8))],
    '58.0',
    '63.1',
  ],
  ['a typed 58 after two scans', [typed(58, inDays(-1)), scan(63.2, inDays(-9)), scan(63, inDays(-8))], '58.0', '63.0'],
  ["a 56 from 2019 and this week's 64", [typed(56, '2019-05-01'), scan(64, inDays(-2))], '56.0', '64.0'],
])('%s: both show, and nothing passes until one is called wrong', async (_, records, wrongMm, rightMm) => {
  const both = new RegExp(`disagree: ${wrongMm}\\smm.*${rightMm}\\smm`);
  await openHome(records);
  expect(await find('home.verdict')).toHaveTextContent(both);
  await press('home.order');
  expect(await find('order.verdict')).toHaveTextContent(both);
  expect(await find('order.remedy')).toHaveAccessibleName('Measure precisely');
  expect(screen.queryByTestId('order.verdict.pass')).toBeNull();

  await press('order.whichIsWrong');
  await press(`wrongPd.${records[0].id}`);
  await find('order.verdict.pass');
  expect(await find('order.origin')).toHaveTextContent(new RegExp(`far PD of ${rightMm} mm`));
  expect(selectMeasurements(await storedState())).toHaveLength(records.length);
});

test('one answer sets aside every scan on the wrong side, and can be undone', async () => {
  const records = [typed(58, inDays(-30)), scan(63, inDays(-9)), scan(63.1, inDays(-8))];
  await openHome(records, {premium: false, prescriptions: []});
  expect(await find('home.verdict')).toHaveTextContent(/58.0\smm.*≈ 63\smm/);
  await press('home.whichIsWrong');
  await press(`wrongPd.${records[2].id}`);
  await find('toast.action');
  expect(screen.queryByTestId('home.verdict')).toBeNull();
  await press('toast.action');
  expect(await find('home.verdict')).toHaveTextContent(/disagree/);
});

test('of several PDs typed for one past date, the last one entered is the PD', async () => {
  const paper = {profileId: makeProfile().id, measuredOn: '2025-03-04'};
  const seed = async ({dispatch}) => {
    for (const [id, farPdMm] of Object.entries({b: 62, d: 63, a: 61.5, c: 62.5})) {
      await dispatch(saveTypedPd({...paper, id, farPdMm, note: ''}));
    }
  };
  await openHome([], {seed});
  expect(await find('home.farPd')).toHaveTextContent('62.5 mm');
});

test('an outgrown PD is named with no prescription', async () => {
  await openHome([typed(56, inDays(-730))], {profiles: [makeProfile({birthDate: inDays(-3650)})], prescriptions: []});
  expect(await find('home.error')).toHaveTextContent(/±3.[01] mm/);
  expect(await find('home.verdict')).toHaveTextContent(/over a year old/);
  await press('home.order');
  expect(await find('order.verdict')).toHaveTextContent(/over a year old/);
});

test('a precise measurement that is called wrong takes its iris width with it, until Undo', async () => {
  const wrong = makePrecisePd({...scale, farPdMm: 55, takenAt: `${inDays(-1)}T12:00:00.000Z`});
  const profile = makeProfile({calibration: {...calibration, calibratedAt: wrong.takenAt}});
  await openHome([typed(63, inDays(-30)), wrong], {profiles: [profile]});
  await press('home.whichIsWrong');
  await press(`wrongPd.${wrong.id}`);
  await find('toast.action');
  expect(selectActiveProfile(await storedState()).calibration).toBeNull();
  await press('toast.action');
  await find('home.verdict');
  expect(selectActiveProfile(await storedState()).calibration).toEqual(profile.calibration);
});

test("a PD's own page says that it was marked wrong, and takes the mark off", async () => {
  await openHome([{...typed(58, inDays(-1)), markedWrong: true}]);
  await find('home.empty');
  await press('home.history');
  await press('history.row');
  await press('measurement.markedWrong.undo');
  await press('bar.back');
  await press('bar.back');
  expect(await find('home.farPd')).toHaveTextContent('58.0 mm');
});

test('taking the mark off a precise measurement, on its own page, gives its iris width back', async () => {
  const wrong = makePrecisePd({...scale, irisMm: 11.234, markedWrong: true});
  await openHome([wrong], {profiles: [makeProfile()]});
  await press('home.history');
  await press('history.row');
  await press('measurement.markedWrong.undo');
  await waitFor(() => expect(screen.queryByTestId('measurement.markedWrong')).toBeNull());
  const restored = {...calibration, irisMm: 11.234, calibratedAt: wrong.takenAt};
  expect(selectActiveProfile(await storedState()).calibration).toEqual(restored);
});
