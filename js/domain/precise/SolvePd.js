import {mean} from '../numbers/Numbers';
import {PUPIL_AHEAD_MM} from '../optics/Pd';

const RADIANS = Math.PI / 180;

/**
 * A card rests on the forehead. On a model of scanned adult heads, its plane passes this far
 * ahead of the eyes' centres of rotation at that height above them.
 */
const BROW_AHEAD_MM = {mean: 23.2, sd: 3.8};
const BROW_ABOVE_MM = 34;
/**
 * A card that lifts off the forehead between the views shows only as an unusual depth. So each standard deviation
 * beyond `usual` adds a share to the error, and beyond `max` the sweep is refused.
 */
const SURPRISE = {usual: 1.1, errorEach: 0.015, max: 2.7};

/** How far the card's plane moves toward or from the eyes between two views: unseen, and for each sign of a slip. */
const DRIFT_MM = {unseen: 0.6, perMmRisen: 0.4, perMmAside: 0.12, perDegreeLeaned: 0.04, perDegreeRolled: 0.15};
const MAX_DRIFT_MM = 3;
/**
 * A card that seems to rise has either slid, which leaves its plane where it was, or rocked forward, which brings the
 * plane about as much nearer the eyes. Either is about as likely.
 */
const NEARER_PER_MM_RISEN = 0.4;

const sinOf = ({lean}) => Math.sin(lean * RADIANS);
const cosOf = ({lean}) => Math.cos(lean * RADIANS);

/** The card's height over the point of its plane that is nearest the eyes. A nod does not change it. */
const heightMm = (view, depthMm) => view.aboveMm - (depthMm * sinOf(view)) / cosOf(view);

function driftMm(views, depthMm) {
  const change = (valueOf) => valueOf(views.at(-1)) - valueOf(views[0]);
  return Math.hypot(
    DRIFT_MM.unseen,
    DRIFT_MM.perMmRisen * change((view) => heightMm(view, depthMm)),
    DRIFT_MM.perMmAside * change((view) => view.asideMm),
    DRIFT_MM.perDegreeLeaned * change((view) => view.lean),
    DRIFT_MM.perDegreeRolled * change((view) => view.roll),
  );
}

/**
 * The far PD from one or two views of a card (see viewOfCard), each with the `error` of its `spanMm` as a share.
 * Eyes that hold the lens point from their centres of rotation. Those lie `depthMm` behind the card's plane, measured
 * square to it, which stays the same however the head nods:
 *
 *     farPd = spanMm × (1 + depthMm / cos(lean) / distanceMm)
 *
 * This is a weighted fit of both unknowns, with the usual depth as one more observation. So views at much the same
 * distance still give an answer, with a wider error. Gives {farPdMm, error, distanceMm, hasSlipped} or
 * {refused: 'cardSlipped'}.
 */
export function solvePd(views) {
  const usualMm = mean(views.map((view) => (BROW_AHEAD_MM.mean + BROW_ABOVE_MM * sinOf(view)) * cosOf(view)));
  const drift = driftMm(views, usualMm);
  const meanHeightMm = mean(views.map((view) => heightMm(view, usualMm)));
  const rows = views.map((view) => {
    const slope = view.spanMm / cosOf(view) / view.distanceMm;
    const errorMm = Math.hypot(view.spanMm * view.error, (slope * drift) / Math.SQRT2);
    const rockedMm = NEARER_PER_MM_RISEN * (heightMm(view, usualMm) - meanHeightMm);
    return {pdAtUsual: view.spanMm + slope * (usualMm - rockedMm), slope, weight: 1 / errorMm ** 2};
  });
  const total = (valueOf) => rows.reduce((sum, row) => sum + row.weight * valueOf(row), 0);
  const weight = total(() => 1);
  const [pdAtUsual, slope] = [total((row) => row.pdAtUsual) / weight, total((row) => row.slope) / weight];

  const depthWeight = total((row) => (row.slope - slope) ** 2) + 1 / BROW_AHEAD_MM.sd ** 2;
  const deeperMm = -total((row) => (row.slope - slope) * (row.pdAtUsual - pdAtUsual)) / depthWeight;
  const farPdMm = pdAtUsual + slope * deeperMm;
  const misfit = total((row) => (row.pdAtUsual + row.slope * deeperMm - farPdMm) ** 2);
  const surprise = Math.hypot(Math.sqrt(misfit), deeperMm / BROW_AHEAD_MM.sd);
  if (!(drift <= MAX_DRIFT_MM && surprise <= SURPRISE.max)) {
    return {refused: 'cardSlipped'};
  }
  const fitError = Math.sqrt(1 / weight + slope ** 2 / depthWeight) / farPdMm;
  const slipError = SURPRISE.errorEach * Math.max(0, surprise - SURPRISE.usual);
  return {
    farPdMm,
    error: Math.hypot(fitError, slipError),
    distanceMm: views.at(-1).distanceMm + usualMm + deeperMm - PUPIL_AHEAD_MM,
    hasSlipped: drift > MAX_DRIFT_MM / 2 || slipError > fitError,
  };
}
