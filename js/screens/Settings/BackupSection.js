import {useTranslation} from 'react-i18next';
import {BackupStatus} from '../../components/record/BackupStatus';
import {useBackup} from '../../components/record/useBackup';
import {Row} from '../../components/ui/Row';
import {Section} from '../../components/ui/Section';
import {Txt} from '../../components/ui/Txt';
import {EraseDamaged} from './EraseDamaged';

export function BackupSection() {
  const {t} = useTranslation();
  const {running, percent, message, save, restore} = useBackup();

  return (
    <Section title={t('backup.title')} testID="backup.panel">
      <Txt variant="small" color="secondary" testID="backup.noCloud">
        {t('backup.noCloud')}
      </Txt>
      <BackupStatus running={running} percent={percent} message={message} testID="backup" />
      <Row
        icon="tray-arrow-up"
        label={t('backup.export')}
        detail={t('backup.keepPrivate')}
        busy={running === 'export'}
        disabled={Boolean(running)}
        onPress={save}
        testID="backup.export"
      />
      <Row
        icon="backup-restore"
        label={t('backup.restore')}
        busy={running === 'restore'}
        disabled={Boolean(running)}
        onPress={restore}
        testID="backup.restore"
      />
      <EraseDamaged />
    </Section>
  );
}
