import {BLANK_EYE} from './Eye';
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
  const sections = [...new Set(eyes.map(({section}) => section).filter(Boolean))];
  if (sections.length === 0) {
    throw new Unreadable('nothing');
  }
  // An eye that is named and has no power, not even a blank one, has lost it on the way.
  const isLost = ({eye, section}) =>
    !section &&
    tokens.some(({value}) => value === eye) &&
    !cells.some((cell) => cell.eye === eye && cell.type === 'blank' && cell.field === 'sph');
  // So has an eye whose name was dropped from a list, and whose sphere then looks like the other eye's add.
  const mayBeLost =
    eyes.some(({section}) => !section) &&
    cells.some(
      (cell) =>
        cell.placed && cell.first && (cell.field === 'add' || (cell.field === 'cyl' && Number(cell.text) === 0)),
    );
  // The same near power for eyes that differ at distance may be an add with no label.
  const [right, left] = eyes;
  const mayBeAdd = right.nearSph > 0 && right.nearSph === left.nearSph && right.lens.sph !== left.lens.sph;
  if (sections.length > 1 || eyes.some(isLost) || mayBeLost || mayBeAdd || (kind === 'contacts' && hasPrism)) {
    throw new Unreadable('unclear');
  }
  const [rightEye, leftEye] = eyes.map(({lens, section}) => (section ? lens : BLANK_EYE));
  const isProgressive = PROGRESSIVE.test(text) && (rightEye.add || leftEye.add);
  const vertex = cells.find(({field, type}) => field === 'vertexMm' && type === 'number');
  return {
    kind,
    purpose: kind === 'contacts' ? null : (PURPOSE_OF[sections[0]] ?? (isProgressive ? 'progressive' : null)),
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
