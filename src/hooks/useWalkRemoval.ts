import type { MediaKind } from '../api/generated/schema';
import { useServices, useWorkspace } from '../context/AppContext';
import type { ProjectData } from '../domain/projectData';
import { listWalkMedia } from '../domain/walks';
import { buildMediaPath } from '../storage/storagePaths';
import { loadProjectView } from '../sync/workspace';

interface WalkRemoval {
  removeMedia: (mediaId: string) => Promise<void>;
  deleteWalk: () => Promise<void>;
}

/** Both functions also cancel the uploads and delete this phone's files of what they remove. */
export function useWalkRemoval(project: ProjectData, walkId: string): WalkRemoval {
  const { fileStore } = useServices();
  const workspace = useWorkspace();
  const { syncEngine, userId } = workspace;
  const projectId = project.id;

  async function discardFile(mediaId: string, kind: MediaKind): Promise<void> {
    await syncEngine.uploads.discardItem(mediaId);
    await fileStore.deleteFile(buildMediaPath(userId, mediaId, kind));
  }

  return {
    async removeMedia(mediaId) {
      const kind = project.walkMedia.find(({ id }) => id === mediaId)?.kind ?? 'photo';
      const payload = { walkId, mediaId };
      await syncEngine.saveOperation({ type: 'removeWalkMedia', projectId, payload });
      await discardFile(mediaId, kind);
    },

    async deleteWalk() {
      const walkMedia = listWalkMedia(await loadProjectView(workspace, projectId), walkId);
      await syncEngine.saveOperation({ type: 'deleteWalk', projectId, payload: { walkId } });
      for (const { id, kind } of walkMedia) {
        await discardFile(id, kind);
      }
    },
  };
}
