// The native half of the camera, its face detector and its images: enough to carry a drawn frame to the app's worklets.
import {now, wait} from './clock';
import {resolves, stub} from './stub';
import {onThisThread} from './threads';
import {input, isIos, readBytes} from './vm';

export const DEPTH_METRES = 0.25;
const DEPTH_SIZE = {width: 120, height: 160};
const FRAME_GAP_MS = 100;

const device = (id, position, type) => stub({id, position, type, physicalDevices: []});
const DEVICES = [
  device('0', 'back', 'wide-angle'),
  device('1', 'front', 'wide-angle'),
  ...(isIos ? [device('2', 'front', 'true-depth')] : []),
];

/** What the running camera calls with each frame, by the kind of its output. */
const callbacks = {frame: new Map(), depth: new Map()};

function createOutput(kind, setter) {
  const output = stub({
    thread: stub({id: kind}),
    [setter]: (callback) => callbacks[kind][callback ? 'set' : 'delete'](output, onThisThread(callback)),
  });
  return output;
}

function createImage({width, height}) {
  const another = async () => image;
  const image = stub({
    width,
    height,
    resizeAsync: another,
    cropAsync: another,
    saveToFileAsync: resolves(),
    saveToTemporaryFileAsync: resolves('/temporary/photo.jpg'),
    toEncodedImageDataAsync: resolves({buffer: new ArrayBuffer(4)}),
  });
  return image;
}

function detectFaces({scene: {face}}) {
  const [RIGHT_EYE, LEFT_EYE] = face.contours;
  return [
    {
      bounds: face.bounds,
      yawAngle: face.yaw,
      rollAngle: face.roll,
      pitchAngle: face.pitch,
      rightEyeOpenProbability: face.eyesOpen[0],
      leftEyeOpenProbability: face.eyesOpen[1],
      contours: {RIGHT_EYE, LEFT_EYE, NOSE_BRIDGE: face.noseBridge},
    },
  ];
}

const deviceFactory = stub({
  cameraDevices: DEVICES,
  getDefaultCamera: (wanted) => DEVICES.find(({position}) => position === wanted),
});

export const hybridObjects = {
  CameraFactory: {
    cameraPermissionStatus: 'authorized',
    createDeviceFactory: resolves(deviceFactory),
    createCameraSession: async () => stub({configure: resolves([stub()]), start: resolves(), stop: resolves()}),
    createPreviewOutput: () => stub(),
    createOrientationManager: () => stub({currentOrientation: 'up'}),
    createFrameOutput: () => createOutput('frame', 'setOnFrameCallback'),
    createDepthFrameOutput: () => createOutput('depth', 'setOnDepthFrameCallback'),
  },
  FaceDetectorFactory: {createFaceDetector: () => stub({detectFaces})},
  FrameConverter: {convertFrameToImage: createImage},
  ImageFactory: {loadFromFileAsync: async () => createImage(input.scenes.watching)},
  WorkletQueueFactory: {wrapThreadInQueue: () => stub()},
};

const intrinsicsOf = ({focalPx, width, height}) => [focalPx, 0, 0, 0, focalPx, 0, width / 2, height / 2, 1];
const UPRIGHT = {orientation: 'up', isMirrored: false, dispose() {}};

/** iOS has one plane of Cb and Cr in turn. Android has two, which here overlap as they do on most phones. */
function planesOf({file, width, height}) {
  const {buffer} = readBytes(file);
  const plane = (samples, ...range) => {
    const bytes = buffer.slice(...range);
    return {width: samples, bytesPerRow: width, getPixelBuffer: () => bytes};
  };
  const colours = (isIos ? [0] : [0, 1]).map((offset) => plane(width / 2, width * height + offset));
  return [plane(width, 0, width * height), ...colours];
}

function frameOf(scene) {
  scene.planes ??= planesOf(scene);
  return {
    ...UPRIGHT,
    scene,
    width: scene.width,
    height: scene.height,
    timestamp: isIos ? now() / 1e3 : now() * 1e6,
    cameraIntrinsicMatrix: isIos ? intrinsicsOf(scene) : undefined,
    getPlanes: () => scene.planes,
  };
}

function depthOf(scene) {
  const depth = {
    ...UPRIGHT,
    ...DEPTH_SIZE,
    bytesPerRow: DEPTH_SIZE.width * Float32Array.BYTES_PER_ELEMENT,
    timestamp: now() / 1e3,
    depthDataAccuracy: 'absolute',
    cameraCalibrationData: {cameraIntrinsicMatrix: intrinsicsOf(scene), intrinsicMatrixReferenceDimensions: scene},
    convert: () => depth,
    getDepthData: () => new Float32Array(DEPTH_SIZE.width * DEPTH_SIZE.height).fill(DEPTH_METRES).buffer,
  };
  return depth;
}

export const isCameraOpen = () => callbacks.frame.size > 0;

/** Shows a scene of inputs.js for some frames, or until the app closes the camera. */
export async function film(scene, frames) {
  for (let count = 0; count < frames && isCameraOpen(); count++) {
    callbacks.depth.forEach((callback) => callback(depthOf(scene)));
    callbacks.frame.forEach((callback) => callback(frameOf(scene)));
    await wait(FRAME_GAP_MS);
  }
}
