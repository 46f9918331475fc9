import {describeMeasurement} from './DescribeMeasurement';

const toHalf = (mm) => Math.round(mm * 2) / 2;

/** A measurement as text that names every number, since stores read a bare "62/59" and "32/32" in different ways. */
export function shareTextOf(measurement, profileName, {t, format}) {
  const {farPdMm, nearPdMm, readingDistanceMm, rightPdMm, leftPdMm, takenAt} = measurement;
  const {sample, error, method, gaze, adjusted} = describeMeasurement(measurement, {t, mm: format.mm});
  const line = (label, value) => t('share.line', {label, value});
  const eyes = (round) =>
    rightPdMm === null
      ? []
      : [line(t('pd.right'), format.mm(round(rightPdMm))), line(t('pd.left'), format.mm(round(leftPdMm)))];
  const paragraphs = [
    [t('pd.title'), profileName, format.date(takenAt), sample],
    [
      line(t('pd.far'), format.mm(farPdMm)),
      line(t('pd.nearAt', {distance: format.mm(readingDistanceMm, 0)}), format.mm(nearPdMm)),
      ...eyes((mm) => mm),
    ],
    [t('share.rounded'), line(t('pd.far'), format.mm(Math.round(farPdMm), 0)), ...eyes(toHalf)],
    [t('share.headset')],
    [error, method, gaze, adjusted],
    [t('common.disclaimer')],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
