import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getWalk } from '../api/endpoints/walks';
import type { WalkRecord } from '../api/generated/schema';
import { useWorkspace } from '../context/AppContext';
import { isWalkProcessing } from '../domain/reports/reportRules';
import { useIsOnline } from '../hooks/useSyncState';

const POLL_INTERVAL_MS = 3_000;

/** A changed status is stored by a pull, so that the project's file stays the only copy. */
export function useWalkPolling(walk: WalkRecord): void {
  const { http, syncEngine } = useWorkspace();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  useQuery({
    queryKey: ['walkStatus', walk.id],
    enabled: isFocused && isOnline && isWalkProcessing(walk),
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
    async queryFn() {
      const { status, sendStatus } = await getWalk(http, walk.id);
      if (status !== walk.status || sendStatus !== walk.sendStatus) {
        await syncEngine.pullChanges();
      }
      return status;
    },
  });
}
