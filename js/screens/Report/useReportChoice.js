import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {findById} from '../../domain/records/Records';
import {selectActiveProfile, selectMeasurements, selectPrescriptions, selectProfiles} from '../../state';

/** The `prescriptionId` of a report with the PD alone. */
export const NO_PRESCRIPTION = 'none';

function useRecordsOf(profile, records) {
  return useMemo(() => records.filter(({profileId}) => profileId === profile.id), [records, profile.id]);
}

/** The records that the route's ids name, or else the newest, with the lists to choose from. */
export function useReportChoice({profileId, measurementId, prescriptionId} = {}) {
  const profiles = useSelector(selectProfiles);
  const active = useSelector(selectActiveProfile);
  const allMeasurements = useSelector(selectMeasurements);
  const allPrescriptions = useSelector(selectPrescriptions);

  const named = findById(allMeasurements, measurementId) ?? findById(allPrescriptions, prescriptionId);
  const profile = findById(profiles, named?.profileId ?? profileId) ?? active;
  const measurements = useRecordsOf(profile, allMeasurements);
  const prescriptions = useRecordsOf(profile, allPrescriptions);
  const chosen = (records, id) => findById(records, id) ?? records[0] ?? null;
  return {
    profiles,
    measurements,
    prescriptions,
    profile,
    measurement: chosen(measurements, measurementId),
    prescription: prescriptionId === NO_PRESCRIPTION ? null : chosen(prescriptions, prescriptionId),
  };
}
