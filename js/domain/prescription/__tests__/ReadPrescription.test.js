import fc from 'fast-check';
import {makeEye} from '../../../../test/records';
import {cellText} from '../FormText';
import {readPrescription} from '../ReadPrescription';
import {PAPERS, REFUSED} from './papers';

function eyeOf(written) {
  if (typeof written !== 'string') {
    return makeEye(written);
  }
  const [sph = null, cyl = null, axis = null, add = null] = written
    .split(' ')
    .map((one) => (/\d/.test(one) ? Number(one) : null));
  return makeEye({sph, cyl, axis, add});
}

test.each(PAPERS.map(([text, right, left, rest]) => ({text, right, left, rest})))(
  'reads $text',
  ({text, right, left, rest}) => {
    expect(readPrescription(text)).toMatchObject({rightEye: eyeOf(right), leftEye: eyeOf(left), ...rest});
  },
);

test.each(REFUSED)('refusal %#', (text, error) => {
  expect([text, readPrescription(text)]).toEqual([text, {error}]);
});

test('each eye keeps its own PD when the left is written first', () => {
  expect(readPrescription('OS -1.75 PD 32.5\nOD -2.00 PD 30')).toMatchObject({
    rightEye: {sph: -2},
    leftEye: {sph: -1.75},
    farPdMm: 62.5,
    rightPdMm: 30,
    leftPdMm: 32.5,
  });
});

test('a box names no eye, so it is read once the user has, and its expiry is not the prescription’s', () => {
  const box = 'ACUVUE OASYS for Astigmatism\nD -2.25 CYL -0.75 AXIS 010\nBC 8.6 DIA 14.5\nLOT B00X1 EXP 2029-05-01';
  expect(readPrescription(box)).toEqual({error: 'noEye'});
  expect(readPrescription(box, {eye: 'leftEye'})).toMatchObject({
    rightEye: makeEye(),
    leftEye: {sph: -2.25, cyl: -0.75, axis: 10, baseCurve: 8.6, diameter: 14.5, brand: 'ACUVUE OASYS for Astigmatism'},
    expiryDate: null,
  });
});

const quarters = (min, max) => fc.integer({min: min * 4, max: max * 4}).map((count) => count / 4);
const lens = fc
  .record({
    sph: quarters(-20, 20),
    cyl: fc.oneof(fc.constant(0), quarters(-10, 10)),
    axis: fc.integer({min: 1, max: 180}),
  })
  .map(({sph, cyl, axis}) => ({sph, cyl: cyl || null, axis: cyl ? axis : null}));
const prescription = fc
  .tuple(lens, lens, fc.option(quarters(0.75, 4), {freq: 2}))
  .map(([right, left, add]) => [right, left].map((eye) => makeEye({...eye, add})));

const LANGUAGES = [
  {eyes: ['OD', 'OS'], labels: ['SPH', 'CYL', 'AXIS', 'ADD'], mark: '.'},
  {eyes: ['Right eye', 'Left eye'], labels: ['Sphere', 'Cylinder', 'Axis', 'Near add'], mark: '.'},
  {eyes: ['RE', 'LE'], labels: ['Sph', 'Cyl', 'Axis', 'Add'], mark: '.'},
  {eyes: ['OD', 'OG'], labels: ['Sphère', 'Cylindre', 'Axe', 'Addition'], mark: ','},
  {eyes: ['R', 'L'], labels: ['Sph.', 'Zyl.', 'Achse', 'Add.'], mark: ','},
  {eyes: ['O.D.', 'O.I.'], labels: ['Esf', 'Cil', 'Eje', 'Adición'], mark: ','},
  {eyes: ['OD', 'OE'], labels: ['Esférico', 'Cilíndrico', 'Eixo', 'Adição'], mark: ','},
  {eyes: ['右', '左'], labels: ['S', 'C', 'Ax', '加入度'], mark: '.', wide: true},
  {eyes: ['右眼', '左眼'], labels: ['球镜', '柱镜', '轴位', '下加光'], mark: '.'},
];
const words = (...parts) => parts.flat().filter(Boolean).join(' ');
const lines = (...parts) => parts.flat(2).filter(Boolean).join('\n');
const named = (labels, cells) => cells.map((cell, at) => cell && `${labels[at]} ${cell}`);
/** Each takes the eyes' names, the four labels, and each eye's four cells as text. */
const LAYOUTS = {
  short: (eyes, labels, rows) =>
    lines(
      rows.map(([sph, cyl, axis], at) => words(eyes[at], sph, cyl || 'DS', axis && `x ${axis}`)),
      rows[0][3] && words(labels[3], rows[0][3]),
    ),
  bracketed: (eyes, labels, rows) =>
    lines(
      rows.map(([sph, cyl, axis, add], at) =>
        words(eyes[at], cyl && `(${cyl} à ${axis}°)`, sph, add && [labels[3], add]),
      ),
    ),
  labelled: (eyes, labels, rows) => lines(rows.map((row, at) => words(`${eyes[at]}:`, named(labels, row)))),
  oneLine: (eyes, labels, rows) => rows.map((row, at) => words(eyes[at], named(labels, row))).join('; '),
  list: (eyes, labels, rows) => lines(rows.map((row, at) => [eyes[at], ...named(labels, row)])),
  spaces: (eyes, labels, rows) =>
    lines(
      words(labels),
      rows.map((row, at) => words(eyes[at], row)),
    ),
  tabs: (eyes, labels, rows) =>
    lines(
      ['', ...labels].join('\t'),
      rows.map((row, at) => [eyes[at], ...row].join('\t')),
    ),
  byColumns: (eyes, labels, rows) =>
    lines(
      ['', ...eyes].join('\t'),
      labels.map((label, at) => [label, rows[0][at], rows[1][at]].join('\t')),
    ),
  valueALine: (eyes, labels, rows) =>
    lines(
      labels,
      rows.map((row, at) => [eyes[at], ...row]),
    ),
};
const SURROUNDINGS = [
  ['', ''],
  [
    'Sam Lee, OD\n180 Axis Road\nTel +44 20 7946 0123\nDate 03/04/2026\n',
    '\nPD 62\nThank you for your visit on 2 May.',
  ],
];
const toWide = (text) => text.replace(/[!-~]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));

