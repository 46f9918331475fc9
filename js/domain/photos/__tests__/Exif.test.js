import fc from 'fast-check';
import sharp from 'sharp';
import {makeJpeg} from '../../../../test/fakeJpeg';
import {uprightCorrection} from '../Exif';

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'the correction for orientation %i is the one libvips makes',
  async (orientation) => {
    const pixels = Buffer.from([0, 50, 100, 150, 200, 250]);
    const source = sharp(pixels, {raw: {width: 3, height: 2, channels: 1}});
    const jpeg = await source.withMetadata({orientation}).jpeg().toBuffer();
    const {mirror, degrees} = uprightCorrection(jpeg);
    const mirrored = await sharp(jpeg).flop(mirror).png().toBuffer();
    expect(await sharp(mirrored).rotate(degrees).raw().toBuffer()).toEqual(
      await sharp(jpeg).autoOrient().raw().toBuffer(),
    );
  },
);

test('a cut or spoiled header never throws', () => {
  const jpeg = makeJpeg({orientation: 6});
  fc.assert(
    fc.property(fc.nat(jpeg.length), fc.nat(40), fc.nat(255), (length, at, value) => {
      const bytes = Uint8Array.from(jpeg).fill(value, at, at + 1);
      return [0, 90, 180, 270].includes(uprightCorrection(bytes.slice(0, length)).degrees);
    }),
    {numRuns: 2000},
  );
});
