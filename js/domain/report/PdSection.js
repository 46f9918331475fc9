import {dayOfPd, isTypedPd} from '../optics/CurrentPd';
import {exactPds} from '../order/PdValues';
import {describeVerdict, pdVerdict} from '../order/Verdict';
import {describeMeasurement} from '../wording/DescribeMeasurement';
import {eyePicture} from './EyePicture';
import {markup} from './Html';
import {band, fact, fencedMm, GAP, length, sentence} from './Parts';

function pdTable({measurement, readingDistanceMm: usualDistanceMm}, {t, format}) {
  const {far, near, readingDistanceMm} = exactPds(measurement, usualDistanceMm);
  const row = (side, label) =>
    far[side] !== null &&
    markup`<tr class="${side}"><th>${label}</th><td>${length(far[side], format)}</td><td>${length(near[side], format)}</td></tr>`;
  const nearLabel = readingDistanceMm
    ? sentence(t('pd.nearAt', {distance: fencedMm(format)(readingDistanceMm, 0)}))
    : t('pd.near');
  return markup`<table><thead><tr><th></th><th>${t('pd.far')}</th><th>${nearLabel}</th></tr></thead><tbody>
${row('both', t('report.sheet.bothEyes'))}
${row('right', t('prescription.eye.rightEye'))}
${row('left', t('prescription.eye.leftEye'))}</tbody></table>`;
}

/** The PD, where it came from, how far to trust it, and whether that will do for the report's lenses. */
export function pdSection(report, language) {
  const {t, format} = language;
  const {profile, measurement, photos} = report;
  const wording = {t, mm: fencedMm(format), profile};
  const {sample, error, method, gaze, adjusted} = describeMeasurement(measurement, wording);
  const isScan = !isTypedPd(measurement);
  const source = [
    isScan && !sample && t('report.sheet.camera'),
    method,
    gaze,
    adjusted,
    (isScan || !measurement.nearPdMm) && t('report.sheet.nearWorkedOut'),
  ];
  const verdict = pdVerdict(report);
  const accuracy = markup`<div><p><b>${sentence(error)}</b></p>
${verdict && markup`<p>${sentence(describeVerdict(verdict, wording))}</p>`}</div>`;
  return markup`${band(t('pd.title'), t('report.sheet.measured', {date: format.date(dayOfPd(measurement))}))}
${sample && markup`<p class="warning">${sample}</p>`}
${GAP}<div class="split block">${pdTable(report, language)}${isScan && eyePicture(measurement, photos.eyes, language)}</div>
${GAP}${fact(t('pd.accuracy'), accuracy)}
${fact(t('report.sheet.source'), markup`<div>${sentence(source.filter(Boolean).join(' '))}</div>`)}`;
}
