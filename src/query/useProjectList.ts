import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkspace } from '../context/AppContext';
import type { ProjectList } from '../sync/RecordCache';

/** The data is null until the first pull. */
export function useProjectList(): UseQueryResult<ProjectList | null> {
  return useQuery(useWorkspace().recordCache.getProjectListQuery().options);
}
