import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {unmarkWrong} from '../../state';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';
import {showSaveError} from '../ui/Toasts';

/** Says that a saved PD was marked wrong, and takes the mark off. Nothing shows for any other. */
export function MarkedWrongNotice({measurement: {id, markedWrong}}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const unmark = () => dispatch(unmarkWrong([id])).catch(showSaveError);
  return markedWrong ? (
    <Notice tone="warning" text={t('order.wrong.marked')} testID="measurement.markedWrong">
      <PillButton kind="link" label={t('history.undo')} onPress={unmark} testID="measurement.markedWrong.undo" />
    </Notice>
  ) : null;
}
