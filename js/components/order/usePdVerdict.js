import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {pdVerdict} from '../../domain/order/Verdict';
import {currentPrescription} from '../../domain/prescription/Current';
import {useToday} from '../../hooks/useToday';
import {selectPrescriptions} from '../../state';

/** The verdict on a saved or draft PD for a person's current glasses, or null. */
export function usePdVerdict(measurement, profile) {
  const prescriptions = useSelector(selectPrescriptions);
  const today = useToday();
  const prescription = useMemo(
    () => currentPrescription(prescriptions, {profileId: profile.id, kind: 'glasses'}, today),
    [prescriptions, profile.id, today],
  );
  return pdVerdict({measurement, prescription, profile, today});
}
