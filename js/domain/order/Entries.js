// An entry is one box of a shop's form: {id, label, text to show, copy for the clipboard}. A blank one has no text.
import {columnName, EYES, filledFields, formatEyeValue, formatValue} from '../prescription/Format';

/** Shops' forms refuse a typographic minus. */
export const withPlainMinus = (text) => text.replace(/\u2212/g, '-');

const capitalised = (word) => word[0].toUpperCase() + word.slice(1);

/** Each eye as {eye, name, entries}, right first, with every field that either eye has. Ids run `rightSph`… */
export function eyeEntries(lenses, t) {
  const fields = filledFields(lenses);
  return EYES.map((eye) => ({
    eye,
    name: t(`prescription.eye.${eye}`),
    entries: fields.map((field) => {
      const value = lenses[eye][field];
      const text = formatEyeValue(t, lenses[eye], field);
      const copy = typeof value === 'number' ? formatValue(field, value).replace(/[°Δ]/, '') : text;
      const id = eye.replace('Eye', capitalised(field));
      return {id, field, label: columnName(t, lenses.kind, field), text, copy: withPlainMinus(copy)};
    }),
  }));
}

/** The PDs to order with. Reading glasses get only the near ones, so that the far PD cannot be copied by mistake. */
export function pdEntries({pds: {far, near}, lenses}, {t, mm}) {
  const nearPd = ['nearPd', t('pd.near'), near.both];
  const rows =
    lenses?.purpose === 'reading'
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
