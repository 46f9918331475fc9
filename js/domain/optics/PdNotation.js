import {TERM, VOCABULARY} from '../prescription/Vocabulary';
import {plainText} from '../text/PlainText';

const FIELD_OF = {rightEye: 'rightPdMm', leftEye: 'leftPdMm', far: 'farPdMm', near: 'nearPdMm'};
/** "RA" and "LA" are the eyes here, though not everywhere on a paper. "Demi-écart" is one eye's PD. */
const tidy = (text) =>
  plainText(text)
    .replace(/\b([rl])a\b/g, '$1')
    .replace(/(?:1\/2|0\.5|demi)[ -]?(?=ecart)/g, '');
const TOKEN = new RegExp(`\\d+(?:\\.\\d+)?|${TERM}`, 'g');
const SEPARATORS = /^[ /\\|+;:=().、]*$/;
/** No PD is this small in millimetres, or larger in centimetres. */
const MAX_CENTIMETRES = 10;

/** A number, a word that names a field, a word that changes nothing, or null for a word that has no place in a PD. */
function tokenOf(text) {
  const {type, value} = VOCABULARY.get(text) ?? {};
  if (!type) {
    return {value: Number(text)};
  }
  const belongs = type === 'filler' || value in FIELD_OF || ['pd', 'both', 'cm'].includes(value);
  return belongs ? {field: FIELD_OF[value], isCentimetres: value === 'cm'} : null;
}

/** Labels may stand before their numbers, after them, or together as a heading: 'R/L 31/32'. */
function labelled(tokens) {
  const fields = tokens.filter(({field}) => field);
  const numbers = tokens.filter(({value}) => value !== undefined);
  if (fields.length === numbers.length) {
    return numbers.map(({value}, index) => ({value, field: fields[index].field}));
  }
  // "Distance PD 31/32" and "Distance PD R 31 L 32" say no more than they would without their first word.
  if (fields[0]?.field === 'farPdMm' && tokens.indexOf(fields[0]) < tokens.indexOf(numbers[0]) && numbers.length > 1) {
    return labelled(tokens.filter((token) => token !== fields[0]));
  }
  // A total may stand before its two halves, as "63 (31/32)".
  if (fields.length === 0 && numbers.length === 3 && numbers[0].value > Math.max(numbers[1].value, numbers[2].value)) {
    return numbers.map(({value}, index) => ({value, field: ['farPdMm', 'rightPdMm', 'leftPdMm'][index]}));
  }
  const sequence = tokens.filter(({field, value}) => field || value !== undefined);
  const pairs = numbers.map((number) => ({...number, field: sequence[sequence.indexOf(number) - 1]?.field}));
  return pairs.filter(({field}) => field).length === fields.length ? pairs : null;
}

/** The numbers in a written PD, as [{mm, field}] with `field` set where a label names it. Null for any other text. */
export function labelledNumbers(text) {
  const plain = tidy(text);
  const tokens = (plain.match(TOKEN) ?? []).map(tokenOf);
  const isCutShort = /[/\\|+]$/.test(plain);
  const hasSplitNumber = /\d\.\d+\.\d|\d\. \d(?!\d)/.test(plain);
  if (isCutShort || hasSplitNumber || tokens.includes(null) || !SEPARATORS.test(plain.replace(TOKEN, ''))) {
    return null;
  }
  const inCentimetres = tokens.some(({isCentimetres}) => isCentimetres);
  const toMm = (value) => Math.round(value * (inCentimetres && value < MAX_CENTIMETRES ? 1000 : 100)) / 100;
  return labelled(tokens)?.map(({value, field}) => ({mm: toMm(value), field})) ?? null;
}
