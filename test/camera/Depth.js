// After HybridCameraDepthFrameOutput, HybridDepth and HybridCameraCalibrationData, in Swift.
import {phone} from './Phone';

const ROW_PADDING_BYTES = 64;
/** The intrinsics are those of the full sensor, as it lies. */
const REFERENCE = {width: 4032, height: 3024};

/* eslint-disable no-bitwise */
function toFloat16(value) {
  const exponent = Math.floor(Math.log2(value));
  return value > 0 ? ((exponent + 15) << 10) + Math.round((value / 2 ** exponent - 1) * 1024) : 0x7e00;
}
const fromFloat16 = (bits) => (bits === 0x7e00 ? NaN : 2 ** ((bits >> 10) - 15) * (1 + (bits & 1023) / 1024));
/* eslint-enable no-bitwise */

/** How a format holds metres. A hole is NaN. */
function codecOf(pixelFormat) {
  const invert = (value) => (pixelFormat.startsWith('disparity') ? 1 / value : value);
  return pixelFormat.includes('16')
    ? {Values: Uint16Array, encode: (metres) => toFloat16(invert(metres)), decode: (bits) => invert(fromFloat16(bits))}
    : {Values: Float32Array, encode: invert, decode: invert};
}

export class Depth {
  isValid = true;

  /** `metresAt(x, y)` is in this buffer's own pixels. */
  constructor(traits, metresAt) {
    Object.assign(this, traits, {traits});
    const {Values, encode} = codecOf(this.pixelFormat);
    this.bytesPerRow = this.width * Values.BYTES_PER_ELEMENT + ROW_PADDING_BYTES;
    this.stride = this.bytesPerRow / Values.BYTES_PER_ELEMENT;
    this.values = new Values(this.stride * this.height);
    for (let y = 0; y < this.height; y++) {
      for (let x = 0; x < this.width; x++) {
        this.values[y * this.stride + x] = encode(metresAt(x, y));
      }
    }
    phone.frames.push(this);
  }

  requireValid() {
    if (!this.isValid) {
      throw new Error('This Depth has already been disposed!');
    }
  }

  convert(pixelFormat) {
    this.requireValid();
    const {decode} = codecOf(this.pixelFormat);
    return new Depth({...this.traits, pixelFormat}, (x, y) => decode(this.values[y * this.stride + x]));
  }

  getDepthData() {
    this.requireValid();
    return this.values.buffer;
  }

  dispose() {
    this.isValid = false;
    // The data is not copied, and the camera reuses it.
    this.values.fill(0);
  }
}

export class DepthOutput {
  thread = {id: 'com.margelo.camera.depth'};
  outputOrientation = 'up';
  onDepth = null;

  constructor(options) {
    this.options = options;
    phone.outputs.push(this);
  }

  setOnDepthFrameCallback(onDepth) {
    this.onDepth = onDepth;
  }

  /**
   * An upright depth map (see domain/precise/depth/DepthMap.js) as this output gives it. Unless the connection turns it, it lies
   * on its side; unless the connection's mirroring is off, it is mirrored, and on 'auto' does not say so. A connection
   * that `cannotTurn` or `cannotUnmirror` fails in silence. `changes` are any other properties of the Depth.
   */
  deliver(map, {focalShare, mirrorMode, timeMs, cannotTurn, cannotUnmirror, ...changes}) {
    const {enablePhysicalBufferRotation, enableFiltering} = this.options;
    const isTurned = enablePhysicalBufferRotation && !cannotTurn;
    const isFlipped = !(enablePhysicalBufferRotation && mirrorMode === 'off') || Boolean(cannotUnmirror);
    const focal = focalShare * REFERENCE.width;
    const traits = {
      width: isTurned ? map.width : map.height,
      height: isTurned ? map.height : map.width,
      orientation: isTurned ? 'up' : 'left',
      isMirrored: mirrorMode !== 'auto' && isFlipped !== (mirrorMode === 'on'),
      timestamp: timeMs / 1000,
      pixelFormat: 'disparity-16-bit',
      depthDataAccuracy: 'absolute',
      isDepthDataFiltered: enableFiltering,
      cameraCalibrationData: {
        cameraIntrinsicMatrix: [focal, 0, 0, 0, focal, 0, REFERENCE.width / 2, REFERENCE.height / 2, 1],
        intrinsicMatrixReferenceDimensions: REFERENCE,
      },
      ...changes,
    };
    const metresAt = (x, y) => {
      const [column, row] = isTurned ? [x, y] : [map.width - 1 - y, x];
      const value = map.values[row * map.stride + (isFlipped ? map.width - 1 - column : column)];
      return (value * map.mmPerUnit) / 1000 || NaN;
    };
    this.onDepth?.(new Depth(traits, metresAt));
  }
}
