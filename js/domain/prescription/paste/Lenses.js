import {BLANK_EYE} from '../FieldTable';
import {BASE_OF, formatPower} from '../Format';
import {parseValue} from '../Parse';
import {textOf} from './Columns';
import {isSigned} from './Tokens';
import {Unreadable} from './Unreadable';

const REASONS = {sign: 'sign', range: 'range'};
// A base in degrees is counted as an axis is, from the wearer's left, so 0° points in for the right eye only.
const BASE_AT = {
  rightEye: {0: 'in', 90: 'up', 180: 'out', 270: 'down'},
  leftEye: {0: 'out', 90: 'up', 180: 'in', 270: 'down'},
};

function mustRead(field, text, kind) {
  const read = parseValue(field, text, kind);
  if (read.error || read.unusual) {
    throw new Unreadable(REASONS[read.error] ?? 'unclear');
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
  const amounts = cells.filter(({field, text}) => field === 'prism' && Number(text) !== 0);
  const bases = cells.filter(({field}) => field === 'base');
  for (const amount of amounts) {
    const given = amount.base ? {value: amount.base} : bases.shift();
    const base = given?.value ?? BASE_AT[eye][given?.text];
    const field = ['in', 'out'].includes(base) ? 'horizontalPrism' : 'verticalPrism';
    put(lens, {[field]: mustRead(field, `${amount.text.replace('+', '')} ${base}`).value, [BASE_OF[field]]: base});
  }
  if (bases.some(({text}) => Number(text) !== 0)) {
    throw new Unreadable('unclear');
  }
}

/** The sphere, cylinder and axis of one row, or null when it has none. */
function powersOf(cells) {
  const lens = {};
  for (const cell of cells.filter(({field}) => ['sph', 'cyl', 'axis'].includes(field))) {
    const {value, balance} = mustRead(cell.field, textOf(cell));
    put(lens, {[cell.field]: value, balance});
  }
  const count = (name) => cells.filter(({field}) => field === name).length;
  if (lens.cyl && count('sph') > count('cyl')) {
    throw new Unreadable('conflict');
  }
  const hasLoneAxis = !('cyl' in lens) && cells.some(({field, text}) => field === 'axis' && Number(text) !== 0);
  if ((lens.cyl && !lens.axis) || hasLoneAxis || cells.some((cell) => cell.field === 'axis' && isSigned(cell))) {
    throw new Unreadable('unclear');
  }
  return 'sph' in lens || lens.cyl ? {...lens, cyl: lens.cyl ?? null, axis: lens.cyl ? lens.axis : null} : null;
}

/** The add that a near or intermediate row comes to. It must be the distance row with only the sphere changed. */
function addBetween(far, near, field) {
  if (far.balance && near.balance) {
    return undefined;
  }
  if (far.cyl !== near.cyl || far.axis !== near.axis || far.balance || near.balance) {
    throw new Unreadable('conflict');
  }
  const {value, error} = parseValue(field, formatPower((near.sph ?? 0) - (far.sph ?? 0)));
  if (error) {
    throw new Unreadable('conflict');
  }
  return value ?? undefined;
}

/** One eye's stored values from its cells, the `section` that its powers come from, and which `rows` it has. */
export function lensOf(allCells, eye, kind) {
  const cells = allCells.filter((cell) => [eye, 'both'].includes(cell.eye) && cell.type !== 'blank');
  const [far, middle, near] = ['far', 'middle', 'near'].map((name) =>
    powersOf(cells.filter(({section}) => section === name)),
  );
  const lens = {...(far ?? middle ?? near)};
  for (const cell of cells) {
    if (['add', 'intermediateAdd', 'baseCurve', 'diameter'].includes(cell.field)) {
      const field =
        cell.field === 'add' && cell.section === 'middle' && far && cell.placed ? 'intermediateAdd' : cell.field;
      const {value, addLevel, addDesign} = mustRead(
        field,
        textOf(cell) + (field === 'add' ? (cell.letter ?? '') : ''),
        kind,
      );
      put(lens, {[field]: value ?? undefined, addLevel, addDesign});
    }
  }
  put(lens, {
    add: near && (far ?? middle) ? addBetween(far ?? middle, near, 'add') : undefined,
    intermediateAdd: far && middle ? addBetween(far, middle, 'intermediateAdd') : undefined,
  });
  if (lens.add && lens.addLevel) {
    throw new Unreadable('conflict');
  }
  putPrisms(lens, cells, eye);
  const brands = cells.filter(({field}) => field === 'brand');
  const brand = (brands.find((cell) => cell.eye === eye) ?? (brands.length === 1 ? brands[0] : null))?.name ?? null;
  const section = (far && 'far') ?? (middle && 'middle') ?? (near && 'near');
  return {
    lens: {...BLANK_EYE, ...lens, brand},
    section,
    rows: [far, middle, near].map(Boolean).join(),
    nearSph: far && near?.sph,
  };
}
