import { listOperationMedia, type Operation, type PendingOp } from './operations/operation';
import { type MediaReference, WALK_MEDIA_TITLES } from './operations/operationDefinition';
import type { RecordCache } from './RecordCache';
import type { SendQueue } from './SendQueue';
import type { MediaUpload } from './transports';
import type { ProjectData } from '../domain/projectData';
import type { FileStore } from '../services/fileStore';
import { buildMediaPath } from '../storage/storagePaths';

/** Decides which of the files on this phone belong in the upload queue. */
export class UploadScheduler {
  // A pull omits a file that the server deleted on purpose, which must not be uploaded in a loop.
  private readonly requeuedIds = new Set<string>();

  constructor(
    private readonly uploads: SendQueue<MediaUpload>,
    private readonly recordCache: RecordCache,
    private readonly fileStore: FileStore,
    private readonly userId: string,
  ) {}

  async enqueueOperationMedia(operation: Operation): Promise<void> {
    for (const media of listOperationMedia(operation)) {
      await this.enqueueUpload(operation.projectId, media);
    }
  }

  /** Queues the files that the server needs and lacks, as after a database restore. */
  async enqueueMissingMedia(project: ProjectData, pendingOps: PendingOp[]): Promise<void> {
    const missingIds = new Set(project.walks.flatMap((walk) => walk.missingMediaIds));
    for (const { id, kind } of project.walkMedia.filter((media) => missingIds.has(media.id))) {
      await this.enqueueUpload(project.id, { id, kind, title: WALK_MEDIA_TITLES[kind] });
    }

    const queuedIds = new Set(this.uploads.store.getState().items.map(({ id }) => id));
    const unqueuedMedia = pendingOps
      .flatMap(({ content }) =>
        content.projectId === project.id ? listOperationMedia(content) : [],
      )
      .filter(({ id }) => !queuedIds.has(id) && !this.requeuedIds.has(id));
    for (const media of unqueuedMedia) {
      if (await this.enqueueUpload(project.id, media)) {
        this.requeuedIds.add(media.id);
      }
    }
  }

  /** Resolves to false if the server has the file or this phone does not. */
  private async enqueueUpload(projectId: string, media: MediaReference): Promise<boolean> {
    const project = await this.recordCache.getProjectQuery(projectId).loadData();
    if (project?.mediaFiles.some(({ id }) => id === media.id)) {
      return false;
    }
    const path = buildMediaPath(this.userId, media.id, media.kind);
    const byteCount = await this.fileStore.getFileSize(path);
    if (byteCount !== null) {
      await this.uploads.enqueueItem(media.id, { ...media, projectId, byteCount });
    }
    return byteCount !== null;
  }
}
