import fc from 'fast-check';
import {toAsciiNumberText} from '../Digits';
import {countCharacters, foldForSearch, initialsOf, limitCharacters, limitEdit} from '../Text';

test('a limit keeps whole characters from the start, and no more than it allows', () => {
  const characters = fc.array(fc.constantFrom('a', 'é', 'e\u0301', '👓', '👩‍👩‍👧', '👍🏽', 'م', '語'));
  fc.assert(
    fc.property(characters, fc.nat(12), (list, limit) => {
      expect(countCharacters(list.join(''))).toBe(list.length);
      expect(limitCharacters(list.join(''), limit)).toBe(list.slice(0, limit).join(''));
    }),
  );
});

test('an edit past the limit loses only the end of what was put in', () => {
  const old = fc.array(fc.constantFrom('a', 'e\u0301', '👓', '👩‍👩‍👧'), {maxLength: 5});
  const pasted = fc.array(fc.constantFrom('b', '👍🏽', '語'));
  fc.assert(
    fc.property(old, old, old, pasted, fc.nat(3), (head, replaced, tail, put, spare) => {
      const room = replaced.length + spare;
      const textWith = (middle) => [...head, ...middle, ...tail].join('');
      const limit = head.length + room + tail.length;
      expect(limitEdit(textWith(replaced), textWith(put), limit)).toBe(textWith(put.slice(0, room)));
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
  ['٢٠٢٦', '2026'],
])('search treats %s as %s', (written, typed) => {
  expect(foldForSearch(written)).toBe(foldForSearch(typed));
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
