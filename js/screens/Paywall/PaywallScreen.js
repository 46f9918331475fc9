import {useEffect} from 'react';
import {useSelector} from 'react-redux';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {selectEntitlement} from '../../state';
import {Paywall} from './Paywall';

/** The Paywall over another screen, which it returns to on success. With `upgrade`, only Lifetime is success. */
export function PaywallScreen({navigation, route}) {
  const upgrade = Boolean(route.params?.upgrade);
  const {isPremium} = usePremiumGate();
  const {source} = useSelector(selectEntitlement);
  const isBought = upgrade ? source === 'lifetime' : isPremium;
  useEffect(() => {
    if (isBought) {
      navigation.goBack();
    }
  }, [isBought, navigation]);
  return <Paywall upgrade={upgrade} />;
}
