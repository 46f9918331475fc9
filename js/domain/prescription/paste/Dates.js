import {DATE, daysOf} from '../../calendar/WrittenDays';
import {plainText} from '../../text/PlainText';
import {anyOf, DATE_TERMS} from '../Vocabulary';

const lettersOf = (text) => text.replace(/[\s.:#*=()-]/g, '');
const words = (list) => anyOf(list.split(/,\s+/).map((one) => lettersOf(plainText(one))));
// A label is made of these words and no others, so "Vision Express", "Retest date" and "Offer valid until" are none.
const LABELS = ['expiryDate', 'issueDate', 'bare'].map((field) => {
  const [core, filler] = [words(DATE_TERMS[field]), words(`${DATE_TERMS.bare}, ${DATE_TERMS.filler}`)];
  return [field, new RegExp(`^${filler}{0,4}${core}(?:${core}|${filler}){0,4}$`)];
});
/** What can stand before a label on its line: a sentence, or the patient's name. A letter is dated "Paris, le". */
const BEFORE_LABEL =
  /^.*(?:[;•]|\p{L}{4}\. )|^(?:patient|name)\b[^:]*:.*? (?=(?:next|last|previous|birth|date|exam|issue|exp|valid)\b)/u;
const PLACE = /^(?:[\p{L} -]+, )?(?:le|den) \d/iu;
/** What else has such a date. Its name stands in the label's own cell or line, or is the heading above it. */
const OF_ANOTHER = {
  issueDate: /\b(?:next|previous)\b|licen[cs]e:?$|voucher|coupon|card\b/,
  expiryDate: /licen[cs]e|\blic\b|offer|voucher|coupon|promo|\bcode\b|%|insur|card\b|warrant|guarantee|member/,
  bare: /birth|born|next|previous|appointment|order|invoice|delivery/,
};
/** A lens box has an expiry of its own beside its lot number, and an email's date has a time or other headers. */
const OF_ANOTHER_TEXT = {
  expiryDate: /^lot\b|\blot:? ?\w*\d/,
  bare: /^(?:from|to|von|subject|betreff|objet|as+unto) ?:|^date:.*\d:\d\d/,
};

/** A line's cells, split into labels `{line, text}` and dates `{line, days}`. */
const piecesOf = (line) =>
  line.text
    .split(/[\t|]| {3}/)
    .flatMap((cell) =>
      plainText(cell)
        .split(DATE)
        .map((text, at) => (at % 2 ? {line, days: daysOf(text)} : {line, text})),
    )
    .filter(({days, text}) => days || /\p{L}/u.test(text));

function fieldOf({line, text}, earlier, lines) {
  const label = lettersOf(text.replace(line.tokens.length > 0 ? /^.*\d/ : BEFORE_LABEL, ''));
  const field = PLACE.test(line.text) ? 'bare' : LABELS.find(([, pattern]) => pattern.test(label))?.[0];
  const isAnother =
    [text, earlier?.text ?? ''].some((one) => OF_ANOTHER[field]?.test(one.trim())) ||
    lines.some(({plain}) => OF_ANOTHER_TEXT[field]?.test(plain));
  return isAnother ? undefined : field;
}

/** The issue and expiry dates, as `{value, at}`, where the text gives one of each under a label of its own. */
export function readDates(lines) {
  const pieces = lines.flatMap(piecesOf);
  // One date that can only be month first, or only day first, settles the order of the others.
  const orders = [0, 1].filter((at) => pieces.every(({days}) => days?.length !== 2 || days[at] || !days[1 - at]));
  // Under a row or a stack of labels, the nearest is not a date's own.
  const hasStack = pieces.some(
    ({text}, at) => /^\D{0,12}\b(?:dob|birth|dat[aeu]|fecha|expir)\D{0,12}$/.test(text) && !pieces[at + 1]?.days,
  );
  const dates = pieces.flatMap(({line, days}, at) => {
    const label = pieces[at - 1];
    if (!days || !label?.text || (label.line !== line && (hasStack || pieces[at + 1]?.days))) {
      return [];
    }
    const meant = new Set((orders.length === 1 && days.length === 2 ? [days[orders[0]]] : days).filter(Boolean));
    const value = meant.size === 1 && [...meant][0];
    return {field: fieldOf(label, pieces[at - 2], lines), value, at: [label.line.at, line.at]};
  });
  const only = (name) => {
    const own = dates.filter(({field}) => field === name);
    return own.every(({value}) => value === own[0].value) ? own.at(-1) : {};
  };
  return {issueDate: only('issueDate') ?? only('bare'), expiryDate: only('expiryDate')};
}
