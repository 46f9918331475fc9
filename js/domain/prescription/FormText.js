import {blankOf, EYE_FIELDS, FIELDS, fieldsOf} from './FieldTable';
import {BASE_OF, formatAdd, formatValue} from './Format';
import {parseValue} from './Parse';

export const BALANCE_TEXT = 'BAL';

export const isNumeric = (field) => !['text', 'choice'].includes(FIELDS[field].type);

/** A prism as opticians shorten it in any language: "1.50Δ BI" is base in. */
export const prismText = (field, amount, base) => `${formatValue(field, amount)} B${base[0].toUpperCase()}`;

/** The text of one cell of the form, from an eye's or a paper's stored `values`. `readCell` reads it back. */
export function cellText(values, field) {
  if (field === 'sph' && values.balance) {
    return BALANCE_TEXT;
  }
  if (values[field] && values[BASE_OF[field]]) {
    return prismText(field, values[field], values[BASE_OF[field]]);
  }
  return field === 'add' ? formatAdd(values) : formatValue(field, values[field]);
}

/** The stored fields that one cell's text sets, or null when it cannot be read. */
export function readCell(field, text, kind) {
  if (!isNumeric(field)) {
    return {[field]: text.trim() || null};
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

/** A table's cells for both kinds, so that a change of kind and back loses nothing. */
export const toCells = (table, values = {}) =>
  Object.fromEntries(Object.keys(table).map((field) => [field, cellText(values, field)]));

/** A table's stored fields from its cells. Those of the other kind are blank. */
export const fromCells = (table, texts, kind) =>
  Object.assign(blankOf(table), ...fieldsOf(table, kind).map((field) => readCell(field, texts[field], kind)));

export function eyeFromCells(texts, kind) {
  const eye = fromCells(EYE_FIELDS, texts, kind);
  // Machines print an axis beside a cylinder of 0.00, where it means nothing.
  return eye.cyl ? eye : {...eye, axis: null};
}
