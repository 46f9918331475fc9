import {disk, resetDisk} from '../../../test/fakeDisk';
import {makeMeasurement} from '../../../test/records';
import {find, press, renderApp} from '../../../test/renderApp';
import {seedPhone} from '../../../test/seedPhone';
import {reportError} from '../../platform/CrashReports';

jest.mock('../../platform/CrashReports');
jest.mock('../../screens/History/HistoryScreen', () => ({
  HistoryScreen() {
    throw new TypeError('A screen broke');
  },
}));

beforeEach(() => {
  resetDisk();
  seedPhone({measurements: [makeMeasurement()]});
});

test('a failed load writes nothing, and Retry opens the records', async () => {
  const writes = [];
  disk.intercept = (call) => {
    writes.push(...(call.writes ? [call.name] : []));
    throw new Error('Input/output error');
  };
  await renderApp({onboarded: false});
  expect(await find('startup.title')).toHaveTextContent('Your records could not be opened');
  expect(writes).toEqual([]);

  disk.intercept = null;
  await press('startup.retry');
  expect(await find('home.farPd')).toHaveTextContent('≈ 63 mm');
});

test('a crashed screen is reported, and there is a way back', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp();
  await press('home.history');
  await press('crash.retry');
  expect(await find('home.farPd')).toHaveTextContent('≈ 63 mm');
  expect(reportError).toHaveBeenCalledWith(expect.any(TypeError));
  logged.mockRestore();
});
