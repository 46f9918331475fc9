import {markup} from './Html';
import {fitNotes} from './Notes';
import {pageBox} from './Paper';
import {band, detail, noteFact} from './Parts';
import {hasEyePds, pdSection} from './PdSection';
import {photoPage} from './PhotoPage';
import {prescriptionSection} from './PrescriptionSection';
import {LABEL_WIDTH, reportStyle} from './Style';
import {textWidth} from './TextWidth';

/** The widest name, in ems, that fits one line in large type. */
const LARGE_NAME_WIDTH = 23;

// What each part of the first page takes, in pixels, when its labels are 40% longer than in English.
const HEIGHTS = {
  roomy: {always: 550, sample: 56, eyePds: 80, prescription: 250, contacts: 18},
  tight: {always: 413, sample: 36, eyePds: 20, prescription: 155, contacts: 15},
};
const NOTE_INDENT = LABEL_WIDTH + 20;

function roomForNotes({measurement, prescription}, content) {
  const present = {
    always: true,
    sample: measurement.sample,
    eyePds: hasEyePds(measurement),
    prescription,
    contacts: prescription?.kind === 'contacts',
  };
  const left = (heights) =>
    Object.keys(heights).reduce((room, part) => room - (present[part] ? heights[part] : 0), content.height);
  return {width: content.width - NOTE_INDENT, roomy: left(HEIGHTS.roomy), tight: left(HEIGHTS.tight)};
}

function heading({profile, now}, {t, format}) {
  const long = textWidth(profile.name) > LARGE_NAME_WIDTH;
  return markup`<h1>${t('report.title')}</h1>
<div class="person split">
<div><div class="label">${t('report.sheet.name')}</div><div class="name ${long && 'long'}" dir="auto">${profile.name}</div></div>
<div class="aside">${detail(t('report.sheet.date'), format.date(now))}</div>
</div>`;
}

function pagesOf(report, content, language) {
  const {t} = language;
  const {measurement, prescription} = report;
  const {spacing, ownPage, notes} = fitNotes(
    [measurement.note, prescription?.note ?? ''],
    roomForNotes(report, content),
  );
  const [pdNote, prescriptionNote] = ownPage ? [] : notes;
  return [
    markup`<div class="${spacing}">${heading(report, language)}
${pdSection(report, pdNote, language)}
${prescriptionSection(report, prescriptionNote, language)}</div>`,
    prescription && photoPage(report, content, language),
    ownPage && [
      band(t('common.note')),
      noteFact(t('report.measurement'), notes[0]),
      noteFact(t('prescription.title'), notes[1]),
    ],
  ].filter(Boolean);
}

/**
 * The whole report as one HTML document that loads nothing and runs nothing.
 * `report` is {profile, measurement, prescription or null, photos: {eyes, front, back}, paper, now}, where a photo is
 * {uri: a data URI, width, height}, or null when missing. `language` is {t, format, direction}.
 */
export function buildReportHtml(report, language) {
  const {t, format, direction} = language;
  const {page, content} = pageBox(report.paper);
  const pages = pagesOf(report, content, language).map(
    (body, index, all) => markup`<div class="page">${body}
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
