import {isDay} from '../../calendar/Days';
import {plainText} from './Vocabulary';

const MONTHS = [
  'jan(?:uary|vier|v|uar|eiro)?|ene(?:ro)?',
  'feb(?:ruary|ruar|rero)?|fev(?:rier|r|ereiro)?',
  'mar(?:ch|s|z|zo|co)?',
  'apr(?:il)?|avr(?:il)?|abr(?:il)?',
  'mayo?|maio?',
  'jun(?:e|i|io|ho)?|juin',
  'jul(?:y|i|io|ho)?|juil(?:let)?',
  'aug(?:ust)?|aout|ago(?:sto)?',
  'sep(?:t|tember|tembre|tiembre)?|set(?:embro)?',
  'o[ck]t(?:ober|obre|ubre)?|out(?:ubro)?',
  'nov(?:ember|embre|iembre|embro)?',
  'de[cz](?:ember|embre|embro)?|dic(?:iembre)?',
];
const MONTH = `(${MONTHS.join('|')})`;
const YEAR = '((?:19|20)\\d\\d)';
const DAY = '([0-3]?\\d)';
const REIWA_ERA_STARTS_AFTER = 2018;

const monthOf = (name) => MONTHS.findIndex((month) => new RegExp(`^(?:${month})$`).test(name)) + 1;
const dayFrom = (year, month, day) => `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;

/** Each way to write a date, with the days that it can mean. */
const FORMS = [
  [`${YEAR} ?[年./-] ?${DAY} ?[月./-] ?${DAY}日?`, (year, month, day) => [dayFrom(year, month, day)]],
  [
    `令和 ?(\\d+) ?年 ?${DAY} ?月 ?${DAY} ?日`,
    (year, month, day) => [dayFrom(REIWA_ERA_STARTS_AFTER + Number(year), month, day)],
  ],
  [`${DAY}[./-]${DAY}[./-]${YEAR}`, (one, two, year) => [dayFrom(year, one, two), dayFrom(year, two, one)]],
  [`${DAY}(?:\\.${DAY}\\.|/${DAY}/)\\d\\d`, () => []],
  [
    `${DAY}(?:st|nd|rd|th|er|°)?[. /-]*(?:de |of )?${MONTH}[. /-]*(?:de )?${YEAR}`,
    (day, month, year) => [dayFrom(year, monthOf(month), day)],
  ],
  [`${MONTH}[. ]+${DAY}(?:st|nd|rd|th)?[. ]+${YEAR}`, (month, day, year) => [dayFrom(year, monthOf(month), day)]],
].map(([pattern, daysOf]) => [new RegExp(`(?<![\\d+-]|\\d\\.)${pattern}(?!\\d)`, 'g'), daysOf]);

const words = (pattern) => new RegExp(plainText(pattern));
const OTHER_DATE = words(
  'birth|\\bdob\\b|d\\.o\\.b|born|naissance|\\bnee?\\b|ne\\(e|\\bgeb|nacim|nasc|生年|出生|next|recall|order|print|sent|prochain|nachst|proxim',
);
const EXPIRY = words('\\bexp|valid|until|valable|jusqu|gultig|ablauf|venc|caduc|有効期|使用期限|有效期|截止');
const ISSUE = words(
  'date|issue|exam|test|prescri|\\ble\\b|datum|ausgestellt|\\bden\\b|fecha|\\bdata\\b|emiss|発行|処方|検査|日付|日期',
);

function fieldFor(label) {
  if (OTHER_DATE.test(label)) {
    return null;
  }
  if (EXPIRY.test(label) && !/valid from/.test(label)) {
    return 'expiryDate';
  }
  return ISSUE.test(label) ? 'issueDate' : null;
}

/** A line of plain text with each date replaced by `<day>`, which is empty when the date can be read in two ways. */
export const markDates = (line) =>
  FORMS.reduce(
    (text, [pattern, daysOf]) =>
      text.replace(pattern, (_, ...parts) => {
        const days = [...new Set(daysOf(...parts).filter(isDay))];
        return `<${days.length === 1 ? days[0].replace(/-/g, '') : ''}>`;
      }),
    line,
  );

export const MARKED_DATE = /<(\d{8})?>/g;

/** The issue and expiry dates, where a label says which is which and the text gives only one of each. */
export function readDates(lines) {
  const found = {issueDate: new Set(), expiryDate: new Set()};
  const text = lines.map((line) => markDates(plainText(line))).join('\n');
  const parts = text.split(MARKED_DATE);
  for (let at = 1; at < parts.length; at += 2) {
    const label = parts[at - 1].trimEnd().split('\n').pop();
    found[fieldFor(label)]?.add(parts[at]?.replace(/(....)(..)/, '$1-$2-'));
  }
  const only = (days) => (days.size === 1 && [...days][0]) || null;
  // The expiry on a box, which has a lot number, is that of the lenses in it.
  return {
    issueDate: only(found.issueDate),
    expiryDate: /^lot\b|\blot:? ?\w*\d/m.test(text) ? null : only(found.expiryDate),
  };
}
