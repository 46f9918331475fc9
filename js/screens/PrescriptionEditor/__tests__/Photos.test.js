import {chooseDocument} from '@react-native-documents/picker';
import {act, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {fakeCropper} from 'react-native-image-crop-picker';
import {fakePicker} from 'react-native-image-picker';
import {describePhones} from '../../../../test/describePhones';
import {disk, fileBytes} from '../../../../test/fakeDisk';
import {asSeen, CLEAR, drawGrid, makeJpeg, readJpeg, UPRIGHT_GRID} from '../../../../test/fakeJpeg';
import {find, press} from '../../../../test/renderApp';
import {photoPath} from '../../../../test/seedPhone';
import {
  beginPrescription,
  eventually,
  inDays,
  newPhone,
  openVault,
  pickDate,
  pickPhoto,
  save,
  savedPrescriptions,
} from '../../../../test/vaultUser';

const temporaryFiles = () => [...disk.files.keys()].filter((path) => !path.startsWith(photoPath('')));

async function savedPhotos() {
  const [{frontPhotoUri, backPhotoUri}] = await savedPrescriptions();
  return [frontPhotoUri, backPhotoUri].map((name) => name && readJpeg(fileBytes(photoPath(name))));
}

async function pressAndWait(testID) {
  await press(testID);
  await eventually(() => expect(screen.getByTestId(testID)).toBeEnabled());
}

async function choosePdf() {
  await press('editor.paper');
  await press('editor.pdf');
  await eventually(() => expect(screen.getByTestId('editor.paper')).toBeEnabled());
}

beforeEach(newPhone);

describePhones('an emailed PDF', () => {
  test('gives its first two pages as the front and back, and leaves no copy', async () => {
    await openVault();
    await press('vault.add');
    chooseDocument(Buffer.from('%PDF /Page /Page /Page'), {name: 'my eyes.pdf'});
    await choosePdf();
    await pickDate('expiryDate', inDays(300));
    await save();
    expect(await savedPhotos()).toMatchObject([1, 2].map((page) => ({width: 1413, grid: drawGrid(() => page)})));
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('lets any page be chosen, passing over blank ones', async () => {
    await openVault();
    await press('vault.add');
    chooseDocument(Buffer.from('%PDF /Page /Blank /Page /Page /Page /Blank /Page'));
    await choosePdf();
    for (const [button, text] of [
      ['next', 'Page 3 of 5'],
      ['next', 'Page 5 of 5'],
      ['previous', 'Page 3 of 5'],
      ['next', 'Page 5 of 5'],
    ]) {
      await press(`editor.front.page.${button}`);
      await eventually(() => expect(screen.getByTestId('editor.front.page')).toHaveTextContent(text));
    }
    await pickDate('expiryDate', inDays(300));
    await save();
    expect(await savedPhotos()).toMatchObject([5, 3].map((page) => ({grid: drawGrid(() => page)})));
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('of one page does not keep the back page of the one before', async () => {
    await openVault();
    await press('vault.add');
    for (const text of ['%PDF /Page /Page', '%PDF /Page']) {
      chooseDocument(Buffer.from(text));
      await choosePdf();
    }
    await pickDate('expiryDate', inDays(300));
    await save();
    expect(await savedPhotos()).toMatchObject([{grid: drawGrid(() => 1)}, null]);
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('that cannot be used says what to do instead', async () => {
    await openVault();
    await press('vault.add');
    for (const [text, size, message] of [
      ['%PDF /Page /Encrypt', undefined, /has a password.*screenshot/],
      ['%PDF /Page', 50 * 1024 * 1024 + 1, /over 50 MB.*screenshot/],
      ['%PDF /Page /Blank', undefined, /blank or damaged.*screenshot/],
      ['Dear customer', undefined, /cannot be opened as a PDF.*screenshot/],
    ]) {
      chooseDocument(Buffer.from(text), {size});
      await choosePdf();
      expect(await find('editor.pdf.error')).toHaveTextContent(message);
    }
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });
});

test('a PDF that never finishes drawing is refused, and its copy removed', async () => {
  await openVault();
  await press('vault.add');
  chooseDocument(Buffer.from('%PDF /Page /Slow'));
  await choosePdf();
  expect(await find('editor.pdf.error')).toHaveTextContent(/over 10 seconds.*screenshot/);
  await eventually(() => expect(temporaryFiles()).toEqual([]));
});

describePhones('a photo', () => {
  test('of 400 megapixels is refused, and one of 200 is not', async () => {
    await openVault();
    await press('vault.add');
    fakePicker.next = {bytes: makeJpeg({width: 20000, height: 20000})};
    await pickPhoto('front', 'library');
    expect(await find('editor.front.error')).toHaveTextContent(/over 210 megapixels/);
    fakePicker.next = {bytes: makeJpeg({width: 16320, height: 12240})};
    await pickPhoto('front', 'library');
    expect(await find('editor.front.image')).toBeOnTheScreen();
  });

  test('can be turned, before and after it is saved', async () => {
    await openVault();
    await beginPrescription();
    await pressAndWait('editor.front.turn');
    await save();
    const turned = (orientation) => asSeen({width: 1409, height: 2000, grid: UPRIGHT_GRID, orientation});
    expect((await savedPhotos())[0]).toMatchObject(turned(6));

    await press('vault.row');
    await press('prescription.edit');
    await pressAndWait('editor.front.turn');
    await save();
    expect((await savedPhotos())[0]).toMatchObject(turned(3));
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('that is still being added is waited for by Save', async () => {
    await openVault();
    await beginPrescription();
    let finishCrop;
    fakeCropper.delay = new Promise((resolve) => (finishCrop = resolve));
    await press('editor.paper');
    await press('editor.back.camera');
    await press('editor.save');
    expect(await find('editor.save')).toBeBusy();
    expect(await savedPrescriptions()).toEqual([]);
    await act(async () => finishCrop());
    await find('vault.row');
    expect(await savedPhotos()).toMatchObject([{height: 2000}, {height: 2000}]);
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('black print on a transparent PNG is kept on white', async () => {
    await openVault();
    fakePicker.next = {bytes: makeJpeg({grid: drawGrid((x) => (x === 3 ? 0 : CLEAR))}), type: 'image/png'};
    await beginPrescription();
    await save();
    expect((await savedPhotos())[0].grid).toEqual(drawGrid((x) => (x === 3 ? 0 : 255)));
    await eventually(() => expect(temporaryFiles()).toEqual([]));
  });

  test('a refused storage permission is named, with the way to allow it', async () => {
    await openVault();
    await press('vault.add');
    fakeCropper.rejection = 'E_NO_LIBRARY_PERMISSION';
    await pickPhoto('front', 'library');
    expect(await find('editor.front.error')).toHaveTextContent(/Allow storage in Settings/);
    expect(await find('editor.front.settings')).toBeOnTheScreen();
  });
});
