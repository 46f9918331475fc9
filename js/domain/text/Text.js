import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {asciiDigitOf, OTHER_DIGITS} from './Digits';

export const NAME_LIMIT = 40;
export const FULL_NAME_LIMIT = 80;
export const NOTE_LIMIT = 500;

/** Characters as a reader counts them: an emoji, or a letter with its marks, is one. */
export const countCharacters = (text) => countGraphemes(text);

// One character can carry any number of combining marks. The longest emoji takes 15 code units.
const MOST_UNITS_A_CHARACTER = 16;

export function fitsLimit(text, limit) {
  return text.length <= limit || (text.length <= limit * MOST_UNITS_A_CHARACTER && countCharacters(text) <= limit);
}

export function limitCharacters(text, limit) {
  if (text.length <= limit) {
    return text;
  }
  let kept = '';
  let count = 0;
  for (const character of splitGraphemes(text)) {
    if (count++ === limit) {
      break;
    }
    kept += character;
  }
  return kept;
}

// Letters that have no decomposed form, and the punctuation that phone keyboards put in place of plain.
const PLAIN = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  ی: 'ي',
  ک: 'ك',
  '’': "'",
  '‘': "'",
  '“': '"',
  '”': '"',
};
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and stretching, and direction marks.
const MARKS = '\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0640\u061c\u200e\u200f';
const FOLDED = new RegExp(`[${MARKS}${OTHER_DIGITS}${Object.keys(PLAIN).join('')}]`, 'g');
const plainOf = (found) => PLAIN[found] ?? asciiDigitOf(found) ?? '';

/** Text without case or accents, so that `jose` finds `José`. */
export const foldForSearch = (text) => text.normalize('NFKD').toLowerCase().replace(FOLDED, plainOf);

export const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => limitCharacters(word, 1))
    .join('')
    .toUpperCase();
