import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { AppContext, useAppContext } from './AppContext';
import type { UserProfile } from '../api/generated/schema';
import { openWorkspace, type Workspace } from '../sync/workspace';

interface Props {
  user: UserProfile;
  children: ReactNode;
}

/** Opens the user's workspace and syncs it while mounted. Give it the user's id as its `key`. */
export default function WorkspaceProvider({ user, children }: Props): ReactNode {
  const parentContext = useAppContext();
  const { services, sessionStore } = parentContext;
  const { showBoundary } = useErrorBoundary();
  const [author] = useState(user);
  const [workspace, setWorkspace] = useState<Workspace>();
  const context = useMemo(
    () => ({ ...parentContext, workspace, user }),
    [parentContext, workspace, user],
  );

  useEffect(() => {
    const authorizer = sessionStore.getState().createAuthorizer(author.id);
    openWorkspace(services, author, authorizer).then(setWorkspace, showBoundary);
  }, [services, sessionStore, author, showBoundary]);

  useEffect(() => {
    workspace?.syncEngine.startSync();
    return () => workspace?.syncEngine.stopSync();
  }, [workspace]);

  if (!workspace) {
    return null;
  }
  return (
    <AppContext value={context}>
      <QueryClientProvider client={workspace.recordCache.queryClient}>
        {children}
      </QueryClientProvider>
    </AppContext>
  );
}
