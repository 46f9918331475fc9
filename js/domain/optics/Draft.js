import {measurementValues} from './Measurement';

/**
 * The measurement that a capture gives with the user's corrections and choices, less its id and note.
 * It is null while the gaze is unknown, and when the PD is out of range.
 */
export function draftMeasurement({photo, ...scanned}, {edits, gaze, profile, readingDistanceMm}) {
  const corrected = {...scanned, ...edits, gaze};
  // The drawn face does not have this person's iris.
  const calibration = scanned.sample ? null : profile.calibration;
  const crossed = corrected.rightPupil.x >= corrected.leftPupil.x;
  const values = gaze === 'unsure' || crossed ? null : measurementValues(corrected, {calibration, readingDistanceMm});
  return (
    values && {
      ...corrected,
      ...values,
      profileId: profile.id,
      photoWidth: photo.width,
      photoHeight: photo.height,
      manuallyAdjusted: Object.keys(edits).length > 0,
    }
  );
}
