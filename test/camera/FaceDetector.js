// After the face detector's HybridFaceDetector and HybridFace, and ML Kit's documented limits.
import {phone} from './Phone';

const DEFAULT_MIN_FACE_SIZE = 0.15;
/** How wide a bystander's face is, as a share of the frame. */
const BYSTANDER_SHARE = 0.1;

/** Its values are getters on the prototype, so spreading or serialising a face gives nothing. */
function nativeFace(face, {runContours, runClassifications}) {
  // ML Kit computes no angles when contours are its only feature, and the library then reads 0.
  const angle = (value) => (runContours && !runClassifications ? 0 : value);
  const values = {
    bounds: () => ({...face.bounds}),
    yawAngle: () => angle(face.yaw),
    rollAngle: () => angle(face.roll),
    pitchAngle: () => angle(face.pitch),
    leftEyeOpenProbability: () => (runClassifications ? face.eyesOpen?.[1] : undefined),
    rightEyeOpenProbability: () => (runClassifications ? face.eyesOpen?.[0] : undefined),
    contours() {
      const [RIGHT_EYE, LEFT_EYE] = face.swapsEyeLabels ? [...face.contours].reverse() : (face.contours ?? []);
      return runContours ? {LEFT_EYE, RIGHT_EYE, NOSE_BRIDGE: face.noseBridge ?? undefined} : undefined;
    },
  };
  const getters = Object.fromEntries(Object.entries(values).map(([name, get]) => [name, {get}]));
  return Object.create(Object.create(Object.prototype, getters));
}

class FaceDetector {
  constructor(options) {
    this.options = options;
  }

  detectFaces(frame) {
    frame.requireValid();
    phone.detectorPasses++;
    const {detection, detectorError} = frame.scene;
    if (detectorError) {
      throw detectorError;
    }
    const {faceCount, face} = detection;
    const side = BYSTANDER_SHARE * frame.width;
    const bystander = {bounds: {x: 0, y: 0, width: side, height: side}, yaw: 0, roll: 0, pitch: 0};
    const minWidth = (this.options.minFaceSize ?? DEFAULT_MIN_FACE_SIZE) * frame.width;
    const seen = Array.from({length: faceCount}, (_, index) => (index === 0 && face) || bystander).filter(
      ({bounds}) => bounds.width >= minWidth,
    );
    return (this.options.runContours ? seen.slice(0, 1) : seen).map((one) => nativeFace(one, this.options));
  }
}

export const faceDetectorFactory = {createFaceDetector: (options) => new FaceDetector(options)};
