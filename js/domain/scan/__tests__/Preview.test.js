import fc from 'fast-check';
import {layOutGuide, pupilMarks, toPreview} from '../Preview';
import {readingOf} from './readings';

const size = fc.record({width: fc.integer({min: 200, max: 3000}), height: fc.integer({min: 200, max: 3000})});

test('a 1080×1920 frame in a 390×844 view is mirrored and loses its sides', () => {
  const point = toPreview({x: 400, y: 800}, {width: 1080, height: 1920}, {width: 390, height: 844});
  expect(point.x).toBeCloseTo(256.54, 1);
  expect(point.y).toBeCloseTo(351.67, 1);
});

test('any frame covers any view, and meets two of its edges', () => {
  fc.assert(
    fc.property(size, size, (frame, view) => {
      const corner = toPreview({x: frame.width, y: 0}, frame, view);
      expect(Math.max(corner.x, corner.y)).toBeCloseTo(0, 6);
    }),
  );
});

test("the person's right pupil is marked on the right, as in a mirror", () => {
  const [right, left] = pupilMarks(readingOf(), {width: 480, height: 640});
  expect(right.x).toBeGreaterThan(left.x);
  expect(right.radius).toBeCloseTo(readingOf().eyes.irisPx / 4);
  expect(pupilMarks(readingOf({}, {eyes: {refused: 'blur'}}), {width: 480, height: 640})).toBeNull();
});

test('the oval fits its room, and a face of the given share fills it', () => {
  fc.assert(
    fc.property(size, (room) => {
      const {oval, preview} = layOutGuide(room, 0.5, 12);
      expect(Math.min(room.width - oval.width, room.height - oval.height)).toBeCloseTo(24, 6);
      expect(oval.width / preview.width).toBeCloseTo(0.5, 6);
    }),
  );
});
