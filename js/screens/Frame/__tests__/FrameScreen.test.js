import {screen, waitFor} from '@testing-library/react-native';
import {disk, resetDisk} from '../../../../test/fakeDisk';
import {makePrescription, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {selectPrescriptions} from '../../../state';
import {failCalls} from '../../../state/__tests__/support';

const PD = makeTypedPd({farPdMm: 58, rightPdMm: 28.5, leftPdMm: 29.5});
const glasses = (eye, more) => makePrescription({rightEye: eye, leftEye: eye, ...more});

async function open({measurements = [PD], prescriptions = [glasses({sph: -6.5})]} = {}) {
  resetDisk();
  seedPhone({measurements, prescriptions});
  await renderApp({onboarded: false, premium: true});
  await press('home.order');
  await press('order.frame');
}

const expectKept = (fields) =>
  waitFor(async () => expect(selectPrescriptions(await storedState())[0]).toMatchObject(fields));

test('with no frame it names the sizes to look for, and a typed one is judged, drawn and kept', async () => {
  await open();
  expect(await find('frame.verdict')).toHaveTextContent(/between 59 and 63\smm, such as 46-\u206016/);

  await type('frame.size', '51□18 140');
  expect(await find('frame.verdict')).toHaveTextContent(/is wide for the PD.*between 59 and 63/);
  expect(await find('frame.offset')).toHaveTextContent('6.0 mm');
  expect(await find('frame.offset.left')).toHaveTextContent('5.0 mm');
  expect(await find('frame.thickness.150')).toHaveTextContent('9.4 mm');
  expect(await find('frame.suggestion')).toHaveTextContent(/No index keeps/);
  expect(screen.getByTestId('frame.pupil.left', {includeHiddenElements: true})).toHaveProp('cx', 29.5);
  await expectKept({frame: {lensWidthMm: 51, bridgeMm: 18, armMm: 140, lensHeightMm: null}, lensIndex: null});

  await type('frame.size', '44-17');
  expect(await find('frame.verdict')).toHaveTextContent('This frame suits the PD.');
  expect(await find('frame.index.160')).toBeChecked();
  await press('frame.index.174');
  await expectKept({frame: {lensWidthMm: 44}, lensIndex: 1.74});

  await type('frame.size', '');
  await expectKept({frame: null});
});

test('nonsense gets a message and no figures, and leaves the kept frame alone', async () => {
  await open();
  await type('frame.size', '52-18-140');
  await type('frame.size', '52-81-140');
  expect(await screen.findByText(/That is not a frame size/, {}, {timeout: 5000})).toBeOnTheScreen();
  expect(screen.queryByTestId('frame.offset')).toBeNull();
  await expectKept({frame: {bridgeMm: 18}});
});

test("one frame's lens height is not kept for another", async () => {
  await open();
  await type('frame.size', '52-18');
  await type('frame.lensHeight', '38');
  await type('frame.size', '48-18');
  await expectKept({frame: {lensWidthMm: 48, lensHeightMm: null}});
  await type('frame.size', '52-18-140');
  await expectKept({frame: {lensWidthMm: 52, lensHeightMm: 38}});
});

test('a frame that could not be stored offers to try again', async () => {
  await open();
  await find('frame.size');
  failCalls('setMany');
  await type('frame.size', '52-18-140');
  await find('frame.retry');
  disk.intercept = null;
  await press('frame.retry');
  await find('frame.done');
  await expectKept({frame: {lensWidthMm: 52}});
});

test('only progressives are warned of a shallow frame, and reading glasses are centred on the near PD', async () => {
  await open({prescriptions: [glasses({sph: 1, add: 2})]});
  await type('frame.size', '48-16');
  await type('frame.lensHeight', '26 mm');
  expect(await find('frame.shallow')).toHaveTextContent(/too shallow for progressive lenses/);
  await press('frame.done');
  await press('order.lenses.reading');
  await press('order.frame');
  expect(await find('frame.offset')).toHaveTextContent('5.0 mm');
  expect(await find('frame.size')).toHaveDisplayValue('48-16');
  expect(screen.queryByTestId('frame.shallow')).toBeNull();
});

test('a PD alone gives the fit, and says what the thickness needs', async () => {
  await open({prescriptions: []});
  await type('frame.size', '40-16');
  expect(await find('frame.verdict')).toHaveTextContent(/too narrow/);
  expect(await find('frame.noPowers')).toBeOnTheScreen();
  expect(screen.queryByTestId('frame.thickness.150')).toBeNull();
});

test('with no PD it keeps the frame and offers to measure', async () => {
  await open({measurements: []});
  await type('frame.size', '52-18');
  expect(await find('frame.measure')).toBeOnTheScreen();
  await expectKept({frame: {lensWidthMm: 52}});
});
