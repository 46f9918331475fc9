import {chooseDocument} from '@react-native-documents/picker';
import {act, screen} from '@testing-library/react-native';
import german from '../../../json/locales/de.json';
import {disk, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../test/records';
import {find, press, renderApp} from '../../../test/renderApp';
import {seedPhone} from '../../../test/seedPhone';
import {ROOT_KEY} from '../../domain/records/StoredFormat';
import {exportBytes, holdCall, launch, storedValues} from '../../state/__tests__/support';

const records = {profiles: [makeProfile()], measurements: [makeMeasurement()], prescriptions: [makePrescription()]};
const daysAgo = (days) => new Date(Date.now() - days * 864e5).toISOString();
let backup;

function seed(seeded) {
  resetDisk();
  seedPhone(seeded);
}

beforeEach(async () => {
  seed(records);
  backup = await exportBytes(await launch());
});

test('a torn page says what is damaged, and the rest opens', async () => {
  storedValues().set('records/prescriptions/0', '[{"id":');
  await renderApp({onboarded: false});
  expect(await find('startup.damaged')).toHaveTextContent('Some prescriptions cannot be read.');
  expect(screen.getByText(/Profiles: 1\. Measurements: 1\. Prescriptions: 0\./)).toBeOnTheScreen();
  await press('startup.continue');
  expect(await find('home.farPd')).toHaveTextContent(/63/);
});

test.each([
  ['page', 'records/prescriptions/0', () => '[{"id":'],
  ['root', ROOT_KEY, (text) => text.slice(0, -9)],
])('a torn %s is reported in the chosen language', async (_, key, tear) => {
  seed({...records, settings: {language: 'de'}});
  storedValues().set(key, tear(storedValues().get(key)));
  await renderApp({onboarded: false});
  expect(await find('startup.continue')).toHaveTextContent(german.startup.continue);
});

test('damage far down a long history is reported after the first screen, and the rest opens', async () => {
  const measurements = Array.from({length: 120}, (_, at) => makeMeasurement({farPdMm: at === 0 ? 'x' : 62.8}));
  seed({measurements, photos: false});
  await renderApp({onboarded: false});
  expect(await find('startup.damaged')).toHaveTextContent('Some measurements cannot be read.');
  expect(screen.getByText(/Measurements: 119\./)).toBeOnTheScreen();
  await press('startup.continue');
  expect(await find('home.farPd')).toHaveTextContent(/63/);
});

test('a backup can be restored from the page that reports damage', async () => {
  storedValues().delete('records/measurements/0');
  await renderApp({onboarded: false});
  chooseDocument(backup);
  await press('startup.restore');
  expect(await find('nudge.message')).toHaveTextContent(/Measurements: 1\./);
  expect(await find('home.farPd')).toHaveTextContent(/63/);
});

test('records of a newer version ask for an update, with no way past', async () => {
  storedValues().set(ROOT_KEY, '{"version":99}');
  await renderApp({onboarded: false});
  expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByTestId('startup.continue')).toBeNull();
});

test('a restore and its failure show on Home after leaving Settings', async () => {
  seed();
  await renderApp({onboarded: false});
  await press('home.settings');
  const held = holdCall('writeFile');
  chooseDocument(backup);
  await press('backup.restore');
  expect(await find('backup.progress')).toHaveTextContent('Restoring the backup: 0%');
  await press('bar.back');
  await find('nudge.cancel');
  disk.isFull = true;
  await act(async () => held.release());
  expect(await find('nudge.message')).toHaveTextContent(/no room left/);
  await press('nudge.close');
  expect(screen.queryByTestId('nudge.message')).toBeNull();
});

test.each([
  ['no backup, and records months old', {notBackedUpSince: daysAgo(70)}, true],
  ['an old backup and a new record', {backedUpAt: daysAgo(70), notBackedUpSince: daysAgo(1)}, true],
  ['an old backup that holds everything', {backedUpAt: daysAgo(700)}, false],
  ['a recent backup', {backedUpAt: daysAgo(50), notBackedUpSince: daysAgo(49)}, false],
  ['a first record', {notBackedUpSince: daysAgo(0)}, false],
])('with %s, Home suggests a backup: %j', async (_, settings, isDue) => {
  seed({...records, settings});
  await renderApp({onboarded: false});
  expect(screen.queryAllByTestId('nudge.due')).toHaveLength(Number(isDue));
  if (isDue) {
    await press('nudge.export');
  }
  expect(screen.queryByTestId('nudge.due')).toBeNull();
});
