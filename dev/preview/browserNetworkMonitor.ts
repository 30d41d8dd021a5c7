import type { NetworkMonitor } from '../../src/services/networkMonitor';

const PROBE_INTERVAL_MS = 1_000;

export function createBrowserNetworkMonitor(serverUrl: string): NetworkMonitor {
  return {
    subscribe(listener) {
      async function probeServer(): Promise<void> {
        const response = await fetch(`${serverUrl}/health/live`).catch(() => null);
        listener(response?.status === 204);
      }
      void probeServer();
      const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
