import {execFileSync} from 'child_process';
import {buildSync} from 'esbuild';

// A Jest test cannot change its own time zone, so the rules run in a Node process that is started in each zone.
const rules = buildSync({
  stdin: {
    contents: `export * from '../Plan'; export * from '../../calendar/Days'; export * from '../../prescription/Expiry';
      export {default as moment} from 'moment'; import 'moment/locale/ar'; import 'moment/locale/hi';`,
    resolveDir: __dirname,
  },
  bundle: true,
  globalName: 'app',
  write: false,
}).outputFiles[0].text;

const inZone = (zone, expression) =>
  JSON.parse(
    execFileSync(process.execPath, {
      input: `${rules}; console.log(JSON.stringify(${expression}))`,
      env: {...process.env, TZ: zone},
    }),
  );

const wallClock = (timeZone, timestamp) => new Date(timestamp).toLocaleString('sv', {timeZone}).slice(0, 16);
const plusDays = (day, days) => new Date(Date.parse(day) + days * 86400000).toISOString().slice(0, 10);

// Each day is the eve of a clock change, where the zone has one. Santiago's skips midnight, and Lord Howe's is 30 min.
describe.each([
  ['Europe/Berlin', '2027-03-27', -60],
  ['Europe/Berlin', '2027-10-30', -120],
  ['America/Los_Angeles', '2027-03-13', 480],
  ['America/Santiago', '2027-09-04', 240],
  ['Australia/Lord_Howe', '2027-10-02', -630],
  ['Asia/Kathmandu', '2028-02-28', -345],
  ['Pacific/Kiritimati', '2027-12-31', -840],
  ['Pacific/Pago_Pago', '2027-12-31', 660],
])('in %s on %s', (zone, today, offset) => {
  const DAYS = [-1, 0, 7, 8, 60, 61];
  let seen;
  beforeAll(() => {
    seen = inZone(
      zone,
      `['00:05', '23:55'].map((time) => new Date('${today}T' + time)).map((now) => ({
        offset: now.getTimezoneOffset(),
        today: app.dayOf(now),
        expiries: ${JSON.stringify(DAYS.map((days) => plusDays(today, days)))}.map((expiryDate) => ({
          days: app.daysUntilExpiry(expiryDate, now),
          status: app.expiryStatus(expiryDate, now),
          times: app.planReminders({prescriptions: [{id: 'p', expiryDate}], remindersOn: true}, now)
            .upcoming.map((reminder) => reminder.timestamp),
        })),
      }))`,
    );
  });

  test('days left and badges hold from the first minutes of the day to the last', () => {
    for (const moment of seen) {
      expect(moment).toMatchObject({offset, today});
      expect(moment.expiries.map(({days}) => days)).toEqual(DAYS);
      expect(moment.expiries.map(({status}) => status)).toEqual(['expired', ...Array(4).fill('expiring'), 'valid']);
    }
  });

  test('reminders fall at 09:00, and past ones are skipped', () => {
    const atNine = (lists) => lists.map((list) => list.map((days) => `${plusDays(today, days)} 09:00`));
    const [early, late] = seen.map(({expiries}) => expiries.map(({times}) => times.map((t) => wallClock(zone, t))));
    expect(early).toEqual(atNine([[], [], [0], [1], [0, 53], [1, 54]]));
    expect(late).toEqual(atNine([[], [], [], [1], [53], [1, 54]]));
  });
});

test.each([
  ['Europe/Berlin', ['2027-10-01T07:00:00.000Z', '2027-11-23T08:00:00.000Z']],
  ['Asia/Tokyo', ['2027-10-01T00:00:00.000Z', '2027-11-23T00:00:00.000Z']],
])('an expiry on 2027-11-30 is recalled at 09:00 in %s', (zone, instants) => {
  const planned = `app.planReminders(
    {prescriptions: [{id: 'p', expiryDate: '2027-11-30'}], remindersOn: true}, new Date('2027-08-01')).upcoming`;
  expect(inZone(zone, `${planned}.map((reminder) => new Date(reminder.timestamp))`)).toEqual(instants);
});

test.each(['Europe/Berlin', 'America/Los_Angeles'])('1 March picked in %s is 1 March', (zone) => {
  const picked = `[new Date(2027, 2, 1, 0, 0), new Date(2027, 2, 1, 23, 59), app.atLocalHour('2027-03-01', 12)]`;
  expect(inZone(zone, `${picked}.map(app.dayOf)`)).toEqual(Array(3).fill('2027-03-01'));
});

test.each(['ar', 'hi'])('stored dates keep ASCII digits while the language is %s', (language) => {
  const days = `[app.moment.locale('${language}'), app.dayOf(new Date(2028, 1, 29)), app.addDays('2028-02-29', 1),
    app.addYears('2028-02-29', 1), app.addYears(app.dayOf(new Date(2027, 2, 1)), 2)]`;
  expect(inZone('UTC', days)).toEqual([language, '2028-02-29', '2028-03-01', '2029-02-28', '2029-03-01']);
});
