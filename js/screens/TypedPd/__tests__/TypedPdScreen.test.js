import {fireEvent, screen} from '@testing-library/react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement, makeProfile, makeTypedPd, PROFILE_ID} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {restart, restartFromBackup} from '../../../../test/restart';
import {seedPhone} from '../../../../test/seedPhone';
import {addDays, atLocalHour, dayOf} from '../../../domain/calendar/Days';
import {selectMeasurements} from '../../../state';

const kim = makeProfile({name: 'Kim'});

/** As a free user, from the Detail of Home's PD. */
async function openDetail(measurement) {
  seedPhone({profiles: [makeProfile(), kim], measurements: [measurement]});
  await renderApp();
  await press('home.latest');
  await find('measurement.farPd');
}

async function openForm() {
  await openDetail(makeMeasurement());
  await press('measurement.accuracy');
  await press('measurement.typePd');
}

async function pickDay(day) {
  await press('typedPd.date');
  await fireEvent(await find('typedPd.date.picker'), 'valueChange', {}, atLocalHour(day, 12));
}

const typedRecords = async () => selectMeasurements(await storedState()).filter(({source}) => source === 'optician');
const figure = (name) => screen.getByTestId(`measurement.${name}.figure`);

beforeEach(resetDisk);

test('30.5/31.5 is read back, stored with no photo, and shown in full ahead of a newer scan', async () => {
  await openForm();
  await type('typedPd.farPd', '30,5/31,5');
  await type('typedPd.nearPd', '58.5');
  await pickDay('2024-03-01');
  expect(screen.getByTestId('typedPd.readBack')).toHaveTextContent(
    'Far PD: 62.0 mm · Near PD: 58.5 mm · Right eye PD (OD): 30.5 mm · Left eye PD (OS): 31.5 mm',
  );
  await press('typedPd.save');
  await find('measurement.farPd');
  const [record] = await typedRecords();
  expect(record).toEqual(
    makeTypedPd({id: record.id, takenAt: record.takenAt, measuredOn: '2024-03-01', nearPdMm: 58.5}),
  );
  expect(dayOf(record.takenAt)).toBe('2024-03-01');

  await press('bar.back');
  expect(await find('home.farPd')).toHaveTextContent('62.0 mm');
  await press('home.latest');
  await find('measurement.edit');
  expect(figure('rightPd')).toHaveTextContent('Right eye PD (OD)30.5 mm±0.8 mm');
  expect(figure('leftPd')).toHaveTextContent('Left eye PD (OS)31.5 mm±0.8 mm');
  expect(figure('nearPd')).toHaveTextContent('Near PD58.5 mm');
  expect(screen.getByTestId('measurement.date')).toHaveTextContent('Measured by an optician on Mar 1, 2024');
  expect(screen.queryByTestId('measurement.lock')).toBeNull();
});

test('30.5/31.5 is the same after a restart and after a backup and restore', async () => {
  await renderApp();
  await press('home.typePd');
  await type('typedPd.farPd', '30.5/31.5');
  await press('typedPd.save');
  await find('home.farPd');
  for (const startAgain of [restart, restartFromBackup]) {
    await startAgain();
    expect(await find('home.farPd')).toHaveTextContent('62.0 mm');
    expect(screen.getByTestId('home.rightPd')).toHaveTextContent('30.5 mm');
    expect(screen.getByTestId('home.leftPd')).toHaveTextContent('31.5 mm');
    expect(screen.getByTestId('home.latest')).toHaveAccessibleName(/Measured by an optician/);
  }
});

test("each eye's box is stored under the side that its label names", async () => {
  await openForm();
  await fireEvent.changeText(await screen.findByLabelText('Right eye PD (OD)'), '29.5');
  await fireEvent.changeText(screen.getByLabelText('Left eye PD (OS)'), '32');
  await press('typedPd.save');
  await find('measurement.farPd');
  expect(await typedRecords()).toMatchObject([{farPdMm: 61.5, rightPdMm: 29.5, leftPdMm: 32}]);
});

test("a small child's 40 mm is saved for the chosen person", async () => {
  await openForm();
  await press('typedPd.profile');
  await press(`typedPd.profile.${kim.id}`);
  await type('typedPd.farPd', '40');
  await press('typedPd.save');
  await find('measurement.farPd');
  expect(await typedRecords()).toMatchObject([{profileId: kim.id, farPdMm: 40, measuredOn: dayOf(Date.now())}]);
});

test('each mistake is named beside its box, nothing is saved, and Back asks', async () => {
  await openForm();
  await type('typedPd.farPd', '31');
  await pickDay(addDays(dayOf(Date.now()), 2));
  await press('typedPd.save');
  expect(await find('typedPd.farPd.error')).toHaveTextContent(/PD of one eye/);
  expect(await find('typedPd.date.error')).toHaveTextContent(/in the future/);
  expect(await typedRecords()).toEqual([]);
  await press('bar.back');
  await press('confirm.no');
  expect(await find('typedPd.farPd')).toHaveDisplayValue('31');
});

test("editing one eye's PD changes the total, and Delete removes the record", async () => {
  const typed = makeTypedPd({note: 'From the shop'});
  await openDetail(typed);
  await press('measurement.edit');
  await type('typedPd.leftPd', '32');
  await press('typedPd.save');
  expect(await find('measurement.farPd')).toHaveTextContent('62.5 mm');
  expect(await typedRecords()).toEqual([{...typed, farPdMm: 62.5, leftPdMm: 32, updatedAt: expect.any(String)}]);

  await press('measurement.delete');
  await press('confirm.yes');
  await find('home.measure');
  expect(await typedRecords()).toEqual([]);
});

test('a typed PD moves to another profile as it is', async () => {
  await openDetail(makeTypedPd({profileId: PROFILE_ID}));
  await press(`measurement.profile.${kim.id}`);
  await find('toast.text');
  expect(await typedRecords()).toMatchObject([{profileId: kim.id, farPdMm: 62}]);
});

test('a typed PD leads to a calibration that needs no retyping', async () => {
  await openDetail(makeTypedPd({measuredOn: dayOf(Date.now())}));
  await press('measurement.accuracy');
  await press('measurement.calibrate');
  expect(await find('measure.capture')).toBeVisible();
});
