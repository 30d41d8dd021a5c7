import { useAppContext } from '../context/AppContext';
import { buildCacheDirectory } from '../storage/storagePaths';
import { deleteUploadedFiles } from '../sync/storageUsage';

/** The function clears the tokens and whatever the server can supply again. Unsent work stays. */
export function useSignOut(): () => Promise<void> {
  const { services, sessionStore, workspace } = useAppContext();
  return async () => {
    const { user, signOut } = sessionStore.getState();
    await signOut();
    if (workspace) {
      await deleteUploadedFiles(services.fileStore, workspace);
    }
    if (user) {
      await services.fileStore.deleteDirectory(buildCacheDirectory(user.id));
    }
  };
}
