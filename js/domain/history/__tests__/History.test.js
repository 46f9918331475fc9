import fc from 'fast-check';
import moment from 'moment';
import {makeMeasurement, makePrescription, makeProfile} from '../../../../test/records';
import {createSearch, mergeNewestFirst, timeOf} from '../index';

const jose = makeProfile({name: 'José'});
const profiles = [makeProfile(), jose];
const localTime = (...parts) => new Date(...parts).toISOString();
const records = [
  makeMeasurement({id: 'late', takenAt: localTime(2026, 0, 16, 23, 59), note: 'New VR headset'}),
  makeMeasurement({id: 'early', takenAt: localTime(2026, 0, 6, 0, 1), note: 'Café glasses', profileId: jose.id}),
  makePrescription({
    id: 'paper',
    createdAt: localTime(2025, 5, 1),
    expiryDate: '2027-11-30',
    note: 'vr\ninserts (a.*b)',
    profileId: jose.id,
  }),
];

test.each([
  ['  ', ['late', 'early', 'paper']],
  ['vr', ['late', 'paper']],
  ['jose', ['early', 'paper']],
  ['CAFE', ['early']],
  ['Jan 6, 2026', ['early']],
  ['2026-01-16', ['late']],
  ['nov 30', ['paper']],
  ['jose  vr', ['paper']],
  ['vr inserts', ['paper']],
  ['.*', ['paper']],
  ['62.8', []],
])('searching "%s" finds %j', (query, ids) => {
  const search = createSearch((day) => moment(day).format('ll'));
  expect(search.find(records, profiles, query).map(({id}) => id)).toEqual(ids);
});

test('merging keeps every record, newest first', () => {
  const times = fc.array(fc.nat(50)).map((days) => days.sort((a, b) => b - a).map((day) => localTime(2026, 0, day)));
  fc.assert(
    fc.property(times, times, (taken, created) => {
      const merged = mergeNewestFirst(
        taken.map((takenAt) => ({takenAt})),
        created.map((createdAt) => ({createdAt})),
      );
      expect(merged.map(timeOf)).toEqual([...taken, ...created].sort().reverse());
    }),
  );
});
