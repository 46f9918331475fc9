import {OPTICIAN_PD_RANGE_MM} from '../../optics/Pd';

const ONE_EYE_MM = {min: 20, max: 40};
const isIn = (mm, {min, max}) => mm >= min && mm <= max;

/** The PD as a typed PD's fields. What is missing, or can be read in two ways, is null. */
export function pdOf(cells) {
  const given = cells
    .filter(({field, type}) => ['pd', 'nearPd'].includes(field) && type === 'number')
    .map((cell) => ({
      eye: cell.eye,
      mm: cell.unit === 'cm' ? Math.round(cell.text * 100) / 10 : Number(cell.text),
      isNear: cell.field === 'nearPd' || (cell.placed && cell.section === 'near'),
    }));
  const read = (some) => {
    const halves = some.filter(({mm}) => isIn(mm, ONE_EYE_MM));
    // Two halves are written right, then left, unless each names its eye.
    const [right, left] =
      halves[0]?.eye === 'leftEye' && halves[1]?.eye === 'rightEye' ? [halves[1], halves[0]] : halves;
    const pair = halves.length === 2 ? [right.mm, left.mm] : [];
    const wholes = some
      .filter(({mm}) => mm > ONE_EYE_MM.max || (mm === ONE_EYE_MM.max && !pair.length))
      .map(({mm}) => mm);
    const sum = pair.length > 0 ? [Math.round((pair[0] + pair[1]) * 100) / 100] : [];
    return {pair, totals: [...new Set([...sum, ...wholes])]};
  };
  const far = read(given.filter(({isNear}) => !isNear));
  const near = read(given.filter(({isNear}) => isNear));
  const [farPdMm, ...others] = far.totals;
  // "62/59" is far, then near.
  const nears = [...(far.pair.length > 0 ? [] : others), ...near.totals];
  const agrees =
    (far.pair.length === 0 || others.length === 0) &&
    nears.length <= 1 &&
    nears.every((mm) => mm <= farPdMm && farPdMm - mm <= 7);
  if (!isIn(farPdMm, OPTICIAN_PD_RANGE_MM) || !agrees) {
    return {farPdMm: null, nearPdMm: null, rightPdMm: null, leftPdMm: null};
  }
  return {farPdMm, nearPdMm: nears[0] ?? null, rightPdMm: far.pair[0] ?? null, leftPdMm: far.pair[1] ?? null};
}
