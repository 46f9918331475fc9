// Left to itself, right-to-left layout puts a sign after its number and turns "-1.25 -0.50" round. So each line takes
// the direction of its first letter, and every stretch that runs the other way is set apart as one block.

const ARABIC_DIGITS = '\u0660-\u0669\u06f0-\u06f9';
const RTL = '\u200f\u0590-\u065f\u066d-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
const LTR = 'A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u058f\u0900-\u1fff\u3040-\ud7ff\uff21-\uff3a\uff41-\uff5a';
const WORD = `${LTR}0-9${ARABIC_DIGITS}`;

// A bracket joins a run only together with its partner, or one of the two would face the wrong way.
const ATOM = `(?:[${WORD}]|\\([^()${RTL}]+\\)|\\[[^[\\]${RTL}]+\\])`;
const BETWEEN = `[^${WORD}${RTL}()[\\]]`;
// Hebrew joins a prefix to a whole number with a hyphen, which is no minus.
const HYPHEN = `(?<![${RTL}])-|-(?=\\d+[.,]\\d)`;
const SIGN = `(?:(?:${HYPHEN}|[+\u2010-\u2013\u2212±≈~])[.,]?|(?<![${RTL}])\\.)(?=[0-9${ARABIC_DIGITS}])`;
const LTR_RUN = new RegExp(`((?:${SIGN})?${ATOM}(?:${BETWEEN}*${ATOM})*[°%∆]?)`);
// Inside a left-to-right line: right-to-left words, with the figures among them and after them.
const RTL_RUN = new RegExp(`([${RTL}](?:[^${LTR}()[\\]]*[${RTL}0-9${ARABIC_DIGITS}°])?)`);

const LETTER = new RegExp(`[${RTL}${LTR}]`);
const RTL_LETTER = new RegExp(`[${RTL}]`);
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

export const linesOf = (text) => text.split(LINE_BREAK);

/** 'rtl' or 'ltr', by the first letter. Figures alone run left to right. */
export const directionOf = (text) => (RTL_LETTER.test(LETTER.exec(text)?.[0] ?? '') ? 'rtl' : 'ltr');

function runsOf(text, direction) {
  if (direction === 'rtl') {
    const parts = text.split(LTR_RUN).map((part, index) => (index % 2 ? {direction: 'ltr', parts: [part]} : part));
    return {direction, parts};
  }
  return {direction, parts: text.split(RTL_RUN).map((part, index) => (index % 2 ? runsOf(part, 'rtl') : part))};
}

const LRM = '\u200e';
/** Counts as a right-to-left letter, and is not seen. */
export const RLM = '\u200f';
// Even inside a left-to-right block, two numbers in Arabic digits swap unless a mark stands between them.
const AFTER_ARABIC_NUMBER = new RegExp(`[${ARABIC_DIGITS}](?=\\s+[^\\s${RTL}])`, 'g');

/** One line as {direction, parts}. A part is a string, or a block of the same shape that runs the other way. */
export function directionRuns(line) {
  const text = line.replace(CONTROLS, '');
  return runsOf(text.replace(AFTER_ARABIC_NUMBER, `$&${LRM}`), directionOf(text));
}

const MARK = {ltr: LRM, rtl: RLM};
const OPEN = {ltr: '\u2066', rtl: '\u2067'};
const CLOSE = '\u2069';

const isolated = (run) => (run.parts ? `${OPEN[run.direction]}${run.parts.map(isolated).join('')}${CLOSE}` : run);

/**
 * Text with the invisible marks that make it read as it was typed, for showing or sharing and never for storing.
 * `around` is the direction of the page that holds it. Left-to-right text on a left-to-right page needs none.
 */
export function asTyped(text, around = 'ltr') {
  if (around === 'ltr' && !RTL_LETTER.test(text)) {
    return text;
  }
  return linesOf(text)
    .map((line) => line && MARK[directionOf(line)] + isolated(directionRuns(line)))
    .join('\n');
}
