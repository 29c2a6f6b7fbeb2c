import NetInfo from '@react-native-community/netinfo';
import { createNetInfoMonitor } from './createNetInfoMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
});

test('disables the reachability probe before any subscription', () => {
  createNetInfoMonitor();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  { isConnected: true, expectedIsOnline: true },
  { isConnected: null, expectedIsOnline: true },
  { isConnected: false, expectedIsOnline: false },
])(
  'isConnected $isConnected is reported as $expectedIsOnline',
  ({ isConnected, expectedIsOnline }) => {
    const listener = jest.fn();
    createNetInfoMonitor().subscribe(listener);
    const [emitState] = NetInfo.addEventListener.mock.lastCall;

    emitState({ isConnected, isInternetReachable: false });

    expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
  },
);

test('the returned function removes the native listener', () => {
  const removeListener = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(removeListener);
  const unsubscribe = createNetInfoMonitor().subscribe(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
