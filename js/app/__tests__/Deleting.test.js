import {fireEvent, screen} from '@testing-library/react-native';
import {resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makeProfile, makeTypedPd} from '../../../test/records';
import {find, press, renderApp} from '../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../test/seedPhone';
import {eventually} from '../../../test/vaultUser';
import {filesOf} from '../../domain/photos/PhotoFiles';
import {storedValues} from '../../state/__tests__/support';

const PAGE = 'records/measurements/0';
const profiles = [makeProfile(), makeProfile({name: 'Kim'})];
const [, kim] = profiles;
const allText = () => [...storedValues().values()].join();

async function deleteKim() {
  await find('profiles.add');
  await fireEvent.press(screen.getAllByTestId('profiles.delete')[1]);
  await press('confirm.yes');
  await eventually(() => expect(screen.getAllByTestId('profiles.panel')).toHaveLength(1));
}

beforeEach(resetDisk);

test('deleting a person from inside their own record closes the screens that were about them', async () => {
  seedPhone({profiles, measurements: [makeTypedPd({profileId: kim.id})]});
  await renderApp({onboarded: false, premium: true});
  await press('home.history');
  await press('history.row');
  await press('measurement.edit');
  await press('typedPd.profile');
  await press('switcher.manage');
  await deleteKim();
  await press('bar.back');
  expect(await find('history.empty')).toBeOnTheScreen();
});

test('deleting a person takes their damaged records too, and the rest can be erased in Settings', async () => {
  const [whole, torn, mine, unknown] = [
    makeMeasurement({profileId: kim.id, note: 'Kim whole'}),
    makeMeasurement({profileId: kim.id, note: 'Kim torn'}),
    makeMeasurement(),
    makeMeasurement({profileId: kim.id}),
  ];
  seedPhone({profiles, measurements: [whole, torn, mine, unknown]});
  const page = storedValues().get(PAGE).replace('Kim torn"', 'Kim torn');
  storedValues().set(PAGE, page.slice(0, page.indexOf(unknown.id) + 3));
  await renderApp({onboarded: false});
  await press('startup.continue');
  await press('home.settings');
  await press('settings.profiles');
  expect(allText()).toMatch(/Kim torn/);
  await deleteKim();
  await eventually(() => expect(allText()).not.toMatch(/Kim/));
  expect(storedPhotoFiles()).toEqual([mine.photoUri, unknown.photoUri].flatMap(filesOf).sort());

  await press('bar.back');
  await press('settings.eraseDamaged');
  await press('confirm.yes');
  await eventually(() => expect(screen.queryByTestId('settings.eraseDamaged')).toBeNull());
  expect([...storedValues().keys()].filter((key) => key.startsWith('damaged/'))).toEqual([]);
  expect(storedPhotoFiles()).toEqual(filesOf(mine.photoUri));
});
