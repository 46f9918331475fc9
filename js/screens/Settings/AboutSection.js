import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {SUPPORT_EMAIL} from '../../BuildSettings';
import {LegalLinks} from '../../components/legal/LegalLinks';
import {IconLine} from '../../components/ui/IconLine';
import {Row} from '../../components/ui/Row';
import {Section} from '../../components/ui/Section';
import {Sheet} from '../../components/ui/Sheet';
import {showToast} from '../../components/ui/Toasts';
import {Txt} from '../../components/ui/Txt';

const PRIVACY = {
  local: 'shield-lock-outline',
  face: 'face-recognition',
  crashes: 'bug-outline',
  detector: 'chart-line',
};

export function AboutSection() {
  const {t} = useTranslation();
  const [privacyOpen, setPrivacyOpen] = useState(false);
  const writeToSupport = () =>
    Linking.openURL(`mailto:${SUPPORT_EMAIL}?subject=${encodeURIComponent(t('common.appName'))}`).catch(() =>
      showToast(t('settings.noMailApp', {address: SUPPORT_EMAIL})),
    );
  return (
    <Section title={t('settings.about')}>
      <Row
        icon="shield-lock-outline"
        label={t('settings.privacyTitle')}
        onPress={() => setPrivacyOpen(true)}
        testID="settings.privacy"
      />
      <Row
        icon="email-outline"
        label={t('settings.support')}
        detail={SUPPORT_EMAIL}
        onPress={writeToSupport}
        testID="settings.support"
      />
      <Txt variant="small" color="secondary" testID="settings.disclaimer">
        {t('common.disclaimer')}
      </Txt>
      <LegalLinks testID="settings" />
      <Sheet
        visible={privacyOpen}
        title={t('settings.privacyTitle')}
        onClose={() => setPrivacyOpen(false)}
        testID="privacy">
        {Object.entries(PRIVACY).map(([name, icon]) => (
          <IconLine key={name} icon={icon} text={t(`settings.privacy.${name}`)} />
        ))}
      </Sheet>
    </Section>
  );
}
