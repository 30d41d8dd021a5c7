import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return {
    // Null means that the state is not known yet, which must not delay a request.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
