import {dayProblem} from '../calendar/DayProblem';
import {addYears} from '../calendar/Days';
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
  // Set by "+1 year" and "+2 years", and by pasted text.
  termYears: null,
  pd: null,
  keepsPd: true,
  // What was saved is not questioned again.
  confirmed: [
    confirmation('issueDate', prescription.issueDate),
    ...EYES.flatMap((eye) =>
      Object.entries(prescription[eye] ?? {}).map(([field, value]) => confirmation(`${eye}.${field}`, value)),
    ),
  ],
});

/** The left eye with the right eye's values. It keeps its own prisms, which seldom point the same way in both eyes. */
export const copiedToLeft = ({rightEye, leftEye}) => ({
  ...rightEye,
  ...Object.fromEntries(Object.keys(BASE_OF).map((prism) => [prism, leftEye[prism]])),
});

/** The expiry that a term of years comes to, or '' while there is no issue date to count from. */
export const expiryOfTerm = ({issueDate, termYears}) => (dayProblem(issueDate) ? '' : addYears(issueDate, termYears));

/** The fields that hold a value which the form's kind has no place for, until the user has agreed to lose them. */
export function unconfirmedDrops(form) {
  const droppedOf = (table, holders) =>
    Object.keys(table).filter(
      (field) => !fieldsOf(table, form.kind).includes(field) && holders.some((one) => one[field].trim()),
    );
  const dropped = [...droppedOf(EYE_FIELDS, [form.rightEye, form.leftEye]), ...droppedOf(PAPER_FIELDS, [form])];
  return form.confirmed.includes(confirmation('kind', dropped)) ? [] : dropped;
}

function issueProblem({issueDate, termYears, pd, keepsPd, confirmed}, {today, birthDate}) {
  const pdNeedsIssue = pd && keepsPd && 'pdNeedsIssue';
  if (!issueDate) {
    return termYears ? 'termNeedsIssue' : pdNeedsIssue;
  }
  const future = confirmed.includes(confirmation('issueDate', issueDate)) ? pdNeedsIssue : 'future';
  return dayProblem(issueDate, birthDate) ?? (issueDate > today && future);
}

function expiryProblem({issueDate, expiryDate, termYears}, {birthDate}) {
  if (!expiryDate) {
    // A term waits for the issue date, which has the message.
    return !termYears && 'expiryRequired';
  }
  return dayProblem(expiryDate, birthDate) ?? (!dayProblem(issueDate) && expiryDate <= issueDate && 'expiryOrder');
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

/**
 * @param {{today: string, birthDate?: string}} days
 * @returns {Object<string, string>} the problem of each field that has one, by its path, such as 'rightEye.axis'
 */
export function problemsOf(form, days) {
  const numbersOf = (table) => fieldsOf(table, form.kind).filter(isNumeric);
  const problems = [
    ['front', !form.front && 'frontRequired'],
    ['kind', unconfirmedDrops(form).length > 0 && 'dropsValues'],
    ['issueDate', issueProblem(form, days)],
    ['expiryDate', expiryProblem(form, days)],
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
