import type { ReactNode } from 'react';

import ErrorState from './ErrorState';
import SkeletonList from './SkeletonList';
import ScrollContent from '../layout/ScrollContent';

interface Props {
  /** Null while the content is loading. */
  error: unknown;
  onRetry: () => Promise<unknown>;
}

/** Replaces content that has not loaded: a skeleton, or the failure with a retry. */
export default function LoadingState({ error, onRetry }: Props): ReactNode {
  return error ? (
    <ScrollContent>
      <ErrorState error={error} onRetry={onRetry} />
    </ScrollContent>
  ) : (
    <SkeletonList />
  );
}
