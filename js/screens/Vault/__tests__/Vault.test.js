import {fakeNotifications} from '@notifee/react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {makePrescription, makeProfile} from '../../../../test/records';
import {find, press} from '../../../../test/renderApp';
import {storedPhotoFiles} from '../../../../test/seedPhone';
import {
  beginPrescription,
  eventually,
  inDays,
  newPhone,
  openVault,
  pendingTimes,
  returnToApp,
  save,
  savedPrescriptions,
  startWith,
} from '../../../../test/vaultUser';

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
    'Expiring soon · Last day',
    'Expiring soon · 1 day left',
    'Expiring soon · 60 days left',
    'Expired',
    'Valid · 61 days left',
  ]);
  jest.setSystemTime(new Date(2027, 0, 11, 8));
  await returnToApp();
  expect(texts('vault.badge').slice(0, 3)).toEqual([
    'Expiring soon · Last day',
    'Expiring soon · 59 days left',
    'Expired',
  ]);
});

test('the detail shows a cylinder without a sphere, and a placeholder for a missing photo', async () => {
  const rightEye = {sph: null, cyl: -0.75, axis: 90, add: null};
  await openVault({prescriptions: [makePrescription({rightEye, backPhotoUri: null})], photos: false});
  await press('vault.row');
  const cells = ['Sphere: —', 'Cylinder: −0.75', 'Axis: 90°', 'Addition: —'];
  cells.forEach((cell) => expect(screen.getByLabelText(`Right (OD), ${cell}`)).toBeOnTheScreen());
  expect(screen.getByLabelText('Left (OS), Sphere: −1.50')).toHaveTextContent('−1.50');
  expect(await find('photo.missing')).toBeOnTheScreen();
});

test("the detail shows each eye's values under that eye's name", async () => {
  await openVault({prescriptions: [makePrescription({rightEye: {sph: -6.5}, leftEye: {sph: 1.25}})]});
  await press('vault.row');
  await find('prescription.rightEye.sph');
  expect(screen.root).toHaveTextContent(/Right \(OD\)Sph−6\.50Cyl—Axis—Add—Left \(OS\)Sph\+1\.25/);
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

test('rows show purpose and each eye’s powers, with the current prescription first', async () => {
  const current = makePrescription({purpose: 'reading', rightEye: {sph: 2, cyl: -0.5, axis: 90}, leftEye: {sph: 2.25}});
  await openVault({prescriptions: [makePrescription({kind: 'contacts', replaced: true}), current]});
  expect(texts('vault.summary.title')).toEqual(['Reading glasses', 'Contacts']);
  expect(screen.getAllByTestId('vault.summary.rightEye')[0]).toHaveTextContent('Right (OD)+2.00 −0.50 × 90°');
  expect(screen.getAllByTestId('vault.summary.leftEye')[0]).toHaveTextContent('Left (OS)+2.25');
  expect(texts('vault.badge')[1]).toBe('Replaced');
});

test('a renewal offers to replace the old one, which ends its reminders until that is undone', async () => {
  fakeNotifications.permission = 'granted';
  const old = makePrescription({expiryDate: inDays(30)});
  await openVault({prescriptions: [old]});
  await beginPrescription();
  await press('editor.save');
  expect(await find('renewal.old.leftEye')).toHaveTextContent('Left (OS)−1.50');
  await eventually(() => expect(pendingTimes()).toHaveLength(3));
  await press('renewal.yes');
  await eventually(() => expect(texts('vault.badge')).toEqual(['Valid · 365 days left', 'Replaced']));
  await eventually(() => expect(pendingTimes()).toHaveLength(2));

  await fireEvent.press(screen.getAllByTestId('vault.row')[1]);
  await press('prescription.replaced');
  await eventually(() => expect(pendingTimes()).toHaveLength(3));
});

test('the user chooses which pair a renewal replaces, and deleting the renewal puts that one back in use', async () => {
  const distance = makePrescription({purpose: 'distance', expiryDate: inDays(30)});
  const reading = makePrescription({purpose: 'reading', expiryDate: inDays(300)});
  const replacedIds = async () => (await savedPrescriptions()).filter(({replaced}) => replaced).map(({id}) => id);
  await openVault({prescriptions: [reading, distance]});
  await beginPrescription();
  await press('editor.save');
  expect(await find(`renewal.option.${distance.id}`)).toBeChecked();
  await press(`renewal.option.${reading.id}`);
  await press('renewal.yes');
  await find('vault.add');
  expect(await replacedIds()).toEqual([reading.id]);

  await press('vault.row');
  await press('prescription.delete');
  await press('confirm.yes');
  await find('toast.action');
  expect(await replacedIds()).toEqual([]);
  await press('toast.action');
  await eventually(async () => expect(await replacedIds()).toEqual([reading.id]));
});

test('a second pair can be kept beside the first', async () => {
  await openVault({prescriptions: [makePrescription({expiryDate: inDays(30)})]});
  await beginPrescription();
  await press('editor.save');
  await press('renewal.no');
  await find('vault.add');
  expect(await savedPrescriptions()).toMatchObject([{replaced: false}, {replaced: false}]);
});

test('Back never leads to a prescription that was deleted on a later screen', async () => {
  await startWith({prescriptions: [makePrescription()]});
  for (const id of ['home.history', 'history.row', 'prescription.edit']) {
    await press(id);
  }
  await save();
  for (const id of ['vault.row', 'prescription.delete', 'confirm.yes']) {
    await press(id);
  }
  await find('vault.empty');
  await press('bar.back');
  await eventually(() => expect(screen.queryByTestId('vault.empty')).toBeNull());
  expect(screen.queryAllByTestId(/^prescription\./, {includeHiddenElements: true})).toEqual([]);
  expect(screen.getByText('History')).toBeOnTheScreen();
});

test('the Vault says when reminders are switched off, and switches them on', async () => {
  fakeNotifications.permission = 'granted';
  await openVault({prescriptions: [makePrescription()], settings: {remindersOn: false}});
  expect(await find('vault.banner')).toHaveTextContent('Expiry reminders are switched off.');
  await press('vault.turnOn');
  await eventually(() => expect(pendingTimes()).toHaveLength(2));
  expect(screen.queryByTestId('vault.banner')).toBeNull();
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
