import {outlineProblem, viewOfCard} from './CardView';
import {facing, irisOfHold, preciseResult} from './PreciseResult';
import {solvePd} from './SolvePd';

// Standard deviations, as shares of the PD.
const SPAN_ERROR = {found: 0.0025, foundOnce: 0.01, cornersByHand: 0.009, unclearEyes: 0.004, pupilsByHand: 0.01};
/** For what no simulation shows: bent and worn cards, real lenses and real eyes. */
const ALLOWANCE = 0.007;

/**
 * The iris reads the same at both distances only if the eyes held the lens; a far gaze parts the two by 2% or more.
 * A difference beyond the usual is added to the error.
 */
const IRIS_DIFFERENCE = {usual: 0.01, max: 0.03};
/** An arm is short when the far hold is less than this many times as far as the near one. */
const FULL_REACH = 1.55;

const viewOf = (hold, card, ...errors) =>
  card && {...card, spanMm: card.spanMm / facing(hold), error: Math.hypot(...errors)};

const foundView = (hold, error) => viewOf(hold, hold.card, error, hold.irisShare ? 0 : SPAN_ERROR.unclearEyes);

function viewsOf(sweep, placed, {corners, pupils}) {
  const {near, far} = sweep;
  if (!placed.corners && !placed.pupils) {
    return [near, far].map((hold) => foundView(hold, near.card ? SPAN_ERROR.found : SPAN_ERROR.foundOnce));
  }
  // What the user had to correct was probably as wrong in the near view.
  const wasCorrected = placed.pupils || sweep.corners;
  const errors = [
    placed.corners ? SPAN_ERROR.cornersByHand : SPAN_ERROR.foundOnce,
    placed.pupils ? SPAN_ERROR.pupilsByHand : 0,
    far.irisShare ? 0 : SPAN_ERROR.unclearEyes,
  ];
  return [
    !wasCorrected && foundView(near, SPAN_ERROR.found),
    viewOf(far, viewOfCard(corners, pupils, sweep), ...errors),
  ];
}

function placingProblem(sweep, placed, {corners, pupils}) {
  if (!corners) {
    return 'noCard';
  }
  return outlineProblem(corners, pupils, sweep) ?? (sweep.arePupilsGuessed && !placed.pupils ? 'noPupils' : null);
}

/**
 * The result (see PreciseResult.js) of a finished sweep (see CardSweep.js), with the `corners` and `pupils` that the
 * user `placed`, if any. It is also refused as 'noCard' or 'noPupils' while those are still to be placed, for the
 * outline (see CardView.js), and as 'cardSlipped' or 'eyesWandered'.
 */
export function pdFromSweep(sweep, placed = {}) {
  const {near, far, rightPupil, leftPupil} = sweep;
  const marks = {corners: placed.corners ?? sweep.corners, pupils: placed.pupils ?? [rightPupil, leftPupil]};
  const problem = placingProblem(sweep, placed, marks);
  if (problem) {
    return {refused: problem};
  }
  const views = viewsOf(sweep, placed, marks).filter(Boolean);
  const {refused, farPdMm, error, distanceMm, hasSlipped} = solvePd(views);
  if (refused) {
    return {refused};
  }
  const [nearMm, farMm] = [irisOfHold(near, farPdMm), irisOfHold(far, farPdMm)];
  const difference = nearMm && farMm ? Math.abs(nearMm / farMm - 1) : 0;
  if (difference > IRIS_DIFFERENCE.max) {
    return {refused: 'eyesWandered'};
  }
  const pdError = Math.hypot(error, ALLOWANCE, Math.max(0, difference - IRIS_DIFFERENCE.usual));
  const isArmShort = near.spanPx / far.spanPx < FULL_REACH;
  const widenedBy = (hasSlipped && 'slip') || (isArmShort && 'shortArm') || null;
  // The near iris has more pixels, but the far one depends less on the unknown focal length and size of the eyeball.
  return preciseResult({method: 'card', farPdMm, pdError, widenedBy, distanceMm}, far, {...sweep, ...marks});
}
