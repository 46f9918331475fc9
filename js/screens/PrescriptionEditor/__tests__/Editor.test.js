import {fireEvent, screen} from '@testing-library/react-native';
import {fakeCropper} from 'react-native-image-crop-picker';
import {fakePicker} from 'react-native-image-picker';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {disk, fileBytes} from '../../../../test/fakeDisk';
import {LOCATION, makeJpeg, readJpeg, UPRIGHT_GRID} from '../../../../test/fakeJpeg';
import {makeEye, makePrescription, makeProfile} from '../../../../test/records';
import {find, press, type} from '../../../../test/renderApp';
import {photoPath, storedPhotoFiles} from '../../../../test/seedPhone';
import {
  beginPrescription,
  eventually,
  newPhone,
  openVault,
  pickDate,
  pickPhoto,
  save,
  savedPrescriptions,
} from '../../../../test/vaultUser';

const temporaryFiles = () => [...disk.files.keys()].filter((path) => !path.startsWith(photoPath('')));
const errorOf = (field) => find(`editor.${field}.error`);

beforeEach(newPhone);

describe('values', () => {
  test('typed as written are shown back, and saved as numbers', async () => {
    await openVault();
    await beginPrescription();
    await press('editor.input.keyboard');
    const typed = {
      rightEye: {sph: '-150', cyl: '-٠٫٧٥', axis: '0', add: '1,25'},
      leftEye: {sph: 'plano', cyl: 'DS'},
    };
    for (const [eye, cells] of Object.entries(typed)) {
      for (const [column, text] of Object.entries(cells)) {
        await type(`editor.${eye}.${column}`, text);
      }
    }
    expect(await find('editor.rightEye.sph.read')).toHaveTextContent('Sphere: −1.50');
    await fireEvent(await find('editor.rightEye.sph'), 'blur');
    expect(await find('editor.rightEye.sph')).toHaveDisplayValue('−1.50');
    await save();

    expect(await savedPrescriptions()).toMatchObject([
      {
        rightEye: {sph: -1.5, cyl: -0.75, axis: 180, add: 1.25},
        leftEye: {sph: 0, cyl: null, axis: null, add: null},
      },
    ]);
  });

  test('that are wrong block Save, each with its own message', async () => {
    await openVault();
    await press('vault.add');
    await press('editor.input.keyboard');
    await type('editor.rightEye.sph', '-1.3');
    await type('editor.rightEye.cyl', '-0.5');
    await type('editor.leftEye.sph', '1.25');
    await type('editor.leftEye.axis', '181');
    await type('editor.leftEye.add', '+0.50');
    await press('editor.save');

    expect(await errorOf('front')).toHaveTextContent('Add a photo of the front.');
    expect(await errorOf('expiryDate')).toHaveTextContent('Enter the expiry date.');
    expect(await errorOf('rightEye.sph')).toHaveTextContent(/steps of 0\.25/);
    expect(await errorOf('rightEye.axis')).toHaveTextContent(/needs an axis/);
    expect(await errorOf('leftEye.sph')).toHaveTextContent(/minus or plus/);
    expect(await errorOf('leftEye.axis')).toHaveTextContent(/from 1 to 180/);
    expect(await errorOf('leftEye.add')).toHaveTextContent(/from \+0\.75 to \+4\.00/);
    expect(await savedPrescriptions()).toEqual([]);

    await press('editor.leftEye.sph.minus');
    await type('editor.rightEye.cyl', 'DS');
    expect(await find('editor.leftEye.sph')).toHaveDisplayValue('−1.25');
    await eventually(() => expect(screen.queryAllByTestId(/(leftEye\.sph|rightEye\.axis)\.error/)).toEqual([]));
  });

  test('are picked under the photo, one after another, and a sign is always chosen', async () => {
    await openVault();
    await beginPrescription();
    await press('editor.rightEye.sph');
    expect(await find('tiles.paper.image')).toBeOnTheScreen();
    for (const id of ['first.9', 'back', 'first.2', 'value.−2.25', 'first.0', 'value.+0.50', 'first.90', 'value.95°']) {
      await press(`tiles.${id}`);
    }
    expect(await find('tiles.title')).toHaveTextContent('Right (OD), Addition');
    for (const id of ['first.+2.00', 'first.1', 'value.+1.00', 'clear', 'first.+2.25']) {
      await press(`tiles.${id}`);
    }
    expect(screen.queryByTestId('tiles')).toBeNull();
    await save();
    expect(await savedPrescriptions()).toMatchObject([
      {rightEye: {sph: -2.25, cyl: 0.5, axis: 95, add: 2}, leftEye: {sph: 1, cyl: null, axis: null, add: 2.25}},
    ]);
  });

  test('are not dropped without a word by Balance or by a change of kind', async () => {
    const rightEye = makeEye({sph: -2, horizontalPrism: 2, horizontalBase: 'in'});
    await openVault({prescriptions: [makePrescription({rightEye})]});
    await press('vault.row');
    await press('prescription.edit');
    expect(screen.queryAllByTestId(/^editor\.profile/)).toEqual([]);
    await press('editor.rightEye.balance');
    expect(await find('editor.rightEye.balance')).toHaveTextContent(/In place of the sphere, .−2\.00/);
    await press('editor.rightEye.balance');
    await press('editor.kind.contacts');
    await press('editor.save');
    expect(await errorOf('kind')).toHaveTextContent(/no place for: Horizontal prism/);
    expect(await savedPrescriptions()).toMatchObject([{kind: 'glasses', rightEye}]);
    await press('editor.kind.confirm');
    await save();
    expect(await savedPrescriptions()).toMatchObject([{kind: 'contacts', rightEye: makeEye({sph: -2})}]);
  });
});

