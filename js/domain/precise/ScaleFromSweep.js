import {calibrationOf, irisThatReads} from '../optics/Calibration';
import {outlineProblem, viewOfCard} from './CardView';
import {solvePd} from './SolvePd';

// Standard deviations, as shares. docs/calibration.md gives the ground for each.
const SPAN_ERROR = {found: 0.0025, foundOnce: 0.01, byHand: 0.009};
const IRIS_ERROR = 0.003;
/** For what no simulation shows: bent and worn cards, real lenses and real eyes. */
const ALLOWANCE = 0.006;

/**
 * The iris reads the same at both distances only if the eyes held the lens; a far gaze parts the two by 2% or more.
 * A difference beyond the usual is added to the error.
 */
const IRIS_DIFFERENCE = {usual: 0.006, most: 0.03};

/** A typical lens and sensor blur an edge by about this much, as a standard deviation. */
const BLUR_PX = 1;
/** Blur draws a disc's halfway edge inward by its variance over the diameter: 0.2% of an iris at arm's length. */
const unblurred = (irisPx) => irisPx + (2 * BLUR_PX ** 2) / irisPx;

/** A turned head shows this share of its PD. */
const facing = ({yaw}) => Math.cos((yaw * Math.PI) / 180);

function irisOf(hold, farPdMm) {
  const pupils = {rightPupil: {x: 0, y: 0}, leftPupil: {x: hold.spanPx, y: 0}};
  const capture = {...pupils, irisPx: unblurred(hold.irisPx), focalPx: hold.focalPx, gaze: 'phone'};
  return irisThatReads(capture, farPdMm * facing(hold));
}

function viewsOf(sweep, handCorners) {
  const {near, far, rightPupil, leftPupil} = sweep;
  const view = (hold, card, error) => card && {...card, spanMm: card.spanMm / facing(hold), error};
  if (!handCorners) {
    return [near, far].map((hold) => view(hold, hold.card, near.card ? SPAN_ERROR.found : SPAN_ERROR.foundOnce));
  }
  // An outline that the user had to correct was probably as wrong in the near view.
  const nearView = sweep.corners ? null : view(near, near.card, SPAN_ERROR.found);
  return [nearView, view(far, viewOfCard(handCorners, [rightPupil, leftPupil], sweep), SPAN_ERROR.byHand)];
}

/**
 * The calibration that a finished sweep (see CardSweep.js) gives, with `handCorners` if the user placed any.
 * Gives {irisMm, scaleError} or {refused}: 'noCard', 'cardWrongShape', 'cardTilted', 'cardSlipped', 'eyesWandered',
 * or an iris out of range.
 */
export function scaleFromSweep(sweep, handCorners = null) {
  const problem = handCorners ? outlineProblem(handCorners, sweep) : !sweep.corners && 'noCard';
  const {refused, farPdMm, error} = problem ? {refused: problem} : solvePd(viewsOf(sweep, handCorners).filter(Boolean));
  if (refused) {
    return {refused};
  }
  const {near, far} = sweep;
  const [nearMm, farMm] = [irisOf(near, farPdMm), irisOf(far, farPdMm)];
  const difference = Math.abs(nearMm / farMm - 1);
  if (difference > IRIS_DIFFERENCE.most) {
    return {refused: 'eyesWandered'};
  }
  const doubt = Math.max(0, difference - IRIS_DIFFERENCE.usual);
  // The near iris has more pixels, but the far one depends less on the unknown focal length and size of the eyeball.
  return calibrationOf(farMm, Math.hypot(error, IRIS_ERROR, ALLOWANCE, doubt));
}
