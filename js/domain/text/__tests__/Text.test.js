import fc from 'fast-check';
import {toAsciiNumberText} from '../Digits';
import {countCharacters, distinctInitials, fitsLimit, initialsOf, limitCharacters} from '../Text';
import {foldForSearch, patternOf, searchable} from '../Loosely';

test('a limit keeps whole characters from the start, and no more than it allows', () => {
  const characters = fc.array(fc.constantFrom('a', 'é', 'e\u0301', '👓', '👩‍👩‍👧', '👍🏽', 'م', '語'));
  fc.assert(
    fc.property(characters, fc.nat(12), (list, limit) => {
      expect(countCharacters(list.join(''))).toBe(list.length);
      expect(fitsLimit(list.join(''), limit)).toBe(list.length <= limit);
      expect(limitCharacters(list.join(''), limit)).toBe(list.slice(0, limit).join(''));
    }),
  );
});

test.each([
  ['José', 'jose'],
  ['Jose\u0301', 'JOSE'],
  ['Søren Łukasz', 'soren lukasz'],
  ['İpek', 'ipek'],
  ['Straße', 'STRASSE'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευσ'],
  ['مَرْيَم', 'مريم'],
  ['O’Neil', "o'neil"],
  ['ＶＲ', 'vr'],
  ['𝐕𝐑', 'vr'],
  ['№ 5', 'no 5'],
  ['٢٠٢٦', '2026'],
])('search treats %s as %s', (written, typed) => {
  expect(searchable(written)).toMatch(patternOf(foldForSearch(typed)));
  expect(searchable(typed)).toMatch(patternOf(foldForSearch(written)));
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), (text) => {
      const term = foldForSearch(text);
      return term === '' || patternOf(term).test(searchable(text));
    }),
  );
});

test.each([
  ['Me', 'M'],
  [' mary  ann lee', 'MA'],
  ['👩‍👩‍👧 Family', '👩‍👩‍👧F'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});

test.each(['-1,25', '−1.25', '\u200f-١٫٢٥', '－１．２５', '-१.२५', ' -۱٫۲۵\u00a0'])('%s reads as -1.25', (typed) => {
  expect(toAsciiNumberText(typed)).toBe('-1.25');
});

test.each([
  [['Me', 'Kim'], 'M K'],
  [['Me', 'Mia', 'Max', 'Maria'], 'Me Mi Mx Mr'],
  [['Ann', 'Anna'], 'A Aa'],
  [['Jo Smith', 'Jim Smith', 'Jo Brown'], 'Jo Ji JB'],
])('%j are told apart as %s', (names, initials) => {
  const shown = names.map((name) =>
    distinctInitials(
      name,
      names.filter((other) => other !== name),
    ),
  );
  expect(shown.join(' ')).toBe(initials);
});
