export const AVERAGE_IRIS_MM = 11.7;
export const PD_RANGE_MM = {min: 45, max: 80};
/** Small children's PDs start lower than a scan may read. */
export const OPTICIAN_PD_RANGE_MM = {min: 40, max: 80};
export const MIN_NEAR_PD_MM = 35;
export const READING_DISTANCE_MM = {min: 300, max: 500, standard: 400};

/** How far the pupil lies ahead of the eye's centre of rotation. */
export const PUPIL_AHEAD_MM = 10.5;
/** From the spectacle lens back to the eye's centre of rotation. */
export const LENS_TO_ROTATION_MM = 27;

export const roundToTenth = (mm) => Math.round(mm * 10) / 10;

export function distanceBetween(a, b) {
  'worklet';
  return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The pupils' separation as seen, which is the far PD when the eyes look into the distance. */
export const seenPdMm = (pupilDistancePx, irisPx, irisMm = AVERAGE_IRIS_MM) => (pupilDistancePx * irisMm) / irisPx;

export const cameraDistanceMm = (focalPx, irisPx, irisMm = AVERAGE_IRIS_MM) => (focalPx * irisMm) / irisPx;

/** Turns the separation of eyes that look at the phone into that of eyes that look far. */
export const toFarGazeMm = (seenMm, distanceMm) =>
  seenMm * (1 + PUPIL_AHEAD_MM / distanceMm) * Math.hypot(1, seenMm / (2 * distanceMm));

export const nearPdMm = (farMm, readingDistanceMm) =>
  (farMm * readingDistanceMm) / (readingDistanceMm + LENS_TO_ROTATION_MM);

export const isPlausiblePd = (farMm) => farMm >= PD_RANGE_MM.min && farMm <= PD_RANGE_MM.max;

/** The unrounded far PD of a capture or a saved measurement. */
export function farPdOf({leftPupil, rightPupil, irisPx, gaze, focalPx}, irisMm = AVERAGE_IRIS_MM) {
  const seen = seenPdMm(distanceBetween(leftPupil, rightPupil), irisPx, irisMm);
  return gaze === 'phone' ? toFarGazeMm(seen, cameraDistanceMm(focalPx, irisPx, irisMm)) : seen;
}

/** What turning a gaze at the phone into a far gaze adds to a scan. */
export const gazeCorrectionMm = (scan) =>
  farPdOf({...scan, gaze: 'phone'}, scan.irisMm) - farPdOf({...scan, gaze: 'far'}, scan.irisMm);
