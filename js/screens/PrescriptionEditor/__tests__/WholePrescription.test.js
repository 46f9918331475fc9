import {fakeNotifications} from '@notifee/react-native';
import {act, screen} from '@testing-library/react-native';
import {makeEye, makePrescription} from '../../../../test/records';
import {find, press, type} from '../../../../test/renderApp';
import {restart, restartFromBackup} from '../../../../test/restart';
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
import {listenForReminderTaps} from '../../../platform/Notifications';

async function typeInto(eye, cells) {
  for (const [field, text] of Object.entries(cells)) {
    await type(`editor.${eye}.${field}`, text);
  }
}

async function pressAll(...testIDs) {
  for (const testID of testIDs) {
    await press(testID);
  }
}

/** Saves, and checks that a restart and a restored backup both give what was saved and show these labelled values. */
async function expectKept(fields, labels) {
  await save();
  for (const startAgain of [restart, restartFromBackup]) {
    await startAgain({premium: true});
    expect(await savedPrescriptions()).toMatchObject([fields]);
    await pressAll('home.vault', 'vault.row');
    labels.forEach((label) => expect(screen.getByLabelText(label)).toBeOnTheScreen());
  }
}

beforeEach(newPhone);

test('a multifocal toric contact lens box is kept whole', async () => {
  await openVault();
  await beginPrescription();
  await pressAll('editor.kind.contacts', 'editor.input.keyboard');
  await typeInto('rightEye', {
    sph: 'PWR -2.50',
    cyl: '-0.75',
    axis: '010',
    add: '+2.00 D',
    baseCurve: '8,7',
    diameter: '14.5',
    brand: 'Clearday Toric',
  });
  await pressAll(
    'editor.copyToLeft',
    'editor.input.tiles',
    'editor.leftEye.add',
    'tiles.first.HIGH',
    'tiles.value.HIGH N',
  );
  const lens = {sph: -2.5, cyl: -0.75, axis: 10, baseCurve: 8.7, diameter: 14.5, brand: 'Clearday Toric'};
  await expectKept(
    {
      kind: 'contacts',
      rightEye: makeEye({...lens, add: 2, addDesign: 'D'}),
      leftEye: makeEye({...lens, addLevel: 'HIGH', addDesign: 'N'}),
    },
    [
      'Right (OD), Addition: +2.00 D',
      'Left (OS), Addition: HIGH N',
      'Left (OS), Power: −2.50',
      'Left (OS), Base curve (BC): 8.7',
    ],
  );
});

test('a progressive prescription with prism is kept whole', async () => {
  await openVault();
  await beginPrescription();
  expect(screen.queryByTestId('editor.vertexMm')).toBeNull();
  await pressAll('editor.input.keyboard', 'editor.more', 'editor.purpose.progressive', 'editor.leftEye.balance');
  await typeInto('rightEye', {
    sph: '+1.25',
    cyl: '0.00',
    axis: '0',
    add: '2.25',
    intermediateAdd: '1.25',
    horizontalPrism: '1,5',
    verticalPrism: '0.5 BU',
  });
  await type('editor.vertexMm', '12');
  await type('editor.prescriber', 'Dr Lee');
  await press('editor.save');
  expect(await find('editor.rightEye.horizontalPrism.error')).toHaveTextContent(/Which way/);
  await press('editor.rightEye.horizontalPrism.out');
  const prism = {horizontalPrism: 1.5, horizontalBase: 'out', verticalPrism: 0.5, verticalBase: 'up'};
  await expectKept(
    {
      purpose: 'progressive',
      vertexMm: 12,
      prescriber: 'Dr Lee',
      rightEye: makeEye({sph: 1.25, add: 2.25, intermediateAdd: 1.25, ...prism}),
      leftEye: makeEye({balance: true}),
    },
    ['Right (OD), Horizontal prism: 1.50Δ base out', 'Right (OD), Axis: —', 'Left (OS), Sphere: Balance'],
  );
});

test('values that may be slips are asked about, once', async () => {
  await openVault();
  await beginPrescription('2063-01-01');
  await pickDate('issueDate', '2062-01-01');
  await press('editor.input.keyboard');
  await typeInto('rightEye', {sph: '-75', cyl: '-1.27', axis: '90'});
  await typeInto('leftEye', {axis: '90'});
  await press('editor.save');
  expect(await find('editor.rightEye.sph.error')).toHaveTextContent('Sphere: Do you mean −0.75?');
  expect(await find('editor.rightEye.cyl.error')).toHaveTextContent('Cylinder: Do you mean −1.27?');
  expect(await find('editor.leftEye.axis.error')).toHaveTextContent(/no cylinder/);
  expect(await find('editor.issueDate.error')).toHaveTextContent(/in the future/);
  await pressAll('editor.rightEye.sph.minus', 'editor.rightEye.cyl.confirm', 'editor.issueDate.confirm');
  await typeInto('leftEye', {axis: ''});
  await save();
  await pressAll('vault.row', 'prescription.edit');
  await save();
  expect(await savedPrescriptions()).toMatchObject([{issueDate: '2062-01-01', rightEye: {sph: -0.75, cyl: -1.27}}]);
});

test('an editor keeps what a second one saved while it was open', async () => {
  fakeNotifications.permission = 'granted';
  listenForReminderTaps();
  await openVault({prescriptions: [makePrescription({backPhotoUri: null})]});
  await pressAll('vault.row', 'prescription.edit');
  await type('editor.note', 'From the first');
  await eventually(() => expect(fakeNotifications.pending()).toHaveLength(2));
  await act(() => fakeNotifications.tap(fakeNotifications.pending()[0].notification.id, 'foreground'));
  await press('prescription.edit');
  await pickPhoto('back');
  await pickDate('expiryDate', '2035-01-01');
  await press('editor.save');
  await find('prescription.edit');
  await press('bar.back');
  await save();
  expect(await savedPrescriptions()).toMatchObject([
    {note: 'From the first', expiryDate: '2035-01-01', backPhotoUri: expect.any(String)},
  ]);
});

test('a purpose alone leaves the prisms folded away', async () => {
  await openVault({prescriptions: [makePrescription({purpose: 'reading'})]});
  await pressAll('vault.row', 'prescription.edit');
  expect(await find('editor.purpose.reading')).toBeChecked();
  expect(screen.queryByTestId('editor.rightEye.horizontalPrism')).toBeNull();
  await press('editor.more');
  expect(await find('editor.rightEye.horizontalPrism')).toBeVisible();
  expect(screen.queryByTestId('editor.more')).toBeNull();
});
