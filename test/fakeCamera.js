import {act, screen} from '@testing-library/react-native';
import {Platform, StyleSheet} from 'react-native';
import {liveImages} from 'react-native-nitro-image';
import {drawFace} from '../js/sample/DrawnFace';
import {renderImage} from '../tools/face/render';
import {Frame, mirrors} from './camera/Frame';
import {phone, resetPhone} from './camera/Phone';

const scenes = new Map();

const runningSession = () => phone.sessions.find((session) => session.isRunning);

function requireSession() {
  const session = runningSession();
  if (!session) {
    throw new Error('The camera is not running.');
  }
  return session;
}

/** A function that sends a scene to the worklet that the session has at this moment. */
function frameSender({frameOutput, connection}) {
  const {onFrame, options} = frameOutput;
  const {mirrorMode} = connection.outputs.find(({output}) => output === frameOutput);
  return (scene) =>
    act(async () => onFrame(new Frame(scene, {options, mirrorMode, position: connection.input.position})));
}

const notify = (kind, value) => act(async () => requireSession().listeners[kind].forEach((tell) => tell(value)));

/**
 * Drives the phone's camera in Jest. Frames go through the libraries' own JavaScript, the serialised frame worklet
 * and the real scan; only the hardware and ML Kit are faked, as iOS or Android according to Platform.OS.
 *
 *     await fakeCamera.play({gaze: 'phone'}, {frames: 16});
 */
export const fakeCamera = {
  /** Back to a phone with a front camera and permission granted. It runs before each test. */
  reset: resetPhone,

  /** `allows` is the user's answer when a 'not-determined' permission is asked for. */
  setPermission(status, {allows = true} = {}) {
    Object.assign(phone, {permission: status, allows});
  },

  removeFrontCamera() {
    phone.hasFrontCamera = false;
  },

  /** The session fails for good. */
  emitError: (error = new Error('Encountered a fatal Camera error!')) => notify('error', error),

  /** By default, another app takes the camera. Android gives no reason, and says the same of any error that it retries. */
  interrupt: (reason = 'video-device-in-use-by-another-client') =>
    notify('interruption', Platform.OS === 'android' ? 'unknown' : reason),

  endInterruption: () => notify('interruptionEnded'),

  /**
   * Draws a face with drawFace's options, as `{image, detection, focalPx, truth}`. A test may spread it and change
   * those, or add `orientation`, `isMirrored` or `detectorError`.
   */
  async drawScene(options = {}) {
    const key = JSON.stringify(options);
    if (!scenes.has(key)) {
      const drawing = drawFace(options);
      const {truth} = drawing;
      scenes.set(key, {image: await renderImage(drawing), detection: truth.detection, focalPx: truth.focalPx, truth});
    }
    return scenes.get(key);
  },

  /**
   * Shows a scene, or drawFace's options, for some frames `gapMs` apart on the camera's clock, stopping early if the
   * app stops the camera. Resolves to the scene.
   */
  async play(sceneOrOptions = {}, {frames = 1, gapMs = 66} = {}) {
    const scene = sceneOrOptions.image ? sceneOrOptions : await fakeCamera.drawScene(sceneOrOptions);
    const session = requireSession();
    for (let count = 0; count < frames && session.isRunning; count++) {
      phone.clockMs += gapMs;
      await frameSender(session)(scene);
    }
    return scene;
  },

  /** Returns a function that plays one scene as a frame that was already on its way when this was called. */
  holdCamera: () => frameSender(requireSession()),

  isRunning: () => Boolean(runningSession()),
  position: () => requireSession().connection.input.position,

  /** What the user sees: the camera's own mirroring of the preview, and any flip by the style of the view round it. */
  isPreviewMirrored() {
    const {input, outputs} = requireSession().connection;
    const {props} = screen.getByTestId('camera.mirror', {includeHiddenElements: true});
    const isFlipped = Boolean(StyleSheet.flatten(props.style).transform?.some(({scaleX}) => scaleX < 0));
    return mirrors(outputs[0].mirrorMode, input.position) !== isFlipped;
  },

  /** The frames' bitmaps that may be in memory. On iOS disposing of one frees nothing until the garbage is collected. */
  bitmapsInMemory: () => phone.images.filter((image) => Platform.OS === 'ios' || liveImages.has(image)).length,

  /** The callbacks that native outputs still hold. */
  callbacksHeld: () =>
    phone.outputs.flatMap(({onFrame, onFrameDropped, onDepth}) => [onFrame, onFrameDropped, onDepth]).filter(Boolean)
      .length,

  detectorPasses: () => phone.detectorPasses,

  promptCount: () => phone.prompts,

  /** What the app still holds: frames, which stall a real camera, and photos, which fill its memory. */
  undisposed: () => ({
    frames: phone.frames.filter((frame) => frame.isValid).length,
    images: phone.images.filter((image) => liveImages.has(image)).length,
  }),
};

beforeEach(resetPhone);
