import TRANSLATED from '../../../../json/paperWords.json';
import {isDay} from '../../calendar/Days';
import {plainText} from '../../text/PlainText';
import {anyOf} from '../Vocabulary';

/** How each month's name starts. Finnish "marraskuu" is November. */
const MONTHS =
  'jan|ene|gen fe[bv] ma+r(?!r) a[pbv]r ma[yijg]|mei jun|juin|giu jul|juil|lug a[uo]g|aou|ago se[pt] o[ckut]t nov d[ei][cz]'.split(
    ' ',
  );
const [YEAR, MONTH, DAY] = ['((?:19|20)\\d\\d)', `(?<![a-z])((?:${MONTHS.join('|')})[a-z]{0,7})`, '([0-3]?\\d)'];
const REIWA_ERA_STARTS_AFTER = 2018;

const monthOf = (name) => MONTHS.findIndex((month) => new RegExp(`^(?:${month})`).test(name)) + 1;

/** Each way to write a date, with the `[year, month, day]` that it means. Where the order does not show, month first. */
const FORMS = [
  [`${YEAR} ?[年./-] ?${DAY} ?[月./-] ?${DAY}日?`, (year, month, day) => [[year, month, day]]],
  [
    `令和 ?(\\d+) ?年 ?${DAY} ?月 ?${DAY} ?日`,
    (year, month, day) => [[REIWA_ERA_STARTS_AFTER + Number(year), month, day]],
  ],
  [
    `${DAY}(?:[/-]|\\. ?)${DAY}(?:[/-]|\\. ?)${YEAR}`,
    (one, two, year) => [
      [year, one, two],
      [year, two, one],
    ],
  ],
  [`${DAY}(?:\\.${DAY}\\.|/${DAY}/)\\d\\d`, () => []],
  [
    `${DAY}(?:st|nd|rd|th|er|°)?[. /-]*(?:de |of )?${MONTH}[. /-]*(?:de )?${YEAR}`,
    (day, month, year) => [[year, monthOf(month), day]],
  ],
  [`${MONTH}[. ]+${DAY}(?:st|nd|rd|th)?[. ]+${YEAR}`, (month, day, year) => [[year, monthOf(month), day]]],
].map(([pattern, daysOf]) => [new RegExp(`(?<![\\d+-]|\\d\\.)${pattern}(?!\\d)`, 'g'), daysOf]);

const dayOf = (parts) => parts.map((part) => String(part).padStart(2, '0')).join('-');
const markOf = (readings) =>
  `<${readings
    .map(dayOf)
    .map((day) => (isDay(day) ? day.replace(/-/g, '') : ''))
    .join('|')}>`;

/** A line of plain text with each date replaced by the days that it can mean, as `<20260304|20260403>`. */
export const markDates = (line) =>
  FORMS.reduce((text, [pattern, daysOf]) => text.replace(pattern, (_, ...parts) => markOf(daysOf(...parts))), line);
export const DATE = /<([\d|]*)>/g;

const lettersOf = (text) => text.replace(/[\s.:#*=()-]/g, '');
const words = (list) => anyOf(list.split(/,\s+/).map((one) => lettersOf(plainText(one))));
// A label is made of these words and no others, so "Vision Express", "Retest date" and "Offer valid until" are none.
const ISSUE = words(`${TRANSLATED.date.issueDate}, issue, issued, exam, examination, examined, test, tested, prescribed,
  written, refraction, examen, émission, ausgestellt, ausstellungsdatum, emisión, emissão, exame, 発行, 処方日, 検査, 验光, 检查`);
const EXPIRY = words(`${TRANSLATED.date.expiryDate}, exp, expires, expiry, expiration, expire, valid until, valid till,
  valid to, valid through, valid thru, valable jusqu’au, ablaufdatum, validade, válida hasta, válido hasta, válida até,
  vencimiento, vence, caducidad, scadenza, 有効期限, 使用期限, 有效期至, 有效期`);
const BARE = words('date, dated, datum, fecha, data, дата, tarih, 日付, 日期, 年月日, 日');
const FILLER = `(?:${BARE}|${words('this, your, the, rx, prescription, ordonnance, eye, sight, is, of, on, de, du, la, le, am')})`;
const LABELS = Object.entries({expiryDate: EXPIRY, issueDate: ISSUE, bare: BARE});
const patternOf = (core) => new RegExp(`^${FILLER}{0,4}${core}(?:${core}|${FILLER}){0,4}$`);
/** What can stand before a label on its line: a sentence, or the patient's name. A letter is dated "Paris, le". */
const BEFORE_LABEL =
  /^.*(?:[;•]|\p{L}{4}\. )|^(?:patient|name)\b[^:]*:.*? (?=(?:next|last|previous|birth|date|exam|issue|exp|valid)\b)/u;
const PLACE = /^(?:[\p{L} -]+, )?(?:le|den) \d/iu;
/** What else has dates of its own: a licence, an offer, a lens box with its lot number, an email. */
const OF_ANOTHER = /licen[cs]e|\blic\b|offer|voucher|coupon|insur|card\b/;
const LOT = /^lot\b|\blot:? ?\w*\d/;
const MAIL_HEADER = /^(?:from|to|subject|von|betreff|objet|asunto|assunto) ?:|^date:.*\d:\d\d/;

/** A line's cells, split into labels `{line, text}` and dates `{line, days}`. */
const piecesOf = (line) =>
  line.text
    .split(/[\t|]| {3}/)
    .flatMap((cell) =>
      markDates(plainText(cell))
        .split(DATE)
        .map((text, at) => (at % 2 ? {line, days: text.split('|')} : {line, text})),
    )
    .filter(({days, text}) => days || /\p{L}/u.test(text));

function fieldOf({line, text}, lines) {
  const label = lettersOf(text.replace(line.tokens.length > 0 ? /^.*\d/ : BEFORE_LABEL, ''));
  const field = PLACE.test(line.text) ? 'bare' : LABELS.find(([, core]) => patternOf(core).test(label))?.[0];
  const isMail =
    field === 'bare' && lines.some(({at, plain}) => Math.abs(at - line.at) <= 2 && MAIL_HEADER.test(plain));
  const isBox = field === 'expiryDate' && lines.some(({plain}) => LOT.test(plain));
  // A bare "Exp" goes on from the line above it.
  const context = lines.filter(({at}) => at === line.at || (at === line.at - 1 && label === 'exp'));
  return isMail || isBox || context.some(({plain}) => OF_ANOTHER.test(plain)) ? undefined : field;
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
    const value = meant.size === 1 && [...meant][0].replace(/(....)(..)/, '$1-$2-');
    return {field: fieldOf(label, lines), value, at: [label.line.at, line.at]};
  });
  const only = (name) =>
    dates
      .filter(({field}) => field === name)
      .reduce((one, other) => (!one || one.value === other.value ? other : {}), null);
  return {issueDate: only('issueDate') ?? only('bare'), expiryDate: only('expiryDate')};
}
