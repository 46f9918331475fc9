import fc from 'fast-check';
import {CAPTION_HEIGHT, layOutPhotos, PHOTO_GAP} from '../PhotoLayout';

describe('photos', () => {
  const BOX = {width: 700, height: 900};
  const side = fc.integer({min: 50, max: 5000});

  test('stay inside the page and in proportion, whatever their shapes', () => {
    fc.assert(
      fc.property(fc.array(fc.record({width: side, height: side}), {minLength: 1, maxLength: 2}), (photos) => {
        const {sideBySide, sizes} = layOutPhotos(photos, BOX);
        const inLine = (lengths) => lengths.reduce((sum, length) => sum + PHOTO_GAP + length);
        const widths = sizes.map(({width}) => width);
        const heights = sizes.map(({height}) => height + CAPTION_HEIGHT);
        expect(sideBySide ? inLine(widths) : Math.max(...widths)).toBeLessThanOrEqual(BOX.width);
        expect(sideBySide ? Math.max(...heights) : inLine(heights)).toBeLessThanOrEqual(BOX.height);
        sizes.forEach(({width, height}, index) => {
          const photo = photos[index];
          expect(Math.abs(width * photo.height - height * photo.width)).toBeLessThan(
            Math.max(photo.width, photo.height),
          );
        });
      }),
    );
  });

  test('go side by side when upright, and one above the other when wide', () => {
    const [upright, wide] = [
      {width: 3000, height: 4000},
      {width: 4000, height: 3000},
    ];
    expect(layOutPhotos([upright, upright], BOX)).toMatchObject({
      sideBySide: true,
      sizes: [{width: 342}, {width: 342}],
    });
    expect(layOutPhotos([wide, wide], BOX)).toMatchObject({sideBySide: false, sizes: [{height: 416}, {height: 416}]});
  });
});
