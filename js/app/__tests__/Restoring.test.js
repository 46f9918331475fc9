import {chooseDocument} from '@react-native-documents/picker';
import {fireEvent, screen} from '@testing-library/react-native';
import {strFromU8, unzipSync} from 'fflate';
import {fakeShare} from 'react-native-share';
import {fileBytes, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../test/renderApp';
import {seedPhone, storedPhotoFiles} from '../../../test/seedPhone';
import {eventually} from '../../../test/vaultUser';
import {everythingOnDisk, exportBytes, launch} from '../../state/__tests__/support';

const LATER = '2026-06-01T10:00:00.000Z';
const alex = makeProfile({calibration: {irisMm: 12.4, method: 'card', scaleError: 0.007, calibratedAt: LATER}});
const sam = makeProfile({name: 'Sam', birthDate: '1980-02-03'});
const family = {
  profiles: [alex, sam],
  measurements: [makeMeasurement({note: 'Private'}), makeMeasurement({profileId: sam.id})],
  prescriptions: [makePrescription({profileId: sam.id})],
};
const starter = makeProfile({id: 'starter'});

const stored = async () => (await storedState()).saved;
const namesOf = ({profiles}) => profiles.map(({name}) => name);

function backupOf(records) {
  resetDisk();
  seedPhone(records);
  return launch().then(exportBytes);
}

async function chooseBackup(backup, here) {
  resetDisk();
  seedPhone({profiles: [starter], settings: {starterProfileId: starter.id}, ...here});
  await renderApp({onboarded: false});
  await press('home.settings');
  chooseDocument(backup);
  await press('backup.restore');
}

async function confirm() {
  await press('confirm.yes');
  await find('backup.message');
  return stored();
}

test('someone who tried the sample first gets their own backup back as "Me"', async () => {
  const sample = makeMeasurement({profileId: starter.id, sample: true});
  await chooseBackup(await backupOf(family), {measurements: [sample]});
  expect(await find(`restore.own.${alex.id}`)).toBeChecked();
  const after = await confirm();
  expect(after).toMatchObject({profiles: [alex, sam], settings: {activeProfileId: alex.id}});
  expect(after.measurements).toContainEqual({...sample, profileId: alex.id});
  expect(await find('backup.message')).not.toHaveTextContent(/updated/);
});

test('a partner picks their own profile, and the sender keeps their new name through later backups', async () => {
  const later = await backupOf({...family, profiles: [{...alex, fullName: 'Alex Ode', updatedAt: LATER}, sam]});
  const scan = makeMeasurement({profileId: starter.id});
  await chooseBackup(await backupOf(family), {measurements: [scan]});
  expect(await find('restore.own.none')).toBeChecked();
  await press(`restore.own.${sam.id}`);
  await type('restore.senderName', ' Alex ');
  const after = await confirm();
  expect(after).toMatchObject({profiles: [{...alex, name: 'Alex'}, sam], settings: {activeProfileId: sam.id}});
  expect(after.measurements).toContainEqual({...scan, profileId: sam.id});

  chooseDocument(later);
  await press('backup.restore');
  await eventually(() => expect(screen.getByTestId('backup.message')).toHaveTextContent(/updated from the backup: 1/));
  expect((await stored()).profiles[0]).toMatchObject({name: 'Alex', fullName: 'Alex Ode'});
});

test('a partner who is not in the backup stays "Me", without the sender’s iris', async () => {
  await chooseBackup(await backupOf(family));
  await press('restore.own.none');
  const after = await confirm();
  expect(namesOf(after)).toEqual(['Me (2)', 'Sam', 'Me']);
  expect(after.settings.activeProfileId).toBe(starter.id);
  expect(after.profiles[2].calibration).toBeNull();
});

test('cancelling the question changes nothing', async () => {
  await chooseBackup(await backupOf(family));
  await find('confirm.no');
  const {values} = everythingOnDisk();
  await press('confirm.no');
  await eventually(() => expect(screen.getByTestId('backup.restore')).toBeEnabled());
  expect(everythingOnDisk()).toEqual({values, files: {}});
});

test('one person’s records can be sent alone, which does not count as a backup', async () => {
  resetDisk();
  fakeShare.reset();
  seedPhone(family);
  await renderApp({onboarded: false});
  await press('home.settings');
  await press('settings.profiles');
  await find('profiles.add');
  await fireEvent.press(screen.getAllByTestId('profiles.send')[1]);
  await press('confirm.yes');
  await eventually(() => expect(fakeShare.sheets).toHaveLength(1));
  const sent = Uint8Array.from(fileBytes(fakeShare.sheets[0].path));
  expect(Object.keys(unzipSync(sent))).toHaveLength(7);
  expect(strFromU8(unzipSync(sent)['pupil-gauge.json'])).not.toMatch(/Private|12\.4/);
  expect((await stored()).settings.backedUpAt).toBeNull();

  await screen.unmount();
  await chooseBackup(sent);
  expect(await confirm()).toMatchObject({profiles: [sam], prescriptions: family.prescriptions});
});

test('a backup with one later edit blanks no field and removes no photo', async () => {
  const paper = makePrescription({note: 'Only copy', rightEye: {sph: -1, horizontalPrism: 2, horizontalBase: 'in'}});
  const me = makeProfile({fullName: 'Alex Ode', birthDate: '1968-04-02'});
  const edited = {...makePrescription({id: paper.id, backPhotoUri: null}), createdAt: paper.createdAt};
  const backup = await backupOf({
    profiles: [makeProfile({id: me.id, name: 'Alex', createdAt: me.createdAt, updatedAt: LATER})],
    prescriptions: [{...edited, prescriber: 'Dr Roy', updatedAt: LATER}],
  });
  await chooseBackup(backup, {profiles: [me], prescriptions: [paper], settings: {}});
  expect(await find('backup.message')).toHaveTextContent(/updated from the backup: 2/);
  expect(await stored()).toMatchObject({
    profiles: [{...me, name: 'Alex', updatedAt: LATER}],
    prescriptions: [{...paper, prescriber: 'Dr Roy', updatedAt: LATER}],
  });
  expect(storedPhotoFiles()).toHaveLength(4);
});
