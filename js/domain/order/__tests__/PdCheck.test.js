import {makeMeasurement, makePrecisePd, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {currentPd} from '../../optics/CurrentPd';
import {buildOrder} from '../Order';
import {singleVisionToleranceMm} from '../Tolerance';

const today = '2026-04-01';
const glasses = (eye, more) => makePrescription({rightEye: eye, leftEye: eye, ...more});
const eyes = {rightPdMm: 31, leftPdMm: 31.8};
const progressives = glasses({sph: -0.5, add: 2});
const total = makeTypedPd({farPdMm: 63, rightPdMm: null, leftPdMm: null});

function judge(measurements, prescription) {
  const profile = makeProfile();
  return buildOrder({profile, pd: currentPd(measurements, profile, today), prescription, today}).verdict;
}

test.each([
  ['−1.00', {sph: -1}, 6.7],
  ['+2.00', {sph: 2}, 3.4],
  ['−7.00', {sph: -7}, 2.5],
  ['a pure −2.00 cylinder at 90°', {sph: 0, cyl: -2, axis: 90}, 3.4],
  ['a pure −2.00 cylinder at 180°', {sph: 0, cyl: -2, axis: 180}, Infinity],
  ['−1.00 −2.00 × 45°', {sph: -1, cyl: -2, axis: 45}, 3.4],
  ['no stored power', {}, null],
])('the tolerance for %s', (_, eye, mm) => {
  expect(singleVisionToleranceMm(glasses(eye))).toBe(mm);
});

test('opposite powers do not cancel, and a balance eye does not halve the other', () => {
  expect(singleVisionToleranceMm(makePrescription({rightEye: {sph: -1}, leftEye: {sph: 1}}))).toBe(6.7);
  expect(singleVisionToleranceMm(makePrescription({rightEye: {sph: -1}, leftEye: {balance: true}}))).toBe(6.7);
});

test('a scan on the average iris will do for weak lenses only', () => {
  expect(judge([makeMeasurement()], glasses({sph: -0.75}))).toMatchObject({kind: 'closeEnough', advice: null});
  expect(judge([makeMeasurement()], glasses({sph: -1.75}))).toMatchObject({kind: 'tooRough', advice: 'precise'});
});

test("a precise measurement and an optician's PD will do for −7.00", () => {
  expect(judge([makePrecisePd()], glasses({sph: -7})).closeEnough).toBe(true);
  expect(judge([makeTypedPd()], glasses({sph: -7})).closeEnough).toBe(true);
});

test('the unrounded error is judged', () => {
  const passes = (solvedErrorMm) => judge([makePrecisePd({solvedErrorMm})], glasses({sph: -7})).closeEnough;
  expect([passes(2.499), passes(2.501)]).toEqual([true, false]);
});

test('reading glasses are judged by sphere plus add', () => {
  expect(judge([makeMeasurement()], glasses({sph: 0.5, add: 2}, {purpose: 'reading'})).toleranceMm).toBe(2.7);
});

test("progressives pass on an optician's total after as many scans as were promised", () => {
  const first = judge([total], progressives);
  expect(first).toMatchObject({kind: 'progressiveNoEyes', advice: 'measure'});
  const after = (length) => judge([total, ...Array.from({length}, () => makeMeasurement(eyes))], progressives);
  expect(after(first.moreScans - 1)).toMatchObject({kind: 'progressiveTooRough', moreScans: 1});
  expect(after(first.moreScans)).toMatchObject({kind: 'progressive', closeEnough: true});
  expect(judge([makeTypedPd()], progressives).closeEnough).toBe(true);
});

test('when no number of scans would do, the advice is a precise measurement, and after two an optician', () => {
  const rough = () => makePrecisePd({...eyes, solvedErrorMm: 1.9});
  expect(judge([makeMeasurement(eyes)], progressives)).toMatchObject({advice: 'precise', moreScans: null});
  expect(judge([rough()], progressives).advice).toBe('precise');
  expect(judge([rough(), rough()], progressives).advice).toBe('typedPd');
});

test('the sample face never passes, and contacts and blank powers get no verdict', () => {
  expect(judge([makeMeasurement({sample: true})], glasses({sph: -7}))).toMatchObject({advice: 'measure'});
  expect(judge([makeMeasurement({sample: true})], glasses({sph: -0.5}))).toBeNull();
  expect(judge([makeMeasurement()], glasses({sph: -1}, {kind: 'contacts'}))).toBeNull();
  expect(judge([makeMeasurement()], glasses({}))).toBeNull();
  expect(judge([makeMeasurement()], null)).toBeNull();
});
