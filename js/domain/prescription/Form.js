import {isDay} from '../calendar/Days';
import {COLUMNS, EYES, formatValue} from './Format';
import {parseValue} from './Parse';

export const KINDS = ['glasses', 'contacts'];

const byColumn = (valueOf) => Object.fromEntries(COLUMNS.map((column) => [column, valueOf(column)]));

const eyeToText = (eye) => byColumn((column) => formatValue(column, eye?.[column]));

const eyeFromText = (eye) => byColumn((column) => parseValue(column, eye[column]).value);

const savedPhoto = (name) => (name ? {name} : null);

/**
 * What the editor shows for a saved prescription, or for `{profileId}` alone. Values and dates are text. A photo is
 * `{name}` once it is saved and `{uri}` while it is temporary.
 */
export const toForm = (prescription) => ({
  profileId: prescription.profileId,
  kind: prescription.kind ?? KINDS[0],
  issueDate: prescription.issueDate ?? '',
  expiryDate: prescription.expiryDate ?? '',
  front: savedPhoto(prescription.frontPhotoUri),
  back: savedPhoto(prescription.backPhotoUri),
  rightEye: eyeToText(prescription.rightEye),
  leftEye: eyeToText(prescription.leftEye),
  note: prescription.note ?? '',
});

/** A year typed as "27" reaches us as the year 0027. */
export const isPlausibleDay = (text) => isDay(text) && text >= '1900' && text < '2200';

function expiryProblem({issueDate, expiryDate}) {
  if (!expiryDate) {
    return 'expiryRequired';
  }
  if (!isPlausibleDay(expiryDate)) {
    return 'date';
  }
  return isPlausibleDay(issueDate) && expiryDate <= issueDate ? 'expiryOrder' : undefined;
}

function valueProblem(eye, column) {
  const {value, error} = parseValue(column, eye[column]);
  const needsAxis = column === 'axis' && value === null && parseValue('cyl', eye.cyl).value;
  return needsAxis ? 'axisRequired' : error;
}

/** @returns {Object<string, string>} the problem of each field that has one, by its path, such as 'rightEye.axis' */
export function problemsOf(form) {
  const problems = [
    ['front', !form.front && 'frontRequired'],
    ['issueDate', form.issueDate && !isPlausibleDay(form.issueDate) && 'date'],
    ['expiryDate', expiryProblem(form)],
    ...EYES.flatMap((eye) => COLUMNS.map((column) => [`${eye}.${column}`, valueProblem(form[eye], column)])),
  ];
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** The record's fields, and its changed photos, of a form that has no problems. */
export const fromForm = (form) => ({
  fields: {
    profileId: form.profileId,
    kind: form.kind,
    issueDate: form.issueDate || null,
    expiryDate: form.expiryDate,
    rightEye: eyeFromText(form.rightEye),
    leftEye: eyeFromText(form.leftEye),
    note: form.note.trim(),
  },
  photos: {front: form.front.uri, back: form.back && form.back.uri},
});
