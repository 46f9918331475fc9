import {weighedPd} from '../optics/CurrentPd';
import {buildOrder} from '../order/Order';
import {countCharacters, NAME_LIMIT} from '../text/Text';
import {printedName} from '../wording/PrintedName';
import {isCrowded} from './Crowding';
import {frameSection} from './FrameSection';
import {markup} from './Html';
import {noteBeside, notesPage} from './Notes';
import {pageBox} from './Paper';
import {detail, GAP, nameOf} from './Parts';
import {pdSection} from './PdSection';
import {photoPage} from './PhotoPage';
import {prescriptionSection} from './PrescriptionSection';
import {reportStyle} from './Style';

function heading({profile, today}, {t, format}) {
  const long = countCharacters(printedName(profile)) > NAME_LIMIT;
  return markup`<div class="title"><h1>${t('report.title')}</h1>
<p>${t('report.sheet.byline', {app: t('common.appName')})}</p></div>${GAP}
<div class="details">
${detail(t('report.sheet.name'), markup`<div class="name ${long && 'long'}">${nameOf(profile)}</div>`)}
${detail(t('profiles.birthDate'), profile.birthDate ? format.date(profile.birthDate) : '—')}
${detail(t('report.sheet.date'), format.date(today))}
</div>`;
}

function pagesOf(report, content, language) {
  const {t} = language;
  const {profile, measurement, measurements = [], prescription, today} = report;
  const pd = measurement && weighedPd(measurement, [...new Set([measurement, ...measurements])], profile, today);
  const order = buildOrder({...report, pd});
  // An order for contact lenses has no PD, but their report may carry one.
  const pdOrder = order.pd ? order : buildOrder({...report, pd, prescription: null});
  // With no PD to judge, the verdict is on the prescription alone, so a doubtful PD cannot hide a missing value.
  const lensOrder = buildOrder({...report, pd: null});
  const photos = prescription && photoPage(report, {content, changed: order.changes.length > 0}, language);
  const notesPageNumber = photos ? 3 : 2;
  const first = [
    heading(report, language),
    measurement && [GAP, GAP, pdSection(pdOrder, report.photos.eyes, language)],
    noteBeside(measurement, notesPageNumber, t),
    [GAP, GAP, prescriptionSection(lensOrder, language)],
    noteBeside(prescription, notesPageNumber, t),
    frameSection(order, language),
  ];
  return [first, photos, notesPage(report, t)].filter(Boolean);
}

/**
 * The whole report as one HTML document that loads nothing and runs nothing.
 * `report` is {profile, measurement, prescription, photos: {eyes, front, back}, paper, today, readingDistanceMm}, and
 * the person's `measurements`, against which that one is weighed. Either record may be null. A photo is
 * {uri: a data URI, width, height}, or null when missing. `language` is {t, format, direction}.
 */
export function buildReportHtml(report, language) {
  const {t, format, direction} = language;
  const {page, content} = pageBox(report.paper);
  const pages = pagesOf(report, content, language).map(
    (body, index, all) => markup`<div class="page${index === 0 && isCrowded(body) && ' crowded'}">${body}
<div class="footer"><p><b>${t('common.disclaimer')}</b></p>
<p>${t('common.appName')} · ${t('report.sheet.page', {page: index + 1, total: all.length})}</p></div></div>`,
  );
  // The style sits in the body, since the browser's converter keeps nothing else.
  return String(markup`<!DOCTYPE html>
<html lang="${format.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<meta name="viewport" content="width=${page.width}"><title>${t('report.title')}</title></head>
<body style="margin:0"><div class="report" lang="${format.language}" dir="${direction}"><style>${reportStyle(page, direction)}</style>
${pages}</div></body></html>`);
}
