import {toAsciiNumberText} from '../text/Digits';
import {FRAME_LIMITS, isWithin} from './FrameLimits';

const MAX_TEXT_LENGTH = 300;
/** A point or comma is a decimal mark only before a lone 0 or 5. Elsewhere it parts two numbers, as in 52.18.140. */
const NUMBER = /\d+(?:\.[05](?!\d))?/g;
/** Model, colour and filter codes that share the arm with the size, such as RB5154, C2 or 3N. */
const CODE = /\b(?:[a-z]+\.?\d+[a-z]*|\d[a-z])\b/gi;
/** A marking with nothing between its numbers, or with its square typed as a zero. */
const RUN_TOGETHER = /^(\d\d)0?(\d\d)\D*(1\d\d)?$/;

const numbersIn = (text) => (text.match(NUMBER) ?? []).map(Number);
const couldBe = (field, value) => isWithin(value, FRAME_LIMITS[field]);

/** The one lens width that is followed by a bridge, with the arm after them or before. */
function sizeAmong(numbers) {
  const starts = [...numbers.keys()].filter(
    (at) => couldBe('lensWidthMm', numbers[at]) && couldBe('bridgeMm', numbers[at + 1]),
  );
  const [before, lensWidthMm, bridgeMm, after] = [-1, 0, 1, 2].map((step) => numbers[starts[0] + step]);
  // Shops also list a lens's height beside its width, and either may come first.
  if (starts.length !== 1 || couldBe('lensWidthMm', before) || (after !== undefined && !couldBe('armMm', after))) {
    return null;
  }
  return {lensWidthMm, bridgeMm, armMm: [after, before].find((value) => couldBe('armMm', value)) ?? null};
}

/** {lensWidthMm, bridgeMm, armMm} from a marking such as 52□18-140, however it is spelt, or null. */
export function readMarking(typed) {
  if (typed.length > MAX_TEXT_LENGTH) {
    return null;
  }
  const text = toAsciiNumberText(typed);
  return (
    sizeAmong(numbersIn(text)) ??
    sizeAmong(numbersIn(text.replace(CODE, ' '))) ??
    sizeAmong(numbersIn(text.match(RUN_TOGETHER)?.slice(1).join(' ') ?? ''))
  );
}

/** "52-18", which tells one frame's front from another's. Null for no frame. */
export const frameSizeOf = (frame) => frame && `${frame.lensWidthMm}-${frame.bridgeMm}`;

/** "52-18-140". Hyphens stand for the square, which many fonts lack. */
export const markingOf = (frame) => [frameSizeOf(frame), frame.armMm].filter(Boolean).join('-');

/** A length typed with or without its unit, or null if it is not one number within `limits`. */
export function readLength(typed, limits) {
  const value = Number(toAsciiNumberText(typed).match(/^(\d+(?:\.\d*)?)\D*$/)?.[1]);
  return isWithin(value, limits) ? Math.round(value * 10) / 10 : null;
}
