import {addYears, dayOf} from '../calendar/Days';
import {lacksOwnScale, usesScaleOf} from './ScaleMethods';

const ADULT_YEARS = 18;
/** With no date of birth, a PD under this is taken for a child's. Few adults have one. */
const SMALL_PD_MM = 55;
/** Nearer than this, two PDs round to the same half millimetre. */
const SAME_PD_MM = 0.25;

export const isTypedPd = (measurement) => measurement.source === 'optician';

export const hasEyePds = ({rightPdMm, leftPdMm}) => Number.isFinite(rightPdMm) && Number.isFinite(leftPdMm);

/** The day on which a PD was measured. */
export const dayOfPd = (measurement) => measurement.measuredOn ?? dayOf(measurement.takenAt);

const isOverAYearNewer = (newer, older) => dayOfPd(newer) > addYears(dayOfPd(older), 1);

/** Whether a later scan gives an optician's total, and each eye's PD that the paper lacks. */
const completes = (scan, typed) =>
  hasEyePds(scan) &&
  !hasEyePds(typed) &&
  dayOfPd(scan) >= dayOfPd(typed) &&
  Math.abs(scan.farPdMm - typed.farPdMm) < SAME_PD_MM;

const wasGrowing = (measurement, {birthDate}) =>
  birthDate ? dayOfPd(measurement) < addYears(birthDate, ADULT_YEARS) : measurement.farPdMm < SMALL_PD_MM;

/** Whether a PD was measured on someone who was still growing, over a year ago. */
export const isOutgrown = (measurement, profile, today) =>
  wasGrowing(measurement, profile) && addYears(dayOfPd(measurement), 1) < today;

/**
 * The PD that every screen takes as this person's, or null; `measurements` run newest first.
 *
 * An optician's PD comes before a scan on the person's own scale, unless that scan completes it or is over a year
 * newer. Either comes before any other scan, unless the person was still growing and that scan is over a year newer. A
 * record dated after today, and then a sample, count only when there is nothing else.
 */
export function currentPd(measurements, profile, today) {
  const own = measurements.filter(({profileId}) => profileId === profile.id);
  const real = own.filter(({sample}) => !sample);
  const newestOf = (isWanted) => real.find((one) => isWanted(one) && dayOfPd(one) <= today);
  const newest = newestOf(() => true);
  const typed = newestOf(isTypedPd);
  const calibrated = lacksOwnScale(profile) ? undefined : newestOf((one) => usesScaleOf(one, profile));
  const replacesTyped = typed && calibrated && (completes(calibrated, typed) || isOverAYearNewer(calibrated, typed));
  const best = !typed || replacesTyped ? calibrated : typed;
  if (best && !(wasGrowing(best, profile) && isOverAYearNewer(newest, best))) {
    return best;
  }
  return newest ?? real[0] ?? own[0] ?? null;
}
