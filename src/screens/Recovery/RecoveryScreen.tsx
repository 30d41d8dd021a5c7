import type { ReactNode } from 'react';

import ActionButton from '../../components/buttons/ActionButton';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import EmptyState from '../../components/placeholders/EmptyState';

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
