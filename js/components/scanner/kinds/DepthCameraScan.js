import {draftPrecise} from '../../../domain/optics/PreciseDraft';
import {depthScan} from '../../../domain/precise/depth/DepthScan';
import {DepthCameraView} from '../../../platform/DepthCamera';
import {BARE_FACE_WORDS} from '../Instruction';

/** The precise measurement with an iPhone's TrueDepth camera. */
export const DEPTH_SCAN = {
  rulesFor: () => depthScan,
  Camera: DepthCameraView,
  cameraProps: {pupilsOnly: true},
  words: BARE_FACE_WORDS,
  failedCapture: {refused: 'noDepth'},
  draft: draftPrecise,
};
