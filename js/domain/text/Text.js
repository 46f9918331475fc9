import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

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

export const initialsOf = (name) =>
  name
    .trim()
    .split(/\s+/, 2)
    .map((word) => limitCharacters(word, 1))
    .join('')
    .toUpperCase();
