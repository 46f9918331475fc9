import {createAction, createSlice} from '@reduxjs/toolkit';
import {applyChange, NO_RECORDS} from '../domain/records/Records';

export const changeDrafted = createAction('draft/changed');

/** Its payload is what the disk holds: the draft and the saved records both become it. */
export const recordsSettled = createAction('records/settled', ({settings, profiles, measurements, prescriptions}) => ({
  payload: {settings, profiles, measurements, prescriptions},
}));

// These two do without Immer, which would walk thousands of records on each change.

/** What screens see. It changes only once the disk has. */
export function savedReducer(saved = NO_RECORDS, action) {
  return recordsSettled.match(action) ? action.payload : saved;
}

/** What redux-persist writes: the records with the one change that is on its way to the disk, and that change. */
export function draftReducer(draft = NO_RECORDS, action) {
  return changeDrafted.match(action)
    ? {...applyChange(draft, action.payload), change: action.payload}
    : savedReducer(draft, action);
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {premium: false, source: 'none', expiresAt: null, checkedAt: null},
  reducers: {entitlementChanged: (state, action) => action.payload},
});

export const {entitlementChanged} = entitlementSlice.actions;
