import type { ReactNode } from 'react';

import EmptyState from './EmptyState';
import ScrollContent from '../layout/ScrollContent';

interface Props {
  reason: string;
}

export default function RemovedState({ reason }: Props): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icon="trash-outline"
        title="No longer here"
        message={`${reason} Go back to see the rest.`}
      />
    </ScrollContent>
  );
}
