import type { ReactNode } from 'react';

import EmptyState from './EmptyState';
import ScreenFrame from '../layout/ScreenFrame';
import ScreenHeader from '../layout/ScreenHeader';

interface Props {
  title: string;
}

/** Replaces a detail screen whose record was deleted while it was open. */
export default function RemovedRecordScreen({ title }: Props): ReactNode {
  return (
    <ScreenFrame>
      <ScreenHeader title={title} />
      <EmptyState
        icon="trash-outline"
        title="No longer here"
        message="Someone removed this from the project. Go back to see the rest."
      />
    </ScreenFrame>
  );
}
