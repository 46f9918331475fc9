import {toAsciiNumberText} from '../text/Digits';
import {MAX_SIDE_DIFFERENCE_MM} from './Monocular';
import {PD_RANGE_MM, isPlausiblePd} from './Pd';

export const KNOWN_PD_LIMIT = 40;

/** Opticians take 2 to 5 mm off for near. */
const MAX_NEAR_DROP_MM = 7;
const ONE_EYE_MM = {min: 20, max: 42};

const NUMBER = '(\\d+(?:\\.\\d+)?)\\.?';
const UNIT = '(?:mm|мм|㎜|毫米|公釐|ミリ|مم|ملم)\\.?';
const LABEL = '(?:i?pd|o[dsu]|[rl]e?|right|left)';
const VALUE = `(?:${LABEL} ?[:=]? ?){0,2}${NUMBER}(?: ?${UNIT})?`;
const PATTERN = new RegExp(`^${VALUE}(?:(?: ?[/\\\\|+;] ?| )${VALUE})?$`, 'i');

const isOneEye = (mm) => mm >= ONE_EYE_MM.min && mm <= ONE_EYE_MM.max;
const inRange = (farPdMm) => (isPlausiblePd(farPdMm) ? {farPdMm} : {error: 'outOfRange'});

function readPair(first, second) {
  const [larger, smaller] = [Math.max(first, second), Math.min(first, second)];
  if (isOneEye(larger) && isOneEye(smaller)) {
    const total = Math.round((first + second) * 100) / 100;
    return larger - smaller <= MAX_SIDE_DIFFERENCE_MM ? inRange(total) : {error: 'pairMismatch'};
  }
  if (larger >= PD_RANGE_MM.min && larger - smaller > MAX_NEAR_DROP_MM) {
    return {error: 'pairMismatch'};
  }
  return inRange(larger);
}

/**
 * Reads a PD as opticians write it: one value, right/left, or far/near. Gives {farPdMm} or {error}: 'empty',
 * 'unreadable', 'oneEye' (half a PD), 'pairMismatch' (neither right/left nor far/near) or 'outOfRange'.
 */
export function parseKnownPd(text) {
  if (text.length > KNOWN_PD_LIMIT) {
    return {error: 'unreadable'};
  }
  const plain = toAsciiNumberText(text);
  if (plain === '') {
    return {error: 'empty'};
  }
  const [, first, second] = PATTERN.exec(plain) ?? [];
  if (first === undefined) {
    return {error: 'unreadable'};
  }
  if (second !== undefined) {
    return readPair(Number(first), Number(second));
  }
  return isOneEye(Number(first)) ? {error: 'oneEye'} : inRange(Number(first));
}
