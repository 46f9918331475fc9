import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../ui/PillButton';

const BUTTONS = {
  calibration: {icon: 'target', label: 'calibration.title'},
  measure: {icon: 'camera-outline', label: 'report.measure'},
  typedPd: {icon: 'keyboard-outline', label: 'order.typePd'},
};

/** Leads to a better PD for one person, and then back to this screen. `remedy` is a verdict's, and names a route. */
export function RemedyButton({remedy, profileId, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useRoute();
  const {icon, label} = BUTTONS[remedy];
  const params = remedy === 'measure' ? {profileId, returnTo: name} : {profileId};
  return <PillButton icon={icon} label={t(label)} onPress={() => navigation.navigate(remedy, params)} {...props} />;
}
