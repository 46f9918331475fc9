import fc from 'fast-check';
import {addDays} from '../../calendar/Days';
import {changedReminderIds, PENDING_LIMIT, planReminders} from '../Plan';

const TODAY = '2027-01-10';
const at = (hour, minute = 0) => new Date(2027, 0, 10, hour, minute);
const expiringIn = (...days) => days.map((count, index) => ({id: `p${index}`, expiryDate: addDays(TODAY, count)}));
const plan = (prescriptions, now) => planReminders({prescriptions, remindersOn: true}, now);

test("today's reminder is scheduled until 09:00, and only left alone after it", () => {
  expect(plan(expiringIn(7), at(8, 59)).upcoming.map(({timestamp}) => timestamp)).toEqual([at(9).getTime()]);
  expect(plan(expiringIn(7), at(9))).toEqual({upcoming: [], dueIds: ['p0_2027-01-17_7']});
});

test('nothing is planned while reminders are off', () => {
  expect(planReminders({prescriptions: expiringIn(7, 90), remindersOn: false}, at(12))).toEqual({
    upcoming: [],
    dueIds: [],
  });
});

test('the plan is the soonest 64 of all future reminders', () => {
  const lists = fc.array(fc.integer({min: -5, max: 200}), {maxLength: 150, size: 'max'});
  fc.assert(
    fc.property(lists, fc.integer({min: 0, max: 23}), (days, hour) => {
      const all = days
        .flatMap((count) => [60, 7].map((before) => new Date(2027, 0, 10 + count - before, 9).getTime()))
        .filter((time) => time > at(hour).getTime())
        .sort((a, b) => a - b);
      const {upcoming} = plan(expiringIn(...days), at(hour));
      expect(upcoming.map(({timestamp}) => timestamp)).toEqual(all.slice(0, PENDING_LIMIT));
    }),
    {numRuns: 40},
  );
});

test('only records whose reminders changed are reported', () => {
  const prescriptions = [
    {id: 'same', reminderIds: ['a']},
    {id: 'none', reminderIds: []},
    {id: 'gone', reminderIds: ['b']},
    {id: 'new', reminderIds: []},
  ];
  const scheduled = [
    {id: 'a', prescriptionId: 'same'},
    {id: 'c', prescriptionId: 'new'},
    {id: 'd', prescriptionId: 'new'},
  ];
  expect(changedReminderIds(prescriptions, scheduled)).toEqual({gone: [], new: ['c', 'd']});
});
