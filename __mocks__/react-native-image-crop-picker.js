// Stands in for the cropper, with the sizes and folders of each platform. The user keeps the frame that it opens with.
import {Platform} from 'react-native';
import {appFolders, fileBytes, nativeError, putFile} from '../test/fakeDisk';
import {asSeen, CLEAR, makeJpeg, readJpeg} from '../test/fakeJpeg';

let count = 0;

export const fakeCropper = {
  reset() {
    /** A code to reject with. Cancelling is 'E_PICKER_CANCELLED', and refusing storage 'E_NO_LIBRARY_PERMISSION'. */
    this.rejection = null;
    /** A promise that the result waits for. */
    this.delay = null;
  },
};
fakeCropper.reset();

function write(folder, picture, withLocation) {
  const path = `${folder}/crop-${++count}.jpg`;
  putFile(path, makeJpeg({...picture, withLocation}));
  return {path: Platform.OS === 'android' ? `file://${path}` : path, width: picture.width, height: picture.height};
}

function fit(picture, width, height) {
  const scale = Math.min(width / picture.width, height / picture.height);
  return {...picture, width: Math.round(picture.width * scale), height: Math.round(picture.height * scale)};
}

export async function openCropper({path, width, height, ...options}) {
  await fakeCropper.delay;
  if (fakeCropper.rejection) {
    throw nativeError(fakeCropper.rejection, 'The cropper did not finish');
  }
  const picture = asSeen(readJpeg(fileBytes(path)));
  const {temporary, external} = appFolders();
  const ownFolder = `${temporary}/react-native-image-crop-picker`;
  if (Platform.OS === 'ios') {
    // The frame opens in the shape of width x height, and the result is scaled to that size.
    return write(ownFolder, {...picture, width: width ?? 200, height: height ?? 200});
  }
  // Android writes a JPEG, which has black where the picture was transparent.
  picture.grid = picture.grid.map((level) => (level === CLEAR ? 0 : level));
  // Android may carry the location over, and any resizing leaves the first file behind.
  const cropped = write(ownFolder, picture, true);
  const {compressImageMaxWidth = picture.width, compressImageMaxHeight = picture.height} = options;
  if (width && height) {
    return write(`${external}/Pictures`, {...picture, width, height});
  }
  if (
    options.compressImageQuality < 1 ||
    compressImageMaxWidth < picture.width ||
    compressImageMaxHeight < picture.height
  ) {
    return write(`${external}/Pictures`, fit(picture, compressImageMaxWidth, compressImageMaxHeight));
  }
  return cropped;
}
