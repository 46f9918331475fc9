// written-papers.txt holds model-written, model-labelled papers, one a line, with ¶ for a line break. After ⇒ stands what
// must be read, or "refuse". After ⇢ stands the truth of a paper whose fields may also be blank or refused. A truth is
// "right eye; left eye; other fields", and an eye is "sph cyl axis add", with _ for a blank, then any prisms or "bal".
import {readFileSync} from 'fs';
import {join} from 'path';
import {readPrescription} from '../ReadPrescription';

const OF_PAPER = ['kind', 'farPdMm', 'rightPdMm', 'nearPdMm', 'issueDate', 'expiryDate'];
const COLUMNS = ['sph', 'cyl', 'axis', 'add'];
const withoutBlanks = (entries) => Object.fromEntries(entries.filter(([, value]) => (value ?? '_') !== '_'));

function eyeAsWritten(written) {
  const cells = written.split(' ');
  const numbers = COLUMNS.map((field, at) => [field, /\d/.test(cells[at]) ? Number(cells[at]) : null]);
  return withoutBlanks([...numbers, ['rest', cells.slice(4).join(' ') || null]]);
}

function eyeAsRead(eye) {
  const prisms = ['horizontal', 'vertical'].map((way) => eye[`${way}Prism`] && eye[`${way}Prism`] + eye[`${way}Base`]);
  const rest = [...prisms, eye.balance && 'bal'].filter(Boolean).join(' ');
  return withoutBlanks([...COLUMNS.map((field) => [field, eye[field]]), ['rest', rest || null]]);
}

function truthOf(written) {
  const [right, left, rest] = written.split(';').map((part) => part.trim());
  const fields = (rest.match(/\S+/g) ?? []).map((field) => field.split('='));
  return {right: eyeAsWritten(right), left: eyeAsWritten(left), kind: 'glasses', ...Object.fromEntries(fields)};
}

function fieldsRead(paper) {
  const read = readPrescription(paper.replaceAll('¶', '\n'));
  const fields = withoutBlanks(OF_PAPER.map((field) => [field, read[field]?.toString()]));
  return read.error ? {} : {right: eyeAsRead(read.rightEye), left: eyeAsRead(read.leftEye), ...fields};
}

const lines = readFileSync(join(__dirname, 'written-papers.txt'), 'utf8').trim().split('\n');
const papersWith = (arrow) => lines.filter((line) => line.includes(arrow)).map((line) => line.split(` ${arrow} `));

test.each(papersWith('⇒'))('%s is read as %s', (paper, truth) => {
  expect(fieldsRead(paper)).toEqual(truth === 'refuse' ? {} : truthOf(truth));
});

test.each(papersWith('⇢'))('%s is right, blank or refused', (paper, truth) => {
  expect(truthOf(truth)).toMatchObject(fieldsRead(paper));
});
