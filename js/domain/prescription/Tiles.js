import {formatValue} from './Format';
import {LIMITS} from './Limits';
import {parseValue} from './Parse';

const count = (last, step = 1) => Array.from({length: last / step + 1}, (_, index) => String(index * step));

/** The rows of the tile picker for a column. The user takes one tile from each row. */
export function tileRows(column) {
  if (column === 'axis') {
    return [
      {name: 'tens', tiles: count(LIMITS.axis.max, 10)},
      {name: 'units', tiles: count(9)},
    ];
  }
  return [
    ...(column === 'add' ? [] : [{name: 'sign', tiles: ['\u2212', '+']}]),
    {name: 'whole', tiles: count(LIMITS[column].max)},
    {name: 'fraction', tiles: ['.00', '.25', '.50', '.75']},
  ];
}

/** The cell's text for the chosen tiles, or null while they make no allowed value. A skipped sign is not a plus. */
export function textOfTiles(column, {sign = '', whole, fraction = '.00', tens, units = '0'}) {
  if ((column === 'axis' ? tens : whole) === undefined) {
    return null;
  }
  const typed = column === 'axis' ? String(Number(tens) + Number(units)) : sign + whole + fraction;
  const {value, error} = parseValue(column, typed);
  return error ? null : formatValue(column, value);
}

/** The tiles that make up a cell's text, by row name. */
export function tilesOfText(column, text) {
  const {value} = parseValue(column, text);
  if (typeof value !== 'number') {
    return {};
  }
  if (column === 'axis') {
    return {tens: String(value - (value % 10)), units: String(value % 10)};
  }
  const [, sign, whole, fraction] = /^(\D)(\d+)(.+)$/.exec(formatValue(column, value));
  // Zero has no sign, so none may carry over to the next value.
  return {sign: value === 0 ? undefined : sign, whole, fraction};
}
