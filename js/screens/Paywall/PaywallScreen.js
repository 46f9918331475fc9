import {useEffect} from 'react';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {Paywall} from './Paywall';

/** The Paywall over another screen, which it returns to on success. */
export function PaywallScreen({navigation}) {
  const {isPremium} = usePremiumGate();
  useEffect(() => {
    if (isPremium) {
      navigation.goBack();
    }
  }, [isPremium, navigation]);
  return <Paywall />;
}
