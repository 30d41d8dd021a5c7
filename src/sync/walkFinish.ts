import { loadProjectView, type Workspace } from './workspace';
import { listWalkMedia } from '../domain/walks/walks';

/** Queues Finish with the ids of all saved media. Resolves to false, queuing nothing, without any. */
export async function saveWalkFinish(
  workspace: Workspace,
  projectId: string,
  walkId: string,
  endedAt: string,
): Promise<boolean> {
  const project = await loadProjectView(workspace, projectId);
  const mediaIds = listWalkMedia(project, walkId).map(({ id }) => id);
  if (mediaIds.length === 0) {
    return false;
  }
  const payload = { walkId, finish: { endedAt, mediaIds } };
  await workspace.syncEngine.saveOperation({ type: 'finishWalk', projectId, payload });
  return true;
}
