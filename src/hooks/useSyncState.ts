import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '../context/AppContext';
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
