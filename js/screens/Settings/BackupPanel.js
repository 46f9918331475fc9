import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {BackupProgress} from '../../components/record/BackupProgress';
import {useBackup} from '../../components/record/useBackup';
import {Notice} from '../../components/ui/Notice';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {dismissBackupOutcome} from '../../state';

export function BackupPanel() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {running, percent, message, save, restore} = useBackup();
  // A message that was shown here is not shown again on Home.
  useFocusEffect(useCallback(() => () => dispatch(dismissBackupOutcome()), [dispatch]));

  return (
    <Panel quiet title={t('backup.title')} testID="backup.panel">
      <Txt testID="backup.noCloud">{t('backup.noCloud')}</Txt>
      <Txt variant="small" color="secondary">
        {t('backup.keepPrivate')}
      </Txt>
      {percent === null ? null : <BackupProgress running={running} percent={percent} testID="backup" />}
      {message ? <Notice {...message} testID="backup.message" /> : null}
      <PillButton
        kind="secondary"
        icon="tray-arrow-up"
        label={t('backup.export')}
        busy={running === 'export'}
        disabled={Boolean(running)}
        onPress={save}
        testID="backup.export"
      />
      <PillButton
        kind="secondary"
        icon="backup-restore"
        label={t('backup.restore')}
        busy={running === 'restore'}
        disabled={Boolean(running)}
        onPress={restore}
        testID="backup.restore"
      />
    </Panel>
  );
}
