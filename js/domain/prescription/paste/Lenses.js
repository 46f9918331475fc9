import {BLANK_EYE, EYE_FIELDS, fieldsOf} from '../FieldTable';
import {BASE_OF, formatPower} from '../Format';
import {parseValue} from '../Parse';
import {amountOf, is, isSigned} from './Tokens';
import {Unreadable} from './Unreadable';

// A base in degrees is counted as an axis is, from the wearer's left, so 0° points in for the right eye only.
const BASE_AT = {
  rightEye: {0: 'in', 90: 'up', 180: 'out', 270: 'down'},
  leftEye: {0: 'out', 90: 'up', 180: 'in', 270: 'down'},
};

function mustRead(field, text, kind) {
  const read = parseValue(field, text, kind);
  if (read.error || read.unusual) {
    throw new Unreadable(['sign', 'range'].includes(read.error) ? read.error : 'unclear');
  }
  return read;
}

/** Adds values to a lens. The same value twice is fine, and two different ones are refused. */
function put(lens, values) {
  for (const [field, value] of Object.entries(values).filter(([, one]) => one !== undefined)) {
    if (field in lens && lens[field] !== value) {
      throw new Unreadable('conflict');
    }
    lens[field] = value;
  }
}

function putPrisms(lens, cells, eye) {
  const bases = cells.filter(({field}) => field === 'base').map(({token}) => token);
  for (const {token} of cells.filter((cell) => cell.field === 'prism' && amountOf(cell.token) !== 0)) {
    const [, beside] = / (in|out|up|down)$/.exec(token.text) ?? [];
    const apart = beside ? null : bases.shift();
    const base = beside ?? (is(apart, 'base') ? apart.value : BASE_AT[eye][apart?.text]);
    const field = ['in', 'out'].includes(base) ? 'horizontalPrism' : 'verticalPrism';
    put(lens, {[field]: mustRead(field, `${amountOf(token)} ${base}`).value, [BASE_OF[field]]: base});
  }
  if (bases.some((base) => amountOf(base) !== 0)) {
    throw new Unreadable('unclear');
  }
}

/** The sphere, cylinder and axis of one section, or null when it has none. */
function powersOf(cells, kind) {
  const lens = {};
  const [spheres, cylinders, axes] = ['sph', 'cyl', 'axis'].map((name) => cells.filter(({field}) => field === name));
  for (const {field, token} of [...spheres, ...cylinders, ...axes]) {
    const {value, balance} = mustRead(field, token.text);
    put(lens, {[field]: value, balance});
  }
  // A second row with no cylinder disagrees with the first. Before a contact lens's row, it may be the spectacles'.
  if (spheres.length > 1 && (kind === 'contacts' || (lens.cyl && spheres.length > cylinders.length))) {
    throw new Unreadable('conflict');
  }
  const hasLoneAxis = axes.filter(({token}) => amountOf(token) !== 0).length > cylinders.length;
  if ((lens.cyl && !lens.axis) || hasLoneAxis || axes.some(({token}) => isSigned(token))) {
    throw new Unreadable('unclear');
  }
  return 'sph' in lens || lens.cyl ? {...lens, cyl: lens.cyl ?? null, axis: lens.cyl ? lens.axis : null} : null;
}

/** The add that a near or intermediate row comes to. It must be the distance row with only the sphere changed. */
function addBetween(far, near, field) {
  if (!far || !near || (far.balance && near.balance)) {
    return undefined;
  }
  const {value, error} = parseValue(field, formatPower((near.sph ?? 0) - (far.sph ?? 0)));
  if (error || far.cyl !== near.cyl || far.axis !== near.axis || far.balance || near.balance) {
    throw new Unreadable('conflict');
  }
  return value ?? undefined;
}

/** One eye's stored values as its `lens`, the `sections` that give it powers, and the `cells` that were used. */
export function lensOf(allCells, eye, kind) {
  const fields = [...fieldsOf(EYE_FIELDS, kind), ...(kind === 'glasses' ? ['prism', 'base'] : [])];
  const cells = allCells.filter(
    (cell) => [eye, 'both'].includes(cell.eye) && fields.includes(cell.field) && !is(cell.token, 'blank'),
  );
  const names = ['far', 'middle', 'near'];
  const cellsIn = (name) => cells.filter(({section}) => section === name);
  const [far, middle, near] = names.map((name) => powersOf(cellsIn(name), kind));
  const lens = {...(far ?? middle ?? near)};
  for (const {field: column, section, label, token} of cells) {
    if (['add', 'intermediateAdd', 'baseCurve', 'diameter'].includes(column)) {
      const field = column === 'add' && section === 'middle' && far && !(label && middle) ? 'intermediateAdd' : column;
      const {value, addLevel, addDesign} = mustRead(field, token.text, kind);
      put(lens, {[field]: value ?? undefined, addLevel, addDesign});
    }
  }
  put(lens, {add: addBetween(far ?? middle, near, 'add'), intermediateAdd: addBetween(far, middle, 'intermediateAdd')});
  if (lens.add && lens.addLevel) {
    throw new Unreadable('conflict');
  }
  putPrisms(lens, cells, eye);
  const brands = cells.filter(({field}) => field === 'brand');
  const brand =
    (brands.find((cell) => cell.eye === eye) ?? (brands.length === 1 ? brands[0] : null))?.token.text ?? null;
  const sections = names.filter((_, at) => [far, middle, near][at]);
  return sections.length > 0
    ? {lens: {...BLANK_EYE, ...lens, brand}, sections, cells, nearSph: far && near?.sph}
    : {lens: BLANK_EYE, sections, cells: []};
}
