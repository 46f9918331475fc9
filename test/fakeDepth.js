import {act} from '@testing-library/react-native';
import {renderDepth} from '../tools/face/renderDepth';
import {DepthOutput} from './camera/Depth';
import {phone} from './camera/Phone';
import {fakeCamera} from './fakeCamera';

const GAP_MS = 250;
/** Lids as far behind and ahead of the corneas as they usually are. */
const USUAL_HEAD = {heightAt: (x, y) => (Math.abs(y) < 4 ? -3.8 : y < 0 ? 0.3 : -1.6)};

const depthConnection = () =>
  phone.sessions.find(({isRunning}) => isRunning)?.connection.outputs.find(({output}) => output instanceof DepthOutput);

/** Drives an iPhone's TrueDepth camera in Jest, beside fakeCamera. */
export const fakeDepth = {
  fit() {
    phone.hasTrueDepth = true;
  },

  isRunning: () => Boolean(depthConnection()),

  /**
   * Shows the drawn face, with its eyes on the lens, in colour and in depth, until the app stops the camera.
   * `lagMs` puts the depth out of step, `head` gives another shape, and the rest is as for DepthOutput's `deliver`.
   */
  async play(face, {frames = 16, lagMs = 0, head = USUAL_HEAD, ...depth} = {}) {
    const pose = {distanceMm: 390, offset: {x: 12, y: -14}, ...face};
    const scene = await fakeCamera.drawScene({...pose, gaze: 'phone'});
    const {width, height} = scene.image;
    const map = renderDepth(head, {...pose, width, height, focalPx: scene.focalPx}, {width: 240, height: 320});
    for (let count = 0; count < frames && depthConnection(); count++) {
      const {output, mirrorMode} = depthConnection();
      const timeMs = phone.clockMs + GAP_MS - lagMs;
      await act(async () => output.deliver(map, {focalShare: scene.focalPx / height, mirrorMode, timeMs, ...depth}));
      if (depthConnection()) {
        await fakeCamera.play(scene, {gapMs: GAP_MS});
      }
    }
  },
};
