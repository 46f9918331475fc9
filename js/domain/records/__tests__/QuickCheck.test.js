import fc from 'fast-check';
import {isDeepStrictEqual} from 'node:util';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {SCHEMAS} from '../schema';
import {quickCheckOf} from '../schema/QuickCheck';

const calibration = {irisMm: 12.1, method: 'knownPd', scaleError: null, calibratedAt: '2026-05-01T10:00:00.000Z'};
const VALUES = [
  undefined,
  null,
  true,
  0,
  -1,
  0.25,
  1,
  45,
  180,
  181,
  400,
  '',
  ' ',
  'x',
  'scan',
  'in',
  'a.jpg',
  'a/b.jpg',
];
const LONGER = [
  '2026-02-30',
  '2026-02-28',
  calibration.calibratedAt,
  'x'.repeat(501),
  [],
  [1],
  ['a'],
  {},
  {x: 1, y: 2},
];

const pathsIn = (record) =>
  Object.entries(record).flatMap(([key, value]) => [
    [key],
    ...(value instanceof Object ? [...pathsIn(value), ['unknown']].map((path) => [key, ...path]) : []),
  ]);

const withValue = (record, [key, ...rest], value) => ({
  ...record,
  [key]: rest.length ? withValue(record[key], rest, value) : value,
});

test.each([
  ['profiles', makeProfile({calibration})],
  ['measurements', makeMeasurement()],
  ['measurements', makeTypedPd()],
  ['prescriptions', makePrescription()],
])('the quick check of %s passes just what the schema leaves as it is', (collection, record) => {
  const check = quickCheckOf(SCHEMAS[collection]);
  expect(check(record)).toBe(true);
  const paths = fc.constantFrom(...pathsIn(record), ['unknown']);
  fc.assert(
    fc.property(paths, fc.constantFrom(...VALUES, ...LONGER), (path, value) => {
      const text = JSON.stringify(withValue(record, path, value));
      const {data} = SCHEMAS[collection].safeParse(JSON.parse(text));
      return check(JSON.parse(text)) === isDeepStrictEqual(data && JSON.parse(JSON.stringify(data)), JSON.parse(text));
    }),
    {numRuns: 2000},
  );
});
