import type { ReactNode } from 'react';

import ConfirmSheet from '../../../components/layout/ConfirmSheet';
import { formatCount } from '../../../domain/text';
import { useSignOut } from '../../../hooks/useSignOut';
import { useUnsentEntries } from '../../../hooks/useSyncState';

interface Props {
  onClose: () => void;
}

export default function SignOutSheet({ onClose }: Props): ReactNode {
  const signOut = useSignOut();
  const unsentCount = useUnsentEntries().length;
  const message =
    unsentCount > 0
      ? `You have ${formatCount(unsentCount, 'unsent item')}. Unsent work stays on this phone, and goes out only when you sign in here again, which needs signal.`
      : 'All of your work is sent. You need signal to sign in again.';
  return (
    <ConfirmSheet
      title="Sign out?"
      message={message}
      confirmLabel="Yes, sign out"
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}
