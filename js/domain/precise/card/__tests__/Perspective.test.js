import fc from 'fast-check';
import {createPinhole, createPose} from '../../../../sample/Projection';
import {onCard, perspectiveOf, shapeError} from '../Perspective';

const between = (min, max) => fc.integer({min, max});
const poses = fc.record({
  origin: fc.tuple(between(-40, 40), between(-80, 0), between(200, 600)),
  yaw: between(-15, 15),
  pitch: between(-10, 35),
  roll: between(-15, 15),
});
const LENS = {centres: [{x: 720, y: 960}], shortest: 1400, longest: 1400};
const pinhole = createPinhole({width: 1440, height: 1920, focalPx: 1400});

const seen = (pose, x, y) => pinhole(createPose(pose)([x - 42.8, y - 27, 0]));
const cornersOf = (pose, width, height) =>
  [0, 1, 2, 3].map((index) => seen(pose, index % 3 ? width : 0, index < 2 ? 0 : height));

test('any point of a card is placed from its corners', () => {
  fc.assert(
    fc.property(poses, between(0, 85), between(0, 53), (pose, x, y) => {
      const [placed, truth] = [onCard(perspectiveOf(cornersOf(pose, 85.6, 53.98)), x, y), seen(pose, x, y)];
      expect(Math.hypot(placed.x - truth.x, placed.y - truth.y)).toBeLessThan(1e-6);
    }),
    {seed: 1},
  );
});

test('a bank card has no shape error in any pose, and a business card has 9%', () => {
  fc.assert(
    fc.property(poses, (pose) => {
      expect(shapeError(cornersOf(pose, 85.6, 53.98), LENS)).toBeCloseTo(0, 6);
      expect(shapeError(cornersOf(pose, 88.9, 50.8), LENS)).toBeCloseTo(0.094, 3);
    }),
    {seed: 1},
  );
});
