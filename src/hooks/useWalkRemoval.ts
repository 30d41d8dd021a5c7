import { useWorkspace } from '../context/AppContext';
import type { ProjectData } from '../domain/projectData';
import { listWalkMedia } from '../domain/walks/walks';
import { loadProjectView } from '../sync/workspace';

interface WalkRemoval {
  removeMedia: (mediaId: string) => Promise<void>;
  deleteWalk: () => Promise<void>;
}

/** Both functions also cancel the uploads and delete this phone's files of what they remove. */
export function useWalkRemoval(project: ProjectData, walkId: string): WalkRemoval {
  const workspace = useWorkspace();
  const { syncEngine } = workspace;
  const projectId = project.id;

  return {
    async removeMedia(mediaId) {
      const kind = project.walkMedia.find(({ id }) => id === mediaId)?.kind ?? 'photo';
      const payload = { walkId, mediaId };
      await syncEngine.saveOperation({ type: 'removeWalkMedia', projectId, payload });
      await syncEngine.discardMedia({ id: mediaId, kind });
    },

    async deleteWalk() {
      const walkMedia = listWalkMedia(await loadProjectView(workspace, projectId), walkId);
      await syncEngine.saveOperation({ type: 'deleteWalk', projectId, payload: { walkId } });
      for (const media of walkMedia) {
        await syncEngine.discardMedia(media);
      }
    },
  };
}
