import {screen, userEvent, waitFor, within} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {resetDisk} from '../../../../test/fakeDisk';
import {makeMeasurement} from '../../../../test/records';
import {find, press, renderApp, storedState} from '../../../../test/renderApp';
import {seedPhone} from '../../../../test/seedPhone';
import {Billing} from '../../../platform/Billing';
import {changeLocalStore} from '../../../platform/Billing/LocalStore';
import {keyValue} from '../../../platform/Storage';
import {selectMeasurements} from '../../../state';

const daysFromNow = (days) => new Date(Date.now() + days * 24 * 60 * 60 * 1000).toISOString();

async function openPaywall(store) {
  await changeLocalStore(store);
  await renderApp();
  await press('home.unlock');
  await find('paywall.monthly');
}

/** A monthly subscription that was bought 40 days ago, and whose first period ran out since the last check. */
async function launchWithOldSubscription({endsAt, outcome = 'success'}) {
  await changeLocalStore({purchase: {productId: 'monthly', at: daysFromNow(-40), endsAt}, outcome});
  const cached = {premium: true, source: 'subscription', expiresAt: daysFromNow(-10), checkedAt: daysFromNow(-40)};
  await keyValue.setItem('billing/entitlement', JSON.stringify(cached));
  await renderApp();
  return cached;
}

const setFontScale = (fontScale) => Dimensions.set({window: {...Dimensions.get('window'), fontScale}});

beforeEach(() => {
  setFontScale(1);
  resetDisk();
  seedPhone({measurements: [makeMeasurement()]});
});

test('offers three products at the store’s prices', async () => {
  await openPaywall({});
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.getByTestId('paywall')).toHaveTextContent(
    /Monthly.*1\.99.*Yearly.*9\.99.*Lifetime.*24\.99.*family group.*Nothing is charged/,
  );
});

test.each([
  ['monthly', 'Buy · $1.99 a month', /Renews automatically/],
  ['yearly', 'Buy · $9.99 a year', /Renews automatically/],
  ['lifetime', 'Buy · $24.99 once', /Nothing renews/],
])('the footer names the price and the terms of %s', async (product, label, terms) => {
  await openPaywall({});
  await press(`paywall.${product}`);
  const footer = within(within(screen.getByTestId('paywall')).getByTestId('page.footer'));
  expect(footer.getByTestId('paywall.buy')).toHaveAccessibleName(label);
  expect(footer.getByTestId('paywall.terms')).toHaveTextContent(terms);
});

test.each([
  ['monthly', /subscription, paid until/],
  ['lifetime', /for life/],
])('buying %s returns to the screen before, and Settings shows the plan', async (product, plan) => {
  await openPaywall({});
  await press(`paywall.${product}`);
  await press('paywall.buy');
  expect(await find('home.farPd')).toHaveTextContent('62.8 mm');
  await press('home.settings');
  expect(await find('settings.plan')).toHaveTextContent(plan);
});

test('in the largest text the terms leave the footer, and stay on the page', async () => {
  setFontScale(2);
  await openPaywall({});
  const paywall = within(screen.getByTestId('paywall'));
  expect(paywall.getByTestId('paywall.terms')).toHaveTextContent(/Renews automatically/);
  expect(within(paywall.getByTestId('page.footer')).queryByTestId('paywall.terms')).toBeNull();
});

test('a slow store disables Buy and shows a spinner', async () => {
  await openPaywall({delayMs: 1500});
  await userEvent.press(screen.getByTestId('paywall.buy'));
  expect(screen.getByTestId('paywall.buy')).toBeDisabled();
  expect(screen.getByTestId('paywall.buy.spinner', {includeHiddenElements: true})).toBeOnTheScreen();
  expect(await find('home.farPd')).toHaveTextContent('62.8 mm');
});

test('cancelling is no error, and an unreachable store leaves the cache as it was', async () => {
  await openPaywall({outcome: 'cancel'});
  const before = await Billing.getEntitlement();
  await press('paywall.buy');
  expect(screen.queryByTestId('paywall.problem')).toBeNull();

  await changeLocalStore({outcome: 'unreachable'});
  await press('paywall.buy');
  expect(await find('paywall.problem')).toHaveTextContent('Store unavailable, try again');
  expect(await Billing.getEntitlement()).toEqual(before);
  expect(before.premium).toBe(false);
});

test('Restore says when there is nothing, and finds a family member’s purchase', async () => {
  await openPaywall({});
  await press('paywall.restore');
  expect(await find('paywall.problem')).toHaveTextContent(/No purchase/);

  await changeLocalStore({family: true});
  await press('paywall.restore');
  expect(await find('home.farPd')).toHaveTextContent('62.8 mm');
  expect(await Billing.getEntitlement()).toMatchObject({premium: true, source: 'family'});
});

test('a subscription renews', async () => {
  await launchWithOldSubscription({});
  await waitFor(async () => expect((await Billing.getEntitlement()).expiresAt > daysFromNow(0)).toBe(true));
  expect(screen.getByTestId('home.farPd')).toHaveTextContent('62.8 mm');
});

test('a cancelled subscription lapses, and nothing is deleted', async () => {
  await launchWithOldSubscription({endsAt: daysFromNow(-10)});
  await waitFor(() => expect(screen.getByTestId('home.farPd')).toHaveTextContent('≈ 63 mm'));
  expect(selectMeasurements(await storedState())).toMatchObject([{farPdMm: 62.8}]);
});

test('an old cache stays granted while the store cannot be reached', async () => {
  const cached = await launchWithOldSubscription({endsAt: daysFromNow(-10), outcome: 'unreachable'});
  await press('home.vault');
  expect(await find('vault.add')).toBeVisible();
  expect(await Billing.getEntitlement()).toEqual(cached);
});
