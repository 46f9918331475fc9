import {eyeStripOf} from '../optics/EyeStrip';

/** Longest sides in pixels. 1800 keeps 6-point print on an A5 sheet at 18 pixels a line. */
const PRESCRIPTION_SIDE = 1800;
const EYE_STRIP_SIDE = 900;

function eyeStripCrop(measurement) {
  const {x, y, width, height} = eyeStripOf(measurement);
  const {photoWidth, photoHeight} = measurement;
  return {x: x / photoWidth, y: y / photoHeight, width: width / photoWidth, height: height / photoHeight};
}

/**
 * Gets a report's photos through `read(name, {maxSide, crop})`, one at a time to spare memory.
 * One that is gone or damaged is null, and sets `anyMissing`.
 */
export async function readReportPhotos({measurement, prescription}, read) {
  const wanted = [
    measurement?.photoUri && ['eyes', measurement.photoUri, {maxSide: EYE_STRIP_SIDE, crop: eyeStripCrop(measurement)}],
    prescription && ['front', prescription.frontPhotoUri, {maxSide: PRESCRIPTION_SIDE}],
    prescription?.backPhotoUri && ['back', prescription.backPhotoUri, {maxSide: PRESCRIPTION_SIDE}],
  ].filter(Boolean);
  const photos = {};
  for (const [key, name, options] of wanted) {
    photos[key] = await read(name, options).catch(() => null);
  }
  return {photos, anyMissing: Object.values(photos).includes(null)};
}
