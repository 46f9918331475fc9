import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {PRIVACY_POLICY_URL, TERMS_URL} from '../../BuildSettings';
import {ButtonRow} from '../ui/ButtonRow';
import {PillButton} from '../ui/PillButton';
import {showToast} from '../ui/Toasts';

const LINKS = [
  {name: 'privacyPolicy', label: 'legal.privacyPolicy', address: PRIVACY_POLICY_URL},
  {name: 'termsOfUse', label: 'legal.termsOfUse', address: TERMS_URL},
].filter(({address}) => address);

/** The publisher's privacy policy and terms, as far as this build has them. */
export function LegalLinks({testID}) {
  const {t} = useTranslation();
  const open = (address) => Linking.openURL(address).catch(() => showToast(t('legal.noBrowser', {address})));
  return LINKS.length > 0 ? (
    <ButtonRow>
      {LINKS.map(({name, label, address}) => (
        <PillButton
          key={name}
          kind="link"
          role="link"
          label={t(label)}
          onPress={() => open(address)}
          testID={`${testID}.${name}`}
        />
      ))}
    </ButtonRow>
  ) : null;
}
