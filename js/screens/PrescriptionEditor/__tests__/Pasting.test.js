import {screen} from '@testing-library/react-native';
import {makeEye, makePrescription} from '../../../../test/records';
import {find, press, storedState, type} from '../../../../test/renderApp';
import {
  beginPrescription,
  newPhone,
  openVault,
  pickDate,
  pickPhoto,
  save,
  savedPrescriptions,
} from '../../../../test/vaultUser';
import {selectMeasurements} from '../../../state';

const POWERS = 'OD -2.00 -0.50 x 180\nOS -1.75 DS\nADD +2.00 OU';
const savedPds = async () => selectMeasurements(await storedState());

async function openPaste() {
  await press('editor.paper');
  await press('editor.paste');
}

async function read(text) {
  await type('paste.text', text);
  await press('paste.read');
}

async function paste(text) {
  await openPaste();
  await read(text);
  await press('paste.apply');
}

beforeEach(newPhone);

test('an email is shown beside its lines before it fills the form, and its PD is kept once', async () => {
  const email = `Dear Sam,\nExam date: 5 Jan 2021\n${POWERS}\nPD 30.5/31.5\nExpires 2029-01-05\nOffer valid until 31 March 2027`;
  await openVault();
  await press('vault.add');
  await openPaste();
  await read(email);
  expect(await find('paste.review.kind')).toHaveTextContent('TypeGlasses');
  expect(await find('paste.review.leftEye')).toHaveTextContent(
    /Sph−1\.75Cyl—Axis—Add\+2\.00.*OS -1\.75 DS.*ADD \+2\.00 OU/,
  );
  expect(await find('paste.review.pd')).toHaveTextContent(/Right eye PD \(OD\): 30\.5 mm.*PD 30\.5\/31\.5/);
  expect(await find('paste.review.issueDate')).toHaveTextContent(/Jan 5, 2021.*Exam date: 5 Jan 2021/);
  expect(await find('paste.review.passedOver')).toHaveTextContent(/Dear Sam,.*Offer valid until/);
  await press('paste.close');
  expect(screen.getByLabelText('Right (OD), Sphere: –')).toBeOnTheScreen();

  await paste(email);
  await pickPhoto('front');
  await save();
  await press('vault.row');
  await press('prescription.edit');
  await paste(email);
  await save();
  expect(await savedPrescriptions()).toMatchObject([
    {
      issueDate: '2021-01-05',
      expiryDate: '2029-01-05',
      rightEye: makeEye({sph: -2, cyl: -0.5, axis: 180, add: 2}),
      leftEye: makeEye({sph: -1.75, add: 2}),
    },
  ]);
  expect(await savedPds()).toMatchObject([
    {source: 'optician', measuredOn: '2021-01-05', farPdMm: 62, rightPdMm: 30.5, leftPdMm: 31.5},
  ]);
});

test('a PD on a paper with no date asks for one, and one that can be read in two ways is not taken', async () => {
  await openVault();
  await beginPrescription();
  await openPaste();
  await read(`${POWERS}\nPD 40/37`);
  expect(await find('paste.review.pd')).toHaveTextContent(/Not used.*right and left, or far and near/);
  await press('paste.apply');
  expect(screen.queryByTestId('editor.keepPd')).toBeNull();

  await paste(`${POWERS}\nPD 50`);
  await press('editor.save');
  expect(await find('editor.issueDate.error')).toHaveTextContent(/dates the PD/);
  await pickDate('issueDate', '2021-06-01');
  await save();
  expect(await savedPds()).toMatchObject([{farPdMm: 50, measuredOn: '2021-06-01'}]);
});

test('only what the text gives is changed', async () => {
  const prism = {horizontalPrism: 2, horizontalBase: 'in'};
  const before = makePrescription({
    prescriber: 'Dr Lee',
    rightEye: makeEye({sph: -1, cyl: -0.5, axis: 90, add: 2, ...prism}),
  });
  await openVault({prescriptions: [before]});
  await press('vault.row');
  await press('prescription.edit');
  await paste('OD -3.00 DS');
  await save();
  const {leftEye, expiryDate, prescriber} = before;
  expect(await savedPrescriptions()).toMatchObject([
    {leftEye, expiryDate, prescriber, rightEye: makeEye({sph: -3, add: 2, ...prism})},
  ]);
});

test('of glasses and contact lenses in one text, the user chooses', async () => {
  await openVault();
  await beginPrescription();
  await openPaste();
  await read(`${POWERS}\nContact lenses\nOD -1.75 BC 8.6\nOS -1.50 BC 8.6`);
  await press('paste.contacts');
  expect(await find('paste.review.passedOver')).toHaveTextContent(/OD -2\.00/);
  await press('paste.apply');
  await save();
  expect(await savedPrescriptions()).toMatchObject([
    {kind: 'contacts', rightEye: makeEye({sph: -1.75, baseCurve: 8.6})},
  ]);
});

test('text that cannot be read names the cause, and boxes are pasted one eye at a time', async () => {
  await openVault();
  await beginPrescription();
  await openPaste();
  await type('paste.text', 'x'.repeat(5001));
  expect(await find('paste.text.error')).toHaveTextContent(/limit is 5000/);
  await read('OD 2.00\nOS -1.00');
  expect(await find('paste.error')).toHaveTextContent(/no plus or minus/);
  await press('paste.close');
  await openPaste();
  expect(await find('paste.text')).toHaveDisplayValue(/^OD 2.00/);

  await read('PWR -2.25 BC 8.4 DIA 14.0');
  await press('paste.leftEye');
  expect(await find('paste.oneEye')).toBeOnTheScreen();
  await press('paste.apply');
  await openPaste();
  await read('PWR -3.00 BC 8.4 DIA 14.0 PD 62');
  for (const testID of ['paste.rightEye', 'paste.apply', 'editor.keepPd']) {
    await press(testID);
  }
  await save();
  expect(await savedPrescriptions()).toMatchObject([{kind: 'contacts', rightEye: {sph: -3}, leftEye: {sph: -2.25}}]);
  expect(await savedPds()).toEqual([]);
});
