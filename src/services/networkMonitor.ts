import NetInfo from '@react-native-community/netinfo';

type NetworkListener = (isOnline: boolean) => void;

export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  subscribe(listener: NetworkListener): () => void;
}

const OFFLINE_PROBE_INTERVAL_MS = 5_000;

export function createNetworkMonitor(serverUrl: string): NetworkMonitor {
  const listeners = new Set<NetworkListener>();

  // On Android, a network that the system has not validated overrides the probe's result, and
  // NetInfo emits nothing for a probe that merely succeeds again.
  async function reportProbeResponse(response: Response): Promise<boolean> {
    const isOnline = response.status === 204;
    listeners.forEach((listener) => listener(isOnline));
    return isOnline;
  }

  // By default NetInfo probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: reportProbeResponse,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  return {
    subscribe(listener) {
      listeners.add(listener);
      // Null means that the state is not known yet, which must not delay a request.
      const unsubscribe = NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
  };
}
