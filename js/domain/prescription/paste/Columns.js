import {parseValue} from '../Parse';
import {isSigned, isWhole} from './Tokens';
import {Unreadable} from './Unreadable';

const USUAL_COLUMNS = ['sph', 'cyl', 'axis', 'add'];
const MOST_COLUMNS = 14;
const FIELD_OF_TYPE = {level: 'add', acuity: 'other', base: 'base', brand: 'brand'};

const isBlank = (value) => value?.type === 'blank';
const isZero = (value) =>
  value?.type === 'zero' || (value?.type === 'number' && Number(value.text.replace('±', '')) === 0);
const isUnsignedIn = (value, min, max) =>
  value.type === 'number' && !isSigned(value) && Number(value.text) >= min && Number(value.text) <= max;

/** Powers are written with two decimals, and acuity with one. */
const mayBeAcuity = ({text}) => /^\d\.\d$/.test(text ?? '');

/** A value as the text of one cell. */
export const textOf = ({type, text, unit}) => (type === 'blank' ? '' : text + (unit === 'du' ? '度' : ''));

function fits(field, value) {
  if (value.unit === 'degrees' || field === 'base') {
    return field === 'axis' ? isUnsignedIn(value, 0, 180) : field === 'base' && /^(0|90|180|270)$/.test(value.text);
  }
  if (['pd', 'nearPd'].includes(field)) {
    return isUnsignedIn(value, 20, 80);
  }
  if (field === 'other') {
    return isUnsignedIn(value, 0, 60) && !/^[1-4]\.(00|25|50|75)$/.test(value.text);
  }
  if (field === 'prism') {
    return isUnsignedIn(value, 0, 10);
  }
  const needsMark = /add$/i.test(field) && isWhole(value) && !isZero(value);
  return !needsMark && !(field === 'axis' && isSigned(value)) && !parseValue(field, textOf(value)).error;
}

/** Gives a field to the values that show theirs: a bracketed cylinder and its axis, a box's curve and diameter. */
function withOwnFields(values) {
  const own = values.map((value) => ({...value, field: FIELD_OF_TYPE[value.type] ?? value.field}));
  const claim = (field, isIt) => {
    const value = !own.some((one) => one.field === field) && own.find((one) => !one.field && isIt(one));
    return value && Object.assign(value, {field});
  };
  claim(
    'cyl',
    (value) =>
      value.bracketed && value.type === 'number' && (!isWhole(value) || isZero(value)) && value.unit !== 'degrees',
  );
  if (own.some(({field}) => field === 'cyl')) {
    claim('axis', (value) => isWhole(value) && (value.unit === 'degrees' || value.bracketed));
  }
  const isCurve = (value) => isUnsignedIn(value, 7, 9.9) && !isWhole(value);
  if (own.some(isCurve) && claim('diameter', (value) => isUnsignedIn(value, 13, 15.5) && !isWhole(value))) {
    claim('baseCurve', isCurve);
  }
  return own;
}

/** Every way to put values into columns in their order. A table pasted as text has often lost its empty cells. */
function placings([value, ...rest], columns) {
  if (!value) {
    return [[]];
  }
  return columns
    .slice(0, isBlank(value) ? 1 : columns.length - rest.length)
    .flatMap((field, at) =>
      isBlank(value) || (fits(field, value) && !value.cannotBe?.includes(field))
        ? placings(rest, columns.slice(at + 1)).map((others) => [{...value, field, placed: true}, ...others])
        : [],
    );
}

/** Whether placed values make a lens: a sphere first, a cylinder with its axis, and a prism with its base. */
function makesLens(cells, columns, hasHeader, isFull) {
  const cell = (name) => cells.find(({field}) => field === name);
  const holds = (name) => Boolean(cell(name)) && !isBlank(cell(name)) && !isZero(cell(name));
  const isPlaced = (name) => cell(name)?.placed && !isBlank(cell(name));
  const hasSphere = cell('sph') && (!isBlank(cell('sph')) || holds('cyl') || isFull);
  const needsSphere = isPlaced('cyl') || (isPlaced('add') && columns.includes('sph'));
  return (
    (hasSphere || !needsSphere) &&
    (!isPlaced('cyl') || !holds('cyl') || (cell('axis') && !isBlank(cell('axis')))) &&
    (!isPlaced('axis') || !holds('axis') || (cell('cyl') && !isBlank(cell('cyl')))) &&
    (!isPlaced('prism') || !holds('prism') || cells.some(({field}) => field === 'base')) &&
    (!isPlaced('base') || !holds('base') || holds('prism')) &&
    (hasHeader ||
      !isPlaced('add') ||
      (cell('cyl') && (isSigned(cell('add')) || (holds('axis') && !mayBeAcuity(cell('add'))))))
  );
}

/** The different readings of one eye's values, each a list of values with their `field`. */
export function readingsOf(values, header) {
  const columns = header ?? USUAL_COLUMNS;
  const own = withOwnFields(values);
  const known = own.filter(({field}) => field);
  const free = [...columns];
  known.forEach(({field}) => free.includes(field) && free.splice(free.indexOf(field), 1));
  // What follows "x 90" is no sphere or cylinder, unless the cylinder is marked and so may have come first.
  const axisAt = known.some(({field}) => field === 'cyl') ? -1 : own.findIndex(({field}) => field === 'axis');
  const open = own.flatMap((value, at) =>
    value.field ? [] : [{...value, cannotBe: axisAt < 0 ? [] : at > axisAt ? ['sph', 'cyl'] : ['add']}],
  );
  const isFull = Boolean(header) && own.length === columns.length;
  const read = (some) =>
    some.length > free.length || free.length > MOST_COLUMNS
      ? []
      : placings(some, free)
          .map((placed) => [...known, ...placed])
          .filter((cells) => makesLens(cells, columns, Boolean(header), isFull));
  const exact = read(open);
  // Dashes and tabs also serve as punctuation.
  return exact.length > 0 || (isFull && open.every(({text}) => text !== '-'))
    ? exact
    : read(open.filter((value) => !isBlank(value)));
}

const signatureOf = (cells) =>
  cells
    .filter((cell) => !isBlank(cell) && cell.field !== 'other' && (!isZero(cell) || cell.field === 'sph'))
    .map(({eye, field, text}) => `${eye} ${field} ${text}`)
    .sort()
    .join();

/** The one reading of `values`. With none, or with several that differ, the text is refused. */
export function onlyReading(readings, values) {
  if (new Set(readings.map(signatureOf)).size === 1) {
    return readings[0];
  }
  const lacksSign = (value) => !value.field && isUnsignedIn(value, 0.1, 20) && /\.(00|25|50?|75)$/.test(value.text);
  throw new Unreadable(readings.length === 0 && values.some(lacksSign) ? 'sign' : 'unclear');
}
