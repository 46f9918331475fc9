import {farPdOf} from './Pd';
import {SCALE_METHODS} from './ScaleMethods';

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

/** The calibration from an ordinary capture of someone whose PD is known. It is also refused as 'gazeUnsure'. */
export function irisFromKnownPd(capture, farPdMm) {
  return capture.gaze === 'unsure'
    ? {refused: 'gazeUnsure'}
    : calibrationOf(irisThatReads(capture, farPdMm), SCALE_METHODS.knownPd.error);
}
