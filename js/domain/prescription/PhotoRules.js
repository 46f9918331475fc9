export const PHOTO_LIMIT_MB = 50;

export const MOST_PHOTO_BYTES = PHOTO_LIMIT_MB * 1024 * 1024;

export const isTooLarge = (bytes) => bytes > MOST_PHOTO_BYTES;

/** The pages of a PDF that become a prescription's front and back. */
export const PDF_PAGES = 2;

/** Why a chosen file cannot be a prescription's photo: 'tooLarge', 'notImage', or null when it can. */
export function photoRefusal({bytes, width, height}) {
  if (isTooLarge(bytes)) {
    return 'tooLarge';
  }
  return width > 0 && height > 0 ? null : 'notImage';
}

/** An area of a photo, by its edges as shares of the photo's width and height. */
export const WHOLE_AREA = {left: 0, top: 0, right: 1, bottom: 1};
const SMALLEST_SHARE = 0.1;

function moveEdge(area, edge, by) {
  const [min, max] = {
    left: [0, area.right - SMALLEST_SHARE],
    top: [0, area.bottom - SMALLEST_SHARE],
    right: [area.left + SMALLEST_SHARE, 1],
    bottom: [area.top + SMALLEST_SHARE, 1],
  }[edge];
  return Math.min(max, Math.max(min, area[edge] + by));
}

/** Moves a corner, such as ['left', 'top'], as far as it can go while the area stays inside the photo. */
export const moveCorner = (area, [side, end], dx, dy) => ({
  ...area,
  [side]: moveEdge(area, side, dx),
  [end]: moveEdge(area, end, dy),
});
