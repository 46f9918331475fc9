import {cameraDistanceMm} from '../optics/Pd';
import {assumedFocalPx} from '../scan/ReadFrame';
import {eyesProblem, ruleProblem} from '../scan/Readiness';
import {outlineProblem, viewOfCard} from './CardView';
import {addToHold, agreeingFrames, holdFrameOf, holdProgress, meanOfEach, sinceMs} from './Hold';

/** Where each hold is asked for, judged by an average iris. The far one must also be well beyond the near one. */
const NEAR_MM = {min: 195, max: 280};
const FAR_MM = {min: 390, enough: 420, max: 600};
const FAR_OVER_NEAR = 1.65;
/** A face's width over its distance, where the oval is drawn for each hold. */
const FACE_ANGLE = {near: 148 / 265, far: 148 / 450};
const PHONE_LENS = assumedFocalPx(3, 4) / 3;
const FACE_WIDTH = {min: 0.15, max: 0.9};

const HOLD_MS = 900;
/** Then a hold is taken where the phone is, or without the card, so that everyone can finish. */
const PATIENCE_MS = {distance: 5000, noCard: 4000, unsteadyCard: 12000, photo: 2000};

const startStage = (near = null) => ({near, far: null, frames: [], waitedMs: 0, noCardMs: 0, lastMs: null});

function distanceProblem({near, waitedMs}, {eyes, focalPx}) {
  const distanceOf = ({irisPx}) => cameraDistanceMm(focalPx, irisPx);
  const {min, max} = near ? FAR_MM : NEAR_MM;
  const least = near ? Math.max(min, Math.min(FAR_OVER_NEAR * distanceOf(near), FAR_MM.enough)) : min;
  if (waitedMs >= PATIENCE_MS.distance) {
    return null;
  }
  if (distanceOf(eyes) < least) {
    return near ? 'stretchArm' : 'tooClose';
  }
  return distanceOf(eyes) > max ? 'moveCloser' : null;
}

function cardProblem({near}, reading) {
  const {corners, refused = 'noCard'} = reading.card ?? {};
  return corners ? outlineProblem(corners, reading, {isStrict: Boolean(near && !near.card)}) : refused;
}

const hasGivenUpOnCard = ({noCardMs, waitedMs}) =>
  noCardMs >= PATIENCE_MS.noCard || waitedMs >= PATIENCE_MS.unsteadyCard;

/** The mean of a complete hold's frames, with its `card` view or null; or null while it needs more. */
function finishHold(sweep) {
  const {frames} = sweep;
  const withCard = frames.filter((frame) => frame.card);
  const agreed = holdProgress(withCard, HOLD_MS) === 1 && agreeingFrames(withCard, (frame) => frame.card.spanMm);
  if (!agreed && !(hasGivenUpOnCard(sweep) && holdProgress(frames, HOLD_MS) === 1)) {
    return null;
  }
  const eyes = agreeingFrames(frames, (frame) => frame.spanPx / frame.irisPx, 0.02);
  return eyes && {...meanOfEach(eyes), card: agreed ? meanOfEach(agreed.map((frame) => frame.card)) : null};
}

function hold(before, reading, elapsedMs) {
  const noCard = cardProblem(before, reading);
  const sweep = {
    ...before,
    waitedMs: before.waitedMs + elapsedMs,
    noCardMs: Math.max(0, before.noCardMs + (noCard ? elapsedMs : -elapsedMs)),
  };
  const problem = distanceProblem(sweep, reading) ?? (hasGivenUpOnCard(sweep) ? null : noCard);
  if (problem) {
    return {state: sweep, problem};
  }
  const card = noCard ? null : viewOfCard(reading.card.corners, reading.eyes.pupils, reading);
  const state = {...sweep, frames: addToHold(sweep.frames, {...holdFrameOf(reading), card})};
  const finished = finishHold(state);
  if (!finished) {
    return {state};
  }
  return sweep.near
    ? {state: {...state, far: {...finished, timeMs: reading.timeMs}}}
    : {state: startStage(finished), problem: 'stretchArm', isNewStep: true};
}

/** The picture on which the user checks the outline, or places it. */
function photograph(sweep, reading) {
  const {near, far, frames} = sweep;
  const {eyes, photo, width, height, focalPx} = reading;
  const isStill = addToHold(frames.slice(-1), holdFrameOf(reading)).length > 1;
  if (!photo || !isStill || (far.card && cardProblem(sweep, reading))) {
    return {state: sweep};
  }
  const [rightPupil, leftPupil] = eyes.pupils;
  const corners = far.card ? reading.card.corners : null;
  return {state: sweep, capture: {near, far, corners, rightPupil, leftPupil, width, height, focalPx, photo}};
}

function step(before, reading) {
  const isPhotoLate = before.far && reading.timeMs - before.far.timeMs > PATIENCE_MS.photo;
  const sweep = {...before, lastMs: reading.timeMs, ...(isPhotoLate && {far: null, frames: []})};
  const problem = ruleProblem(reading, FACE_WIDTH) ?? eyesProblem(reading);
  if (problem) {
    return {state: sweep, problem};
  }
  return sweep.far ? photograph(sweep, reading) : hold(sweep, reading, sinceMs(before.lastMs, reading.timeMs));
}

/**
 * The card step, as a hands-free kind of scan (see scan/HandsFree.js): a hold near the face and one at arm's length,
 * with the eyes on the lens. Its capture goes to scaleFromSweep; `corners` is null when no card was found.
 */
export const cardSweep = {
  prompt: 'lookAtLens',
  start: startStage(),
  step,
  stepOf: ({near}) => (near ? 'far' : 'near'),
  // A webcam's frame is narrower than a phone's, so a face at the same distance fills more of it.
  ovalShare: (lens, sweep) => FACE_ANGLE[sweep.near ? 'far' : 'near'] * (lens ?? PHONE_LENS),
  wantsPhoto: ({far}) => Boolean(far),
  progress: ({near, frames}) => ((near ? 1 : 0) + holdProgress(frames, HOLD_MS)) / 2,
};
