import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {usePersonRecords} from '../../components/order/usePersonRecords';
import {nextStep} from '../../domain/order/NextStep';
import {buildOrder} from '../../domain/order/Order';
import {expiryWarnings} from '../../domain/prescription/ExpiryWarnings';
import {hasChange} from '../../domain/trends/Series';
import {selectActiveProfile, selectPrescriptions} from '../../state';

/** Where the active person stands today. `reason` is the verdict on their PD, when the next `step` comes from it. */
export function useOverview() {
  const profile = useSelector(selectActiveProfile);
  const everyones = useSelector(selectPrescriptions);
  const {pd, measurements, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  const [prescription = null] = prescriptions;
  const glasses = prescriptions.find(({kind}) => kind === 'glasses');
  const {verdict} = buildOrder({profile, pd, prescription: glasses, readingDistanceMm, today});
  const step = nextStep({pd, prescription, verdict, today});
  const expiries = useMemo(() => expiryWarnings(everyones, profile.id, today), [everyones, profile.id, today]);
  const hasChanged = useMemo(
    () => hasChange({measurements, prescriptions}, profile, today),
    [measurements, prescriptions, profile, today],
  );
  // A PD in doubt is named even when the next step, such as ordering contact lenses, does not need it.
  const isReason = verdict && !pd?.sample && (verdict.advice === step || verdict.advice === 'measureAgain');
  return {profile, pd, prescription, expiries, step, hasChanged, reason: isReason ? verdict : null};
}
