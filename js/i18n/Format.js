import moment from 'moment';
import {toAsciiDigits} from '../domain/text/Digits';

/** How a language writes dates, for reading them in a search. English month names are understood in all. */
function dateSpellingOf(locale) {
  const data = moment.localeData(locale);
  const days = Array.from({length: 12}, (_, month) => moment([2001, month, 23]).locale(locale));
  const numeric = data.longDateFormat('L');
  return {
    dayFirst: numeric.indexOf('D') < numeric.indexOf('M'),
    // Some languages decline a month's name after a day's number.
    monthNames: days.map((day) => [
      ...['MMMM', 'D MMMM'].flatMap((pattern) => [
        data.months(day, pattern),
        data.monthsShort(day, pattern.slice(0, -1)),
      ]),
      moment.localeData('en').months(day, 'MMMM'),
    ]),
    examples: ['ll', 'LL'].map((pattern) => days[2].format(pattern)),
  };
}

/**
 * Formatters for one language. Month names and the decimal mark are local; digits stay 0-9, as on
 * prescriptions and order forms. Nothing made here is ever stored.
 */
export function createFormat({tag, dates}, t) {
  const decimalMark = (1.5).toLocaleString(tag).includes(',') ? ',' : '.';
  const number = (value, decimals = 1) => value.toFixed(decimals).replace('.', decimalMark);
  const mm = (value, decimals) => t('common.mm', {value: number(value, decimals)});
  const dateText = (pattern) => (iso) => toAsciiDigits(moment(iso).locale(dates).format(pattern));
  return {
    language: tag,
    number,
    mm,
    /** For sentences on screen, where a line must not break between the number and its unit. */
    unbrokenMm: (value, decimals) => mm(value, decimals).replace(/ /g, '\u00a0'),
    date: dateText('ll'),
    dateTime: dateText('lll'),
    dateSpelling: () => dateSpellingOf(dates),
  };
}
