import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {showSaveError} from '../../components/ui/Toasts';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {saveOrderChoices} from '../../state';

/** `save(heights)` keeps them with the order's prescription and goes back. Until then, `dialog` guards unsaved work. */
export function useSaveHeights(order, hasUnsavedWork) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [saving, setSaving] = useState(false);
  const {dialog, allowLeaving} = useLeaveGuard(hasUnsavedWork);

  const save = async (fittingHeights) => {
    setSaving(true);
    try {
      await dispatch(saveOrderChoices(order.lenses.id, {fittingHeights}));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showSaveError(error);
      setSaving(false);
    }
  };
  return {save, saving, dialog};
}
