import { useStore } from 'zustand';

import { useWorkspace } from '../context/AppContext';
import type { QueueItem } from '../sync/queueItem';
import type { SyncState } from '../sync/syncStore';

export function useSyncState<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useWorkspace().syncEngine.store, selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

/** Counts the matching items of both queues. */
export function useQueueItemCount(predicate: (item: QueueItem<unknown>) => boolean): number {
  const { operations, uploads } = useWorkspace().syncEngine;
  const operationCount = useStore(
    operations.store,
    (state) => state.items.filter(predicate).length,
  );
  const uploadCount = useStore(uploads.store, (state) => state.items.filter(predicate).length);
  return operationCount + uploadCount;
}
