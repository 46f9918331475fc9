import fc from 'fast-check';
import {COLUMNS, formatPower, formatValue} from '../Format';
import {FIELDS} from '../FieldTable';
import {cellText, readCell} from '../FormText';
import {parseValue} from '../Parse';
import {cellAfter, tilesOf} from '../Tiles';

const rows = (columns, texts, result) => columns.flatMap((column) => texts.map((text) => [column, text, result]));
const POWERS = ['sph', 'cyl'];

test.each([
  ...rows(POWERS, ['-1.25', '-1,25', '−1.25', '- 1.25', '-1.25 D', '-١٫٢٥'], {value: -1.25}),
  ...rows(POWERS, ['–1.25', ' -1.25dpt ', '－１．２５', '-१.२५', '\u200e-1.25', '1.25-', '-1.250', '-01.25 DS'], {
    value: -1.25,
  }),
  ...rows(POWERS, ['-150'], {value: -1.5}),
  ...rows(POWERS, ['+225'], {value: 2.25}),
  ...rows(POWERS, ['-075'], {value: -0.75}),
  ...rows(POWERS, ['-10', '-1000'], {value: -10}),
  ...rows(POWERS, ['+.5', '+0,5'], {value: 0.5}),
  ...rows(['sph'], ['PL', 'plano', 'Plano DS', '∞', '0', '-0.00', '000'], {value: 0}),
  ...rows(['cyl'], ['DS', 'D.S.', 'SPH', 'sphere', '0.00', '-0', 'pl'], {value: null}),
  ...rows(COLUMNS, ['', '  ', '--', '—', '-', '/'], {value: null}),
  ...rows(['add'], ['0.00', '0'], {value: null}),
  ...rows(POWERS, ['(-0,50)', 'C-0.50', '-50度'], {value: -0.5}),
  ...rows(POWERS, ['-1·25'], {value: -1.25}),
  ...rows(POWERS, ['SPH -2.50', 'PWR -2.50', 'Sph.: -2,50'], {value: -2.5}),
  ...rows([...POWERS, 'add'], ['Add +2.00', '+2.00 OU', '+2.00 D'], {value: 2}),
  ...rows(POWERS, ['-300度'], {value: -3}),
  ...rows(['sph'], ['±0.00', '平光'], {value: 0}),
  ...rows(POWERS, ['±1.00'], {error: 'sign', choices: [-1, 1]}),
  ...rows(POWERS, ['-75'], {error: 'meant', choices: [-0.75]}),
  ...rows(POWERS, ['-50'], {error: 'meant', choices: [-0.5]}),
  ...rows(['cyl'], ['-1.27'], {value: -1.27, unusual: true}),
  ...rows(['sph'], ['BAL', 'balance', 'Bal.'], {value: null, balance: true}),
  ...rows(['horizontalPrism'], ['1.5 in', '1,50Δ BI', '1.5 base in', '1.5 nasal'], {value: 1.5, base: 'in'}),
  ...rows(['verticalPrism'], ['2', '2 BI'], {error: 'base', amount: 2, choices: ['up', 'down']}),
  ...rows(['verticalPrism'], ['1/2 BU', '½ BU', '1/2Δ base up'], {value: 0.5, base: 'up'}),
  ...rows(['verticalPrism'], ['¾ BD', '3/4 down'], {value: 0.75, base: 'down'}),
  ...rows(['verticalPrism'], ['1½ BU', '1 ½ BU', '1 1/2 BU', '1-1/2 BU'], {value: 1.5, base: 'up'}),
  ...rows(['verticalPrism'], ['1/2'], {error: 'base', amount: 0.5, choices: ['up', 'down']}),
  ...rows(['verticalPrism'], ['1/3 BU', '⅓ BU', '11/2 BU', '1 5 BU'], {error: 'notNumber'}),
  ...rows(['horizontalPrism', 'verticalPrism'], ['2 BO 1 BU'], {error: 'twoPrisms'}),
  ...rows(POWERS, ['-1¼'], {value: -1.25}),
  ...rows(['baseCurve'], ['8,6', 'BC 8.6', '8.60 mm'], {value: 8.6}),
  ...rows(['baseCurve', 'diameter', 'vertexMm'], ['86'], {error: 'range'}),
  ...rows(POWERS, ['1.25', '125'], {error: 'sign', choices: [-1.25, 1.25]}),
  ...rows(['add'], ['1.25', '+1,25', '125'], {value: 1.25}),
  ...rows(['sph'], ['-1.3', '+0.12', '1.3'], {error: 'step'}),
  ...rows(['cyl'], ['-0.37'], {value: -0.37}),
  ...rows(['sph'], ['-20.25', '+21', '-99999'], {error: 'range'}),
  ...rows(['cyl'], ['-10.25', '+11'], {error: 'range'}),
  ...rows(['add'], ['+0.50', '4.25', '-1.25'], {error: 'range'}),
  ...rows(POWERS, ['.', 'abc', '-1 5', '-١ ٥', '-05', '+-1', '-1-', '-1e1', '-1.2.5', '-1.255', '-1.25 x 90'], {
    error: 'notNumber',
  }),
  ...rows(['sph'], ['DS', '-'.repeat(100000)], {error: 'notNumber'}),
  ...rows(['axis'], ['090', 'x 90', '90°', '×90', 'Axis 90', '90º', '٩٠', '90.0'], {value: 90}),
  ...rows(['axis'], ['0', '000', '180'], {value: 180}),
  ...rows(['axis'], ['77.5', '77,5', '181', '-5', '9 0', 'x', 'ninety'], {error: 'axis'}),
])('case %#: %s', (column, text, result) => {
  expect([text, parseValue(column, text)]).toEqual([text, result]);
});

