import {makeTypedPd} from '../../../../test/records';
import {boxesOf, readTypedPd, typedDayError} from '../TypedPd';

const read = (boxes) => readTypedPd({...boxesOf(), ...boxes});

test.each([
  [{farPdMm: '30.5/31.5', nearPdMm: '59 mm'}],
  [{farPdMm: '62/59', rightPdMm: '30,5', leftPdMm: '٣١٫٥'}],
  [{rightPdMm: 'OD 30.5', leftPdMm: '31.5', nearPdMm: '59'}],
  [boxesOf(makeTypedPd({nearPdMm: 59}))],
])('reads %j as the same PD', (boxes) => {
  expect(read(boxes)).toEqual({farPdMm: 62, nearPdMm: 59, rightPdMm: 30.5, leftPdMm: 31.5});
});

test.each([
  [{}, 'empty', 'farPdMm'],
  [{rightPdMm: '31'}, 'oneEye', 'leftPdMm'],
  [{rightPdMm: 'OS 31', leftPdMm: '31'}, 'oneNumber', 'rightPdMm'],
  [{farPdMm: '64', rightPdMm: '31', leftPdMm: '31'}, 'sumMismatch', 'farPdMm'],
  [{farPdMm: '62/59', nearPdMm: '58'}, 'twoValues', 'nearPdMm'],
  [{farPdMm: '62', nearPdMm: '65'}, 'nearMismatch', 'nearPdMm'],
])('refuses %j as %s', (boxes, error, field) => {
  expect(read(boxes)).toEqual({error, field});
});

test('the date is a day, and not after today', () => {
  const errors = ['2027-01-06', '2027-01-07', '', 'incomplete'].map((day) => typedDayError(day, '2027-01-06'));
  expect(errors).toEqual([null, 'future', 'date', 'date']);
});

test.each([
  ['0026-03-01', 'date'],
  ['1026-03-01', 'date'],
  ['2010-05-04', 'beforeBirth'],
  ['2010-05-05', null],
  ['2027-01-11', 'future'],
])('a PD measured on %s has the problem %s', (day, problem) => {
  expect(typedDayError(day, '2027-01-10', '2010-05-05')).toBe(problem);
});
