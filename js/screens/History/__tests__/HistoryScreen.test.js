import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../../test/seedPhone';
import {selectPrescriptions} from '../../../state';

const rows = () => screen.queryAllByTestId('history.row');
const askToDelete = () => fireEvent(rows()[0], 'accessibilityAction', {nativeEvent: {actionName: 'delete'}});

async function openHistory(records, options) {
  seedPhone(records);
  await renderApp(options);
  await press('home.history');
}

beforeEach(resetDisk);

test('says so when nothing is saved', async () => {
  await openHistory({});
  expect(await find('history.empty')).toHaveTextContent('Nothing saved yet');
});

test('lists both kinds newest first, filters by profile, and says when nothing matches', async () => {
  const jose = makeProfile({name: 'José'});
  const [first, second, third] = [
    makeMeasurement({note: 'first'}),
    makePrescription({note: 'second', issueDate: null, profileId: jose.id}),
    makeMeasurement({note: 'third'}),
  ];
  await openHistory({profiles: [makeProfile(), jose], measurements: [first, third], prescriptions: [second]});
  await find('history.search');
  [/third/, /second/, /first/].forEach((note, index) => expect(rows()[index]).toHaveTextContent(note));

  await press(`history.profile.${jose.id}`);
  expect(rows()).toHaveLength(1);
  await type('history.search', 'third');
  expect(await find('history.noMatches')).toBeVisible();
  await type('history.search', 'jose');
  await waitFor(() => expect(rows()).toHaveLength(1));
});

test.each([
  '<img src=x onerror=alert(1)>',
  'O\'Neil & "Sons"',
  '../../x',
  '{{date}}',
  '$t(home.measure)',
  '.*',
  'مريم',
  '👓',
])('the name %s stays that text, on screen and in search', async (name) => {
  const profile = makeProfile({name});
  await openHistory({
    profiles: [makeProfile(), profile],
    measurements: [makeMeasurement(), makeMeasurement({profileId: profile.id})],
  });
  await type('history.search', name);
  await waitFor(() => expect(rows()).toHaveLength(1));
  expect(rows()[0]).toHaveTextContent(name, {exact: false});
  expect(rows()[0].props.accessibilityActions[0].label).toBe(`Delete the record for ${name} from Mar 14, 2026`);
});

test('without Premium a prescription opens the Paywall, but can still be deleted with its photos', async () => {
  await openHistory({prescriptions: [makePrescription()]});
  expect(await find('history.row')).not.toHaveTextContent(/1\.25/);
  await press('history.row');
  await find('paywall.buy');
  await press('bar.back');

  await askToDelete();
  await press('confirm.no');
  expect(rows()).toHaveLength(1);
  await askToDelete();
  await press('confirm.yes');
  await find('history.empty');
  expect(selectPrescriptions(await storedState())).toEqual([]);
  expect(storedPhotoFiles()).toEqual([]);
});

test('a missing photo shows a placeholder', async () => {
  await openHistory({measurements: [makeMeasurement()], photos: false});
  await press('history.row');
  expect(await find('photo.missing')).toHaveAccessibleName('Photo missing');
});

test('Undo brings a deleted record back with its photos', async () => {
  const prescription = makePrescription();
  await openHistory({prescriptions: [prescription]});
  await find('history.row');
  const files = storedPhotoFiles();
  await askToDelete();
  await press('confirm.yes');
  await find('history.empty');

  await press('toast.action');
  await find('history.row');
  expect(selectPrescriptions(await storedState())).toEqual([prescription]);
  expect(storedPhotoFiles()).toEqual(files);
});

test('a prescription shows its issue date, and each eye beside its own label', async () => {
  const prescription = makePrescription({issueDate: '2019-05-06', rightEye: {sph: -6.5}, leftEye: {sph: 1.25}});
  await openHistory({prescriptions: [prescription]}, {premium: true});
  expect(await find('history.row')).toHaveTextContent(/May 6, 2019/);
  expect(screen.getByTestId('history.powers.rightEye')).toHaveTextContent('Right (OD)−6.50');
  expect(screen.getByTestId('history.powers.leftEye')).toHaveTextContent('Left (OS)+1.25');
});

test('a typed PD shows in full without Premium, with no missing photo', async () => {
  await openHistory({measurements: [makeTypedPd({farPdMm: 61.5, rightPdMm: 30, measuredOn: '2026-03-14'})]});
  expect(await find('history.row')).toHaveTextContent(/61\.5 mmFrom an optician/);
  expect(screen.queryByTestId('photo.missing', {includeHiddenElements: true})).toBeNull();
});

test('marks the scans that are on the scale their owner has now', async () => {
  const calibration = {irisMm: 11.2, method: 'card', scaleError: 0.005, calibratedAt: '2026-01-01T00:00:00.000Z'};
  const onCard = (irisMm) => makeMeasurement({irisMm, scaleMethod: 'card', scaleError: 0.005});
  await openHistory({
    profiles: [makeProfile({calibration})],
    measurements: [makeMeasurement(), onCard(12), onCard(11.2)],
  });
  await find('history.search');
  expect(rows()[0]).toHaveTextContent(/Calibrated/);
  expect(screen.getAllByText('Calibrated')).toHaveLength(1);
});

test.each([
  [true, /62\.8 mmNear PD: 58\.8 mm/],
  [false, /≈ 63 mmNear PD: ≈ 59 mm/],
])('with Premium %p, a scan reads %p', async (premium, text) => {
  await openHistory({measurements: [makeMeasurement()]}, {premium});
  expect(await find('history.row')).toHaveTextContent(text);
});

test('the thumbnail of a band of the eyes is centred on an eye', async () => {
  const band = {photoWidth: 600, photoHeight: 200, rightPupil: {x: 150, y: 100}, leftPupil: {x: 450, y: 100}};
  await openHistory({measurements: [makeMeasurement(band)]});
  const {width, transform} = (await screen.findByTestId('history.thumbnail', {includeHiddenElements: true})).props
    .style;
  expect(transform[0].translateX).toBeCloseTo(width / 4);
});
