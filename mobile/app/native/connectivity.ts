import NetInfo from '@react-native-community/netinfo';
import type { CommunityAdapters } from 'app/adapters/community';

/** Call once: `NetInfo.configure` drops existing subscribers. */
export function createConnectivitySubscriber(): CommunityAdapters['subscribeToConnectivity'] {
  // By default the first subscriber makes NetInfo poll clients3.google.com on iOS. With the check
  // disabled `isInternetReachable` is always false there, so only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // `isConnected` is null while the state is unknown, in which case a request is worth attempting.
  return (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
