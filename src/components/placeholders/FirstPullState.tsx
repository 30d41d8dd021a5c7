import type { ReactNode } from 'react';

import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';
import { useWorkspace } from '../../context/AppContext';
import { useSyncState } from '../../hooks/useSyncState';

interface Props {
  isReadingFile: boolean;
}

/** Stands in for records that are not on the phone yet. */
export default function FirstPullState({ isReadingFile }: Props): ReactNode {
  const { syncEngine } = useWorkspace();
  const pullError = useSyncState((state) => state.pullError);
  if (isReadingFile || pullError === null) {
    return <SkeletonList />;
  }
  return <ErrorState error={pullError} onRetry={() => syncEngine.syncNow()} />;
}
