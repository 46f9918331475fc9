import {draftPrecise} from '../../../domain/optics/PreciseDraft';
import {depthScan} from '../../../domain/precise/depth/DepthScan';
import {DepthCameraView} from '../../../platform/DepthCamera';

/** The precise measurement with an iPhone's TrueDepth camera. */
export const DEPTH_SCAN = {
  rulesFor: () => depthScan,
  Camera: DepthCameraView,
  cameraProps: {pupilsOnly: true},
  words: {tip: 'measure.tip.face', done: 'measure.glassesOn'},
  failedCapture: {refused: 'noDepth'},
  draft: draftPrecise,
};
