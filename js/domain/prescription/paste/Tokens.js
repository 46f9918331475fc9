import {markDates, MARKED_DATE} from './Dates';
import {takeBrands} from './Names';
import {plainText, VOCABULARY} from './Vocabulary';

const escaped = (term) => term.replace(/[*^/]/g, '\\$&');
const TERM = [...VOCABULARY.keys()]
  .sort((a, b) => b.length - a.length)
  .map((term) => escaped(term) + (/[a-z]$/.test(term) ? '(?![a-z])' : ''))
  .join('|');

/** The first pattern that matches at a place gives the token there. */
const PATTERNS = [
  // Acuity, such as 20/20, 6/9 or N5.
  ['acuity', '(?<![\\d.])(?:20/\\d{2,3}|6/\\d\\d?(?:\\.5)?|\\d\\d?/10|[nj]\\d\\d?)(?:[+-]\\d)?(?![\\d.]*\\d)'],
  // Decimal acuity after the lens that gives it, "x 170 → 1.0", and French near acuity after the far one, "10/10 P2".
  ['acuity', '(?:→|⇒|[=-]>) ?[0-5]\\.\\d\\d?|(?<=[\\d°] ?)= ?[0-5]\\.\\d(?!\\d)|(?<=/10 )p\\d\\d?(?![\\d.])'],
  // What text recognition makes of a number: "-2.O0", "-l.75", "1.2.5".
  ['damaged', '[+-]\\d+\\.[a-z]\\w*|[+-][a-z]\\.?\\d[\\w.]*|[+-]?\\d+(?:\\.\\d+){2,}|[+-]{2}\\d|\\d[il]\\d*(?![a-z])'],
  // A point that was lost or parted from its digits: "-1 25", "-1. 25", "-1.2 5".
  ['damaged', '[+-]\\d\\d?(?:\\.? \\.?(?:00|25|50|75)|\\.\\d [05]| \\d\\.\\d\\d)(?![\\d.°])'],
  // An axis that was parted from its last digit: "18 0".
  ['damaged', '(?<![\\d.+-])(?:[1-9]|1[0-8]) 00?(?![\\d.])'],
  ['word', '\\d+-?(?:day|pack|pk|week)[a-z]*'],
  ['number', '[+±-] ?\\d*\\.?\\d+|\\d+(?:\\.\\d+)?|(?<![\\w.])\\.\\d+'],
  ['term', TERM],
  ['letter', '[dn](?![a-z])'],
  ['word', "[a-z]+(?:'[a-z]+)?|[\\p{L}$€£¥%#]"],
  ['blank', '-+|_+'],
  ['brand', '¤'],
  ['open', '[([]'],
  ['close', '[)\\]]'],
  ['damaged', '[?\\ufffd]|\\+(?! ?[a-z])'],
];
const TOKEN = new RegExp(PATTERNS.map(([, pattern]) => `(${pattern})`).join('|'), 'gu');

const PHONE_NUMBER = /\+\d{1,3}(?:[ -]?\(?\d\)?){9,}/g;
const OPENING_HOURS = /(?<![\d.+-] ?)(?:0?[6-9]|1\d)[.:h]\d[05](?: - |-)[12]\d[.:h]\d[05](?! ?[x×]? ?\d)/g;
const PRICE = /-?[$€£¥] ?-?[\d.]+|-?[\d.]+ ?[$€£円元](?!柱)/g;

const tidyCell = (cell) =>
  markDates(plainText(cell.replace(/— /g, '_ ').replace(/[Øø⌀](?= ?:? ?\d)/g, ' dia ')))
    .replace(MARKED_DATE, ' # ')
    .replace(PHONE_NUMBER, ' # ')
    .replace(OPENING_HOURS, ' # ')
    .replace(PRICE, ' # ')
    .replace(/\S+@[a-z]\S+|(?:https?:|www\.)\S+/g, ' # ')
    .replace(/\b[ld]'(?=[a-z])/g, '')
    .replace(/\b([a-z])\. ?([a-z])\b(?:\.([a-z])\b)?/g, (all, ...letters) => {
      const term = letters.slice(0, 3).join('');
      return VOCABULARY.has(term) ? term : all;
    })
    .replace(/([a-z])[_-](?=[a-z]{2})/g, '$1 ')
    .replace(/(\d ?(?:dc|d|cyl))x/g, '$1 x')
    .replace(/\b(?:minus|moins|menos) (?=\d+\.\d\d)/g, '-')
    .replace(/\b(?:plus|mas|mais) (?=\d+\.(?:00|25|50|75))/g, '+')
    // Beside powers that are written in hundredths, such as -300, "-75" is one too.
    .replace(/([+-])(25|50|75)(?!\.?\d)/g, (all, sign, digits, _, text) =>
      /[+-]\d{3}\b/.test(text) ? `${sign}0${digits}` : all,
    )
    .replace(/近[视視] ?:? ?(?=\d)/g, '-')
    .replace(/[远遠][视視] ?:? ?(?=\d)/g, '+')
    // Headings are often spaced out, as "球 面". Whole words stay apart: "円柱 軸" is two columns, and "円柱軸" is one.
    .replace(/(?<![\u4e00-\u9fff])([\u4e00-\u9fff]) (?=[\u4e00-\u9fff](?![\u4e00-\u9fff]))/g, '$1');

/** Whether a letter that touches a number is a misread digit of it ("18O", "17S", "l70"), and no label ("2.00C-0.50"). */
function wasDigit({type, value, text, weak}, before, after) {
  const [followsDigit, leadsDigit] = [/\d$/.test(before), /^\.?\d/.test(after)];
  if (type === 'word') {
    return /^[a-z]{1,2}$/.test(text) && (followsDigit || leadsDigit);
  }
  if (!weak || !/^[a-z]$/.test(text) || value === 'axis') {
    return false;
  }
  if (followsDigit) {
    return !/^[scrl]:?[+-]/.test(text + after);
  }
  return leadsDigit && !/^0\.00/.test(after) && text !== 'r' && !(text === 'l' && /\br ?\d/.test(before));
}

function tokensOfCell(cell) {
  const text = tidyCell(cell);
  if (/^\/?$/.test(text)) {
    return [{type: 'blank'}];
  }
  return [...text.matchAll(TOKEN)].map((match) => {
    const [type] = PATTERNS[match.findIndex((group, at) => at > 0 && group !== undefined) - 1];
    const token = {type, text: match[0].replace(/^(\W) /, '$1'), ...(type === 'term' && VOCABULARY.get(match[0]))};
    const [before, after] = [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    return wasDigit(token, before, after) ? {type: 'damaged', text: token.text} : token;
  });
}

/** The tokens of one line. Tabs and bars divide a table's cells, and an empty cell is a `blank`. */
export function tokensOf(line) {
  const {rest, brands} = takeBrands(line.replace(/^\s*\|(.*)\|\s*$/, '$1').replace(/\*\*/g, ''));
  return rest
    .replace(/(\.\d+),/g, '$1 ')
    .split(/[\t|]/)
    .flatMap(tokensOfCell)
    .map((token) => (token.type === 'brand' ? {...token, name: brands.shift()} : token));
}

export const isKey = (token) => ['eye', 'label', 'section'].includes(token?.type);
export const isSigned = (token) => token?.type === 'number' && /^[+±-]/.test(token.text);
export const isWhole = (token) => token?.type === 'number' && /^\d+$/.test(token.text);