test('a date before the person’s birth is refused', async () => {
  await openVault({profiles: [makeProfile({birthDate: '2019-05-05'})]});
  await beginPrescription();
  await pickDate('issueDate', '2016-03-01');
  await press('editor.save');
  expect(await errorOf('issueDate')).toHaveTextContent(/before the date of birth/);
});

describePhones('the editor', () => {
  test('counts years from the issue date, asks for one, and follows it until the expiry is set by hand', async () => {
    await openVault();
    await press('vault.add');
    await press('editor.twoYears');
    expect(await errorOf('issueDate')).toHaveTextContent(/years count from/);
    expect(await find('editor.expiryDate')).toHaveTextContent(/Choose a date/);
    await press('editor.issueDate.today');
    expect(await find('editor.expiryDate')).toHaveTextContent(/Jan 10, 2029/);
    await pickDate('issueDate', '2026-03-01');
    expect(await find('editor.expiryDate')).toHaveTextContent(/Mar 1, 2028/);
    await pickDate('expiryDate', '2027-06-01');
    await press('editor.issueDate.clear');
    expect(await find('editor.expiryDate')).toHaveTextContent(/Jun 1, 2027/);
  });

  test('keeps an A5 sheet legible, in shape, upright and without its location, and no other copy', async () => {
    await openVault();
    await beginPrescription();
    await pickPhoto('front', 'library');
    const turned = UPRIGHT_GRID.slice().reverse();
    fakePicker.next = {bytes: makeJpeg({width: 2840, height: 4032, grid: turned, orientation: 3, withLocation: true})};
    await pickPhoto('back', 'library');
    await save();

    const [{frontPhotoUri, backPhotoUri}] = await savedPrescriptions();
    for (const bytes of [frontPhotoUri, backPhotoUri].map((name) => fileBytes(photoPath(name)))) {
      expect(readJpeg(bytes)).toEqual({width: 1409, height: 2000, orientation: 1, grid: UPRIGHT_GRID});
      expect(bytes.includes(LOCATION)).toBe(false);
    }
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('names the cause of each refused photo, and takes a cancellation quietly', async () => {
    await openVault();
    await press('vault.add');
    const refusals = [
      [{bytes: Buffer.from('%PDF-1.7')}, /cannot be opened as a photo/],
      [{bytes: makeJpeg(), fileSize: 50 * 1024 * 1024 + 1}, /over 50 MB/],
      [{errorCode: 'camera_unavailable'}, /camera is not available/],
    ];
    for (const [next, message] of refusals) {
      fakePicker.next = next;
      await pickPhoto('front');
      expect(await errorOf('front')).toHaveTextContent(message);
    }
    fakePicker.reset();
    fakeCropper.rejection = 'E_CANNOT_SAVE_IMAGE';
    await pickPhoto('front');
    expect(await errorOf('front')).toHaveTextContent(/could not be added/);

    fakeCropper.rejection = 'E_PICKER_CANCELLED';
    await pickPhoto('front');
    fakePicker.next = 'cancel';
    await pickPhoto('front', 'library');
    expect(screen.queryAllByTestId(/^editor\.front\.(error|image)$/)).toEqual([]);
    expect(temporaryFiles()).toEqual([]);

    fakeCamera.setPermission('denied');
    await pickPhoto('front');
    expect(await errorOf('front')).toHaveTextContent(/Allow the camera/);
    expect(await find('editor.front.settings')).toBeOnTheScreen();
  });

  test('asks before dropping changes, and then leaves no photo behind', async () => {
    await openVault();
    await beginPrescription();
    await press('bar.back');
    await press('confirm.no');
    expect(temporaryFiles()).toHaveLength(1);
    await press('bar.back');
    await press('confirm.yes');
    await find('vault.empty');
    await eventually(() => expect([...disk.files.keys()]).toEqual([]));
  });
});

test('an untouched prescription is left without a question', async () => {
  await openVault({prescriptions: [makePrescription()]});
  await press('vault.row');
  await press('prescription.edit');
  await press('editor.input.keyboard');
  await fireEvent(await find('editor.rightEye.sph'), 'blur');
  await press('bar.back');
  expect(await find('prescription.edit')).toBeOnTheScreen();
  expect(screen.queryByTestId('confirm')).toBeNull();
});

test('an edit changes the one record, and a removed back photo is deleted', async () => {
  const before = makePrescription();
  const child = makeProfile({name: 'Ana'});
  await openVault({profiles: [makeProfile(), child], prescriptions: [before]});
  await press('vault.row');
  await press('prescription.edit');
  await press(`editor.profile.${child.id}`);
  await press('editor.kind.contacts');
  await press('editor.back.remove');
  await type('editor.note', '<b>{{count}}</b> 👓');
  await save();

  expect(await savedPrescriptions()).toEqual([
    {
      ...before,
      reminderIds: expect.any(Array),
      updatedAt: expect.any(String),
      profileId: child.id,
      kind: 'contacts',
      backPhotoUri: null,
      note: '<b>{{count}}</b> 👓',
    },
  ]);
  expect(storedPhotoFiles()).not.toContain(before.backPhotoUri);
  expect(await find('vault.profile')).toHaveTextContent('Ana');
});

test('a full disk is reported, and the same form saves once there is room', async () => {
  await openVault();
  await beginPrescription();
  disk.isFull = true;
  await press('editor.save');
  expect(await find('editor.saveError')).toHaveTextContent(/no room left/);
  disk.isFull = false;
  await save();
  expect(await savedPrescriptions()).toHaveLength(1);
});
