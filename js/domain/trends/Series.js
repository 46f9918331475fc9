import {dayOfPd} from '../optics/CurrentPd';
import {expectedErrorMm} from '../optics/ExpectedError';
import {dayOfPrescription} from '../prescription/Current';
import {compareText} from '../text/Compare';

/** More points than this cannot be told apart on a phone. */
const MOST_POINTS = 24;
const PERIOD_LENGTHS = ['YYYY-MM-DD', 'YYYY-MM', 'YYYY'].map((period) => period.length);

/** Oldest first, with the latest of each day; or of each month or year, if there are too many days. */
function thinned(dated) {
  const oldestFirst = [...dated].reverse().sort((a, b) => compareText(a.day, b.day));
  const choices = PERIOD_LENGTHS.map((length) => [
    ...new Map(oldestFirst.map((one) => [one.day.slice(0, length), one])).values(),
  ]);
  return choices.find((points) => points.length <= MOST_POINTS) ?? choices.at(-1);
}

/** A person's far PD over time, as [{day, farPdMm, errorMm}]. Samples, and records dated after today, are left out. */
export function pdSeries(measurements, profile, today) {
  const dated = measurements
    .filter(({profileId, sample}) => profileId === profile.id && !sample)
    .map((pd) => ({day: dayOfPd(pd), pd}))
    .filter(({day}) => day <= today);
  return thinned(dated).map(({day, pd}) => ({day, farPdMm: pd.farPdMm, errorMm: expectedErrorMm(pd, profile)}));
}

/**
 * A person's distance spheres over time, as {kind, points: [{day, rightEye, leftEye}]}. Reading powers and contact lens
 * powers differ from those for the same eyes, so the first never count and the second only when there are no glasses.
 */
export function sphereSeries(prescriptions, profile, today) {
  const dated = prescriptions
    .filter(({profileId, purpose}) => profileId === profile.id && purpose !== 'reading' && purpose !== 'computer')
    .map((one) => ({day: dayOfPrescription(one), kind: one.kind, rightEye: one.rightEye.sph, leftEye: one.leftEye.sph}))
    .filter(({day, rightEye, leftEye}) => day <= today && (rightEye !== null || leftEye !== null));
  const kind = dated.some((one) => one.kind === 'glasses') ? 'glasses' : 'contacts';
  return {kind, points: thinned(dated.filter((one) => one.kind === kind))};
}
