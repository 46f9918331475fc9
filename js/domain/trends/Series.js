import {mostExact} from '../optics/CurrentPd';
import {evidenceOf, outvotedIn, yearsBetween} from '../optics/Evidence';
import {shownErrorMm, totalErrorMm} from '../optics/ExpectedError';
import {isEvidenceOfTotal} from '../optics/TotalSource';
import {compareText} from '../text/Compare';

/** More points than this cannot be told apart on a phone. */
const MAX_POINTS = 60;

function groupsOf(items, keyOf) {
  const groups = new Map();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    groups.set(key, groups.get(key) ?? []);
    groups.get(key).push(item);
  });
  return [...groups.values()];
}

/**
 * Oldest first, with the one that `pick` takes from each day; `points` run newest first. With too many days, it takes one
 * from each of equally long runs of days, and always the first day and the last.
 */
function thinned(points, pick) {
  const days = groupsOf(points, ({day}) => day).map(pick);
  const runLength = Math.ceil((days.length - 2) / (MAX_POINTS - 2));
  const runOf = (_, index) => (index === days.length - 1 ? 'first' : Math.ceil(index / runLength));
  return (days.length > MAX_POINTS ? groupsOf(days, runOf).map(pick) : days).reverse();
}

/**
 * A person's far PD over time, as [{day, farPdMm, errorMm}] with each error as it was on its day. It leaves out what
 * their PD leaves out, except that a record outvoted over a year later may simply have been outgrown.
 */
export function pdSeries(measurements, profile, today) {
  const real = measurements.filter((one) => one.profileId === profile.id && !one.sample && !one.markedWrong);
  const evidence = evidenceOf(real.filter(isEvidenceOfTotal), profile, today).filter(({day}) => day <= today);
  const outvoted = outvotedIn(evidence);
  const points = evidence
    .filter((one) => !outvoted.has(one) || yearsBetween(one.day, outvoted.get(one).day) > 1)
    .map(({day, record}) => ({day, record, errorMm: totalErrorMm(record, profile)}));
  return thinned(points, mostExact).map(({day, record, errorMm}) => ({
    day,
    farPdMm: record.farPdMm,
    errorMm: shownErrorMm(errorMm),
  }));
}

const hasDistanceSphere = ({purpose, rightEye, leftEye}) =>
  purpose !== 'reading' && purpose !== 'computer' && (rightEye.sph !== null || leftEye.sph !== null);

/**
 * A person's distance spheres over time, as {kind, byExpiry, points: [{day, rightEye, leftEye}]}. Reading powers and
 * contact lens powers differ from those for the same eyes, so the first never count and the second only when there are
 * no glasses. If one has no issue date, all are placed by their expiry, which every prescription has.
 */
export function sphereSeries(prescriptions, profile, today) {
  const own = prescriptions.filter(
    (one) => one.profileId === profile.id && hasDistanceSphere(one) && (one.issueDate ?? today) <= today,
  );
  const kind = own.some((one) => one.kind === 'glasses') ? 'glasses' : 'contacts';
  const charted = own.filter((one) => one.kind === kind);
  const byExpiry = charted.some(({issueDate}) => !issueDate);
  const points = charted
    .map((one) => ({
      day: byExpiry ? one.expiryDate : one.issueDate,
      rightEye: one.rightEye.sph,
      leftEye: one.leftEye.sph,
    }))
    .sort((a, b) => compareText(b.day, a.day));
  return {kind, byExpiry, points: thinned(points, ([newest]) => newest)};
}

/** Whether a person has two points on either chart, and so a change to look at. */
export const hasChange = ({measurements, prescriptions}, profile, today) =>
  sphereSeries(prescriptions, profile, today).points.length > 1 || pdSeries(measurements, profile, today).length > 1;
