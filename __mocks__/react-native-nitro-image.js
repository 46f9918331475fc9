// nitro-image 0.15. On iOS an image is a UIImage: it keeps the file's orientation as a flag, which its size and any
// redrawing honour and a crop does not. On Android it is a Bitmap, decoded with no regard for orientation.
import {Platform} from 'react-native';
import {appFolders, fileBytes, firstHalf, nativeCall, putFile} from '../test/fakeDisk';
import {asSeen, CLEAR, drawGrid, GRID, makeJpeg, readJpeg, UPRIGHT_GRID} from '../test/fakeJpeg';

const isIos = () => Platform.OS === 'ios';
const ORIENTATION_FOR_DEGREES = {0: 1, 90: 6, 180: 3, 270: 8};
const MIRRORED_ORIENTATION = {1: 2, 2: 1, 3: 4, 4: 3, 5: 6, 6: 5, 7: 8, 8: 7};

let temporaryCount = 0;

/** The images that were made and not yet disposed of. */
export const liveImages = new Set();

class FakeImage {
  constructor({width, height, grid = UPRIGHT_GRID, orientation = 1}) {
    this.pixels = {width, height, grid, orientation};
    liveImages.add(this);
  }

  get stored() {
    if (!liveImages.has(this)) {
      throw new Error('The image has been disposed of');
    }
    return this.pixels;
  }

  get width() {
    return this.stored.orientation > 4 ? this.stored.height : this.stored.width;
  }

  get height() {
    return this.stored.orientation > 4 ? this.stored.width : this.stored.height;
  }

  dispose() {
    liveImages.delete(this);
  }

  resize(width, height) {
    if (!(width > 0 && height > 0)) {
      throw new Error(`Width cannot be less than 0! (width: ${width})`);
    }
    return new FakeImage({width: Math.trunc(width), height: Math.trunc(height), grid: asSeen(this.stored).grid});
  }

  rotate(degrees) {
    return new FakeImage(asSeen({...asSeen(this.stored), orientation: ORIENTATION_FOR_DEGREES[(degrees + 360) % 360]}));
  }

  mirrorHorizontally() {
    const flagged = {...this.stored, orientation: MIRRORED_ORIENTATION[this.stored.orientation]};
    return new FakeImage(isIos() ? flagged : asSeen(flagged));
  }

  crop(startX, startY, endX, endY) {
    const {width, height, grid} = this.stored;
    if (endX <= startX || endY <= startY || (!isIos() && (startX < 0 || startY < 0 || endX > width || endY > height))) {
      throw new Error('The crop does not lie within the image');
    }
    const cell = (at, start, end, size) => Math.floor(((start + ((at + 0.5) / GRID) * (end - start)) / size) * GRID);
    const part = drawGrid((x, y) => grid[cell(y, startY, endY, height) * GRID + cell(x, startX, endX, width)]);
    return new FakeImage({width: Math.trunc(endX - startX), height: Math.trunc(endY - startY), grid: part});
  }

  /** Only over the whole of this image. */
  renderInto(image) {
    const grid = asSeen(image.stored).grid.map((level, at) => (level === CLEAR ? this.stored.grid[at] : level));
    return new FakeImage({...this.stored, grid});
  }

  /** One pixel for each cell of the grid. */
  toRawPixelData() {
    const {buffer} = Uint8Array.from([...this.stored.grid].flatMap((level) => [level, level, level, 255]));
    return {buffer, width: GRID, height: GRID, pixelFormat: 'BGRA'};
  }

  toEncodedImageData(imageFormat, quality = 100) {
    if (quality < 0 || quality > 100) {
      throw new Error(`Image quality has to be between 0 and 100! (Received: ${quality})`);
    }
    return {buffer: Uint8Array.from(makeJpeg(this.stored)).buffer, width: this.width, height: this.height, imageFormat};
  }

  async saveToFileAsync(path, format, quality) {
    const bytes = new Uint8Array(this.toEncodedImageData(format, quality).buffer);
    const fullError = () =>
      new Error(isIos() ? 'Die Datei konnte nicht gesichert werden.' : 'Failed to compress Image to file!');
    await nativeCall({name: 'saveImage', target: path, writes: true, fullError}, (isCutShort) =>
      putFile(path, isCutShort ? firstHalf(bytes) : bytes),
    );
  }

  /** Resolves with a path, not a URI. */
  async saveToTemporaryFileAsync(format, quality) {
    const path = `${appFolders().temporary}/${isIos() ? '' : 'nitro_image_'}${++temporaryCount}.${format}`;
    await this.saveToFileAsync(path, format, quality);
    return path;
  }
}

function decode(bytes, source) {
  const picture = bytes && readJpeg(bytes);
  if (!picture) {
    throw new Error(`Failed to load Image from ${source}!`);
  }
  return new FakeImage(isIos() ? picture : {...picture, orientation: 1});
}

export const Images = {
  createBlankImage: (width, height, _enableAlpha, fill) =>
    new FakeImage({width, height, grid: fill && drawGrid(() => 255 * fill.r)}),
  loadFromRawPixelData: ({width, height}) => new FakeImage({width, height}),
  loadFromEncodedImageData: ({buffer}) => decode(new Uint8Array(buffer), 'data'),
  loadFromFile: (path) => decode(fileBytes(path), path),
  loadFromFileAsync: (path) => nativeCall({name: 'loadImage', target: path}, () => Images.loadFromFile(path)),
};

function addAsyncTwins(owner, names) {
  for (const name of names) {
    owner[`${name}Async`] = async function (...parameters) {
      return this[name](...parameters);
    };
  }
}

addAsyncTwins(FakeImage.prototype, [
  'resize',
  'rotate',
  'mirrorHorizontally',
  'crop',
  'renderInto',
  'toRawPixelData',
  'toEncodedImageData',
]);
addAsyncTwins(Images, ['createBlankImage', 'loadFromRawPixelData', 'loadFromEncodedImageData']);
