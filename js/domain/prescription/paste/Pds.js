import {parseKnownPds} from '../../optics/KnownPd';
import {is} from './Tokens';

const NO_PD = {farPdMm: null, nearPdMm: null, rightPdMm: null, leftPdMm: null};
const INITIALS = {rightEye: 'r', leftEye: 'l'};

/** The paper's PD as the typed field reads it, with the `cells` that it comes from, or why it does not: `pdError`. */
export function pdOf(allCells) {
  const cells = allCells.filter(({field, token}) => ['pd', 'nearPd'].includes(field) && !is(token, 'blank'));
  const has = (fields, name) => allCells.some(({field, section}) => section === name && fields.includes(field));
  // The numbers under one label are one PD.
  const parts = [...new Set(cells.map(({label, token}) => label ?? token))].map((key) => {
    const own = cells.filter(({label, token}) => (label ?? token) === key);
    const [{field, section, label, token, eyes, eye}] = own;
    const text = own.map((cell) => cell.token.text).join(' ');
    // A PD is for the distance that heads it, unless it says more itself or is the only one after all the rows.
    const endsRows = has(['sph'], 'far') && has(['sph', 'add'], section) && !has(['pd'], 'far');
    const isPapers = (label || is(token, 'pd')) && (endsRows || !/^(?:pd |dpp? )?[\d.]+$/.test(text));
    // Under columns that put the left eye first, two bare halves could be in either order.
    const isDoubtful = eyes[1]?.value === 'rightEye' && /^(?:pd )?[23][\d.]+ [\d.]+$/.test(text);
    return {eye, section: field === 'nearPd' ? 'near' : isPapers ? 'far' : section, text: isDoubtful ? '?' : text};
  });
  // Where each eye's row has half a PD of its own, it is that eye's.
  const isHalf = ({text}) => /^(?:pd |dnp )?(?:[23]\d|4[0-2])(?:\.\d+)?$/.test(text);
  const hasHalves = Object.keys(INITIALS).every((name) => parts.some((part) => part.eye === name && isHalf(part)));
  const textOf = (part) => `${hasHalves && isHalf(part) ? INITIALS[part.eye] : ''} ${part.text}`;
  const textsFor = (name) => parts.filter(({section}) => section === name).map(textOf);
  const near = parseKnownPds(textsFor('near')).farPdMm;
  const texts = [...textsFor('far'), ...(near ? [`near ${near}`] : [])];
  const {error = null, ...pd} = cells.length > 0 ? parseKnownPds(texts) : {};
  return {values: {...NO_PD, ...pd, pdError: error}, cells};
}
