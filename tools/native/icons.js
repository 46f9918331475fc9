import {Buffer} from 'node:buffer';
import sharp from 'sharp';
import {COLORS, GRID, markDrawable, markSvg} from './mark';

const CATALOG = 'ios/PupilGauge/Images.xcassets';
const RES = 'android/app/src/main/res';
const ICON_SIDE = 72;
const LAUNCH_POINTS = 192;
const LAUNCH_SCALES = [2, 3];

const contents = (entries) => `${JSON.stringify({...entries, info: {author: 'xcode', version: 1}}, null, 2)}\n`;
const raster = (svg, pixels) => sharp(Buffer.from(svg), {density: (72 * pixels) / ICON_SIDE}).resize(pixels, pixels);

/** Every icon and launch image, as {path: content}. */
export async function iconFiles() {
  const [red, green, blue] = COLORS.brand.match(/\w\w/g).map((hex) => `0x${hex.toUpperCase()}`);
  const files = {
    'assets/icon.svg': markSvg({side: 64, radius: 14}),
    [`${RES}/drawable/ic_launcher_foreground.xml`]: markDrawable({side: GRID, dp: GRID}),
    [`${RES}/drawable/ic_notification.xml`]: markDrawable({side: 56, dp: 24, tint: COLORS.white}),
    [`${RES}/values/colors.xml`]: `<resources>
    <color name="brand">${COLORS.brand}</color>
    <color name="accent">${COLORS.accent}</color>
</resources>
`,
    // The App Store refuses an icon that has an alpha channel.
    [`${CATALOG}/AppIcon.appiconset/AppIcon.png`]: await raster(markSvg({side: ICON_SIDE, radius: 0}), 1024)
      .removeAlpha()
      .png()
      .toBuffer(),
    [`${CATALOG}/AppIcon.appiconset/Contents.json`]: contents({
      images: [{filename: 'AppIcon.png', idiom: 'universal', platform: 'ios', size: '1024x1024'}],
    }),
    [`${CATALOG}/LaunchBackground.colorset/Contents.json`]: contents({
      colors: [{color: {'color-space': 'srgb', components: {alpha: '1.000', blue, green, red}}, idiom: 'universal'}],
    }),
    [`${CATALOG}/LaunchMark.imageset/Contents.json`]: contents({
      images: LAUNCH_SCALES.map((scale) => ({filename: `mark@${scale}x.png`, idiom: 'universal', scale: `${scale}x`})),
    }),
  };
  for (const scale of LAUNCH_SCALES) {
    const image = raster(markSvg({side: ICON_SIDE}), LAUNCH_POINTS * scale);
    files[`${CATALOG}/LaunchMark.imageset/mark@${scale}x.png`] = await image.png().toBuffer();
  }
  return files;
}
