import {fittedType} from '../FittedType';

const SMALL_PHONE = {width: 288, height: 66};
const sizeOf = (text, box = SMALL_PHONE) => fittedType(text, box).fontSize;

test('a short status is as large as type gets, and a long one takes two lines', () => {
  expect(sizeOf('Ready')).toBe(56);
  expect(2 * fittedType("Couldn't measure reliably, try again", SMALL_PHONE).lineHeight).toBeLessThanOrEqual(66);
});

test('a long word is not broken, but Japanese breaks anywhere', () => {
  const tall = {width: 288, height: 94};
  expect(sizeOf('Lichtverhältnisse', tall)).toBe(30);
  expect(sizeOf('もっと明るい場所が必要です', tall)).toBe(40);
});
