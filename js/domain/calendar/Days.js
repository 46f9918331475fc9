import moment from 'moment';

// A day is 'YYYY-MM-DD' on the user's own calendar, so days sort and compare as text. The locale is fixed because
// moment's global one would write Arabic or Devanagari digits.
const DAY_FORMAT = 'YYYY-MM-DD';
const calendar = (day) => moment.utc(day, DAY_FORMAT, 'en', true);

/** The local day of a Date, a timestamp or an ISO time. A day stays as it is. */
export const dayOf = (instant) => moment(instant).locale('en').format(DAY_FORMAT);

export const isDay = (text) => calendar(text).isValid();

export const addDays = (day, days) => calendar(day).add(days, 'days').format(DAY_FORMAT);

export const addYears = (day, years) => calendar(day).add(years, 'years').format(DAY_FORMAT);

export const daysBetween = (from, to) => calendar(to).diff(calendar(from), 'days');

/** The Date at which local clocks show `hour` on that day. */
export function atLocalHour(day, hour) {
  const date = calendar(day);
  return new Date(date.year(), date.month(), date.date(), hour);
}
