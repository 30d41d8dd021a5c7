import { type ReactNode, useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import LockGate from './LockGate';
import { MAX_FAILED_PROMPT_COUNT } from '../auth/lockStore';
import { useLock, usePreferences, useServices, useSession } from '../context/AppContext';
import WorkspaceProvider from '../context/WorkspaceProvider';
import { useQueryFocus } from '../query/useQueryFocus';
import InactiveCompanyScreen from '../screens/Session/InactiveCompanyScreen';
import LockScreen from '../screens/Session/LockScreen';
import SignInScreen from '../screens/Session/SignInScreen';

/** Mounts the user's content only while the session allows it. */
export default function SessionGate(): ReactNode {
  const { appSwitcher } = useServices();
  const { status, user, isCapturingWalk } = useSession((state) => state);
  const { isEnabled: isLockEnabled, isLocked, failedPromptCount } = useLock((state) => state);
  useSessionStart();
  useQueryFocus();

  useEffect(() => {
    if (isLockEnabled) {
      return appSwitcher.hideContent();
    }
  }, [appSwitcher, isLockEnabled]);

  if (status === 'loading') {
    return null;
  }
  const needsPassword =
    (status === 'expired' && !isCapturingWalk) || failedPromptCount >= MAX_FAILED_PROMPT_COUNT;
  if (!user || needsPassword) {
    return <SignInScreen isReturning={user !== null} />;
  }
  if (!user.company.active) {
    return isLocked ? <LockScreen /> : <InactiveCompanyScreen />;
  }
  return (
    <WorkspaceProvider key={user.id} user={user}>
      <LockGate />
    </WorkspaceProvider>
  );
}

function useSessionStart(): void {
  const { appLifecycle } = useServices();
  const { showBoundary } = useErrorBoundary();
  const { restoreSession, refreshProfile } = useSession((state) => state);
  const { loadLock, trackAppState } = useLock((state) => state);
  const loadPreferences = usePreferences((state) => state.loadPreferences);

  useEffect(() => {
    // Without signal the stored profile stays in use.
    const tryRefreshProfile = (): Promise<void> => refreshProfile().catch(() => undefined);
    // The lock loads before the session, so that no content can render ahead of it.
    Promise.all([loadLock(), loadPreferences()])
      .then(restoreSession)
      .then(tryRefreshProfile, showBoundary);
    return appLifecycle.subscribe((state) => state === 'active' && void tryRefreshProfile());
  }, [appLifecycle, loadLock, loadPreferences, refreshProfile, restoreSession, showBoundary]);

  useEffect(() => appLifecycle.subscribe(trackAppState), [appLifecycle, trackAppState]);
}
