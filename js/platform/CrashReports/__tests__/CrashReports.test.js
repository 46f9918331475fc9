import fc from 'fast-check';
import {describePhones} from '../../../../test/describePhones';
import {createReporter} from '../Reporter';

const DSN = 'https://key@sentry.invalid/1';
const PRIVATE = /Maria|dyslexia|62\.8|face\.jpg|base64|example\.com/;

let sent;
let answer;
let uncaught;
const appHandler = jest.fn();

const loadSdk = jest.fn(async () => require('@sentry/react-native'));
const accepted = async () => ({status: 200, headers: new Map()});

/** Lets the SDK's promises and timers run. */
async function settle() {
  for (let round = 0; round < 5; round++) {
    await new Promise(setImmediate);
    jest.advanceTimersByTime(1000);
  }
}

const events = () => sent.map((body) => JSON.parse(body.split('\n')[2]));

async function switchedOn() {
  const reporter = createReporter(DSN, loadSdk);
  await reporter.setCrashReporting(true);
  return reporter;
}

beforeAll(() => {
  // React Native's promises run on setImmediate under Jest.
  // The clock keeps to whole seconds, because a timestamp such as 1799243762.831 holds the private 62.8.
  jest.useFakeTimers({now: new Date('2027-01-01T00:00:00Z'), doNotFake: ['setImmediate', 'nextTick']});
  // The real SDK runs down to its last step, where this transport keeps each request in place of the network.
  global.fetch = (url, {body}) => {
    sent.push(body);
    return answer();
  };
  global.ErrorUtils = {getGlobalHandler: () => appHandler, setGlobalHandler: (handler) => (uncaught = handler)};
});

beforeEach(() => {
  jest.clearAllMocks();
  sent = [];
  answer = accepted;
});

describePhones('crash reports', (os) => {
  test('an error is sent as its type, code and stack, and nothing else', async () => {
    const {reportError} = await switchedOn();
    reportError(Object.assign(new TypeError('Cannot save'), {code: 'diskFull'}));
    await settle();

    const [event, ...others] = events();
    expect(others).toEqual([]);
    expect(Object.keys(event).sort().join(' ')).toBe(
      'environment event_id exception level platform release sdk tags timestamp',
    );
    expect(event).toMatchObject({tags: {os}, sdk: {settings: {infer_ip: 'never'}}});
    const [exception] = event.exception.values;
    expect(exception).toMatchObject({type: 'TypeError', value: 'diskFull'});
    expect(exception.stacktrace.frames).toContainEqual(
      expect.objectContaining({filename: 'app:///CrashReports.test.js', lineno: expect.any(Number)}),
    );
  });

  test('switching off stops an error that was already on its way, and switching on resumes', async () => {
    const {setCrashReporting, reportError} = await switchedOn();
    reportError(new Error('first'));
    setCrashReporting(false);
    reportError(new Error('second'));
    uncaught(new Error('third'), true);
    await settle();
    expect(sent).toEqual([]);
    expect(appHandler).toHaveBeenCalledTimes(1);

    setCrashReporting(true);
    reportError(new RangeError('fourth'));
    await settle();
    expect(events().map((event) => event.exception.values[0].type)).toEqual(['RangeError']);
    expect(loadSdk).toHaveBeenCalledTimes(1);
  });
});

test.each([
  ['a message', () => new Error('Maria has 62.8 mm, dyslexia, data:image/jpeg;base64,AAAA')],
  ['lines that look like frames', () => new Error('Note:\n    at Maria (dyslexia.js:62:8)\nMaria@example.com:1:2')],
  ['a path', () => new Error('Missing\n    at file:///Users/Maria/face.jpg:1:1')],
  ['a cause', () => new Error('Failed', {cause: new Error('Maria')})],
  ['its own fields', () => Object.assign(new Error('Failed'), {name: 'Maria', code: '62.8', note: 'dyslexia'})],
  ['a thrown record', () => ({name: 'Maria', code: 'Maria', farPdMm: 62.8, Maria: true})],
  ['a thrown string', () => 'Maria 62.8'],
])("the user's data in %s stays on the device", async (_, make) => {
  const {reportError} = await switchedOn();
  const sdk = require('@sentry/react-native');
  sdk.setUser({username: 'Maria'});
  sdk.setExtra('note', 'dyslexia');
  sdk.setTag('pd', '62.8');
  sdk.addBreadcrumb({message: 'Maria'});
  reportError(make());
  await settle();

  expect(sent).toHaveLength(1);
  expect(sent[0]).not.toMatch(PRIVATE);
});

test('no line of any message is sent', async () => {
  const {reportError} = await switchedOn();
  const piece = fc.constantFrom(
    'Maria',
    '\n',
    '    at ',
    ' (',
    ')',
    '@',
    '/',
    '.js',
    ':62',
    ':8',
    'Error: ',
    'file://',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, {maxLength: 20, size: 'max'}), async (pieces) => {
      reportError(new Error(pieces.join('')));
      await settle();
      expect(sent.join()).not.toMatch(PRIVATE);
    }),
  );
  expect(sent.length).toBeGreaterThan(50);
});

test('an uncaught error is reported and still reaches the app', async () => {
  await switchedOn();
  const error = new Error('Maria');
  uncaught(error, true);
  await settle();
  expect(events()).toMatchObject([{level: 'fatal', exception: {values: [{mechanism: {handled: false}}]}}]);
  expect(sent[0]).not.toMatch(PRIVATE);
  expect(appHandler).toHaveBeenCalledWith(error, true);
});

test.each([
  ['the switch is off', DSN, false],
  ['the build has no DSN', '', true],
])('the SDK is never loaded when %s', async (_, dsn, on) => {
  const {setCrashReporting, reportError} = createReporter(dsn, loadSdk);
  await setCrashReporting(on);
  await reportError(new Error('Failed'));
  expect(loadSdk).not.toHaveBeenCalled();
});

test('importing the module does not evaluate the SDK', () => {
  const evaluated = jest.fn(() => ({init() {}}));
  jest.isolateModules(() => {
    jest.doMock('../../../BuildSettings', () => ({SENTRY_DSN: DSN}));
    jest.doMock('@sentry/react-native', evaluated);
    const {setCrashReporting} = require('..');
    setCrashReporting(false);
    expect(evaluated).not.toHaveBeenCalled();
    setCrashReporting(true);
    expect(evaluated).toHaveBeenCalledTimes(1);
  });
  jest.dontMock('@sentry/react-native');
});

test.each([
  ['unreachable', () => Promise.reject(new TypeError('Network request failed')), 50],
  ['slow', () => new Promise(() => {}), 30],
])('when Sentry is %s, events are dropped and never retried', async (_, failure, attempts) => {
  const {reportError} = await switchedOn();
  answer = failure;
  for (let i = 0; i < 50; i++) {
    await reportError(new Error(`Failure ${i}`));
    await settle();
  }
  answer = accepted;
  jest.advanceTimersByTime(3600000);
  await settle();
  expect(sent).toHaveLength(attempts);
});

test('an SDK that fails to load leaves the app alone, and is tried again', async () => {
  loadSdk.mockRejectedValueOnce(new Error('Loading chunk failed'));
  const {setCrashReporting, reportError} = await switchedOn();
  await expect(reportError(new Error('Lost'))).resolves.toBeUndefined();
  await setCrashReporting(true);
  reportError(new Error('Kept'));
  await settle();
  expect(sent).toHaveLength(1);
});
