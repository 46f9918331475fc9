import {monocularPds} from './Monocular';
import {cameraDistanceMm, farPdOf, isPlausiblePd, nearPdMm, roundToTenth} from './Pd';
import {AVERAGE_SCALE} from './ScaleMethods';

/**
 * The values stored for a capture, or null when its PD is out of range. A capture whose gaze is 'unsure' is read as
 * 'far', so ask the user first. Near PD follows from the rounded far PD, so that the two agree on paper.
 */
export function measurementValues(capture, {calibration, readingDistanceMm}) {
  const {method, irisMm, scaleError = null} = calibration ?? AVERAGE_SCALE;
  const farPdMm = roundToTenth(farPdOf(capture, irisMm));
  if (!isPlausiblePd(farPdMm)) {
    return null;
  }
  return {
    farPdMm,
    nearPdMm: roundToTenth(nearPdMm(farPdMm, readingDistanceMm)),
    readingDistanceMm,
    distanceMm: capture.focalPx ? Math.round(cameraDistanceMm(capture.focalPx, capture.irisPx, irisMm)) : null,
    irisMm,
    scaleMethod: method,
    scaleError,
    ...monocularPds(capture, farPdMm),
  };
}
