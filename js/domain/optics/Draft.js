import {areMarkersUsable} from './MarkerEdits';
import {measurementValues} from './Measurement';

/**
 * The measurement that a capture gives with the user's corrections and choices, less its id and note.
 * It is null while the gaze is unknown or a marker is unplaced or astray, and when the PD is out of range.
 */
export function draftMeasurement({photo, ...scanned}, {edits, gaze, profile, readingDistanceMm}) {
  if (gaze === 'unsure' || !areMarkersUsable(scanned, edits)) {
    return null;
  }
  const corrected = {...scanned, ...edits, gaze};
  // The drawn face does not have this person's iris.
  const calibration = scanned.sample ? null : profile.calibration;
  const values = measurementValues(corrected, {calibration, readingDistanceMm});
  return (
    values && {
      ...corrected,
      ...values,
      profileId: profile.id,
      photoWidth: photo.width,
      photoHeight: photo.height,
      gazeAnswered: gaze !== scanned.gaze,
      manuallyAdjusted: Object.keys(edits).length > 0,
    }
  );
}
