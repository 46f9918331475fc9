import {useState} from 'react';
import {usePremiumGate} from '../../hooks/usePremiumGate';
import {Paywall} from './Paywall';

/** Shows the Paywall in place of a screen until Premium is granted. A lapse never closes work that is open. */
export function PremiumOnly({children}) {
  const {isPremium} = usePremiumGate();
  const [admitted, setAdmitted] = useState(isPremium);
  if (isPremium && !admitted) {
    setAdmitted(true);
  }
  return admitted ? children : <Paywall />;
}
