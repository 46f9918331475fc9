import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {useFrameOrder} from '../../components/frame/useFrameOrder';
import {showSaveError} from '../../components/ui/Toasts';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {saveOrderChoices} from '../../state';
import {HeightsForm} from './HeightsForm';

/** A prescription's fitting heights, to type in or to go and measure. */
export function FittingHeightScreen({navigation, route}) {
  const dispatch = useDispatch();
  const order = useFrameOrder(route.params);
  const [typed, setTyped] = useState(null);
  const [saving, setSaving] = useState(false);
  const {dialog, allowLeaving} = useLeaveGuard(typed !== null);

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
  return (
    <HeightsForm order={order} typed={typed} onType={setTyped} saving={saving} onSave={save}>
      {dialog}
    </HeightsForm>
  );
}
