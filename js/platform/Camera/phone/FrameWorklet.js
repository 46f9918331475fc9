import {Platform} from 'react-native';
import {HybridFrameConverter} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';
import {createEyeTracker} from '../../../domain/scan/eyes';
import {readFrame} from '../../../domain/scan/ReadFrame';
import {wantsPhoto} from '../WantsPhoto';
import {createFaceCounter, detectFaces, faceDetectors} from './Detection';
import {allowPhoto, createPhotoLimit} from './PhotoLimit';

/** Frames are stamped in seconds on iOS and in nanoseconds on Android. */
const MS_PER_TICK = {ios: 1e3, android: 1e-6};

/** iOS interleaves Cb and Cr in one plane. Android gives each its own, with samples one or two bytes apart. */
function chromaOf(planes) {
  'worklet';
  const stride = planes[1].bytesPerRow;
  const cb = new Uint8Array(planes[1].getPixelBuffer());
  if (planes.length === 2) {
    return {cb, cr: cb.subarray(1), stride, step: 2};
  }
  // The library does not give Android's pixel stride, but a plane's `width` is its row stride divided by it.
  return {cb, cr: new Uint8Array(planes[2].getPixelBuffer()), stride, step: Math.round(stride / planes[1].width)};
}

/** A YUV frame's planes, not copied: they are gone once the frame is disposed. Rows may be padded. */
function imageOf(frame, withColour) {
  'worklet';
  const planes = frame.getPlanes();
  const {width, height} = frame;
  const luma = new Uint8Array(planes[0].getPixelBuffer());
  return {luma, width, height, stride: planes[0].bytesPerRow, chroma: withColour ? chromaOf(planes) : null};
}

/** A worklet's captured values are copies, so what must last between frames lives on the camera thread's global. */
function threadState() {
  'worklet';
  if (!globalThis.scanState) {
    globalThis.scanState = {
      tracker: createEyeTracker(),
      faceCounter: createFaceCounter(),
      photoLimit: createPhotoLimit(),
    };
  }
  return globalThis.scanState;
}

function photoOf(frame, reading, settings) {
  'worklet';
  const state = threadState();
  if (!settings.withPhotos) {
    // Each burst has a limit of its own.
    state.photoLimit = createPhotoLimit();
  }
  const isTaken = wantsPhoto(reading, settings) && allowPhoto(state.photoLimit, reading.timeMs);
  return isTaken ? HybridFrameConverter.convertFrameToImage(frame) : null;
}

function scanFrame(frame, settings) {
  'worklet';
  const {width, height, orientation, isMirrored} = frame;
  const shape = {width, height, orientation, isMirrored};
  // In any other frame the two platforms disagree on where a point is, or right and left would be swapped.
  if (orientation !== 'up' || isMirrored || width > height) {
    return {shape, fault: {code: 'notUpright', message: `The camera gave ${JSON.stringify(shape)}.`}};
  }
  const {tracker, faceCounter} = threadState();
  const lensFocalPx = frame.cameraIntrinsicMatrix?.[0];
  const startMs = Date.now();
  const detection = detectFaces(settings.detectors, faceCounter, frame);
  const detectedMs = Date.now();
  const reading = readFrame(tracker, imageOf(frame, settings.withCard), detection, {
    timeMs: frame.timestamp * settings.msPerTick,
    focalPx: lensFocalPx,
    withCard: settings.withCard,
    noGlasses: settings.noGlasses,
    pupilsOnly: settings.pupilsOnly,
  });
  const timing = {detectMs: detectedMs - startMs, scanMs: Date.now() - detectedMs};
  const image = photoOf(frame, reading, settings);
  return {shape, timing, reading: {...reading, lensFocalPx}, image, withCard: settings.withCard};
}

/**
 * The worklet that the camera thread calls with each frame. `receive` runs on the React Native thread with
 * `{shape, timing, reading, image, withCard}` or `{shape?, fault}`, and owns the image.
 */
export function createFrameWorklet({
  withPhotos = false,
  byHand = false,
  withCard = false,
  noGlasses = false,
  pupilsOnly = false,
  receive,
}) {
  const settings = {
    withPhotos,
    byHand,
    withCard,
    noGlasses,
    pupilsOnly,
    detectors: faceDetectors(),
    msPerTick: MS_PER_TICK[Platform.OS],
  };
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
