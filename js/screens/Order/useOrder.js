import {useState} from 'react';
import {chosenOf} from '../../components/order/Picker';
import {usePersonRecords} from '../../components/order/usePersonRecords';
import {hasCylinder} from '../../domain/order/Lenses';
import {buildOrder} from '../../domain/order/Order';
import {useProfile} from '../../hooks/useProfile';

/** The order for the person and prescription that the route names, or else the current ones. */
export function useOrder({profileId, prescriptionId} = {}) {
  const profile = useProfile(profileId);
  const {pd, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  const prescription = chosenOf(prescriptions, prescriptionId, prescriptions[0]);
  // The other cylinder sign holds only for the prescription that it was chosen for.
  const [otherSignId, setOtherSignId] = useState(null);
  const otherSign = prescription?.id === otherSignId && prescription.kind === 'glasses' && hasCylinder(prescription);
  return {
    order: buildOrder({profile, pd, prescription, readingDistanceMm, today, otherSign}),
    prescriptions,
    prescription,
    setOtherSign: (isOn) => setOtherSignId(isOn ? prescription.id : null),
  };
}
