// Each record is evidence of a person's PD: {record, day, errorMm}, with the error as it stands today.
import {addYears, daysBetween} from '../calendar/Days';
import {compareText} from '../text/Compare';
import {totalErrorMm} from './ExpectedError';
import {dayOfPd, isTypedPd} from './PdRecord';
import {isEvidenceOfTotal, isPrecise} from './TotalSource';

const ADULT_YEARS = 18;
/** With no date of birth, a PD under this is taken for a child's. Few adults have one. */
const CHILD_PD_MM = 55;
const GROWTH_MM_A_YEAR = 1;
/** Only this many of the newest fresh measurements can outvote a record, which keeps long histories quick. */
const MAX_VOTERS = 3;

export const yearsBetween = (from, to) => daysBetween(from, to) / 365.25;

/** Weighs one person's records, and gives them newest first. `growthYears` is how long they have grown since each. */
export function evidenceOf(records, profile, today) {
  const grownUpOn = profile.birthDate && addYears(profile.birthDate, ADULT_YEARS);
  const growsUntil = grownUpOn && grownUpOn < today ? grownUpOn : today;
  const weigh = (record) => {
    const day = dayOfPd(record);
    const mayGrow = grownUpOn || record.farPdMm < CHILD_PD_MM;
    const growthYears = mayGrow ? Math.max(0, yearsBetween(day, growsUntil)) : 0;
    return {record, day, growthYears, errorMm: totalErrorMm(record, profile) + GROWTH_MM_A_YEAR * growthYears};
  };
  return records
    .map(weigh)
    .sort((a, b) => compareText(b.day, a.day) || compareText(b.record.takenAt, a.record.takenAt));
}

/** Whether two records' ranges do not overlap. */
export const disagree = (a, b) => Math.abs(a.record.farPdMm - b.record.farPdMm) > a.errorMm + b.errorMm;

/** Quick scans share one iris width, so they repeat its error and are no fresh opinion. */
const isFresh = ({record}) => isTypedPd(record) || isPrecise(record);

/**
 * The records that measuring again has shown to be wrong, each mapped to the one that did so. Of two records that
 * disagree, a later fresh measurement that agrees with only one outvotes the other. `evidence` runs newest first.
 */
export function outvotedIn(evidence) {
  const opinions = evidence.filter(({record}) => isEvidenceOfTotal(record) && !record.markedWrong);
  const outvoted = new Map();
  for (const voter of opinions.filter(isFresh).slice(0, MAX_VOTERS)) {
    const earlier = opinions.slice(opinions.indexOf(voter) + 1);
    const allies = outvoted.has(voter) ? [] : earlier.filter((one) => !disagree(one, voter));
    earlier
      .filter((one) => disagree(one, voter) && allies.some((ally) => disagree(one, ally)))
      .forEach((one) => outvoted.set(one, voter));
  }
  return outvoted;
}
