import type { ReactNode } from 'react';

import EmptyState from './EmptyState';
import { getErrorMessage } from '../../api/errorMessages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useSyncState';
import ActionButton from '../buttons/ActionButton';

interface Props {
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** Shown when content could not be loaded and the phone has no copy of it. */
export default function ErrorState({ error, onRetry }: Props): ReactNode {
  const isOnline = useIsOnline();
  const [retryLoad, isRetrying] = useAsyncAction(onRetry, 'Not loaded');
  return (
    <EmptyState
      tone="warning"
      icon={isOnline ? 'warning-outline' : 'cloud-offline-outline'}
      title={isOnline ? 'Couldn’t load this' : "You're offline"}
      message={
        isOnline
          ? getErrorMessage(error)
          : 'This isn’t on your phone yet. It loads when you have signal.'
      }
    >
      <ActionButton label="Try again" variant="secondary" isBusy={isRetrying} onPress={retryLoad} />
    </EmptyState>
  );
}
