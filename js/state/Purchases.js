import {isCheckDue, NO_ENTITLEMENT} from '../domain/billing/Entitlement';
import {Billing} from '../platform/Billing';
import {entitlementChanged, selectEntitlement} from './index';

const adopt = (ask) => async (dispatch) => dispatch(entitlementChanged(await ask())).payload;

/** An unreadable cache keeps nobody from their records: the store is asked again instead. */
export const loadEntitlement = () => adopt(() => Billing.getEntitlement().catch(() => NO_ENTITLEMENT));

export const purchase = (productId) => adopt(() => Billing.purchase(productId));

export const restorePurchases = () => adopt(Billing.restore);

/** Asks the store when the cached answer is old or has run out. A store that cannot be reached changes nothing. */
export const recheckEntitlement = () => async (dispatch, getState) => {
  if (isCheckDue(selectEntitlement(getState()), Date.now())) {
    await dispatch(restorePurchases()).catch(() => {});
  }
};
