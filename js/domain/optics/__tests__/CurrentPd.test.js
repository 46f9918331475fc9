import {makeMeasurement, makePrecisePd, makeProfile, makeTypedPd} from '../../../../test/records';
import {atLocalHour} from '../../calendar/Days';
import {orderOf} from '../../records/Records';
import {currentPd, recordsSidingWith, weighedPd} from '../CurrentPd';

const TODAY = '2027-01-06';
const scale = {irisMm: 11.1, scaleError: 0.007};
const me = makeProfile({calibration: {method: 'card', ...scale}});
const noon = (day) => atLocalHour(day, 12).toISOString();
const scan = (day, changes) => makeMeasurement({takenAt: noon(day), ...changes});
const own = (day, changes) => scan(day, {scaleMethod: 'card', ...scale, ...changes});
const precise = (day, changes) => makePrecisePd({takenAt: noon(day), solvedErrorMm: 1.1, ...changes});
const typed = (day, changes) => makeTypedPd({measuredOn: day, takenAt: noon(day), ...changes});
const total = (day, farPdMm) => typed(day, {farPdMm, rightPdMm: null, leftPdMm: null});
const child = {birthDate: '2018-05-01'};
const pdOf = (records, person) => currentPd([...records].sort(orderOf('measurements')), {...me, ...person}, TODAY);

test.each(
  [
    ['the newer of two scans, even if it reads higher', scan('2026-06-01', {farPdMm: 65}), scan('2026-05-01')],
    ['a real scan before a newer sample', scan('2026-05-01'), scan('2026-06-01', {sample: true})],
    ['a past scan before a typed PD dated 2099', scan('2026-05-01'), typed('2099-01-01')],
    ['a scan dated 2099 before a sample', scan('2099-01-01'), scan('2026-06-01', {sample: true})],
    ["one's own scan before another person's", scan('2026-05-01'), scan('2026-06-01', {profileId: 'other'})],
    ["an adult's old typed PD before a new scan", typed('2019-01-01'), own(TODAY)],
    [
      'a typed PD before a later one that is nearly as exact',
      typed('2026-05-01'),
      precise(TODAY, {solvedErrorMm: 1.05}),
    ],
    ['the later of two typed PDs', typed('2026-05-01'), typed('2026-04-01')],
    ['a more exact precise measurement before a typed PD', precise('2024-05-01', {solvedErrorMm: 0.6}), typed(TODAY)],
    ["an optician's PD before the scan that copies it", typed('2026-05-01'), own(TODAY, {totalFrom: 'knownPd'})],
    ['a calibrated scan before a newer average one', own('2024-05-01'), scan(TODAY)],
    ['a scan before a typed PD that is marked wrong', scan('2026-05-01'), typed(TODAY, {markedWrong: true})],
    ["a child's recent typed PD before a scan", typed('2026-09-01'), scan(TODAY), child],
    ["a child's new scan before an outgrown typed PD", own(TODAY), typed('2024-09-01'), child],
    ['a new scan before a small, old PD, with no birth date', own(TODAY), total('2024-09-01', 49)],
    ["an adult's small, old PD", total('2024-09-01', 54), own(TODAY), {birthDate: '1980-01-01'}],
    ["an adult's scan before a PD from childhood", scan(TODAY), typed('2012-01-01'), {birthDate: '2002-01-01'}],
  ].map(([name, wanted, other, person]) => ({name, wanted, other, person})),
)('takes $name', ({wanted, other, person}) => {
  expect(pdOf([wanted, other], person).record).toBe(wanted);
});

test('takes a sample when there is nothing else, and null when there is nothing', () => {
  const sample = scan(TODAY, {sample: true});
  expect([pdOf([sample]).record, pdOf([]), pdOf([typed(TODAY, {markedWrong: true})])]).toEqual([sample, null, null]);
});

