import type { PositionFix, PositionTracker } from '../../services/positionTracker';

export class FakePositionTracker implements PositionTracker {
  private listener: ((fix: PositionFix) => void) | null = null;

  subscribe(listener: (fix: PositionFix) => void) {
    this.listener = listener;
    return () => void (this.listener = null);
  }

  reportFix(lat: number, lng: number) {
    this.listener?.({ lat, lng, timestampMs: Date.now() });
  }
}
