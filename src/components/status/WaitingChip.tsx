import type { ReactNode } from 'react';

import StatusChip from './StatusChip';

/** Marks a record that is still only on this phone. */
export default function WaitingChip(): ReactNode {
  return <StatusChip label="Waiting" icon="time-outline" />;
}
