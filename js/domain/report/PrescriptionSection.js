import {FIELDS} from '../prescription/FieldTable';
import {
  BASE_OF,
  columnName,
  COLUMNS,
  EYES,
  filledFields,
  formatEyeValue,
  formatValue,
  paperFacts,
  titleOf,
} from '../prescription/Format';
import {describeVerdict} from '../wording/VerdictText';
import {markup} from './Html';
import {band, BLANK_CELL, detail, fact, GAP, typedWords, unbroken} from './Parts';

const isWords = (field) => FIELDS[field].type === 'text';

const paperDetail = ({field, label, text}) => detail(label, isWords(field) ? typedWords(text) : unbroken(text));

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
export function powerTable(prescription, t) {
  const fields = [...new Set([...COLUMNS, ...filledFields(prescription)])];
  const headings = fields.map((field) => markup`<th>${typedWords(columnName(t, prescription.kind, field))}</th>`);
  const rows = EYES.map(
    (eye) => markup`<tr><th>${typedWords(t(`prescription.eye.${eye}`))}</th>
${fields.map((field) => cell(prescription[eye], field, t))}</tr>`,
  );
  return markup`<table class="block powers" dir="ltr"><thead><tr><th></th>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

/** Where the powers are from, and what a lab would have to ask. */
function source({lenses, hasPowers, changes, verdict}, t) {
  const origin = changes.length > 0 ? t('report.sheet.changed') : t('report.sheet.typed');
  const stressed = [
    lenses.kind === 'contacts' && t('report.sheet.contacts'),
    ...changes.map((change) => t(`order.changed.${change}`)),
    verdict && describeVerdict(verdict, {t}),
  ].filter(Boolean);
  return markup`<div>${stressed.length > 0 && markup`<b>${stressed.join(' ')}</b> `}${hasPowers ? origin : t('report.sheet.notTyped')}</div>`;
}

/** The prescription as it is ordered. Only these powers are on the first page, so that a lab cannot take the wrong ones. */
export function prescriptionSection(order, {t, format}) {
  const {lenses, fault, hasPowers} = order;
  if (!lenses) {
    return markup`${band(t('prescription.title'))}<p class="fact">${t('report.noPrescription')}</p>`;
  }
  const {issueDate, expiryDate} = lenses;
  const stamp = fault && markup` <span class="stamp">${t(`prescription.status.${fault}`)}</span>`;
  return markup`${band(t('prescription.title'), markup`<div class="value">${titleOf(t, lenses)}${stamp}</div>`)}
${GAP}<div class="details">
${paperFacts(lenses, {t, format}).map(paperDetail)}
${detail(t('prescription.issueDate'), issueDate ? format.date(issueDate) : '—')}
${detail(t('prescription.expiryDate'), format.date(expiryDate))}
</div>
${hasPowers && [GAP, powerTable(lenses, t)]}${GAP}
${fact(t('report.sheet.source'), source(order, t))}`;
}
