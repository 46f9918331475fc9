import {act} from '@testing-library/react-native';
import {SWEEP_MM, WITH_CARD} from '../js/sample/Sweep';
import {fakeCamera} from './fakeCamera';
import {cameraStarted} from './scanFace';

export const cardFace = (step, face) => ({...WITH_CARD, distanceMm: SWEEP_MM[step], gaze: 'phone', ...face});

/** Shows the drawn face with a card, at the distance of one `step` of the sweep, for some seconds or until it ends. */
export async function holdCard(step, face = {}, seconds = 2) {
  const options = face.image ? face : cardFace(step, face);
  for (let count = 0; count < 10 * seconds && fakeCamera.isRunning(); count++) {
    await fakeCamera.play(options, {gapMs: 100});
    // Lets a finished sweep encode its photo.
    await act(async () => {});
  }
}

/** Takes an open Scanner through the whole sweep. At ten frames a second, the search and a hold take one second each. */
export async function sweepCard(face, seconds = 3) {
  await cameraStarted();
  await holdCard('near', face, seconds);
  await holdCard('far', face, seconds);
}
