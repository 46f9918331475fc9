import {is, isFilled, isKey, isSigned, isValue, isWhole, isWord, token} from './Tokens';

const isPower = (one) => isSigned(one) || is(one, 'zero');
const suffixed = ({type, line, text}, suffix, value) => token(type, line, text + suffix, value);
const label = ({line}, field) => token('label', line, field, field);
const noCylinder = ({line}) => token('blank', line, 'ds');
const QUALIFIED = {'near pd': 'nearPd', 'middle pd': 'other', 'middle add': 'intermediateAdd'};
const qualified = (name, section) => label(name, QUALIFIED[`${section.value} ${name.value}`] ?? name.value);
const isQualifiable = (one) => is(one, 'label', 'add') || is(one, 'label', 'pd');

/**
 * Each rule sees a token, the joined tokens `before` it on its line, nearest first, and the `next`. One that applies
 * returns how many of those before it are used up, and then the tokens that take their place and its own.
 */
const RULES = [
  // A unit shows its number's field. "DS" also says that there is no cylinder.
  (one) => is(one, 'unit', 'sph') && [0, noCylinder(one)],
  (one, [last]) => is(one, 'unit') && is(last, 'number') && [1, suffixed(last, '', one.value)],
  (one, [last]) => is(one, 'unit', 'prism') && !is(last, 'label', 'prism') && [0, label(one, 'prism')],
  // "D -2.00" on a box is its power. In "+2.00 D" the letter is a design, and "N" begins a German near row.
  (one, [last], next) => one.text === 'd' && isSigned(next) && !isValue(last) && [0, label(one, 'sph')],
  (one, [last]) => is(one, 'letter') && /number|level/.test(last?.type) && [1, suffixed(last, one.text, last.value)],
  (one, before) => one.text === 'n' && !before.some(isValue) && [0, token('section', one.line, 'n', 'near')],
  (one) => (is(one, 'letter') || is(one, 'unit')) && [0],
  // In "-2.00 SPH" and "Cyl: SPH" the label means no cylinder. In "-0.50 cyl" and "+2.00 add" it follows its value.
  (one, before, next) => {
    const followsBare = isPower(before[0]) && !is(before[1], 'label') && !is(before[0], 'number', 'cyl');
    const fillsCylinder = before.some(isPower) || (!next && before.length === 1 && is(before[0], 'label', 'cyl'));
    const isEmpty = followsBare || (fillsCylinder && !isValue(next) && !is(next, 'eye'));
    return is(one, 'label', 'sph') && !one.weak && isEmpty && [0, noCylinder(one)];
  },
  (one, [last, earlier], next) => {
    const followsBare = is(one, 'label') && isSigned(last) && !is(earlier, 'label');
    const isCylinder = one.value === 'cyl' && earlier?.text === 'ds' && !isPower(next);
    const isAdd = one.value === 'add' && last?.text[0] === '+' && (!next || is(next, 'eye'));
    return followsBare && (isCylinder ? [2, suffixed(last, '', 'cyl')] : isAdd && [1, one, last]);
  },
  // "1.5 base in" is one value.
  (one, before) => {
    const used = is(before[0], 'label', 'base') ? 2 : 1;
    const isAmount =
      is(before[used - 1], 'number') && !/ [a-z]/.test(before[used - 1].text) && !is(before[used], 'label', 'axis');
    return is(one, 'base') && isAmount && [used, suffixed(before[used - 1], ` ${one.value}`, 'prism')];
  },
  // A box can give an add's strength beside its level: "ADD +2.50 HI", "LOW (+1.25)".
  (one, [last, earlier]) => is(one, 'level') && is(last, 'number') && is(earlier, 'label', 'add') && [1, one],
  (one, [last]) => is(last, 'level') && one.text[0] === '+' && [0],
  // "Near/Reading add", "Add (near)" and a heading "Near PD" are one label each, and start no near row.
  (one, [last]) => is(one, 'section') && is(last, 'section', one.value) && [0],
  (one, [last]) => isQualifiable(one) && is(last, 'section') && [1, qualified(one, last)],
  (one, [last], next) => is(one, 'section') && isQualifiable(last) && !isQualifiable(next) && [1, qualified(last, one)],
  // "+2.00 reading" and "Add +1.25 for computer" name their distance last.
  (one, [last, earlier], next) =>
    is(one, 'section') && !next && is(earlier, 'label', 'add') && [2, qualified(earlier, one), last],
  (one, before, next) =>
    is(one, 'section') && !next && before.some(isPower) && [before.length, one, ...[...before].reverse()],
  // An unknown word can make it another add: "Previous add", "Please add".
  (one, before) => is(one, 'label', 'add') && isWord(before[0]) && !before.some(isKey) && [0, token('word', one.line)],
  // A whole number among words is part of them: "90 pack", "Suite 12". So is "in" or "up".
  (one, [last], next) =>
    ((isWhole(one) && one.text !== '0') || is(one, 'base')) &&
    (is(last, 'word') || (is(next, 'word') && !is(last, 'label') && !isValue(last))) && [0, token('word', one.line)],
];

const isPdNumber = (one) => is(one, 'number') && (!isSigned(one) || /^-[2-7]\d$/.test(one.text));
const isQualifier = (one) => is(one, 'eye') || is(one, 'section');

/** Makes one token of each written PD, from its name, its numbers and the eyes and distances round them. */
function withWholePds(line, from = 0) {
  const at = line.findIndex((one, index) => index >= from && is(one, 'label', 'pd'));
  if (at < 0) {
    return line;
  }
  const isPart = (one) => isQualifier(one) || isPdNumber(one) || is(one, 'blank') || ['pd', 'cm'].includes(one.value);
  const start = line.findLastIndex((one, index) => index < at && !isQualifier(one)) + 1;
  const stop = [...line, null].findIndex((one, index) => index > at && !(one && isPart(one)));
  // In "PD 62 OD -2.00" the eye belongs to what follows.
  const end = !line[stop] || isWord(line[stop]) ? stop : line.slice(0, stop).findLastIndex((one) => !isKey(one)) + 1;
  const parts = line.slice(start, end).filter(isFilled);
  // An unknown word can make it another PD: "Frame PD 70". Words that lead to a number or a date are that one's label.
  const endsInWords = end < line.length && line.slice(end).every((one) => isWord(one) && !/[#\d]|^$/.test(one.text));
  const type = isWord(line[start - 1]) || endsInWords ? 'word' : 'pd';
  const pd = token(type, line[at].line, parts.map(({text}) => text).join(' '));
  return parts.some(isPdNumber)
    ? withWholePds([...line.slice(0, start), pd, ...line.slice(end)], start)
    : withWholePds(line, at + 1);
}

/** Joins a line's tokens into whole labels and values. */
export function withPhrases(tokens) {
  const before = [];
  withWholePds(tokens).forEach((one, at, line) => {
    const [used, ...made] = RULES.reduce((found, rule) => found || rule(one, before, line[at + 1]), null) || [0, one];
    before.splice(0, used, ...made.reverse());
  });
  return before.reverse();
}
