import {toAsciiNumberText} from '../text/Digits';

// The words round a PD on English, French, German, Spanish, Portuguese, Japanese and Chinese papers.
const FIELD_WORDS = {
  rightPdMm: 'od r re ra rpd right rechts droit droite derecho direito 右 右眼 右目',
  leftPdMm: 'os og oe oi l le la lpd left links gauche izquierdo esquerdo 左 左眼 左目',
  farPdMm: 'far dist distance fern ferne loin vl lejos longe 远用 遠用',
  nearPdMm: 'near reading nah nähe près pres vp cerca perto 近用',
};
const MILLIMETRES = 'mm мм ㎜ 毫米 公釐 ミリ مم ملم';
const CENTIMETRES = 'cm см ㎝ 厘米 公分 センチ سم';
const PD_WORDS =
  'pd ipd dp dip dnp ep eip ou ao total binocular mono monocular eye de pupillendistanz pupillenabstand augenabstand ' +
  'auge écart ecart écarts ecarts pupillaire pupillaires oeil œil ojo olho pupilar interpupilar nasopupilar ' +
  'distancia distância 瞳距 瞳孔距離 瞳孔距离 瞳孔間距離';
/** Names of a PD that hold a word or a number with another meaning: "distance" alone is the far PD. */
const PD_PHRASES = /(?:inter)?pupil(?:lary)? distance|distance (?:inter)?pupillaire|(?:1\/2|demi)[ -]?(?=[ée]cart)/g;

const meaning = (words, token) => words.split(' ').map((word) => [word, token]);
const WORDS = new Map([
  ...Object.entries(FIELD_WORDS).flatMap(([field, words]) => meaning(words, {field})),
  ...meaning(`${MILLIMETRES} ${PD_WORDS}`, {}),
  ...meaning(CENTIMETRES, {isCentimetres: true}),
]);
const LONGEST_FIRST = [...WORDS.keys()].sort((a, b) => b.length - a.length);
// A Latin word must end where it matches. Japanese and Chinese leave no space: "遠用PD".
const WORD = LONGEST_FIRST.map((word) => word + (/[a-z]$/.test(word) ? '(?![a-z])' : '')).join('|');
const TOKEN = new RegExp(`\\d+(?:\\.\\d+)?|${WORD}`, 'g');
const SEPARATORS = /^[ /\\|+;:=().、]*$/;
/** No PD is this small in millimetres, or larger in centimetres. */
const MAX_CENTIMETRES = 10;

/** Labels may stand before their numbers, after them, or together as a heading: 'R/L 31/32'. */
function labelled(tokens) {
  const fields = tokens.filter(({field}) => field);
  const numbers = tokens.filter(({value}) => value !== undefined);
  if (fields.length === numbers.length) {
    return numbers.map(({value}, index) => ({value, field: fields[index].field}));
  }
  // A total may stand before its two halves, as "63 (31/32)".
  if (fields.length === 0 && numbers.length === 3 && numbers[0].value > Math.max(numbers[1].value, numbers[2].value)) {
    return numbers.map(({value}, index) => ({value, field: ['farPdMm', 'rightPdMm', 'leftPdMm'][index]}));
  }
  const sequence = tokens.filter(({field, value}) => field || value !== undefined);
  const pairs = numbers.map((number) => ({...number, field: sequence[sequence.indexOf(number) - 1]?.field}));
  return pairs.filter(({field}) => field).length === fields.length ? pairs : null;
}

/** The numbers in a written PD, as [{mm, field}] with `field` set where a label names it. Null for any other text. */
export function labelledNumbers(text) {
  const plain = toAsciiNumberText(text)
    .toLowerCase()
    .replace(/\b([a-z])\.(?=[a-z]\b)/g, '$1')
    .replace(PD_PHRASES, ' ')
    .replace(/·/g, '.');
  const isCutShort = /[/\\|+]$/.test(plain);
  const hasSplitNumber = /\d\.\d+\.\d|\d\. \d(?!\d)/.test(plain);
  if (isCutShort || hasSplitNumber || !SEPARATORS.test(plain.replace(TOKEN, ''))) {
    return null;
  }
  const tokens = (plain.match(TOKEN) ?? []).map((token) => WORDS.get(token) ?? {value: Number(token)});
  const inCentimetres = tokens.some(({isCentimetres}) => isCentimetres);
  const toMm = (value) => Math.round(value * (inCentimetres && value < MAX_CENTIMETRES ? 1000 : 100)) / 100;
  return labelled(tokens)?.map(({value, field}) => ({mm: toMm(value), field})) ?? null;
}
