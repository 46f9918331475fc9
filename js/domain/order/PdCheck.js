// A verdict is {kind, closeEnough, advice}, with the figures that its sentence needs. `advice` is what to do next:
// 'measure' (a quick scan), 'precise', 'measureAgain' (precisely), 'typedPd', 'editPrescription' or null.
import {scansNeeded} from '../optics/EyePds';
import {PROGRESSIVE_EYE_MM, singleVisionToleranceMm} from './Tolerance';

/** After this many precise measurements that were too rough, another is unlikely to do better. */
const MAX_PRECISE_TRIES = 2;
/** After this many scans in a row that found no nose bridge, only an optician can give each eye's PD. */
const MAX_SCANS_WITHOUT_EYES = 3;

const passes = (kind, figures) => ({kind, closeEnough: true, advice: null, ...figures});
const fails = (kind, advice, figures) => ({kind, closeEnough: false, advice, ...figures});

const betterTotal = ({preciseTries}) => (preciseTries < MAX_PRECISE_TRIES ? 'precise' : 'typedPd');

function forProgressives(pd) {
  const figures = {errorMm: pd.eyeErrorMm, toleranceMm: PROGRESSIVE_EYE_MM};
  if (pd.eyeErrorMm !== null && pd.eyeErrorMm <= PROGRESSIVE_EYE_MM) {
    return passes('progressive', figures);
  }
  const kind = pd.eyeErrorMm === null ? 'progressiveNoEyes' : 'progressiveTooRough';
  if (pd.scansWithoutEyes >= MAX_SCANS_WITHOUT_EYES) {
    return fails(kind, 'typedPd', {...figures, moreScans: null});
  }
  // A scan that the user called wrong may come from a wrong iris width, which the next quick scan would repeat.
  const moreScans = pd.lastScanWrong ? null : scansNeeded(pd, PROGRESSIVE_EYE_MM);
  return fails(kind, moreScans ? 'measure' : betterTotal(pd), {...figures, moreScans});
}

function forSingleVision(pd, lenses) {
  const figures = {errorMm: pd.errorMm, toleranceMm: singleVisionToleranceMm(lenses)};
  if (figures.toleranceMm === null) {
    return null;
  }
  return pd.errorMm <= figures.toleranceMm
    ? passes('closeEnough', figures)
    : fails('tooRough', betterTotal(pd), figures);
}

function doubtAbout({record, rival, outgrown}) {
  if (rival) {
    return fails('disagreement', 'measureAgain', {records: [record, rival]});
  }
  return outgrown ? fails('outgrown', 'measureAgain') : null;
}

/**
 * Whether a person's PD will do for the glasses' `lenses`, which may be null and may lack the value `missing`.
 * Gives null when there is nothing to say. The sample face never passes, and is null where it would.
 */
export function checkPd({pd, lenses, missing}) {
  const fault = (pd && doubtAbout(pd)) || (missing && fails('missing', 'editPrescription', {missing}));
  if (fault || !pd || !lenses) {
    return fault || null;
  }
  const verdict = lenses.purpose === 'progressive' ? forProgressives(pd) : forSingleVision(pd, lenses);
  if (verdict && pd.sample) {
    return verdict.closeEnough ? null : {...verdict, advice: 'measure', moreScans: null};
  }
  return verdict;
}
