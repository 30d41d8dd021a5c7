import type { ReactNode } from 'react';

import StatusChip from '../../../components/status/StatusChip';
import { useIsOnline, useSyncState } from '../../../hooks/useSyncState';

interface Props {
  projectId: string;
  hasRecords: boolean;
}

/** Says whether the project, with all of its sheets, opens without signal. */
export default function DownloadChip({ projectId, hasRecords }: Props): ReactNode {
  const isOnline = useIsOnline();
  const progress = useSyncState((state) => state.sheetDownloads[projectId]);
  if (hasRecords && !progress) {
    return <StatusChip label="Checking" icon="time-outline" />;
  }
  if (progress && progress.savedCount === progress.totalCount) {
    return <StatusChip label="On this phone" icon="checkmark" />;
  }
  const counts = progress && `${progress.savedCount} of ${progress.totalCount}`;
  if (!isOnline) {
    return (
      <StatusChip
        label={counts ? `Plans ${counts}` : 'Not saved yet'}
        tone="warning"
        icon="cloud-offline"
      />
    );
  }
  return (
    <StatusChip label={counts ? `Saving ${counts}` : 'Saving'} tone="info" icon="arrow-down" />
  );
}
