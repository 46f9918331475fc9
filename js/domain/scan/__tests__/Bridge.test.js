import fc from 'fast-check';
import {SKIN_COLOURS, drawFace} from '../../../sample/DrawnFace';
import {renderImage} from '../../../../tools/face/render';
import {bridgePoint} from '../../optics/Monocular';
import {distanceBetween} from '../../optics/Pd';
import {createBridgeBuffers, findBridge} from '../Bridge';

const PD_MM = 63;

/** A face, and a detector's bridge that is `offMm` toward the image's right of the true one. */
async function photograph({offMm = 1.5, rightPdMm = 30, ...options} = {}) {
  const drawing = drawFace({width: 480, height: 640, rightPdMm, leftPdMm: PD_MM - rightPdMm, ...options});
  const {pupils, detection} = drawing.truth;
  const mm = distanceBetween(...pupils) / PD_MM;
  const detected = detection.face.noseBridge.map(({x, y}) => ({x: x + offMm * mm, y}));
  return {
    image: await renderImage(drawing, {blur: 0.8}),
    find: (image) => findBridge(createBridgeBuffers(), image, pupils, detected),
    mmFromTruth: (point) => distanceBetween(point, bridgePoint(detection.face.noseBridge, pupils)) / mm,
    detectors: bridgePoint(detected, pupils),
  };
}

test('finds the bridge of an uneven face, wherever near it the detector puts it', async () => {
  const between = (min, max) => fc.double({min, max, noNaN: true});
  const faces = fc.record({
    rightPdMm: between(29, 34),
    offMm: between(-2, 2),
    roll: between(-4, 4),
    skin: fc.constantFrom(...SKIN_COLOURS),
  });
  await fc.assert(
    fc.asyncProperty(faces, async (options) => {
      const {image, find, mmFromTruth} = await photograph(options);
      expect(mmFromTruth(find(image))).toBeLessThan(0.2);
    }),
    {numRuns: 15},
  );
});

test.each([
  ['is lit from one side', (level, x, middle) => level * (0.8 + 0.2 * Math.tanh((x - middle) / 8))],
  ['is washed out', () => 255],
  ['is black', () => 0],
])("keeps the detector's bridge when the nose %s", async (_, relight) => {
  const {image, find, detectors} = await photograph();
  const luma = image.luma.map((level, index) => relight(level, index % image.width, image.width / 2));
  expect(distanceBetween(find({...image, luma}), detectors)).toBeLessThan(0.1);
});

test("keeps the detector's bridge when the nose runs off the frame", async () => {
  const {image, find, detectors} = await photograph();
  expect(find({...image, height: Math.round(detectors.y) + 12})).toEqual(detectors);
});

test('moves by small steps as the light swings to one side', async () => {
  const {image, find, mmFromTruth} = await photograph();
  const errors = Array.from({length: 16}, (_, step) => {
    const gainAt = (x) => 0.8 + 0.01 * step * Math.tanh((x - image.width / 2) / 8);
    return mmFromTruth(find({...image, luma: image.luma.map((level, index) => level * gainAt(index % image.width))}));
  });
  expect(errors.at(-1) - errors[0]).toBeGreaterThan(1);
  errors.slice(1).forEach((error, step) => expect(Math.abs(error - errors[step])).toBeLessThan(0.5));
});
