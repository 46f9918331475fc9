import {cameraDistanceMm} from '../optics/Pd';
import {HANDS_FREE} from '../scan/HandsFree';
import {assumedFocalPx} from '../scan/ReadFrame';
import {outlineProblem, viewOfCard} from './CardView';
import {
  addToHold,
  agreeingFrames,
  eyesOfHold,
  holdFrameOf,
  holdProgress,
  isStillAfter,
  meanOfEach,
  sinceMs,
} from './Hold';
import {TYPICAL_PD_MM, readPupils} from './Pupils';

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

const startStage = (near = null) => ({near, far: null, frames: [], waitedMs: 0, noCardMs: 0});

const distanceOf = ({focalPx, spanPx, irisShare}) =>
  irisShare ? cameraDistanceMm(focalPx, irisShare * spanPx) : (focalPx * TYPICAL_PD_MM) / spanPx;

function distanceProblem({near, waitedMs}, frame) {
  const {min, max} = near ? FAR_MM : NEAR_MM;
  const nearestMm = near ? Math.max(min, Math.min(FAR_OVER_NEAR * distanceOf(near), FAR_MM.enough)) : min;
  if (waitedMs >= PATIENCE_MS.distance) {
    return null;
  }
  if (distanceOf(frame) < nearestMm) {
    return near ? 'stretchArm' : 'tooClose';
  }
  return distanceOf(frame) > max ? 'moveCloser' : null;
}

function cardProblem({near}, reading, {pupils}) {
  const {corners, refused = 'noCard'} = reading.card ?? {};
  return corners ? outlineProblem(corners, pupils, reading, {isStrict: Boolean(near && !near.card)}) : refused;
}

/** Placing its corners by hand would not help such a card. */
const isMisplaced = (problem) => problem === 'cardUnderNose' || problem === 'cardLow';

const hasGivenUpOnCard = ({noCardMs, waitedMs}) =>
  noCardMs >= PATIENCE_MS.noCard || waitedMs >= PATIENCE_MS.unsteadyCard;

/** What a complete hold says of the eyes, with its `card` view or null; or null while it needs more frames. */
function finishHold(sweep, needsCard) {
  const {frames} = sweep;
  const withCard = frames.filter((frame) => frame.card);
  const agreed = holdProgress(withCard, HOLD_MS) === 1 && agreeingFrames(withCard, (frame) => frame.card.spanMm);
  if (agreed) {
    return {...eyesOfHold(frames), card: meanOfEach(agreed.map((frame) => frame.card))};
  }
  return !needsCard && holdProgress(frames, HOLD_MS) === 1 ? {...eyesOfHold(frames), card: null} : null;
}

function hold(before, reading, eyes, elapsedMs) {
  const noCard = cardProblem(before, reading, eyes);
  if (isMisplaced(noCard)) {
    return {state: {...before, frames: [], noCardMs: 0}, problem: noCard};
  }
  const sweep = {
    ...before,
    waitedMs: before.waitedMs + elapsedMs,
    noCardMs: Math.max(0, before.noCardMs + (noCard ? elapsedMs : -elapsedMs)),
  };
  const frame = holdFrameOf(reading, eyes);
  const problem = distanceProblem(sweep, frame) ?? (hasGivenUpOnCard(sweep) ? null : noCard);
  if (problem) {
    return {state: sweep, problem};
  }
  const hasPupils = !eyes.areGuessed;
  const card = hasPupils && !noCard ? viewOfCard(reading.card.corners, eyes.pupils, reading) : null;
  const state = {...sweep, frames: addToHold(sweep.frames, {...frame, card})};
  const finished = finishHold(state, hasPupils && !hasGivenUpOnCard(sweep));
  if (!finished) {
    return {state};
  }
  return sweep.near
    ? {state: {...state, far: {...finished, timeMs: reading.timeMs}}}
    : {state: {...state, ...startStage(finished)}, problem: 'stretchArm', isNewStep: true};
}

/** The picture on which the user checks the outline, or places it. */
function photograph(sweep, reading, eyes) {
  const {near, far, frames} = sweep;
  const {photo, width, height, focalPx} = reading;
  const noCard = cardProblem(sweep, reading, eyes);
  if (!photo || !isStillAfter(frames, holdFrameOf(reading, eyes)) || (far.card && noCard) || isMisplaced(noCard)) {
    return {state: sweep};
  }
  const [rightPupil, leftPupil] = eyes.pupils;
  const arePupilsGuessed = eyes.areGuessed;
  const corners = !noCard && (far.card || arePupilsGuessed) ? reading.card.corners : null;
  const capture = {near, far, corners, rightPupil, leftPupil, arePupilsGuessed, width, height, focalPx, photo};
  return {state: sweep, capture};
}

function step(before, reading) {
  const elapsedMs = sinceMs(before.lastMs, reading.timeMs);
  const {refusedMs, problem, eyes} = readPupils(before.refusedMs, reading, elapsedMs, FACE_WIDTH);
  const isPhotoLate = before.far && reading.timeMs - before.far.timeMs > PATIENCE_MS.photo;
  const sweep = {...before, refusedMs, lastMs: reading.timeMs, ...(isPhotoLate && {far: null, frames: []})};
  if (problem) {
    return {state: sweep, problem};
  }
  return sweep.far ? photograph(sweep, reading, eyes) : hold(sweep, reading, eyes, elapsedMs);
}

/**
 * The card step, as a hands-free kind of scan (see scan/HandsFree.js): a hold near the face and one at arm's length,
 * with the eyes on the lens. Its capture goes to pdFromSweep; `corners` is null when no card was found.
 */
export const cardSweep = {
  machine: HANDS_FREE,
  prompt: 'lookAtLens',
  start: {...startStage(), refusedMs: 0, lastMs: null},
  step,
  stepOf: ({near}) => (near ? 'far' : 'near'),
  // A webcam's frame is narrower than a phone's, so a face at the same distance fills more of it.
  ovalShare: (lens, sweep) => FACE_ANGLE[sweep.near ? 'far' : 'near'] * (lens ?? PHONE_LENS),
  wantsPhoto: ({far}) => Boolean(far),
  progress: ({near, frames}) => ((near ? 1 : 0) + holdProgress(frames, HOLD_MS)) / 2,
};
