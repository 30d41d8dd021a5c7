import type { NetworkMonitor } from '../../services/networkMonitor';

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
