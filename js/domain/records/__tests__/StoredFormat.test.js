import fc from 'fast-check';
import {applyChange, findById, NO_RECORDS, orderOf} from '../Records';
import {EMPTY_LAYOUT, planWrite, readStored} from '../StoredFormat';

const record = fc.record({
  id: fc.nat(80).map(String),
  takenAt: fc.nat(9).map((day) => `2026-03-1${day}T12:00:00.000Z`),
  note: fc.string({unit: 'binary', maxLength: 4}),
});
const batch = fc.uniqueArray(fc.tuple(record, fc.boolean()), {selector: ([{id}]) => id, maxLength: 40, size: 'max'});

test('after any run of changes the written keys read back as the records', () => {
  fc.assert(
    fc.property(fc.array(batch, {minLength: 1, maxLength: 8}), (batches) => {
      const keys = {};
      let layout = EMPTY_LAYOUT;
      let records = NO_RECORDS;
      for (const items of batches) {
        const measurements = {add: [], update: [], remove: []};
        for (const [one, isKept] of items) {
          const whenPresent = isKept ? 'update' : 'remove';
          measurements[findById(records.measurements, one.id) ? whenPresent : 'add'].push(one);
        }
        records = applyChange(records, {measurements});
        const plan = planWrite(layout, {records, change: {measurements}}, 'revision');
        Object.assign(keys, plan.entries);
        layout = plan.layout;
      }
      const read = readStored(keys);
      read.records.measurements.sort(orderOf('measurements'));
      expect(read).toEqual({layout, records, version: expect.any(Number), torn: []});
    }),
  );
});
