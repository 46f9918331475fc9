import {scheduleOnRN} from 'react-native-worklets';

const METRES = 'depth-32-bit';
const FLOAT_BYTES = 4;

function faultOf(depth) {
  'worklet';
  if (depth.depthDataAccuracy !== 'absolute' || depth.isDepthDataFiltered) {
    return 'The depth is relative or filtered.';
  }
  if (depth.orientation !== 'up' || depth.isMirrored || depth.width > depth.height) {
    return 'The depth is turned or mirrored.';
  }
  return null;
}

function copyDepth(depth) {
  'worklet';
  // The matrix is for a larger picture, which may still lie on its side.
  const {cameraIntrinsicMatrix, intrinsicMatrixReferenceDimensions: reference} = depth.cameraCalibrationData;
  const metres = depth.convert(METRES);
  try {
    return {
      timeMs: depth.timestamp * 1000,
      // The camera reuses its buffer.
      buffer: metres.getDepthData().slice(0),
      width: metres.width,
      height: metres.height,
      stride: metres.bytesPerRow / FLOAT_BYTES,
      mmPerUnit: 1000,
      focalShare: cameraIntrinsicMatrix[0] / Math.max(reference.width, reference.height),
    };
  } finally {
    metres.dispose();
  }
}

/** The worklet that the depth thread calls. `receive` runs on the React Native thread with {map} or {fault}. */
export function createDepthWorklet(receive) {
  return (depth) => {
    'worklet';
    let outcome;
    try {
      const fault = faultOf(depth);
      outcome = fault ? {fault} : {map: copyDepth(depth)};
    } catch (error) {
      outcome = {fault: String(error?.message ?? error)};
    } finally {
      depth.dispose();
    }
    scheduleOnRN(receive, outcome);
  };
}
