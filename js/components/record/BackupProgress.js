import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFormat} from '../../i18n';
import {cancelBackupJob} from '../../state';
import {Notice} from '../ui/Notice';
import {PillButton} from '../ui/PillButton';

/** How far the `running` backup or restore has come, with a way to stop it. */
export function BackupProgress({running, percent, testID}) {
  const {t} = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  return (
    <Notice
      icon="progress-clock"
      text={t(`backup.running.${running}`, {percent: format.number(percent, 0)})}
      testID={`${testID}.progress`}>
      <PillButton
        kind="link"
        label={t('common.cancel')}
        onPress={() => dispatch(cancelBackupJob())}
        testID={`${testID}.cancel`}
      />
    </Notice>
  );
}
