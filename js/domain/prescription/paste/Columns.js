import {FIELDS} from '../FieldTable';
import {parseValue} from '../Parse';
import {amountOf, is, isSigned, isWhole} from './Tokens';
import {Unreadable} from './Unreadable';

/** A row with more ways to be read than this is no prescription. */
const MAX_PLACINGS = 2000;
const FIELD_OF_TYPE = {level: 'add', acuity: 'other', base: 'base', brand: 'brand', pd: 'pd'};

const isUnsignedIn = (one, min, max) =>
  is(one, 'number') && !isSigned(one) && amountOf(one) >= min && amountOf(one) <= max;

/** The field that a value shows by itself, wherever it stands. */
export const ownFieldOf = (one) => FIELD_OF_TYPE[one.type] ?? (is(one, 'number') ? one.value : undefined);

function fits(field, one) {
  if (is(one, 'blank') || ownFieldOf(one)) {
    return is(one, 'blank') || ownFieldOf(one) === field;
  }
  if (!FIELDS[field]) {
    return {
      base: /^(0|90|180|270)$/.test(one.text),
      prism: isUnsignedIn(one, 0, 10),
      other: isUnsignedIn(one, 0, 60) && !/^[1-4]\.(00|25|50|75)$/.test(one.text),
      pd: isUnsignedIn(one, 20, 80),
      nearPd: isUnsignedIn(one, 20, 80),
    }[field];
  }
  // With no label, "2" or "+2" is as likely a count as an add.
  const isCount = /add$/i.test(field) && /^\+?[1-9]$|^[1-9]\d+$/.test(one.text);
  return !isCount && !(field === 'axis' && isSigned(one)) && !parseValue(field, one.text, 'contacts').error;
}

/**
 * Every way to put values, in their order, into slots of `{eye, field}`. A table pasted as text has often lost its
 * empty cells, so a value may skip slots. An empty cell that is still there takes the very next.
 */
export function placings(tokens, slots) {
  let ways = [{cells: [], next: 0}];
  tokens.forEach((one, at) => {
    const fitting = slots.map(({field}) => fits(field, one));
    const lastSlot = slots.length - (tokens.length - at);
    ways = ways.flatMap(({cells, next}) =>
      slots.flatMap((slot, index) =>
        index >= next && index <= (is(one, 'blank') ? next : lastSlot) && fitting[index]
          ? [{cells: [...cells, {...slot, token: one}], next: index + 1}]
          : [],
      ),
    );
    if (ways.length > MAX_PLACINGS) {
      throw new Unreadable('unclear');
    }
  });
  return ways.map(({cells}) => cells);
}

/** Whether one eye's cells make a lens: a sphere first, a cylinder with its axis, and a prism with its base. */
export function makesLens(cells, columns, hasHeader) {
  const cell = (name) => cells.find(({field}) => field === name);
  const isGiven = (name) => cell(name) && !is(cell(name).token, 'blank');
  const holds = (name) => isGiven(name) && amountOf(cell(name).token) !== 0;
  const isPlaced = (name) => isGiven(name) && !cell(name).label && !ownFieldOf(cell(name).token);
  const isGuess = (name) => isPlaced(name) && holds(name);
  const hasSphere = isGiven('sph') || (cell('sph') && (holds('cyl') || cells.length === columns.length));
  // With no header, an add follows a cylinder or its absence. Powers have two decimals, and an acuity has one.
  const looksLikeAdd = () =>
    cell('cyl') && (isSigned(cell('add').token) || (holds('axis') && /\.\d\d/.test(cell('add').token.text)));
  return (
    (hasSphere || !(isPlaced('cyl') || (isPlaced('add') && columns.includes('sph')))) &&
    (!isGuess('cyl') || isGiven('axis')) &&
    (!holds('axis') || isGiven('cyl') || !['sph', 'axis', 'add'].some(isPlaced)) &&
    (!isGuess('prism') || cell('base')) &&
    (!isGuess('base') || holds('prism')) &&
    (!isPlaced('add') || hasHeader || looksLikeAdd())
  );
}

const signatureOf = (cells) =>
  cells
    .filter(({field, token}) => !is(token, 'blank') && field !== 'other' && (amountOf(token) !== 0 || field === 'sph'))
    .map(({eye, field, token}) => `${eye} ${field} ${token.text}`)
    .sort()
    .join();

/** The one reading of `tokens` that `read` finds. With none, or with several that differ, the text is refused. */
export function onlyReading(tokens, read, isFullRow) {
  const exact = read(tokens);
  // Dashes and tabs also serve as punctuation, unless they fill the row's cells exactly.
  const isSure = exact.length > 0 || (isFullRow && tokens.every(({text}) => text !== '-'));
  const readings = isSure ? exact : read(tokens.filter((one) => !is(one, 'blank')));
  if (new Set(readings.map(signatureOf)).size === 1) {
    return readings[0];
  }
  const lacksSign = (one) => isUnsignedIn(one, 0.1, 20) && !isWhole(one) && /\.(00|25|50?|75)$/.test(one.text);
  throw new Unreadable(readings.length === 0 && tokens.some(lacksSign) ? 'sign' : 'unclear');
}
