import {markup} from './Html';
import {FOOTER_HEIGHT, MARGIN} from './Paper';
import {CAPTION_HEIGHT, PHOTO_GAP} from './PhotoLayout';

const INK = '#001028';
const GREY = '#5d6975';
const RULE = '#c1ced9';
const BAND = '#f5f5f5';

export const STRIP_WIDTH = 210;

/**
 * Pages have a fixed width in pixels, which Chromium prints at 96 an inch and WebKit shrinks to the same size.
 * Meaning rests on rules and weight, as older iPhones print no backgrounds. Every selector is scoped, as the
 * browser's converter lays the report out inside the app's own page.
 */
export function reportStyle(page, direction) {
  const [start, end] = direction === 'rtl' ? ['right', 'left'] : ['left', 'right'];
  return markup`
@page { margin: 0; }
.report { width: ${page.width}px; color: ${INK}; font: 12px/1.35 Arial, Helvetica, sans-serif; text-align: ${start};
  overflow-wrap: break-word; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
.report * { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
.report .page { position: relative; display: flex; flex-direction: column; min-height: ${page.height}px;
  padding: ${MARGIN.top}px ${MARGIN.side}px ${MARGIN.bottom + FOOTER_HEIGHT}px; }
.report .gap { flex: 1; max-height: 9px; }
.report .page + .page { page-break-before: always; }
.report .footer { position: absolute; left: ${MARGIN.side}px; right: ${MARGIN.side}px; bottom: ${MARGIN.bottom}px;
  padding-top: 6px; border-top: 1px solid ${RULE}; color: ${GREY}; font-size: 10.5px; text-align: center; }
.report .footer b { color: ${INK}; font-weight: normal; }

.report .title { padding: 5px 0; border: solid ${GREY}; border-width: 1px 0; color: ${GREY}; text-align: center; }
.report h1 { font-size: 24px; font-weight: normal; }
.report h2 { font-size: 16px; }
.report span[dir] { unicode-bidi: -webkit-isolate; unicode-bidi: isolate; }
.report .whole { white-space: nowrap; }
.report .split { display: flex; justify-content: space-between; align-items: center; }
.report .aside { flex: none; max-width: 55%; margin-${start}: 20px; text-align: ${end}; }
.report .band { margin-top: 10px; padding: 3px 10px; border: solid ${RULE}; border-width: 1px 0; background: ${BAND}; }
.report .band:first-child { margin-top: 0; }
.report .label { color: ${GREY}; font-size: 10.5px; }
.report .value { font-size: 13px; font-weight: bold; }
.report .details { display: flex; margin-top: 8px; padding: 0 10px; }
.report .details > div { flex: none; max-width: 24%; margin-${start}: 24px; }
.report .details > div:first-child { flex: 1; max-width: none; margin: 0; }
.report .details.even > div, .report .details.even > div:first-child { flex: 0 1 auto; max-width: none; }
.report .details.even { justify-content: space-between; }
.report .eyes { display: flex; }
.report .eyes > div + div { margin-left: 24px; }
.report .figure { font-size: 16px; }
.report .name { font-size: 20px; line-height: 1.2; }
.report .name.long { font-size: 13px; }
.report .warning { margin-top: 8px; padding: 3px 10px; border: 3px solid ${INK}; font-size: 13px; font-weight: bold;
  text-align: center; }
.report .stamp { display: inline-block; margin-${start}: 10px; padding: 0 7px; border: 2px solid ${INK};
  font-size: 13px; text-transform: uppercase; }

.report table { width: 100%; border-spacing: 0; }
.report th, .report td { padding: 3px 5px; border-bottom: 1px solid ${RULE}; text-align: center; }
.report thead th { padding: 3px 5px; border-color: ${GREY}; color: ${GREY}; font-size: 11px; vertical-align: bottom; }
.report tbody th { padding-${start}: 10px; font-size: 13px; text-align: ${start}; }
.report td { line-height: 1.15; }
.report td b { font-size: 18px; }
.report .pds td b { font-size: 16px; font-weight: normal; }
.report .pds .ordered { border: solid ${INK}; border-width: 0 2px; border-bottom: 1px solid ${RULE}; color: ${INK}; }
.report .pds thead .ordered { border-top-width: 2px; }
.report .pds tbody tr:last-child .ordered { border-bottom: 2px solid ${INK}; }
.report .pds .ordered b { font-size: 21px; font-weight: bold; }
.report .origin { color: ${GREY}; font-size: 10px; font-weight: normal; }
.report td.blank { color: ${GREY}; font-size: 18px; }
.report .powers tbody th { padding-left: 10px; text-align: left; }
.report .powers .words b { font-size: 12px; }
.report .brand { max-width: 190px; }
.report .block { margin-top: 8px; }
.report .fact { display: flex; margin-top: 7px; padding: 0 10px; }
.report .fact > .label { flex: none; width: 104px; padding-top: 1px; padding-${end}: 10px; }
.report .fact > div:last-child { flex: 1; }
.report .note { text-align: start; }
.report .page > .note { margin: 10px 10px 0; font-size: 13px; }
.report .crowded { font-size: 10.5px; line-height: 1.2; }
.report .crowded h1 { font-size: 18px; }
.report .crowded h2, .report .crowded .figure { font-size: 14px; }
.report .crowded .value, .report .crowded .warning, .report .crowded tbody th { font-size: 12px; }
.report .crowded .band { margin-top: 6px; }
.report .crowded .details, .report .crowded .block, .report .crowded .fact, .report .crowded .warning { margin-top: 4px; }

.report img { display: block; width: 100%; height: 100%; }
.report .strip { flex: none; width: ${STRIP_WIDTH}px; margin-${start}: 20px; }
.report .frame { position: relative; overflow: hidden; }
.report .mark { position: absolute; border: solid #fff; }
.report .mark.halo { border-color: #000; }
.report .mark.ring { border-radius: 50%; }
.report .sides { display: flex; margin-top: 3px; text-align: center; }
.report .sides > div { flex: 1; }
.report .missing { display: flex; align-items: center; justify-content: center; height: 100%;
  border: 1px dashed ${GREY}; color: ${GREY}; font-size: 14px; }
.report .photos { display: flex; flex-direction: column; align-items: center; margin-top: 8px; }
.report .photos.beside { flex-direction: row; align-items: flex-start; justify-content: center; }
.report .photo { flex: none; }
.report .photo + .photo { margin-top: ${PHOTO_GAP}px; }
.report .beside .photo + .photo { margin-top: 0; margin-${start}: ${PHOTO_GAP}px; }
.report .photo img { padding: 1px; border: 1px solid ${RULE}; }
.report .caption { height: ${CAPTION_HEIGHT}px; padding-top: 4px; font-size: 13px; font-weight: bold; white-space: nowrap; }
`;
}
