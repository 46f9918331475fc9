import fc from 'fast-check';
import {makeMeasurement, makePrescription, makeProfile, makeTypedPd} from '../../../../test/records';
import {applyLanguage, currentFormat, i18n, LANGUAGES} from '../../../i18n';
import {addDays} from '../../calendar/Days';
import {createRowText, createSearch, dayShown, mergeNewestFirst} from '../index';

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

async function searchIn(language, isPremium) {
  await applyLanguage(language);
  const format = currentFormat();
  const {shownText} = createRowText({t: i18n.getFixedT(language), format, isPremium, today: '2026-06-01'});
  const search = createSearch(format.dateSpelling(), shownText);
  return (list, query) => search.find(list, profiles, query).map(({id}) => id);
}

test.each([
  ['  ', ['late', 'early', 'paper']],
  ['vr', ['late', 'paper']],
  ['jose', ['early', 'paper']],
  ['CAFE', ['early']],
  ['Jan 6, 2026', ['early']],
  ['2026-01-16', ['late']],
  ['nov 30', []],
  ['2027', []],
  ['jose  vr', ['paper']],
  ['vr inserts', ['paper']],
  ['.*', ['paper']],
  ['62.8', []],
])('searching "%s" finds %j', async (query, ids) => {
  expect((await searchIn('en', false))(records, query)).toEqual(ids);
});

test.each([
  ['Me', ['mine', 'word']],
  ['met', ['metal']],
  ['ame', []],
  ['brille', ['compound']],
  ['眼鏡', ['japanese']],
])('"%s" finds %j, and no word that merely holds its letters', async (query, ids) => {
  const notes = {
    frames: 'New frames',
    metal: 'Métal',
    word: 'Ask me',
    compound: 'Lesebrille',
    japanese: '新しい眼鏡です',
  };
  const others = Object.entries(notes).map(([id, note]) => makeMeasurement({id, note, profileId: jose.id}));
  expect((await searchIn('en', true))([makeMeasurement({id: 'mine'}), ...others], query)).toEqual(ids);
});

const onDay = (day, more) => makeMeasurement({id: day, takenAt: new Date(`${day}T12:00`).toISOString(), ...more});
const spring = [
  onDay('2026-04-03'),
  onDay('2026-03-24', {note: 'room 2'}),
  onDay('2026-03-14', {profileId: jose.id}),
  onDay('2026-03-04'),
  onDay('2025-03-14'),
];

test.each([
  ['en', '4 Mar 2026', ['2026-03-04']],
  ['en', 'March 4th, 2026', ['2026-03-04']],
  ['en', '2 Mar 2026', []],
  ['en', '14/03/2026', ['2026-03-14']],
  ['en', '3/14/26', ['2026-03-14']],
  ['en', '14.03.', ['2026-03-14', '2025-03-14']],
  ['en', 'March', ['2026-03-24', '2026-03-14', '2026-03-04', '2025-03-14']],
  ['en', 'march jose', ['2026-03-14']],
  ['en', '2025', ['2025-03-14']],
  ['en', '2026-04', ['2026-04-03']],
  ['en', '03/04/2026', ['2026-03-04']],
  ['de', '03.04.2026', ['2026-04-03']],
  ['de', '4. marz', ['2026-03-04']],
  ['es', '14 de marzo de 2025', ['2025-03-14']],
  ['ru', 'апреля', ['2026-04-03']],
  ['ja', '2026年3月4日', ['2026-03-04']],
  ['ar', '١٤/٠٣/٢٠٢٥', ['2025-03-14']],
])('in %s, "%s" finds %j', async (language, query, ids) => {
  expect((await searchIn(language, true))(spring, query)).toEqual(ids);
});

test.each(LANGUAGES.map(({tag}) => tag))('in %s a date as its row shows it finds that day alone', async (language) => {
  const find = await searchIn(language, false);
  const days = Array.from({length: 500}, (_, count) => addDays('2025-11-01', count));
  const all = days.map((day) => onDay(day));
  const sample = days.filter((_, index) => index % 23 === 0);
  expect(sample.map((day) => find(all, currentFormat().date(day)))).toEqual(sample.map((day) => [day]));
});

const values = [
  makeMeasurement({id: 'scan'}),
  makeTypedPd({id: 'typed', farPdMm: 59.5}),
  makeTypedPd({id: 'wrong', farPdMm: 70, markedWrong: true}),
  makePrescription({id: 'strong', rightEye: {sph: -6.5}, purpose: 'reading'}),
  makePrescription({id: 'stronger', kind: 'contacts', rightEye: {sph: -16.5}, expiryDate: '2026-05-01'}),
];

test.each([
  ['Glasses', ['strong'], ['strong']],
  ['6.50', ['strong'], []],
  ['-6,50', ['strong'], []],
  ['expired', ['stronger'], ['stronger']],
  ['62.8', ['scan'], []],
  ['63 mm', [], ['scan']],
  ['8', [], []],
  ['59.5', ['typed'], ['typed']],
  ['optician', ['typed'], ['typed']],
  ['wrong', ['wrong'], ['wrong']],
])('"%s" finds what a row shows: %j with Premium, %j without', async (query, premium, free) => {
  expect((await searchIn('en', true))(values, query)).toEqual(premium);
  expect((await searchIn('en', false))(values, query)).toEqual(free);
});

test('merging keeps every record, newest first, with a prescription under its issue date', () => {
  const numbers = fc.array(fc.nat(50)).map((days) => days.sort((a, b) => b - a));
  fc.assert(
    fc.property(numbers, fc.array(fc.nat(50)), (taken, issued) => {
      const dayOf = (number) => addDays('2026-01-01', number);
      const merged = mergeNewestFirst(
        taken.map((number) => onDay(dayOf(number))),
        issued.map((number) => makePrescription({issueDate: dayOf(number)})),
      );
      expect(merged.map(dayShown)).toEqual([...taken, ...issued].map(dayOf).sort().reverse());
    }),
  );
});
