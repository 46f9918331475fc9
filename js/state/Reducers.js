import {createAction, createSlice} from '@reduxjs/toolkit';
import {NO_ENTITLEMENT} from '../domain/billing/Entitlement';
import {NO_RECORDS} from '../domain/records/Records';

/** Its payload is what the disk holds. */
export const recordsSettled = createAction('records/settled');

/** What screens see. It changes only once the disk has, and does without Immer, which would walk every record. */
export function savedReducer(saved = NO_RECORDS, action) {
  return recordsSettled.match(action) ? action.payload : saved;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: NO_ENTITLEMENT,
  reducers: {entitlementChanged: (state, action) => action.payload},
});

export const {entitlementChanged} = entitlementSlice.actions;
