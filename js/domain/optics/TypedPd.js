import {dayProblem} from '../calendar/DayProblem';
import {checkKnownPd, KNOWN_PD_LIMIT, parseKnownPd} from './KnownPd';
import {labelledNumbers} from './PdNotation';

const PD_FIELDS = ['farPdMm', 'rightPdMm', 'leftPdMm', 'nearPdMm'];

/** The form's boxes for a stored PD, or blank ones. Each eye's PD gives the total, so that either can be edited alone. */
export function boxesOf(typed = {}) {
  const shown = {...typed, farPdMm: typed.rightPdMm ? null : typed.farPdMm};
  return Object.fromEntries(PD_FIELDS.map((field) => [field, String(shown[field] ?? '')]));
}

/** What one box says. The first takes a whole PD, such as 30.5/31.5; the others take their own number. */
function readBox(field, text) {
  if (field === 'farPdMm') {
    return parseKnownPd(text);
  }
  const numbers = text.length > KNOWN_PD_LIMIT ? null : labelledNumbers(text);
  const isOwnNumber = numbers?.length === 1 && (numbers[0].field ?? field) === field;
  return isOwnNumber ? {[field]: numbers[0].mm} : {error: 'oneNumber'};
}

/** The form's boxes, as text under the stored names, read as one PD: its four values, or {error, field}. */
export function readTypedPd(boxes) {
  const values = {};
  for (const field of PD_FIELDS.filter((name) => boxes[name].trim() !== '')) {
    const read = readBox(field, boxes[field]);
    if (read.error) {
      return {error: read.error, field};
    }
    if ((values[field] ?? read[field]) !== read[field]) {
      return {error: 'twoValues', field};
    }
    Object.assign(values, read);
  }
  return checkKnownPd(values);
}

/** What is wrong with a typed PD's date: a `dayProblem`, 'future', or null. */
export const typedDayError = (day, today, birthDate) => dayProblem(day, birthDate) ?? (day > today ? 'future' : null);
