import {splitGraphemes} from 'unicode-segmenter/grapheme';

// Widths in ems, on the generous side for Arial, Roboto and the fonts that stand in for them in other scripts.
const WIDTHS = [
  [/[ !',.:;fijlrt()-]/, 0.32],
  [/[MWmw@%&]/, 1],
  [/[A-Z]/, 0.75],
  [/[ -~]/, 0.58],
  [/[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u200b-\u200f\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]/, 0],
  [/[\u00a0-\u06ff\u0e00-\u0eff\u1e00-\u1fff]/, 0.72],
  [/[\u0900-\u0aff]/, 0.6],
  [/[\u2e3a\u2e3b\ufdfd]/, 10],
];
const OTHER_WIDTH = 1;
const EMOJI = /[\u2190-\u2bff\ud800-\udfff\ufe0f]/;
const EMOJI_WIDTH = 1.3;

const unitWidth = (unit) => WIDTHS.find(([pattern]) => pattern.test(unit))?.[1] ?? OTHER_WIDTH;

/** Roughly how wide a text prints, in ems. Nothing can be measured before the phone's print engine runs. */
export function textWidth(text) {
  let width = 0;
  for (const character of splitGraphemes(text)) {
    width += EMOJI.test(character) ? EMOJI_WIDTH : character.split('').reduce((sum, unit) => sum + unitWidth(unit), 0);
  }
  return width;
}

const SPACE = unitWidth(' ');

/** How many lines words of these widths take. A word wider than the line starts a new one, and is then broken. */
export function countLines(wordWidths, lineWidth) {
  let lines = 1;
  let used = 0;
  for (const width of wordWidths) {
    if (used > 0 && used + width > lineWidth) {
      lines += 1;
      used = 0;
    }
    // A broken line can end up to a character short.
    const breaks = width > lineWidth ? Math.floor(width / (lineWidth - 1)) : 0;
    lines += breaks;
    used += width - breaks * (lineWidth - 1) + SPACE;
  }
  return lines;
}
