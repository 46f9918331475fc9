import {isDay} from '../calendar/Days';
import {EYE_FIELDS, EYES, fieldsOf, KINDS, PAPER_FIELDS} from './FieldTable';
import {BASE_OF} from './Format';
import {eyeFromCells, fromCells, isNumeric, toCells} from './FormText';
import {parseValue} from './Parse';

const savedPhoto = (name) => (name ? {name} : null);

/** How the form's `confirmed` list records that an unusual value is meant. */
export const confirmation = (path, value) => `${path} ${value}`;

/**
 * What the editor shows for a saved prescription, or for `{profileId}` alone. Values and dates are text. A photo is
 * `{name}` once it is saved and `{uri}` while it is temporary.
 */
export const toForm = (prescription) => ({
  profileId: prescription.profileId,
  kind: prescription.kind ?? KINDS[0],
  ...toCells(PAPER_FIELDS, prescription),
  issueDate: prescription.issueDate ?? '',
  expiryDate: prescription.expiryDate ?? '',
  front: savedPhoto(prescription.frontPhotoUri),
  back: savedPhoto(prescription.backPhotoUri),
  rightEye: toCells(EYE_FIELDS, prescription.rightEye),
  leftEye: toCells(EYE_FIELDS, prescription.leftEye),
  note: prescription.note ?? '',
  // What was saved is not questioned again.
  confirmed: [
    confirmation('issueDate', prescription.issueDate),
    ...EYES.flatMap((eye) =>
      Object.entries(prescription[eye] ?? {}).map(([field, value]) => confirmation(`${eye}.${field}`, value)),
    ),
  ],
});

/** The eyes that pasted text has values for. */
export const eyesIn = (pasted) => EYES.filter((eye) => Object.values(toCells(EYE_FIELDS, pasted[eye])).some(Boolean));

/** The fields of the form that `readPrescription` has found. The rest, and an eye that it lacks, stay as they are. */
export function pastedFields(pasted) {
  const form = toForm(pasted);
  const found = ['kind', 'purpose', 'prescriber', 'vertexMm', 'issueDate', 'expiryDate'].filter((name) => form[name]);
  return [...found, ...eyesIn(pasted)].map((name) => [name, form[name]]);
}

/** The left eye with the right eye's values. It keeps its own prisms, which seldom point the same way in both eyes. */
export const copiedToLeft = ({rightEye, leftEye}) => ({
  ...rightEye,
  ...Object.fromEntries(Object.keys(BASE_OF).map((prism) => [prism, leftEye[prism]])),
});

/** A year typed as "27" reaches us as the year 0027. */
export const isPlausibleDay = (text) => isDay(text) && text >= '1900' && text < '2200';

function issueProblem({issueDate, confirmed}, today) {
  if (issueDate && !isPlausibleDay(issueDate)) {
    return 'date';
  }
  return issueDate > today && !confirmed.includes(confirmation('issueDate', issueDate)) && 'future';
}

function expiryProblem({issueDate, expiryDate}) {
  if (!expiryDate) {
    return 'expiryRequired';
  }
  if (!isPlausibleDay(expiryDate)) {
    return 'date';
  }
  return isPlausibleDay(issueDate) && expiryDate <= issueDate && 'expiryOrder';
}

function valueProblem(form, eye, field) {
  const {value, error, unusual} = parseValue(field, form[eye][field], form.kind);
  if (unusual && !form.confirmed.includes(confirmation(`${eye}.${field}`, value))) {
    return 'meant';
  }
  if (field !== 'axis' || error) {
    return error;
  }
  if (value === null) {
    return parseValue('cyl', form[eye].cyl).value && 'axisRequired';
  }
  // A cylinder of "0.00" or "DS" says that there is none. An empty one may have been forgotten.
  return !/[\p{L}\p{N}]/u.test(form[eye].cyl) && 'cylRequired';
}

/** @returns {Object<string, string>} the problem of each field that has one, by its path, such as 'rightEye.axis' */
export function problemsOf(form, today) {
  const numbersOf = (table) => fieldsOf(table, form.kind).filter(isNumeric);
  const problems = [
    ['front', !form.front && 'frontRequired'],
    ['issueDate', issueProblem(form, today)],
    ['expiryDate', expiryProblem(form)],
    ...numbersOf(PAPER_FIELDS).map((field) => [field, parseValue(field, form[field]).error]),
    ...EYES.flatMap((eye) => numbersOf(EYE_FIELDS).map((field) => [`${eye}.${field}`, valueProblem(form, eye, field)])),
  ];
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** The record's fields, and its changed photos, of a form that has no problems. `base` is the record it opened on. */
export const fromForm = (form, base) => ({
  fields: {
    profileId: form.profileId,
    kind: form.kind,
    ...fromCells(PAPER_FIELDS, form, form.kind),
    issueDate: form.issueDate || null,
    expiryDate: form.expiryDate,
    rightEye: eyeFromCells(form.rightEye, form.kind),
    leftEye: eyeFromCells(form.leftEye, form.kind),
    note: form.note.trim(),
  },
  photos: {front: form.front.uri, back: base?.backPhotoUri && !form.back ? null : form.back?.uri},
});
