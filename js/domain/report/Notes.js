import {LINE_HEIGHT} from './Style';
import {countLines, textWidth} from './TextWidth';

const LINE_MARK = '•';

/** Ways to set the notes, best first. A `joined` note runs on, with a dot where each of its lines ended. */
const SETTINGS = [
  {spacing: 'roomy', fontSize: 13},
  {spacing: 'roomy', fontSize: 12},
  {spacing: 'tight', fontSize: 12},
  {spacing: 'tight', fontSize: 11},
  {spacing: 'tight', fontSize: 11, joined: true},
  {spacing: 'tight', fontSize: 10, joined: true},
  {spacing: 'tight', fontSize: 9, joined: true},
];
const ON_THEIR_OWN_PAGE = {spacing: 'roomy', fontSize: 12, joined: true, ownPage: true};

function read(note) {
  const lines = note
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map((line) => line.trim())
    .filter(Boolean);
  return {lines, widths: lines.map((line) => line.split(/[ \t]+/).map(textWidth))};
}

function heightOf({lines, widths}, {fontSize, joined}, width) {
  const paragraphs =
    joined && lines.length > 0 ? [widths.flatMap((words) => [...words, textWidth(LINE_MARK)])] : widths;
  return paragraphs.reduce((sum, words) => sum + countLines(words, width / fontSize), 0) * fontSize * LINE_HEIGHT;
}

/**
 * Picks the most readable setting in which every word of the notes fits the first page.
 * `room` is their `width`, and the height left for them with `roomy` and with `tight` spacing.
 * Returns the spacing, whether they need a page of their own, and each note as {text, fontSize}, or null if empty.
 */
export function fitNotes(texts, room) {
  const notes = texts.map(read);
  const fits = (setting) =>
    notes.reduce((sum, note) => sum + heightOf(note, setting, room.width), 0) <= room[setting.spacing];
  const {spacing, fontSize, joined, ownPage = false} = SETTINGS.find(fits) ?? ON_THEIR_OWN_PAGE;
  return {
    spacing,
    ownPage,
    notes: notes.map(({lines}) =>
      lines.length ? {text: lines.join(joined ? ` ${LINE_MARK} ` : '\n'), fontSize} : null,
    ),
  };
}
