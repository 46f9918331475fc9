import {irisFromKnownPd} from './Calibration';
import {hasStrayPupil, unplacedMarkers} from './MarkerEdits';
import {measurementValues} from './MeasurementValues';

// A draft is what a capture gives with the user's `choices`: {edits, gaze, profile, readingDistanceMm, knownPd,
// saidNoGlasses}. It is {measurement}, less its id and note, and may have a `calibration` to store with it, a `crop` of
// the photo, and the cause that `widenedBy` its error. Or else it is {refused}, with the `marker` to place next, if any.

function refusalOf(capture, {edits, gaze}) {
  const [marker] = unplacedMarkers(capture, edits);
  if (hasStrayPupil(capture, edits)) {
    return {refused: 'strayMarker'};
  }
  if (marker) {
    return {refused: 'unplaced', marker};
  }
  return gaze === 'unsure' ? {refused: 'gazeUnsure'} : null;
}

/** The capture with the user's corrections and answer. */
const correctedOf = (capture, {edits, gaze}) => ({...capture, ...edits, gaze, gazeAnswered: gaze !== capture.gaze});

/** The draft of some `markers` on a `photo`, read with a calibration, or with null for an average iris. */
export function draftOnScale({photo, ...markers}, calibration, {edits, profile, readingDistanceMm}) {
  const values = measurementValues(markers, {calibration, readingDistanceMm});
  if (!values) {
    return {refused: 'outOfRange'};
  }
  return {
    measurement: {
      ...markers,
      ...values,
      profileId: profile.id,
      photoWidth: photo.width,
      photoHeight: photo.height,
      manuallyAdjusted: Object.keys(edits).length > 0,
    },
  };
}

export function draftQuickScan(capture, choices) {
  // The drawn face does not have this person's iris.
  const calibration = capture.sample ? null : choices.profile.calibration;
  return refusalOf(capture, choices) ?? draftOnScale(correctedOf(capture, choices), calibration, choices);
}

/** The known PD is the chosen person's own. For someone who has none, the capture is a quick scan. */
export function draftKnownPdScan(capture, choices) {
  if (!choices.knownPd || refusalOf(capture, choices)) {
    return draftQuickScan(capture, choices);
  }
  const scan = {...correctedOf(capture, choices), totalFrom: 'knownPd'};
  const {refused, ...scale} = irisFromKnownPd(scan, choices.knownPd.farPdMm, choices.knownPd.growthMm);
  if (refused) {
    return {refused: 'knownPdMisfit'};
  }
  const calibration = {...scale, method: 'knownPd', calibratedAt: capture.takenAt};
  return {...draftOnScale(scan, calibration, choices), calibration, widenedBy: scan.gazeAnswered ? 'answer' : null};
}
