import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePdVerdict} from '../../components/order/usePdVerdict';
import {currentPd} from '../../domain/optics/CurrentPd';
import {nextStep} from '../../domain/order/NextStep';
import {currentPrescription} from '../../domain/prescription/Current';
import {expiriesToShow} from '../../domain/prescription/Expiry';
import {useToday} from '../../hooks/useToday';
import {selectActiveProfile, selectMeasurements, selectPrescriptions} from '../../state';

/** Where the active person stands today. `reason` is the verdict on their PD, when the next `step` comes from it. */
export function useOverview() {
  const today = useToday();
  const profile = useSelector(selectActiveProfile);
  const measurements = useSelector(selectMeasurements);
  const prescriptions = useSelector(selectPrescriptions);
  const pd = useMemo(() => currentPd(measurements, profile, today), [measurements, profile, today]);
  const {prescription, expiries} = useMemo(
    () => ({
      prescription: currentPrescription(prescriptions, {profileId: profile.id}, today),
      expiries: expiriesToShow(prescriptions, profile.id, today),
    }),
    [prescriptions, profile.id, today],
  );
  const verdict = usePdVerdict(pd, profile);
  const step = nextStep({pd, prescription, verdict, profile, today});
  return {profile, pd, prescription, expiries, step, reason: verdict?.remedy === step && !pd.sample ? verdict : null};
}
