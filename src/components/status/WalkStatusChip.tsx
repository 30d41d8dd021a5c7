import type { ReactNode } from 'react';

import StatusChip, { type StatusChipProps } from './StatusChip';
import type { WalkRecord, WalkStatus } from '../../api/generated/schema';

interface Props {
  walk: Pick<WalkRecord, 'status' | 'sendStatus'>;
}

const STATUS_CHIPS: Record<WalkStatus | 'sending', StatusChipProps> = {
  capturing: { label: 'In progress', tone: 'neutral', icon: 'camera' },
  uploading: { label: 'Uploading', tone: 'warning', icon: 'arrow-up' },
  drafting: { label: 'Drafting', tone: 'neutral', icon: 'hourglass' },
  ready: { label: 'Ready', tone: 'info', icon: 'document-text' },
  failed: { label: 'Failed', tone: 'warning', icon: 'warning' },
  sending: { label: 'Sending', tone: 'info', icon: 'paper-plane' },
  sent: { label: 'Sent', tone: 'success', icon: 'checkmark' },
};

export default function WalkStatusChip({ walk }: Props): ReactNode {
  return <StatusChip {...getChipProps(walk)} />;
}

export function getWalkStatusLabel(walk: Props['walk']): string {
  return getChipProps(walk).label;
}

function getChipProps({ status, sendStatus }: Props['walk']): StatusChipProps {
  return STATUS_CHIPS[sendStatus === 'sending' ? 'sending' : status];
}
