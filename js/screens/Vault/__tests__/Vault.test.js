import {fakeNotifications} from '@notifee/react-native';
import {screen} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {makePrescription, makeProfile} from '../../../../test/records';
import {find, press} from '../../../../test/renderApp';
import {storedPhotoFiles} from '../../../../test/seedPhone';
import {eventually, inDays, newPhone, openVault, pendingTimes, returnToApp} from '../../../../test/vaultUser';

const texts = (testID) => screen.getAllByTestId(testID).map(({children}) => children.join(''));

beforeEach(newPhone);

test('prescriptions are listed by profile, and their badges follow the calendar', async () => {
  const child = makeProfile({name: '{{count}} $t(home.title)'});
  const prescriptions = [
    makePrescription({expiryDate: inDays(61), profileId: child.id}),
    ...[60, 1, 0, -1].map((days) => makePrescription({expiryDate: inDays(days)})),
  ].reverse();
  await openVault({profiles: [makeProfile(), child], prescriptions});

  expect(texts('vault.profile')).toEqual(['Me', child.name]);
  expect(texts('vault.badge')).toEqual([
    'Expired',
    'Expiring soon · Last day',
    'Expiring soon · 1 day left',
    'Expiring soon · 60 days left',
    'Valid · 61 days left',
  ]);
  jest.setSystemTime(new Date(2027, 0, 11, 8));
  await returnToApp();
  expect(texts('vault.badge').slice(0, 3)).toEqual(['Expired', 'Expired', 'Expiring soon · Last day']);
});

test('the detail shows a cylinder without a sphere, and a placeholder for a missing photo', async () => {
  const rightEye = {sph: null, cyl: -0.75, axis: 90, add: null};
  await openVault({prescriptions: [makePrescription({rightEye, backPhotoUri: null})], photos: false});
  await press('vault.row');
  expect(texts(/^prescription\.rightEye/)).toEqual(['—', '−0.75', '90°', '—']);
  expect(await find('photo.missing')).toBeOnTheScreen();
});

test('deleting asks first, then removes the photos and the reminders', async () => {
  fakeNotifications.permission = 'granted';
  await openVault({prescriptions: [makePrescription()]});
  await press('vault.row');
  await press('prescription.delete');
  await press('confirm.no');
  await eventually(() => expect(pendingTimes()).toHaveLength(2));
  await press('prescription.delete');
  await press('confirm.yes');
  await find('vault.empty');
  await eventually(() => expect([...pendingTimes(), ...storedPhotoFiles()]).toEqual([]));
});

describePhones('the banner', (os) => {
  test('shows until notifications are allowed in the settings, and reminders then follow', async () => {
    fakeNotifications.permission = 'denied';
    await openVault({prescriptions: [makePrescription()]});
    expect(await find('vault.banner')).toHaveTextContent(/Notifications are off/);
    expect(await find('vault.allow')).toHaveTextContent('Open Settings');

    fakeNotifications.permission = 'granted';
    await returnToApp();
    await eventually(() => expect(pendingTimes()).toHaveLength(2));
    expect(screen.queryByTestId('vault.banner')).toBeNull();

    fakeNotifications.channelBlocked = true;
    await returnToApp();
    expect(screen.queryAllByTestId('vault.banner')).toHaveLength(os === 'android' ? 1 : 0);
  });

  test('offers the prompt on iOS and the settings on Android when the question was skipped', async () => {
    await openVault();
    await press('vault.allow');
    const {prompts, settingsOpened} = fakeNotifications;
    expect([prompts, settingsOpened]).toEqual(os === 'ios' ? [1, 0] : [0, 1]);
  });
});
