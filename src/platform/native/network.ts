import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNetwork(serverUrl: string): Network {
  // By default NetInfo probes a Google host, and on Android it relies on the system's own probe.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/healthz`, useNativeReachability: false });

  return {
    // Both fields are null until they are known, which counts as online.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
