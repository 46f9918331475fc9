import {plainText} from '../text/PlainText';
import {FIELDS} from './FieldTable';
import {BASE_OF} from './Format';
import {VOCABULARY} from './Vocabulary';

const MAX_VALUE_LENGTH = 40;

const BLANK = /^(-*|\/|n\/a)$/;
const NO_CYLINDER = /^(d\.?s|sph|sphere|spherical|esf)\.?$/;
const POWER = /^([+±-]?)(\d*)(?:\.(\d*))?([+-]?)(度|(?:d|d\.?[sc]|dpt|dsph|dcyl|sph|cyl|diopt(?:er|re)s?)\.?)?$/;
const AXIS = /^х?([+-]?\d+(?:\.\d*)?)(?:[°度]|deg(?:rees)?\.?)?$/;
const LENGTH = /^(\d*\.?\d+)(?:mm)?$/;
const PRISM = /^(\d*\.?\d+)(?:[δ∆△^]|pd|pdpt|cm\/m)?(?:base|basis|基底)?(.*)$/;

const meaning = (type, word) => (VOCABULARY.get(word)?.type === type ? VOCABULARY.get(word).value : undefined);

/** Brackets, a label such as "SPH" and a closing "OU" go. So do spaces, but "1 5" must not become fifteen. */
function tidy(typed) {
  const text = plainText(typed)
    .replace(/^\((.*)\)$/, '$1')
    .replace(/ o\.?u\.?$/, '');
  const [, label, rest] = /^([^\d\s.:=+±-]+)(?:\.(?!\d))? ?[:=]?(.+)$/.exec(text) ?? [];
  return (meaning('label', label) && /[\d ]/.test(text) ? rest : text).replace(/(\d) (?=\d)/g, '$1_').replace(/ /g, '');
}

const isWithin = (field, value) => value >= FIELDS[field].min && value <= FIELDS[field].max;

/** In hundredths of a dioptre, or null when the digits can be read in two ways or are finer than any lens. */
function hundredthsOf(whole, fraction) {
  if (fraction !== undefined) {
    return /[1-9]/.test(fraction.slice(2)) ? null : Number(whole + fraction.padEnd(2, '0').slice(0, 2));
  }
  if (/^0[1-9]$/.test(whole)) {
    return null;
  }
  // Opticians leave the point out: 150 is 1.50.
  return whole.length >= 3 || /^(25|50|75)$/.test(whole) ? Number(whole) : Number(whole) * 100;
}

function parsePower(field, text) {
  if (field === 'cyl' && NO_CYLINDER.test(text)) {
    return {value: null};
  }
  if (field === 'sph' && meaning('balance', text.replace(/\.$/, ''))) {
    return {value: null, balance: true};
  }
  const isPlano = meaning('zero', text.replace(/\.?(d\.?s\.?|sph\.?)?$/, ''));
  const [, signBefore, whole = '', fraction, signAfter, unit] = POWER.exec(isPlano ? '0' : text) ?? [];
  const hundredths = whole || fraction ? hundredthsOf(whole, fraction) : null;
  if (hundredths === null || (signBefore && signAfter)) {
    return {error: 'notNumber'};
  }
  if (hundredths === 0) {
    return {value: field === 'sph' ? 0 : null};
  }
  const sign = signBefore || signAfter;
  const value = (sign === '-' ? -hundredths : hundredths) / 100;
  if (!isWithin(field, value)) {
    return {error: 'range'};
  }
  if (FIELDS[field].step && hundredths % (FIELDS[field].step * 100) !== 0) {
    return {error: 'step'};
  }
  if (FIELDS[field].min < 0 && sign !== '+' && sign !== '-') {
    return {error: 'sign', choices: [-value, value]};
  }
  // Chinese papers count in hundredths and say so with 度. Without it, "-75" may be a slip of the finger.
  if (fraction === undefined && whole.length === 2 && hundredths < 100 && unit !== '度') {
    return {error: 'meant', choices: [value]};
  }
  // Lenses come in quarters of a dioptre, and now and then in eighths.
  return [0, 12, 13].includes(hundredths % 25) ? {value} : {value, unusual: true};
}

/** On a contact lens, D and N name the lens's design, and the add can be a level in place of a number. */
function parseContactAdd(typed) {
  // A box can give the add's strength beside its level, "+2.50 HI" or "LOW (+1.25)". It is ordered by the level.
  const beside = typed.replace(/\(?\+?\d\.\d\d?\)?|[()]/g, '');
  const text = meaning('level', beside) ? beside : typed;
  const [, amount, letter] = meaning('level', text) ? [text, text] : /^(.*?)\(?([dn])?\)?$/.exec(text);
  const addLevel = meaning('level', amount);
  const read = addLevel ? {value: null, addLevel} : parsePower('add', amount);
  return letter && (addLevel || read.value) ? {...read, addDesign: letter.toUpperCase()} : read;
}

function parseAxis(text) {
  const degrees = Number(AXIS.exec(text)?.[1]);
  if (!Number.isInteger(degrees) || degrees < 0 || degrees > FIELDS.axis.max) {
    return {error: 'axis'};
  }
  // 0° and 180° are the same meridian.
  return {value: degrees || FIELDS.axis.max};
}

function parseAmount(field, digits) {
  if (digits === undefined || /\.\d\d0*[1-9]/.test(digits)) {
    return {error: 'notNumber'};
  }
  return isWithin(field, Number(digits)) ? {value: Number(digits)} : {error: 'range'};
}

function parsePrism(field, text) {
  const [, digits, word] = PRISM.exec(text) ?? [];
  const bases = FIELDS[field].marks[BASE_OF[field]];
  if (/\d/.test(word ?? '')) {
    return {error: /^\p{L}/u.test(word) ? 'twoPrisms' : 'notNumber'};
  }
  if (Number(digits) === 0) {
    return {value: null};
  }
  const read = parseAmount(field, digits);
  const base = meaning('base', word);
  if (read.error) {
    return read;
  }
  return bases.includes(base) ? {...read, base} : {error: 'base', amount: read.value, choices: bases};
}

/**
 * Reads one cell of a prescription as people write it.
 * @param {string} field a numeric field of `FieldTable`
 * @returns `{value}`, which is null for a blank, with any of `balance`, `base`, `addLevel`, `addDesign` and `unusual`
 *   (allowed, but worth a question); or `{error}`, with `choices` when the user can settle it with a tap
 */
export function parseValue(field, typed, kind = 'glasses') {
  if (typed.length > MAX_VALUE_LENGTH) {
    return {error: field === 'axis' ? 'axis' : 'notNumber'};
  }
  const text = tidy(typed);
  if (BLANK.test(text)) {
    return {value: null};
  }
  if (field === 'axis') {
    return parseAxis(text);
  }
  if (FIELDS[field].type === 'prism') {
    return parsePrism(field, text);
  }
  if (FIELDS[field].type === 'length') {
    return parseAmount(field, LENGTH.exec(text)?.[1]);
  }
  return field === 'add' && kind === 'contacts' ? parseContactAdd(text) : parsePower(field, text);
}
