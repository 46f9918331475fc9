import {linesOf} from '../text/Bidi';
import {countCharacters} from '../text/Text';
import {markup} from './Html';
import {band, fact, nameOf, typedLine} from './Parts';

/** A note within these limits stands beside its record, where it takes at most three lines in any script. */
const SHORT = {characters: 120, lines: 2};
/** With more lines than this between them, notes run on, with a dot where each line ended, so as to fit their page. */
const MAX_LINES = 18;

const linesIn = (record) =>
  linesOf(record?.note ?? '')
    .map((line) => line.trim())
    .filter(Boolean);

const isLong = (lines) => lines.length > SHORT.lines || countCharacters(lines.join('')) > SHORT.characters;

const set = (lines) => markup`<div class="note">${lines.map(typedLine)}</div>`;

/** A record's note for the first page: the note itself if it is short, or else where to find it. */
export function noteBeside(record, notesPageNumber, t) {
  const lines = linesIn(record);
  const content = isLong(lines)
    ? markup`<div>${t('report.sheet.seeNotes', {page: notesPageNumber})}</div>`
    : set(lines);
  return lines.length > 0 && fact(t('common.note'), content);
}

/** The page that holds long notes, or false when there are none. */
export function notesPage({profile, measurement, prescription}, t) {
  const notes = [
    [t('pd.title'), linesIn(measurement)],
    [t('prescription.title'), linesIn(prescription)],
  ].filter(([, lines]) => isLong(lines));
  const runOn = notes.flatMap(([, lines]) => lines).length > MAX_LINES;
  return (
    notes.length > 0 &&
    notes.map(([title, lines]) => [
      band(`${title} · ${t('common.note')}`, nameOf(profile)),
      set(runOn ? [lines.join(' • ')] : lines),
    ])
  );
}
