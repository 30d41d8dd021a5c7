import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export interface WakeLock {
  /** Keeps the screen on. Returns the function that releases the lock. */
  acquireLock(): () => void;
}

const LOCK_TAG = 'redloop';

// Both calls reject on Android once the activity is gone, and then there is no screen to keep on.
export const wakeLock: WakeLock = {
  acquireLock() {
    void activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined);
    return () => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined);
  },
};
