import {BLANK_EYE} from './FieldTable';
import {EYES} from './Format';
import {parseValue} from './Parse';
import {cellsOf} from './paste/Cells';
import {readDates} from './paste/Dates';
import {lensOf} from './paste/Lenses';
import {prescriptionTokens} from './paste/Lines';
import {readPrescriber} from './paste/Names';
import {pdOf} from './paste/Pds';
import {rowsOf} from './paste/Rows';
import {Unreadable} from './paste/Unreadable';

export const PASTE_LIMIT = 5000;

const CONTACTS_HEADING =
  /^\W*(?:contact lens|soft contact|lentilles|kontaktlinsen|lentes de contac?to|lentillas|コンタクト|隐形眼镜|隱形眼鏡)/im;
const PROGRESSIVE = /progres+i[fv]|varifocal|gleitsicht|遠近両用|累進|渐进|漸進/i;
const PURPOSE_OF = {near: 'reading', middle: 'computer'};

const isOfContacts = ({field, type}) =>
  type !== 'blank' && (['baseCurve', 'diameter', 'brand'].includes(field) || type === 'level');

/** Whether an eye that came out empty had values on the paper. */
function hasLostAnEye(eyes, tokens, cells) {
  const empty = eyes.find(({section}) => !section)?.eye;
  const isNamed = tokens.some(({value}) => value === empty);
  const isLeftBlank = cells.some(({eye, type, field}) => eye === empty && type === 'blank' && field === 'sph');
  // In a list that has lost the second eye's name, its sphere looks like one more value of the first.
  const hasOneMore = cells.some(
    ({placed, first, field, text}) => placed && first && (field === 'add' || (field === 'cyl' && Number(text) === 0)),
  );
  return Boolean(empty) && ((isNamed && !isLeftBlank) || hasOneMore);
}

/** A near row for one eye only, or one near power for two unlike eyes, may be an add that has no label. */
const hasDoubtfulRows = ([right, left]) =>
  (right.section && left.section && right.rows !== left.rows) ||
  (right.nearSph > 0 && right.nearSph === left.nearSph && right.lens.sph !== left.lens.sph);

function read(text, known) {
  // Compatibility forms are full-width letters and digits. The ordinal in "90º" would become a letter.
  const lines = text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .split(/\r\n|[\n\r\u2028\u2029]/);
  const tokens = prescriptionTokens(lines);
  const cells = cellsOf(rowsOf(tokens, known.eye));
  const hasPrism = cells.some(({field, text: amount}) => field === 'prism' && Number(amount));
  const saysContacts = known.kind === 'contacts' || CONTACTS_HEADING.test(text);
  const kind = cells.some(isOfContacts) || (saysContacts && !hasPrism) ? 'contacts' : 'glasses';
  const eyes = EYES.map((eye) => ({eye, ...lensOf(cells, eye, kind)}));
  const section = eyes[0].section ?? eyes[1].section;
  if (!section) {
    throw new Unreadable('nothing');
  }
  if (hasLostAnEye(eyes, tokens, cells) || hasDoubtfulRows(eyes) || (kind === 'contacts' && hasPrism)) {
    throw new Unreadable('unclear');
  }
  const [rightEye, leftEye] = eyes.map((eye) => (eye.section ? eye.lens : BLANK_EYE));
  const isProgressive = PROGRESSIVE.test(text) && (rightEye.add || leftEye.add);
  const vertex = cells.find(({field, type}) => field === 'vertexMm' && type === 'number');
  return {
    kind,
    purpose: kind === 'contacts' ? null : (PURPOSE_OF[section] ?? (isProgressive ? 'progressive' : null)),
    rightEye,
    leftEye,
    vertexMm: (vertex && parseValue('vertexMm', vertex.text).value) ?? null,
    prescriber: readPrescriber(lines),
    ...readDates(lines),
    ...pdOf(cells),
  };
}

/**
 * Reads a prescription pasted from an email, a box or a phone's text recognition. It never guesses an eye or a sign.
 * @param {{eye?: 'rightEye'|'leftEye'|'both', kind?: string}} [known] what the user has said, for text that does not
 * @returns the stored fields of a prescription and of a typed PD, null where the text has none; or `{error}`, one of
 *   'tooLong', 'nothing', 'noEye', 'sign', 'conflict', 'range' and 'unclear'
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