test('an error widens by a millimetre a year until the age of 18', () => {
  const errorAt = (birthDate) => pdOf([typed('2024-01-06')], {birthDate}).errorMm;
  expect(['2015-01-06', '2007-01-06', '2000-01-06'].map((day) => errorAt(day).toFixed(1))).toEqual([
    '4.0',
    '2.0',
    '1.0',
  ]);
});

test("a child's PD is outgrown after a year, until they are measured again", () => {
  expect(pdOf([typed('2025-12-01')], child).outgrown).toBe(true);
  expect(pdOf([typed('2026-02-01')], child).outgrown).toBe(false);
  expect(pdOf([typed('2025-12-01'), scan(TODAY)], child).outgrown).toBe(false);
});

describe('each eye', () => {
  const splitScan = (day, rightPdMm) => scan(day, {farPdMm: 64, rightPdMm, leftPdMm: 64 - rightPdMm});

  test('is the total, split as the scans split it on average', () => {
    const pd = pdOf([total('2026-01-01', 68), splitScan('2026-02-01', 30), splitScan('2026-03-01', 32)]);
    expect(pd).toMatchObject({farPdMm: 68, errorMm: 1, rightPdMm: 32.9, leftPdMm: 35.1, scanCount: 2});
  });

  test("is an optician's where they gave it, also beside a more exact total", () => {
    const records = [typed('2026-01-01'), splitScan('2026-02-01', 33)];
    expect(pdOf(records)).toMatchObject({rightPdMm: 30.5, leftPdMm: 31.5, eyesFrom: 'optician'});
    const depth = precise(TODAY, {farPdMm: 62.4, solvedErrorMm: 0.6});
    expect(pdOf([...records, depth])).toMatchObject({farPdMm: 62.4, rightPdMm: 30.7, leftPdMm: 31.7});
  });

  test('counts once a scan that was saved again on a new scale', () => {
    const first = splitScan(TODAY, 31);
    const copy = {...first, id: 'copy', takenAt: new Date(Date.parse(first.takenAt) + 1).toISOString()};
    expect(pdOf([first, copy]).scanCount).toBe(1);
  });
});

describe('a disagreement', () => {
  const [mistyped, later] = [total('2026-05-01', 58), own('2026-06-01', {farPdMm: 63})];

  test('is a later or recent record whose range does not overlap', () => {
    expect(pdOf([mistyped, later]).rival).toBe(later);
    expect(pdOf([mistyped, own('2025-06-01', {farPdMm: 63})]).rival).not.toBeNull();
    expect(pdOf([mistyped, own('2025-04-01', {farPdMm: 63})]).rival).toBeNull();
    expect(pdOf([mistyped, own('2026-06-01', {farPdMm: 59})]).rival).toBeNull();
  });

  test('is settled by a precise measurement, either way, and not by more quick scans', () => {
    expect(pdOf([mistyped, later, own(TODAY, {farPdMm: 63.1})]).rival).not.toBeNull();
    expect(pdOf([mistyped, later, precise(TODAY, {farPdMm: 63.1})])).toMatchObject({farPdMm: 63.1, rival: null});
    expect(pdOf([mistyped, later, precise(TODAY, {farPdMm: 58.4})])).toMatchObject({farPdMm: 58, rival: null});
    expect(pdOf([mistyped, later, precise(TODAY, {farPdMm: 70})]).rival).not.toBeNull();
  });

  test('stays with a record that was outvoted, when that is the one chosen', () => {
    const records = [precise(TODAY, {farPdMm: 63.1}), later, mistyped];
    expect(weighedPd(mistyped, records, me, TODAY)).toMatchObject({farPdMm: 58, rival: {farPdMm: 63.1}});
  });

  test('falls with every record on the side that is wrong', () => {
    const [second, rough] = [own(TODAY, {farPdMm: 63.1}), scan(TODAY, {farPdMm: 61})];
    const records = [second, rough, later, mistyped];
    expect(recordsSidingWith({wrong: later, right: mistyped}, records, me, TODAY)).toEqual([second, later]);
  });
});
