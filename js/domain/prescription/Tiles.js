// The picker makes a value in two taps: its whole number or its tens, and then the value itself among those near it.
import {EYES, FIELDS} from './FieldTable';
import {COLUMNS, formatAdd, formatValue} from './Format';
import {parseValue} from './Parse';

const QUARTERS = [0, 0.25, 0.5, 0.75];
const {addLevel: ADD_LEVELS, addDesign: ADD_DESIGNS} = FIELDS.add.marks;

const range = (first, last, step = 1) => Array.from({length: (last - first) / step + 1}, (_, at) => first + at * step);
const textsOf = (column, values) =>
  values
    .filter((value) => value >= FIELDS[column].min && value <= FIELDS[column].max)
    .map((value) => formatValue(column, value));

/** Minus values in one row and plus values in the next, so that a sign is always chosen. No cylinder is zero. */
const powersNear = (column, whole) =>
  [-1, 1].map((sign) => {
    const values = QUARTERS.map((quarter) => sign * (whole + quarter));
    return textsOf(
      column,
      values.filter((value) => value !== 0 || (column === 'sph' && sign > 0)),
    );
  });

/**
 * A column's first tiles, as `{label, rows}`. The `rows` hold the cell texts that the tile leads to, and a tile that
 * leads to only one gives it at once.
 */
export function tilesOf(column, kind) {
  const {min, max} = FIELDS[column];
  if (column === 'axis') {
    return range(0, max, 10).map((tens) => ({
      label: String(tens),
      rows: [tens, tens + 5].map((first) => textsOf(column, range(first, first + 4))),
    }));
  }
  if (column !== 'add') {
    return range(0, max).map((whole) => ({label: String(whole), rows: powersNear(column, whole)}));
  }
  const isContacts = kind === 'contacts';
  const adds = [
    ...range(min, max, 0.25).map((add) => ({add})),
    ...(isContacts ? ADD_LEVELS : []).map((addLevel) => ({addLevel})),
  ];
  const designs = [null, ...(isContacts ? ADD_DESIGNS : [])];
  return adds.map((add) => ({
    label: formatAdd(add),
    rows: [designs.map((addDesign) => formatAdd({...add, addDesign}))],
  }));
}

/** The cells in the order that they are filled, as paths of the form. */
const CELL_PATHS = EYES.flatMap((eye) => COLUMNS.map((column) => `${eye}.${column}`));

/** The cell after `path` once it holds `text`, or undefined after the last. With no cylinder there is no axis. */
export function cellAfter(path, text) {
  const skipsAxis = path.endsWith('.cyl') && !parseValue('cyl', text).value;
  return CELL_PATHS[CELL_PATHS.indexOf(path) + (skipsAxis ? 2 : 1)];
}
