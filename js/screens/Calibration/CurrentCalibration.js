import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {ConfirmDialog} from '../../components/ui/ConfirmDialog';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {showSaveError} from '../../components/ui/Toasts';
import {needsRedoing} from '../../domain/optics/ScaleMethods';
import {useFormat} from '../../i18n';
import {setCalibration} from '../../state';

export function CurrentCalibration({profile: {id, calibration}}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const [asking, setAsking] = useState(false);
  const isOutdated = needsRedoing(calibration);
  const remove = () => {
    setAsking(false);
    dispatch(setCalibration(id, null)).catch(showSaveError);
  };
  return (
    <Notice
      tone={isOutdated ? 'warning' : 'success'}
      text={t(`pd.method.${isOutdated ? 'redo' : calibration.method}`, {iris: format.mm(calibration.irisMm)})}
      testID="calibration.current">
      <PillButton
        kind="link"
        label={t('calibration.remove')}
        onPress={() => setAsking(true)}
        testID="calibration.remove"
      />
      <ConfirmDialog
        visible={asking}
        title={t('calibration.remove')}
        text={t('calibration.removeText')}
        onConfirm={remove}
        onCancel={() => setAsking(false)}
      />
    </Notice>
  );
}
