import {EYES, FIELDS} from './FieldTable';
import {parseValue} from './Parse';
import {cellsOf} from './paste/Cells';
import {readDates} from './paste/Dates';
import {lensOf} from './paste/Lenses';
import {isPower, linesOf} from './paste/Lines';
import {isContactLensBrand, progressiveLine, readPrescriber} from './paste/Names';
import {pdOf} from './paste/Pds';
import {rowsOf} from './paste/Rows';
import {amountOf, is, isKey, token} from './paste/Tokens';
import {Unreadable} from './paste/Unreadable';

export const PASTE_LIMIT = 5000;

const PURPOSE_OF = {near: 'reading', middle: 'computer'};

export const splitLines = (text) => text.split(/\r\n|[\n\r\u2028\u2029]/);
const linesAt = (cells) => cells.map((cell) => cell.token.line);

/** The lines of one prescription, and its heading. Where a text has both kinds, the user must choose `only` one. */
function chosenPart(lines, only) {
  const headingLines = lines.filter(({heading}) => heading);
  const headings = lines.map(({at}) => headingLines.findLast((line) => line.at <= at));
  const kindAt = (at) => headings[at]?.heading ?? 'glasses';
  const withPowers = lines.filter(({tokens}) => tokens.some((one) => isPower(one) || is(one, 'zero')));
  if (new Set(withPowers.map(({at}) => kindAt(at))).size > 1 && !only) {
    throw new Unreadable('twoKinds');
  }
  const first = withPowers.find(({at}) => !only || kindAt(at) === only)?.at ?? withPowers[0]?.at ?? lines.length - 1;
  const isOwn = ({at, tokens}) => kindAt(at) === kindAt(first) || (at < withPowers[0]?.at && tokens.length === 0);
  return {lines: lines.filter(isOwn), heading: headings[first]};
}

/** Whether a value is one that only a contact lens has. A spectacle lens has a base curve and a diameter too. */
function isOfContacts({field, token: one}, lastPowerAt) {
  const amount = amountOf(one);
  return (
    (field === 'add' && is(one, 'level')) ||
    (field === 'brand' && one.line <= lastPowerAt && isContactLensBrand(one.text)) ||
    (field === 'diameter' && amount <= FIELDS.diameter.max) ||
    (field === 'baseCurve' && amount >= 7 && /\.\d/.test(one.text) && !/\.(00|25|50|75)/.test(one.text))
  );
}

/** An eye that is named and came out empty had values. So had one whose sphere looks like one more of the other's. */
function hasLostAnEye(eyes, tokens, cells) {
  const empty = EYES.find((_, at) => eyes[at].sections.length === 0);
  const isLeftBlank = cells.some((cell) => cell.eye === empty && cell.field === 'sph');
  const isOneMore = ({label, field, token: one}) =>
    !label &&
    (field === 'add' || (field === 'cyl' && amountOf(one) === 0)) &&
    tokens.find(({line}) => line === one.line) === one;
  return empty && ((tokens.some((one) => is(one, 'eye', empty)) && !isLeftBlank) || cells.some(isOneMore));
}

/** A near row for one eye only, or one near power for two unlike eyes, may be an add that has no label. */
const hasDoubtfulRows = ([right, left]) =>
  (right.sections[0] && left.sections[0] && String(right.sections) !== String(left.sections)) ||
  (right.nearSph > 0 && right.nearSph === left.nearSph && right.lens.sph !== left.lens.sph);

