// What the editor does with the result of `readPrescription`.
import {checkKnownPd} from '../optics/KnownPd';
import {EYE_FIELDS, EYES, fieldsOf, PAPER_FIELDS} from './FieldTable';
import {toCells} from './FormText';

const PD_FIELDS = ['farPdMm', 'nearPdMm', 'rightPdMm', 'leftPdMm'];

/** The eyes that the text has values for. */
export const eyesIn = (pasted) => EYES.filter((eye) => pasted.sources[eye]);

/** The fields of one eye that the text gives. A sphere with no cylinder says that there is none. */
export function givenFields(pasted, eye) {
  const cells = toCells(EYE_FIELDS, pasted[eye]);
  return fieldsOf(EYE_FIELDS, pasted.kind).filter((field) => cells[field] || ['cyl', 'axis'].includes(field));
}

/** The `[path, value]` of each field of the form that the text gives. The rest stay as they are. */
export function pastedFields(pasted) {
  const {kind, issueDate, expiryDate} = pasted;
  const pd = pasted.farPdMm && Object.fromEntries(PD_FIELDS.map((field) => [field, pasted[field]]));
  const ofPaper = Object.entries({kind, ...toCells(PAPER_FIELDS, pasted), issueDate, expiryDate, pd});
  const ofEye = (eye) =>
    givenFields(pasted, eye).map((field) => [`${eye}.${field}`, toCells(EYE_FIELDS, pasted[eye])[field]]);
  return [...ofPaper.filter(([, value]) => value), ...eyesIn(pasted).flatMap(ofEye)];
}

/**
 * The optician's PD that a valid form adds to `measurements`, dated as its paper is. Null if it has none to keep, or if
 * that PD of that day is there already.
 */
export function pdToAdd({pd, keepsPd, profileId, issueDate}, measurements) {
  if (!pd || !keepsPd || checkKnownPd(pd).error) {
    return null;
  }
  const typed = {...pd, profileId, measuredOn: issueDate};
  const isSaved = measurements.some((one) => Object.entries(typed).every(([field, value]) => one[field] === value));
  return isSaved ? null : typed;
}
