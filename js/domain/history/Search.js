import {dayOf} from '../calendar/Days';
import {foldForSearch} from '../text/Text';
import {timeOf} from './Timeline';

/**
 * A search over notes, profile names and dates, both as `formatDate` shows them and in ISO form. It never reads a
 * record's values, so it cannot give away an exact PD. A record's text is prepared once and kept.
 */
export function createSearch(formatDate) {
  const textsByRecord = new WeakMap();
  const textsByDay = new Map();

  function dayText(day) {
    if (!textsByDay.has(day)) {
      textsByDay.set(day, `\n${foldForSearch(formatDate(day))}\n${day}`);
    }
    return textsByDay.get(day);
  }

  function textOf(record) {
    let text = textsByRecord.get(record);
    if (text === undefined) {
      const days = [dayOf(new Date(timeOf(record))), record.issueDate, record.expiryDate].filter(Boolean);
      text = foldForSearch(record.note) + days.map(dayText).join('');
      textsByRecord.set(record, text);
    }
    return text;
  }

  function holding(records, profiles, term) {
    const named = new Set(profiles.filter(({name}) => foldForSearch(name).includes(term)).map(({id}) => id));
    return records.filter((record) => named.has(record.profileId) || textOf(record).includes(term));
  }

  return {
    /** Prepares some records ahead of the first search. */
    prepare: (records) => records.forEach(textOf),

    /** The records that hold the query as typed or, when none does, every one of its words. */
    find(records, profiles, query) {
      const words = foldForSearch(query).split(/\s+/).filter(Boolean);
      if (words.length === 0) {
        return records;
      }
      const whole = holding(records, profiles, words.join(' '));
      return whole.length > 0 || words.length === 1
        ? whole
        : words.reduce((left, word) => holding(left, profiles, word), records);
    },
  };
}