function read(text, known) {
  // Compatibility forms are full-width letters and digits. "90º" would gain a letter, and "1½" would become 11⁄2.
  const normal = splitLines(text)
    .join('\n')
    .replace(/[º˚]/g, '°')
    .replace(/[^¼½¾]+/g, (part) => part.normalize('NFKC'));
  const allLines = linesOf(normal);
  const {lines, heading} = chosenPart(allLines, known.only);
  const tokens = lines.flatMap((line) => line.tokens);
  const cells = cellsOf(rowsOf(tokens, known.eye ? [token('eye', -1, '', known.eye)] : []));

  const lastPowerAt = Math.max(...linesAt(cells.filter(({field}) => field === 'sph')));
  const proofs = cells.filter((cell) => isOfContacts(cell, lastPowerAt));
  const hasPrism = cells.some((cell) => cell.field === 'prism' && amountOf(cell.token));
  const kind =
    heading?.heading ?? (proofs.length > 0 || (known.kind === 'contacts' && !hasPrism) ? 'contacts' : 'glasses');
  const eyes = EYES.map((eye) => lensOf(cells, eye, kind));
  const section = eyes[0].sections[0] ?? eyes[1].sections[0];
  if (!section) {
    throw new Unreadable('nothing');
  }
  const isMixed = kind === 'contacts' ? hasPrism : proofs.some((cell) => cell.token.line <= lastPowerAt);
  if (isMixed || hasLostAnEye(eyes, tokens, cells) || hasDoubtfulRows(eyes)) {
    throw new Unreadable('unclear');
  }

  const pd = pdOf(cells);
  const vertex = kind === 'glasses' && cells.find((cell) => cell.field === 'vertexMm' && is(cell.token, 'number'));
  const progressive = eyes.some(({lens}) => lens.add) && progressiveLine(lines);
  const purpose = PURPOSE_OF[section]
    ? {value: PURPOSE_OF[section], at: tokens.filter((one) => is(one, 'section', section)).map(({line}) => line)}
    : progressive && {value: 'progressive', at: [progressive.at]};
  const found = Object.entries({
    kind: {value: kind, at: heading ? [heading.at] : linesAt(proofs).slice(0, 1)},
    purpose: kind === 'glasses' && purpose,
    ...Object.fromEntries(EYES.map((eye, at) => [eye, {value: eyes[at].lens, at: linesAt(eyes[at].cells)}])),
    vertexMm: vertex && {value: parseValue('vertexMm', vertex.token.text).value, at: linesAt([vertex])},
    prescriber: readPrescriber(lines),
    ...readDates(lines),
  });
  const sources = [...found.filter(([, one]) => one?.value), ['pd', {at: linesAt(pd.cells)}]]
    .map(([name, {at}]) => [name, [...new Set(at)].sort((a, b) => a - b)])
    .filter(([, at]) => at.length > 0);
  const isHeader = (line) => lines.includes(line) && line.tokens.length > 0 && line.tokens.every(isKey);
  const isUsed = (line) => isHeader(line) || sources.some(([, at]) => at.includes(line.at));
  return {
    ...Object.fromEntries(found.map(([name, one]) => [name, one?.value || null])),
    ...pd.values,
    sources: Object.fromEntries(sources),
    passedOver: allLines.filter((line) => /[\p{L}\d]/u.test(line.plain) && !isUsed(line)).map(({at}) => at),
  };
}

/**
 * Reads a prescription pasted from an email, a box or a phone's text recognition. It never guesses an eye or a sign.
 * @param {{eye?: 'rightEye'|'leftEye'|'both', kind?: string, only?: string}} [known] what the user has said: the eye
 *   and the kind of a text that names none, and which kind to read of a text that has both
 * @returns the stored fields of a prescription and of a typed PD, null where the text has none, with `sources` (the
 *   lines that each came from), `passedOver` (the other lines) and `pdError` (why a written PD was not taken); or
 *   `{error}`: 'tooLong', 'nothing', 'noEye', 'sign', 'conflict', 'twoKinds', 'range' and 'unclear'
 */
export function readPrescription(text, known = {}) {
  if (text.length > PASTE_LIMIT) {
    return {error: 'tooLong'};
  }
  try {
    return read(text, known);
  } catch (error) {
    if (error instanceof Unreadable) {
      return {error: error.reason};
    }
    throw error;
  }
}
