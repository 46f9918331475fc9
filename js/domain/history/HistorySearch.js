import {foldForSearch, patternOf, searchable} from '../text/Loosely';
import {createDateReader, daysPattern} from './DateQuery';
import {dayShown} from './Timeline';

/** A shorter term must start a word. A longer one is found anywhere, as "brille" is in "Lesebrille". */
const MIN_INSIDE_WORD = 4;

function oncePerRecord(work) {
  const results = new WeakMap();
  return (record) => {
    let result = results.get(record);
    if (result === undefined) {
      result = work(record);
      results.set(record, result);
    }
    return result;
  };
}

/**
 * A search over notes, profile names, dates and `shownText(record)`, the values that a row shows as `searchable` text.
 * It reads no other values, so it cannot give away an exact PD.
 */
export function createSearch(dateSpelling, shownText) {
  const readDate = createDateReader(dateSpelling);
  const noteOf = oncePerRecord(({note}) => searchable(note));
  const dayOf = oncePerRecord(dayShown);

  /** A test for whether a record holds a term. */
  function holds(term, profiles) {
    const isName = profiles.some(({name}) => foldForSearch(name) === term);
    const inName = patternOf(term, {startsWord: term.length < MIN_INSIDE_WORD});
    // "Me" is a person, and not the start of "metal".
    const pattern = isName ? patternOf(term, {startsWord: true, endsWord: true}) : inName;
    const year = /^\d{4}$/.test(term) ? `${term}-` : null;
    const named = new Set(profiles.filter(({name}) => inName.test(searchable(name))).map(({id}) => id));
    return (record) =>
      named.has(record.profileId) ||
      pattern.test(noteOf(record)) ||
      pattern.test(shownText(record)) ||
      (year && dayOf(record).includes(year));
  }

  const holdingAll = (records, terms, profiles) =>
    terms.reduce((left, term) => left.filter(holds(term, profiles)), records);

  return {
    /** Prepares some records ahead of the first search. */
    prepare: (records) => records.forEach(noteOf),

    /** The records that hold the query as typed, or are of the date in it. Failing that, those with all its words. */
    find(records, profiles, query) {
      const words = foldForSearch(query).split(/\s+/).filter(Boolean);
      if (words.length === 0) {
        return records;
      }
      const phrase = words.join(' ');
      const date = readDate(phrase);
      const withWords = holdingAll(records, words, profiles);
      const found = new Set(words.length > 1 ? holdingAll(withWords, [phrase], profiles) : withWords);
      if (date) {
        const days = daysPattern(date);
        const onDate = records.filter((record) => days.test(dayOf(record)));
        holdingAll(onDate, date.rest, profiles).forEach((record) => found.add(record));
        // Taken apart, "2 Mar 2026" would find any 2 in a note.
        if (found.size > 0 || date.day) {
          return records.filter((record) => found.has(record));
        }
      }
      return found.size > 0 ? [...found] : withWords;
    },
  };
}
