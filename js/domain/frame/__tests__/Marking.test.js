import fc from 'fast-check';
import {FRAME_LIMITS} from '../FrameLimits';
import {markingOf, readLength, readMarking} from '../Marking';

test.each([
  '52□18-140',
  '52-18-140',
  '52 18 140',
  '52/18/140',
  ' 52 ▢ 18 – 140\n',
  '52口18ー140',
  '52[]18 140',
  '52o18-140',
  '52x18x140',
  '52,18,140',
  '52.18.140',
  '52.0 18,0 140',
  '52mm - 18mm - 140mm',
  '5218140',
  '52018-140',
  '140 52□18',
  '５２□１８－１４０',
  '\u200f٥٢-١٨-١٤٠',
  'RB5154 2000 52□18 140',
  'MOD.3016 C42 52□18-140 3N',
  'Lens width: 52 mm\nBridge: 18 mm\nTemple length: 140 mm',
])('%j is 52-18-140', (text) => {
  expect(readMarking(text)).toEqual({lensWidthMm: 52, bridgeMm: 18, armMm: 140});
});

test.each(['52/18', '52□18', '52-18-', '5218', '52,18', '52□18 C2'])('%j has no arm', (text) => {
  expect(readMarking(text)).toEqual({lensWidthMm: 52, bridgeMm: 18, armMm: null});
});

test('half millimetres are kept', () => {
  expect(markingOf(readMarking('52,5-17.5-140'))).toBe('52.5-17.5-140');
});

test.each([
  '',
  'medium',
  '52',
  '18-52-140',
  '5-18-140',
  '52-81-140',
  '520-18-140',
  '52-18-14',
  '52-18-1400',
  '5.2-1.8-14',
  'RB 5218',
  '52-18-140 or 54-18-145',
  'Lens width 52, lens height 38, bridge 18, arm 140',
  `52-18-140${' '.repeat(1000)}`,
])('%j is no frame', (text) => {
  expect(readMarking(text)).toBeNull();
});

test('any size reads back through any separators', () => {
  const [width, bridge, arm] = ['lensWidthMm', 'bridgeMm', 'armMm'].map((field) => fc.integer(FRAME_LIMITS[field]));
  const separator = fc.constantFrom('-', ' ', '□', '/', ' x ', '·', ',', '.', ' mm ', '—', '_', '*');
  fc.assert(
    fc.property(width, bridge, arm, separator, separator, (lensWidthMm, bridgeMm, armMm, first, second) => {
      const frame = readMarking(`${lensWidthMm}${first}${bridgeMm}${second}${armMm}`);
      expect(frame).toEqual({lensWidthMm, bridgeMm, armMm});
      expect(readMarking(markingOf(frame))).toEqual(frame);
    }),
  );
});

test.each([
  ['21', 21],
  ['21,5 mm', 21.5],
  ['٢١٫٥', 21.5],
  ['21.', 21],
  ['', null],
  ['2.1', null],
  ['-21', null],
  ['21 22', null],
  ['2e1', null],
])('the length %j is %p', (text, value) => {
  expect(readLength(text, {min: 8, max: 45})).toBe(value);
});
