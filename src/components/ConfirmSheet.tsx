import type { ReactNode } from 'react';

import ActionButton from './ActionButton';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import ButtonRow from './ButtonRow';
import { useAsyncAction } from '../hooks/useAsyncAction';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes once this succeeds. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}

export default function ConfirmSheet({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const [confirmAction, isConfirming] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  const footer = (
    <ButtonRow>
      <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
      <ActionButton label={confirmLabel} isBusy={isConfirming} onPress={confirmAction} />
    </ButtonRow>
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer}>
      <AppText>{message}</AppText>
    </BottomSheet>
  );
}
