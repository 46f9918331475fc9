import {mean} from '../maths/Mean';

const RADIANS = Math.PI / 180;

/** How far a card's bottom edge lies ahead of the eyes' centres of rotation, on a model of scanned adult heads. */
const BOTTOM_AHEAD_MM = {mean: 27, sd: 3.8};
/** A depth this many standard deviations from the usual one means that the card moved between the views. */
const MOST_SURPRISE = 3.2;

/** How far the card's plane moves toward or from the eyes between two views: unseen, and for each sign of a slip. */
const DRIFT_MM = {unseen: 0.7, perMmMoved: 0.12, perDegreeLeaned: 0.07, perDegreeRolled: 0.15};
const MOST_DRIFT_MM = 2;

function driftMm(views) {
  const change = (name) => views.at(-1)[name] - views[0][name];
  return Math.hypot(
    DRIFT_MM.unseen,
    DRIFT_MM.perMmMoved * Math.hypot(change('asideMm'), change('aboveMm')),
    DRIFT_MM.perDegreeLeaned * change('lean'),
    DRIFT_MM.perDegreeRolled * change('roll'),
  );
}

/**
 * The far PD from one or two views of a card (see viewOfCard), each with the `error` of its `spanMm` as a share.
 * Eyes that hold the lens point from their centres of rotation, which lie `depthMm` behind the card's plane:
 *
 *     farPd = spanMm × (1 + depthMm / distanceMm)
 *
 * This is a weighted fit of both unknowns, with the usual depth as one more observation. So views at much the same
 * distance still give an answer, with a wider error. Gives {farPdMm, depthMm, error} or {refused: 'cardSlipped'}.
 */
export function solvePd(views) {
  const drift = driftMm(views);
  const usualMm = BOTTOM_AHEAD_MM.mean + mean(views.map(({aboveMm, lean}) => aboveMm * Math.sin(lean * RADIANS)));
  const rows = views.map(({spanMm, distanceMm, error}) => ({
    pdAtUsual: spanMm * (1 + usualMm / distanceMm),
    slope: spanMm / distanceMm,
    weight: 1 / (spanMm * Math.hypot(error, drift / Math.SQRT2 / distanceMm)) ** 2,
  }));
  const total = (valueOf) => rows.reduce((sum, row) => sum + row.weight * valueOf(row), 0);
  const weight = total(() => 1);
  const [pdAtUsual, slope] = [total((row) => row.pdAtUsual) / weight, total((row) => row.slope) / weight];

  const depthWeight = total((row) => (row.slope - slope) ** 2) + 1 / BOTTOM_AHEAD_MM.sd ** 2;
  const deeperMm = -total((row) => (row.slope - slope) * (row.pdAtUsual - pdAtUsual)) / depthWeight;
  const farPdMm = pdAtUsual + slope * deeperMm;
  const misfit = total((row) => (row.pdAtUsual + row.slope * deeperMm - farPdMm) ** 2);
  const surprise = Math.hypot(Math.sqrt(misfit), deeperMm / BOTTOM_AHEAD_MM.sd);
  if (!(drift <= MOST_DRIFT_MM && surprise <= MOST_SURPRISE)) {
    return {refused: 'cardSlipped'};
  }
  return {farPdMm, depthMm: usualMm + deeperMm, error: Math.sqrt(1 / weight + slope ** 2 / depthWeight) / farPdMm};
}
