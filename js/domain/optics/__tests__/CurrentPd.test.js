import {makeMeasurement, makeProfile, makeTypedPd} from '../../../../test/records';
import {atLocalHour} from '../../calendar/Days';
import {orderOf} from '../../records/Records';
import {currentPd} from '../CurrentPd';

const TODAY = '2027-01-06';
const calibration = {method: 'card', irisMm: 11.1, scaleError: 0.007};
const noon = (day) => atLocalHour(day, 12).toISOString();
const scan = (day, changes) => makeMeasurement({takenAt: noon(day), ...changes});
const own = (day, changes) => scan(day, {scaleMethod: 'card', irisMm: 11.1, scaleError: 0.007, ...changes});
const typed = (day, changes) => makeTypedPd({measuredOn: day, takenAt: noon(day), ...changes});
const total = (day) => typed(day, {farPdMm: 62, rightPdMm: null, leftPdMm: null});
const split = {farPdMm: 62, rightPdMm: 30, leftPdMm: 32};
const child = {birthDate: '2018-05-01'};

test.each(
  [
    ['the newer of two scans', scan('2026-06-01'), scan('2026-05-01')],
    ['a real scan before a newer sample', scan('2026-05-01'), scan('2026-06-01', {sample: true})],
    ['a past scan before one dated 2099', scan('2026-05-01'), scan('2099-01-01')],
    ['a past scan before a typed PD dated 2099', scan('2026-05-01'), typed('2099-01-01')],
    ['a scan dated 2099 before a sample', scan('2099-01-01'), scan('2026-06-01', {sample: true})],
    ["one's own scan before another person's", scan('2026-05-01'), scan('2026-06-01', {profileId: 'other'})],
    ["an adult's old typed PD before a new scan", typed('2019-01-01'), scan(TODAY)],
    ['a typed PD before a calibrated scan of the same year', typed('2026-05-01'), own(TODAY)],
    ['a calibrated scan before a much older typed PD', own(TODAY), typed('2024-05-01')],
    ["a calibrated scan that splits an optician's total", own(TODAY, split), total('2026-05-01')],
    ["an optician's total before a scan that disagrees", total('2026-05-01'), own(TODAY, {...split, farPdMm: 62.3})],
    ["an optician's total before an earlier split", total(TODAY), own('2026-05-01', split)],
    ["an optician's total before a split on the average iris", total('2026-05-01'), scan(TODAY, split)],
    ["an optician's own split before a scan's", typed('2026-05-01'), own(TODAY, split)],
    ['a calibrated scan before a newer average one', own('2024-05-01'), scan(TODAY)],
    ["a newer scan before one on another person's scale", scan(TODAY), own('2026-12-01', {irisMm: 12.4})],
    ["a child's recent typed PD before a scan", typed('2026-09-01'), scan(TODAY), child],
    ["a child's new scan before an outgrown typed PD", scan(TODAY), typed('2024-09-01'), child],
    ['a new scan before a small, old PD, with no birth date', scan(TODAY), typed('2024-09-01', {farPdMm: 49})],
    ["an adult's small, old PD", typed('2024-09-01', {farPdMm: 54}), scan(TODAY), {birthDate: '1980-01-01'}],
    ["an adult's scan before a PD from childhood", scan(TODAY), typed('2012-01-01'), {birthDate: '2002-01-01'}],
    [
      'a newer scan before one on an old card calibration',
      scan(TODAY),
      own('2026-05-01', {scaleError: null}),
      {calibration: {...calibration, scaleError: null}},
    ],
  ].map(([name, wanted, other, person]) => ({name, wanted, other, person})),
)('takes $name', ({wanted, other, person}) => {
  const measurements = [wanted, other].sort(orderOf('measurements'));
  expect(currentPd(measurements, makeProfile({calibration, ...person}), TODAY)).toBe(wanted);
});

test('takes a sample when there is nothing else, and null when there is nothing', () => {
  const sample = scan(TODAY, {sample: true});
  expect([currentPd([sample], makeProfile(), TODAY), currentPd([], makeProfile(), TODAY)]).toEqual([sample, null]);
});
