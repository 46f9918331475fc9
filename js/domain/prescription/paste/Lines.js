import {isKey, isSigned, isWhole, tokensOf} from './Tokens';
import {Unreadable} from './Unreadable';
import {joinValues} from './Values';

const VALUES = ['number', 'zero', 'balance', 'level', 'base', 'acuity', 'damaged'];
const SHARED_LABELS = ['add', 'intermediateAdd', 'pd', 'baseCurve', 'diameter'];
const isValue = (token) => VALUES.includes(token?.type);
const isWord = (token) => token.type === 'word';
const isLabel = (token) => token.type === 'label';
const isPower = (token) => isSigned(token) && /^.\d{0,2}\.\d\d?$/.test(token.text);

// These name an eye only when the text names the other eye in the same way.
const PARTNERS = {la: ['ra'], ra: ['la'], li: ['re']};
const INITIAL = /^\s*([DGEI])(?=[\s:.)]+(?:[+−–(-]|pl|0|sph|esf))/i;

/** French, Spanish and Portuguese papers can name the eyes by D and G, I or E. */
function spellOutInitials(lines) {
  const initials = new Set(lines.map((line) => INITIAL.exec(line)?.[1].toUpperCase()).filter(Boolean));
  return initials.has('D') && initials.size === 2 ? lines.map((line) => line.replace(INITIAL, 'O$1')) : lines;
}

/** Among words, a term that is an everyday word too keeps its meaning only where a lens value follows it. */
function settleWeakTerms(tokens, allTerms) {
  const line = tokens.filter(({type}) => type !== 'filler');
  const labels = line.filter(isLabel).length;
  const hasWords = line.some(isWord) && (labels < 3 || labels <= line.filter(isWord).length);
  const hasValues = line.some((token) => isSigned(token) || (isLabel(token) && !token.weak));
  const meansIt = (token) => {
    const after = line.slice(line.indexOf(token) + 1).find(({type}) => !['open', 'close', 'blank'].includes(type));
    const before = line[line.indexOf(token) - 1];
    const partners = PARTNERS[token.text] ?? (hasWords && {le: ['re'], re: ['le', 'li']}[token.text]);
    if (partners && !partners.some((partner) => allTerms.has(partner))) {
      return false;
    }
    if (!hasWords) {
      return true;
    }
    if (!isKey(token)) {
      return hasValues && (isKey(before) || isValue(before));
    }
    const endsValues = token.type !== 'label' && isValue(before) && !after;
    const leadsRow = token.type === 'eye' && !before && line.some(isPower);
    return (
      hasValues &&
      (isValue(after) || after?.type === 'brand' || endsValues || leadsRow || (isKey(after) && !isLabel(token)))
    );
  };
  return tokens.map((token) => (token.weak && !meansIt(token) ? {type: 'word'} : token));
}

/** Whether a label or an eye is followed by something that only a prescription would put there. */
function isLensValue(key, value) {
  if (!isKey(key) || !isValue(value)) {
    return false;
  }
  if (isWhole(value)) {
    return (
      Boolean(value.base) ||
      (!key.weak && ['axis', 'pd', 'nearPd', 'vertexMm', 'diameter', 'prism'].includes(key.value))
    );
  }
  if (value.type === 'number' && !isSigned(value)) {
    return Number(value.text) <= 20 || isLabel(key);
  }
  return value.type !== 'acuity' && (value.type !== 'damaged' || (!key.weak && /\d/.test(value.text)));
}

