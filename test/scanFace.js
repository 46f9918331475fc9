import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {fakeCamera} from './fakeCamera';

const PATIENCE = {timeout: 20000};
/** The countdown and the burst's time limit, in frames of GAP_MS. */
const MAX_FRAMES = 40;
const GAP_MS = 200;

export const cameraStarted = () => waitFor(() => expect(fakeCamera.isRunning()).toBe(true), PATIENCE);

export const scanStatus = () => screen.getByTestId('measure.status');

/** With a Scanner open, shows a face that watches the screen until it is Ready. `face` is drawFace's options. */
export async function alignFace(face = {}) {
  await cameraStarted();
  // The reason for a failed burst stands for a few seconds first.
  const gapMs = screen.queryByTestId('measure.failure') ? 300 : undefined;
  await fakeCamera.play(face.image ? face : {gaze: 'phone', ...face}, {frames: 15, gapMs});
  expect(scanStatus()).toHaveTextContent('Ready');
}

/** Taps Capture or another `control`, and shows a face until the burst has ended one way or the other. */
export async function captureFace(face = {}, control = 'measure.capture') {
  // Measure can lie under a calibration's own scanner.
  await fireEvent.press(screen.getAllByTestId(control, {includeHiddenElements: true}).at(-1));
  const isBusy = () => screen.queryByTestId('measure.capture.spinner', {includeHiddenElements: true}) !== null;
  for (let count = 0; count < MAX_FRAMES && fakeCamera.isRunning() && isBusy(); count++) {
    await fakeCamera.play(face, {gapMs: GAP_MS});
    // Lets a finished burst save its photo.
    await act(async () => {});
  }
  await waitFor(() => expect(isBusy()).toBe(false), PATIENCE);
}

/**
 * Takes an open Scanner through Ready, Capture and the burst, with real pixels of the drawn face and no waiting.
 * `gaze` is where it looks during the burst, and the rest is drawFace's options:
 *
 *     await scanFace({pdMm: 60});
 */
export async function scanFace({gaze = 'far', ...face} = {}) {
  await alignFace(face);
  await captureFace({...face, gaze});
}

/** An open, lit face whose irises have no edge to find. */
export async function faceWithoutIrises(face) {
  const scene = await fakeCamera.drawScene({gaze: 'phone', ...face});
  const {pupils, irisPx} = scene.truth;
  const luma = scene.image.luma.slice();
  for (const {x, y} of pupils) {
    for (let row = Math.round(y - 0.4 * irisPx); row < y + 0.5 * irisPx; row++) {
      const at = row * scene.image.stride + x;
      luma.fill(170, Math.round(at - irisPx), Math.round(at + irisPx));
    }
  }
  return {...scene, image: {...scene.image, luma}};
}
