import {faultOf} from '../order/Order';
import {FIELDS} from '../prescription/FieldTable';
import {
  BASE_OF,
  columnName,
  COLUMNS,
  EYES,
  filledFields,
  formatEyeValue,
  formatValue,
  hasEyeValues,
  paperFacts,
  titleOf,
} from '../prescription/Format';
import {markup} from './Html';
import {band, BLANK_CELL, detail, fact, GAP, typedWords} from './Parts';

const isWords = (field) => FIELDS[field].type === 'text';

const paperDetail = ({field, label, text}) =>
  detail(label, isWords(field) ? typedWords(text) : markup`<span class="whole">${text}</span>`);

/** A figure, above any word that goes with it. */
function cell(eye, field, t) {
  const text = formatEyeValue(t, eye, field);
  if (!text) {
    return BLANK_CELL;
  }
  if (isWords(field) || (field === 'sph' && eye.balance)) {
    return markup`<td class="words ${field}"><b>${typedWords(text)}</b></td>`;
  }
  const base = eye[BASE_OF[field]];
  return markup`<td><b class="whole">${base ? formatValue(field, eye[field]) : text}</b>
${base && markup`<p>${typedWords(t(`prescription.base.${base}`))}</p>`}</td>`;
}

// Left to right in every language, so that a sign stays ahead of its number and sphere ahead of cylinder.
function powerTable(prescription, t) {
  const fields = [...new Set([...COLUMNS, ...filledFields(prescription)])];
  const headings = fields.map((field) => markup`<th>${typedWords(columnName(t, prescription.kind, field))}</th>`);
  const rows = EYES.map(
    (eye) => markup`<tr><th>${typedWords(t(`prescription.eye.${eye}`))}</th>
${fields.map((field) => cell(prescription[eye], field, t))}</tr>`,
  );
  return markup`<table class="block powers" dir="ltr"><thead><tr><th></th>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

/** Every stored value of a prescription for glasses or contact lenses. */
export function prescriptionSection({prescription, today}, {t, format}) {
  if (!prescription) {
    return markup`${band(t('prescription.title'))}<p class="fact">${t('report.noPrescription')}</p>`;
  }
  const {kind, issueDate, expiryDate} = prescription;
  const fault = faultOf(prescription, today);
  const stamp = fault && markup` <span class="stamp">${t(`prescription.status.${fault}`)}</span>`;
  const typed = hasEyeValues(prescription);
  return markup`${band(t('prescription.title'), markup`<div class="value">${titleOf(t, prescription)}${stamp}</div>`)}
${GAP}<div class="details">
${paperFacts(prescription, {t, format}).map(paperDetail)}
${detail(t('prescription.issueDate'), issueDate ? format.date(issueDate) : '—')}
${detail(t('prescription.expiryDate'), format.date(expiryDate))}
</div>
${typed && [GAP, powerTable(prescription, t)]}${GAP}
${fact(
  t('report.sheet.source'),
  markup`<div>${kind === 'contacts' && markup`<p><b>${t('report.sheet.contacts')}</b></p>`}
<p>${typed ? t('report.sheet.typed') : t('report.sheet.notTyped')}</p></div>`,
)}`;
}
