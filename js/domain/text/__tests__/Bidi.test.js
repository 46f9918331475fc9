import bidiFactory from 'bidi-js';
import fc from 'fast-check';
import {asTyped} from '../Bidi';

const bidi = bidiFactory();
const MARKS = /[\u200e\u200f\u2066-\u2069]/g;

/** The characters from left to right, as the Unicode algorithm lays them out on a page of that direction. */
const seen = (text, page) => bidi.getReorderedString(text, bidi.getEmbeddingLevels(text, page)).replace(MARKS, '');
const rtl = (words) => [...words].reverse().join('');

const CASES = [
  ['النظارة القديمة: OD -1.25 OS -3.50', `OD -1.25 OS -3.50 ${rtl('النظارة القديمة:')}`],
  ['يمين -1.25 يسار +3.50', `+3.50 ${rtl('يسار')} -1.25 ${rtl('يمين')}`],
  ['ימין −1.25 −0.50 × 90°', `−1.25 −0.50 × 90° ${rtl('ימין')}`],
  ['النظارة (OD) -1.25 (OS) -3.50', `(OD) -1.25 (OS) -3.50 ${rtl('النظارة')}`],
  ['ישן (ימין OD) -1.25', `-1.25 (OD ${rtl('ימין')}) ${rtl('ישן')}`],
  ['يمين -١٫٢٥ -٠٫٥٠', `-١٫٢٥ -٠٫٥٠ ${rtl('يمين')}`],
  ['ב-5 ימים', rtl('ב-5 ימים')],
  ['ימין-1.25', `-1.25${rtl('ימין')}`],
  ['المسافة 31.5 / 32', `31.5 / 32 ${rtl('المسافة')}`],
  ['Old: يمين -1.25 يسار -3.50', `Old: -3.50 ${rtl('يسار')} -1.25 ${rtl('يمين')}`],
  ['Ask Dr. محمد on Monday.', `Ask Dr. ${rtl('محمد')} on Monday.`],
];

describe.each(['ltr', 'rtl'])('on a page that runs %s', (page) => {
  test.each(CASES)('%s reads as typed', (typed, expected) => {
    expect(seen(asTyped(typed, page), page)).toBe(expected);
  });

  test.each(['-1.25 OD, -3.50 OS.', '-1.25 -0.50', '2 pairs (old)!'])('%s stays as it is', (typed) => {
    expect(seen(asTyped(typed, page), page)).toBe(typed);
  });
});

test('each line has its own direction', () => {
  const [first, second] = asTyped('ימין -1.25\n-3.50 OS.').split('\n');
  expect([seen(first, 'rtl'), seen(second, 'rtl')]).toEqual([`-1.25 ${rtl('ימין')}`, '-3.50 OS.']);
});

test('only invisible marks are added, and none to Latin text on a left-to-right page', () => {
  const pieces = fc.constantFrom('يمين', 'ימין', 'OD', '-1.25', '٥', ' ', '(', ')', '\n', '😀', '.', '°');
  const texts = fc.array(pieces).map((parts) => parts.join(''));
  fc.assert(
    fc.property(texts, (text) => asTyped(text, 'rtl').replace(MARKS, '') === text),
    {seed: 1},
  );
  expect(asTyped('OD -1.25')).toBe('OD -1.25');
});
