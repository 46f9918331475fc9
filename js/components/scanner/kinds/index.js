import {CARD_SCAN} from './CardScan';
import {DEPTH_SCAN} from './DepthCameraScan';
import {KNOWN_PD_SCAN} from './KnownPdScan';
import {QUICK_SCAN} from './QuickScan';

/**
 * The kinds of scan (see Scanner.js) that end on the Result, by the name that routes carry. Each also has:
 * - `draft(capture, choices)`: what the Result shows and saves (see optics/Draft.js);
 * - `Editor`, if its markers can be corrected, with the props {capture, edits, onEdit, withBridge, testID}.
 */
export const PD_SCANS = {quick: QUICK_SCAN, knownPd: KNOWN_PD_SCAN, card: CARD_SCAN, depth: DEPTH_SCAN};
