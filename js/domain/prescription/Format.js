import {EYE_FIELDS, EYES, FIELDS, fieldsOf, KINDS, PAPER_FIELDS} from './FieldTable';

const MINUS = '\u2212';

const isBlank = (value) => value === null || value === undefined;
const joined = (parts, between = ' ') => parts.filter(Boolean).join(between);

/** A lens power with its sign and two decimals, or '' for a blank one. Zero is a value, not a blank. */
export const formatPower = (power) => (isBlank(power) ? '' : `${power < 0 ? MINUS : '+'}${Math.abs(power).toFixed(2)}`);

const formatPrism = (prism) => `${prism.toFixed(2)}Δ`;
// As on a lens box: 8.6 and 14.0, and a second decimal only for a rigid lens's 7.85.
const formatLength = (mm) => mm.toFixed(2).replace(/0$/, '');

const FORMATS = {power: formatPower, axis: (axis) => `${axis}°`, prism: formatPrism, length: formatLength};

/** One field's value without its marks, or '' for a blank one. Lengths are in millimetres and carry no unit. */
export const formatValue = (field, value) => (isBlank(value) ? '' : (FORMATS[FIELDS[field].type] ?? String)(value));

export {EYES};
export const COLUMNS = Object.keys(EYE_FIELDS).filter((field) => EYE_FIELDS[field].column);

/** By kind, what an eye can hold beyond the four columns. */
export const EXTRA_FIELDS = Object.fromEntries(
  KINDS.map((kind) => [kind, fieldsOf(EYE_FIELDS, kind).filter((field) => !COLUMNS.includes(field))]),
);

/** For each prism, the stored field that holds its base. */
export const BASE_OF = Object.fromEntries(
  Object.entries(EYE_FIELDS)
    .filter(([, {type}]) => type === 'prism')
    .map(([field, {marks}]) => [field, Object.keys(marks)[0]]),
);

/** An add with the level and the design letter that a contact lens can have: "+2.00", "+2.00 D", "HIGH N". */
export const formatAdd = ({add, addLevel, addDesign}) => joined([addLevel ?? formatPower(add), addDesign]);

/** One field of an eye as it is shown and printed, or ''. `t` translates a prism's base and "Balance". */
export function formatEyeValue(t, eye, field) {
  if (field === 'add') {
    return formatAdd(eye);
  }
  const number = formatValue(field, eye[field]);
  if (field === 'sph' && eye.balance) {
    return joined([number, t('prescription.balance')]);
  }
  const base = number && eye[BASE_OF[field]];
  return joined([number, base && t(`prescription.base.${base}`)]);
}

const holds = (eye, field) => formatEyeValue(String, eye, field) !== '';

/** The fields that either eye has a value for, in order. */
export const filledFields = (prescription) =>
  fieldsOf(EYE_FIELDS, prescription.kind).filter((field) => EYES.some((eye) => holds(prescription[eye], field)));

export const hasEyeValues = (prescription) => filledFields(prescription).length > 0;

const keyOf = (kind, field) => (kind === 'contacts' && field === 'sph' ? 'power' : field);

/** A field's full name, such as "Sphere" or "Base curve". A contact lens's sphere is its "Power". */
export const fieldName = (t, kind, field) => t(FIELDS[field].label ?? `prescription.columnName.${keyOf(kind, field)}`);

/** A table's heading for a field: the short form for the four columns, and the full name for the rest. */
export const columnName = (t, kind, field) =>
  COLUMNS.includes(field) ? t(`prescription.column.${keyOf(kind, field)}`) : fieldName(t, kind, field);

/** An eye's powers and prism on one line, such as "−2.00 −0.50 × 180° Add +2.00", or ''. Lay it out left to right. */
export function summariseEye(t, eye) {
  const [sph, cyl, axis, add] = COLUMNS.map((field) => formatEyeValue(t, eye, field));
  const named = (field, text) => text && `${t(`prescription.column.${field}`)} ${text}`;
  // A prism wraps as a whole, with its base.
  const prisms = Object.keys(BASE_OF).map((field) => formatEyeValue(t, eye, field).replace(/ /g, '\u00a0'));
  return joined([sph, joined([sph ? cyl : named('cyl', cyl), axis], ' × '), named('add', add), ...prisms]);
}

/** What the prescription is for: "Reading glasses", or "Glasses" or "Contacts" when no purpose is stored. */
export const titleOf = (t, {kind, purpose}) =>
  t(purpose ? `prescription.purposes.${purpose}` : `prescription.kind.${kind}`);

/** What a paper says beside its eyes, as `{field, label, text}`. The purpose is left to `titleOf`. */
export const paperFacts = (prescription, {t, format}) =>
  Object.keys(PAPER_FIELDS)
    .filter((field) => field !== 'purpose' && !isBlank(prescription[field]))
    .map((field) => ({
      field,
      label: fieldName(t, prescription.kind, field),
      text: FIELDS[field].type === 'length' ? format.mm(prescription[field]) : formatValue(field, prescription[field]),
    }));
