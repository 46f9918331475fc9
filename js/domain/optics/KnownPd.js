import {MAX_SIDE_DIFFERENCE_MM} from './Monocular';
import {MIN_NEAR_PD_MM, OPTICIAN_PD_RANGE_MM} from './Pd';
import {labelledNumbers} from './PdNotation';

export const KNOWN_PD_LIMIT = 60;

/** Opticians take 2 to 5 mm off for near. */
const MAX_NEAR_DROP_MM = 7;
const ONE_EYE_MM = {min: 19, max: 42};
/** A paper that rounds each eye's PD and the total apart can disagree with itself by this much. */
const SUM_SLACK_MM = 0.5;

const isWithin = (mm, {min, max}) => mm >= min && mm <= max;
const isTotal = (mm) => isWithin(mm, OPTICIAN_PD_RANGE_MM);
const isOneEye = (mm) => isWithin(mm, ONE_EYE_MM);

/**
 * Checks an optician's values against each other. Gives all four, null where there is none, or {error, field}.
 * With each eye's PD the total is their sum, so that the two forms always agree.
 */
export function checkKnownPd({farPdMm = null, nearPdMm = null, rightPdMm = null, leftPdMm = null}) {
  if ((rightPdMm === null) !== (leftPdMm === null)) {
    return {error: 'oneEye', field: rightPdMm === null ? 'rightPdMm' : 'leftPdMm'};
  }
  const hasEyes = rightPdMm !== null;
  if (hasEyes && Math.abs(rightPdMm - leftPdMm) > MAX_SIDE_DIFFERENCE_MM) {
    return {error: 'pairMismatch', field: 'leftPdMm'};
  }
  const total = hasEyes ? Math.round((rightPdMm + leftPdMm) * 100) / 100 : farPdMm;
  if (total === null) {
    return {error: 'empty', field: 'farPdMm'};
  }
  if (farPdMm !== null && Math.abs(farPdMm - total) > SUM_SLACK_MM) {
    return {error: 'sumMismatch', field: 'farPdMm'};
  }
  if (!isTotal(total)) {
    return {error: !hasEyes && isOneEye(total) ? 'oneEye' : 'outOfRange', field: 'farPdMm'};
  }
  if (nearPdMm !== null && !isWithin(nearPdMm, {min: Math.max(MIN_NEAR_PD_MM, total - MAX_NEAR_DROP_MM), max: total})) {
    return {error: 'nearMismatch', field: 'nearPdMm'};
  }
  return {farPdMm: total, nearPdMm, rightPdMm, leftPdMm};
}

/** Two bare numbers are right/left or far/near. Only a small child's far/near, such as 41/38, can be taken for both. */
function readPair(first, second) {
  const asEyes = checkKnownPd({rightPdMm: first, leftPdMm: second});
  const asFarAndNear = checkKnownPd({farPdMm: Math.max(first, second), nearPdMm: Math.min(first, second)});
  const readings = [asEyes, asFarAndNear].filter(({error}) => !error);
  if (readings.length > 0) {
    return readings.length === 1 ? readings[0] : {error: 'ambiguous'};
  }
  return {error: asEyes.error === 'outOfRange' ? 'outOfRange' : 'pairMismatch'};
}

/** The values that one text names, before they are checked against each other. */
function valuesOf(text) {
  const numbers = text.length > KNOWN_PD_LIMIT ? null : labelledNumbers(text);
  if (numbers?.length === 2 && numbers.every(({field}) => !field)) {
    return readPair(numbers[0].mm, numbers[1].mm);
  }
  const values = Object.fromEntries((numbers ?? []).map(({field, mm}) => [field ?? 'farPdMm', mm]));
  return Object.keys(values).length === numbers?.length ? values : {error: 'unreadable'};
}

/** As `parseKnownPd`, for a PD that a paper gives in several places, which must agree. */
export function parseKnownPds(texts) {
  const entries = texts.flatMap((text) => Object.entries(valuesOf(text))).filter(([, value]) => value !== null);
  const values = Object.fromEntries(entries);
  const agrees = entries.every(([field, value]) => values[field] === value);
  const error = values.error ?? (agrees ? checkKnownPd(values).error : 'unreadable');
  return error ? {error} : checkKnownPd(values);
}

/**
 * Reads a PD as opticians write it: one value, right/left, far/near, or values with labels. Gives {farPdMm, nearPdMm,
 * rightPdMm, leftPdMm}, the last three null where there is none, or {error}, a key of `calibration.knownError`.
 */
export const parseKnownPd = (text) => parseKnownPds([text]);
