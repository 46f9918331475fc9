import {drawFace} from '../../../sample/DrawnFace';
import {createRandom} from '../../../../tools/face/Random';
import {bridgePoint} from '../../optics/Monocular';
import {addReading, startSession} from '../Session';
import {isReady, startCountdown} from '../Tapped';
import {faceScan} from '../FaceScan';

const LIGHT = {acceptable: true, level: 180};
const truths = new Map();

/** What a perfect scan reads from the drawn face, with `face`, `eyes` or any other field of the reading changed. */
export function readingOf(pose = {}, {face, eyes, ...rest} = {}) {
  const key = JSON.stringify(pose);
  if (!truths.has(key)) {
    truths.set(key, drawFace({gaze: 'phone', ...pose}).truth);
  }
  const {detection, pupils, irisPx, focalPx} = truths.get(key);
  const irises = pupils.map((pupil) => ({...pupil, radius: irisPx / 2}));
  return {
    width: 960,
    height: 1280,
    focalPx,
    faceCount: detection.faceCount,
    face: face === null ? null : {...detection.face, widthShare: 0.55, eyesOpen: detection.face.eyesOpen[0], ...face},
    eyes: eyes === null ? null : {...(eyes?.refused ? {} : {pupils, irises, irisPx}), light: LIGHT, ...eyes},
    noseBridge: bridgePoint(detection.face.noseBridge, pupils),
    card: null,
    ...rest,
  };
}

/** Plays readings to a session at a frame rate, with `noise` as a share of the iris width. */
export function createPlayer({fps = 15, noise = 0, seed = 1, kind = faceScan()} = {}) {
  const random = createRandom(seed);
  let timeMs = 1000;
  const player = {
    session: startSession(kind),
    statuses: [],
    show(reading, count = 1) {
      for (let index = 0; index < count; index++) {
        timeMs += 1000 / fps;
        const {eyes} = reading;
        const noisy = eyes?.irisPx ? {...eyes, irisPx: eyes.irisPx * random.normal(1, noise)} : eyes;
        player.session = addReading(player.session, {...reading, eyes: noisy, timeMs, photo: {timeMs, eyes: noisy}});
        player.statuses.push(player.session.guidance.status);
      }
      return player;
    },
    showFor: (reading, ms) => player.show(reading, Math.ceil((ms * fps) / 1000)),
    /** Taps Capture, and shows `readings` in a loop until the scan ends one way or the other. */
    capture(...readings) {
      if (!isReady(player.session)) {
        throw new Error(`Not ready: ${player.session.guidance.status}`);
      }
      player.session = startCountdown(player.session);
      const startMs = timeMs;
      for (let index = 0; ['countdown', 'burst'].includes(player.session.phase); index++) {
        player.show(readings[index % readings.length]);
      }
      return {...player.session, tookMs: timeMs - startMs};
    },
  };
  return player;
}
