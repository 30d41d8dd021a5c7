import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import RootNavigator from './RootNavigator';
import { useServices, useSession } from '../context/AppContext';
import WorkspaceProvider from '../context/WorkspaceProvider';
import InactiveCompanyScreen from '../screens/Session/InactiveCompanyScreen';
import SignInScreen from '../screens/Session/SignInScreen';

/** Mounts the user's content only while the session allows it. */
export default function SessionGate(): ReactNode {
  const { appLifecycle } = useServices();
  const { showBoundary } = useErrorBoundary();
  const { status, user, isCapturingWalk, restoreSession, refreshProfile } = useSession(
    (state) => state,
  );

  useEffect(() => {
    // Without signal the stored profile stays in use.
    const tryRefreshProfile = (): Promise<void> => refreshProfile().catch(() => undefined);
    restoreSession().then(tryRefreshProfile, showBoundary);
    return appLifecycle.subscribe((state) => state === 'active' && void tryRefreshProfile());
  }, [appLifecycle, refreshProfile, restoreSession, showBoundary]);

  if (status === 'loading') {
    return null;
  }
  if (!user || (status === 'expired' && !isCapturingWalk)) {
    return <SignInScreen hasExpired={status === 'expired'} />;
  }
  if (!user.company.active) {
    return <InactiveCompanyScreen />;
  }
  return (
    <WorkspaceProvider key={user.id} user={user}>
      <RootNavigator />
    </WorkspaceProvider>
  );
}
