import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {selectEntitlement} from '../state';

/** The one Premium gate. `gated(action)` gives a handler that runs the action, or opens the Paywall in its place. */
export function usePremiumGate() {
  const navigation = useNavigation();
  const isPremium = useSelector((state) => selectEntitlement(state).premium);
  const openPaywall = () => navigation.navigate('paywall');
  return {isPremium, openPaywall, gated: (action) => (isPremium ? action : openPaywall)};
}
