import {screen} from '@testing-library/react-native';
import {Billing} from '../../js/platform/Billing';
import {changeLocalStore} from '../../js/platform/Billing/LocalStore';
import {newPhone, shareReport} from '../../js/screens/Report/__tests__/support';
import {describePhones} from '../describePhones';
import {putFile} from '../fakeDisk';
import {drawGrid, makeJpeg} from '../fakeJpeg';
import {makeMeasurement, makePrescription} from '../records';
import {find, press, renderApp} from '../renderApp';
import {photoPath, seedPhone} from '../seedPhone';

const FRONT = {width: 1400, height: 1000, grid: drawGrid(() => 40)};
const BACK = {width: 1000, height: 1400, grid: drawGrid(() => 200)};
const DAY_MS = 86400000;

function seedRecords() {
  const prescription = makePrescription();
  seedPhone({measurements: [makeMeasurement()], prescriptions: [prescription]});
  putFile(photoPath(prescription.frontPhotoUri), makeJpeg(FRONT));
  putFile(photoPath(prescription.backPhotoUri), makeJpeg(BACK));
}

async function expectSharedReport() {
  await press('home.report');
  const {path, type, text, photos} = await shareReport();
  expect(type).toBe('application/pdf');
  expect(path).toMatch(/\/Report for an optician Me \d{4}-\d\d-\d\d\.pdf$/);
  expect(text).toContain('62.8 mm measured by the app 58.8 mm worked out');
  expect(text).toContain('Right (OD) −1.25 −0.50 90° — Left (OS) −1.50');
  expect(photos.slice(1)).toMatchObject([FRONT, BACK]);
}

describePhones('Report', () => {
  beforeEach(newPhone);
  afterEach(() => jest.restoreAllMocks());

  test('acceptance 11: exporting a Report opens the share sheet with a PDF that includes both photos', async () => {
    seedRecords();
    await renderApp({onboarded: false, premium: true});
    await expectSharedReport();
  });

  test('acceptance 12: in airplane mode, with Premium cached, the Vault and Report still work', async () => {
    seedRecords();
    jest.useFakeTimers({now: Date.now() - 10 * DAY_MS, advanceTimers: true});
    await Billing.purchase('yearly');
    jest.useRealTimers();
    await changeLocalStore({outcome: 'unreachable'});
    const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    await renderApp({onboarded: false});

    await press('home.vault');
    expect(await find('vault.row')).toHaveTextContent(/Valid/);
    await press('bar.back');
    await expectSharedReport();
    expect(screen.queryByTestId('paywall.buy')).toBeNull();
    expect(fetch).not.toHaveBeenCalled();
  });
});
