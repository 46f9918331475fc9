import {cameraDistanceMm, distanceBetween, seenPdMm, toFarGazeMm} from '../optics/Pd';
import {judgeGaze, noiseOf} from './LookAwayCheck';
import {glanceDegrees} from './SidewaysEyes';
import {median} from '../numbers/Numbers';

export const BURST_FRAMES = 10;
/** Enough when time is up, for a slow detector. */
export const MIN_BURST_FRAMES = 5;

/** Frames agree within this share of the PD, or within three times the camera's noise, up to the widest. */
const AGREEMENT = {narrowest: 0.015, widest: 0.04};
/** A photo is a whole frame in memory. */
export const PHOTOS_HELD = 3;

/** What the burst and the gaze check keep of a reading whose eyes were found. */
export function eyeFrameOf(reading) {
  const {eyes, face, noseBridge, focalPx} = reading;
  const spanPx = distanceBetween(...eyes.pupils);
  const seenMm = seenPdMm(spanPx, eyes.irisPx);
  return {
    seenMm,
    convertedMm: toFarGazeMm(seenMm, cameraDistanceMm(focalPx, eyes.irisPx)),
    glance: glanceDegrees(reading),
    pupils: eyes.pupils,
    focalPx,
    fitError: eyes.fitError ?? 0,
    yaw: face.yaw,
    bridgeShare: noseBridge && distanceBetween(eyes.pupils[0], noseBridge) / spanPx,
    photo: reading.photo ?? null,
  };
}

const seenOf = (frames) => frames.map((frame) => frame.seenMm);

/** The frames that agree with the middle one. Eyes that went back to the phone part-way fall outside them. */
export function agreeingFrames(frames, watched) {
  const middle = seenOf(frames).sort((a, b) => a - b)[Math.floor(frames.length / 2)];
  const share = Math.min(AGREEMENT.widest, Math.max(AGREEMENT.narrowest, (3 * noiseOf(seenOf(watched))) / middle));
  return frames.filter((frame) => Math.abs(frame.seenMm - middle) <= share * middle);
}

function withPhotosNearestFirst(frames, seenMm) {
  return frames
    .filter((frame) => frame.photo)
    .sort((a, b) => Math.abs(a.seenMm - seenMm) - Math.abs(b.seenMm - seenMm));
}

/** Adds a frame, and lets go of all photos but those nearest the median. */
export function addFrame(frames, frame) {
  const all = [...frames, frame];
  const held = withPhotosNearestFirst(all, median(seenOf(all))).slice(0, PHOTOS_HELD);
  return all.map((each) => (each.photo && !held.includes(each) ? {...each, photo: null} : each));
}

/**
 * The outcome of a burst, or null while it has too few frames that agree with each other and with those watched. The
 * markers are those of the photo's own frame, the one nearest the median, and the iris width is the one with which they
 * give that median exactly.
 */
export function finishBurst(frames, watched, isTimeUp) {
  const agreed = agreeingFrames(frames, watched);
  const needed = isTimeUp ? Math.max(MIN_BURST_FRAMES, Math.ceil(frames.length * 0.6)) : BURST_FRAMES;
  if (agreed.length < Math.min(needed, BURST_FRAMES)) {
    return null;
  }
  const seenMm = median(seenOf(agreed));
  const [chosen] = withPhotosNearestFirst(agreed, seenMm);
  const gaze = judgeGaze(watched, agreed);
  if (!chosen || !gaze) {
    return null;
  }
  const [right, left] = chosen.pupils;
  const shares = agreed.map((frame) => frame.bridgeShare).filter((share) => share !== null);
  const share = shares.length ? median(shares) : null;
  return {
    photo: chosen.photo,
    rightPupil: right,
    leftPupil: left,
    irisPx: seenPdMm(distanceBetween(right, left), 1) / seenMm,
    focalPx: chosen.focalPx,
    fitError: median(agreed.map((frame) => frame.fitError)),
    gaze,
    yaw: median(agreed.map((frame) => frame.yaw)),
    noseBridge: share && {x: right.x + share * (left.x - right.x), y: right.y + share * (left.y - right.y)},
  };
}
