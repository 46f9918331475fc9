import {foldForSearch} from '../text/Loosely';

const MIN_MONTH_LETTERS = 3;
const SEPARATOR = '(?:[/-]|\\. ?)';
const FIGURES = new RegExp(`(?:^| )(\\d{1,4})${SEPARATOR}(\\d{1,4})(?:${SEPARATOR}(\\d{1,4}))?\\.?(?= |$)`);
const WHOLE_NUMBER = /(?<![\d+-]|\d[.,])(\d{4}|\d{1,2})(?!\d|[.,]\d)(?:(?:st|nd|rd|th|er|o)\b)?\.?/g;
const ALPHABET = 'a-zα-ωа-я';

const wordsOf = (text) => text.split(/[\s,]+/).filter((word) => /[^.]/.test(word));
const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const isPossible = ({day = 1, month}) => day >= 1 && day <= 31 && month >= 1 && month <= 12;

/** "14/03/2026", "14.3.26", "2026-03" and the like. Where day and month could swap, the language's order decides. */
function readFigures(query, dayFirst) {
  const found = FIGURES.exec(query);
  if (!found) {
    return null;
  }
  const [a, b, c] = found.slice(1).map((figure) => figure && Number(figure));
  const year = c < 100 ? 2000 + c : c;
  const eitherWay = [
    {day: a, month: b, year},
    {day: b, month: a, year},
  ];
  const readings = a > 99 ? [{year: a, month: b, day: c}] : b > 99 ? [{month: a, year: b}] : eitherWay;
  const date = (dayFirst ? readings : readings.reverse()).find(isPossible);
  return date && {...date, rest: wordsOf(query.replace(found[0], ' '))};
}

/** Every spelling of every month, longest first. A name may be cut short, as in "sept". */
function monthSpellings(monthNames) {
  const spellings = monthNames.flatMap((names, index) =>
    names.flatMap((name) => {
      const whole = foldForSearch(name).replace(/\.$/, '');
      const cuts = /\d/.test(whole) ? 0 : Math.max(0, whole.length - MIN_MONTH_LETTERS);
      return Array.from({length: cuts + 1}, (_, cut) => ({text: whole.slice(0, whole.length - cut), month: index + 1}));
    }),
  );
  return spellings.sort((a, b) => b.text.length - a.text.length);
}

function readNamed(query, spellings) {
  const apart = ({text}) =>
    new RegExp(
      `(?<![${ALPHABET}])${/^\d/.test(text) ? '(?<!\\d)' : ''}${escaped(text)}(?![${ALPHABET}])${/\d$/.test(text) ? '(?!\\d)' : ''}`,
    );
  const spelling = spellings.find((each) => query.includes(each.text) && apart(each).test(query));
  if (!spelling) {
    return null;
  }
  const date = {month: spelling.month};
  const rest = query.replace(apart(spelling), ' ').replace(WHOLE_NUMBER, (found, digits) => {
    const part = digits.length === 4 ? 'year' : 'day';
    if (part in date || (part === 'day' && Number(digits) > 31)) {
      return found;
    }
    date[part] = Number(digits);
    return ' ';
  });
  return {...date, rest: wordsOf(rest)};
}

/**
 * Gives a function that picks a date out of a folded query, as `{day, month, year, rest}` or null. The day and the
 * year may be undefined, and `rest` is the other words. `spelling` is the language's `format.dateSpelling()`.
 */
export function createDateReader({dayFirst, monthNames, examples}) {
  const spellings = monthSpellings(monthNames);
  // The little words that a language puts in its dates, such as "de" and "年".
  const fillers = ['of', ...examples.flatMap((example) => readNamed(foldForSearch(example), spellings)?.rest ?? [])];
  return (query) => {
    const date = readNamed(query, spellings) ?? readFigures(query, dayFirst);
    return date ? {...date, rest: date.rest.filter((word) => !fillers.includes(word))} : null;
  };
}

/** A pattern for the days, as 'YYYY-MM-DD', that a date which was read can mean. */
export function daysPattern({year, month, day}) {
  const twoDigits = (number) => String(number).padStart(2, '0');
  return new RegExp(`${year ?? ''}-${twoDigits(month)}-${day === undefined ? '' : twoDigits(day)}`);
}
