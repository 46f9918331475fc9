import {EYES} from '../Format';
import {onlyReading, readingsOf} from './Columns';
import {isSigned, isWhole} from './Tokens';
import {Unreadable} from './Unreadable';

/** Values that a paper may give once for both eyes. */
const SHARED = ['add', 'intermediateAdd', 'baseCurve', 'diameter', 'brand'];
const POWERS = ['sph', 'cyl', 'axis'];
const OF_NO_EYE = ['pd', 'nearPd', 'vertexMm', 'other'];

const isFilled = ({type}) => type !== 'blank';
const isPowerLike = (value) =>
  isSigned(value) || ['zero', 'balance'].includes(value.type) || /\.(00|25|50|75)$/.test(value.text);
const forEye = (cells, eye) => cells.map((cell) => ({...cell, eye}));

/** A row's values without stray numbers from the lines below it. A stray power may have lost its eye, and is refused. */
function ownValues({values, line}) {
  const inRow = values.filter((value) => value.type !== 'brand');
  // A second sphere belongs to an eye whose name is missing.
  if (inRow.filter(({field}) => field === 'sph').length > 1) {
    throw new Unreadable('noEye');
  }
  // A sphere beside its eye may have its cylinder and axis on the next two lines.
  const runsDown = inRow[1]?.first && inRow[2]?.first && isWhole(inRow[2]);
  const isOneLine = !runsDown && inRow.some((value) => value.line === line && isFilled(value) && !value.label?.first);
  const own = values.filter((value) => {
    const at = inRow.indexOf(value);
    const followsOwn = inRow.slice(0, at).some((other) => other.field && other.line === value.line);
    const isBelow = value.line !== line && (isOneLine || inRow[at - 1]?.label) && !followsOwn;
    const isStray =
      at >= 0 &&
      !value.field &&
      value.type !== 'base' &&
      (isBelow || (value.afterWord && (at > 0 || value.line !== line)));
    if (isStray && (isPowerLike(value) || value.type === 'level')) {
      throw new Unreadable('noEye');
    }
    return !isStray;
  });
  // Text recognition can put a prism's base on the line after its amount.
  return own.map((value, at) =>
    own[at + 1]?.type === 'base' && !value.field && value.type === 'number' ? {...value, field: 'prism'} : value,
  );
}

/** A row in which the eyes stand side by side: its first values are one eye's, and the rest the other's. */
function cellsSideBySide({eyes, label, columns, together, values}, earlier) {
  const field = label?.value;
  const read = (some) => {
    const given = some.filter(isFilled);
    if (!label) {
      return readingsOf(some, columns);
    }
    return given.length > 1 && field !== 'prism'
      ? []
      : [given.map((value) => ({...value, field: value.type === 'brand' ? 'brand' : field}))];
  };
  const own = values.filter(
    (value) => !label || value.line === values[0].line || values[1]?.line !== values[0].line || isPowerLike(value),
  );
  const readings = own
    .slice(1, 30)
    .flatMap((_, at) =>
      read(own.slice(0, at + 1)).flatMap((first) =>
        read(own.slice(at + 1)).map((second) => [...forEye(first, eyes[0]), ...forEye(second, eyes[1])]),
      ),
    );
  if (readings.length === 0 && (together || OF_NO_EYE.includes(field) || !own.some(isFilled))) {
    const whole = OF_NO_EYE.includes(field) ? [own.map((value) => ({...value, field}))] : read(own);
    return forEye(onlyReading(whole, own), 'both');
  }
  // A lone axis belongs to the one eye that has a cylinder, and a lone base to the one with a prism.
  const owners = earlier.filter((cell) => cell.field === {axis: 'cyl', base: 'prism'}[field] && Number(cell.text));
  if (own.length === 1) {
    if (owners.length !== 1) {
      throw new Unreadable('noEye');
    }
    return [{...own[0], field, eye: owners[0].eye}];
  }
  return onlyReading(readings, own);
}

/** Decides the eye of a labelled value that stands apart from its eye's other values, after both eyes. */
function eyeOf(cell, row, rows, cells) {
  const [eye] = row.eyes;
  const other = EYES.find((one) => one !== eye);
  const otherRow = rows.slice(0, rows.indexOf(row)).findLast(({eyes}) => eyes[0] === other);
  const line = cell.label?.line ?? cell.line;
  const opener = row.values.find((value) => value.line === cell.line);
  const isApart =
    line !== row.line && (opener.label?.first || opener.type === 'brand') && !POWERS.includes(opener.field);
  const otherHasIt = cells.some((one) => one.eye === other && one.field === cell.field);
  if (
    eye === 'both' ||
    !otherRow ||
    otherHasIt ||
    (!isApart && !(cell.label && otherRow.line === line && row.values[0].label !== cell.label))
  ) {
    return eye;
  }
  const isList = row.values.some(({label, field}) => label?.first && field === 'sph');
  if (cell.field === 'prism' && isApart && !isList) {
    throw new Unreadable('noEye');
  }
  if (!SHARED.includes(cell.field) || row.values[0].label === cell.label) {
    return eye;
  }
  // Each contact lens has its own add.
  if (cell.field === 'add' && row.values.some(({field}) => field === 'baseCurve') && isList) {
    return eye;
  }
  // At the end of a list of one eye's values, an add could be that eye's or both eyes'.
  if (isList && /add$/i.test(cell.field) && !cell.label.afterGap && isFilled(cell)) {
    throw new Unreadable('noEye');
  }
  return 'both';
}

/** Every value of the rows with its `field`, its `section` and its `eye`, which may be 'both'. */
export function cellsOf(rows) {
  const cells = [];
  for (const row of rows) {
    const {eyes, section, columns} = row;
    if (row.values.some(({type}) => type === 'damaged')) {
      throw new Unreadable('unclear');
    }
    if (eyes.length === 2) {
      cells.push(...cellsSideBySide(row, cells).map((cell) => ({...cell, section})));
    } else if (eyes.length === 0) {
      const fieldOf = (value) => (value.type === 'brand' ? 'brand' : value.field);
      const known = row.values.filter((value) => [...SHARED, ...OF_NO_EYE].includes(fieldOf(value)));
      if (row.values.some((value) => !known.includes(value) && (isPowerLike(value) || value.base))) {
        throw new Unreadable('noEye');
      }
      cells.push(...known.map((value) => ({...value, field: fieldOf(value), section, eye: 'both'})));
    } else {
      const values = ownValues(row);
      const read = onlyReading(readingsOf(values, columns), values);
      cells.push(...read.map((cell) => ({...cell, section, eye: eyeOf(cell, row, rows, cells)})));
    }
  }
  return cells;
}
