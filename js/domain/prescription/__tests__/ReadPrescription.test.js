import {makeEye} from '../../../../test/records';
import {parseKnownPd} from '../../optics/KnownPd';
import {readPrescription} from '../ReadPrescription';
import {PAPERS, REFUSED, SURROUNDINGS, WRITTEN_PDS} from './papers';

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

const POWERS = 'OD -2.00 -0.50 x 180\nOS -1.75 DS\nADD +2.00';
const EYES = {rightEye: eyeOf('-2 -0.5 180 2'), leftEye: eyeOf('-1.75 _ _ 2')};

test.each(SURROUNDINGS)('before or after the powers: %j', (text, fields) => {
  expect(readPrescription(`${text}\n${POWERS}`)).toMatchObject({...EYES, ...fields});
  expect(readPrescription(`${POWERS}\n${text}`)).toMatchObject({...EYES, ...fields});
});

test.each(WRITTEN_PDS)('%j is whatever the typed field makes of it', (text) => {
  const {error = null, ...pd} = parseKnownPd(text);
  expect(readPrescription(`${POWERS}\n${text}`)).toMatchObject({...EYES, farPdMm: null, ...pd, pdError: error});
});

test('the PD’s own reader is right about a child, and about the left eye first', () => {
  expect(readPrescription(`${POWERS}\nPD 40/37`)).toMatchObject({farPdMm: null, pdError: 'ambiguous'});
  expect(readPrescription(`${POWERS}\nPD 31/33 (L/R)`)).toMatchObject({rightPdMm: 33, leftPdMm: 31});
  expect(readPrescription('OS OD\nSPH -1.00 -2.00\nPD 31 33')).toMatchObject({farPdMm: null, pdError: 'unreadable'});
});

test('of spectacles and contact lenses, the chosen one is read with its own dates', () => {
  const text = `Glasses\n${POWERS}\nExpires 2028-03-15\nContact lenses\nOD -1.75 BC 8.6\nOS -1.50 BC 8.6\nExpires 2027-03-15`;
  expect(readPrescription(text, {only: 'glasses'})).toMatchObject({kind: 'glasses', ...EYES, expiryDate: '2028-03-15'});
  expect(readPrescription(text, {only: 'contacts'})).toMatchObject({
    kind: 'contacts',
    rightEye: makeEye({sph: -1.75, baseCurve: 8.6}),
    leftEye: makeEye({sph: -1.5, baseCurve: 8.6}),
    expiryDate: '2027-03-15',
  });
});

test('each field names the lines that it came from', () => {
  const {sources, passedOver} = readPrescription(`Thank you\nExam date:\n2026-03-15\n${POWERS}\nPD 63`);
  expect(sources).toEqual({issueDate: [1, 2], rightEye: [3, 5], leftEye: [4, 5], pd: [6]});
  expect(passedOver).toEqual([0]);
});
