import {makeMeasurement, makeProfile, makeTypedPd} from '../../../../test/records';
import {expectedErrorMm} from '../ExpectedError';

const calibration = {method: 'card', irisMm: 11.1, scaleError: 0.007};
const calibrated = makeProfile({calibration});
const onOwnScale = (changes) => makeMeasurement({scaleMethod: 'card', irisMm: 11.1, scaleError: 0.007, ...changes});

test.each([
  ['an average iris', 4.5, makeMeasurement(), makeProfile()],
  ['an average iris and a wide PD', 5.5, makeMeasurement({farPdMm: 75}), makeProfile()],
  ['an average iris, of someone calibrated since', 4.5, makeMeasurement(), calibrated],
  ['a calibration with its own error', 1.5, onOwnScale(), calibrated],
  ['a poorer calibration', 3, onOwnScale({scaleError: 0.02}), calibrated],
  ['the same with eyes on a near phone', 2, onOwnScale({gaze: 'phone', distanceMm: 160}), calibrated],
  ['markers placed by hand', 3.5, onOwnScale({placedByHand: true}), calibrated],
  ['a card of format 1', 3.5, onOwnScale({scaleError: null}), calibrated],
  ['a typed PD', 1, makeTypedPd(), makeProfile()],
])('with %s it is %p mm', (_name, mm, measurement, profile) => {
  expect(expectedErrorMm(measurement, profile)).toBe(mm);
});

test("on another person's scale it covers the distance to this person's", () => {
  const strayed = onOwnScale({irisMm: 12.4, farPdMm: 60.9});
  const error = expectedErrorMm(strayed, makeProfile({calibration: {...calibration, irisMm: 11}}));
  expect(error).toBeGreaterThan(60.9 - 54);
  expect(error).toBeLessThan(9);
  expect(expectedErrorMm(strayed, makeProfile())).toBe(8);
});

test("on a smaller scale than this person's it covers the distance too", () => {
  const strayed = onOwnScale({irisMm: 11, farPdMm: 54});
  const error = expectedErrorMm(strayed, makeProfile({calibration: {...calibration, irisMm: 12.4}}));
  expect(error).toBeGreaterThan(60.9 - 54);
  expect(error).toBeLessThan(9);
});
