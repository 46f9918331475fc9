import {makePrescription} from '../../../../test/records';
import {editsAfterDeleting, renewalCandidates} from '../Renewal';

const TODAY = '2027-01-10';
const until = (id, expiryDate, fields) => makePrescription({id, expiryDate, ...fields});

test.each([
  [{}, ['distance', 'reading', 'ancient']],
  [{purpose: 'distance'}, ['distance', 'ancient', 'reading']],
  [{purpose: 'reading'}, ['reading', 'distance', 'ancient']],
  [{purpose: 'progressive'}, ['distance', 'reading', 'ancient']],
  [{purpose: 'computer'}, []],
  [{kind: 'contacts'}, []],
  [{profileId: 'child'}, []],
  [{expiryDate: '2019-01-01'}, []],
])('a new prescription with %j could replace %j', (fields, ids) => {
  const saved = [
    until('reading', '2028-06-01', {purpose: 'reading'}),
    until('distance', '2027-02-01', {purpose: 'distance'}),
    until('ancient', '2020-01-01', {purpose: 'distance'}),
    until('replaced', '2027-01-10', {replaced: true}),
  ];
  expect(renewalCandidates(makePrescription(fields), saved, TODAY).map(({id}) => id)).toEqual(ids);
});

describe('deleting', () => {
  const first = until('first', '2025-01-01', {replaced: true});
  const second = until('second', '2027-01-01', {replaced: true, replacesId: 'first'});
  const third = until('third', '2029-01-01', {replacesId: 'second'});

  test('a renewal puts the one that it replaced back in use, and no older one', () => {
    expect(editsAfterDeleting(third, [third, second, first])).toEqual([{id: 'second', replaced: false}]);
  });

  test('one from the middle leaves the oldest replaced, by the newest', () => {
    expect(editsAfterDeleting(second, [third, second, first])).toEqual([{id: 'third', replacesId: 'first'}]);
  });

  test('a renewal that names none restores the old one only if no other could have renewed it', () => {
    const [renewal, spare] = [until('renewal', '2029-01-01'), until('spare', '2028-01-01')];
    expect(editsAfterDeleting(renewal, [renewal, first])).toEqual([{id: 'first', replaced: false}]);
    expect(editsAfterDeleting(renewal, [renewal, spare, first])).toEqual([]);
  });
});
