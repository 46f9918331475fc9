import {makesLens, onlyReading, ownFieldOf, placings} from './Columns';
import {amountOf, is, isFilled, isSigned, isWhole} from './Tokens';
import {Unreadable} from './Unreadable';

const USUAL_COLUMNS = ['sph', 'cyl', 'axis', 'add'];
/** What a paper may give once for both eyes, and what is no eye's. */
const SHARED = ['add', 'intermediateAdd', 'baseCurve', 'diameter', 'brand'];
const OF_NO_EYE = ['pd', 'nearPd', 'vertexMm', 'other'];

const isPowerLike = (one) =>
  isSigned(one) || ['zero', 'balance', 'level'].includes(one.type) || /^\d?\d\.(00|25|50|75)[dn]?$/.test(one.text);

/** A prism, a brand, an acuity or a PD is itself under any label. For other values the label decides. */
function fieldOf({token, label}) {
  const own = ownFieldOf(token);
  return ['prism', 'brand', 'pd'].includes(own) || is(token, 'acuity') ? own : (label?.value ?? own);
}

/** A number that belongs to nothing is passed over. A power may have lost its eye, and is refused. */
function without(strays, items) {
  if (strays.some(({token}) => isPowerLike(token) || token.value === 'prism')) {
    throw new Unreadable('noEye');
  }
  return items.filter((item) => !strays.includes(item));
}

/** A row's own items: those beside its eye or a label, or running down the page one to a line. */
function withoutStrays({eyes: [eye], items}) {
  const values = items.filter(({token}) => !['brand', 'pd'].includes(token.type));
  const startsBeside = values[0]?.token.line === eye.line && isFilled(values[0].token);
  const runsDown = !startsBeside || (values[1]?.token.line > eye.line && isWhole(values[2]?.token));
  const isStray = ({token, label}, at) => {
    const isBeside = token.line === eye.line || values.find((other) => other.token.line === token.line).label;
    const isLoose = !isBeside && !is(token, 'base') && (!runsDown || values[at - 1]?.label);
    return !label && (isLoose || is(token, 'number', 'other'));
  };
  return without(values.filter(isStray), items);
}

function cellsOfEye(row) {
  const [{value: eye}] = row.eyes;
  const columns = row.table?.columns ?? USUAL_COLUMNS;
  const items = withoutStrays(row);
  // A box's curve and diameter show by their size: "8.6/-2.00/14.2".
  const sizeOf = ({token}) =>
    /^[7-9]\.\d$/.test(token.text) ? 'baseCurve' : /^1[345]\.\d$/.test(token.text) && 'diameter';
  const isBox = new Set(items.map(sizeOf).filter(Boolean)).size === 2;
  const cells = items.map((item) => ({...item, eye, field: fieldOf(item) ?? (isBox && sizeOf(item))}));
  const known = cells.filter(({field}) => field);
  if (known.filter(({field, token}) => field === 'sph' && isFilled(token)).length > 1) {
    throw new Unreadable('noEye');
  }
  const free = [...columns];
  known.forEach(({field}) => free.includes(field) && free.splice(free.indexOf(field), 1));
  // With no header, what follows "x 90" is no sphere or cylinder, unless the cylinder is marked and came first.
  const axisAt = row.table || !free.includes('cyl') ? -1 : cells.findIndex(({field}) => field === 'axis');
  const afterAxis = axisAt < 0 ? [] : cells.slice(axisAt).map(({token}) => token);
  const slots = free.map((field) => ({eye, field}));
  const read = (tokens) =>
    placings(tokens, slots)
      .filter((placed) => !placed.some(({field, token}) => ['sph', 'cyl'].includes(field) && afterAxis.includes(token)))
      .map((placed) => [...known, ...placed])
      .filter((lens) => makesLens(lens, columns, Boolean(row.table)));
  const open = cells.filter(({field}) => !field).map(({token}) => token);
  return onlyReading(open, read, Boolean(row.table) && cells.length === columns.length);
}

/** Under the two eyes' names a label has a value for each. A lone axis belongs to the one eye that has a cylinder. */
function cellsUnderLabel({eyes, items}, earlier) {
  const [{label, token: first}] = items;
  const isBelow = ({token}) => first.line === label.line && token.line > label.line && !is(token, 'base');
  const own = without(items.filter(isBelow), items).filter(({token}, at) => at < 2 || isFilled(token));
  const needs = {axis: 'cyl', base: 'prism'}[label.value];
  const needing = earlier.filter(({field, token}) => field === needs && amountOf(token)).map(({eye}) => eye);
  const owners = own.length === 2 ? eyes.map(({value}) => value) : needing;
  if (own.length !== owners.length && own.some(({token}) => isFilled(token))) {
    throw new Unreadable('noEye');
  }
  return own.map((item, at) => ({...item, eye: owners[at] ?? 'both', field: fieldOf(item)}));
}

