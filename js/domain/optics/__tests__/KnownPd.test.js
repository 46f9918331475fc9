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
  ['DP 62', 62],
  ['EP 62', 62],
  ['P.D. 62', 62],
  ['瞳距 62', 62],
  ['瞳距：62毫米', 62],
  ['6.3 cm', 63],
  ['6,35cm', 63.5],
  ['62·5', 62.5],
  ['Pupillary distance: 62 mm', 62],
  ['Augenabstand 6,4 cm', 64],
  ['distancia pupilar 60', 60],
  ['40', 40],
  ['80', 80],
])('reads %j as %p', (text, farPdMm) => {
  expect(parseKnownPd(text)).toMatchObject({farPdMm});
});

test.each([
  ['DNP 31/31,5', 62.5, null, 31, 31.5],
  ['OD 31 OG 32', 63, null, 31, 32],
  ['L 32 R 31', 63, null, 31, 32],
  ['L/R 32/31', 63, null, 31, 32],
  ['32L 31R', 63, null, 31, 32],
  ['左32 右31', 63, null, 31, 32],
  ['3.1/3.2 cm', 63, null, 31, 32],
  ['PD 63 (R 31.5, L 32)', 63.5, null, 31.5, 32],
  ['62/59', 62, 59, null, null],
  ['near 59 far 62', 62, 59, null, null],
  ['PD 62 near 59', 62, 59, null, null],
  ['42/39', 42, 39, null, null],
  ['63 (31/32)', 63, null, 31, 32],
  ['1/2 écarts 31 / 32', 63, null, 31, 32],
  ['Pupillary distance R 31 L 32', 63, null, 31, 32],
  ['遠用PD 64 近用PD 61', 64, 61, null, null],
])('keeps each value of %j under its name', (text, farPdMm, nearPdMm, rightPdMm, leftPdMm) => {
  expect(parseKnownPd(text)).toEqual({farPdMm, nearPdMm, rightPdMm, leftPdMm});
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['sixty', 'unreadable'],
  ['-63', 'unreadable'],
  ['63/', 'unreadable'],
  ['6.3', 'outOfRange'],
  ['63, 5', 'unreadable'],
  ['R 31 R 32', 'unreadable'],
  ['OD 41', 'oneEye'],
  ['41/38', 'ambiguous'],
  ['PD 64 R 31 L 31', 'sumMismatch'],
  ['far 59 near 62', 'nearMismatch'],
  ['1e2', 'unreadable'],
  ['31/32/63', 'unreadable'],
  ['near 59', 'empty'],
  ['62-64', 'unreadable'],
  ['6'.repeat(KNOWN_PD_LIMIT + 1), 'unreadable'],
  ['31.5', 'oneEye'],
  ['63/31.5', 'pairMismatch'],
  ['63 5', 'pairMismatch'],
  ['70/55', 'pairMismatch'],
  ['22/40', 'pairMismatch'],
  ['18', 'outOfRange'],
  ['80.1', 'outOfRange'],
  ['635', 'outOfRange'],
  ['19/19', 'outOfRange'],
])('refuses %j as %s', (text, error) => {
  expect(parseKnownPd(text)).toEqual({error});
});

test('right and left add up, with either decimal mark', () => {
  const half = fc.integer({min: 56, max: 70}).map((halves) => halves / 2);
  fc.assert(
    fc.property(half, half, fc.constantFrom('.', ','), (right, left, mark) => {
      expect(parseKnownPd(`${right}/${left}`.replaceAll('.', mark))).toEqual({
        farPdMm: right + left,
        nearPdMm: null,
        rightPdMm: right,
        leftPdMm: left,
      });
    }),
  );
});

test('any text gives an error or a PD in range', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0123456789.,/ +-mRL')}), (text) => {
      const {error, farPdMm} = parseKnownPd(text);
      expect(error ? farPdMm === undefined : farPdMm >= 40 && farPdMm <= 80).toBe(true);
    }),
  );
});
