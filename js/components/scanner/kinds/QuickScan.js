import {PupilEditor} from '../../measurement/MarkerEditor/PupilEditor';
import {draftQuickScan} from '../../../domain/optics/Draft';
import {faceScan} from '../../../domain/scan/FaceScan';
import {CameraView} from '../../../platform/Camera';
import {BARE_FACE_WORDS} from '../Instruction';

/** The default measurement, scaled by the person's iris or an average one. */
export const QUICK_SCAN = {
  rulesFor: (calibration) => faceScan(calibration?.irisMm),
  Camera: CameraView,
  words: BARE_FACE_WORDS,
  hasBackCamera: true,
  hasSample: true,
  draft: draftQuickScan,
  Editor: PupilEditor,
};
