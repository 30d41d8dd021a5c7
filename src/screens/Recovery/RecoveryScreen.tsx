import type { ReactNode } from 'react';

import ActionButton from '../../components/ActionButton';
import EmptyState from '../../components/EmptyState';
import ScreenFrame from '../../components/ScreenFrame';
import ScrollContent from '../../components/ScrollContent';

interface Props {
  onRetry: () => void;
}

/** Shown after a render error, or when the phone's storage cannot be read. */
export default function RecoveryScreen({ onRetry }: Props): ReactNode {
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="warning-outline"
          tone="warning"
          title="Redloop hit a problem"
          message="Your unsent work is still on this phone."
        >
          <ActionButton label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}
