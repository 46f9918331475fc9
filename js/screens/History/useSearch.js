import throttle from 'lodash.throttle';
import {useEffect, useMemo, useState} from 'react';
import {createSearch} from '../../domain/history';
import {useFormat} from '../../i18n';

const THROTTLE_MS = 200;
/** Few enough records to prepare between two frames on a phone. */
const SLICE = 25;

/** The `query` that typing has reached, and the records `found` for it. Their text is prepared in slices meanwhile. */
export function useSearch({records, profiles, typed, shownText}) {
  const format = useFormat();
  const search = useMemo(() => createSearch(format.dateSpelling(), shownText), [format, shownText]);
  const [query, setQuery] = useState('');
  const setQuerySoon = useMemo(() => throttle(setQuery, THROTTLE_MS), []);

  useEffect(() => {
    setQuerySoon(typed);
  }, [setQuerySoon, typed]);
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  useEffect(() => {
    let timer;
    const prepareFrom = (start) => {
      if (start < records.length) {
        timer = setTimeout(() => {
          search.prepare(records.slice(start, start + SLICE));
          prepareFrom(start + SLICE);
        }, 0);
      }
    };
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [records, search]);

  const found = useMemo(() => search.find(records, profiles, query), [search, records, profiles, query]);
  return {found, query};
}
