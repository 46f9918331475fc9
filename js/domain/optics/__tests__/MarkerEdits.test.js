import fc from 'fast-check';
import {eyeStripOf} from '../EyeStrip';
import {movedPoint} from '../MarkerEdits';

const between = (min, max) => fc.double({min, max, noNaN: true});

test('the eye strip lies inside the photo and holds both pupils, wherever the face is and however they are dragged', () => {
  fc.assert(
    fc.property(between(0, 600), between(0, 1400), between(100, 480), between(-2000, 2000), (x, y, span, by) => {
      const pupils = {rightPupil: {x, y}, leftPupil: {x: x + span, y: y + span / 12}};
      const strip = eyeStripOf({...pupils, photoWidth: 1080, photoHeight: 1440});
      expect(
        Math.min(strip.x, strip.y, 1080 - strip.x - strip.width, 1440 - strip.y - strip.height),
      ).toBeGreaterThanOrEqual(0);
      for (const point of [...Object.values(pupils), movedPoint(pupils.leftPupil, {x: by, y: -by}, strip)]) {
        const margins = [
          point.x - strip.x,
          point.y - strip.y,
          strip.x + strip.width - point.x,
          strip.y + strip.height - point.y,
        ];
        expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});
