import {useSyncExternalStore} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {daysUntilExpiry, expiryStatus} from '../../domain/prescription/Expiry';
import {Badge} from '../ui/Badge';

const LOOKS = {
  valid: {tone: 'success', icon: 'check-circle-outline'},
  expiring: {tone: 'warning', icon: 'clock-alert-outline'},
  expired: {tone: 'danger', icon: 'close-circle-outline'},
};

// A phone keeps an app open for days, so the count is taken again on every return.
function onReturn(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** A prescription's status, and the days that it has left. */
export function ExpiryBadge({expiryDate, style, testID = 'expiry.badge'}) {
  const {t} = useTranslation();
  const days = useSyncExternalStore(onReturn, () => daysUntilExpiry(expiryDate));
  const status = expiryStatus(expiryDate);
  const word = t(`prescription.status.${status}`);
  const left = days === 0 ? t('prescription.lastDay') : t('prescription.daysLeft', {count: days});
  return <Badge label={days < 0 ? word : `${word} · ${left}`} {...LOOKS[status]} style={style} testID={testID} />;
}
