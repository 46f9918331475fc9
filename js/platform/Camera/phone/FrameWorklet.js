import {Platform} from 'react-native';
import {HybridFrameConverter} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {createEyeTracker} from '../../../domain/scan/eyes';
import {readFrame} from '../../../domain/scan/ReadFrame';
import {detectFaces, faceDetectors} from './Detection';

/** Frames are stamped in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TICK = {ios: 1e3, android: 1e-6};

/** Plane 0 of a YUV frame, not copied: it is gone once the frame is disposed. Rows may be padded. */
function lumaOf(frame) {
  'worklet';
  const plane = frame.getPlanes()[0];
  const {width, height} = frame;
  return {luma: new Uint8Array(plane.getPixelBuffer()), width, height, stride: plane.bytesPerRow};
}

/** A worklet's captured values are copies, so what must last between frames lives on the camera thread's global. */
function threadTracker() {
  'worklet';
  if (!globalThis.eyeTracker) {
    globalThis.eyeTracker = createEyeTracker();
  }
  return globalThis.eyeTracker;
}

function scanFrame(frame, settings) {
  'worklet';
  const {width, height, orientation, isMirrored} = frame;
  const shape = {width, height, orientation, isMirrored};
  // In any other frame the two platforms disagree on where a point is, or right and left would be swapped.
  if (orientation !== 'up' || isMirrored || width > height) {
    return {shape, fault: {code: 'notUpright', message: `The camera gave ${JSON.stringify(shape)}.`}};
  }
  const startMs = Date.now();
  const detection = detectFaces(settings.detectors, frame);
  const detectedMs = Date.now();
  const reading = readFrame(threadTracker(), lumaOf(frame), detection, {
    timeMs: frame.timestamp * settings.msPerTick,
    focalPx: frame.cameraIntrinsicMatrix?.[0],
    withCard: settings.withCard,
  });
  const timing = {detectMs: detectedMs - startMs, scanMs: Date.now() - detectedMs};
  const image = settings.withPhotos && reading.eyes?.pupils ? HybridFrameConverter.convertFrameToImage(frame) : null;
  return {shape, timing, reading, image, withCard: settings.withCard};
}

/**
 * The worklet that the camera thread calls with each frame. `receive` runs on the React Native thread with
 * `{shape, timing, reading, image, withCard}` or `{shape?, fault}`, and owns the image.
 */
export function createFrameWorklet({withPhotos, withCard, receive}) {
  const settings = {withPhotos, withCard, detectors: faceDetectors(), msPerTick: MS_PER_TICK[Platform.OS]};
  return (frame) => {
    'worklet';
    let outcome;
    try {
      outcome = scanFrame(frame, settings);
    } catch (error) {
      outcome = {fault: {code: 'failed', message: String(error?.message ?? error)}};
    } finally {
      // The camera stalls for good once a few frames are left undisposed.
      frame.dispose();
    }
    scheduleOnRN(receive, outcome);
  };
}
