import sharp from 'sharp';
import {measurementValues} from '../../js/domain/optics/Measurement';
import {addYears, addDays, dayOf} from '../../js/domain/calendar/Days';
import {A4} from '../../js/domain/report/Paper';
import {readReportPhotos} from '../../js/domain/report/ReportPhotos';
import {drawFace} from '../../js/sample/DrawnFace';
import {renderJpeg} from '../face/render';
import {drawPrescription} from './drawPrescription';

function measure(face, now) {
  const {pupils, irisPx, focalPx} = face.truth;
  const capture = {rightPupil: pupils[0], leftPupil: pupils[1], irisPx, focalPx, gaze: 'far', yaw: 0, noseBridge: null};
  return {
    ...capture,
    ...measurementValues(capture, {calibration: null, readingDistanceMm: 400}),
    takenAt: now.toISOString(),
    photoUri: 'face.jpg',
    photoWidth: face.width,
    photoHeight: face.height,
    note: 'For everyday glasses. Measured by the window, in daylight.',
    manuallyAdjusted: false,
    sample: true,
  };
}

function prescribe(now) {
  const issueDate = addDays(dayOf(now), -45);
  return {
    kind: 'glasses',
    issueDate,
    expiryDate: addYears(issueDate, 2),
    frontPhotoUri: 'front.jpg',
    backPhotoUri: 'back.jpg',
    rightEye: {sph: -2.25, cyl: -0.5, axis: 90, add: 1.5},
    leftEye: {sph: -1.75, cyl: null, axis: null, add: 1.5},
    note: 'Progressive lenses with an anti-reflective coating.',
  };
}

/** A measurement of the drawn face, a prescription, and their JPEG `files` by name. `front` and `back` shape the sheets. */
export async function sampleRecords({now = new Date(), front, back} = {}) {
  const face = drawFace();
  const prescription = prescribe(now);
  const files = {
    'face.jpg': await renderJpeg(face),
    'front.jpg': await renderJpeg(drawPrescription('front', prescription, front)),
    'back.jpg': await renderJpeg(drawPrescription('back', prescription, back)),
  };
  return {profile: {name: 'Alex Sample'}, measurement: measure(face, now), prescription, files, now};
}

/** What the app's readPhotoDataUri does, for a JPEG in memory. */
async function toDataUri(file, {maxSide, crop}) {
  const picture = sharp(file);
  if (crop) {
    const {width, height} = await picture.metadata();
    picture.extract({
      left: Math.round(crop.x * width),
      top: Math.round(crop.y * height),
      width: Math.round(crop.width * width),
      height: Math.round(crop.height * height),
    });
  }
  const {data, info} = await picture
    .resize(maxSide, maxSide, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: 85})
    .toBuffer({resolveWithObject: true});
  return {uri: `data:image/jpeg;base64,${data.toString('base64')}`, width: info.width, height: info.height};
}

/** The input of buildReportHtml for such records. */
export async function toReport({files, ...records}, paper = A4) {
  const {photos} = await readReportPhotos(records, async (name, options) =>
    files[name] ? toDataUri(files[name], options) : null,
  );
  return {...records, photos, paper};
}
