import sharp from 'sharp';
import {measurementValues} from '../../js/domain/optics/MeasurementValues';
import {READING_DISTANCE_MM} from '../../js/domain/optics/Pd';
import {addYears, addDays, dayOf} from '../../js/domain/calendar/Days';
import {A4} from '../../js/domain/report/Paper';
import {readReportPhotos} from '../../js/domain/report/ReportPhotos';
import {drawFace} from '../../js/sample/DrawnFace';
import {makeEye, makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../test/records';
import {renderJpeg} from '../face/render';
import {drawPrescription} from './drawPrescription';

function measure(face, now) {
  const {pupils, irisPx, focalPx} = face.truth;
  const [rightPupil, leftPupil] = pupils;
  const noseBridge = {x: 0.51 * rightPupil.x + 0.49 * leftPupil.x, y: rightPupil.y};
  const capture = {rightPupil, leftPupil, noseBridge, irisPx, focalPx, gaze: 'far', yaw: 0};
  return makeMeasurement({
    ...capture,
    ...measurementValues(capture, {calibration: null, readingDistanceMm: READING_DISTANCE_MM.standard}),
    takenAt: now.toISOString(),
    photoUri: 'face.jpg',
    photoWidth: face.width,
    photoHeight: face.height,
    note: 'For everyday glasses. Measured by the window, in daylight.',
    sample: true,
  });
}

const ADDS = {add: 1.5, intermediateAdd: 0.75};
const GLASSES = {
  purpose: 'progressive',
  vertexMm: 12,
  rightEye: {sph: -2.25, cyl: -0.5, axis: 90, ...ADDS, horizontalPrism: 1.5, horizontalBase: 'in'},
  leftEye: {sph: -1.75, ...ADDS, verticalPrism: 0.5, verticalBase: 'up'},
  note: 'With an anti-reflective coating.',
  frame: {lensWidthMm: 51, bridgeMm: 18, armMm: 140, lensHeightMm: 38},
  fittingHeights: {source: 'measured', rightMm: 21.4, leftMm: 22.1, errorMm: 2.2, frameSize: '51-18'},
};

const LENS = {brand: 'Example Monthly Toric Multifocal', baseCurve: 8.6, diameter: 14.5};
export const CONTACTS = {
  kind: 'contacts',
  purpose: null,
  vertexMm: null,
  rightEye: makeEye({sph: -2.25, cyl: -0.75, axis: 90, add: 1.5, addDesign: 'D', ...LENS}),
  leftEye: makeEye({sph: -1.75, addLevel: 'HIGH', addDesign: 'N', ...LENS}),
  note: 'Replace every month.',
};

function prescribe(today, values) {
  const issueDate = addDays(today, -45);
  return makePrescription({
    prescriber: 'Example Eye Care',
    issueDate,
    expiryDate: addYears(issueDate, 2),
    frontPhotoUri: 'front.jpg',
    backPhotoUri: 'back.jpg',
    ...values,
  });
}

/**
 * A scan of the drawn face, a prescription, and their JPEG `files` by name. `front` and `back` shape the sheets.
 * With `typed` the PD is an optician's, and with `contacts` there is none.
 */
export async function sampleRecords({now = new Date(), front, back, typed, contacts} = {}) {
  const face = drawFace();
  const today = dayOf(now);
  const prescription = prescribe(today, contacts ? CONTACTS : GLASSES);
  const pd = typed ? makeTypedPd({measuredOn: prescription.issueDate}) : measure(face, now);
  const files = {
    'face.jpg': await renderJpeg(face),
    'front.jpg': await renderJpeg(drawPrescription('front', prescription, front)),
    'back.jpg': await renderJpeg(drawPrescription('back', prescription, back)),
  };
  return {
    profile: makeProfile({fullName: 'Alex Sample', birthDate: '1974-05-23'}),
    measurement: contacts ? null : pd,
    prescription,
    files,
    today,
    readingDistanceMm: READING_DISTANCE_MM.standard,
  };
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
