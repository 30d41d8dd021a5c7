import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getRfiEmailPreview } from '../../../api/endpoints/rfis';
import type { RfiEmailPreview } from '../../../api/generated/schema';
import { useWorkspace } from '../../../context/AppContext';
import type { ProjectData } from '../../../domain/projectData';
import { listRfiResponses } from '../../../domain/rfis/rfiThread';

/** Loads the preview again when the thread changes. */
export function useEmailPreview(
  project: ProjectData,
  rfiId: string,
  isEnabled: boolean,
): UseQueryResult<RfiEmailPreview> {
  const { http } = useWorkspace();
  const responseIds = listRfiResponses(project, rfiId).map(({ id }) => id);
  return useQuery({
    queryKey: ['rfi-email-preview', rfiId, responseIds],
    queryFn: () => getRfiEmailPreview(http, rfiId),
    enabled: isEnabled,
    // A preview embeds up to 10 MB of photos.
    gcTime: 0,
    refetchOnWindowFocus: false,
  });
}
