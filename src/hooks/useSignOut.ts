import { useAppContext } from '../context/AppContext';
import { deleteCachedFiles } from '../sync/storageUsage';

/** The function clears the tokens and whatever the server can supply again. Unsent work stays. */
export function useSignOut(): () => Promise<void> {
  const { services, sessionStore, workspace } = useAppContext();
  return async () => {
    const { user, signOut } = sessionStore.getState();
    await signOut();
    if (user) {
      await deleteCachedFiles(services.fileStore, user.id, workspace);
    }
  };
}
