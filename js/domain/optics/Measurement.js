import {monocularPds} from './Monocular';
import {AVERAGE_IRIS_MM, cameraDistanceMm, farPdOf, isPlausiblePd, nearPdMm, roundToTenth} from './Pd';

/**
 * The values stored for a capture, or null when its PD is out of range. A capture whose gaze is 'unsure' is read as
 * 'far', so ask the user first. Near PD follows from the rounded far PD, so that the two agree on paper.
 */
export function measurementValues(capture, {calibration, readingDistanceMm}) {
  const irisMm = calibration?.irisMm ?? AVERAGE_IRIS_MM;
  const farPdMm = roundToTenth(farPdOf(capture, irisMm));
  if (!isPlausiblePd(farPdMm)) {
    return null;
  }
  return {
    farPdMm,
    nearPdMm: roundToTenth(nearPdMm(farPdMm, readingDistanceMm)),
    readingDistanceMm,
    distanceMm: Math.round(cameraDistanceMm(capture.focalPx, capture.irisPx, irisMm)),
    irisMm,
    scaleMethod: calibration?.method ?? 'average',
    ...monocularPds(capture, farPdMm),
  };
}
