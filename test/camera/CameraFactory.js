// After HybridCameraFactory, HybridCameraSession and the frame outputs, in Swift and Kotlin.
import {Platform} from 'react-native';
import {DepthOutput} from './Depth';
import {phone} from './Phone';

const NO_SUBSCRIPTION = {remove() {}};
const CAMERAS = [
  {id: '0', position: 'back', physicalDevices: []},
  {id: '1', position: 'front', physicalDevices: []},
];
const TRUE_DEPTH = {id: '2', type: 'true-depth', position: 'front', physicalDevices: []};

/** It keeps each callback, and with it the worklet's whole runtime, until that callback is cleared. */
class FrameOutput {
  thread = {id: 'com.margelo.camera.frame'};
  outputOrientation = 'up';
  onFrame = null;
  onFrameDropped = null;

  constructor(options) {
    this.options = options;
    phone.outputs.push(this);
  }

  setOnFrameCallback(onFrame) {
    this.onFrame = onFrame;
  }

  setOnFrameDroppedCallback(onFrameDropped) {
    this.onFrameDropped = onFrameDropped;
  }
}

/** Android's sessions share one camera provider. Configuring or disposing of any of them unbinds every one. */
function unbindAllOnAndroid() {
  if (Platform.OS === 'android') {
    phone.sessions.forEach((session) => (session.connection = null));
  }
}

class Session {
  isStarted = false;
  connection = null;
  listeners = {error: new Set(), interruption: new Set(), interruptionEnded: new Set()};

  get isRunning() {
    return this.isStarted && this.connection !== null;
  }

  get frameOutput() {
    return this.connection?.outputs.map(({output}) => output).find((output) => output instanceof FrameOutput);
  }

  async configure([connection = null]) {
    unbindAllOnAndroid();
    this.connection = connection;
    if (connection && phone.permission !== 'authorized') {
      throw new Error('Camera Permission not yet granted!');
    }
    if (connection?.input !== TRUE_DEPTH && connection?.outputs.some(({output}) => output instanceof DepthOutput)) {
      throw new Error('The given `device` does not have any `formats` that have `supportedDepthDataFormats`.');
    }
    const options = this.frameOutput?.options;
    if (Platform.OS === 'android' && options?.pixelFormat === 'native' && options.enablePhysicalBufferRotation) {
      throw new Error('Cannot enable physical buffer rotation on GPU buffers.');
    }
    return connection ? [{dispose() {}, addSubjectAreaChangedListener: () => NO_SUBSCRIPTION}] : [];
  }

  async start() {
    this.isStarted = true;
  }

  async stop() {
    this.isStarted = false;
  }

  dispose() {
    unbindAllOnAndroid();
  }

  listen(kind, listener) {
    this.listeners[kind].add(listener);
    return {remove: () => this.listeners[kind].delete(listener)};
  }

  addOnErrorListener = (listener) => this.listen('error', listener);
  addOnInterruptionStartedListener = (listener) => this.listen('interruption', listener);
  addOnInterruptionEndedListener = (listener) => this.listen('interruptionEnded', listener);
}

const deviceFactory = {
  get cameraDevices() {
    const plain = CAMERAS.filter(({position}) => position === 'back' || phone.hasFrontCamera);
    return phone.hasTrueDepth ? [...plain, TRUE_DEPTH] : plain;
  },
  getDefaultCamera: (wanted) => deviceFactory.cameraDevices.find(({position}) => position === wanted),
  addOnCameraDevicesChangedListener: () => NO_SUBSCRIPTION,
};

export const cameraFactory = {
  get cameraPermissionStatus() {
    return phone.permission;
  },
  async requestCameraPermission() {
    if (phone.permission === 'not-determined') {
      phone.prompts++;
      // Android allows a second prompt, and until then reports the permission as never asked for.
      const refused = Platform.OS === 'android' && phone.prompts === 1 ? 'not-determined' : 'denied';
      phone.permission = (await phone.allows) ? 'authorized' : refused;
    }
    return phone.permission === 'authorized';
  },
  createDeviceFactory: async () => deviceFactory,
  async createCameraSession() {
    const session = new Session();
    phone.sessions.push(session);
    return session;
  },
  createPreviewOutput: () => ({}),
  createFrameOutput: (options) => new FrameOutput(options),
  createDepthFrameOutput: (options) => new DepthOutput(options),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};
