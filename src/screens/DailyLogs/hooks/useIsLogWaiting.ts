import { useStore } from 'zustand';

import { useWorkspace } from '../../../context/AppContext';

/** Whether the log has a change that is still only on this phone. */
export function useIsLogWaiting(logId: string): boolean {
  return useStore(useWorkspace().syncEngine.operations.store, ({ items }) =>
    items.some(
      ({ status, content: { payload } }) =>
        status === 'waiting' && 'logId' in payload && payload.logId === logId,
    ),
  );
}
