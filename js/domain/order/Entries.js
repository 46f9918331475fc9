// An entry is one box of a shop's form: {id, label, text to show, copy for the clipboard}. A blank one has no text.
import {
  columnName,
  COLUMNS,
  EXTRA_FIELDS,
  EYES,
  filledFields,
  formatEyeValue,
  formatValue,
} from '../prescription/Format';

/** Shops' forms refuse a typographic minus. */
export const withPlainMinus = (text) => text.replace(/\u2212/g, '-');

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

function entryOf(lenses, eye, field, t) {
  const value = lenses[eye][field];
  const text = formatEyeValue(t, lenses[eye], field);
  // A contact lens's add is copied with its design letter.
  const copy = typeof value === 'number' && field !== 'add' ? formatValue(field, value).replace(/[°Δ]/, '') : text;
  const id = eye.replace('Eye', capitalised(field));
  return {id, label: columnName(t, lenses.kind, field), text, copy: withPlainMinus(copy)};
}

/**
 * Each eye as {eye, name, columns, extras}, right first, with ids such as `rightSph`. The `columns` are those of
 * sphere, cylinder, axis and add that either eye has, and the `extras` are whatever else this eye has.
 */
export function eyeEntries(lenses, t) {
  const columns = filledFields(lenses).filter((field) => COLUMNS.includes(field));
  return EYES.map((eye) => ({
    eye,
    name: t(`prescription.eye.${eye}`),
    columns: columns.map((field) => entryOf(lenses, eye, field, t)),
    extras: EXTRA_FIELDS[lenses.kind].map((field) => entryOf(lenses, eye, field, t)).filter(({text}) => text),
  }));
}

/** The PDs to order with. Glasses for near work get only the near ones, so that the far PD is not copied by mistake. */
export function pdEntries({pds: {far, near, readingDistanceMm}, usesNearPd}, {t, mm}) {
  const nearLabel = readingDistanceMm ? t('pd.nearAt', {distance: mm(readingDistanceMm, 0)}) : t('pd.near');
  const nearPd = ['nearPd', nearLabel, near.both];
  const rows = usesNearPd
    ? [nearPd, ['rightNearPd', t('order.rightNear'), near.right], ['leftNearPd', t('order.leftNear'), near.left]]
    : [
        ['farPd', t('pd.far'), far.both],
        ['rightPd', t('pd.right'), far.right],
        ['leftPd', t('pd.left'), far.left],
        nearPd,
      ];
  return rows
    .filter(([, , value]) => value !== null)
    .map(([id, label, value]) => ({id, label, text: mm(value), copy: String(value)}));
}
