import {fromForm, problemsOf, toForm} from '../Form';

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
  expect(fromForm(typed).fields.rightEye).toEqual({sph: null, cyl: -0.75, axis: 90, add: null});
});

test('a saved prescription passes through the form unchanged, and so do its photos', () => {
  const fields = {
    profileId: 'me',
    kind: 'contacts',
    issueDate: '2027-03-01',
    expiryDate: '2028-03-01',
    rightEye: {sph: 0, cyl: -0.37, axis: 180, add: 2.5},
    leftEye: {sph: -12.25, cyl: null, axis: null, add: null},
    note: 'Spare pair',
  };
  const opened = toForm({...fields, frontPhotoUri: 'a.jpg', backPhotoUri: 'b.jpg'});
  expect(fromForm(opened)).toEqual({fields, photos: {}});
  expect(fromForm({...opened, back: null}).photos).toEqual({back: null});
});
