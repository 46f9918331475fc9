import {makeEye} from '../../../../test/records';
import {confirmation, copiedToLeft, fromForm, problemsOf as problemsOn, toForm, unconfirmedDrops} from '../Form';

const problemsOf = (form) => problemsOn(form, {today: '2028-06-01', birthDate: '2010-05-05'});
const blank = toForm({profileId: 'me'});
const form = (changes, rightEye) => ({
  ...blank,
  front: {uri: 'file:///front.jpg'},
  expiryDate: '2028-03-01',
  rightEye: {...blank.rightEye, ...rightEye},
  ...changes,
});

test('only the front photo and the expiry date are required', () => {
  expect(problemsOf(blank)).toEqual({front: 'frontRequired', expiryDate: 'expiryRequired'});
  expect(problemsOf(form())).toEqual({});
});

test.each([
  ['2028-02-29', '2028-03-01', {}],
  ['2028-03-01', '2028-03-01', {expiryDate: 'expiryOrder'}],
  ['2028-03-02', '2028-03-01', {expiryDate: 'expiryOrder'}],
  ['', '0028-03-01', {expiryDate: 'date'}],
  ['0026-03-01', '2028-03-01', {issueDate: 'date'}],
  ['1026-03-01', '2028-03-01', {issueDate: 'date'}],
  ['2010-05-04', '2028-03-01', {issueDate: 'beforeBirth'}],
  ['', '2010-05-04', {expiryDate: 'beforeBirth'}],
  ['', '20288-03-01', {expiryDate: 'date'}],
  ['2027-02-29', '2028-03-01', {issueDate: 'date'}],
])('issued %s and expiring %s', (issueDate, expiryDate, problems) => {
  expect(problemsOf(form({issueDate, expiryDate}))).toEqual(problems);
});

test('a cylinder needs an axis, and no cylinder needs none', () => {
  expect(problemsOf(form({}, {cyl: '-0.50'}))).toEqual({'rightEye.axis': 'axisRequired'});
  expect(['DS', 'SPH', '0.00'].map((cyl) => problemsOf(form({}, {cyl})))).toEqual([{}, {}, {}]);
});

test('a cylinder with a blank sphere is kept', () => {
  const typed = form({}, {cyl: '-075', axis: 'x 90'});
  expect(problemsOf(typed)).toEqual({});
  expect(fromForm(typed).fields.rightEye).toEqual(makeEye({cyl: -0.75, axis: 90}));
});

test('a saved prescription passes through the form unchanged, and so do its photos', () => {
  const fields = {
    profileId: 'me',
    kind: 'contacts',
    purpose: null,
    prescriber: 'Dr Lee',
    vertexMm: null,
    issueDate: '2027-03-01',
    expiryDate: '2028-03-01',
    rightEye: makeEye({sph: 0, cyl: -0.3, axis: 180, add: 2.5, addDesign: 'D', baseCurve: 7.85, brand: 'Clear'}),
    leftEye: makeEye({balance: true, addLevel: 'MID', diameter: 14}),
    note: 'Spare pair',
  };
  const opened = toForm({...fields, frontPhotoUri: 'a.jpg', backPhotoUri: 'b.jpg'});
  expect(problemsOf(opened)).toEqual({});
  expect(fromForm(opened)).toEqual({fields, photos: {}});
  expect(fromForm({...opened, back: null}, {backPhotoUri: 'b.jpg'}).photos).toEqual({back: null});
});

test('an axis beside a cylinder of zero is dropped, and an axis alone is questioned', () => {
  for (const cyl of ['0.00', 'DS']) {
    const typed = form({}, {sph: '-1', cyl, axis: '0'});
    expect([problemsOf(typed), fromForm(typed).fields.rightEye]).toEqual([{}, makeEye({sph: -1})]);
  }
  expect(problemsOf(form({}, {cyl: '—', axis: '90'}))).toEqual({'rightEye.axis': 'cylRequired'});
});

test('the other kind’s fields are left out only once the user has agreed', () => {
  const typed = form({kind: 'contacts', purpose: 'reading', vertexMm: '99'}, {sph: '-1', horizontalPrism: '2'});
  expect(problemsOf(typed)).toEqual({kind: 'dropsValues'});
  expect(unconfirmedDrops(typed)).toEqual(['horizontalPrism', 'purpose', 'vertexMm']);
  expect(problemsOf({...typed, confirmed: [confirmation('kind', unconfirmedDrops(typed))]})).toEqual({});
  expect(fromForm(typed).fields).toMatchObject({purpose: null, vertexMm: null, rightEye: makeEye({sph: -1})});
});

test('copying to the left eye neither copies a prism nor overwrites one', () => {
  const leftEye = {...blank.leftEye, sph: '+3', horizontalPrism: '1 BI', verticalPrism: '2 BD'};
  expect(copiedToLeft(form({leftEye}, {sph: '-1', verticalPrism: '2 BU'}))).toEqual({...leftEye, sph: '-1'});
});
