import {PUPIL_AHEAD_MM, gazeCorrectionMm} from './Pd';
import {AVERAGE_SCALE, hasStrayScale, scaleErrorOf, scaleOfScan} from './ScaleMethods';
import {scanErrorShare} from './ScanError';
import {isPrecise, isQuickScan} from './TotalSource';

/** An optician's instrument repeats to about 0.75 mm, and the paper rounds to a half. */
const OPTICIAN_ERROR_MM = 1;
/** One standard deviation, as a share of the conversion for eyes that stayed on the phone. */
const CONVERSION_ERROR = 0.15;
/** The standard deviations that hold 95% of results. */
export const COVERAGE = 1.96;
/** One answer in five is taken to be wrong, so the ± must hold three in four of those too: this many deviations. */
const WRONG_ANSWER_COVERAGE = 0.75;

/**
 * The 95% ± of a value with the standard deviation `spread`, which a wrong answer about the gaze would move by `shift`.
 * The first term is the larger while the two overlap, and the second once they stand apart.
 */
export const errorWithAnswer = (spread, shift) =>
  Math.max(Math.hypot(COVERAGE * spread, shift), shift + WRONG_ANSWER_COVERAGE * spread);

/** How far a wrong answer would move a scan's PD. The conversion is itself only known to within its error. */
export const wrongAnswerMm = (scan) => (scan.gazeAnswered ? (1 + CONVERSION_ERROR) * gazeCorrectionMm(scan) : 0);

/** A calibration that is not the owner's proves nothing: the error is that of their scale, plus the gap to it. */
function quickScanErrorMm(scan, profile) {
  const {farPdMm, irisMm, gaze, distanceMm} = scan;
  const isStray = profile && hasStrayScale(scan, profile);
  const scale = isStray ? (profile.calibration ?? AVERAGE_SCALE) : scaleOfScan(scan);
  const offset = isStray ? Math.abs(1 - scale.irisMm / irisMm) : 0;
  const conversion = gaze === 'phone' && distanceMm > 0 ? PUPIL_AHEAD_MM / distanceMm : 0;
  const spread = Math.hypot(scaleErrorOf(scale), scanErrorShare(scan), CONVERSION_ERROR * conversion);
  return errorWithAnswer(spread * farPdMm, wrongAnswerMm(scan)) + offset * farPdMm;
}

/** The unrounded ± of a record's total that holds 95% of the time, on the day it was made. `profile` is its owner. */
export function totalErrorMm(measurement, profile) {
  if (isQuickScan(measurement)) {
    return quickScanErrorMm(measurement, profile);
  }
  return isPrecise(measurement) ? measurement.solvedErrorMm : OPTICIAN_ERROR_MM;
}

/** The ± of what a card's or a depth camera's solver gives. */
export const solvedErrorMmOf = ({farPdMm, pdError}) => COVERAGE * pdError * farPdMm;

/** An error as it is shown: rounded up to a tenth. Rules compare the unrounded one. */
export const shownErrorMm = (errorMm) => Math.ceil(errorMm * 10 - 1e-9) / 10;

/** A record's error as it is shown. */
export const expectedErrorMm = (measurement, profile) => shownErrorMm(totalErrorMm(measurement, profile));
