import {markup} from './Html';

/** About as many letters as a Letter page holds at full size, with every table and band on it. */
const MAX_LETTERS = 1950;
/** Characters that are about twice as wide as a Latin letter: W and M, East Asian scripts and symbols. */
const WIDE = /[MW\u2600-\u27bf\u2e80-\ud7af\uff00-\uff60]/g;

/** Whether a page has so much text that it needs smaller type. Nothing can be measured before a phone prints. */
export function isCrowded(page) {
  const text = String(markup`${page}`)
    .replace(/<[^>]*>/g, '')
    .replace(/&#?\w+;/g, '&');
  return text.length + (text.match(WIDE)?.length ?? 0) > MAX_LETTERS;
}
