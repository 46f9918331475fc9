import {toAsciiNumberText} from '../text/Digits';
import {LIMITS} from './Limits';

const LONGEST_VALUE = 40;

const BLANK = /^(-{2,})?$/;
const PLANO = /^(pl|pln|plan|plano|∞)\.?(d\.?s\.?|sph\.?)?$/;
const NO_CYLINDER = /^(d\.?s|sph|sphere|spherical)\.?$/;
const POWER = /^([+-]?)(\d*)(?:\.(\d*))?([+-]?)(?:(?:d|d\.?[sc]|dpt|dsph|dcyl|sph|cyl|diopt(?:er|re)s?)\.?)?$/;
const AXIS = /^(?:[x×х*@]|ax(?:is|e)?[.:]?)?([+-]?\d+(?:\.\d*)?)(?:[°º˚]|deg(?:rees)?\.?)?$/;

/** Spaces go, except between digits: "1 5" must not become fifteen. */
const tidy = (text) =>
  toAsciiNumberText(text)
    .toLowerCase()
    .replace(/(\d) (?=\d)/g, '$1_')
    .replace(/ /g, '');

/** In hundredths of a dioptre, or null when the digits can be read in two ways or are finer than any lens. */
function hundredthsOf(whole, fraction) {
  if (fraction !== undefined) {
    return /[1-9]/.test(fraction.slice(2)) ? null : Number(whole + fraction.padEnd(2, '0').slice(0, 2));
  }
  if (/^0[1-9]$/.test(whole)) {
    return null;
  }
  // Opticians leave the point out: 150 is 1.50.
  return whole.length >= 3 ? Number(whole) : Number(whole) * 100;
}

function parsePower(column, text) {
  if (column === 'cyl' && NO_CYLINDER.test(text)) {
    return {value: null};
  }
  const [, signBefore, whole = '', fraction, signAfter] = POWER.exec(PLANO.test(text) ? '0' : text) ?? [];
  const hundredths = whole || fraction ? hundredthsOf(whole, fraction) : null;
  if (hundredths === null || (signBefore && signAfter)) {
    return {error: 'notNumber'};
  }
  if (hundredths === 0 && column !== 'add') {
    return {value: column === 'sph' ? 0 : null};
  }
  const sign = signBefore || signAfter;
  const value = (sign === '-' ? -hundredths : hundredths) / 100;
  const {min, max, step} = LIMITS[column];
  if (value < min || value > max) {
    return {error: 'range'};
  }
  if (step && hundredths % (step * 100) !== 0) {
    return {error: 'step'};
  }
  return sign || column === 'add' ? {value} : {error: 'sign', choices: [-value, value]};
}

function parseAxis(text) {
  const degrees = Number(AXIS.exec(text)?.[1]);
  if (!Number.isInteger(degrees) || degrees < 0 || degrees > LIMITS.axis.max) {
    return {error: 'axis'};
  }
  // 0° and 180° are the same meridian.
  return {value: degrees || LIMITS.axis.max};
}

/**
 * Reads one cell of a prescription as people write it.
 * @param {'sph'|'cyl'|'axis'|'add'} column
 * @returns {{value: number|null} | {error: 'notNumber'|'range'|'step'|'sign'|'axis', choices?: number[]}}
 */
export function parseValue(column, typed) {
  if (typed.length > LONGEST_VALUE) {
    return {error: column === 'axis' ? 'axis' : 'notNumber'};
  }
  const text = tidy(typed);
  if (BLANK.test(text)) {
    return {value: null};
  }
  return column === 'axis' ? parseAxis(text) : parsePower(column, text);
}
