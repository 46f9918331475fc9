import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';

const calibration = {irisMm: 11.7, method: 'card', scaleError: 0.005, calibratedAt: '2026-01-01T00:00:00.000Z'};
const calibrated = {
  profiles: [makeProfile({calibration})],
  measurements: [makeMeasurement({scaleMethod: 'card', scaleError: 0.005})],
};
const strong = {rightEye: {sph: -7}, leftEye: {sph: -6.5}};

async function openHome(records, premium = true) {
  seedPhone(records);
  await renderApp({premium});
}

beforeEach(() => {
  resetDisk();
  AppState.addEventListener.mockClear();
  jest.useFakeTimers({now: new Date(2027, 0, 10, 12), advanceTimers: true});
});
afterEach(() => jest.useRealTimers());

test('shows the PD with its error, and each eye’s powers under its own label', async () => {
  await openHome({measurements: [makeMeasurement()], prescriptions: [makePrescription(strong)]});
  expect(await find('home.farPd')).toHaveTextContent('62.8 mm');
  expect(screen.getByTestId('home.error')).toHaveTextContent('±6.4 mm');
  expect(screen.getByTestId('home.powers.rightEye')).toHaveTextContent('Right (OD)−7.00');
  expect(screen.getByTestId('home.powers.leftEye')).toHaveTextContent('Left (OS)−6.50');
});

test('keeps the powers from a free user', async () => {
  await openHome({prescriptions: [makePrescription(strong)]}, false);
  expect(await find('home.expiry')).not.toHaveTextContent(/7\.00/);
});

test('a later sample, a scan dated 2099 and an old prescription added last are not the current ones', async () => {
  await openHome({
    measurements: [
      makeMeasurement({farPdMm: 60.1}),
      makeMeasurement({sample: true}),
      makeMeasurement({farPdMm: 70, takenAt: '2099-01-01T12:00:00.000Z'}),
    ],
    prescriptions: [makePrescription(strong), makePrescription({issueDate: '2019-01-01', expiryDate: '2021-01-01'})],
  });
  expect(await find('home.farPd')).toHaveTextContent('60.1 mm');
  expect(screen.getByTestId('home.powers.rightEye')).toHaveTextContent(/7\.00/);
});

test.each([
  ['an average iris', {measurements: [makeMeasurement()]}, 'Improve accuracy'],
  [
    'strong lenses on an average iris',
    {measurements: [makeMeasurement()], prescriptions: [makePrescription(strong)]},
    'Improve accuracy',
  ],
  [
    'weak lenses on an average iris',
    {measurements: [makeMeasurement()], prescriptions: [makePrescription({rightEye: {sph: -1}, leftEye: {sph: -1}})]},
    'Order lenses',
  ],
  ['an own scale', calibrated, 'Add prescription'],
  [
    'an expired prescription',
    {measurements: [makeTypedPd()], prescriptions: [makePrescription({expiryDate: '2026-12-01'})]},
    'Add prescription',
  ],
  ['contacts and no PD', {prescriptions: [makePrescription({kind: 'contacts'})]}, 'Order lenses'],
])('with %s the next step is right', async (_, records, label) => {
  await openHome(records);
  expect(await find(label === 'Order lenses' ? 'home.order' : 'home.next')).toHaveAccessibleName(label);
});

test('says why a better PD is the next step', async () => {
  await openHome({measurements: [makeMeasurement()], prescriptions: [makePrescription(strong)]});
  expect(await find('home.verdict')).toHaveTextContent(/not close enough for these lenses/);
});

test('shows a prism with the powers', async () => {
  const rightEye = {sph: 1, horizontalPrism: 1.5, horizontalBase: 'out'};
  await openHome({prescriptions: [makePrescription({rightEye})]});
  expect(await find('home.powers.rightEye')).toHaveTextContent('Right (OD)+1.00 1.50Δ base out');
});

test('with only a sample, the one step is to measure', async () => {
  await openHome({measurements: [makeMeasurement({sample: true})]});
  expect(screen.queryByTestId('home.next')).toBeNull();
  expect(screen.getByTestId('home.measure')).toBeEnabled();
});

test('after a night in the background it says that one has expired, though another is valid', async () => {
  await openHome({prescriptions: ['2027-01-10', '2027-02-10'].map((expiryDate) => makePrescription({expiryDate}))});
  expect(await find('home.expiry')).toHaveTextContent(/Last day/);
  jest.setSystemTime(new Date(2027, 0, 11, 8));
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  expect(screen.getByTestId('home.expiry')).toHaveTextContent(/Expired/);
  expect(screen.getByTestId('home.prescription')).toHaveTextContent(/Expiring soon · 30 days left/);
});

test.each([
  ['yesterday', {expiryDate: '2027-01-09'}, 1],
  ['yesterday and was replaced', {expiryDate: '2027-01-09', replaced: true}, 0],
  ['last summer', {expiryDate: '2026-07-01'}, 0],
])("a child's prescription that expired %s", async (_, values, warnings) => {
  const kim = makeProfile({name: 'Kim'});
  await openHome({profiles: [makeProfile(), kim], prescriptions: [makePrescription({profileId: kim.id, ...values})]});
  expect(screen.queryAllByText('Expired')).toHaveLength(warnings);
  expect(screen.queryAllByText(/Kim/)).toHaveLength(warnings);
});

test("Type an optician's PD shows once, also as the next step", async () => {
  await openHome({
    measurements: [3, 3].map((solvedErrorMm) => makePrecisePd({solvedErrorMm})),
    prescriptions: [makePrescription(strong)],
  });
  expect(screen.getAllByRole('button', {name: "Type an optician's PD"})).toEqual([await find('home.next')]);
});

test.each([
  ['one day', ['2026-03-14', '2026-03-14'], 0],
  ['two days', ['2025-03-14', '2026-03-14'], 1],
])('Changes shows only once there is a change: PDs of %s', async (_, days, buttons) => {
  await openHome({measurements: days.map((measuredOn) => makeTypedPd({measuredOn}))});
  expect(screen.queryAllByTestId('home.trends')).toHaveLength(buttons);
});

test('names another person whose prescription is about to expire, and opens it', async () => {
  const kim = makeProfile({name: 'Kim'});
  await openHome({
    profiles: [makeProfile(), kim],
    prescriptions: [makePrescription({profileId: kim.id, expiryDate: '2027-01-20', note: 'For school'})],
  });
  expect(await find('home.otherExpiry')).toHaveTextContent(/Kim.*10 days left/);
  await press('home.otherExpiry');
  expect(await find('prescription.note')).toHaveTextContent('For school');
});
