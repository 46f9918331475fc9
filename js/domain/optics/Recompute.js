import {measurementValues} from './MeasurementValues';
import {scaleOfScan, usesScaleOf} from './ScaleMethods';
import {isQuickScan, totalSourceOf} from './TotalSource';

/**
 * A stored PD worked out again from its markers, or null when the result is out of range. With a `profile` it becomes
 * that person's, on the scale that they have now; with a `gaze` it is read for that answer. A typed or a precise PD
 * only changes owner. A known-PD scan leaves the optician's total with its first owner, and becomes a quick scan.
 */
export function recomputed(measurement, {profile, gaze = measurement.gaze}) {
  const moved = {...measurement, profileId: profile?.id ?? measurement.profileId};
  if (totalSourceOf(measurement) === 'knownPd' && moved.profileId !== measurement.profileId) {
    return recomputed({...measurement, totalFrom: 'iris'}, {profile, gaze});
  }
  // The drawn face does not have this person's iris.
  const keepsScale = !profile || measurement.sample || usesScaleOf(measurement, profile);
  const isAnswer = gaze !== measurement.gaze;
  if (!isQuickScan(measurement) || (keepsScale && !isAnswer)) {
    return moved;
  }
  const calibration = keepsScale ? scaleOfScan(measurement) : profile.calibration;
  const values = measurementValues({...moved, gaze}, {calibration, readingDistanceMm: measurement.readingDistanceMm});
  return values && {...moved, ...(isAnswer && {gaze, gazeAnswered: true}), ...values};
}
