import fc from 'fast-check';
import {KNOWN_PD_LIMIT, parseKnownPd} from '../KnownPd';

test.each([
  ['63', 63],
  ['63,5', 63.5],
  [' 63.5 ', 63.5],
  ['63 mm', 63],
  ['63MM', 63],
  ['PD: 63', 63],
  ['63.', 63],
  ['31.5/32', 63.5],
  ['31,5 / 32 mm', 63.5],
  ['31.5 32', 63.5],
  ['31.25+31.25', 62.5],
  ['R 31.5 L 32', 63.5],
  ['OD 31.5 / OS 32', 63.5],
  ['62/59', 62],
  ['59/62', 62],
  ['46/43', 46],
  ['٦٣٫٥', 63.5],
  ['۳۱/۳۲', 63],
  ['６２／５９', 62],
  ['६३', 63],
  ['\u200f63\u00a0мм', 63],
  ['45', 45],
  ['80', 80],
])('reads %j as %p', (text, farPdMm) => {
  expect(parseKnownPd(text)).toEqual({farPdMm});
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['sixty', 'unreadable'],
  ['-63', 'unreadable'],
  ['63/', 'unreadable'],
  ['6.3 cm', 'unreadable'],
  ['1e2', 'unreadable'],
  ['31/32/63', 'unreadable'],
  ['near 59', 'unreadable'],
  ['62-64', 'unreadable'],
  ['6'.repeat(KNOWN_PD_LIMIT + 1), 'unreadable'],
  ['31.5', 'oneEye'],
  ['63/31.5', 'pairMismatch'],
  ['63 5', 'pairMismatch'],
  ['70/55', 'pairMismatch'],
  ['22/40', 'pairMismatch'],
  ['44.9', 'outOfRange'],
  ['80.1', 'outOfRange'],
  ['635', 'outOfRange'],
  ['21/21', 'outOfRange'],
])('refuses %j as %s', (text, error) => {
  expect(parseKnownPd(text)).toEqual({error});
});

test('right and left add up, with either decimal mark', () => {
  const half = fc.integer({min: 56, max: 70}).map((halves) => halves / 2);
  fc.assert(
    fc.property(half, half, fc.constantFrom('.', ','), (right, left, mark) => {
      expect(parseKnownPd(`${right}/${left}`.replaceAll('.', mark))).toEqual({farPdMm: right + left});
    }),
  );
});

test('any text gives an error or a PD in range', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0123456789.,/ +-mRL')}), (text) => {
      const {error, farPdMm} = parseKnownPd(text);
      expect(error ? farPdMm === undefined : farPdMm >= 45 && farPdMm <= 80).toBe(true);
    }),
  );
});
