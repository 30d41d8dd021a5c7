import type { ReactNode } from 'react';

import LoadingState from './LoadingState';
import { useWorkspace } from '../../context/AppContext';
import { useSyncState } from '../../hooks/useSyncState';

interface Props {
  isReadingFile: boolean;
}

/** Stands in for records that are not on the phone yet. */
export default function FirstPullState({ isReadingFile }: Props): ReactNode {
  const { syncEngine } = useWorkspace();
  const pullError = useSyncState((state) => state.pullError);
  return (
    <LoadingState error={isReadingFile ? null : pullError} onRetry={() => syncEngine.syncNow()} />
  );
}
