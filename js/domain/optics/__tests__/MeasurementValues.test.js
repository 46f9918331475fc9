import fc from 'fast-check';
import {TYPICAL_EYE} from '../../../sample/Anatomy';
import {drawFace} from '../../../sample/DrawnFace';
import {irisFromKnownPd} from '../Calibration';
import {measurementValues} from '../MeasurementValues';
import {bridgePoint} from '../Monocular';

const between = (min, max) => fc.integer({min: min * 10, max: max * 10}).map((tenths) => tenths / 10);
const gazes = fc.constantFrom('far', 'phone');
const valuesOf = (capture, calibration = null) => measurementValues(capture, {calibration, readingDistanceMm: 400});

/** The eye for which the formulas are written: its pupil lies 10.5 mm ahead of its centre of rotation. */
const EYE = {...TYPICAL_EYE, rotationDepthMm: 13.5, pupilDepthMm: 3};

/** What a perfect scan would capture. */
function captureOf(options = {}) {
  const {pupils, irisPx, focalPx, detection} = drawFace({eye: EYE, ...options}).truth;
  const {yaw, noseBridge} = detection.face;
  const gaze = options.gaze ?? 'far';
  return {
    rightPupil: pupils[0],
    leftPupil: pupils[1],
    irisPx,
    focalPx,
    gaze,
    yaw,
    noseBridge: bridgePoint(noseBridge, pupils),
  };
}

describe('measurementValues', () => {
  test('gives the values as they are stored', () => {
    expect(valuesOf(captureOf())).toEqual({
      farPdMm: 62.8,
      nearPdMm: 58.8,
      readingDistanceMm: 400,
      distanceMm: 245,
      irisMm: 11.7,
      scaleMethod: 'average',
      scaleError: null,
      rightPdMm: 31.4,
      leftPdMm: 31.4,
    });
  });

  test("gives the drawn PD for either gaze, given the person's iris", () => {
    fc.assert(
      fc.property(between(46, 78), between(10.2, 13.2), between(190, 320), gazes, (pdMm, irisMm, distanceMm, gaze) => {
        const values = valuesOf(captureOf({pdMm, irisMm, distanceMm, gaze}), {irisMm, method: 'card'});
        expect(Math.abs(values.farPdMm - pdMm)).toBeLessThan(0.15);
        expect(values).toMatchObject({irisMm, scaleMethod: 'card'});
      }),
    );
  });

  test('gives nothing outside 45 to 80 mm', () => {
    const farPds = [44.9, 45, 80, 80.1].map((pdMm) => valuesOf(captureOf({pdMm}))?.farPdMm);
    expect(farPds).toEqual([undefined, 45, 80, undefined]);
    expect(valuesOf({...captureOf(), irisPx: 0})).toBeNull();
  });
});

describe('right and left PD', () => {
  const uneven = {rightPdMm: 30, leftPdMm: 33};
  const none = {rightPdMm: null, leftPdMm: null};

  test('are read from the nose bridge, also on a head that is turned or rolled a little', () => {
    fc.assert(
      fc.property(between(-2.4, 2.4), between(-4, 4), gazes, (yaw, roll, gaze) => {
        const {rightPdMm, leftPdMm} = valuesOf(captureOf({...uneven, yaw, roll, gaze}));
        expect(Math.abs(rightPdMm - 30)).toBeLessThan(0.25);
        expect(Math.abs(leftPdMm - 33)).toBeLessThan(0.25);
      }),
    );
  });

  test('add up to the total in tenths', () => {
    fc.assert(
      fc.property(between(28, 35), between(28, 35), between(11, 12.5), (right, left, irisMm) => {
        const {farPdMm, rightPdMm, leftPdMm} = valuesOf(captureOf({rightPdMm: right, leftPdMm: left, irisMm}));
        expect((rightPdMm + leftPdMm).toFixed(6)).toBe(farPdMm.toFixed(6));
        expect(String(leftPdMm)).toMatch(/^\d\d(\.\d)?$/);
      }),
    );
  });

  test('are left out for a turned head, an unknown yaw, no bridge, or a marker far off the nose', () => {
    const capture = captureOf(uneven);
    expect(valuesOf(captureOf({yaw: 3}))).toMatchObject(none);
    expect(valuesOf(captureOf({yaw: -3}))).toMatchObject(none);
    expect(valuesOf({...capture, yaw: null})).toMatchObject(none);
    expect(valuesOf({...capture, noseBridge: null})).toMatchObject(none);
    expect(valuesOf({...capture, noseBridge: capture.leftPupil})).toMatchObject({...none, farPdMm: 63});
    expect(valuesOf({...capture, noseBridge: capture.rightPupil})).toMatchObject({...none, farPdMm: 63});
  });

  test('a bridge that does not pass between the pupils gives no point', () => {
    const pupils = [0, 100].map((x) => ({x, y: 0}));
    const lineAt = (x) => [-10, 30].map((y) => ({x: x + y, y}));
    expect(bridgePoint(lineAt(40), pupils)).toEqual({x: 40, y: 0});
    expect([bridgePoint(lineAt(140), pupils), bridgePoint(pupils, pupils), bridgePoint(null, pupils)]).toEqual([
      null,
      null,
      null,
    ]);
  });
});

describe('irisFromKnownPd', () => {
  test('finds the drawn iris, and the same scan then reads the known PD', () => {
    fc.assert(
      fc.property(between(45, 80), between(10.3, 13.1), gazes, (pdMm, irisMm, gaze) => {
        const capture = captureOf({pdMm, irisMm, gaze});
        const outcome = irisFromKnownPd(capture, pdMm);
        expect(outcome.irisMm).toBeCloseTo(irisMm, 1);
        expect(valuesOf(capture, {...outcome, method: 'knownPd'}).farPdMm).toBe(pdMm);
      }),
    );
  });

  test('refuses an iris outside 10.2 to 13.2 mm', () => {
    expect(irisFromKnownPd(captureOf(), 54)).toEqual({refused: 'irisTooSmall'});
    expect(irisFromKnownPd(captureOf(), 71.5)).toEqual({refused: 'irisTooLarge'});
  });

  test('from a wrong answer about the gaze, has an error that covers the true iris', () => {
    const scan = {...captureOf({pdMm: 52, gaze: 'far'}), gaze: 'phone', gazeAnswered: true};
    const {irisMm, scaleError} = irisFromKnownPd(scan, 52);
    expect(irisMm).toBeLessThan(11.3);
    expect(1.96 * scaleError).toBeGreaterThan(1 - irisMm / 11.7);
  });
});
