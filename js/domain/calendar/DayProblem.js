import {isDay} from './Days';

/**
 * What is wrong with a day in a person's records: 'date' if it is no day or has a year that nobody means (one typed as
 * "27" reaches us as 0027), 'beforeBirth', or null.
 */
export function dayProblem(day, birthDate) {
  if (!isDay(day) || day < '1900' || day >= '2200') {
    return 'date';
  }
  return birthDate && day < birthDate ? 'beforeBirth' : null;
}
