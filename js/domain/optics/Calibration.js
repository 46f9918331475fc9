import {COVERAGE, errorWithAnswer, wrongAnswerMm} from './ExpectedError';
import {farPdOf} from './Pd';
import {OWN_SCALE_METHODS, SCALE_METHODS} from './ScaleMethods';
import {isQuickScan} from './TotalSource';

export const IRIS_RANGE_MM = {min: 10.2, max: 13.2};

/**
 * Gives {irisMm, scaleError} as they are stored, or {refused: 'irisTooSmall' | 'irisTooLarge'}. A thousandth of a
 * millimetre of iris is 0.005 mm of PD, so the scan that was calibrated reads back exactly.
 */
export function calibrationOf(exactMm, error) {
  const irisMm = Math.round(exactMm * 1000) / 1000;
  if (irisMm > IRIS_RANGE_MM.max) {
    return {refused: 'irisTooLarge'};
  }
  return irisMm >= IRIS_RANGE_MM.min ? {irisMm, scaleError: Math.ceil(error * 1e4) / 1e4} : {refused: 'irisTooSmall'};
}

/** The unrounded iris width with which a capture reads `farPdMm`. */
export function irisThatReads(capture, farPdMm) {
  // The PD is a straight line in the iris width, also after the conversion for a gaze on the phone.
  const [atOne, atTwo] = [farPdOf(capture, 1), farPdOf(capture, 2)];
  return 1 + (farPdMm - atOne) / (atTwo - atOne);
}

/** The calibration from a quick scan of someone whose PD is known. A wrong answer about the gaze would be stored in it. */
export function irisFromKnownPd(scan, farPdMm, growthMm = 0) {
  const irisMm = irisThatReads(scan, farPdMm);
  const spread = Math.hypot(SCALE_METHODS.knownPd.error, scan.fitError ?? 0) + growthMm / farPdMm / COVERAGE;
  const shift = wrongAnswerMm({...scan, irisMm}) / farPdMm;
  return calibrationOf(irisMm, shift ? errorWithAnswer(spread, shift) / COVERAGE : spread);
}

/** Whether a profile's calibration is the one that was saved with this record. */
export const wasCalibratedBy = ({calibration}, record) =>
  !isQuickScan(record) && calibration?.calibratedAt === record.takenAt;

/** The calibration that was saved with the newest of these records that made one, or null. */
export function calibrationFrom(records) {
  const [newest] = records
    .filter((record) => !isQuickScan(record) && OWN_SCALE_METHODS.includes(record.scaleMethod) && !record.sample)
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt));
  return newest
    ? {method: newest.scaleMethod, irisMm: newest.irisMm, scaleError: newest.scaleError, calibratedAt: newest.takenAt}
    : null;
}
