import { type ReactNode, useState } from 'react';

import ActionButton from './ActionButton';
import ConfirmSheet from '../layout/ConfirmSheet';

interface Props {
  onDiscard: () => Promise<unknown>;
}

export default function DiscardDraftButton({ onDiscard }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionButton
        label="Discard draft"
        variant="secondary"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Discard this draft?"
          message="What you have not saved is cleared."
          confirmLabel="Discard"
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
