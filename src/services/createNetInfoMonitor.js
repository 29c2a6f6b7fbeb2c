import NetInfo from '@react-native-community/netinfo';

/** @returns {import('./interfaces').NetworkMonitor} */
export function createNetInfoMonitor() {
  // By default, iOS polls a Google server to determine reachability. This call
  // drops existing listeners, so it precedes every subscription.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while unknown, which must not block a sync.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
