export const PHOTO = {maxSide: 2000, quality: 85};
export const THUMBNAIL = {maxSide: 240, quality: 75};

/** Where the browser keeps photos in IndexedDB. */
export const PHOTO_DATABASE = {name: 'pupil-gauge-photos', store: 'photos'};

export function isPhotoName(name) {
  return /^[\w-]{1,80}\.jpg$/.test(name);
}

export function thumbnailOf(name) {
  return name.replace(/\.jpg$/, '.thumb.jpg');
}

/** The name of the photo that a file belongs to. */
export function photoOf(file) {
  return file.replace('.thumb.jpg', '.jpg');
}

/** The two files that make up a stored photo. */
export function filesOf(name) {
  return [name, thumbnailOf(name)];
}

/** The files that could show a photo, best first. */
export function filesToShow(name, isSmall) {
  if (!name) {
    return [];
  }
  return isSmall ? [thumbnailOf(name), name] : [name];
}

/** The size of a picture shrunk, never enlarged, until its long side fits. */
export function fitWithin({width, height}, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  return {width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale))};
}

function span(from, length, size) {
  const start = Math.min(size - 1, Math.max(0, Math.round(from * size)));
  return [start, Math.min(size, Math.max(start + 1, Math.round((from + length) * size))) - start];
}

/** A crop given in fractions of a picture, as whole pixels inside it. */
export function cropInPixels(size, crop = {x: 0, y: 0, width: 1, height: 1}) {
  const [x, width] = span(crop.x, crop.width, size.width);
  const [y, height] = span(crop.y, crop.height, size.height);
  return {x, y, width, height};
}

export const cropInFractions = (size, {x, y, width, height}) => ({
  x: x / size.width,
  y: y / size.height,
  width: width / size.width,
  height: height / size.height,
});
