import fc from 'fast-check';
import {makeEye, makePrescription} from '../../../../test/records';
import {adviseOnFrame, indexOf} from '../FrameAdvice';
import {readMarking} from '../Marking';
import {sagMm, thickestPart} from '../Thickness';

const frameOf = (marking, lensHeightMm = null) => ({...readMarking(marking), lensHeightMm});

function orderOf(pd, rightEye, leftEye = rightEye) {
  const far = Array.isArray(pd)
    ? {both: pd[0] + pd[1], right: pd[0], left: pd[1]}
    : {both: pd, right: null, left: null};
  return {pds: {far}, lenses: rightEye ? makePrescription({rightEye, leftEye}) : null};
}

const thickest = (advice, side = 'right') => advice.thicknesses.map((row) => Number(row[side].mm.toFixed(2)));

// A surface of power F has the radius R = 1000 (n − 1) / F, and at r from its centre the sag R − √(R² − r²).
test('a sag is that of a sphere', () => {
  expect(sagMm(10, 1.5, 30)).toBeCloseTo(50 - 40);
  expect(sagMm(0, 1.5, 30)).toBe(0);
});

// r = 52 / 2 + 6 = 32, and the front is +2.75.
//   n     centre  back    back's R, sag   front's R, sag   edge
//   1.50  2.0     −9.260  53.99, 10.504   181.82, 2.838    9.67
//   1.60  1.5     −9.257  64.82, 8.450    218.18, 2.359    7.59
//   1.67  1.5     −9.257  72.38, 7.458    243.64, 2.111    6.85
//   1.74  1.5     −9.257  79.94, 6.684    269.09, 1.909    6.27
test('−6.50 with a narrow PD makes thick edges in a wide frame, and a smaller one is named', () => {
  const advice = adviseOnFrame(orderOf(58, {sph: -6.5}), frameOf('52-18'));
  expect(advice).toMatchObject({offsets: {right: 6, left: 6}, fit: 'tooWide', sizes: {minMm: 58, maxMm: 64}});
  expect(thickest(advice)).toEqual([9.67, 7.59, 6.85, 6.27]);
  expect(advice.suggested).toMatchObject({index: 1.74, right: {part: 'edge'}});
});

// r = 29, the front is +12 and the edge 1 mm.
//   1.50: front's R 41.67, sag 11.748; back −6.699, R 74.63, sag 5.865; centre 1 + 11.748 − 5.865 = 6.88
//   1.67: front's R 55.83, sag 8.122; back −6.447, R 103.93, sag 4.128; centre 4.99
test('+6.00 is thickest at the centre', () => {
  const advice = adviseOnFrame(orderOf(64, {sph: 6}), frameOf('52-18'));
  expect(thickest(advice)).toEqual([6.88, expect.any(Number), 4.99, expect.any(Number)]);
  expect(advice).toMatchObject({fit: 'suits', suggested: {index: 1.67, right: {part: 'centre'}}});
});

// The front is +4.25, R 117.65, with a sag of 3.630 at r = 29 and 1.751 at the top, where r = √(3² + 20²).
//   −5 along a line: back −9.274, R 53.91, sag 8.464 at 29 and 3.937 at the top
//   −2 along a line: back −6.274, R 79.69, sag 5.464 at 29
test('a cylinder thickens the side at 90°, and the top and bottom at 180°', () => {
  const at = (axis, lensHeightMm) =>
    thickest(adviseOnFrame(orderOf(64, {sph: -2, cyl: -3, axis}), frameOf('52-18', lensHeightMm)))[0];
  expect(at(90, 40)).toBeCloseTo(2 + 8.464 - 3.63);
  expect(at(180, 26)).toBeCloseTo(2 + 5.464 - 3.63);
  // The thickest point lies a little to the temple's side of the top.
  expect(at(180, 40)).toBeGreaterThan(2 + 3.937 - 1.751);
  expect(at(180, 40)).toBeLessThan(2 + 3.937 - 1.751 + 0.2);
});

//   −1.00, r = 30: front +5.5, sag 5.093; back −6.541, sag 6.133; edge 3.04
//   −5.00, r = 28: front +3.5, sag 2.771; back −8.516, sag 7.107; edge 6.34
test('unlike eyes each have their own offset and edge, and the thicker one picks the index', () => {
  const advice = adviseOnFrame(orderOf([31, 33], {sph: -1}, {sph: -5}), frameOf('52-18'));
  expect(advice.offsets).toEqual({right: 4, left: 2});
  expect([thickest(advice)[0], thickest(advice, 'left')[0]]).toEqual([3.04, 6.34]);
  expect(advice.suggested.index).toBe(1.6);
});

