import {isTypedPd} from './CurrentPd';
import {measurementValues} from './Measurement';
import {scaleOfScan, usesScaleOf} from './ScaleMethods';

/**
 * A stored PD worked out again from its markers, or null when the result is out of range. With a `profile` it becomes
 * that person's, on the scale that they have now; with a `gaze` it is read for that gaze. A typed PD only changes owner.
 */
export function recomputed(measurement, {profile, gaze = measurement.gaze}) {
  const moved = {...measurement, profileId: profile?.id ?? measurement.profileId};
  if (isTypedPd(measurement)) {
    return moved;
  }
  // The drawn face does not have this person's iris.
  const keepsScale = !profile || measurement.sample || usesScaleOf(measurement, profile);
  if (keepsScale && gaze === measurement.gaze) {
    return moved;
  }
  const calibration = keepsScale ? scaleOfScan(measurement) : profile.calibration;
  const values = measurementValues({...moved, gaze}, {calibration, readingDistanceMm: measurement.readingDistanceMm});
  return values && {...moved, gaze, ...values};
}
