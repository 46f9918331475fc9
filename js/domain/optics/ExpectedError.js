import {AVERAGE_IRIS_MM, PUPIL_AHEAD_MM} from './Pd';

// Standard deviations, as shares of the PD. docs/calibration.md gives the ground for each.
const SCALE_ERROR = {average: 0.42 / AVERAGE_IRIS_MM, card: 0.01, knownPd: 0.009};
const SCAN_ERROR = 0.005;
/** As a share of the conversion for eyes that stayed on the phone. */
const CONVERSION_ERROR = 0.15;

const NINETEEN_IN_TWENTY = 1.96;

/** The ± that holds for about 19 people in 20, rounded up to half a millimetre. */
export function expectedErrorMm({farPdMm, scaleMethod, gaze, distanceMm}) {
  const conversion = gaze === 'phone' && distanceMm > 0 ? PUPIL_AHEAD_MM / distanceMm : 0;
  const share = Math.hypot(SCALE_ERROR[scaleMethod] ?? SCALE_ERROR.average, SCAN_ERROR, CONVERSION_ERROR * conversion);
  return Math.ceil(2 * NINETEEN_IN_TWENTY * share * farPdMm) / 2;
}
