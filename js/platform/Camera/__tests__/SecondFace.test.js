import {screen} from '@testing-library/react-native';
import {fakeCamera} from '../../../../test/fakeCamera';
import {resetDisk} from '../../../../test/fakeDisk';
import {press, renderApp} from '../../../../test/renderApp';
import {alignFace, cameraStarted, captureFace, scanStatus} from '../../../../test/scanFace';
import {seedPhone} from '../../../../test/seedPhone';

const ALONE = {gaze: 'phone'};
const TOGETHER = {gaze: 'phone', secondFace: true};

// Faces are counted on every third frame, so each test is run with the second face joining at each point of that cycle.
beforeEach(async () => {
  resetDisk();
  seedPhone();
  await renderApp();
  await press('home.measure');
  await cameraStarted();
});

test.each([10, 11, 12])('a face that joins after %i frames keeps Ready away', async (frames) => {
  await fakeCamera.play(ALONE, {frames});
  for (let frame = 0; frame < 20; frame++) {
    await fakeCamera.play(TOGETHER);
    expect(scanStatus()).not.toHaveTextContent('Ready');
  }
  expect(screen.getByTestId('measure.capture')).toBeDisabled();
});

test.each([1, 2, 3])('a face that joins %i frames after Ready spoils the burst', async (frames) => {
  await alignFace();
  await fakeCamera.play(ALONE, {frames});
  await captureFace({gaze: 'far', secondFace: true});
  expect(screen.getByTestId('measure.failure')).toBeOnTheScreen();
  expect(screen.queryByTestId('result.save')).toBeNull();
});
