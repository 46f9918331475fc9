import {COLUMNS, EYES, formatValue} from '../../js/domain/prescription/Format';

// An A5 sheet, in points.
const [LONG, SHORT] = [595, 420];
const INK = '#22303c';
const PEN = '#1b3f9e';

const SMALL_PRINT = [
  'This prescription is for spectacles only. Contact lenses need a fitting of their own.',
  'New lenses can take up to two weeks to feel natural. Come back if they still do not.',
  'Have your eyes examined again by the expiry date, or sooner if your sight changes.',
  'You may take this sheet to any supplier. Keep it, or a photo of it, somewhere safe.',
  'Clean lenses with water and a soft cloth. Never leave them face down or in a hot car.',
];

const text = (x, y, size, words, more = '') =>
  `<text x="${x}" y="${y}" font-size="${size}" font-family="Arial, sans-serif" ${more}>${words}</text>`;
const written = (x, y, words) => text(x, y, 17, words, `fill="${PEN}" font-style="italic" text-anchor="middle"`);
const rule = (x1, y1, x2, y2) => `<path d="M${x1} ${y1}L${x2} ${y2}" stroke="${INK}" stroke-width="0.7"/>`;

function front(width, height, prescription) {
  const step = (width - 60) / 5;
  const middle = (column) => 30 + step * (column + 0.5);
  const rows = EYES.map((eye, row) => [
    text(middle(0), 216 + row * 40, 14, row ? 'OS' : 'OD', 'font-weight="bold" text-anchor="middle"'),
    COLUMNS.map((column, index) =>
      written(middle(index + 1), 217 + row * 40, formatValue(column, prescription[eye][column])),
    ),
  ]);
  return [
    text(30, 112, 12, 'Patient'),
    written(150, 111, 'Alex Sample'),
    rule(76, 116, width - 30, 116),
    COLUMNS.map((column, index) => text(middle(index + 1), 180, 11, column.toUpperCase(), 'text-anchor="middle"')),
    [160, 190, 230, 270].map((y) => rule(30, y, width - 30, y)),
    [0, 1, 2, 3, 4, 5].map((column) => rule(30 + step * column, 160, 30 + step * column, 270)),
    rows,
    text(30, 320, 12, 'Examined'),
    written(140, 320, prescription.issueDate ?? ''),
    text(width / 2 + 10, 320, 12, 'Expires'),
    written(width / 2 + 110, 320, prescription.expiryDate),
    text(30, height - 24, 6, 'Drawn as an example. There is no such clinic, and this is not a real prescription.'),
  ];
}

const back = (height) => [
  text(30, 112, 14, 'About your prescription', 'font-weight="bold"'),
  SMALL_PRINT.map((line, index) => text(30, 144 + index * 26, 9, line)),
  SMALL_PRINT.map((line, index) => text(30, height - 70 + index * 10, 6, line)),
];

/** The colour of each side's letterhead, by which tests find it in a printed page. */
export const LETTERHEADS = {front: [36, 84, 160], back: [170, 70, 30]};

/** One side of a made-up paper prescription, as a drawing for tools/face/render. */
export function drawPrescription(side, prescription, {longSide = 1800, portrait = false} = {}) {
  const [width, height] = portrait ? [SHORT, LONG] : [LONG, SHORT];
  const size = {width: Math.round((width * longSide) / LONG), height: Math.round((height * longSide) / LONG)};
  const parts = [
    `<rect width="${width}" height="${height}" fill="#fbf9f3"/>`,
    `<rect width="${width}" height="70" fill="rgb(${LETTERHEADS[side]})"/>`,
    text(30, 44, 24, 'Example Eye Care', 'fill="#fff" font-weight="bold"'),
    side === 'front' ? front(width, height, prescription) : back(height),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="0 0 ${width} ${height}" fill="${INK}">${parts.flat(Infinity).join('')}</svg>`;
  return {svg, ...size};
}
