import { useAsyncAction } from './useAsyncAction';
import { useWorkspace } from '../context/AppContext';

/** The "Sync now" action, which shows a failed pull as a notice. */
export function useSyncNow(): [syncNow: () => Promise<void>, isSyncing: boolean] {
  const { syncEngine } = useWorkspace();
  return useAsyncAction(async () => {
    await syncEngine.syncNow();
    const { pullError } = syncEngine.store.getState();
    if (pullError !== null) {
      throw pullError;
    }
  }, 'Not synced');
}