//   The far edge is the nose's, at r = 22 + 2: front +4, sag 2.326; back −8.021, sag 4.806; edge 4.48
test('a frame that is too narrow is thickest by the nose', () => {
  const advice = adviseOnFrame(orderOf(64, {sph: -4}), frameOf('44-16'));
  expect(advice).toMatchObject({offsets: {right: -2}, fit: 'tooNarrow', suggested: {index: 1.5}});
  expect(thickest(advice)[0]).toBe(4.48);
});

test('weak lenses allow a wider frame than strong ones', () => {
  const fitFor = (sph) => adviseOnFrame(orderOf(62, {sph}), frameOf('52-18')).fit;
  expect([fitFor(-1.5), fitFor(-4), fitFor(4)]).toEqual(['suits', 'tooWide', 'tooWide']);
});

test('reading glasses are centred on the near PD', () => {
  const order = {...orderOf(64, {sph: 2}), usesNearPd: true};
  order.pds.near = {both: 60, right: 29.5, left: 30.5};
  expect(adviseOnFrame(order, frameOf('50-18')).offsets).toEqual({right: 4.5, left: 3.5});
});

test('a prism thickens the edge at its base', () => {
  const lens = {side: 'right', widthMm: 50, heightMm: 36, offsetMm: 0};
  const eye = makeEye({sph: -6, horizontalPrism: 2, horizontalBase: 'out'});
  const gainMm = thickestPart(eye, lens, 1.5).mm - thickestPart(makeEye({sph: -6}), lens, 1.5).mm;
  // 2Δ over 25 mm is 1 mm at 1.50, and a little more keeps the thinnest point, now off centre, thick enough.
  expect(gainMm).toBeGreaterThan(1);
  expect(gainMm).toBeLessThan(1.1);
});

test('a balance eye gets a lens like the other, and a blank eye no estimate', () => {
  const rowFor = (leftEye) => adviseOnFrame(orderOf(62, {sph: -3}, leftEye), frameOf('50-18')).thicknesses[0];
  expect(rowFor({balance: true}).left).toEqual(rowFor({balance: true}).right);
  expect(rowFor({}).left).toBeNull();
});

test('curves too steep to span the lens give no figure', () => {
  const {thicknesses, suggested} = adviseOnFrame(orderOf(60, {sph: -20}), frameOf('54-18'));
  expect(thicknesses[0]).toMatchObject({right: null, maxMm: Infinity});
  expect(suggested.index).toBe(1.74);
});

test('a chosen index stands in place of the suggested one', () => {
  const order = orderOf(64, {sph: 6});
  const indexWith = (changes) => indexOf({...order, lenses: {...order.lenses, ...changes}});
  const frame = frameOf('52-18');
  expect([indexWith({}), indexWith({frame}), indexWith({frame, lensIndex: 1.5})]).toEqual([null, 1.67, 1.5]);
});

const quarters = (limit) => fc.integer({min: -4 * limit, max: 4 * limit}).map((count) => count / 4);

test('the example size can be typed, and suits', () => {
  const eyePd = fc.integer({min: 44, max: 80}).map((halves) => halves / 2);
  fc.assert(
    fc.property(eyePd, fc.integer({min: -4, max: 0}), quarters(10), (right, more, sph) => {
      const order = orderOf([right, right + more], {sph});
      const {example} = adviseOnFrame(order, null).sizes;
      expect(adviseOnFrame(order, frameOf(`${example.lensWidthMm}-${example.bridgeMm}`)).fit).toBe('suits');
    }),
    {numRuns: 40},
  );
});

test('either cylinder sign gives the same lenses, and a higher index is never thicker', () => {
  fc.assert(
    fc.property(quarters(7), quarters(3), fc.integer({min: 1, max: 90}), (sph, cyl, axis) => {
      const [one, other] = [
        {sph, cyl, axis},
        {sph: sph + cyl, cyl: -cyl, axis: axis + 90},
      ].map((eye) => thickest(adviseOnFrame(orderOf(63, eye), frameOf('51-19'))));
      expect(other).toEqual(one);
      expect(one).toEqual([...one].sort((a, b) => b - a));
    }),
    {numRuns: 40},
  );
});
