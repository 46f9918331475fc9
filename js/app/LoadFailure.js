import {useTranslation} from 'react-i18next';
import {Notice} from '../components/ui/Notice';
import {PillButton} from '../components/ui/PillButton';
import {shownCounts} from '../domain/wording/DescribeBackup';
import {useFormat} from '../i18n';
import {FailurePage} from './FailurePage';

/** Why the records did not open. For damage it says what can be read and what cannot, and offers to go on. */
export function LoadFailure({error, onRetry, onContinue, onRestore}) {
  const {t} = useTranslation();
  const format = useFormat();
  const page = {actionLabel: t('common.retry'), onAction: onRetry, testID: 'startup'};
  if (error.code !== 'unreadable') {
    const text = error.code === 'newer' ? t('startup.newer') : t('app.loadFailed');
    return <FailurePage {...page} title={t('app.loadFailedTitle')} text={text} />;
  }
  const lost = error.parts.map((part) => t(`startup.damaged.${part}`)).join('\n');
  return (
    <FailurePage
      {...page}
      title={t('startup.damagedTitle')}
      text={t('startup.readable', shownCounts(error.counts, format))}>
      <Notice tone="warning" text={lost} testID="startup.damaged" />
      <PillButton label={t('startup.continue')} onPress={onContinue} testID="startup.continue" />
      <PillButton kind="secondary" label={t('backup.restore')} onPress={onRestore} testID="startup.restore" />
    </FailurePage>
  );
}
