import {screen, waitFor} from '@testing-library/react-native';
import {describePhones} from '../describePhones';
import {resetDisk} from '../fakeDisk';
import {makeMeasurement} from '../records';
import {find, press, renderApp, type} from '../renderApp';
import {seedPhone} from '../seedPhone';

beforeEach(resetDisk);

describePhones('records', () => {
  test('acceptance 6: Vault opens the Paywall for a free user, and the Vault after a purchase', async () => {
    await renderApp();
    await press('home.vault');
    expect(await find('paywall.lifetime')).toBeVisible();
    expect(screen.queryByTestId('vault.add')).toBeNull();

    await press('paywall.buy');
    expect(await find('vault.add')).toBeVisible();
    expect(screen.queryByTestId('paywall')).toBeNull();
  });

  test('acceptance 10: searching "VR" shows only the measurement whose note contains it', async () => {
    seedPhone({
      measurements: ['Reading glasses', 'For the VR headset', 'Sunglasses'].map((note) => makeMeasurement({note})),
    });
    await renderApp();
    await press('home.history');
    expect(await screen.findAllByTestId('history.row')).toHaveLength(3);

    await type('history.search', 'VR');
    await waitFor(() => expect(screen.getAllByTestId('history.row')).toHaveLength(1));
    expect(screen.getByTestId('history.row')).toHaveTextContent(/For the VR headset/);
  });
});
