import {useEffect, useMemo} from 'react';
import {useLatest} from '../../useLatest';
import {startFrameWatchdog} from '../FrameWatchdog';

/** iOS resumes by itself when the app returns. */
const IN_BACKGROUND = 'video-device-not-available-in-background';
/** Android gives no reason, and reports in this way every error that CameraX is about to retry. */
const BEING_RETRIED = 'unknown';
/** If no frame follows a retry for this long, another app nearly always has the camera. */
export const RETRY_LIMIT_MS = 4000;

function createWatch(onFailure) {
  // Null once the camera has closed. Frames and errors that were already on their way still arrive then.
  let watchdog = null;
  let isInterrupted = false;

  const expectFrame = () => watchdog?.sawFrame(isInterrupted ? RETRY_LIMIT_MS : undefined);
  function stop() {
    watchdog?.stop();
    watchdog = null;
  }
  function fail(code, cause) {
    if (watchdog) {
      stop();
      onFailure(code, cause);
    }
  }
  return {
    start() {
      watchdog = startFrameWatchdog((error) => fail(isInterrupted ? 'busy' : 'failed', error));
    },
    stop,
    fail,
    isOpen: () => watchdog !== null,
    sawFrame: expectFrame,
    onError: (error) => fail('failed', error),
    onInterruptionStarted(reason) {
      if (reason === BEING_RETRIED) {
        isInterrupted = true;
        expectFrame();
      } else if (reason !== IN_BACKGROUND) {
        fail('busy');
      }
    },
    onInterruptionEnded() {
      isInterrupted = false;
      expectFrame();
    },
  };
}

/** Follows an open camera's frames, errors and interruptions, and calls `onFailure(code, cause)` at most once. */
export function useCameraWatch(onFailure) {
  const latest = useLatest(onFailure);
  const watch = useMemo(() => createWatch((code, cause) => latest.current(code, cause)), [latest]);
  useEffect(() => {
    watch.start();
    return watch.stop;
  }, [watch]);
  return watch;
}
