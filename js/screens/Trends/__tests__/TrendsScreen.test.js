import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {addDays} from '../../../domain/calendar/Days';
import {ticksFor} from '../../../domain/trends/Axis';
import {pdSeries} from '../../../domain/trends/Series';

const rowsOf = (testID) => screen.getAllByTestId(testID).map((row) => row.props['aria-label']);
const paper = (issueDate, right, left, more) =>
  makePrescription({issueDate, rightEye: {sph: right}, leftEye: {sph: left}, ...more});

beforeEach(resetDisk);

test('lists one person’s PDs with their errors, and each eye’s distance sphere by issue date', async () => {
  const kim = makeProfile({name: 'Kim'});
  seedPhone({
    profiles: [makeProfile(), kim],
    measurements: [
      makeTypedPd({measuredOn: '2022-05-01', takenAt: '2022-05-01T12:00:00.000Z'}),
      makeMeasurement(),
      makeMeasurement({sample: true, farPdMm: 70}),
    ],
    prescriptions: [
      paper('2025-02-01', -2.5, null),
      paper('2021-02-01', -1, -1.25),
      paper('2023-02-01', 1, 1, {purpose: 'reading'}),
      paper('2024-02-01', -2, -2, {kind: 'contacts'}),
    ],
  });
  await renderApp({premium: true});
  await press('home.trends');
  await find('trends.profile');
  expect(rowsOf('trends.pd')).toEqual([
    'Mar 14, 2026, Far PD 62.8 mm, Expected error ±4.5 mm',
    'May 1, 2022, Far PD 62.0 mm, Expected error ±1.0 mm',
  ]);
  expect(rowsOf('trends.sphere')).toEqual([
    'Feb 1, 2025, Right (OD) −2.50, Left (OS) –',
    'Feb 1, 2021, Right (OD) −1.00, Left (OS) −1.25',
  ]);

  await press('trends.profile');
  await press(`trends.profile.${kim.id}`);
  expect(await find('trends.empty')).toBeVisible();
});

test('many records thin out to the latest of each month', () => {
  const days = Array.from({length: 90}, (_, count) => addDays('2025-03-31', -count));
  const points = pdSeries(
    days.map((measuredOn) => makeTypedPd({measuredOn})),
    makeProfile(),
    '2026-01-01',
  );
  expect(points.map(({day}) => day)).toEqual(['2025-01-31', '2025-02-28', '2025-03-31']);
});

test('an axis has a few ticks that enclose every value', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: -80, max: 80}), {minLength: 1}), (quarters) => {
      const values = quarters.map((count) => count / 4);
      const ticks = ticksFor(values, 0.5);
      expect(ticks[0]).toBeLessThan(Math.min(...values));
      expect(ticks.at(-1)).toBeGreaterThan(Math.max(...values));
      expect(ticks.length).toBeLessThanOrEqual(6);
    }),
  );
});
