import moment from 'moment';
import {keyValue} from '../Storage';

// A store that lives on the device and charges nothing. A real store replaces this file; see docs/billing.md.

const ACCOUNT_KEY = 'billing/localStore';
const PRODUCTS = [
  {id: 'monthly', dollars: 1.99, months: 1},
  {id: 'yearly', dollars: 9.99, months: 12},
  {id: 'lifetime', dollars: 24.99},
];
const NEW_ACCOUNT = {purchase: null, family: false, outcome: 'success', delayMs: 0};

export const chargesNothing = true;

const failure = (code) => Object.assign(new Error(`Store: ${code}`), {code});
const readAccount = async () => ({...NEW_ACCOUNT, ...JSON.parse((await keyValue.getItem(ACCOUNT_KEY)) ?? '{}')});

/**
 * Changes the store's side. `outcome` is 'success', 'cancel' or 'unreachable'; `delayMs` slows its answers;
 * `family` says that a family member bought Premium; `purchase` is {productId, at, endsAt?} or null.
 */
export async function changeLocalStore(changes) {
  const account = {...(await readAccount()), ...changes};
  await keyValue.setItem(ACCOUNT_KEY, JSON.stringify(account));
  return account;
}

async function reach() {
  const account = await readAccount();
  if (account.delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, account.delayMs));
  }
  if (account.outcome === 'unreachable') {
    throw failure('unavailable');
  }
  return account;
}

/** The end of the running period. A subscription renews until it is given an end. */
function periodEnd({productId, at, endsAt}) {
  const {months} = PRODUCTS.find(({id}) => id === productId);
  const periods = Math.floor(moment().diff(at, 'months') / months) + 1;
  return moment(endsAt ?? moment(at).add(periods * months, 'months'));
}

function entitlementOf({purchase, family}) {
  if (purchase?.productId === 'lifetime') {
    return {premium: true, source: 'lifetime', expiresAt: null};
  }
  if (purchase && periodEnd(purchase).isAfter()) {
    return {premium: true, source: 'subscription', expiresAt: periodEnd(purchase).toISOString()};
  }
  return {premium: family, source: family ? 'family' : 'none', expiresAt: null};
}

export async function listProducts() {
  const money = new Intl.NumberFormat(undefined, {style: 'currency', currency: 'USD'});
  return PRODUCTS.map(({id, dollars}) => ({id, price: money.format(dollars)}));
}

export async function buy(productId) {
  const {outcome} = await reach();
  if (outcome === 'cancel') {
    throw failure('cancelled');
  }
  if (!PRODUCTS.some(({id}) => id === productId)) {
    throw failure('unavailable');
  }
  return entitlementOf(await changeLocalStore({purchase: {productId, at: new Date().toISOString()}}));
}

export const readPurchases = async () => entitlementOf(await reach());
