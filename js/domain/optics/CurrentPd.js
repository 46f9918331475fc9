// The one rule for a person's PD, which every screen uses. docs/ordering.md states it.
import {disagree, evidenceOf, outvotedIn, yearsBetween} from './Evidence';
import {eyePdsOf} from './EyePds';
import {dayOfPd, hasEyePds, isTypedPd} from './PdRecord';
import {isEvidenceOfTotal, isPrecise, isQuickScan} from './TotalSource';

/** Quick scans' errors are equal within this ratio. Each is a share of its PD, so the smallest reading would always win. */
const EQUAL_SCAN_ERRORS = 1.15;

/** The evidence with the smallest error; among equals the first, which is the newest. */
export function mostExact(evidence) {
  const best = evidence.reduce((least, one) => (one.errorMm < least.errorMm ? one : least), evidence[0]);
  const isEqual = ({record, errorMm}) =>
    isQuickScan(record) && isQuickScan(best.record) && errorMm <= best.errorMm * EQUAL_SCAN_ERRORS;
  return evidence.find((one) => one === best || isEqual(one));
}

/** A person's real records up to today as evidence: `all` of it, what is still `standing`, and of that the `totals`. */
function historyOf(measurements, profile, today) {
  const real = measurements.filter((one) => one.profileId === profile.id && !one.sample && dayOfPd(one) <= today);
  const all = evidenceOf(real, profile, today);
  const outvoted = outvotedIn(all);
  const standing = all.filter((one) => !one.record.markedWrong && !outvoted.has(one));
  return {all, standing, totals: standing.filter(({record}) => isEvidenceOfTotal(record))};
}

const findEvidence = (record, {all}, profile, today) =>
  all.find((one) => one.record === record) ?? evidenceOf([record], profile, today)[0];

function pdFrom(total, {all, standing, totals}, today) {
  const {record, day, errorMm, growthYears} = total;
  const rival = mostExact(totals.filter((one) => yearsBetween(one.day, day) < 1 && disagree(one, total)));
  const thisYear = totals.filter((one) => yearsBetween(one.day, today) <= 1);
  const scans = all.map((one) => one.record).filter((one) => !isTypedPd(one));
  const lastWithEyes = scans.findIndex(hasEyePds);
  return {
    ...record,
    ...eyePdsOf(total, standing.includes(total) ? standing : [total]),
    record,
    errorMm,
    rival: rival?.record ?? null,
    outgrown: growthYears > 1 && thisYear.length === 0,
    preciseTries: thisYear.filter((one) => isPrecise(one.record)).length,
    lastScanWrong: Boolean(scans[0]?.markedWrong),
    scansWithoutEyes: lastWithEyes < 0 ? scans.length : lastWithEyes,
  };
}

/** One record taken as the total, and weighed against the person's others. It has the shape of `currentPd`'s result. */
export function weighedPd(record, measurements, profile, today) {
  const history = historyOf(record.sample ? [] : measurements, profile, today);
  return pdFrom(findEvidence(record, history, profile, today), history, today);
}

/**
 * A person's PD, or null: the fields of the `record` with the smallest error today, with
 * - `errorMm`, the total's unrounded error, which widens while the person grows;
 * - `rightPdMm`, `leftPdMm`, `eyeErrorMm`, `eyesFrom` and `scanCount`, from all their records (see `eyePdsOf`);
 * - `rival`, a later or recent record that disagrees, or null;
 * - `outgrown`, for a child who has not been measured for a year;
 * - `preciseTries` in the last year, `lastScanWrong`, and the latest run of `scansWithoutEyes`, from which the advice follows.
 *
 * A known-PD scan, a record dated after today, and then a sample count only when there is nothing else.
 */
export function currentPd(measurements, profile, today) {
  const history = historyOf(measurements, profile, today);
  const total = mostExact(history.totals) ?? history.standing[0];
  if (total) {
    return pdFrom(total, history, today);
  }
  const own = measurements.filter((one) => one.profileId === profile.id && !one.markedWrong);
  const record = own.find(({sample}) => !sample) ?? own[0];
  return record ? weighedPd(record, [], profile, today) : null;
}

/** The records that fall when the user says that `wrong`, and not `right`, is wrong: it, and all that side with it. */
export function recordsSidingWith({wrong, right}, measurements, profile, today) {
  const history = historyOf(measurements, profile, today);
  const [loser, winner] = [wrong, right].map((record) => findEvidence(record, history, profile, today));
  return history.standing.filter((one) => disagree(one, winner) && !disagree(one, loser)).map(({record}) => record);
}
