// After HybridFrame, HybridFramePlane and HybridFrameConverter, in Swift and Kotlin.
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import {mirrorScene} from './Mirror';
import {phone} from './Phone';

const ROW_PADDING = {ios: 64, android: 32};
const TICKS_PER_MS = {ios: 1e-3, android: 1e6};
const PADDING_BYTE = 255;

export const mirrors = (mirrorMode, position) => mirrorMode === 'on' || (mirrorMode === 'auto' && position === 'front');

/** Rows are longer than the frame is wide. Android's buffer stops short of the last row's padding. */
function paddedLuma({luma, width, height, stride}) {
  const bytesPerRow = width + ROW_PADDING[Platform.OS];
  const bytes = new Uint8Array(bytesPerRow * (height - 1) + (Platform.OS === 'ios' ? bytesPerRow : width));
  bytes.fill(PADDING_BYTE);
  for (let y = 0; y < height; y++) {
    bytes.set(luma.subarray(y * stride, y * stride + width), y * bytesPerRow);
  }
  return {bytes, bytesPerRow};
}

const GREY = 128;

/**
 * Planes 1 and up. iOS has one, of Cb and Cr in turn. Android has one for each: their samples are two bytes
 * apart, or with the scene's `chromaStep: 1` side by side.
 */
function chromaPlanesOf({image, chromaStep}) {
  const isIos = Platform.OS === 'ios';
  const step = isIos ? 2 : (chromaStep ?? 2);
  const [width, height] = [image.width, image.height].map((size) => Math.ceil(size / 2));
  const bytesPerRow = width * step + ROW_PADDING[Platform.OS];
  const planeOf = (names, length) => {
    const bytes = new Uint8Array(length).fill(PADDING_BYTE);
    const {chroma} = image;
    names.forEach((name, offset) => {
      for (let y = 0; y < height; y++) {
        for (let x = 0; x < width; x++) {
          bytes[y * bytesPerRow + x * step + offset] = chroma
            ? chroma[name][y * chroma.stride + x * chroma.step]
            : GREY;
        }
      }
    });
    return bytes.buffer;
  };
  if (isIos) {
    return [{width, height, bytesPerRow, getPixelBuffer: () => planeOf(['cb', 'cr'], bytesPerRow * height)}];
  }
  const length = bytesPerRow * (height - 1) + (width - 1) * step + 1;
  return ['cb', 'cr'].map((name) => ({
    width: bytesPerRow / step,
    height: length / bytesPerRow,
    bytesPerRow,
    getPixelBuffer: () => planeOf([name], length),
  }));
}

/**
 * One camera frame of a scene (see fakeCamera.drawScene). Without physical rotation it is labelled and sized as the
 * sensor lies, on its side; its pixels are not turned, since nothing may read such a frame.
 */
export class Frame {
  isValid = true;

  constructor(trueScene, {options, mirrorMode, position}) {
    const isIos = Platform.OS === 'ios';
    // iOS mirrors rotated buffers as asked, and on 'auto' may do so for the front camera. `isMirrored` shows neither.
    const isFlipped = isIos && options.enablePhysicalBufferRotation && mirrors(mirrorMode, position);
    const scene = isFlipped ? mirrorScene(trueScene) : trueScene;
    const {width, height} = scene.image;
    this.scene = scene;
    this.options = options;
    this.orientation = scene.orientation ?? (options.enablePhysicalBufferRotation ? 'up' : 'left');
    this.isMirrored = scene.isMirrored ?? (!isIos && mirrorMode === 'on');
    [this.width, this.height] = ['left', 'right'].includes(this.orientation) ? [height, width] : [width, height];
    this.bytesPerRow = isIos ? Math.round(1.5 * width) : 0;
    this.timestamp = phone.clockMs * TICKS_PER_MS[Platform.OS];
    const {focalPx} = scene;
    if (isIos && options.enableCameraMatrixDelivery && focalPx) {
      this.cameraIntrinsicMatrix = [focalPx, 0, 0, 0, focalPx, 0, width / 2, height / 2, 1];
    }
    phone.frames.push(this);
  }

  requireValid() {
    if (!this.isValid) {
      throw new Error('This Frame has already been disposed!');
    }
  }

  getPlanes() {
    this.requireValid();
    if (this.options.pixelFormat !== 'yuv') {
      return [];
    }
    this.luma ??= paddedLuma(this.scene.image);
    const {bytes, bytesPerRow} = this.luma;
    const size =
      Platform.OS === 'ios'
        ? {width: this.width, height: this.height}
        : {width: bytesPerRow, height: bytes.length / bytesPerRow};
    return [{...size, bytesPerRow, getPixelBuffer: () => bytes.buffer}, ...chromaPlanesOf(this.scene)];
  }

  dispose() {
    this.requireValid();
    this.isValid = false;
    // The camera reuses the buffer.
    this.luma?.bytes.fill(0);
    this.luma = null;
  }
}

class FrameConverter {
  convertFrameToImage(frame) {
    frame.requireValid();
    const image = Images.createBlankImage(frame.width, frame.height);
    phone.images.push(image);
    return image;
  }
}

export const frameConverter = new FrameConverter();
