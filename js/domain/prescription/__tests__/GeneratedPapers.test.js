import {readdirSync, readFileSync} from 'fs';
import {join} from 'path';
import fc from 'fast-check';
import gatheredWords from '../../../../json/paperWords.json';
import {makeEye} from '../../../../test/records';
import {paperWords} from '../../../../tools/locales/paperWords';
import {cellText} from '../FormText';
import {readPrescription} from '../ReadPrescription';
import {PAPERS} from './papers';

const LOCALES = join(__dirname, '../../../../json/locales');
const RUNS = 2000;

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
const LETTERHEADS = [
  ['', ''],
  [
    'Sam Lee, OD\n180 Axis Road\nTel +44 20 7946 0123\nDate 03/04/2026\n',
    '\nPD 62\nThank you for your visit on 2 May.',
  ],
];
const toWide = (text) => text.replace(/[!-~]/g, (one) => String.fromCharCode(one.charCodeAt(0) + 0xfee0));

const language = fc.constantFrom(...LANGUAGES);

function cellsOf({sph, cyl, axis, add}, mark) {
  const power = (value) =>
    value === null ? '' : (value < 0 ? '-' : '+') + Math.abs(value).toFixed(2).replace('.', mark);
  return [power(sph), power(cyl), String(axis ?? ''), power(add)];
}

const paper = fc
  .tuple(prescription, language, fc.constantFrom(...Object.values(LAYOUTS)))
  .map(([[rightEye, leftEye], {eyes, labels, mark, wide}, layout]) => ({
    eyes: {rightEye, leftEye},
    text: layout(eyes, labels, [cellsOf(rightEye, mark), cellsOf(leftEye, mark)]),
    wide,
  }));

test('any prescription reads back the same, in each language and layout', () => {
  fc.assert(
    fc.property(paper, fc.constantFrom(...LETTERHEADS), ({eyes, text, wide}, [before, after]) => {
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

test('the words gathered from the translations are up to date: node tools/locales/paperWords.js', () => {
  expect(gatheredWords).toEqual(paperWords());
});

test.each(readdirSync(LOCALES))('a paper in the words of %s is read', (name) => {
  const {eye, column, columnName} = JSON.parse(readFileSync(join(LOCALES, name))).prescription;
  const rows = [
    ['-2.00', '-0.50', '180', '+2.00'],
    ['+1.75', '-0.25', '70', '+2.25'],
  ];
  const rightEye = makeEye({sph: -2, cyl: -0.5, axis: 180, add: 2});
  const leftEye = makeEye({sph: 1.75, cyl: -0.25, axis: 70, add: 2.25});
  const eyes = [eye.rightEye, eye.leftEye].map((text) => text.replace(/ ?[(（].*/, ''));
  for (const {sph, cyl, axis, add} of [column, columnName]) {
    for (const layout of Object.values(LAYOUTS).slice(2)) {
      const text = layout(eyes, [sph, cyl, axis, add], rows);
      expect({text, ...readPrescription(text)}).toMatchObject({text, rightEye, leftEye});
    }
  }
});

/** Tables that have lost their empty cells, or that text recognition has read down their columns. */
const downColumns = (rows) => rows[0].map((_, at) => rows.map((row) => row[at]));
const TRANSPOSED = [
  (eyes, labels, rows) => lines(words(labels), eyes, downColumns(rows)),
  (eyes, labels, rows) => lines(labels, eyes, downColumns(rows)),
  (eyes, labels, rows) => lines(words(labels), eyes, rows),
  (eyes, labels, rows) =>
    lines(
      eyes,
      downColumns(rows).map((cells, at) => [labels[at], ...cells]),
    ),
  (eyes, labels, rows) =>
    lines(
      words(eyes),
      downColumns(rows).map((cells, at) => words(labels[at], cells)),
    ),
  (eyes, labels, rows) => lines(downColumns(rows).map((cells, at) => words(labels[at], named(eyes, cells)))),
];
/** Each has the one right value of any field that it gives. */
const NOTES = [
  ['Exam date: 15/03/2026', {issueDate: '2026-03-15'}],
  ['Expires: 15/03/2028', {expiryDate: '2028-03-15'}],
  ['Exam Date Expires\n15/03/2026 15/03/2028', {issueDate: '2026-03-15', expiryDate: '2028-03-15'}],
  ['PD 31.5/32', {farPdMm: 63.5, rightPdMm: 31.5, leftPdMm: 32}],
  ['Prescriber: Dr Amy Lee', {prescriber: 'Dr Amy Lee'}],
  ...[
    'DOB:\n17/04/1980',
    'Next test due 20/06/2027',
    'Vision Express 22/06/2026',
    'Offer valid until January 31, 2027',
    'License #1234 exp 31/12/2027',
    'Frames $129.00 Lenses £80.50\nBalance 0.00',
    'Open 9.00-5.30',
    'Contact lens Rx: N/A',
    'Did not adapt to progressive lenses',
    'Page 1 of 2',
    'Tel 020 7946 0123',
  ].map((text) => [text, {}]),
];

test('reordered, transposed and surrounded, every field is right, blank or refused', () => {
  const layout = fc.constantFrom(...Object.values(LAYOUTS).slice(2), ...TRANSPOSED);
  const order = fc.oneof(fc.constant([0, 1, 2, 3]), fc.shuffledSubarray([0, 1, 2, 3], {minLength: 4}));
  const sides = fc.constantFrom([0, 1], [1, 0]);
  const notes = fc.tuple(fc.shuffledSubarray(NOTES, {maxLength: 6}), fc.nat(6));
  let readCount = 0;
  fc.assert(
    fc.property(
      prescription,
      language,
      layout,
      order,
      sides,
      notes,
      (lenses, spoken, lay, columns, rows, [some, split]) => {
        const pick = (list, places) => places.map((at) => list[at]);
        const cells = pick(lenses, rows).map((eye) => pick(cellsOf(eye, spoken.mark), columns));
        const table = lay(pick(spoken.eyes, rows), pick(spoken.labels, columns), cells);
        const texts = some.map(([one]) => one);
        const text = lines(texts.slice(0, split), table, texts.slice(split));
        const {error, sources, passedOver, pdError, ...read} = readPrescription(text);
        const truth = Object.assign(
          {kind: 'glasses', rightEye: lenses[0], leftEye: lenses[1]},
          ...some.map(([, one]) => one),
        );
        readCount += error ? 0 : 1;
        expect({text, ...truth}).toMatchObject({
          text,
          ...Object.fromEntries(Object.entries(read).filter(([, one]) => one)),
        });
      },
    ),
    {numRuns: RUNS, seed: 17},
  );
  expect(readCount).toBeGreaterThan(RUNS * 0.6);
});
