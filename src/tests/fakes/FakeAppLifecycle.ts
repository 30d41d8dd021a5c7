import type { AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../../services/appLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private readonly listeners = new Set<(state: AppStateStatus) => void>();

  subscribe(listener: (state: AppStateStatus) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  changeState(state: AppStateStatus) {
    [...this.listeners].forEach((listener) => listener(state));
  }
}
