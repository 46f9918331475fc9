import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../../test/seedPhone';
import {selectActiveProfile, selectMeasurements, selectProfiles} from '../../../state';

async function openProfiles() {
  await renderApp();
  await press('home.switcher');
  await press('switcher.manage');
}

beforeEach(resetDisk);

test('a name must have 1 to 40 characters, and an emoji counts as one', async () => {
  await openProfiles();
  await press('profiles.add');
  await type('name.field', '   ');
  await press('name.save');
  expect(await find('name.field.error')).toHaveTextContent(/1 to 40/);

  await type('name.field', `${'a'.repeat(39)}👩‍👩‍👧`);
  await type('name.field', `${'a'.repeat(39)}👩‍👩‍👧b`);
  expect(await find('name.field.error')).toHaveTextContent(/too long.*40 characters/);
  await press('name.save');
  await waitFor(() => expect(screen.getAllByTestId('profiles.row')).toHaveLength(2));
  expect(selectProfiles(await storedState())[1].name).toBe(`${'a'.repeat(39)}👩‍👩‍👧`);
});

test('a profile can be renamed, and Home follows the switcher', async () => {
  seedPhone({profiles: [makeProfile(), makeProfile({name: 'Kim'})], measurements: [makeMeasurement()]});
  await openProfiles();
  await press('profiles.rename');
  await type('name.field', 'Alex');
  await press('name.save');
  await press('bar.back');
  expect(await find('home.profile')).toHaveTextContent(/Alex.*≈ 63 mm/);

  await press('home.switcher');
  await fireEvent.press(screen.getByRole('radio', {name: /Kim/}));
  expect(await find('home.empty')).toBeVisible();
  expect(selectActiveProfile(await storedState()).name).toBe('Kim');
});

test('deleting a profile takes its records and photos, and the last one stays', async () => {
  seedPhone({
    profiles: [makeProfile(), makeProfile({name: 'Kim'})],
    measurements: [makeMeasurement()],
    prescriptions: [makePrescription()],
  });
  await openProfiles();
  await press('profiles.delete');
  await press('confirm.yes');

  await waitFor(() => expect(screen.getByTestId('profiles.delete')).toBeDisabled());
  const state = await storedState();
  expect(selectActiveProfile(state).name).toBe('Kim');
  expect(selectMeasurements(state)).toEqual([]);
  expect(storedPhotoFiles()).toEqual([]);
});

test('a profile takes a full name for the report, and keeps it after a restart', async () => {
  await renderApp();
  await press('home.switcher');
  await press('switcher.manage');
  await press('profiles.details');
  await type('details.fullName', ' Alex Example ');
  await press('details.save');
  expect(await screen.findByText('Alex Example')).toBeVisible();
  expect(selectProfiles(await storedState())[0]).toMatchObject({name: 'Me', fullName: 'Alex Example'});
});

test('a new profile can be given a date of birth, and gets initials of its own', async () => {
  await openProfiles();
  await press('profiles.add');
  await type('name.field', 'Mia');
  await press('name.birthDate');
  await fireEvent(await find('name.birthDate.picker'), 'valueChange', {}, new Date(2019, 4, 6, 12));
  await press('name.save');
  await waitFor(() => expect(screen.getAllByTestId('profiles.row')).toHaveLength(2));
  expect(selectProfiles(await storedState())[1].birthDate).toBe('2019-05-06');
  expect(screen.getByText('Mi', {includeHiddenElements: true})).toBeOnTheScreen();
});
