import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {fromForm} from '../../domain/prescription/Form';
import {pdToAdd} from '../../domain/prescription/Pasted';
import {renewalCandidates} from '../../domain/prescription/Renewal';
import {useToday} from '../../hooks/useToday';
import {requestNotificationPermission, useNotificationPermission} from '../../platform/Notifications';
import {
  newId,
  savePrescription,
  saveTypedPd,
  selectMeasurements,
  selectPrescriptions,
  selectSettings,
} from '../../state';

/**
 * `save(values)` stores the form, and its pasted PD if there is one to keep. `base` is the record being edited.
 * It resolves with `{renewed}`, which is `RenewalSheet`'s question or null, or with nothing after an `error`.
 */
export function useSave(base, photos) {
  const dispatch = useDispatch();
  const today = useToday();
  const prescriptions = useSelector(selectPrescriptions);
  const measurements = useSelector(selectMeasurements);
  const {remindersOn} = useSelector(selectSettings);
  const permission = useNotificationPermission();
  // The same ids for every try, so that a second one adds nothing twice.
  const [ids] = useState(() => ({prescription: base?.id ?? newId(), pd: newId()}));
  const [error, setError] = useState(null);

  const save = async (values) => {
    const {fields, photos: files} = fromForm(values, base);
    setError(null);
    try {
      await photos.during(dispatch(savePrescription({id: ids.prescription, ...fields}, files, base)));
      const pd = pdToAdd(values, measurements);
      if (pd) {
        await dispatch(saveTypedPd({id: ids.pd, ...pd}));
      }
    } catch (failure) {
      setError(failure);
      return null;
    }
    // Android cannot tell a skipped prompt from a refused one, so there it is the first prescription that asks.
    if (remindersOn && (permission === 'undecided' || (permission === 'denied' && prescriptions.length === 0))) {
      requestNotificationPermission();
    }
    const candidates = base ? [] : renewalCandidates(fields, prescriptions, today);
    return {renewed: candidates.length > 0 ? {id: ids.prescription, candidates} : null};
  };
  return {save, error};
}
