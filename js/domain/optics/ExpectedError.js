import {isTypedPd} from './CurrentPd';
import {PUPIL_AHEAD_MM} from './Pd';
import {AVERAGE_SCALE, hasStrayScale, scaleErrorOf, scaleOfScan} from './ScaleMethods';
import {scanErrorShare} from './ScanError';

/** An optician's instrument repeats to about 0.75 mm, and the paper rounds to a half. */
const OPTICIAN_ERROR_MM = 1;
/** One standard deviation, as a share of the conversion for eyes that stayed on the phone. */
const CONVERSION_ERROR = 0.15;
/** The standard deviations that hold 95% of results. */
const COVERAGE = 1.96;

/**
 * The ± that holds 95% of the time, rounded up to half a millimetre, for a scan or a typed PD.
 *
 * `profile` is the record's owner. A calibration that is not theirs proves nothing, so the error is then that of the
 * scale which they do have, plus the distance between the two scales.
 */
export function expectedErrorMm(measurement, profile) {
  if (isTypedPd(measurement)) {
    return OPTICIAN_ERROR_MM;
  }
  const {farPdMm, irisMm, gaze, distanceMm} = measurement;
  const isStray = profile && hasStrayScale(measurement, profile);
  const scale = isStray ? (profile.calibration ?? AVERAGE_SCALE) : scaleOfScan(measurement);
  const offset = isStray ? Math.abs(1 - scale.irisMm / irisMm) : 0;
  const conversion = gaze === 'phone' && distanceMm > 0 ? PUPIL_AHEAD_MM / distanceMm : 0;
  const spread = Math.hypot(scaleErrorOf(scale), scanErrorShare(measurement), CONVERSION_ERROR * conversion);
  return Math.ceil(2 * (COVERAGE * spread + offset) * farPdMm) / 2;
}
