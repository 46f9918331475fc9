import {useState} from 'react';
import {chosenOf} from '../../components/order/Picker';
import {usePersonRecords} from '../../components/order/usePersonRecords';
import {buildOrder} from '../../domain/order/Order';
import {useProfile} from '../../hooks/useProfile';

/** The order for the person and prescription that the route names, or else the current ones, with its options. */
export function useOrder({profileId, prescriptionId} = {}) {
  const profile = useProfile(profileId);
  const {pd, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  const prescription = chosenOf(prescriptions, prescriptionId, prescriptions[0]);
  // Options belong to the prescription that they were chosen for, and lapse when it is changed or edited.
  const [chosen, setChosen] = useState({});
  const options = chosen.prescription === prescription ? chosen.options : {};
  return {
    order: buildOrder({profile, measurement: pd, prescription, readingDistanceMm, today, ...options}),
    prescriptions,
    prescription,
    options,
    changeOptions: (changes) => setChosen({prescription, options: {...options, ...changes}}),
  };
}
