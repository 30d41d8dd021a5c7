import type { ReactNode } from 'react';

import ActionButton from '../../components/buttons/ActionButton';
import BottomBar from '../../components/layout/BottomBar';
import ScreenFrame from '../../components/layout/ScreenFrame';
import ScrollContent from '../../components/layout/ScrollContent';
import EmptyState from '../../components/placeholders/EmptyState';
import { useSession } from '../../context/AppContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignOut } from '../../hooks/useSignOut';

export default function InactiveCompanyScreen(): ReactNode {
  const refreshProfile = useSession((state) => state.refreshProfile);
  const [checkAccount, isChecking] = useAsyncAction(refreshProfile, 'Not checked');
  const [signOut, isSigningOut] = useAsyncAction(useSignOut(), 'Not signed out');
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState
          icon="business-outline"
          tone="warning"
          title="Your company account is not active"
          message="Ask your office to turn it back on. Any unsent work stays on this phone."
        >
          <ActionButton
            label="Check again"
            variant="secondary"
            isBusy={isChecking}
            onPress={checkAccount}
          />
        </EmptyState>
      </ScrollContent>
      <BottomBar>
        <ActionButton label="Sign out" isBusy={isSigningOut} onPress={signOut} />
      </BottomBar>
    </ScreenFrame>
  );
}
