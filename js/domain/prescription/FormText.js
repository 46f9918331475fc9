import {BLANK_EYE} from './Eye';
import {BASE_OF, COLUMNS, EXTRA_FIELDS, formatAdd, formatValue} from './Format';
import {parseValue} from './Parse';

export const BALANCE_TEXT = 'BAL';

/** The fields that the form shows for each eye. */
export const fieldsOf = (kind) => [...COLUMNS, ...EXTRA_FIELDS[kind]];

/** A prism as opticians shorten it in any language: "1.50Δ BI" is base in. */
export const prismText = (field, amount, base) => `${formatValue(field, amount)} B${base[0].toUpperCase()}`;

/** The text of one cell of the form, which `readCell` reads back. */
export function cellText(eye, field) {
  if (field === 'brand') {
    return eye.brand ?? '';
  }
  if (field === 'sph' && eye.balance) {
    return BALANCE_TEXT;
  }
  if (eye[field] && eye[BASE_OF[field]]) {
    return prismText(field, eye[field], eye[BASE_OF[field]]);
  }
  return field === 'add' ? formatAdd(eye) : formatValue(field, eye[field]);
}

/** The stored fields that one cell's text sets, or null when it cannot be read. */
export function readCell(field, text, kind) {
  if (field === 'brand') {
    return {brand: text.trim() || null};
  }
  const {value, error, base, balance, addLevel, addDesign} = parseValue(field, text, kind);
  const fields = Object.entries({[field]: value, [BASE_OF[field]]: base, balance, addLevel, addDesign});
  return error ? null : Object.fromEntries(fields.filter(([, one]) => one !== undefined));
}

/** Typed text in the form's own spelling. Text that is no value, such as "DS", stays as it is. */
export function textAsRead(field, text, kind) {
  const read = readCell(field, text, kind);
  return (read && cellText(read, field)) || text;
}

/** Every cell of both kinds, so that a change of kind and back loses nothing. */
export const eyeToText = (eye = BLANK_EYE) =>
  Object.fromEntries([...fieldsOf('glasses'), ...EXTRA_FIELDS.contacts].map((field) => [field, cellText(eye, field)]));

export function eyeFromText(texts, kind) {
  const eye = Object.assign({...BLANK_EYE}, ...fieldsOf(kind).map((field) => readCell(field, texts[field], kind)));
  // Machines print an axis beside a cylinder of 0.00, where it means nothing.
  return eye.cyl ? eye : {...eye, axis: null};
}
