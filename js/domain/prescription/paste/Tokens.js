import {LETTER, TERM, VOCABULARY} from '../Vocabulary';
import {takeBrands} from './Names';
import {respellCell} from './Spelling';

/**
 * The one shape of a token. Later steps choose among tokens, or make new ones, and never change one.
 * @param {string} type a type of the vocabulary (eye, label, section, base, level, zero, balance, blank, unit, kind), or
 *   number, acuity, brand, pd (a whole written PD), letter (D or N), word (unknown) or damaged
 * @param {number} line where it stands
 * @param {string} text as it is written, in plain spelling
 * @param {string} [value] what a term means; for a number, the field that its own unit or brackets show
 * @param {boolean} [weak] whether the term is an everyday word too
 */
export const token = (type, line, text = '', value, weak = false) => ({type, line, text, value, weak});

export const is = (one, type, value) => one?.type === type && (value === undefined || one.value === value);
export const isWord = (one) => is(one, 'word');
export const isEye = (one) => is(one, 'eye');
export const isLabel = (one) => is(one, 'label');
export const isKey = (one) => ['eye', 'label', 'section'].includes(one?.type);
export const isValue = (one) =>
  ['number', 'zero', 'balance', 'level', 'base', 'acuity', 'pd', 'damaged'].includes(one?.type);
export const isSigned = (one) => is(one, 'number') && /^[+±-]/.test(one.text);
export const isWhole = (one) => is(one, 'number') && /^\d+度?$/.test(one.text);
export const isFilled = (one) => !is(one, 'blank');
export const amountOf = (one) => (is(one, 'zero') ? 0 : parseFloat(one?.text.replace('±', '')));

/** The first pattern that matches at a place gives the token there. */
const PATTERNS = [
  // 20/20 or N5, with the letters missed or gained on the chart: "20/20 +2". After a lens, "→ 1.0", and "10/10 P2".
  ['acuity', /(?<![\d.])(?:20\/\d{2,3}|6\/\d\d?(?:\.5)?|\d\d?\/10|[nj]\d\d?)(?: ?[+-][1-4](?!\.?\d))?(?!\.?\d)/],
  ['acuity', /(?:→|⇒|[=-]>) ?[0-5]\.\d\d?|(?<=[\d°] ?)= ?[0-5]\.\d(?!\d)|(?<=\/10 )p\d\d?(?![\d.])/],
  // What text recognition makes of a number: "-2.O0", "-l.75", "1.2.5", "!80"; "-1 25", "-1.2 5", an axis of "18 0".
  ['damaged', /[+-]\d+\.[a-z]\w*|[+-][a-z]\.?\d[\w.]*|[+-]?\d+(?:\.\d+){2,}|[+-]{2}\d|\d[il]\d+/],
  ['damaged', /[!¡{}\]'`~]\d+|\d+[!¡{}⁄]\d*|(?<![\d.+-])(?:[1-9]|1[0-8]) 00?(?![\d.])/],
  ['damaged', /[+-]\d\d?(?:\.? \.?(?:00|25|50|75)|\.\d [05]| \d\.\d\d)(?![\d.°])/],
  ['number', /(?:[+±-] ?\d*\.?\d+|\d+(?:\.\d+)?|(?<![\w.])\.\d+)(?: ?度(?![数數]))?/],
  ['term', TERM],
  ['letter', `[dn](?!${LETTER})`],
  ['word', `${LETTER}+(?:'[a-z]+)?|[\\p{L}$€£¥%#]`],
  ['blank', /-+|_+/],
  ['brand', /¤/],
  ['damaged', /[?\ufffd]|\+(?! ?[a-z])/],
];
const TOKEN = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern.source ?? pattern})`).join('|'), 'gu');

/** Whether letters that touch a number are a misread digit of it ("18O", "l70"), and no label ("2.00C-0.50", "31L"). */
function wasDigit(type, text, before, after) {
  const isLookAlike = type === 'word' ? /^[a-zа-я]{1,2}$/.test(text) : /^[sbcl]$/.test(text);
  const isPdSide = text === 'l' && /\br ?[2-4]\d|[2-4]\d(?:\.\d+)?r\b/.test(before + after);
  const touches = /\d$/.test(before)
    ? type === 'word' || !/^:?[+-]/.test(after)
    : /^\.?\d/.test(after) && !/^0\.00/.test(after);
  return isLookAlike && touches && !isPdSide;
}

function tokensOfCell(cell, line, brands) {
  const text = respellCell(cell);
  if (/^\/?$/.test(text)) {
    return [token('blank', line)];
  }
  return [...text.matchAll(TOKEN)].map(({0: found, index, ...groups}) => {
    const [type] = PATTERNS.find((_, at) => groups[at + 1] !== undefined);
    const before = text.slice(0, index);
    const term = type === 'term' && VOCABULARY.get(found);
    if (wasDigit(type, found, before, text.slice(index + found.length))) {
      return token('damaged', line, found);
    }
    // In brackets stand the cylinder and its axis.
    if (type === 'number' && /[([][^)\]]*$/.test(before)) {
      return token(type, line, found, /^[1-9]\d*$|^0\d\d$/.test(found) ? 'axis' : 'cyl');
    }
    return term
      ? token(term.type, line, found, term.value, term.weak)
      : token(type, line, type === 'brand' ? brands.shift() : found);
  });
}

/** The tokens of one line, without fillers. Tabs and bars divide a table's cells, and an empty cell is a `blank`. */
export function tokensOf(text, line) {
  const {rest, brands} = takeBrands(text);
  return rest
    .split(/[\t|]/)
    .flatMap((cell) => tokensOfCell(cell, line, brands))
    .filter((one) => !is(one, 'filler'));
}
