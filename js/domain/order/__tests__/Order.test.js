import fc from 'fast-check';
import {makeMeasurement, makePrescription, makeTypedPd} from '../../../../test/records';
import {glassesChoices, lensesFor, missingValue, transposed} from '../Lenses';
import {exactPds, orderPds} from '../PdValues';
import {singleVisionToleranceMm} from '../Tolerance';

const glasses = (rightEye) => makePrescription({rightEye});

describe('the other cylinder sign', () => {
  test.each([
    [
      {sph: -2.25, cyl: -0.5, axis: 90},
      {sph: -2.75, cyl: 0.5, axis: 180},
    ],
    [
      {sph: 1, cyl: 1.25, axis: 180},
      {sph: 2.25, cyl: -1.25, axis: 90},
    ],
    [
      {cyl: -0.75, axis: 91, add: 2},
      {sph: -0.75, cyl: 0.75, axis: 1, add: 2},
    ],
    [{sph: -3}, {sph: -3, cyl: null, axis: null}],
  ])('%j becomes %j', (eye, expected) => {
    expect(transposed(glasses(eye)).rightEye).toMatchObject(expected);
  });

  test('is the same lens', () => {
    const quarters = (limit) => fc.integer({min: -4 * limit, max: 4 * limit}).map((steps) => steps / 4);
    const eyes = fc.record({sph: quarters(20), cyl: quarters(10), axis: fc.integer({min: 1, max: 180})});
    fc.assert(
      fc.property(eyes, (eye) => {
        const [before, after] = [glasses(eye), transposed(glasses(eye))];
        expect(transposed(after).rightEye).toEqual(before.rightEye);
        expect(singleVisionToleranceMm(after)).toBe(singleVisionToleranceMm(before));
      }),
      {seed: 1},
    );
  });
});

test.each([
  [{sph: -2.25, cyl: -0.5, axis: 90, add: 1.5}, -0.75],
  [{sph: -2, add: 2}, 0],
  [{add: 2.5}, 2.5],
  [{balance: true, add: 2}, null],
])('reading glasses for %j have a sphere of %s and no add', (eye, sph) => {
  expect(lensesFor(glasses(eye), 'reading').rightEye).toMatchObject({...eye, sph, add: null});
});

test.each([
  [null, {sph: -1}, ['distance']],
  ['reading', {sph: 2}, ['reading']],
  ['computer', {sph: 1}, ['computer']],
  ['progressive', {sph: -1}, ['progressive', 'distance']],
  [null, {sph: -1, add: 2}, ['progressive', 'distance', 'reading']],
  ['reading', {sph: -1, add: 2}, ['reading', 'progressive', 'distance']],
  ['computer', {sph: -1, add: 1}, ['computer', 'distance']],
  [null, {sph: -1, add: 2, intermediateAdd: 1}, ['progressive', 'distance', 'reading', 'computer']],
])('a prescription for %s with %j can make %j', (purpose, rightEye, choices) => {
  expect(glassesChoices(makePrescription({purpose, rightEye}))).toEqual(choices);
});

test.each([
  [{sph: -2, add: 2.25, intermediateAdd: 1.25}, -0.75],
  [{sph: -2, add: 1}, -1],
])('computer glasses for %j have a sphere of %s', (eye, sph) => {
  expect(lensesFor(glasses(eye), 'computer').rightEye).toMatchObject({sph, add: null, intermediateAdd: null});
});

test.each([
  ['progressive', {sph: 1, add: 2}, {sph: 1}, 'oneAdd'],
  ['progressive', {sph: 1}, {sph: 1}, 'add'],
  ['progressive', {sph: 1, add: 2}, {balance: true}, null],
  ['progressive', {add: 2}, {add: 2}, null],
  ['computer', {sph: 1, add: 2, intermediateAdd: 1}, {sph: 1, add: 2}, 'oneAdd'],
  ['reading', {sph: 2}, {sph: 2}, null],
  ['distance', {sph: 1, add: 2}, {sph: 1}, null],
  ['distance', {sph: -1}, {}, 'leftEye'],
  ['distance', {}, {sph: -1}, 'rightEye'],
  ['distance', {sph: 0}, {sph: -1}, null],
])('%s glasses for %j and %j lack %s', (kind, rightEye, leftEye, missing) => {
  expect(missingValue(makePrescription({rightEye, leftEye}), kind)).toBe(missing);
});

describe('PDs', () => {
  test("each eye's near PD is its far PD × d / (d + 27)", () => {
    const scan = makeMeasurement({farPdMm: 64, rightPdMm: 30, leftPdMm: 34, nearPdMm: 58.7, readingDistanceMm: 300});
    expect(exactPds(scan, 400)).toMatchObject({near: {both: 58.7, right: 27.5, left: 31.2}, readingDistanceMm: 300});
    expect(exactPds(makeTypedPd(), 400).near).toEqual({both: 58.1, right: 28.6, left: 29.5});
  });

  test('62.6 is ordered as 62.5, which is 30.0 and 32.5', () => {
    const {far} = orderPds(makeMeasurement({farPdMm: 62.6, rightPdMm: 30.1, leftPdMm: 32.5}));
    expect(far).toEqual({both: 62.5, right: 30, left: 32.5});
  });

  test('one PD is never split in two by guesswork', () => {
    expect(orderPds(makeMeasurement())).toMatchObject({far: {right: null, left: null}, near: {right: null}});
  });

  test('rounded values are halves, add up, and stay within half a millimetre', () => {
    const tenths = fc.integer({min: 200, max: 400});
    fc.assert(
      fc.property(tenths, tenths, fc.integer({min: 300, max: 500}), (right, left, distance) => {
        const pd = {farPdMm: (right + left) / 10, rightPdMm: right / 10, leftPdMm: left / 10};
        const {far, near} = orderPds(makeTypedPd(pd), distance);
        expect(exactPds(makeTypedPd(pd), distance).far).toEqual({both: pd.farPdMm, right: right / 10, left: left / 10});
        for (const [rounded, share] of [
          [far, 1],
          [near, distance / (distance + 27)],
        ]) {
          expect(rounded.right + rounded.left).toBe(rounded.both);
          expect([rounded.right % 0.5, rounded.left % 0.5]).toEqual([0, 0]);
          expect(Math.abs(rounded.both - pd.farPdMm * share)).toBeLessThan(0.5);
          expect(Math.abs(rounded.right - pd.rightPdMm * share)).toBeLessThan(0.5);
          expect(Math.abs(rounded.left - pd.leftPdMm * share)).toBeLessThan(0.5);
        }
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
