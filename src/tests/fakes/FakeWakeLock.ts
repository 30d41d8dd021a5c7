import type { WakeLock } from '../../services/wakeLock';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  acquireLock() {
    this.isHeld = true;
    return () => void (this.isHeld = false);
  }
}
