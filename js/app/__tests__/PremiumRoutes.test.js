import {screen} from '@testing-library/react-native';
import {resetDisk} from '../../../test/fakeDisk';
import {makePrescription, makeTypedPd} from '../../../test/records';
import {find, press, renderApp} from '../../../test/renderApp';
import {seedPhone} from '../../../test/seedPhone';
import {Billing} from '../../platform/Billing';

beforeEach(resetDisk);

test.each([
  ['home.vault', 'vault.row'],
  ['home.report', 'report.prescription'],
  ['home.order', 'order.farPd'],
  ['home.trends', 'trends.profile'],
  ['home.expiry', 'prescription.edit'],
  ['home.next', 'editor.save'],
])('a free user who taps %s meets the Paywall, and sees %s only after buying', async (control, content) => {
  seedPhone({
    measurements: [makeTypedPd(), makeTypedPd({measuredOn: '2025-03-14'})],
    prescriptions: [makePrescription({issueDate: '2019-01-01', expiryDate: '2021-01-01'})],
  });
  await renderApp();
  await press(control);
  await find('paywall.buy');
  expect(screen.queryAllByTestId(content)).toHaveLength(0);

  await press('paywall.buy');
  expect(await find(content)).toBeOnTheScreen();
});

test('a subscriber reaches Lifetime from Settings', async () => {
  await Billing.purchase('monthly');
  await renderApp();
  await press('home.settings');
  await press('settings.lifetime');
  expect(await find('paywall.lifetime')).toBeChecked();
  expect(screen.queryAllByTestId('paywall.monthly')).toHaveLength(0);

  await press('paywall.buy');
  expect(await find('settings.plan')).toHaveTextContent('Premium for life');
  expect(screen.queryAllByTestId('settings.lifetime')).toHaveLength(0);
});
