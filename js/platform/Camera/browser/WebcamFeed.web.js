import {assumedFocalPx} from '../../../domain/scan/ReadFrame';
import {cameraError} from '../CameraError';
import {startFrameWatchdog} from '../FrameWatchdog';

// One pixel of iris is over a millimetre of PD, so ask for a lot, and for the sensor's own picture, uncropped.
const VIDEO = {width: {ideal: 2560}, height: {ideal: 1440}, resizeMode: {exact: 'none'}};
/** A wish: a computer with one webcam gives that for both. No browser mirrors the pictures themselves. */
const FACING_MODES = {front: 'user', back: 'environment'};

const ERROR_CODES = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
  OverconstrainedError: 'noCamera',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

async function requestStream(facing) {
  // Browsers offer no camera at all to a page that is neither on https nor on localhost.
  if (!navigator.mediaDevices) {
    throw cameraError('noCamera');
  }
  try {
    return await navigator.mediaDevices.getUserMedia({
      audio: false,
      video: {...VIDEO, facingMode: FACING_MODES[facing]},
    });
  } catch (error) {
    throw cameraError(ERROR_CODES[error.name] ?? 'failed', error);
  }
}

/** Opens the webcam as a feed (see ScanLoop). It closes when `signal` aborts, even while the prompt is showing. */
export async function openWebcamFeed(facing, signal, onLost) {
  const stream = await requestStream(facing);
  const video = Object.assign(document.createElement('video'), {muted: true, playsInline: true, srcObject: stream});
  const close = () => {
    stream.getTracks().forEach((track) => track.stop());
    video.srcObject = null;
  };
  if (signal.aborted) {
    close();
    signal.throwIfAborted();
  }
  signal.addEventListener('abort', close);
  stream.getVideoTracks()[0].addEventListener('ended', () => onLost(cameraError('noCamera')));
  // Only the camera's own delays are timed: the prompt and the detector's download may take any time.
  const fromCamera = (promise) => {
    const {stop} = startFrameWatchdog(onLost);
    return promise.finally(stop);
  };
  await fromCamera(video.play());

  return {
    element: video,
    async nextPicture() {
      // Waiting for a new picture keeps a frozen camera from counting as a steady face.
      await fromCamera(new Promise((resolve) => video.requestVideoFrameCallback(resolve)));
      const {videoWidth: width, videoHeight: height} = video;
      // The lens does not change when the sides are cropped away, so the whole picture sets the focal length.
      return {width, height, focalPx: assumedFocalPx(width, height)};
    },
  };
}
