import {screen} from '@testing-library/react-native';
import {describePhones} from '../../../../test/describePhones';
import {fakeCamera} from '../../../../test/fakeCamera';
import {disk, resetDisk} from '../../../../test/fakeDisk';
import {find, press} from '../../../../test/renderApp';
import {cameraStarted, scanStatus} from '../../../../test/scanFace';
import {holdCard, sweepCard} from '../../../../test/sweepCard';
import {openCalibration, storedCalibration} from './support';

let written;

async function startCard() {
  await openCalibration();
  written = [];
  disk.intercept = ({name, writes}) => writes && written.push(name);
  await press('calibration.scanCard');
  await cameraStarted();
}

beforeEach(resetDisk);

describePhones('the sweep', () => {
  test('guides from near to far with no tap, gives the iris width, and writes no picture', async () => {
    const person = {irisMm: 12.2};
    await startCard();
    expect(screen.queryByTestId('measure.capture')).toBeNull();
    await holdCard('far', person, 1);
    expect(scanStatus()).toHaveTextContent('Move closer');
    await holdCard('near', person);
    expect(scanStatus()).toHaveTextContent('Stretch your arm');
    await holdCard('far', person);
    expect(await find('review.error')).toHaveTextContent(/within 1\.5 mm/);
    expect(written).toEqual([]);
    expect(fakeCamera.bitmapsInMemory()).toBeLessThanOrEqual(1);

    await press('review.save');
    const {method, irisMm, scaleError} = await storedCalibration();
    expect(method).toBe('card');
    expect(Math.abs(irisMm - 12.2)).toBeLessThan(0.08);
    expect(scaleError).toBeLessThan(0.01);
    expect(disk.files.size).toBe(0);
    expect(fakeCamera.undisposed()).toEqual({frames: 0, images: 0});
  });
});

test('with no card found it captures anyway, and saves nothing until all four corners are placed', async () => {
  await startCard();
  await holdCard('near', {card: null}, 2);
  expect(scanStatus()).toHaveTextContent('Show the card');
  await sweepCard({card: null}, 6);
  expect(await find('review.instruction')).toHaveTextContent(/Drag all four corners/);

  for (const corner of ['topLeft', 'topRight', 'bottomLeft', 'bottomRight']) {
    expect(screen.getByTestId('review.save')).toBeDisabled();
    await press(`review.tool.${corner}`);
    await press('review.nudge.up');
  }
  expect(await find('review.error')).toHaveTextContent(/within 2(\.5|\.0)? mm/);
  expect(screen.getByTestId('review.save')).toBeEnabled();
  expect(written).toEqual([]);
});
