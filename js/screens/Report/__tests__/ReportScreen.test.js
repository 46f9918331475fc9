import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakePrinter} from 'react-native-html-to-pdf';
import {fakeLocalize} from 'react-native-localize';
import {fakeShare} from 'react-native-share';
import {describePhones} from '../../../../test/describePhones';
import {disk, putFile} from '../../../../test/fakeDisk';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {photoPath, seedPhone} from '../../../../test/seedPhone';
import {A4, LETTER} from '../../../domain/report/Paper';
import {selectActiveProfile} from '../../../state';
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
    expect(path).toMatch(/shared\/Report for an optician Anna 1 [\d-]+\.pdf$/);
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

test('a profile with no measurement is sent to measure as that profile, and the active one stays', async () => {
  await openReport(family());
  await choose('report.profile', /Ben/);
  expect(await find('report.empty')).toHaveTextContent('No measurement for Ben yet');
  expect(screen.queryByTestId('report.share')).toBeNull();
  await press('report.measure');
  await find('measure.status');
  expect(selectActiveProfile(await storedState()).name).toBe('Me');
});

test('starts on the current records, and not on the last ones added', async () => {
  await openReport({
    measurements: [
      makeMeasurement({farPdMm: 61.1}),
      makeMeasurement({farPdMm: 62.2, sample: true}),
      makeMeasurement({farPdMm: 63.3, takenAt: '2999-01-01T12:00:00.000Z'}),
    ],
    prescriptions: [
      makePrescription({note: 'In use', expiryDate: '2998-01-01'}),
      makePrescription({note: 'Old pair', issueDate: null, expiryDate: '2021-01-01'}),
    ],
  });
  expect((await shareReport()).text).toMatch(/Both eyes \(OU\) 61\.1 mm.*Note In use/);
});

test("an optician's PD and contact lenses need no scan", async () => {
  const kim = makeProfile({name: 'Kim'});
  await openReport({
    profiles: [makeProfile(), kim],
    measurements: [makeTypedPd()],
    prescriptions: [makePrescription({kind: 'contacts', profileId: kim.id})],
  });
  expect((await shareReport()).text).toContain('Right (OD) 30.5 mm from an optician 28.6 mm worked out');
  expect(screen.queryByTestId('report.missingPhoto')).toBeNull();
  await choose('report.profile', /Kim/);
  expect((await shareReport()).text).toMatch(/Name Kim.*Contacts.*Power Cyl Axis Add Right \(OD\) −1\.25/);
});

test('the first export asks for a real name, prints it and keeps it', async () => {
  await openReport(family());
  const {path, text} = await shareReport(async () => {
    await press('details.save');
    expect(await find('details.fullName.error')).toBeVisible();
    await type('details.fullName', ' Maria del Sol ');
    await press('details.save');
  });
  expect(text).toContain('Name Maria del Sol Date of birth —');
  expect(path).toContain('Maria del Sol');

  const asked = jest.fn();
  await shareReport(asked);
  expect(asked).not.toHaveBeenCalled();
  expect(selectActiveProfile(await storedState())).toMatchObject({name: 'Me', fullName: 'Maria del Sol'});
});

test('closing the question about the name shares nothing', async () => {
  await openReport(family());
  await find('report.preview');
  await press('report.share');
  await press('details.close');
  expect(fakeShare.sheets).toEqual([]);
  expect(screen.getByTestId('report.share')).toBeEnabled();
});

test('a report left open overnight is exported with the new date and the stamp', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date(2030, 4, 9, 22).getTime());
  await openReport({measurements: [makeMeasurement()], prescriptions: [makePrescription({expiryDate: '2030-05-09'})]});
  const evening = await shareReport();
  expect(evening.text).toContain('Report date May 9, 2030');
  expect(evening.text).not.toContain('Expired');

  clock.mockReturnValue(new Date(2030, 4, 10, 8).getTime());
  const morning = await shareReport();
  expect(morning.text).toMatch(/Report date May 10, 2030.*Glasses Expired/);
  expect(morning.path).toContain('2030-05-10');
  expect(screen.getByTestId('report.fault')).toHaveTextContent(/expired on May 9, 2030/);
  clock.mockRestore();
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

test("a report for contact lenses does not start on the sample face's PD", async () => {
  await openReport({
    measurements: [makeMeasurement({sample: true})],
    prescriptions: [makePrescription({kind: 'contacts'})],
  });
  const {text} = await shareReport();
  expect(text).toMatch(/Contacts/);
  expect(text).not.toMatch(/sample|62\.8/);
});
