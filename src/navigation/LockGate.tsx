import type { InitialState, NavigationState } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';

import RootNavigator from './RootNavigator';
import { useLock, useWorkspace } from '../context/AppContext';
import LockScreen from '../screens/Session/LockScreen';

/** Unmounts all content while the app is locked, and reopens the last screen afterwards. */
export default function LockGate(): ReactNode {
  const { recordCache } = useWorkspace();
  const isLocked = useLock((state) => state.isLocked);
  const [stateQuery] = useState(() => recordCache.getPersistedQuery<InitialState>('navigation'));
  // Undefined while it loads, and null to start at the project list.
  const [lastState, setLastState] = useState<InitialState | null | undefined>(
    isLocked ? undefined : null,
  );

  useEffect(() => {
    if (isLocked) {
      void stateQuery.loadData().then(setLastState);
    }
  }, [isLocked, stateQuery]);

  function saveState(state: NavigationState | undefined): void {
    // The camera and the microphone never start by themselves; the walk list offers Resume.
    const routes = state?.routes.filter((route) => route.name !== 'WalkCapture');
    if (routes) {
      stateQuery.saveData({ routes } as InitialState).catch(() => undefined);
    }
  }

  if (isLocked) {
    return <LockScreen />;
  }
  return (
    lastState !== undefined && (
      <RootNavigator initialState={lastState ?? undefined} onStateChange={saveState} />
    )
  );
}