/** Both eyes' values in one run. They may go eye by eye or column by column, and must make sense in one way only. */
function cellsInOneRun({eyes, table, items}) {
  const columns = table?.columns ?? USUAL_COLUMNS;
  const byEye = eyes.flatMap(({value: eye}) => columns.map((field) => ({eye, field})));
  const byColumn = columns.flatMap((field) => byEye.filter((slot) => slot.field === field));
  const isLens = (own) => own.length > 0 && makesLens(own, columns, Boolean(table));
  const read = (tokens) =>
    (table?.isTwice ? [byEye] : [byEye, byColumn])
      .flatMap((slots) => placings(tokens, slots))
      .filter((cells) => eyes.every(({value}) => isLens(cells.filter(({eye}) => eye === value))));
  const tokens = items.map(({token}) => token);
  return onlyReading(tokens.length === byEye.length ? tokens : tokens.filter(isFilled), read);
}

function cellsOfRow(row, earlier) {
  if (row.eyes.length === 1) {
    return cellsOfEye(row);
  }
  const isKnown = (item) => [...OF_NO_EYE, ...(row.eyes.length === 0 ? SHARED : [])].includes(fieldOf(item));
  const known = row.items.filter((item) => isKnown(item) && !(is(item.token, 'number', 'other') && !item.label));
  const items = row.items.filter((item) => !known.includes(item));
  const read = items[0]?.label ? cellsUnderLabel : cellsInOneRun;
  const others = row.eyes.length === 0 || items.length === 0 ? without(items, []) : read({...row, items}, earlier);
  return [...others, ...known.map((item) => ({...item, eye: 'both', field: fieldOf(item)}))];
}

/** The eye of a value that only one eye has. It may be both eyes', or null where it could be either. */
function eyeOf(cell, cells) {
  const {eye, field, label, token, eyes} = cell;
  const others = cells.filter((other) => ![eye, 'both'].includes(other.eye) && !OF_NO_EYE.includes(other.field));
  if (eyes.length !== 1 || eye === 'both' || others.length === 0 || others.some((other) => other.field === field)) {
    return eye;
  }
  const [sphere, axis] = ['sph', 'axis'].map((name) => cells.find((one) => one.eyes === eyes && one.field === name));
  const power = sphere ?? axis;
  const {line} = label ?? token;
  const isLast = cells.indexOf(others.at(-1)) < cells.indexOf(cell);
  const isBeside = [eyes[0].line, power?.token.line].some((own) => own === line || own === token.line);
  const isInRow = power?.token.line === eyes[0].line;
  const eyesShareLine = others.at(-1).eyes[0].line === eyes[0].line;
  if (!SHARED.includes(field)) {
    return !isBeside && isLast && isInRow && (field === 'prism' || !power.label || eyesShareLine) ? null : eye;
  }
  if (!isLast || !(label || field === 'brand') || (isBeside && !power)) {
    return isBeside || !isInRow ? eye : null;
  }
  // An add that ends the second eye's line, or its list of labelled values, may be that eye's or both eyes'.
  const isAdd = /add$/i.test(field) && !others.some((other) => is(other.token, 'balance'));
  if (isBeside && !eyesShareLine) {
    return isAdd ? null : eye;
  }
  const endsList = !isInRow && power?.label && cells.some((other) => other.token.line === line - 1);
  return !power || (isAdd && endsList) ? null : 'both';
}

/** Every value of the rows as a cell: `{token, label, field, section, eye}`, with the `eyes` that its row named. */
export function cellsOf(rows) {
  const cells = [];
  for (const row of rows) {
    if (row.items.some(({token}) => is(token, 'damaged'))) {
      throw new Unreadable('unclear');
    }
    cells.push(...cellsOfRow(row, cells).map((cell) => ({...cell, section: row.section, eyes: row.eyes})));
  }
  return cells.map((cell) => {
    const eye = isFilled(cell.token) && !OF_NO_EYE.includes(cell.field) ? eyeOf(cell, cells) : cell.eye;
    if (!eye) {
      throw new Unreadable('noEye');
    }
    return {...cell, eye};
  });
}
