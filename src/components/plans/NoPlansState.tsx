import type { ReactNode } from 'react';

import ScrollContent from '../layout/ScrollContent';
import EmptyState from '../placeholders/EmptyState';

export default function NoPlansState(): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        icon="map-outline"
        title="No plans yet"
        message="Plans appear once your office uploads the drawings for this job."
      />
    </ScrollContent>
  );
}
