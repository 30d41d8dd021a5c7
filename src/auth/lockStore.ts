import type { AppStateStatus } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionStore } from './sessionStore';
import type { DeviceServices } from '../services/deviceServices';
import { decodeStoredValue, encodeStoredValue } from '../storage/storedValue';

export const MAX_FAILED_PROMPT_COUNT = 3;
const BACKGROUND_LOCK_TIMEOUT_MS = 5 * 60_000;
const LOCK_KEY = 'phone/lock';

interface StoredLock {
  isEnabled: boolean;
  failedPromptCount: number;
}

export interface LockState extends StoredLock {
  isLoaded: boolean;
  isLocked: boolean;
  /** True while the app is not active, since the system shows its last frame again on return. */
  isCovered: boolean;
  loadLock(): Promise<void>;
  /** Enables the lock only after a successful prompt, which shows that the user can open it. */
  enableLock(): Promise<void>;
  disableLock(): Promise<void>;
  promptUnlock(): Promise<void>;
  trackAppState(appState: AppStateStatus): void;
}

export type LockStore = StoreApi<LockState>;

/** The biometric lock. It belongs to the phone, not to a user, and never deletes anything. */
export function createLockStore(
  { biometrics, keyValueStorage }: Pick<DeviceServices, 'biometrics' | 'keyValueStorage'>,
  sessionStore: SessionStore,
): LockStore {
  let backgroundedAt: number | null = null;

  return createStore<LockState>((set, get) => {
    async function saveLock(lock: StoredLock): Promise<void> {
      await keyValueStorage.writeValue(LOCK_KEY, encodeStoredValue(lock));
      set(lock);
    }

    // A failed write must neither keep the user out nor grant more prompts.
    async function setFailedPromptCount(failedPromptCount: number): Promise<void> {
      set({ failedPromptCount, isLocked: failedPromptCount > 0 });
      await saveLock({ isEnabled: get().isEnabled, failedPromptCount }).catch(() => undefined);
    }

    sessionStore.subscribe((session, previousSession) => {
      if (session.signInCount > previousSession.signInCount) {
        void setFailedPromptCount(0);
      }
    });

    return {
      isLoaded: false,
      isEnabled: false,
      isLocked: false,
      isCovered: false,
      failedPromptCount: 0,

      async loadLock() {
        const text = await keyValueStorage.readValue(LOCK_KEY);
        if (text !== null && !get().isLoaded) {
          const lock = decodeStoredValue<StoredLock>(text);
          set({ ...lock, isLocked: lock.isEnabled });
        }
        set({ isLoaded: true });
      },

      async enableLock() {
        if ((await biometrics.promptUser()) === 'success') {
          await saveLock({ isEnabled: true, failedPromptCount: 0 });
        }
      },

      disableLock: () => saveLock({ isEnabled: false, failedPromptCount: 0 }),

      async promptUnlock() {
        const previousCount = get().failedPromptCount;
        const countsByResult = {
          success: 0,
          failure: previousCount + 1,
          lockout: MAX_FAILED_PROMPT_COUNT,
        };
        const result = await biometrics.promptUser();
        if (result !== 'interrupted') {
          await setFailedPromptCount(countsByResult[result]);
        }
      },

      // `inactive` never locks, because the prompt itself causes it.
      trackAppState(appState) {
        if (appState === 'background') {
          backgroundedAt ??= Date.now();
        } else if (appState === 'active' && backgroundedAt !== null) {
          const hasTimedOut = Math.abs(Date.now() - backgroundedAt) >= BACKGROUND_LOCK_TIMEOUT_MS;
          backgroundedAt = null;
          if (hasTimedOut && get().isEnabled) {
            set({ isLocked: true });
          }
        }
        const { isEnabled, isLocked } = get();
        set({ isCovered: isEnabled && !isLocked && appState !== 'active' });
      },
    };
  });
}
