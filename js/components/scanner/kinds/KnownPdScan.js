import {IRIS_RANGE_MM} from '../../../domain/optics/Calibration';
import {draftKnownPdScan} from '../../../domain/optics/Draft';
import {faceScan} from '../../../domain/scan/FaceScan';
import {QUICK_SCAN} from './QuickScan';

/** A quick scan of someone whose PD an optician has measured. It gives their iris, and each eye's share. */
export const KNOWN_PD_SCAN = {
  ...QUICK_SCAN,
  // The iris is what is being measured, so no one width may decide whether a PD is in range.
  rulesFor: () => ({...faceScan([IRIS_RANGE_MM.min, IRIS_RANGE_MM.max]), byHand: null}),
  hasSample: false,
  draft: draftKnownPdScan,
};
