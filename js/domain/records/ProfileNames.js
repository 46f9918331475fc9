import {limitCharacters, NAME_LIMIT} from '../text/Text';

// Controls other than spacing, Unicode's default-ignorable characters, and the blank Braille cell.
const INVISIBLE = new RegExp(
  '[\0-\b\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e' +
    '\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0\ufff0-\ufff8]' +
    '|[\udb40-\udb43][\udc00-\udfff]|\ud834[\udd73-\udd7a]|\ud82f[\udca0-\udca3]',
  'g',
);

/** What two names share if a reader would take them for the same. It is empty for a name that shows nothing. */
export const nameKey = (name) =>
  name.replace(INVISIBLE, '').normalize('NFKC').toUpperCase().toLowerCase().replace(/\s+/g, ' ').trim();

/** Gives a function that hands out names which differ from these and from each other, as in "Me (2)". */
export function createNamer(takenNames) {
  const taken = new Set(takenNames.map(nameKey));
  const lastNumbers = new Map();
  return (wanted) => {
    const stem = wanted.replace(/ \(\d{1,3}\)$/, '');
    let name = wanted;
    while (taken.has(nameKey(name))) {
      lastNumbers.set(stem, (lastNumbers.get(stem) ?? 1) + 1);
      const suffix = ` (${lastNumbers.get(stem)})`;
      name = limitCharacters(stem, NAME_LIMIT - suffix.length) + suffix;
    }
    taken.add(nameKey(name));
    return name;
  };
}
