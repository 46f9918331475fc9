// Dates as papers write them, in text that `plainText` has spelled.
import {plainText} from '../text/PlainText';
import {isDay} from './Days';

/** How each month's name starts. Finnish "marraskuu" is November. */
const MONTHS =
  'jan|ene|gen fe[bv] ma+r(?!r)|mrt a[pbv]r ma[yijg]|mei jun|juin|giu jul|juil|lug a[uo]g|aou|ago se[pt] o[ckut]t nov d[ei][cz]'.split(
    ' ',
  );
const [YEAR, MONTH, DAY] = ['(?:19|20)\\d\\d', `(?<![a-z])(?:${MONTHS.join('|')})[a-z]{0,7}`, '[0-3]?\\d'];
const FORMS = [
  `(?:${YEAR}|令和 ?\\d+) ?(?:[年./-]|${plainText('년')}) ?${DAY} ?(?:[月./-]|${plainText('월')}) ?${DAY}(?: ?日)?`,
  `${DAY}(?:[/-]|\\. ?)${DAY}(?:[/-]|\\. ?)${YEAR}`,
  `${DAY}(?:\\.${DAY}\\.|/${DAY}/)\\d\\d`,
  `${DAY}(?:st|nd|rd|th|er|°)?[. /-]*(?:de |of )?${MONTH}[. /-]*(?:de )?${YEAR}`,
  `${MONTH}[. ]+${DAY}(?:st|nd|rd|th)?[. ]+${YEAR}`,
];
export const DATE = new RegExp(`(?<![\\d+-]|\\d\\.)(${FORMS.join('|')})(?!\\d)`, 'g');
const REIWA_ERA_STARTS_AFTER = 2018;

/** The day that a written date means, or the two that it can: month first, then day first. Null where none is real. */
export function daysOf(date) {
  const [first, second, third] = date.match(/\d+/g).map(Number);
  const month = MONTHS.findIndex((name) => new RegExp(`(?<![a-z])(?:${name})`).test(date)) + 1;
  const dayOf = (...parts) => {
    const day = parts.map((part) => String(part).padStart(2, '0')).join('-');
    return isDay(day) ? day : null;
  };
  if (month) {
    return [dayOf(second, month, first)];
  }
  const year = date.startsWith('令和') ? REIWA_ERA_STARTS_AFTER + first : first;
  if (year > 999) {
    return [dayOf(year, second, third)];
  }
  // With a year of two digits, "26/03/15" may start or end with it.
  const lastYear = third > 999 ? third : 2000 + third;
  return third < 100 && first >= 20 ? [] : [dayOf(lastYear, first, second), dayOf(lastYear, second, first)];
}
