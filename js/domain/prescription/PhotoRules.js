import {PDF_LIMIT_SECONDS} from '../photos/PdfPages';

/** As the messages state them. `limit` is in MB. The largest photos that phones take have 200 megapixels. */
export const FILE_LIMITS = {limit: 50, megapixels: 210, seconds: PDF_LIMIT_SECONDS};

export const MAX_FILE_BYTES = FILE_LIMITS.limit * 1024 * 1024;
export const MAX_PIXELS = FILE_LIMITS.megapixels * 1e6;

export const isTooLarge = (bytes) => bytes > MAX_FILE_BYTES;

/** Why a chosen file cannot be a prescription's photo: 'tooLarge', 'tooManyPixels', 'notImage', or null when it can. */
export function photoRefusal({bytes, width, height}) {
  if (isTooLarge(bytes)) {
    return 'tooLarge';
  }
  if (width * height > MAX_PIXELS) {
    return 'tooManyPixels';
  }
  return width > 0 && height > 0 ? null : 'notImage';
}

/** An area of a photo, by its edges as shares of the photo's width and height. */
export const WHOLE_AREA = {left: 0, top: 0, right: 1, bottom: 1};
const MIN_SHARE = 0.1;

function moveEdge(area, edge, by) {
  const [min, max] = {
    left: [0, area.right - MIN_SHARE],
    top: [0, area.bottom - MIN_SHARE],
    right: [area.left + MIN_SHARE, 1],
    bottom: [area.top + MIN_SHARE, 1],
  }[edge];
  return Math.min(max, Math.max(min, area[edge] + by));
}

/** Moves a corner, such as ['left', 'top'], as far as it can go while the area stays inside the photo. */
export const moveCorner = (area, [side, end], dx, dy) => ({
  ...area,
  [side]: moveEdge(area, side, dx),
  [end]: moveEdge(area, end, dy),
});
