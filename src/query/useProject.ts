import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useWorkspace } from '../context/AppContext';
import type { ProjectData } from '../domain/projectData';

interface ProjectResult {
  /** The server's records with this phone's pending operations applied. */
  project: ProjectData | undefined;
  isReadingFile: boolean;
}

export function useProject(projectId: string): ProjectResult {
  const { recordCache, syncEngine, selectProjectView } = useWorkspace();
  const { data, isPending } = useQuery(recordCache.getProjectQuery(projectId).options);
  const project = useStore(syncEngine.operations.store, (state) =>
    data ? selectProjectView(data, state.items) : undefined,
  );
  return { project, isReadingFile: isPending };
}
