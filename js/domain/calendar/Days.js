import moment from 'moment';

// A day is 'YYYY-MM-DD' on the user's own calendar, so days sort and compare as text. The locale is fixed because
// moment's global one would write Arabic or Devanagari digits.
const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_MS = 24 * 60 * 60 * 1000;
const calendar = (day) => moment.utc(Date.parse(day)).locale('en');
const twoDigits = (number) => (number < 10 ? `0${number}` : number);

/** The local day of a Date, a timestamp or an ISO time. A day stays as it is. */
export function dayOf(instant) {
  if (instant.length === DAY_FORMAT.length) {
    return instant;
  }
  // History asks this of every record, where moment would take a third of a second.
  const date = new Date(instant);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

export const isDay = (text) => moment.utc(text, DAY_FORMAT, 'en', true).isValid();

export const addDays = (day, days) => calendar(day).add(days, 'days').format(DAY_FORMAT);

export const addYears = (day, years) => calendar(day).add(years, 'years').format(DAY_FORMAT);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The Date at which local clocks show `hour` on that day. */
export function atLocalHour(day, hour) {
  const date = calendar(day);
  return new Date(date.year(), date.month(), date.date(), hour);
}
