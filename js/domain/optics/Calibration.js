import {irisBesideCardMm} from './Card';
import {farPdOf} from './Pd';

export const IRIS_RANGE_MM = {min: 10.2, max: 13.2};

/** A thousandth of a millimetre of iris is 0.005 mm of PD, so the scan that was calibrated reads back exactly. */
function outcomeOf(exactMm) {
  const irisMm = Math.round(exactMm * 1000) / 1000;
  if (irisMm > IRIS_RANGE_MM.max) {
    return {refused: 'irisTooLarge'};
  }
  return irisMm >= IRIS_RANGE_MM.min ? {irisMm} : {refused: 'irisTooSmall'};
}

/**
 * The iris width with which an ordinary capture reads `farPdMm`.
 * Gives {irisMm} or {refused: 'irisTooSmall' | 'irisTooLarge' | 'gazeUnsure'}.
 */
export function irisFromKnownPd(capture, farPdMm) {
  if (capture.gaze === 'unsure') {
    return {refused: 'gazeUnsure'};
  }
  // The PD is a straight line in the iris width, also after the conversion for a gaze on the phone.
  const [atOne, atTwo] = [farPdOf(capture, 1), farPdOf(capture, 2)];
  return outcomeOf(1 + (farPdMm - atOne) / (atTwo - atOne));
}

/**
 * The iris width from agreeOnCard's `cardCapture`, whose two `cardEdges` the user may have moved.
 * Gives {irisMm} or {refused: 'irisTooSmall' | 'irisTooLarge'}.
 */
export const irisFromCard = (cardCapture) => outcomeOf(irisBesideCardMm(cardCapture));
