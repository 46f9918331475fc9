import {useTranslation} from 'react-i18next';
import {BackupStatus} from '../../components/record/BackupStatus';
import {useBackup} from '../../components/record/useBackup';
import {Panel} from '../../components/ui/Panel';
import {PillButton} from '../../components/ui/PillButton';
import {Txt} from '../../components/ui/Txt';
import {EraseDamaged} from './EraseDamaged';

export function BackupPanel() {
  const {t} = useTranslation();
  const {running, percent, message, save, restore} = useBackup();

  return (
    <Panel quiet title={t('backup.title')} testID="backup.panel">
      <Txt testID="backup.noCloud">{t('backup.noCloud')}</Txt>
      <Txt variant="small" color="secondary">
        {t('backup.keepPrivate')}
      </Txt>
      <BackupStatus running={running} percent={percent} message={message} testID="backup" />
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
      <EraseDamaged />
    </Panel>
  );
}
