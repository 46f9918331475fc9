import {plainText} from '../../text/PlainText';
import {withPhrases} from './Phrases';
import {respellText} from './Spelling';
import {
  amountOf,
  is,
  isEye,
  isFilled,
  isKey,
  isLabel,
  isSigned,
  isValue,
  isWhole,
  isWord,
  token,
  tokensOf,
} from './Tokens';
import {Unreadable} from './Unreadable';

export const isPower = (one) => isSigned(one) && /^. ?\d{0,2}\.\d\d?[dn]?$/.test(one.text);

/** Among unknown words, a term that is an everyday word too keeps its meaning only beside a lens value. */
function withoutEverydayWords(line) {
  const [words, labels] = [line.filter(isWord).length, line.filter(isLabel).length];
  if (words === 0 || (labels >= 3 && labels > words)) {
    return line;
  }
  const hasValues = line.some((one) => isSigned(one) || (isLabel(one) && !one.weak));
  const meansIt = (one, at) => {
    const [last, next] = [line[at - 1], line.slice(at + 1).find(isFilled)];
    if (one.value === 'pd' || !isKey(one)) {
      return one.value === 'pd' || (hasValues && (isKey(last) || isValue(last)));
    }
    const leadsRow = isEye(one) && !last && (line.some(isPower) || (one.text.length > 3 && isEye(next)));
    const namesRow = !isLabel(one) && (isKey(next) || is(next, 'brand') || (isValue(last) && !next));
    return leadsRow || (hasValues && (isValue(next) || namesRow));
  };
  return line.map((one, at) => (one.weak && !meansIt(one, at) ? token('word', one.line, one.text) : one));
}

/** Whether a label or an eye is followed by something that only a prescription would put there. */
function isLensValue(key, value) {
  if (!isKey(key) || !isValue(value) || is(value, 'acuity')) {
    return false;
  }
  if (isWhole(value)) {
    return !key.weak && ['axis', 'vertexMm', 'diameter', 'prism'].includes(key.value);
  }
  return is(value, 'damaged')
    ? !key.weak && /\d/.test(value.text)
    : isLabel(key) || isSigned(value) || !(amountOf(value) > 20);
}

/** The part of a line that belongs to the prescription: all of it, an eye's heading, a PD, a brand, or nothing. */
function keptOf(line) {
  const [words, labels, values] = [isWord, isLabel, isValue].map((test) => line.filter(test));
  if (line.some((one, at) => isLensValue(line[at - 1], one) || isPower(one))) {
    return line;
  }
  if (words.length === 0) {
    const isRuler = line.every((one) => is(one, 'blank')) && (line.length > 1 || /^$|^[-_]{3}/.test(line[0]?.text));
    const isLong = ({type, text}) =>
      type !== 'brand' && /\d{4}|\d\.\d+\./.test(text) && !(line.length === 1 && /^[+-]/.test(text));
    return isRuler || line.some(isLong) || line.filter(isWhole).length > 3 ? [] : line;
  }
  if (labels.length >= Math.max(2, words.length) && values.length === 0) {
    // An unknown heading in a table's header is a column to pass over.
    return line.slice(line.findIndex(isKey)).map((one) => (isWord(one) ? token('label', one.line, '?', 'other') : one));
  }
  return line.filter((one, at) => is(one, 'pd') || (at === 0 && (is(one, 'brand') || (isEye(one) && !one.weak))));
}

/** "-2.00 OD" and "Add +2.00 OU" name the eye last. This puts it before its values. */
function eyesFirst(line) {
  const [last, rest] = [line.at(-1), line.slice(0, -1)];
  const eyeAt = line.findIndex(isEye);
  if (!isEye(last) || !isValue(line.findLast((one) => !isEye(one) && isFilled(one)))) {
    return line;
  }
  if (line.findIndex(isValue) < eyeAt) {
    return [line[eyeAt], ...line.slice(0, eyeAt), ...eyesFirst(line.slice(eyeAt + 1))];
  }
  if (rest.every((one) => !isEye(one) || one.value === last.value)) {
    return rest;
  }
  const at = line.findLastIndex(isLabel);
  if (last.value !== 'both' || ['sph', 'cyl', 'axis', undefined].includes(line[at]?.value)) {
    throw new Unreadable('unclear');
  }
  return [...rest.slice(0, at), last, ...rest.slice(at)];
}

/** Empty cells before a row's first heading, between its headings or in a header are no values. */
function withoutPadding(line) {
  const isHeader = line.filter(isKey).length > 1 && line.every((one) => isKey(one) || !one.text);
  const partsHeadings = (last, next) => isKey(last) && !isLabel(last) && isKey(next) && next.type !== last.type;
  return line.filter(
    (one, at) =>
      !is(one, 'blank') || (!isHeader && at > line.findIndex(isKey) && !partsHeadings(line[at - 1], line[at + 1])),
  );
}

/** Takes the words out. A letter that looks like a digit, after a number, was one; a number after a word is unknown. */
const withoutWords = (line) =>
  line.flatMap((one, at) => {
    const [last, next] = [line[at - 1], line[at + 1]];
    if (/^[oizsbgl]$/.test(one.text) && is(last, 'number') && !isValue(next) && !(isEye(one) && next)) {
      return token('damaged', one.line, one.text);
    }
    const isUnknown = isWord(last) && !isKey(line.slice(0, at).findLast((other) => !isWord(other)));
    return isWord(one) ? [] : isUnknown && is(one, 'number') ? token('number', one.line, one.text, 'other') : one;
  });

/** The kind of prescription that a line is the heading of. It is none in a sentence, or before "N/A". */
function headingOf(line, next = []) {
  const [first, ...rest] = line.filter((one) => one.text !== '' && !/^[-_]/.test(one.text));
  const isDenied = [...rest, ...(rest.length === 0 ? next.slice(0, 1) : [])].some((one) => is(one, 'blank', 'none'));
  const isAlone = rest.every((one) => one.value === first.value) || (isKey(rest[0]) && rest.some(isPower));
  // "Contacts" may head a phone number.
  const isSure = !first?.weak || [...rest, ...next].some((one) => isKey(one) || is(one, 'brand'));
  return is(first, 'kind') && isAlone && isSure && !(isDenied && !rest.some(isPower)) ? first.value : null;
}

/**
 * Each line of a text as `{text, plain, heading, tokens}`. The `tokens` are those of the prescription, so a name, an
 * address or a sentence has none.
 */
export function linesOf(text) {
  const texts = text.split('\n');
  const lines = respellText(text).split('\n').map(tokensOf);
  return lines.map((line, at) => {
    const isHeading = is(line[0], 'kind') && !line.some(isValue);
    const rest = line.filter((one) => !is(one, 'kind') && (!isHeading || isFilled(one)));
    const kept = keptOf(withPhrases(withoutEverydayWords(rest)));
    const tokens = withoutPadding(eyesFirst(withoutWords(kept)));
    return {at, text: texts[at], plain: plainText(texts[at]), heading: headingOf(line, lines[at + 1]), tokens};
  });
}
