// Matching without case or accents, so that `jose` finds `José`. Stripping the accents from thousands of notes is slow,
// so only the query is stripped, and its pattern steps over them.
import {otherFormsOf, toAsciiDigits} from './Digits';

// Letters that have no decomposed form, and the punctuation that keyboards and lens powers put in place of plain.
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
  '\u2212': '-',
};
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel signs and stretching, and direction marks.
const MARKS = '\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0640\u061c\u200e\u200f\u2066-\u2069';
const FOLDED = new RegExp(`[${MARKS}${Object.keys(PLAIN).join('')}]`, 'g');
const ANY_MARKS = `[${MARKS}]*`;

/** Text as `patternOf` expects to search it. Case goes last, since signs such as № unfold into capitals. */
export const searchable = (text) => text.normalize('NFKD').toLowerCase();

/** A query in its plainest letters and digits. */
export const foldForSearch = (text) => toAsciiDigits(searchable(text)).replace(FOLDED, (found) => PLAIN[found] ?? '');

const LETTER = '[a-zøłđıßæœα-ωа-џ]';
const isLetter = (character) => new RegExp(LETTER).test(character);
const isDigit = (character) => /\d/.test(character);
const formsOf = (plain) => Object.keys(PLAIN).filter((form) => PLAIN[form].startsWith(plain));

function pieceOf(plain) {
  if (plain.length === 2) {
    return `(?:${formsOf(plain)}|${pieceOf(plain[0])}${ANY_MARKS}${pieceOf(plain[1])})`;
  }
  if (plain === '.' || plain === ',') {
    return '[.,]';
  }
  return `[${plain.replace(/[\\\]^-]/, '\\$&')}${isDigit(plain) ? otherFormsOf(plain) : formsOf(plain).join('')}]`;
}

/**
 * A pattern that finds a folded term in `searchable` text. It never starts or ends in the middle of a number. With
 * `startsWord` or `endsWord`, nor does it in the middle of a word, in the alphabets that put spaces between words.
 */
export function patternOf(term, {startsWord, endsWord} = {}) {
  const pieces = term.match(/ss|ae|oe|[^]/g).map(pieceOf);
  // Looking back only once the first character has been found lets the engine skip ahead.
  if (isDigit(term[0])) {
    pieces[0] += '(?<!\\d[.,]?.)';
  } else if (startsWord && isLetter(term[0])) {
    pieces[0] += `(?<!${LETTER}${ANY_MARKS}${pieces[0]})`;
  }
  if (isDigit(term.at(-1))) {
    pieces.push(`${pieces.pop()}(?!\\d)`);
  } else if (endsWord && isLetter(term.at(-1))) {
    pieces.push(`${pieces.pop()}(?!${ANY_MARKS}${LETTER})`);
  }
  return new RegExp(pieces.join(ANY_MARKS));
}