/** The part of a line that belongs to the prescription: all of it, an eye's heading, or nothing. */
function keptOf(line) {
  const hasLensValue = line.some((token, at) => isPower(token) || isLensValue(line[at - 1], token));
  const [words, labels] = [line.filter(isWord), line.filter(isLabel)];
  if (hasLensValue) {
    return line;
  }
  if (words.length === 0) {
    const isLong = (token) => /\d{4}|\d\.\d+\./.test(token.text ?? '') && !(line.length === 1 && isSigned(token));
    const isRuler =
      line.every(({type}) => type === 'blank') && (line.length > 1 || !/^(.|..|n\/a|none)$/.test(line[0]?.text ?? ''));
    return line.some(isLong) || isRuler || line.filter(isWhole).length > 3 ? [] : line;
  }
  if (labels.length >= 2 && labels.length >= words.length && !line.some(isValue)) {
    // An unknown heading in a table's header is a column to pass over.
    return line.flatMap((token, at) =>
      !isWord(token) ? [token] : line.slice(0, at).some(isLabel) ? [{type: 'label', value: 'other'}] : [],
    );
  }
  const heading = line[0].type === 'eye' && !line[0].weak ? [{...line[0], heading: true}] : [];
  return [...heading, ...line.filter(({type}) => type === 'brand')];
}

/** "-2.00 OD" and "Add +2.00 OU" name the eye last. This puts each eye, or a closing section, before its values. */
function keysFirst(tokens) {
  const line = tokens.slice(0, tokens.findLastIndex((token) => !isWord(token)) + 1);
  const isEye = ({type}) => type === 'eye';
  const last = line.at(-1);
  if (last?.type === 'section' && line.some(isPower)) {
    return [last, ...keysFirst(line.slice(0, -1))];
  }
  if (!last || !isEye(last) || !isValue(line.findLast((token) => !isEye(token) && token.type !== 'blank'))) {
    return line;
  }
  if (line.findIndex(isValue) < line.findIndex(isEye)) {
    const label = isLabel(line[0]) && line.filter(isLabel).length === 1 ? line.slice(0, 1) : [];
    const parts = [[]];
    line
      .slice(label.length)
      .forEach((token) =>
        isEye(token) ? parts.at(-1).unshift(token, ...label) && parts.push([]) : parts.at(-1).push(token),
      );
    return parts.flat();
  }
  if (line.every((token) => !isEye(token) || token.value === last.value)) {
    return line.slice(0, -1);
  }
  const at = line.findLastIndex(isLabel);
  if (last.value !== 'both' || !SHARED_LABELS.includes(line[at]?.value)) {
    throw new Unreadable('unclear');
  }
  return [...line.slice(0, at), last, ...line.slice(at, -1)];
}

/** Empty cells before a row's first heading, or in a header, are no values. */
function withoutPadding(line) {
  const keys = line.filter(isKey).length;
  const firstKey = line.findIndex(isKey);
  const isHeader = keys > 1 && !line.some(isValue) && line.every(({type, text}) => type !== 'blank' || !text);
  return line.filter(
    ({type}, at) =>
      type !== 'blank' ||
      (!isHeader &&
        at > firstKey &&
        !(
          isKey(line[at - 1]) &&
          !isLabel(line[at - 1]) &&
          isKey(line[at + 1]) &&
          line[at + 1].type !== line[at - 1].type
        )),
  );
}

/** A "B", "S" or "l" that follows a sphere and a cylinder, and has no value of its own, was an axis of 8, 5 or 1. */
const isMisreadAxis = (tokens, at) =>
  (['b', 's'].includes(tokens[at].text) || (tokens[at].text === 'l' && !tokens[at].first)) &&
  isSigned(tokens[at - 1]) &&
  isSigned(tokens[at - 2]) &&
  !isValue(tokens[at + 1]);

/**
 * The tokens that belong to the prescription, without the names, addresses and sentences around it.
 * Each knows its `line`, whether it is the `first` on it, and whether it comes `afterWord`.
 */
export function prescriptionTokens(texts) {
  const lines = spellOutInitials(texts).map(tokensOf);
  const allTerms = new Set(lines.flat().map(({text}) => text));
  const kept = lines.flatMap((tokens, line) =>
    keysFirst(withoutPadding(keptOf(joinValues(settleWeakTerms(tokens, allTerms)))))
      .map((token, at, all) => ({...token, line, afterWord: at > 0 && isWord(all[at - 1])}))
      .filter((token) => !isWord(token))
      .map((token, at) => ({...token, first: at === 0, afterGap: texts[line - 1]?.trim() === ''})),
  );
  return kept.map((token, at) => (isMisreadAxis(kept, at) ? {...token, type: 'damaged'} : token));
}
