import {useMemo} from 'react';
import {currentPd, weighedPd} from '../../domain/optics/CurrentPd';
import {buildOrder} from '../../domain/order/Order';
import {usePersonRecords} from './usePersonRecords';

/**
 * The verdict on a person's PD for their current glasses, as it will be once this unsaved `draft` has joined their
 * records; or null. Its `kept` is the record that stays their PD, when the draft is the rougher.
 */
export function usePdVerdict(draft, profile) {
  const {measurements, prescriptions, readingDistanceMm, today} = usePersonRecords(profile);
  return useMemo(() => {
    if (!draft) {
      return null;
    }
    const pd = draft.sample
      ? weighedPd(draft, [], profile, today)
      : currentPd([draft, ...measurements], profile, today);
    const prescription = prescriptions.find(({kind}) => kind === 'glasses');
    const {verdict} = buildOrder({profile, pd, prescription, readingDistanceMm, today});
    // What a prescription lacks is for the order sheet to say.
    const aboutPd = verdict?.kind === 'missing' ? null : verdict;
    const kept = pd.record === draft || pd.rival ? null : pd.record;
    return aboutPd || kept ? {advice: null, ...aboutPd, kept} : null;
  }, [draft, measurements, prescriptions, profile, readingDistanceMm, today]);
}
