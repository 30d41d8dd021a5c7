import type { Workspace } from './workspace';
import type { FileStore } from '../services/fileStore';
import { buildCacheDirectory, buildMediaDirectory, buildMediaPath } from '../storage/storagePaths';

/** In bytes. */
export interface StorageUsage {
  projects: number;
  /** Photos and audio that the server also has. */
  uploadedMedia: number;
  localOnlyMedia: number;
  total: number;
}

export async function measureStorageUsage(
  fileStore: FileStore,
  workspace: Workspace,
): Promise<StorageUsage> {
  const cacheSize = await fileStore.getDirectorySize(buildCacheDirectory(workspace.userId));
  const viewedSize = await fileStore.getDirectorySize(workspace.viewedFiles.directory);
  const mediaSize = await fileStore.getDirectorySize(buildMediaDirectory(workspace.userId));
  let uploadedSize = 0;
  for (const path of await listUploadedMediaPaths(workspace)) {
    uploadedSize += (await fileStore.getFileSize(path)) ?? 0;
  }
  return {
    projects: cacheSize - viewedSize,
    uploadedMedia: uploadedSize + viewedSize,
    localOnlyMedia: mediaSize - uploadedSize,
    total: cacheSize + mediaSize,
  };
}

export async function deleteUploadedFiles(
  fileStore: FileStore,
  workspace: Workspace,
): Promise<void> {
  for (const path of await listUploadedMediaPaths(workspace)) {
    await fileStore.deleteFile(path);
  }
  await fileStore.deleteDirectory(workspace.viewedFiles.directory);
}

/** Deletes all that the server can supply again. An inactive company has no `workspace`. */
export async function deleteCachedFiles(
  fileStore: FileStore,
  userId: string,
  workspace: Workspace | undefined,
): Promise<void> {
  if (workspace) {
    await deleteUploadedFiles(fileStore, workspace);
  }
  await fileStore.deleteDirectory(buildCacheDirectory(userId));
}

// A file counts as uploaded once a pull has listed it and its upload has left the queue. After a
// lost response the queue sends it again, and would report a deleted file as missing.
async function listUploadedMediaPaths(workspace: Workspace): Promise<string[]> {
  const { recordCache, syncEngine, userId } = workspace;
  const mediaFiles = (await recordCache.loadProjects()).flatMap((project) => project.mediaFiles);
  const queuedIds = new Set(syncEngine.uploads.store.getState().items.map(({ id }) => id));
  return mediaFiles
    .filter(({ id }) => !queuedIds.has(id))
    .map(({ id, kind }) => buildMediaPath(userId, id, kind));
}
