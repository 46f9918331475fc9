import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Notice} from '../../components/ui/Notice';
import {Row} from '../../components/ui/Row';
import {Section} from '../../components/ui/Section';
import {Txt} from '../../components/ui/Txt';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {useFormat} from '../../i18n';
import {selectEntitlement} from '../../state';
import {useBilling} from '../../hooks/useBilling';

export function PlanSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const {source, expiresAt} = useSelector(selectEntitlement);
  const {isPremium, openPaywall} = usePremiumGate();
  const {waiting, problem, restore} = useBilling();
  return (
    <Section title={t('settings.planTitle')}>
      <Txt variant="small" color="secondary" testID="settings.plan">
        {t(`settings.plan.${source}`, {date: expiresAt ? format.date(expiresAt) : ''})}
      </Txt>
      {isPremium ? null : (
        <Row icon="star-outline" label={t('settings.getPremium')} onPress={openPaywall} testID="settings.premium" />
      )}
      {source === 'subscription' ? (
        <Row
          icon="star-outline"
          label={t('settings.getLifetime')}
          onPress={() => navigation.navigate('paywall', {upgrade: true})}
          testID="settings.lifetime"
        />
      ) : null}
      <Row
        icon="restore"
        label={t('settings.restore')}
        busy={Boolean(waiting)}
        onPress={restore}
        testID="settings.restore"
      />
      {problem ? <Notice tone="danger" text={problem} testID="settings.restore.problem" /> : null}
    </Section>
  );
}
