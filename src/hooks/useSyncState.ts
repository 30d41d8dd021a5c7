import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../context/AppContext';
import { getDefinition } from '../sync/operations/operation';
import { isUnsent } from '../sync/queueItem';
import type { SyncState } from '../sync/syncStore';
import { listUnsentEntries, type UnsentEntry } from '../sync/unsentEntries';

export function useSyncState<Selected>(selector: (state: SyncState) => Selected): Selected {
  return useStore(useWorkspace().syncEngine.store, selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

export function useUnsentEntries(): UnsentEntry[] {
  const { syncEngine } = useWorkspace();
  const pendingOps = useStore(syncEngine.operations.store, (state) => state.items);
  const uploads = useStore(syncEngine.uploads.store, (state) => state.items);
  return useMemo(() => listUnsentEntries(pendingOps, uploads), [pendingOps, uploads]);
}

/** Whether a walk, marker, RFI, task or log has a change that is still only on this phone. */
export function useHasUnsentOperation(entityId: string): boolean {
  return useStore(useWorkspace().syncEngine.operations.store, ({ items }) =>
    items
      .filter(isUnsent)
      .some(({ content }) =>
        getDefinition(content).listEntityIds(content.payload).includes(entityId),
      ),
  );
}
