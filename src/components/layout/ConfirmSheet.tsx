import type { ReactNode } from 'react';

import BottomSheet from './BottomSheet';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import ActionButton from '../buttons/ActionButton';
import ButtonRow from '../buttons/ButtonRow';
import AppText from '../content/AppText';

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
