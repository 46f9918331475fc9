import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakePrinter} from 'react-native-html-to-pdf';
import {fakeLocalize} from 'react-native-localize';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../../test/describePhones';
import {disk, putFile} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {find, press, renderApp} from '../../../../test/renderApp';
import {photoPath, seedPhone} from '../../../../test/seedPhone';
import {A4, LETTER} from '../../../domain/report/Paper';
import {newPhone, shareReport} from './support';

async function openReport(records, prepare) {
  seedPhone(records);
  prepare?.();
  await renderApp({onboarded: false, premium: true});
  await press('home.report');
}

async function choose(picker, text) {
  await press(picker);
  await fireEvent.press(screen.getByRole('radio', {name: text}));
}

const pdfFiles = () => [...disk.files.keys()].filter((path) => path.endsWith('.pdf'));

function family() {
  const anna = makeProfile({name: '../Anna #1'});
  return {
    profiles: [makeProfile(), anna, makeProfile({name: 'Ben'})],
    measurements: [
      makeMeasurement({farPdMm: 61.1}),
      makeMeasurement({farPdMm: 62.2}),
      makeMeasurement({farPdMm: 55.5, profileId: anna.id}),
    ],
    prescriptions: [makePrescription({note: 'Old pair'}), makePrescription({note: 'New pair'})],
  };
}

beforeEach(newPhone);

describePhones('The Report screen', () => {
  test("starts on the newest records, offers only the profile's own, and prints what is chosen", async () => {
    await openReport(family());
    expect((await shareReport()).text).toMatch(/62\.2 mm.*New pair/);

    await press('report.measurement');
    expect(screen.getAllByTestId('report.measurement.option')).toHaveLength(2);
    await press('report.measurement.sheet.close');
    await choose('report.measurement', /61\.1/);
    await choose('report.prescription', /Old pair/);
    expect((await shareReport()).text).toMatch(/61\.1 mm.*Old pair/);

    await choose('report.profile', /Anna/);
    const {path, text, photos} = await shareReport();
    expect(text).toMatch(/\.\.\/Anna #1.*55\.5 mm.*No prescription.*Page 1 of 1/);
    expect(path).toMatch(/shared\/Optician report Anna 1 [\d-]+\.pdf$/);
    expect(photos).toHaveLength(1);
  });

  test('cannot share the last choice while the next is being made, and leaves no old reports', async () => {
    await openReport(family());
    await shareReport();
    let finish;
    fakePrinter.loading = new Promise((resolve) => (finish = resolve));
    await choose('report.measurement', /61\.1/);
    await waitFor(() => expect(fakePrinter.jobs).toHaveLength(2));
    await choose('report.prescription', /Old pair/);
    await choose('report.prescription', /No prescription/);
    expect(screen.getByTestId('report.progress')).toBeOnTheScreen();
    expect(screen.getByTestId('report.share')).toBeDisabled();

    await act(async () => finish());
    const {path, text} = await shareReport();
    expect(text).toMatch(/61\.1 mm.*No prescription/);
    expect(fakePrinter.jobs).toHaveLength(3);
    await press('bar.back');
    await waitFor(() => expect(pdfFiles()).toEqual([path]), {timeout: 20000});
  });

  test('is silent about a cancelled sheet, and tells of one that failed', async () => {
    await openReport(family());
    fakeShare.answer = 'cancel';
    await shareReport();
    expect(screen.queryByTestId('toast.text')).toBeNull();
    fakeShare.answer = new Error('not_available');
    await shareReport();
    expect(await find('toast.text')).toHaveTextContent('The PDF could not be shared. Try again.');
  });

  test('warns of a lost or damaged photo, and prints a placeholder', async () => {
    const prescription = makePrescription();
    await openReport({measurements: [makeMeasurement()], prescriptions: [prescription]}, () => {
      disk.files.delete(photoPath(prescription.frontPhotoUri));
      putFile(photoPath(prescription.backPhotoUri), 'not a picture');
    });
    await find('report.missingPhoto');
    const {text, photos} = await shareReport();
    expect(text.match(/Photo missing/g)).toHaveLength(2);
    expect(photos).toHaveLength(1);
  });

  test('offers Retry when the PDF cannot be written', async () => {
    await openReport(family());
    await find('report.preview');
    disk.isFull = true;
    await choose('report.measurement', /61\.1/);
    await find('report.failed');
    expect(screen.getByTestId('report.share')).toBeDisabled();
    disk.isFull = false;
    await press('report.retry');
    expect((await shareReport()).text).toContain('61.1 mm');
  });
});

test('a profile with no measurement is sent to measure, as that profile', async () => {
  await openReport(family());
  await choose('report.profile', /Ben/);
  expect(await find('report.empty')).toHaveTextContent('No measurement for Ben yet');
  expect(screen.queryByTestId('report.share')).toBeNull();
  await press('report.measure');
  await find('measure.status');
  expect(screen.getByLabelText('Switch profile. Now: Ben', {includeHiddenElements: true})).toBeTruthy();
});

test.each([
  ['US', LETTER],
  ['GB', A4],
])('the paper follows the region %s', async (countryCode, paper) => {
  fakeLocalize.setLocales([{languageCode: 'en', countryCode}]);
  await openReport(family());
  await find('report.preview');
  expect(fakePrinter.jobs).toMatchObject([{paper}]);
});

test('a list of thousands draws only its first rows', async () => {
  await openReport({photos: false, measurements: Array.from({length: 3000}, () => makeMeasurement())});
  await find('report.preview');
  await press('report.measurement');
  expect(screen.getAllByTestId('report.measurement.option').length).toBeLessThan(30);
});
