import { listOperationMedia } from './operations/operation';
import type { Workspace } from './workspace';

/**
 * Deletes the files of photos that a form has dropped, except those that are queued or that a
 * record refers to. Never rejects: a leftover file loses nothing.
 */
export async function deleteUnsavedPhotos(workspace: Workspace, mediaIds: string[]): Promise<void> {
  const savedIds = await findSavedMediaIds(workspace);
  await Promise.allSettled(
    mediaIds
      .filter((id) => !savedIds.has(id))
      .map((id) => workspace.syncEngine.discardMedia({ id, kind: 'photo' })),
  );
}

// The queues are read first, because an item leaves them only after a pull has stored its record.
async function findSavedMediaIds({ recordCache, syncEngine }: Workspace): Promise<Set<string>> {
  const uploads = syncEngine.uploads.store.getState().items;
  const operationMedia = syncEngine.operations.store
    .getState()
    .items.flatMap(({ content }) => listOperationMedia(content));
  const recordPhotoIds = (await recordCache.loadProjects())
    .flatMap((project) => [...project.dailyLogs, ...project.markerEvents, ...project.rfiResponses])
    .flatMap((record) => record.photoKeys);
  const queuedIds = [...uploads, ...operationMedia].map(({ id }) => id);
  return new Set([...queuedIds, ...recordPhotoIds]);
}
