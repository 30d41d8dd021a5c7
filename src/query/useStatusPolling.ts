import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '../hooks/useSyncState';

const POLL_INTERVAL_MS = 3_000;

/** Repeats `pollStatus` while a server job is running, the screen has focus and the phone is online. */
export function useStatusPolling(
  entityId: string,
  isJobRunning: boolean,
  pollStatus: () => Promise<void>,
): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useQuery({
    queryKey: ['status-polling', entityId],
    queryFn: () => pollStatus().then(() => null),
    enabled: isFocused && isOnline && isJobRunning,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
