import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';

import { recordNavigation, reportError, startCrashReporting } from '../src/services/crashReporting';

const PRIVATE_TEXT = 'Kowalska';
const mockSendEnvelope = jest.fn(async () => ({}));

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

// The real SDK, with a recording transport and without the integration that calls Metro.
jest.mock('@sentry/react-native', () => {
  // Importing and starting the SDK sets intervals that `Sentry.close` does not clear.
  jest.useFakeTimers({ advanceTimers: true });
  const sdk = jest.requireActual('@sentry/react-native');
  const testOptions = {
    enableNative: false,
    enableNativeNagger: false,
    integrations: (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
    transport: () => ({ send: mockSendEnvelope, flush: async () => true }),
  };
  return { ...sdk, init: jest.fn((options) => sdk.init({ ...options, ...testOptions })) };
});

function startWithDsn(sentryDsn) {
  Constants.expoConfig.extra = { sentryDsn };
  startCrashReporting();
}

async function readSentEvents() {
  await Sentry.flush();
  return mockSendEnvelope.mock.calls.flatMap(([[, items]]) => items.map(([, event]) => event));
}

afterEach(() => {
  Sentry.getIsolationScope().clear();
  jest.clearAllMocks();
});

afterAll(() => jest.useRealTimers());

test('does not start without a DSN', () => {
  startWithDsn(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  beforeEach(() => startWithDsn('https://key@sentry.invalid/1'));

  test('sends the type and stack of an error', async () => {
    reportError(new RangeError('Invalid length'));

    const [event] = await readSentEvents();
    const [exception] = event.exception.values;
    expect(exception.type).toBe('RangeError');
    expect(exception.stacktrace.frames.at(-1)).toMatchObject({
      filename: expect.any(String),
      lineno: expect.any(Number),
    });
  });

  test('sends route names as breadcrumbs', async () => {
    recordNavigation('OrderDetail');
    reportError(new Error('Failure'));

    const [event] = await readSentEvents();
    expect(event.breadcrumbs).toMatchObject([
      { category: 'navigation', data: { to: 'OrderDetail' } },
    ]);
  });

  test('removes the URL, with its search text and token, from a request breadcrumb', async () => {
    const url = `https://api.invalid/customers?q=${PRIVATE_TEXT}&token=secret`;
    Sentry.addBreadcrumb({ category: 'xhr', data: { method: 'GET', status_code: 500, url } });
    reportError(new Error('Failure'));

    const [event] = await readSentEvents();
    expect(event.breadcrumbs[0].data).toEqual({ method: 'GET', status_code: 500 });
  });

  test('omits the messages of an error and of its cause', async () => {
    reportError(new Error(PRIVATE_TEXT, { cause: new Error(PRIVATE_TEXT) }));

    const [event] = await readSentEvents();
    expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
  });

  test.each([
    ['the user', () => Sentry.setUser({ email: PRIVATE_TEXT })],
    ['tags', () => Sentry.setTag('customer', PRIVATE_TEXT)],
    ['extra data', () => Sentry.setExtra('accessToken', PRIVATE_TEXT)],
    ['the name of the phone', () => Sentry.setContext('device', { name: PRIVATE_TEXT })],
    ['an unknown context', () => Sentry.setContext('order', { fault: PRIVATE_TEXT })],
    ['console output', () => Sentry.addBreadcrumb({ category: 'console', message: PRIVATE_TEXT })],
    ['touch labels', () => Sentry.addBreadcrumb({ category: 'touch', message: PRIVATE_TEXT })],
    [
      'route parameters',
      () => Sentry.addBreadcrumb({ category: 'navigation', data: { search: PRIVATE_TEXT } }),
    ],
  ])('omits %s', async (_description, addPrivateData) => {
    addPrivateData();
    reportError(new Error('Failure'));

    const [event] = await readSentEvents();
    expect(JSON.stringify(event)).not.toContain(PRIVATE_TEXT);
  });

  test('sends no event that is not an error', async () => {
    Sentry.captureEvent({ message: PRIVATE_TEXT });

    expect(await readSentEvents()).toEqual([]);
  });
});
