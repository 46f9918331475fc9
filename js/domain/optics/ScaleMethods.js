import {AVERAGE_IRIS_MM} from './Pd';
import {isQuickScan} from './TotalSource';

/** Across ancestries, irises spread by this much round a mean that is below the formula's average. */
const REAL_IRIS_MM = {mean: 11.37, sd: 0.5};

/**
 * The ways to know an iris's width. Each has its sentence in `pd.method`. `error` is one standard deviation as a share
 * of the PD, for a record that holds no `scaleError` of its own. Only a card from format 1 lacks one, and that finder
 * could take print for the card's edge.
 */
export const SCALE_METHODS = {
  average: {own: false, error: Math.hypot(REAL_IRIS_MM.sd, AVERAGE_IRIS_MM - REAL_IRIS_MM.mean) / AVERAGE_IRIS_MM},
  knownPd: {own: true, error: 0.009},
  card: {own: true, error: 0.025, redoWithoutError: true},
  depth: {own: true, error: 0.008},
};

export const OWN_SCALE_METHODS = Object.keys(SCALE_METHODS).filter((method) => SCALE_METHODS[method].own);

// A scale is {method, irisMm, scaleError}: a profile's calibration, the average iris, or what a scan was saved with.
export const AVERAGE_SCALE = {method: 'average', irisMm: AVERAGE_IRIS_MM, scaleError: null};

export const scaleOfScan = ({scaleMethod, irisMm, scaleError}) => ({method: scaleMethod, irisMm, scaleError});

export const scaleErrorOf = ({method, scaleError}) => scaleError ?? SCALE_METHODS[method].error;

export const needsRedoing = ({method, scaleError}) => Boolean(SCALE_METHODS[method].redoWithoutError && !scaleError);

/** Whether this person's scale is still to be measured. */
export const lacksOwnScale = ({calibration}) => !calibration || needsRedoing(calibration);

/** Whether a scan was saved with the scale that this profile has now, be that the average or their own. */
export function usesScaleOf(scan, profile) {
  const {method, irisMm} = profile.calibration ?? AVERAGE_SCALE;
  return scan.scaleMethod === method && scan.irisMm === irisMm;
}

/** Whether a quick scan rests on a calibration that is not its profile's: one since redone or removed, or another's. */
export const hasStrayScale = (scan, profile) =>
  isQuickScan(scan) && SCALE_METHODS[scan.scaleMethod].own && !usesScaleOf(scan, profile);
