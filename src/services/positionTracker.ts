import { Accuracy, watchPositionAsync } from 'expo-location';

export interface PositionFix {
  lat: number;
  lng: number;
  timestampMs: number;
}

export interface PositionTracker {
  /** Reports each new fix. Returns the function that unsubscribes. */
  subscribe(listener: (fix: PositionFix) => void): () => void;
}

const OPTIONS = {
  accuracy: Accuracy.High,
  timeInterval: 5_000,
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

export const positionTracker: PositionTracker = {
  subscribe(listener) {
    // It rejects while location services are off, which only means that there are no fixes.
    const subscription = watchPositionAsync(OPTIONS, ({ coords, timestamp }) =>
      listener({ lat: coords.latitude, lng: coords.longitude, timestampMs: timestamp }),
    ).catch(() => null);
    return () => void subscription.then((activeSubscription) => activeSubscription?.remove());
  },
};
