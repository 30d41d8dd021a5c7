import { useCallback } from 'react';

import { useServices, useWorkspace } from '../context/AppContext';
import { buildMediaPath } from '../storage/storagePaths';

/** The function resizes a photo, moves it out of the system's cache, and resolves to its media id. */
export function usePhotoImport(): (sourceUri: string) => Promise<string> {
  const { fileStore, generateId, photoResizer } = useServices();
  const { userId } = useWorkspace();
  return useCallback(
    async (sourceUri) => {
      const mediaId = generateId();
      const resizedUri = await photoResizer.resizePhoto(sourceUri);
      await fileStore.importFile(resizedUri, buildMediaPath(userId, mediaId, 'photo'));
      return mediaId;
    },
    [fileStore, generateId, photoResizer, userId],
  );
}
