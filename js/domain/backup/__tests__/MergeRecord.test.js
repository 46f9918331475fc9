import fc from 'fast-check';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {STAND_IN_TIME} from '../../records/Soundness';
import {mergeRecord} from '../MergeRecord';

const [EARLIER, LATER] = ['2026-05-01T10:00:00.000Z', '2026-06-01T10:00:00.000Z'];
const merge = (here, theirs) => mergeRecord(here, theirs, {isOnDevice: Boolean, standInName: 'Recovered'});
const later = (record, changes) => ({...record, ...changes, updatedAt: LATER});

const filledPaths = (value, path = '') =>
  value instanceof Object
    ? Object.entries(value).flatMap(([key, part]) => filledPaths(part, `${path}/${key}`))
    : [null, '', false].includes(value)
      ? []
      : [path];

test('whatever its fields are called, a merge blanks none, mixes no part, and a second changes nothing', () => {
  const PLAIN = {noNullPrototype: true};
  const leaf = fc.constantFrom(null, '', false, 0, 1, 'text', true);
  const part = fc.option(fc.record({first: leaf, second: leaf}, PLAIN));
  const copy = fc.record({plain: leaf, other: leaf, part, updatedAt: fc.constantFrom(null, EARLIER, LATER)}, PLAIN);
  fc.assert(
    fc.property(copy, copy, (here, theirs) => {
      const merged = merge(here, theirs);
      expect(filledPaths(merged)).toEqual(expect.arrayContaining(filledPaths(here)));
      expect([here.part, theirs.part]).toContain(merged.part);
      expect(merge(merged, theirs)).toEqual(merged);
    }),
    {seed: 22, numRuns: 1000},
  );
});

test('a frame and fitting heights outlive a later copy that lacks them', () => {
  const paper = makePrescription();
  const choices = {
    frame: {lensWidthMm: 52, bridgeMm: 18, armMm: 140, lensHeightMm: null},
    fittingHeights: {source: 'typed', rightMm: 20, leftMm: 21, errorMm: null, frameSize: '52-18'},
  };
  expect(merge({...paper, ...choices}, later(paper, {note: 'New'}))).toMatchObject({...choices, note: 'New'});
});

test('a typed PD never takes one copy’s total with the other’s eyes', () => {
  const pd = makeTypedPd();
  const retyped = later(pd, {farPdMm: 64, rightPdMm: null, leftPdMm: null, note: 'New'});
  expect(merge(pd, retyped)).toEqual(later(pd, {note: 'New'}));
  expect(merge(retyped, later(pd))).toEqual(retyped);
});

test('a scan that was moved later takes all its new numbers', () => {
  const scan = makeMeasurement({scaleMethod: 'card', scaleError: 0.007, irisMm: 12.4, farPdMm: 66.5});
  const moved = later(scan, {profileId: 'kim', scaleMethod: 'average', scaleError: null, irisMm: 11.7, farPdMm: 62.8});
  expect(merge(scan, moved)).toEqual(moved);
});

test('an eye with a prism is never put on contact lenses', () => {
  const glasses = makePrescription({rightEye: {sph: -1, verticalPrism: 1, verticalBase: 'up'}});
  const contacts = makePrescription({...glasses, kind: 'contacts', rightEye: {sph: -1}, updatedAt: LATER});
  expect(merge(glasses, contacts)).toEqual(later(glasses));
});

test.each([
  ['Papa', 'Papa'],
  ['Recovered (2)', 'José'],
])('a stand-in that was edited, and is called %s, gets its details back as %s', (name, nameAfter) => {
  const calibration = {irisMm: 12, method: 'card', scaleError: null, calibratedAt: EARLIER};
  const real = makeProfile({name: 'José', fullName: 'José Ruiz', birthDate: '1968-04-02', calibration});
  const standIn = makeProfile({id: real.id, name, createdAt: STAND_IN_TIME, updatedAt: LATER});
  expect(merge(standIn, real)).toEqual(later(real, {name: nameAfter}));
});
