import {makeMeasurement, makePrecisePd, makeProfile, makeTypedPd} from '../../../../test/records';
import {createRandom} from '../../../../tools/face/Random';
import {errorWithAnswer, expectedErrorMm, totalErrorMm} from '../ExpectedError';

const calibration = {method: 'card', irisMm: 11.1, scaleError: 0.007};
const calibrated = makeProfile({calibration});
const onOwnScale = (changes) => makeMeasurement({scaleMethod: 'card', irisMm: 11.1, scaleError: 0.007, ...changes});

test.each([
  ['an average iris', 6.4, makeMeasurement(), makeProfile()],
  ['an average iris and a wide PD', 7.6, makeMeasurement({farPdMm: 75}), makeProfile()],
  ['an average iris, of someone calibrated since', 6.4, makeMeasurement(), calibrated],
  ['a calibration with its own error', 1.3, onOwnScale(), calibrated],
  ['a poorer calibration', 2.7, onOwnScale({scaleError: 0.02}), calibrated],
  ['the same with eyes on a near phone', 1.8, onOwnScale({gaze: 'phone', distanceMm: 160}), calibrated],
  ['markers placed by hand', 3.3, onOwnScale({placedByHand: true}), calibrated],
  ['a card of format 1', 3.2, onOwnScale({scaleError: null}), calibrated],
  ['a card, whose calibration is since removed', 1.3, makePrecisePd({solvedErrorMm: 1.21}), makeProfile()],
  ['a known-PD scan', 1, onOwnScale({totalFrom: 'knownPd'}), calibrated],
  ['a typed PD', 1, makeTypedPd(), makeProfile()],
])('with %s it is %p mm', (_name, mm, measurement, profile) => {
  expect(expectedErrorMm(measurement, profile)).toBe(mm);
});

test("on another person's scale it covers the distance to this person's", () => {
  const strayed = onOwnScale({irisMm: 12.4, farPdMm: 60.9});
  const error = expectedErrorMm(strayed, makeProfile({calibration: {...calibration, irisMm: 11}}));
  expect(error).toBeGreaterThan(60.9 - 54);
  expect(error).toBeLessThan(9);
  expect(expectedErrorMm(strayed, makeProfile())).toBe(9.7);
});

test("on a smaller scale than this person's it covers the distance too", () => {
  const strayed = onOwnScale({irisMm: 11, farPdMm: 54});
  const error = expectedErrorMm(strayed, makeProfile({calibration: {...calibration, irisMm: 12.4}}));
  expect(error).toBeGreaterThan(60.9 - 54);
  expect(error).toBeLessThan(9);
});

const shareOf = (count, isHeld) => Array.from({length: count}, (_, index) => index).filter(isHeld).length / count;

test.each([0, 0.5, 1, 1.7, 2.5, 4, 8])(
  'with one answer in five wrong by %d deviations, it holds 19 times in 20',
  (shift) => {
    const random = createRandom(1);
    const held = shareOf(
      100000,
      (index) => Math.abs(random.normal(index % 5 ? 0 : shift, 1)) <= errorWithAnswer(1, shift),
    );
    expect(held).toBeGreaterThan(0.947);
    expect(held).toBeLessThan(0.965);
  },
);

test('an answered gaze covers the other answer', () => {
  const observed = onOwnScale({farPdMm: 65.2, gaze: 'phone', focalPx: 1100, distanceMm: 244});
  expect(totalErrorMm(observed, calibrated)).toBeLessThan(2);
  expect(totalErrorMm({...observed, gazeAnswered: true}, calibrated)).toBeGreaterThan(65.2 - 62);
});

test("the average iris's holds across white, Chinese and Japanese irises", () => {
  const random = createRandom(2);
  const held = shareOf(6000, (index) => {
    const farPdMm = ((62 * 11.7) / random.normal([11.75, 11.26, 11.1][index % 3], 0.42)) * random.normal(1, 0.007);
    return Math.abs(farPdMm - 62) <= totalErrorMm(makeMeasurement({farPdMm}), makeProfile());
  });
  expect(held).toBeGreaterThanOrEqual(0.95);
});
