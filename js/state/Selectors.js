import {findById} from '../domain/records/Records';

// The lists are kept in order as they change, so no selector sorts or copies.
export const selectSettings = (state) => state.saved.settings;
export const selectProfiles = (state) => state.saved.profiles;
export const selectMeasurements = (state) => state.saved.measurements;
export const selectPrescriptions = (state) => state.saved.prescriptions;
export const selectEntitlement = (state) => state.entitlement;

export const selectProfileById = (state, id) => findById(selectProfiles(state), id);
export const selectMeasurementById = (state, id) => findById(selectMeasurements(state), id);
export const selectPrescriptionById = (state, id) => findById(selectPrescriptions(state), id);

export const selectActiveProfile = (state) =>
  selectProfileById(state, selectSettings(state).activeProfileId) ?? selectProfiles(state)[0];
