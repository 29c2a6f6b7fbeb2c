const API_KEY = '0123456789abcdef0123456789abcdef';

// These tests run Bugsnag's JavaScript client against a mock of its native one.
let nativeClient;
let Bugsnag;
let createBugsnagCrashReporter;

beforeEach(() => {
  jest.resetModules();
  nativeClient = {
    configure: jest.fn(() => ({
      apiKey: API_KEY,
      autoDetectErrors: false,
      autoTrackSessions: false,
      enabledBreadcrumbTypes: [],
    })),
    dispatch: jest.fn(() => true),
    dispatchAsync: jest.fn(async () => true),
    getPayloadInfo: () => ({}),
    getPayloadInfoAsync: async () => ({}),
    leaveBreadcrumb: jest.fn(),
  };
  global.RN$Bridgeless = true;
  const { NativeModules } = require('react-native');
  NativeModules.BugsnagReactNative = nativeClient;
  NativeModules.BugsnagReactNativeEmitter = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  jest.spyOn(console, 'debug').mockImplementation();
  Bugsnag = require('@bugsnag/react-native');
  ({ createBugsnagCrashReporter } = require('./createBugsnagCrashReporter'));
});

async function waitForDispatchedErrors() {
  await new Promise(resolve => setTimeout(resolve));
  return [nativeClient.dispatch, nativeClient.dispatchAsync]
    .flatMap(dispatch => dispatch.mock.calls)
    .flatMap(([event]) => event.errors);
}

describe('with a key', () => {
  let crashReporter;

  beforeEach(() => {
    crashReporter = createBugsnagCrashReporter({ apiKey: API_KEY });
  });

  test('reportError hands the error to the native client', async () => {
    crashReporter.reportError(new RangeError('amountMl is 0'));

    expect(await waitForDispatchedErrors()).toMatchObject([
      { errorClass: 'RangeError', errorMessage: 'amountMl is 0' },
    ]);
  });

  test('an e-mail address is redacted in the error and its cause', async () => {
    const cause = new Error('"ada+water@example.com" is unknown');

    crashReporter.reportError(new Error('No ada@example.com', { cause }));

    expect(await waitForDispatchedErrors()).toMatchObject([
      { errorMessage: 'No [REDACTED]' },
      { errorMessage: '"[REDACTED]" is unknown' },
    ]);
  });

  test('a console breadcrumb does not reach the native client', () => {
    Bugsnag.leaveBreadcrumb('Console output', { '[0]': 'record' }, 'log');

    expect(nativeClient.leaveBreadcrumb).not.toHaveBeenCalled();
  });

  test('a request breadcrumb loses its query string', () => {
    const url = 'https://api.example.com/sync/pull?since=2027-01-10';

    Bugsnag.leaveBreadcrumb('XMLHttpRequest failed', { url }, 'request');

    const [breadcrumb] = nativeClient.leaveBreadcrumb.mock.lastCall;
    expect(breadcrumb.metadata).toEqual({
      url: 'https://api.example.com/sync/pull',
    });
  });
});

describe('without a running native client', () => {
  const error = new Error('The write failed');

  beforeEach(() => {
    jest.spyOn(console, 'warn').mockImplementation();
  });

  test.each([undefined, ''])('the key %p does not start Bugsnag', apiKey => {
    createBugsnagCrashReporter({ apiKey });

    expect(nativeClient.configure).not.toHaveBeenCalled();
  });

  test('reportError writes to the console when there is no key', () => {
    createBugsnagCrashReporter({}).reportError(error);

    expect(console.warn).toHaveBeenLastCalledWith(error);
  });

  test('reportError writes to the console after a failed start', () => {
    nativeClient.configure.mockImplementation(() => {
      throw new Error('Failed to initialise the native Bugsnag client');
    });

    createBugsnagCrashReporter({ apiKey: API_KEY }).reportError(error);

    expect(console.warn).toHaveBeenLastCalledWith(error);
  });
});
