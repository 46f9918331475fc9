import {useTranslation} from 'react-i18next';
import {daysUntilExpiry, expiryStatus} from '../../domain/prescription/Expiry';
import {useToday} from '../../hooks/useToday';
import {Badge} from '../ui/Badge';

const LOOKS = {
  valid: {tone: 'success', icon: 'check-circle-outline'},
  expiring: {tone: 'warning', icon: 'clock-alert-outline'},
  expired: {tone: 'danger', icon: 'close-circle-outline'},
};

/** A prescription's status, and unless it is `brief` the days that it has left. */
export function ExpiryBadge({expiryDate, replaced, brief, style, testID = 'expiry.badge'}) {
  const {t} = useTranslation();
  const today = useToday();
  if (replaced) {
    return <Badge label={t('prescription.status.replaced')} icon="history" style={style} testID={testID} />;
  }
  const days = daysUntilExpiry(expiryDate, today);
  const status = expiryStatus(expiryDate, today);
  const word = t(`prescription.status.${status}`);
  const left = days === 0 ? t('prescription.lastDay') : t('prescription.daysLeft', {count: days});
  return (
    <Badge label={brief || days < 0 ? word : `${word} · ${left}`} {...LOOKS[status]} style={style} testID={testID} />
  );
}
