import type { ReactNode } from 'react';

import StatusChip, { type StatusChipProps } from './StatusChip';
import type { DraftStatus } from '../../storage/draftStore';

interface Props {
  status: DraftStatus | undefined;
}

const CHIPS: Record<DraftStatus, StatusChipProps> = {
  saving: { label: 'Draft' },
  saved: { label: 'Draft saved' },
  failed: { label: 'Draft not saved', tone: 'warning', icon: 'warning' },
};

export default function DraftChip({ status }: Props): ReactNode {
  return status && <StatusChip {...CHIPS[status]} />;
}
