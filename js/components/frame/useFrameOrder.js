import {buildOrder} from '../../domain/order/Order';
import {useProfile} from '../../hooks/useProfile';
import {chosenOf} from '../order/Picker';
import {usePersonRecords} from '../order/usePersonRecords';

/** The order for the person and the glasses prescription that a route names. It may have no PD, or no prescription. */
export function useFrameOrder({profileId, prescriptionId} = {}) {
  const profile = useProfile(profileId);
  const {pd, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  const glasses = prescriptions.filter(({kind}) => kind === 'glasses');
  const prescription = chosenOf(glasses, prescriptionId, glasses[0]);
  return buildOrder({profile, pd, prescription, readingDistanceMm, today});
}
