import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';
import {toAsciiDigits} from './Digits';

export const NAME_LIMIT = 40;
export const NOTE_LIMIT = 500;

/** Characters as a reader counts them: an emoji, or a letter with its marks, is one. */
export const countCharacters = (text) => countGraphemes(text);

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

// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and stretching, and direction marks.
const MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u065f]|[\u0640\u061c\u200e\u200f]/g;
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
const UNPLAIN = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');
const NON_ASCII = /[^\t-~]/;

/** Text without case, accents or runs of space, so that `jose` finds `José`. */
export function foldForSearch(text) {
  const plain = NON_ASCII.test(text)
    ? toAsciiDigits(text.normalize('NFKD').toLowerCase().replace(MARKS, '').normalize('NFC')).replace(
        UNPLAIN,
        (letter) => PLAIN[letter],
      )
    : text.toLowerCase();
  return plain.replace(/\s{2,}|[\t\n\r]/g, ' ').trim();
}

export const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => limitCharacters(word, 1))
    .join('')
    .toUpperCase();
