import {plainText} from '../../text/PlainText';
import {withPhrases} from './Phrases';
import {amountOf, is, isFilled, isKey, isSigned, isValue, isWhole, token, tokensOf} from './Tokens';
import {Unreadable} from './Unreadable';

const isWord = (one) => is(one, 'word');
const isLabel = (one) => is(one, 'label');
const isEye = (one) => is(one, 'eye');
export const isPower = (one) => isSigned(one) && /^. ?\d{0,2}\.\d\d?[dn]?$/.test(one.text);

/** These mean something else alone, and name the right and the left eye in a text that has both. */
const PAIRS = ['d g', 'd i', 'd e', 'p l', 'h v', 'o v', 'п л', 'ra la', 're li', 'op ol', 'jobb bal'];
const BEFORE_LENS = '(?=[\\s:.)|]+(?:[+−–(-]|pl|0|s\\b|s[pf]|esf))';
const patternOf = (name) => new RegExp(name.length === 1 ? `(?<=^ *)${name}${BEFORE_LENS}` : `\\b${name}\\b`, 'gim');
/** "Os" is the axis in five Slavic languages: between a cylinder and a whole number, or after the cylinder's heading. */
const SLAVIC_AXIS =
  /(?<=\bc[iy]l\w*[^a-z]{0,20}\d(?: ?d\w*)?\W{1,4})os(?=[\s:.]*\d+\b(?![.,]\d))|(?<=\bc[iy]l\w*[ \t.|]+)os\b(?![ \t:]*[+−–\d-])|(?<=\bc[iy]l\w*\s+)os(?=\s+ad)/gi;
/** A dash can serve as a colon, as in "PD - 63". Where an axis has one, "Sph - 2.00" has no sign. */
const COLON_DASH = /(?<=\b(?:axis|axe|achse|eje|eixo|pd|bc|dia|diameter|curve|pupillary distance)\)? ?)[-–] ?(?=\d)/gi;

/** Settles what one line cannot show. It keeps every line in its place. */
function settled(text) {
  const [right, left] =
    PAIRS.map((pair) => pair.split(' ').map(patternOf)).find((pair) => pair.every((name) => text.match(name))) ?? [];
  const plain = text.replace(/\boś/gi, 'axis').replace(SLAVIC_AXIS, 'axis');
  const named = right ? plain.replace(right, 'OD').replace(left, 'OS') : plain;
  const hasAxisDash = /\b(?:axis|axe|achse|eje|eixo) [-–] \d/i.test(named);
  return named.replace(COLON_DASH, ': ').replace(/(?<=\p{L}\.? )[-–] (?=\d)/gu, hasAxisDash ? ': ' : '-');
}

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
  // No lens starts with a number that has no sign, so "Open 9.00-5.30" gives hours.
  const isRange =
    /^0?[1-9]/.test(values[0]?.text) &&
    (words.length > 0 || line.length === 2) &&
    !line.some((one) => isEye(one) || (isKey(one) && !one.weak));
  if (line.some((one, at) => isLensValue(line[at - 1], one) || isPower(one)) && !isRange) {
    return line;
  }
  if (words.length === 0 && !(isRange && values.some(isSigned))) {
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

/** "-2.00 OD", "Add +2.00 OU" and "+2.00 reading" name the eye or the section last. This puts it before its values. */
function keysFirst(line) {
  const [last, rest] = [line.at(-1), line.slice(0, -1)];
  if (is(last, 'section') && line.some(isPower)) {
    return [last, ...keysFirst(rest)];
  }
  if (!isEye(last) || !isValue(line.findLast((one) => !isEye(one) && !is(one, 'blank')))) {
    return line;
  }
  if (line.findIndex(isValue) < line.findIndex(isEye)) {
    const label = isLabel(line[0]) && line.filter(isLabel).length === 1 ? line.slice(0, 1) : [];
    const parts = [[]];
    for (const one of line.slice(label.length)) {
      parts.push(...(isEye(one) ? [[one, ...label, ...parts.pop()], []] : [[...parts.pop(), one]]));
    }
    return parts.flat();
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
  const lines = settled(text).split('\n').map(tokensOf);
  return lines.map((line, at) => {
    const rest =
      is(line[0], 'kind') && !line.some(isValue)
        ? line.slice(1).filter(isFilled)
        : line.filter((one) => !is(one, 'kind'));
    const kept = keptOf(withPhrases(withoutEverydayWords(rest)));
    const tokens = withoutPadding(keysFirst(withoutWords(kept)));
    return {at, text: texts[at], plain: plainText(texts[at]), heading: headingOf(line, lines[at + 1]), tokens};
  });
}
