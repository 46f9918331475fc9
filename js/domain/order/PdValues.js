import {hasEyePds} from '../optics/PdRecord';
import {nearPdMm, roundToTenth} from '../optics/Pd';

/** Rounds a total, and shares it between two eyes that are `difference` apart so that they add up to it. */
function split(totalMm, difference, round) {
  const both = round(totalMm);
  const right = difference === null ? null : round((both + difference) / 2);
  return {both, right, left: right && round(both - right)};
}

function valuesOf(measurement, usualDistanceMm, round) {
  const {farPdMm, rightPdMm, leftPdMm} = measurement;
  const readingDistanceMm = measurement.readingDistanceMm ?? (measurement.nearPdMm ? null : usualDistanceMm);
  const nearMm = measurement.nearPdMm ?? nearPdMm(farPdMm, readingDistanceMm);
  const difference = hasEyePds(measurement) ? rightPdMm - leftPdMm : null;
  return {
    far: split(farPdMm, difference, round),
    near: split(nearMm, difference && (difference * nearMm) / farPdMm, round),
    readingDistanceMm,
  };
}

/**
 * A scan's or a typed PD's `far` and `near` values, each as {both, right, left} in tenths of a millimetre. The eyes are
 * null when they were not measured. A typed PD with no near value gets one for `usualDistanceMm`, and
 * `readingDistanceMm` is null only for a near PD that an optician gave.
 */
export const exactPds = (measurement, usualDistanceMm) => valuesOf(measurement, usualDistanceMm, roundToTenth);

/** The same in half millimetres, as order forms take them. */
export const orderPds = (measurement, usualDistanceMm) =>
  valuesOf(measurement, usualDistanceMm, (mm) => Math.round(mm * 2) / 2);

/** A desk's screen stands about an arm's length away. */
const SCREEN_DISTANCE_MM = 600;

/** The same for computer glasses, whose near PD is for a screen's distance. */
export const screenPds = (measurement) =>
  orderPds({...measurement, nearPdMm: null, readingDistanceMm: SCREEN_DISTANCE_MM});
