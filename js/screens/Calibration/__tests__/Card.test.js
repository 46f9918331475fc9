import {screen} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {disk, resetDisk} from '../../../../test/fakeDisk';
import {makeProfile} from '../../../../test/records';
import {find, press, renderApp, storedState, type} from '../../../../test/renderApp';
import {cameraStarted, faceWithoutIrises, scanFace, scanStatus} from '../../../../test/scanFace';
import {seedPhone, storedPhotoFiles} from '../../../../test/seedPhone';
import {cardFace, holdCard, sweepCard} from '../../../../test/sweepCard';
import {farPdOf} from '../../../domain/optics/Pd';
import {readPhotoDataUri} from '../../../platform/Photos';
import {selectProfileById} from '../../../state';
import {saved, shownMm, storedCalibration, storedPds} from './openCalibration';

let written;

async function startCard() {
  await renderApp({premium: true});
  await press('home.measure');
  await press('measure.precise');
  written = [];
  disk.intercept = ({name, writes}) => writes && written.push(name);
  await press('precise.start');
  await cameraStarted();
}

beforeEach(resetDisk);

describePhones('the sweep', () => {
  test('guides with no tap to a Result of its own PD, and keeps only the band of the eyes', async () => {
    const person = {irisMm: 12.2};
    await startCard();
    expect(screen.queryByTestId('measure.capture')).toBeNull();
    await holdCard('far', person, 1);
    expect(scanStatus()).toHaveTextContent('Move closer');
    await holdCard('near', person);
    expect(scanStatus()).toHaveTextContent('Stretch your arm');
    await holdCard('far', person);
    expect(Math.abs((await shownMm('result.farPd')) - 62.8)).toBeLessThanOrEqual(0.4);
    expect(Math.abs((await shownMm('result.rightPd')) - 31.4)).toBeLessThanOrEqual(0.6);
    expect(await shownMm('result.error')).toBeLessThanOrEqual(1.5);
    await press('result.accuracy');
    expect(screen.queryByText(/iris|eyes look/i)).toBeNull();
    expect(written).toEqual([]);
    expect(fakeCamera.bitmapsInMemory()).toBeLessThanOrEqual(1);

    const [record] = await saved();
    const {photoUri, photoWidth, photoHeight, rightPupil, leftPupil} = record;
    expect(record).toMatchObject({totalFrom: 'card', gazeAnswered: false});
    expect(farPdOf(record, record.irisMm)).toBeCloseTo(record.farPdMm, 6);
    expect(await readPhotoDataUri(photoUri)).toMatchObject({width: photoWidth, height: photoHeight});
    expect(photoHeight).toBeLessThan(0.4 * (leftPupil.x - rightPupil.x));
    expect(await storedCalibration()).toMatchObject({method: 'card', irisMm: expect.closeTo(12.2, 0.8)});
    expect(disk.files.size).toBe(2);
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });
});

test('a save that fails stores neither the PD nor the iris', async () => {
  await startCard();
  await sweepCard();
  await find('result.farPd');
  disk.isFull = true;
  await press('result.save');
  await find('result.problem');
  disk.isFull = false;
  expect([await storedPds(), await storedCalibration(), storedPhotoFiles()]).toEqual([[], null, []]);
});

test('from a quick Result, it takes that one’s place and its note', async () => {
  await renderApp({premium: true});
  await press('home.measure');
  await scanFace({irisMm: 11});
  await press('result.noteFold');
  await type('result.note', 'For VR');
  await press('result.improve');
  await press('precise.start');
  await sweepCard({irisMm: 11});
  await find('result.farPd');
  expect(await saved()).toMatchObject([{farPdMm: expect.closeTo(62.8, 0), note: 'For VR'}]);
});

test('moved to the right person, it keeps its value and takes its iris along', async () => {
  const [me, kim] = [makeProfile(), makeProfile({name: 'Kim'})];
  seedPhone({profiles: [me, kim]});
  await startCard();
  await sweepCard({irisMm: 11});
  const [{farPdMm}] = await saved();
  const calibration = await storedCalibration();
  await press('history.row');
  await press(`measurement.profile.${kim.id}`);

  expect(await storedPds()).toMatchObject([{farPdMm, profileId: kim.id}]);
  expect(await storedCalibration()).toBeNull();
  expect(selectProfileById(await storedState(), kim.id).calibration).toEqual(calibration);
});

test('a short arm is told that another try would narrow the error', async () => {
  await startCard();
  await holdCard('near');
  await holdCard('far', {distanceMm: 320}, 8);
  expect(await find('result.widened')).toHaveTextContent(/arm fully stretched/);
});

test('a card under the nose is sent up', async () => {
  await startCard();
  await holdCard('near', {card: {aheadMm: 14, y: 78}}, 6);
  expect(scanStatus()).toHaveTextContent('Move the card up');
});

test('someone whose eyes the scan cannot read places the pupils, is asked about glasses, and gets a PD', async () => {
  await startCard();
  for (const step of ['near', 'far']) {
    await holdCard(step, await faceWithoutIrises(cardFace(step)), 14);
  }
  for (const pupil of ['rightPupil', 'leftPupil']) {
    expect(await find('result.unplaced')).toHaveTextContent(/Place this marker next/);
    await press(`result.tool.${pupil}`);
    await press('result.nudge.up');
  }
  await press('result.done');
  expect(screen.queryByTestId('result.farPd')).toBeNull();
  await press('result.noGlasses');
  expect(await saved()).toMatchObject([{totalFrom: 'card', manuallyAdjusted: true}]);
  expect(await storedCalibration()).toBeNull();
});

test('with no card found, barely nudged corners do not pass, and Back asks before dropping them', async () => {
  await startCard();
  await holdCard('near', {card: null}, 2);
  expect(scanStatus()).toHaveTextContent('Show the card');
  await sweepCard({card: null}, 6);
  expect(await find('result.unplaced')).toHaveTextContent(/Drag all four corners/);

  for (const corner of ['topLeft', 'topRight', 'bottomLeft', 'bottomRight']) {
    await press(`result.tool.${corner}`);
    await press('result.nudge.up');
  }
  expect(await find('result.refused')).toHaveTextContent(/not the shape of a bank card/);
  await press('bar.back');
  expect(screen.getByTestId('result.save')).toBeDisabled();
  await press('bar.back');
  expect(await find('confirm')).toHaveTextContent(/Discard/);
  expect(written).toEqual([]);
});
