import { type Query, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { buildMediaUrl } from '../api/endpoints/media';
import { useServices, useWorkspace } from '../context/AppContext';
import { buildMediaPath } from '../storage/storagePaths';

type PhotoSize = 'thumbnail' | 'display';

export const FILE_QUERY_NAME = 'file-uri';

const RETRY_INTERVAL_MS = 10_000;

const FILE_QUERY_OPTIONS = {
  staleTime: Infinity,
  // The signal may return, or a teammate's upload may finish.
  refetchInterval: (query: Query<string>) => query.state.status === 'error' && RETRY_INTERVAL_MS,
};

/** The local URI of a sheet image, tile or snapshot. */
export function useOfflineFileUri(url: string): UseQueryResult<string> {
  const { offlineFiles } = useWorkspace();
  return useQuery<string>({
    ...FILE_QUERY_OPTIONS,
    queryKey: [FILE_QUERY_NAME, url],
    queryFn: () => offlineFiles.loadFileUri(url),
  });
}

/** The local URI of a photo: this phone's own file if it has one, or else a download. */
export function usePhotoUri(mediaId: string, size: PhotoSize): UseQueryResult<string> {
  const { fileStore } = useServices();
  const { userId, offlineFiles, viewedFiles } = useWorkspace();
  const url = buildMediaUrl(mediaId, size);
  return useQuery<string>({
    ...FILE_QUERY_OPTIONS,
    queryKey: [FILE_QUERY_NAME, url],
    async queryFn() {
      const localUri = await fileStore.getFileUri(buildMediaPath(userId, mediaId, 'photo'));
      return localUri ?? (size === 'thumbnail' ? offlineFiles : viewedFiles).loadFileUri(url);
    },
  });
}
