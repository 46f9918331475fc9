import {shownErrorMm} from '../optics/ExpectedError';
import {dayOfPd, isTypedPd} from '../optics/PdRecord';
import {describeMeasurement} from '../wording/DescribeMeasurement';
import {describeEyeError, describeVerdict} from '../wording/VerdictText';
import {eyePicture} from './EyePicture';
import {markup} from './Html';
import {band, fact, GAP, length, originOf, sentence, warning, withFencedMm} from './Parts';
import {pdRows} from './PdRows';

function pdTable(order, language) {
  const {t, format} = language;
  const {rows, readingDistanceMm} = pdRows(order);
  const nearLabel = readingDistanceMm
    ? sentence(t('pd.nearAt', {distance: withFencedMm(language).mm(readingDistanceMm, 0)}))
    : t('pd.near');
  const cell = ({mm, origin}) => markup`<td>${length(mm, format)}${originOf(origin, t)}</td>`;
  const body = rows.map(
    ({side, far, near, ordered}) => markup`<tr>
<th>${side === 'both' ? t('report.sheet.bothEyes') : t(`prescription.eye.${side}Eye`)}</th>
${cell(far)}${cell(near)}<td class="ordered">${length(ordered, format)}</td></tr>`,
  );
  return markup`<table class="pds"><thead><tr><th></th><th>${t('pd.far')}</th><th>${nearLabel}</th>
<th class="ordered">${t('report.sheet.toOrder')}<p class="origin">${order.usesNearPd ? t('pd.near') : t('pd.far')}</p></th>
</tr></thead><tbody>${body}</tbody></table>`;
}

/** An order's PD, where each figure came from, how far to trust it, and whether that will do for the lenses. */
export function pdSection(order, eyesPhoto, language) {
  const {t, format} = language;
  const {profile, pd, verdict} = order;
  const wording = {...withFencedMm(language), profile};
  const {sample, method, gaze, adjusted} = describeMeasurement(pd.record, wording);
  const isScan = !isTypedPd(pd);
  // A value that the prescription lacks is told beside it.
  const judgement = verdict && !verdict.missing && describeVerdict({...verdict, moreScans: null}, wording);
  const error = sentence(t('pd.error', {error: wording.mm(shownErrorMm(pd.errorMm))}));
  const accuracy = markup`<div><b>${error}</b> ${sentence(describeEyeError(pd, wording))}
${judgement && (verdict.closeEnough ? sentence(judgement) : markup`<b>${sentence(judgement)}</b>`)}</div>`;
  const source = sentence(isScan && !sample && t('report.sheet.camera'), method, gaze, adjusted);
  return markup`${band(t('pd.title'), t('report.sheet.measured', {date: format.date(dayOfPd(pd))}))}
${warning(sample ?? (pd.markedWrong && t('order.wrong.marked')))}
${GAP}<div class="split block">${pdTable(order, language)}${isScan && eyePicture(pd.record, eyesPhoto, language)}</div>
${GAP}${fact(t('pd.accuracy'), accuracy)}
${fact(t('report.sheet.source'), markup`<div>${source}</div>`)}`;
}
