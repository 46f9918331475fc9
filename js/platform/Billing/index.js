import pLimit from 'p-limit';
import {NO_ENTITLEMENT} from '../../domain/billing/Entitlement';
import {keyValue} from '../Storage';
import {buy, chargesNothing, listProducts, readPurchases} from './LocalStore';

const CACHE_KEY = 'billing/entitlement';

const inTurn = pLimit(1);

/** Asks the store and caches its answer. Calls run in turn, so a slow check cannot undo a later purchase. */
function askStore(ask) {
  return inTurn(async () => {
    const entitlement = {...(await ask()), checkedAt: new Date().toISOString()};
    await keyValue.setItem(CACHE_KEY, JSON.stringify(entitlement));
    return entitlement;
  });
}

/** `purchase` and `restore` reject with code 'cancelled' or 'unavailable', and then leave the cache as it was. */
export const Billing = {
  chargesNothing,
  getProducts: listProducts,
  purchase: (productId) => askStore(() => buy(productId)),
  restore: () => askStore(readPurchases),
  getEntitlement: async () => JSON.parse(await keyValue.getItem(CACHE_KEY)) ?? NO_ENTITLEMENT,
};
