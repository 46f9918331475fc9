export const CAPTION_HEIGHT = 26;
export const PHOTO_GAP = 16;

function fitInside(photo, width, height) {
  const scale = Math.min(width / photo.width, height / photo.height);
  return {width: Math.floor(photo.width * scale), height: Math.floor(photo.height * scale)};
}

const smallestArea = ({sizes}) => Math.min(...sizes.map(({width, height}) => width * height));
const totalArea = ({sizes}) => sizes.reduce((sum, {width, height}) => sum + width * height, 0);
const isBetter = (a, b) => (smallestArea(a) - smallestArea(b) || totalArea(a) - totalArea(b)) > 0;

const SHARES = Array.from({length: 61}, (_, step) => 0.2 + step / 100);

/**
 * Sizes one or two captioned photos for a box, in proportion. Two go side by side or one above the other,
 * whichever leaves the smaller one larger.
 */
export function layOutPhotos(photos, box) {
  const tall = box.height - CAPTION_HEIGHT;
  if (photos.length === 1) {
    return {sideBySide: false, sizes: [fitInside(photos[0], box.width, tall)]};
  }
  const sharedWidth = box.width - PHOTO_GAP;
  const sharedHeight = tall - CAPTION_HEIGHT - PHOTO_GAP;
  return SHARES.flatMap((share) => {
    const shares = [share, 1 - share];
    return [
      {sideBySide: false, sizes: photos.map((photo, i) => fitInside(photo, box.width, sharedHeight * shares[i]))},
      {sideBySide: true, sizes: photos.map((photo, i) => fitInside(photo, sharedWidth * shares[i], tall))},
    ];
  }).reduce((best, layout) => (isBetter(layout, best) ? layout : best));
}
