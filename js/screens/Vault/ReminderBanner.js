import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Notice} from '../../components/ui/Notice';
import {PillButton} from '../../components/ui/PillButton';
import {showSaveError} from '../../components/ui/Toasts';
import {
  canNotify,
  openNotificationSettings,
  requestNotificationPermission,
  useNotificationPermission,
} from '../../platform/Notifications';
import {selectSettings, updateSettings} from '../../state';

/** Says so whenever reminders cannot be shown, with the way to allow them. */
export function ReminderBanner() {
  const {t} = useTranslation();
  const permission = useNotificationPermission();
  const dispatch = useDispatch();
  const {remindersOn} = useSelector(selectSettings);
  if (!canNotify) {
    return <Notice icon="cellphone" text={t('settings.remindersNeedPhone')} testID="vault.banner" />;
  }
  if (!remindersOn) {
    return (
      <Notice tone="warning" icon="bell-off-outline" text={t('vault.remindersOff')} testID="vault.banner">
        <PillButton
          kind="secondary"
          label={t('vault.turnOn')}
          onPress={() => dispatch(updateSettings({remindersOn: true})).catch(showSaveError)}
          testID="vault.turnOn"
        />
      </Notice>
    );
  }
  if (permission === null || permission === 'granted') {
    return null;
  }
  const canAsk = permission === 'undecided';
  return (
    <Notice tone="warning" icon="bell-off-outline" text={t('vault.notAllowed')} testID="vault.banner">
      <PillButton
        kind="secondary"
        label={canAsk ? t('onboarding.allow') : t('common.openSettings')}
        onPress={() => (canAsk ? requestNotificationPermission() : openNotificationSettings())}
        testID="vault.allow"
      />
    </Notice>
  );
}
