import {FIELDS} from './FieldTable';
import {formatAdd, formatValue} from './Format';
import {parseValue} from './Parse';

const {addLevel: ADD_LEVELS, addDesign: ADD_DESIGNS} = FIELDS.add.marks;
const NO_DESIGN = '—';

const count = (last, step = 1) => Array.from({length: last / step + 1}, (_, index) => String(index * step));

/** The rows of the tile picker for a column. The user takes one tile from each row. */
export function tileRows(column, kind) {
  const isContactAdd = column === 'add' && kind === 'contacts';
  if (column === 'axis') {
    return [
      {name: 'tens', tiles: count(FIELDS.axis.max, 10)},
      {name: 'units', tiles: count(9)},
    ];
  }
  return [
    ...(column === 'add' ? [] : [{name: 'sign', tiles: ['\u2212', '+']}]),
    ...(isContactAdd ? [{name: 'design', tiles: [NO_DESIGN, ...ADD_DESIGNS]}] : []),
    {name: 'whole', tiles: [...count(FIELDS[column].max), ...(isContactAdd ? ADD_LEVELS : [])]},
    {name: 'fraction', tiles: ['.00', '.25', '.50', '.75']},
  ];
}

/** The cell's text for the chosen tiles, or null while they make no allowed value. A skipped sign is not a plus. */
export function textOfTiles(column, {sign = '', whole, fraction = '.00', tens, units = '0', design}) {
  if ((column === 'axis' ? tens : whole) === undefined) {
    return null;
  }
  const addDesign = design === NO_DESIGN ? null : design;
  if (ADD_LEVELS.includes(whole)) {
    return formatAdd({addLevel: whole, addDesign});
  }
  const typed = column === 'axis' ? String(Number(tens) + Number(units)) : sign + whole + fraction;
  const {value, error} = parseValue(column, typed);
  if (column === 'add') {
    return value ? formatAdd({add: value, addDesign}) : null;
  }
  return error ? null : formatValue(column, value);
}

/** The tiles that make up a cell's text, by row name. */
export function tilesOfText(column, text, kind) {
  const {value, addLevel, addDesign: design = NO_DESIGN} = parseValue(column, text, kind);
  if (addLevel) {
    return {whole: addLevel, design};
  }
  if (typeof value !== 'number') {
    return {design};
  }
  if (column === 'axis') {
    return {tens: String(value - (value % 10)), units: String(value % 10)};
  }
  const [, sign, whole, fraction] = /^(\D)(\d+)(.+)$/.exec(formatValue(column, value));
  // Zero has no sign, so none may carry over to the next value.
  return {sign: value === 0 ? undefined : sign, whole, fraction, design};
}
