import {markup} from './Html';

export const band = (title, aside) =>
  markup`<div class="band split"><h2>${title}</h2>${aside && markup`<div class="aside">${aside}</div>`}</div>`;

export const detail = (label, value) => markup`<div class="label">${label}</div><div class="value">${value}</div>`;

export const fact = (label, content) => markup`<div class="fact"><div class="label">${label}</div>${content}</div>`;

export const BLANK_CELL = markup`<td class="blank">—</td>`;

const SIGNED_NUMBER =
  /(^|[\s(:])([+\u2212-][\d\u0660-\u0669\u06f0-\u06f9]+(?:[.,\u066b][\d\u0660-\u0669\u06f0-\u06f9]+)?)/;

// Inside right-to-left text, "-1.25" would otherwise print as "1.25-".
const withSignsAhead = (text) =>
  text.split(SIGNED_NUMBER).map((part, index) => (index % 3 === 2 ? markup`<span dir="ltr">${part}</span>` : part));

/** A note as fitted by `fitNotes`, in the direction of its own text. */
export const noteFact = (label, note) =>
  note &&
  fact(
    label,
    markup`<div class="note" dir="auto" style="font-size:${note.fontSize}px">${withSignsAhead(note.text)}</div>`,
  );

export const box = ({width, height}) => `width:${width}px;height:${height}px`;

export const picture = (photo, alt, t) =>
  photo
    ? markup`<img src="${photo.uri}" alt="${alt}">`
    : markup`<div class="missing">${t('common.photoMissing')}</div>`;
