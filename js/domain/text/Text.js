import {countGraphemes, splitGraphemes} from 'unicode-segmenter/grapheme';

export const NAME_LIMIT = 40;
export const FULL_NAME_LIMIT = 80;
export const NOTE_LIMIT = 500;

/** Characters as a reader counts them: an emoji, or a letter with its marks, is one. */
export const countCharacters = (text) => countGraphemes(text);

// One character can carry any number of combining marks. The longest emoji takes 15 code units.
const MAX_UNITS_A_CHARACTER = 16;

export function fitsLimit(text, limit) {
  return text.length <= limit || (text.length <= limit * MAX_UNITS_A_CHARACTER && countCharacters(text) <= limit);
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

/**
 * A name's initials, unless one of the `others` has the same: then its first letter, and the first that sets it apart.
 * So Max and Maria are "Mx" and "Mr".
 */
export function distinctInitials(name, others) {
  const lettersOf = (text) => [...splitGraphemes(text.toLowerCase().replace(/\s/g, ''))];
  const alike = others.filter((other) => initialsOf(other) === initialsOf(name)).map(lettersOf);
  const [first, ...rest] = lettersOf(name);
  const apart = rest.find((letter, index) => alike.every((other) => other[index + 1] !== letter));
  return alike.length > 0 && apart ? first.toUpperCase() + apart : initialsOf(name);
}
