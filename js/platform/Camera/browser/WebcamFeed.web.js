import {assumedFocalPx} from '../../../domain/scan/ReadFrame';
import {cameraError} from '../CameraError';

// One pixel of iris is over a millimetre of PD, so ask for a lot, and for the sensor's own picture, uncropped.
const REQUEST = {
  audio: false,
  video: {facingMode: 'user', width: {ideal: 2560}, height: {ideal: 1440}, resizeMode: {exact: 'none'}},
};

const ERROR_CODES = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'noCamera',
  OverconstrainedError: 'noCamera',
  NotReadableError: 'busy',
  AbortError: 'busy',
};

async function requestStream() {
  // Browsers offer no camera at all to a page that is neither on https nor on localhost.
  if (!navigator.mediaDevices) {
    throw cameraError('noCamera');
  }
  try {
    return await navigator.mediaDevices.getUserMedia(REQUEST);
  } catch (error) {
    throw cameraError(ERROR_CODES[error.name] ?? 'failed', error);
  }
}

/** Opens the webcam as a feed (see ScanLoop). It closes when `signal` aborts, even while the prompt is showing. */
export async function openWebcamFeed(signal, onLost) {
  const stream = await requestStream();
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
  await video.play();

  return {
    element: video,
    async nextPicture() {
      // Waiting for a new picture keeps a frozen camera from counting as a steady face.
      await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
      const {videoWidth: width, videoHeight: height} = video;
      // The lens does not change when the sides are cropped away, so the whole picture sets the focal length.
      return {width, height, focalPx: assumedFocalPx(width, height)};
    },
  };
}