test.each([
  ['HIGH', {value: null, addLevel: 'HIGH'}],
  ['Med', {value: null, addLevel: 'MID'}],
  ['mid', {value: null, addLevel: 'MID'}],
  ['low N', {value: null, addLevel: 'LOW', addDesign: 'N'}],
  ['+2.00 D', {value: 2, addDesign: 'D'}],
  ['+1.50N', {value: 1.5, addDesign: 'N'}],
  ['+2.50 HI', {value: null, addLevel: 'HIGH'}],
  ['LOW (+1.25)', {value: null, addLevel: 'LOW'}],
  ['Add 2,5', {value: 2.5}],
  ['D', {error: 'notNumber'}],
])('a contact lens add of %s', (text, result) => {
  expect(parseValue('add', text, 'contacts')).toEqual(result);
});

test('powers carry a sign and two decimals, and a blank stays blank', () => {
  expect([-2.25, 0.5, 0, -0, null].map(formatPower)).toEqual(['−2.25', '+0.50', '+0.00', '+0.00', '']);
  expect([90, null].map((axis) => formatValue('axis', axis))).toEqual(['90°', '']);
});

test('every sphere reads the same in any script, decimal mark, spacing and unit', () => {
  const style = fc.record({
    zero: fc.constantFrom(0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xff10),
    mark: fc.constantFrom('.', ',', '٫', ''),
    minus: fc.constantFrom('-', '−', '–'),
    gap: fc.constantFrom('', ' ', '\u00a0'),
    unit: fc.constantFrom('', 'D', 'DS', 'dpt'),
  });
  fc.assert(
    fc.property(fc.integer({min: -80, max: 80}), style, (quarters, {zero, mark, minus, gap, unit}) => {
      const digits = Math.abs(quarters / 4)
        .toFixed(2)
        .replace('.', mark)
        .replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)));
      expect(parseValue('sph', `${quarters < 0 ? minus : '+'}${gap}${digits}${gap}${unit}`)).toEqual({
        value: quarters / 4,
      });
    }),
    {numRuns: 500, seed: 17},
  );
});

test('any text gives an error, a blank or a value within the limits, and never a guessed sign', () => {
  const typed = fc.oneof(fc.string(), fc.string({unit: fc.constantFrom(...'+-0125789., x'), maxLength: 6}));
  fc.assert(
    fc.property(fc.constantFrom(...COLUMNS), typed, (column, text) => {
      const {value, error} = parseValue(column, text);
      if (error || value === null) {
        return true;
      }
      const signed = !POWERS.includes(column) || value === 0 || text.includes(value < 0 ? '-' : '+');
      return signed && value >= FIELDS[column].min && value <= FIELDS[column].max;
    }),
    {numRuns: 3000, seed: 17},
  );
});

describe('tiles', () => {
  const textsOf = (column, kind) => tilesOf(column, kind).flatMap((tile) => tile.rows.flat());

  test.each([
    ['sph', 'glasses', 161],
    ['cyl', 'glasses', 80],
    ['axis', 'glasses', 180],
    ['add', 'glasses', 14],
    ['add', 'contacts', 51],
  ])('reach every allowed %s of %s once, in the form’s own spelling', (column, kind, allowed) => {
    const texts = textsOf(column, kind);
    expect([texts.length, new Set(texts).size]).toEqual([allowed, allowed]);
    expect(texts.map((text) => cellText(readCell(column, text, kind), column))).toEqual(texts);
  });

  test('go on to the next value, past the axis of no cylinder, and stop after the last', () => {
    expect(cellAfter('rightEye.cyl', '−0.50')).toBe('rightEye.axis');
    expect(cellAfter('rightEye.cyl', '')).toBe('rightEye.add');
    expect(cellAfter('rightEye.add', '')).toBe('leftEye.sph');
    expect(cellAfter('leftEye.add', '+2.00')).toBeUndefined();
  });
});
