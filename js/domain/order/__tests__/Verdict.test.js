import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {singleVisionToleranceMm} from '../Tolerance';
import {pdVerdict} from '../Verdict';

const glasses = (eye, more) => makePrescription({rightEye: eye, leftEye: eye, ...more});
const calibration = {irisMm: 11.9, method: 'knownPd', scaleError: 0.009, calibratedAt: '2026-03-01T12:00:00.000Z'};
const ownScale = {irisMm: 11.9, scaleMethod: 'knownPd', scaleError: 0.009};
const eyes = {rightPdMm: 31, leftPdMm: 31.8};
const judge = (measurement, prescription, profile) =>
  pdVerdict({measurement, prescription, profile: makeProfile(profile)});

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
  expect(judge(makeMeasurement(), glasses({sph: -1}))).toMatchObject({kind: 'closeEnough', remedy: null});
  expect(judge(makeMeasurement(), glasses({sph: -1.75}))).toMatchObject({kind: 'tooRough', remedy: 'calibration'});
  expect(judge(makeMeasurement(), glasses({sph: -7}), {calibration})).toMatchObject({remedy: 'measure'});
});

test("a calibrated scan and an optician's PD will do for −7.00", () => {
  expect(judge(makeMeasurement(ownScale), glasses({sph: -7}), {calibration}).closeEnough).toBe(true);
  expect(judge(makeTypedPd(), glasses({sph: -7})).closeEnough).toBe(true);
});

test('reading glasses are judged by sphere plus add', () => {
  expect(judge(makeMeasurement(), glasses({sph: 0.5, add: 2}, {purpose: 'reading'})).toleranceMm).toBe(2.7);
});

test.each([{purpose: 'progressive'}, {purpose: null}])('progressives need each eye within 1 mm: %j', (purpose) => {
  const prescription = glasses({sph: -0.5, add: 2}, purpose);
  expect(judge(makeMeasurement(eyes), prescription)).toMatchObject({kind: 'progressiveTooRough', toleranceMm: 1});
  expect(judge(makeMeasurement(ownScale), prescription, {calibration})).toMatchObject({
    kind: 'progressiveNoEyes',
    closeEnough: false,
    remedy: 'measure',
  });
  expect(judge(makeTypedPd(), prescription)).toMatchObject({kind: 'progressive', closeEnough: true});
});

test('the sample face never passes, and contacts and blank powers get no verdict', () => {
  expect(judge(makeMeasurement({sample: true}), glasses({sph: -7}))).toMatchObject({remedy: 'measure'});
  expect(judge(makeMeasurement({sample: true}), glasses({sph: -1}))).toBeNull();
  expect(judge(makeMeasurement(), glasses({sph: -1}, {kind: 'contacts'}))).toBeNull();
  expect(judge(makeMeasurement(), glasses({}))).toBeNull();
  expect(judge(makeMeasurement(), null)).toBeNull();
});
