import {directionRuns} from '../text/Bidi';
import {printedName} from '../wording/PrintedName';
import {markup} from './Html';

export const band = (title, aside) =>
  markup`<div class="band split"><h2>${title}</h2>${aside && markup`<div class="aside">${aside}</div>`}</div>`;

export const detail = (label, value) =>
  markup`<div><div class="label">${label}</div><div class="value">${value}</div></div>`;

export const fact = (label, content) => markup`<div class="fact"><div class="label">${label}</div>${content}</div>`;

/** Space that opens up on a page with room to spare. */
export const GAP = markup`<div class="gap"></div>`;

export const BLANK_CELL = markup`<td class="blank">—</td>`;

// Elements rather than invisible marks, since the browser's converter draws each word in its element's direction.
const inOrder = (run) => (run.parts ? markup`<span dir="${run.direction}">${run.parts.map(inOrder)}</span>` : run);

/** A few words that a user typed, such as a name, reading as typed and aligned with the page. */
export const typedWords = (text) => inOrder(directionRuns(text));

export const nameOf = (profile) => typedWords(printedName(profile));

/** A line that a user typed, starting on the side where its own script starts. */
export function typedLine(line) {
  const {direction, parts} = directionRuns(line);
  return markup`<p dir="${direction}">${parts.map(inOrder)}</p>`;
}

// Unicode sets this character aside for a program's own use, so no translation holds it.
const FENCE = '\ufdd2';

/** A language for wording that goes through `sentence`. Its `mm` and `format.mm` mark off each length. */
export function withFencedMm({t, format}) {
  const mm = (value, decimals) => `${FENCE}${format.mm(value, decimals)}${FENCE}`;
  return {t, mm, format: {...format, mm}};
}

export const unbroken = (content) => markup`<span class="whole">${content}</span>`;

/** The sentences that apply, with each length from `withFencedMm` on one line with its unit. */
export const sentence = (...texts) =>
  texts
    .filter(Boolean)
    .join(' ')
    .split(FENCE)
    .map((part, index) => (index % 2 ? unbroken(part) : part));

/** Says under a figure where it is from: the 'optician', 'measured' or 'workedOut'. */
export const originOf = (origin, t) => markup`<p class="origin">${t(`report.sheet.origin.${origin}`)}</p>`;

export const warning = (text) => text && markup`<p class="warning">${text}</p>`;

/** A length for a table, with the number larger than its unit, which is a word or two in some languages. */
export function length(value, format) {
  const number = format.number(value);
  const [before, after] = format.mm(value).split(number);
  return markup`<span class="whole unit">${before}<b>${number}</b>${after}</span>`;
}

export const box = ({width, height}) => `width:${width}px;height:${height}px`;

export const picture = (photo, alt, t) =>
  photo
    ? markup`<img src="${photo.uri}" alt="${alt}">`
    : markup`<div class="missing">${t('common.photoMissing')}</div>`;
