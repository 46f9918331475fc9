import {screen, waitFor} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../../test/seedPhone';
import {selectPrescriptions} from '../../../state';

const rows = () => screen.queryAllByTestId('history.row');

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
    makePrescription({note: 'second', profileId: jose.id}),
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
  expect(screen.getByTestId('history.delete')).toHaveAccessibleName(`Delete the record for ${name} from Mar 14, 2026`);
});

test('without Premium a prescription opens the Paywall, but can still be deleted with its photos', async () => {
  await openHistory({prescriptions: [makePrescription()]});
  expect(await find('history.row')).not.toHaveTextContent(/1\.25/);
  await press('history.row');
  await find('paywall.buy');
  await press('bar.back');

  await press('history.delete');
  await press('confirm.no');
  expect(rows()).toHaveLength(1);
  await press('history.delete');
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
