import {screen} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile, makeTypedPd} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {openStore, selectMeasurements, updateMeasurement} from '../../../state';

const scaleOf = (irisMm) => ({irisMm, method: 'card', scaleError: 0.007, calibratedAt: '2026-01-01T00:00:00.000Z'});
const parent = makeProfile({calibration: scaleOf(12.4)});
const child = makeProfile({name: 'Kim', calibration: scaleOf(11)});
const baby = makeProfile({name: 'Bo', calibration: scaleOf(9)});
const guest = makeProfile({name: 'Sam'});

/** Kim, whose PD is 54, scanned under the parent's name. */
const misfiled = makeMeasurement({
  rightPupil: {x: 400, y: 640},
  leftPupil: {x: 670, y: 640},
  irisPx: 55,
  irisMm: 12.4,
  scaleMethod: 'card',
  scaleError: 0.007,
  farPdMm: 60.9,
  nearPdMm: 57,
});

async function openDetail(measurement, {premium = true} = {}) {
  seedPhone({profiles: [parent, child, baby, guest], measurements: [measurement]});
  await renderApp({premium});
  await press('home.history');
  await press('history.row');
  await press('measurement.noteFold');
  await press('measurement.accuracy');
}

const shown = (name) => screen.getByTestId(`measurement.${name}`);
const stored = async () => selectMeasurements(await storedState())[0];

beforeEach(resetDisk);

test('moving a scan shows the old and the new PD, and saves only when told', async () => {
  await openDetail(misfiled);
  await press(`measurement.profile.${child.id}`);
  expect(await find('move.before')).toHaveTextContent('Before60.9 mm');
  expect(await find('move.after')).toHaveTextContent('After54.0 mm');
  await press('confirm.no');
  expect(await stored()).toEqual(misfiled);

  await press(`measurement.profile.${child.id}`);
  await press('confirm.yes');
  await find('toast.text');
  expect(shown('card')).toHaveTextContent(/Kim.*Far PD54\.0 mm/);
  expect(shown('method')).toHaveTextContent(/measured iris, 11\.0 mm/);
  expect(await stored()).toMatchObject({profileId: child.id, farPdMm: 54, nearPdMm: 50.6, irisMm: 11});
});

test('a moved scan keeps the reading distance that it was taken for', async () => {
  await openDetail({...misfiled, readingDistanceMm: 300, nearPdMm: 55.9});
  await press(`measurement.profile.${child.id}`);
  await press('confirm.yes');
  await find('toast.text');
  // 54 × 300 / 327
  expect(shown('nearPd.figure')).toHaveTextContent('Near PD at 300 mm49.5 mm');
});

test('a free user sees the old and the new PD only to the millimetre', async () => {
  await openDetail(misfiled, {premium: false});
  await press(`measurement.profile.${guest.id}`);
  expect(await find('move.before')).toHaveTextContent('Before≈ 61 mm');
  expect(await find('move.after')).toHaveTextContent('After≈ 57 mm');
});

test('moved to someone with no calibration, it takes the average iris', async () => {
  await openDetail(misfiled);
  await press(`measurement.profile.${guest.id}`);
  await press('confirm.yes');
  await find('measurement.improve');
  expect(await stored()).toMatchObject({farPdMm: 57.4, scaleMethod: 'average', scaleError: null});
});

test('a move that would leave the range is refused', async () => {
  await openDetail(misfiled);
  await press(`measurement.profile.${baby.id}`);
  expect(await find('move.refused')).toHaveTextContent(/outside 45 to 80/);
  expect(screen.queryByTestId('confirm.yes')).toBeNull();
});

test("a scan on another person's scale is not called this one's own, and can be put right", async () => {
  await openDetail({...misfiled, profileId: child.id});
  expect(shown('method')).not.toHaveTextContent(/measured iris/);
  expect(shown('error')).toHaveTextContent(/±8\.\d mm/);
  await press('measurement.rescale');
  await press('confirm.yes');
  await find('toast.text');
  expect(shown('card')).toHaveTextContent(/54\.0 mm±1\.1 mm/);
});

test('the gaze can be changed after saving, and the typed note is saved with it', async () => {
  await openDetail({...misfiled, gaze: 'phone', farPdMm: 63, nearPdMm: 59});
  expect(shown('method')).toHaveTextContent(/2\.1 mm was added/);
  await type('measurement.note', 'She looked out of the window');
  await press('measurement.gaze.far');
  expect(await find('toast.text')).toHaveTextContent('Saved.');
  expect(await stored()).toMatchObject({
    gaze: 'far',
    gazeAnswered: true,
    farPdMm: 60.9,
    irisMm: 12.4,
    note: 'She looked out of the window',
  });

  await press('measurement.gaze.phone');
  expect(await stored()).toMatchObject({gaze: 'phone', farPdMm: 63});
});

test('a note can be saved twice, but not over one that another window saved meanwhile', async () => {
  await openDetail(misfiled);
  for (const note of ['One', 'Two']) {
    await type('measurement.note', note);
    await press('measurement.saveNote');
    expect((await stored()).note).toBe(note);
  }
  await type('measurement.note', 'Mine');
  await (await openStore()).dispatch(updateMeasurement(misfiled.id, {note: 'Theirs'}));
  await press('measurement.saveNote');
  expect(await find('toast.text')).toHaveTextContent(/changed in another window/);
  expect(shown('note')).toHaveDisplayValue('Mine');
  expect((await stored()).note).toBe('Theirs');
});

test('a note changed through Edit shows on Detail, and the next change there is really saved', async () => {
  await openDetail(makeTypedPd());
  await type('measurement.note', 'First');
  await press('measurement.saveNote');
  await press('measurement.edit');
  await type('typedPd.note', 'Second');
  await press('typedPd.save');
  expect(await find('measurement.note')).toHaveDisplayValue('Second');

  await type('measurement.note', 'First');
  await press('measurement.saveNote');
  await find('measurement.share');
  expect((await stored()).note).toBe('First');
});

test('a note that is typed but not saved goes along to Edit', async () => {
  await openDetail(makeTypedPd());
  await type('measurement.note', 'Half done');
  await press('measurement.edit');
  expect(await find('typedPd.note')).toHaveDisplayValue('Half done');
});
