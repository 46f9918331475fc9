import {expiryStatus} from '../prescription/Expiry';
import {COLUMNS, EYES, formatValue, hasEyeValues} from '../prescription/Format';
import {markup} from './Html';
import {band, BLANK_CELL, detail, fact, noteFact} from './Parts';

// Left to right in every language, so that a sign stays ahead of its number and sphere ahead of cylinder.
function powerTable(prescription, t) {
  const cell = (text) => (text ? markup`<td>${text}</td>` : BLANK_CELL);
  const headings = COLUMNS.map((column) => markup`<th dir="auto">${t(`prescription.column.${column}`)}</th>`);
  const rows = EYES.map(
    (eye) => markup`<tr><th dir="auto">${t(`prescription.eye.${eye}`)}</th>
${COLUMNS.map((column) => cell(formatValue(column, prescription[eye][column])))}</tr>`,
  );
  return markup`<table class="block powers" dir="ltr"><thead><tr><th></th>${headings}</tr></thead><tbody>${rows}</tbody></table>`;
}

export function prescriptionSection({prescription, now}, note, {t, format}) {
  if (!prescription) {
    return markup`${band(t('prescription.title'))}<p class="fact">${t('report.noPrescription')}</p>`;
  }
  const {kind, issueDate, expiryDate} = prescription;
  const expired =
    expiryStatus(expiryDate, now) === 'expired' &&
    markup` <span class="stamp">${t('prescription.status.expired')}</span>`;
  const typed = hasEyeValues(prescription);
  return markup`${band(t('prescription.title'))}
<div class="details block">
<div>${detail(t('prescription.type'), t(`prescription.kind.${kind}`))}</div>
<div>${detail(t('prescription.issueDate'), issueDate ? format.date(issueDate) : '—')}</div>
<div>${detail(t('prescription.expiryDate'), [format.date(expiryDate), expired])}</div>
</div>
${typed && powerTable(prescription, t)}
${fact(
  t('report.sheet.source'),
  markup`<div>${kind === 'contacts' && markup`<p><b>${t('report.sheet.contacts')}</b></p>`}
<p>${typed ? t('report.sheet.typed') : t('report.sheet.notTyped')}</p></div>`,
)}
${noteFact(t('common.note'), note)}`;
}
