import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../components/ui/Toasts';
import {purchase, restorePurchases} from '../state/Purchases';

/** Buying and restoring, with which of them is `waiting` for the store and the `problem` to show, if any. */
export function useBilling() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [waiting, setWaiting] = useState(null);
  const [problem, setProblem] = useState(null);

  const call = async (name, thunk) => {
    setWaiting(name);
    setProblem(null);
    try {
      const {premium} = await dispatch(thunk);
      if (premium) {
        showToast(t('paywall.active'));
      } else {
        setProblem(t('paywall.nothingToRestore'));
      }
    } catch (error) {
      setProblem(error.code === 'cancelled' ? null : t('paywall.unavailable'));
    }
    setWaiting(null);
  };
  return {
    waiting,
    problem,
    buy: (productId) => call('buy', purchase(productId)),
    restore: () => call('restore', restorePurchases()),
  };
}
