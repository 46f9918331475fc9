import {distanceBetween} from '../optics/Pd';
import {CARD_FACE_WIDTH, CARD_FRAMES, CARD_OVAL_SHARE, agreeOnCard, cardProblem} from './card/CardBurst';
import {assumedFocalPx, centreOf} from './ReadFrame';
import {eyesProblem} from './Readiness';

/** A phone's focal length over the width of its 3:4 frame. */
const PHONE_LENS = assumedFocalPx(3, 4) / 3;
/** The eyes' distance over the focal length at about 400 mm. A card may not come much nearer than that. */
const NEAREST_EYE_SPAN = 63 / 400;

/** A typical lens and sensor blur an edge by about this much, as a standard deviation. */
const BLUR_PX = 1;

/**
 * Blur draws a disc's halfway edge inward by its variance over the diameter. That is 0.2% of an iris at arm's length,
 * and a quarter as much in the close scans that the calibration is for.
 */
const unblurred = (irisPx) => irisPx + (2 * BLUR_PX ** 2) / irisPx;

function problem(reading) {
  const {eyes, face, focalPx} = reading;
  if (eyes.refused === 'tooSmall') {
    return distanceBetween(...face.contours.map(centreOf)) / focalPx > NEAREST_EYE_SPAN ? 'lowDetail' : 'moveCloser';
  }
  return eyesProblem(reading) ?? cardProblem(reading);
}

/** The card step of a calibration, as a kind of scan for Session.js. The eyes stay on the lens. */
export const cardScan = () => ({
  width: CARD_FACE_WIDTH,
  // A webcam's frame is narrower than a phone's, so a face at arm's length fills more of it.
  ovalShare: (lens) => (CARD_OVAL_SHARE * (lens ?? PHONE_LENS)) / PHONE_LENS,
  prompt: 'lookAtLens',
  problem,
  watch: (watched) => watched,
  add: (frames, reading) => [...frames, reading],
  progress: (frames) => frames.length / CARD_FRAMES,
  finish(frames, watched, isTimeUp) {
    const {index, cardCapture} = frames.length >= CARD_FRAMES || isTimeUp ? agreeOnCard(frames) : {};
    const photo = frames[index]?.photo;
    return photo ? {capture: {...cardCapture, irisPx: unblurred(cardCapture.irisPx), photo}} : null;
  },
});