const paper = fc
  .tuple(prescription, fc.constantFrom(...LANGUAGES), fc.constantFrom(...Object.values(LAYOUTS)))
  .map(([[rightEye, leftEye], {eyes, labels, mark, wide}, layout]) => {
    const power = (value) =>
      value === null ? '' : (value < 0 ? '-' : '+') + Math.abs(value).toFixed(2).replace('.', mark);
    const rows = [rightEye, leftEye].map(({sph, cyl, axis, add}) => [
      power(sph),
      power(cyl),
      String(axis ?? ''),
      power(add),
    ]);
    return {eyes: {rightEye, leftEye}, text: layout(eyes, labels, rows), wide};
  });

test('any prescription reads back the same, in each language and layout', () => {
  fc.assert(
    fc.property(paper, fc.constantFrom(...SURROUNDINGS), ({eyes, text, wide}, [before, after]) => {
      expect(readPrescription(before + (wide ? toWide(text) : text) + after)).toMatchObject(eyes);
    }),
    {numRuns: 1500, seed: 17},
  );
});

test('any prism and any contact lens read back the same', () => {
  const prism = (field, base, ...ways) =>
    fc.option(fc.record({[field]: quarters(0.25, 10), [base]: fc.constantFrom(...ways)}));
  const glasses = fc.tuple(
    lens,
    prism('horizontalPrism', 'horizontalBase', 'in', 'out'),
    prism('verticalPrism', 'verticalBase', 'up', 'down'),
  );
  const tenths = (min, max) => fc.integer({min, max}).map((count) => count / 10);
  const contacts = fc.tuple(
    lens,
    fc.record({baseCurve: tenths(70, 99), diameter: tenths(90, 155), addDesign: fc.constantFrom(null, 'D', 'N')}),
    fc.oneof(fc.record({add: quarters(0.75, 4)}), fc.record({addLevel: fc.constantFrom('LOW', 'MID', 'HIGH')})),
  );
  const [labels, fields] = [
    ['SPH', 'CYL', 'AXIS', 'ADD', 'PRISM', 'PRISM', 'BC', 'DIA'],
    ['sph', 'cyl', 'axis', 'add', 'horizontalPrism', 'verticalPrism', 'baseCurve', 'diameter'],
  ];
  const layout = fc.constantFrom(LAYOUTS.labelled, LAYOUTS.oneLine, LAYOUTS.tabs);
  fc.assert(
    fc.property(fc.oneof(fc.tuple(glasses, glasses), fc.tuple(contacts, contacts)), layout, (parts, lay) => {
      const [rightEye, leftEye] = parts.map((some) => makeEye(Object.assign({}, ...some)));
      const rows = [rightEye, leftEye].map((eye) => fields.map((field) => cellText(eye, field)));
      const text = lay(['OD', 'OS'], labels, rows);
      expect({text, ...readPrescription(text)}).toMatchObject({text, rightEye, leftEye});
    }),
    {numRuns: 500, seed: 17},
  );
});

/** Each spoils one match of its pattern, as text recognition or a careless selection does. */
const DAMAGE = [
  [/[+-](?=\d)/g, ''],
  [/0/g, 'O'],
  [/1/g, 'l'],
  [/5/g, 'S'],
  [/8/g, 'B'],
  [/\d/g, '?'],
  [/(?<=\d)[.,](?=\d)/g, ''],
  [/(?<=\d)[.,](?=\d)/g, ' '],
  [/(?<=\d)[.,](?=\d)/g, '. '],
  [/(?<=\d)(?=\d)/g, ' '],
  [/\b(OD|OS|OG|OE|RE|LE|R|L)\b|[右左]眼?/g, ''],
  [/\b(OD|OS|OG|OE|RE|LE|R|L)\b|[右左]眼?/g, 'QZ'],
  [/\n/g, '\n\n'],
];

test('damaged text gives the right values or an error', () => {
  fc.assert(
    fc.property(paper, fc.constantFrom(...DAMAGE), fc.nat(), ({eyes, text}, [pattern, replacement], pick) => {
      const matches = [...text.matchAll(pattern)];
      fc.pre(matches.length > 0);
      const {index, 0: found} = matches[pick % matches.length];
      const damaged = text.slice(0, index) + replacement + text.slice(index + found.length);
      const read = readPrescription(damaged);
      expect({damaged, ...(read.error ? eyes : read)}).toMatchObject({damaged, ...eyes});
    }),
    {numRuns: 3000, seed: 17},
  );
});

test('any jumble of terms gives an error, or eyes that can be stored', () => {
  const pieces = PAPERS.flatMap(([text]) => text.split(/(?<=\s)/));
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...pieces), {maxLength: 14}), (some) => {
      const {error, rightEye, leftEye} = readPrescription(some.join(''));
      return Boolean(error) || [rightEye, leftEye].every(({cyl, axis}) => (cyl === null) === (axis === null));
    }),
    {numRuns: 2000, seed: 17},
  );
});
