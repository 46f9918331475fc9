import fc from 'fast-check';
import {makeProfile} from '../../../../test/records';
import {totalErrorMm} from '../ExpectedError';
import {draftPrecise} from '../PreciseDraft';
import {recomputed} from '../Recompute';

const calibrated = makeProfile({calibration: {method: 'knownPd', irisMm: 12.6, scaleError: 0.009}});
const choices = {edits: {}, profile: calibrated, readingDistanceMm: 400};
const resultOf = (changes) => ({
  method: 'card',
  farPdMm: 61.04,
  pdError: 0.01,
  irisMm: 11.2,
  scaleError: 0.012,
  irisPx: 34,
  eyeBand: {x: 560, y: 900, width: 310, height: 60},
  rightPupil: {x: 625, y: 924},
  leftPupil: {x: 805, y: 924},
  noseBridge: {x: 712, y: 924},
  focalPx: 1400,
  gaze: 'phone',
  yaw: 0,
  takenAt: '2026-05-04T10:00:00.000Z',
  ...changes,
});

test('the PD is the one that was solved, whatever the iris read, and whoever it is moved to', () => {
  const irises = fc.option(fc.double({min: 10.2, max: 13.2, noNaN: true}));
  fc.assert(
    fc.property(fc.integer({min: 450, max: 800}), irises, (tenths, irisMm) => {
      const {measurement} = draftPrecise(resultOf({farPdMm: tenths / 10, irisMm}), choices);
      const other = makeProfile({name: 'Kim'});
      const moved = recomputed(measurement, {profile: other});
      expect([measurement.farPdMm, moved.farPdMm]).toEqual([tenths / 10, tenths / 10]);
      expect(totalErrorMm(moved, other)).toBeCloseTo(1.96 * 0.01 * measurement.farPdMm, 9);
    }),
    {seed: 1},
  );
});

test('its markers are those of the band that is kept', () => {
  const {measurement, crop} = draftPrecise(resultOf(), choices);
  expect(crop).toEqual(resultOf().eyeBand);
  expect(measurement).toMatchObject({photoWidth: 310, photoHeight: 60, rightPupil: {x: 65, y: 24}, rightPdMm: 29.5});
});

test('with no iris it asks about glasses, and then gives a PD and no calibration', () => {
  const result = resultOf({irisPx: null, irisMm: null, scaleError: null});
  expect(draftPrecise(result, choices)).toEqual({refused: 'glassesUnsure'});
  const draft = draftPrecise(result, {...choices, saidNoGlasses: true});
  expect(draft).toMatchObject({measurement: {farPdMm: 61}, calibration: null});
});

test("the sample face's iris is never a calibration", () => {
  expect(draftPrecise(resultOf({sample: true}), choices).calibration).toBeNull();
});
