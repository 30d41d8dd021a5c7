import { createStore, type StoreApi } from 'zustand/vanilla';

export interface SheetDownloadProgress {
  savedCount: number;
  totalCount: number;
}

export interface SyncState {
  isOnline: boolean;
  /** Whether a pull has finished since the app started. */
  hasPulled: boolean;
  /** Why the latest pull failed, or null if it succeeded. */
  pullError: unknown;
  activeUpload: { id: string; fraction: number } | null;
  /** Keyed by project id. */
  sheetDownloads: Partial<Record<string, SheetDownloadProgress>>;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    isOnline: true,
    hasPulled: false,
    pullError: null,
    activeUpload: null,
    sheetDownloads: {},
  }));
}
