import type { ReactNode } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import NoticeCard from '../../../components/status/NoticeCard';
import { useIsOnline, useSyncState } from '../../../hooks/useSyncState';

export default function ConnectionNotice(): ReactNode {
  const isOnline = useIsOnline();
  const pullError = useSyncState((state) => state.pullError);
  if (!isOnline) {
    return (
      <NoticeCard
        icon="cloud-offline"
        title="You're offline"
        message="Your work is saved on this phone and uploads when you have signal."
      />
    );
  }
  return (
    pullError !== null && (
      <NoticeCard title="Projects may be out of date" message={getErrorMessage(pullError)} />
    )
  );
}
