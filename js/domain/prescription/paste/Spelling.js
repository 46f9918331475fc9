// Papers spell one thing in many ways, and a few things in one way. Each list is of [pattern, replacement], in order.
import {DATE} from '../../calendar/WrittenDays';
import {plainText} from '../../text/PlainText';

/** These mean something else alone, and name the right and the left eye in a text that has both. */
const EYE_PAIRS = ['d g', 'd i', 'd e', 'p l', 'h v', 'o v', 'п л', 'ra la', 're li', 'op ol', 'mp mt', 'jobb bal'];
const BEFORE_LENS = '(?=[\\s:.)|]+(?:[+−–(-]|pl|0|s\\b|s[pf]|esf))';
const patternOf = (name) => new RegExp(name.length === 1 ? `(?<=^ *)${name}${BEFORE_LENS}` : `\\b${name}\\b`, 'gim');

const IN_TEXT = [
  // "Os" is the axis in five Slavic languages: between a cylinder and a whole number, or after the cylinder's heading.
  [/\boś|(?<=\bc[iy]l\w*[^a-z]{0,20}\d(?: ?d\w*)?\W{1,4})os(?=[\s:.]*\d+\b(?![.,]\d))/gi, 'axis'],
  [/(?<=\bc[iy]l\w*[ \t.|]+)os\b(?![ \t:]*[+−–\d-])|(?<=\bc[iy]l\w*\s+)os(?=\s+ad)/gi, 'axis'],
  // A dash can serve as a colon, as in "PD - 63".
  [/(?<=\b(?:axis|axe|achse|eje|eixo|pd|bc|dia|diameter|curve|pupillary distance)\)? ?)[-–] ?(?=\d)/gi, ': '],
  // An axis that text recognition broke over two lines, or whose 5 or 8 it took for a letter, is marked as damaged.
  [/(?<=\b(?:x|axis:?) ?(?:[1-9]|1[0-8]))(?=\n\d\d?$)|(?<=[+−-]\d+[.,]\d\d\s+)[sb]$(?!\s*[+−\d-])/gim, '?'],
  // A shop's "Add" button, over a quantity.
  [/^add(?=\n[1-4]$)/gim, ''],
  // Markdown's outer bars and bold type; a bar or a slash that was a 1; a dash for an empty cell; a diameter's sign.
  [/^[ \t]*\||\|[ \t]*$|\*\*/gm, ''],
  [/(\.\d+),|^(balance)\t+/gim, '$1$2 '],
  [/(?<=^[^|\n]* )\|(?=\d[^|\n]*$)|(?<=\bx )[/\\](?=\d)/gm, '!'],
  [/— /g, '_ '],
  [/[Øø⌀](?= ?:? ?\d)/g, ' dia '],
];

const IN_CELL = [
  // A # stands for what holds numbers and is no lens: a date, opening hours, an address, a price, a pack's size.
  [DATE, ' # '],
  [/(?<![\d.]|[+-] ?)(?:0?[6-9]|1\d)[.:](?:[03]0|[14]5) ?(?:am ?)?- ?\d\d?[.:](?:[03]0|[14]5)(?!\d)/g, ' # '],
  [/\+\d{1,3}(?:[ -]?\(?\d\)?){9,}|\S+@[a-z]\S+|(?:https?:|www\.)\S+/g, ' # '],
  [/-?[$€£¥] ?-?[\d.]+|-?[\d.]+ ?[$€£円元](?!柱)|\d+-?(?:day|pack|pk|week)[a-z]*|\b\d+ lenses/g, ' # '],
  [/^(?:balance|(?:sub)?total|discount|deposit|paid|rabatt|remise|descuento)(?: due)?[ :]*-?\d+\.\d\d$/, ' # '],
  [/\b[ld]'(?=[a-z])/g, ''],
  [/(?<![\d.+-])\b0\.?([dsg])\b(?=[ :.]*(?:$|[(+-]|[a-z]{2}))/g, 'o$1'],
  [/([a-z])[_-](?=[a-z]{2})/g, '$1 '],
  [/(\d ?(?:dc|d|cyl))x/g, '$1 x'],
  [/\b(?:minus|moins|menos) (?=\d+\.\d\d)|近[视視] ?:? ?(?=\d)/g, '-'],
  [/\b(?:plus|mas|mais) (?=\d+\.(?:00|25|50|75))|[远遠][视視] ?:? ?(?=\d)/g, '+'],
  // After a power that is written in hundredths, such as -300, "-75" is one too.
  [/(?<=[+-]\d{3}\b.*[+-])(?:25|50|75)(?!\.?\d)/g, '0$&'],
  // Headings are often spaced out, as "球 面". Whole words stay apart: "円柱 軸" is two columns, and "円柱軸" is one.
  [/(?<![\u4e00-\u9fff])([\u4e00-\u9fff]) (?=[\u4e00-\u9fff](?![\u4e00-\u9fff]))/g, '$1'],
];

const replaced = (text, rules) => rules.reduce((rest, [pattern, spelling]) => rest.replace(pattern, spelling), text);

/** Settles what only the whole text, or its layout, can show. Every line stays in its place. */
export function respellText(text) {
  const pair = EYE_PAIRS.map((names) => names.split(' ').map(patternOf)).find((both) =>
    both.every((name) => text.match(name)),
  );
  const named = pair ? text.replace(pair[0], 'OD').replace(pair[1], 'OS') : text;
  // Where an axis follows a dash, "Sph - 2.00" has no sign.
  const hasAxisDash = /\b(?:axis|axe|achse|eje|eixo) [-–] \d/i.test(text);
  return replaced(named, IN_TEXT).replace(/(?<=\p{L}\.? )[-–] (?=\d)/gu, hasAxisDash ? ': ' : '-');
}

export const respellCell = (cell) => replaced(plainText(cell), IN_CELL);
