import {measurementValues} from '../../domain/optics/MeasurementValues';
import {bridgePoint} from '../../domain/optics/Monocular';
import {distanceBetween} from '../../domain/optics/Pd';
import {createEyeTracker, findEyes} from '../../domain/scan/eyes';
import {drawFace} from '../DrawnFace';
import {renderImage} from '../../../tools/face/render';

const seenMm = ({truth}) => (distanceBetween(...truth.pupils) * truth.irisMm) / truth.irisPx;

test('eyes on the phone turn inward, and a glance aside narrows the iris', () => {
  expect(seenMm(drawFace())).toBeCloseTo(62.8, 6);
  expect(seenMm(drawFace({gaze: 'phone', distanceMm: 250})) - 62.8).toBeCloseTo(-2.9, 1);
  expect(drawFace({gaze: 15}).truth.irisPx / drawFace().truth.irisPx).toBeCloseTo(Math.cos(Math.PI / 12), 1);
});

test("angles have ML Kit's signs", () => {
  const bridgeEnd = (options) => drawFace(options).truth.detection.face.noseBridge[1];
  const [right, left] = drawFace({roll: 5}).truth.pupils;
  expect(bridgeEnd({yaw: 10}).x).toBeGreaterThan(bridgeEnd().x);
  expect(bridgeEnd({pitch: 10}).y).toBeLessThan(bridgeEnd().y);
  expect(left.y).toBeLessThan(right.y);
});

test('the pixels of a face with 30 mm right and 33 left read that way', async () => {
  const drawing = drawFace({rightPdMm: 30, leftPdMm: 33});
  const {contours, noseBridge, yaw} = drawing.truth.detection.face;
  const {pupils, irisPx} = findEyes(createEyeTracker(), await renderImage(drawing, {blur: 0.8, noise: 2}), contours);
  const capture = {
    rightPupil: pupils[0],
    leftPupil: pupils[1],
    irisPx,
    yaw,
    noseBridge: bridgePoint(noseBridge, pupils),
  };
  const values = measurementValues(
    {...capture, gaze: 'far', focalPx: 920},
    {calibration: null, readingDistanceMm: 400},
  );
  expect(distanceBetween(pupils[0], drawing.truth.pupils[0])).toBeLessThan(0.3);
  expect(Math.abs(values.rightPdMm - 30)).toBeLessThan(0.25);
  expect(Math.abs(values.leftPdMm - 33)).toBeLessThan(0.25);
});

test('a part of the picture has the same pixels as the whole, and noise follows its seed', async () => {
  const drawing = drawFace({width: 240, height: 320});
  const only = {x: 60, y: 120, width: 120, height: 60};
  const row = async (options) => [
    ...(await renderImage(drawing, options)).luma.subarray(147 * 240 + 60, 147 * 240 + 180),
  ];
  const whole = await row({});
  expect(Math.max(...(await row({only})).map((level, x) => Math.abs(level - whole[x])))).toBeLessThanOrEqual(2);
  expect(await row({noise: 3, seed: 5})).toEqual(await row({noise: 3, seed: 5}));
  expect(await row({noise: 3, seed: 5})).not.toEqual(await row({noise: 3, seed: 6}));
});
