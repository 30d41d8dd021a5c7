import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { UserProfile } from '../api/generated/schema';
import type { LockState, LockStore } from '../auth/lockStore';
import type { SessionState, SessionStore } from '../auth/sessionStore';
import type { DeviceServices } from '../services/deviceServices';
import type { PreferenceState, PreferenceStore } from '../storage/preferenceStore';
import type { Workspace } from '../sync/workspace';

export interface AppContextValue {
  services: DeviceServices;
  sessionStore: SessionStore;
  lockStore: LockStore;
  preferenceStore: PreferenceStore;
  /** Both are set below WorkspaceProvider. */
  workspace?: Workspace;
  user?: UserProfile;
}

export const AppContext = createContext<AppContextValue | undefined>(undefined);

function requireValue<Value>(value: Value | undefined, name: string): Value {
  if (value === undefined) {
    throw new Error(`AppContext has no ${name} at this position in the tree`);
  }
  return value;
}

export function useAppContext(): AppContextValue {
  return requireValue(useContext(AppContext), 'provider');
}

export function useServices(): DeviceServices {
  return useAppContext().services;
}

export function useSession<Selected>(selector: (state: SessionState) => Selected): Selected {
  return useStore(useAppContext().sessionStore, selector);
}

export function useLock<Selected>(selector: (state: LockState) => Selected): Selected {
  return useStore(useAppContext().lockStore, selector);
}

export function usePreferences<Selected>(selector: (state: PreferenceState) => Selected): Selected {
  return useStore(useAppContext().preferenceStore, selector);
}

export function useWorkspace(): Workspace {
  return requireValue(useAppContext().workspace, 'workspace');
}

export function useCurrentUser(): UserProfile {
  return requireValue(useAppContext().user, 'user');
}
