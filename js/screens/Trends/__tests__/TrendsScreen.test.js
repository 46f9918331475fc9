import {screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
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
    'Mar 14, 2026, Far PD 62.8 mm, Expected error ±6.4 mm',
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

async function openTrends(records) {
  seedPhone(records);
  await renderApp({premium: true});
  await press('home.trends');
  await find('trends.profile');
}

test("keeps an optician's PD beside a later rough scan of that day, and every one of 30 monthly scans", async () => {
  const monthly = Array.from({length: 30}, (_, month) =>
    makeMeasurement({takenAt: new Date(2023, month, 14, 15).toISOString()}),
  );
  const typed = makeTypedPd({measuredOn: '2025-06-14', takenAt: new Date(2025, 5, 14, 12).toISOString()});
  await openTrends({measurements: [...monthly, typed]});
  const rows = rowsOf('trends.pd');
  expect(rows).toHaveLength(30);
  expect(rows[0]).toBe('Jun 14, 2025, Far PD 62.0 mm, Expected error ±1.0 mm');
  expect(rows.at(-1)).toMatch(/^Jan 14, 2023/);
});

test('undated prescriptions each get a point, by their expiry', async () => {
  const undated = [
    [-3, '2999-02-01'],
    [-2, '2024-02-01'],
    [-1, '2022-02-01'],
  ];
  await openTrends({prescriptions: undated.map(([sph, expiryDate]) => paper(null, sph, sph, {expiryDate}))});
  expect(rowsOf('trends.sphere').map((row) => row.slice(0, 29))).toEqual([
    'Feb 1, 2999, Right (OD) −3.00',
    'Feb 1, 2024, Right (OD) −2.00',
    'Feb 1, 2022, Right (OD) −1.00',
  ]);
  expect(await find('trends.byExpiry')).toBeVisible();
});

test('a long history thins out, and keeps its first day, its last and its most exact', () => {
  const scans = Array.from({length: 400}, (_, count) =>
    makeMeasurement({takenAt: `${addDays('2025-03-31', -count)}T12:00:00`}),
  );
  const points = pdSeries([...scans, makeTypedPd({measuredOn: '2024-07-04'})], makeProfile(), '2026-01-01');
  expect(points.length).toBeLessThanOrEqual(60);
  expect([points[0].day, points.at(-1).day]).toEqual(['2024-02-26', '2025-03-31']);
  expect(points).toContainEqual({day: '2024-07-04', farPdMm: 62, errorMm: 1});
});

test('a PD that was marked wrong or soon outvoted is left out', () => {
  const typed = (measuredOn, farPdMm, more) => makeTypedPd({measuredOn, farPdMm, ...more});
  const records = [
    typed('2020-01-01', 56),
    typed('2025-01-01', 70, {markedWrong: true}),
    typed('2026-02-01', 63),
    typed('2026-02-02', 58),
    makePrecisePd(),
  ];
  expect(pdSeries(records, makeProfile(), '2026-06-01').map(({farPdMm}) => farPdMm)).toEqual([56, 63, 62.8]);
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
