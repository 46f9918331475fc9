import {makePrescription, PROFILE_ID} from '../../../../test/records';
import {currentFirst, currentPrescription} from '../Current';
import {expiryWarnings} from '../ExpiryWarnings';

const TODAY = '2027-01-10';
const issued = (id, issueDate, expiryDate, rest) => makePrescription({id, issueDate, expiryDate, ...rest});

test('the newest in use comes first, then one dated ahead, then expired ones, then replaced ones', () => {
  const ordered = [
    issued('newest', '2026-12-01', TODAY),
    issued('undated', null, '2030-01-01', {createdAt: '2026-06-15T12:00:00.000Z'}),
    issued('older', '2025-01-01', '2030-01-01'),
    issued('ahead', '2099-01-01', '2100-01-01'),
    issued('expired', '2026-12-20', '2027-01-09'),
    issued('replaced', '2027-01-01', '2030-01-01', {replaced: true}),
  ];
  expect(currentFirst([...ordered].reverse(), TODAY)).toEqual(ordered);
});

test('the current prescription is the person’s own, of the kind asked for', () => {
  const all = [
    issued('theirs', '2027-01-01', '2030-01-01', {profileId: 'child'}),
    issued('lenses', '2026-06-01', '2030-01-01', {kind: 'contacts'}),
    issued('glasses', '2026-01-01', '2030-01-01'),
  ];
  const current = (choice) => currentPrescription(all, choice, TODAY)?.id;
  expect(
    [{profileId: PROFILE_ID}, {profileId: PROFILE_ID, kind: 'glasses'}, {profileId: 'nobody'}].map(current),
  ).toEqual(['lenses', 'glasses', undefined]);
});

test('Home warns of no replaced prescription, and of another person’s only when it is about to expire', () => {
  const all = [
    issued('replaced', null, '2027-01-20', {replaced: true}),
    issued('own', null, '2029-01-01'),
    issued('expired', null, '2026-01-01', {profileId: 'child'}),
    issued('soon', null, '2027-03-11', {profileId: 'child'}),
  ];
  expect(expiryWarnings(all, PROFILE_ID, TODAY)).toMatchObject({own: [{id: 'own'}], others: [{id: 'soon'}]});
  expect(expiryWarnings(all, PROFILE_ID, '2027-01-09').others).toEqual([]);
});
