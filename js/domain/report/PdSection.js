import {eyeStripOf} from '../optics/EyeStrip';
import {describeMeasurement} from '../wording/DescribeMeasurement';
import {markup} from './Html';
import {band, BLANK_CELL, box, fact, noteFact, picture} from './Parts';
import {STRIP_WIDTH} from './Style';

export const hasEyePds = ({rightPdMm, leftPdMm}) => Number.isFinite(rightPdMm) && Number.isFinite(leftPdMm);

function pdTable(measurement, {t, format}) {
  const eyeRow = (label, mm) => markup`<tr><th>${label}</th><td>${format.mm(mm)}</td>${BLANK_CELL}</tr>`;
  const near = t('pd.nearAt', {distance: format.mm(measurement.readingDistanceMm, 0)});
  return markup`<table>
<thead><tr><th style="width:29%"></th><th>${t('pd.far')}</th><th>${near}</th></tr></thead>
<tbody><tr><th>${t('report.sheet.bothEyes')}</th>
<td class="figure">${format.mm(measurement.farPdMm)}</td><td class="figure">${format.mm(measurement.nearPdMm)}</td></tr>
${
  hasEyePds(measurement) && [
    eyeRow(t('prescription.eye.rightEye'), measurement.rightPdMm),
    eyeRow(t('prescription.eye.leftEye'), measurement.leftPdMm),
  ]
}</tbody></table>`;
}

const CROSS = 9;
/** A white line on a black one, which shows on any iris and on a black-and-white printer. */
const STROKES = [
  {className: 'halo', weight: 3},
  {className: 'line', weight: 1},
];

// Each mark is a bordered box around a point, as every print engine draws borders.
function markers(measurement, strip) {
  const scale = STRIP_WIDTH / strip.width;
  const iris = Math.round(measurement.irisPx * scale);
  const shapes = [measurement.rightPupil, measurement.leftPupil].flatMap((at) => [
    {at, width: iris, height: iris, kind: 'ring'},
    {at, width: CROSS - 1, height: 0},
    {at, width: 0, height: CROSS - 1},
  ]);
  if (hasEyePds(measurement) && measurement.noseBridge) {
    shapes.push({at: measurement.noseBridge, width: 0, height: iris});
  }
  return STROKES.map(({className, weight}) =>
    shapes.map(({at, width, height, kind}) => {
      const size = {width: width + weight, height: height + weight};
      const left = Math.round((at.x - strip.x) * scale - size.width / 2);
      const top = Math.round((at.y - strip.y) * scale - size.height / 2);
      const edges = kind ? `${weight}px` : height ? `0 0 0 ${weight}px` : `${weight}px 0 0`;
      const style = `left:${left}px;top:${top}px;${box(size)};border-width:${edges}`;
      return markup`<div class="mark ${className} ${kind}" style="${style}"></div>`;
    }),
  );
}

// The photo is not mirrored, so the right eye is on the left in every language.
function eyeStrip(measurement, photo, {t}) {
  const strip = eyeStripOf(measurement);
  const size = {width: STRIP_WIDTH, height: Math.round((STRIP_WIDTH * strip.height) / strip.width)};
  return markup`<div class="strip">
<div class="frame" style="${box(size)}">${picture(photo, t('pd.photo'), t)}${photo && markers(measurement, strip)}</div>
<div class="sides label" dir="ltr"><div dir="auto">${t('prescription.eye.rightEye')}</div><div dir="auto">${t('prescription.eye.leftEye')}</div></div>
</div>`;
}

export function pdSection({measurement, photos}, note, language) {
  const {t, format} = language;
  const {sample, error, method, gaze, adjusted} = describeMeasurement(measurement, {t, mm: format.mm});
  const how = [!sample && t('report.sheet.camera'), method, gaze, adjusted].filter(Boolean).join(' ');
  return markup`${band(t('pd.title'), t('report.sheet.measured', {date: format.date(measurement.takenAt)}))}
${sample && markup`<p class="warning">${sample}</p>`}
<div class="split block">${pdTable(measurement, language)}${eyeStrip(measurement, photos.eyes, language)}</div>
${fact(t('pd.accuracy'), markup`<div><p><b>${error}</b></p><p>${how}</p></div>`)}
${noteFact(t('common.note'), note)}`;
}
