import {useNavigation, useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PillButton} from '../ui/PillButton';

const BUTTONS = {
  measure: {route: 'measure', icon: 'camera-outline', label: 'report.measure'},
  precise: {route: 'calibration', icon: 'target', label: 'calibration.title'},
  measureAgain: {route: 'calibration', icon: 'target', label: 'order.measurePrecisely'},
  typedPd: {route: 'typedPd', icon: 'keyboard-outline', label: 'order.typePd'},
};

/** Follows a verdict's `advice` to a better PD for one person, and then comes back to this screen. */
export function AdviceButton({advice, profileId, ...props}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {name} = useRoute();
  const {route, icon, label} = BUTTONS[advice];
  const follow = () => navigation.navigate(route, {profileId, returnTo: name});
  return <PillButton icon={icon} label={t(label)} onPress={follow} {...props} />;
}
