import {addReading, hapticBetween, heldPhotos, isCapturing, startAgain, startSession} from '../../domain/scan/Session';
import {startByHand, startCountdown} from '../../domain/scan/Tapped';
import {playHaptic} from '../../platform/Haptics';
import {discardTemporaryPhoto} from '../../platform/Photos';

/** A session keeps time by its frames, so only a timer can tell that they have stopped. */
export const STALL_MS = 5000;

/**
 * Runs one session after another, outside React, and does what they call for: haptics, saving the chosen photo and
 * releasing every other one. `onChange(session, reading, isRunning)` follows every step.
 */
export function createScanRunner(rules, {onChange, onCapture}) {
  let session = startSession(rules);
  let isRunning = false;
  let stallTimer;
  let lastSource;

  function moveTo(next, reading = null) {
    const before = session;
    session = next;
    const held = heldPhotos(next);
    for (const photo of [...heldPhotos(before), reading?.photo]) {
      if (photo && !held.includes(photo)) {
        photo.release();
      }
    }
    const haptic = isRunning && hapticBetween(before, next);
    if (haptic) {
      playHaptic(haptic);
    }
    onChange(next, reading, isRunning);
  }

  async function handOver(finished) {
    if (!finished.capture.photo) {
      return onCapture(finished.capture);
    }
    const takenAt = new Date().toISOString();
    const photo = await finished.capture.photo.save().catch(() => null);
    if (session !== finished) {
      return photo && discardTemporaryPhoto(photo.uri);
    }
    moveTo(startAgain(finished, photo ? null : 'photoFailed'));
    return photo && onCapture({...finished.capture, photo, takenAt});
  }

  function restart(failureIfCapturing) {
    clearTimeout(stallTimer);
    moveTo(startAgain(session, isCapturing(session) ? failureIfCapturing : null));
  }

  return {
    /** Nothing carries over to a new `source` of frames, such as another camera or person. */
    start(source) {
      isRunning = true;
      moveTo(source === lastSource ? session : startSession(rules));
      lastSource = source;
    },
    stop() {
      isRunning = false;
      restart('interrupted');
    },
    read(reading) {
      // A frame can still be on its way after the camera was stopped.
      if (!isRunning || session.phase === 'done') {
        reading.photo?.release();
        return;
      }
      clearTimeout(stallTimer);
      moveTo(addReading(session, reading), reading);
      if (session.phase === 'done') {
        handOver(session);
      } else {
        stallTimer = setTimeout(() => restart('slowCamera'), STALL_MS);
      }
    },
    capture: () => moveTo(startCountdown(session)),
    captureByHand: () => moveTo(startByHand(session)),
  };
}
