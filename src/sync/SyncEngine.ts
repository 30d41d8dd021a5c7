import { coalesceCalls } from './coalesceCalls';
import type { FileCache } from './FileCache';
import { OfflineDownloader } from './OfflineDownloader';
import { getDefinition, type Operation } from './operations/operation';
import { type MediaReference, WALK_MEDIA_TITLES } from './operations/operationDefinition';
import { pullProjects } from './projectPull';
import type { QueueStore } from './queueStore';
import type { RecordCache } from './RecordCache';
import { SendQueue } from './SendQueue';
import { createSyncStore } from './syncStore';
import { createOperationTransport, createUploadTransport, type MediaUpload } from './transports';
import type { HttpClient } from '../api/httpClient';
import type { ProjectData } from '../domain/projectData';
import type { DeviceServices } from '../services/deviceServices';
import { createMutex } from '../storage/mutex';
import { buildMediaPath } from '../storage/storagePaths';

const PULL_INTERVAL_MS = 30_000;

export type SyncServices = Pick<
  DeviceServices,
  'appLifecycle' | 'fileStore' | 'generateId' | 'networkMonitor'
>;

interface SyncDependencies {
  services: SyncServices;
  userId: string;
  http: HttpClient;
  recordCache: RecordCache;
  offlineFiles: FileCache;
  operationStore: QueueStore<Operation>;
  uploadStore: QueueStore<MediaUpload>;
}

/** Decides when one user's queues are sent and when their projects are pulled. */
export class SyncEngine {
  readonly store = createSyncStore();
  readonly operations: SendQueue<Operation>;
  readonly uploads: SendQueue<MediaUpload>;
  /** Never rejects; a failure is kept in the store's `pullError`. */
  readonly pullChanges = coalesceCalls(() => this.runPull());

  private readonly downloadOfflineFiles: () => Promise<void>;
  private readonly runSaveExclusively = createMutex();
  private isRunning = false;
  private cleanupFunctions: (() => void)[] = [];

  constructor(private readonly dependencies: SyncDependencies) {
    const { services, userId, http, recordCache, offlineFiles, operationStore, uploadStore } =
      dependencies;
    const canSend = (): boolean => this.isRunning && this.store.getState().isOnline;
    const environment = { canSend, onDrained: () => void this.pullChanges() };
    const uploadTransport = createUploadTransport(http, services.fileStore, userId, this.store);
    this.operations = new SendQueue(operationStore, createOperationTransport(http), environment);
    this.uploads = new SendQueue(uploadStore, uploadTransport, environment);

    const downloader = new OfflineDownloader(offlineFiles, this.store, canSend);
    this.downloadOfflineFiles = coalesceCalls(async () =>
      downloader.downloadProjects(await recordCache.loadProjects()),
    );
  }

  startSync(): void {
    const { networkMonitor, appLifecycle } = this.dependencies.services;
    const pullTimer = setInterval(this.pullChanges, PULL_INTERVAL_MS);
    this.isRunning = true;
    this.cleanupFunctions = [
      () => clearInterval(pullTimer),
      networkMonitor.subscribe((isOnline) => this.setOnline(isOnline)),
      appLifecycle.subscribe((state) => state === 'active' && void this.syncNow()),
    ];
    void this.syncNow();
    void this.downloadOfflineFiles();
  }

  /** Saving still works afterwards; nothing is sent until the next start. */
  stopSync(): void {
    this.isRunning = false;
    this.cleanupFunctions.splice(0).forEach((cleanUp) => cleanUp());
    this.operations.cancelTimers();
    this.uploads.cancelTimers();
  }

  /** Resolves after the pull; the queues may take much longer. */
  async syncNow(): Promise<void> {
    void this.operations.flushItems();
    void this.uploads.flushItems();
    await this.pullChanges();
  }

  /** Resolves to the operation's id once it and its uploads are stored. */
  saveOperation(operation: Operation, undoDelayMs = 0): Promise<string> {
    return this.runSaveExclusively(async () => {
      // Uploads go first: a crash in between leaves a spare file, never a record without its photo.
      for (const media of getDefinition(operation).listMedia?.(operation.payload) ?? []) {
        await this.enqueueUpload(operation.projectId, media);
      }
      const operationId = this.dependencies.services.generateId();
      await this.operations.enqueueItem(operationId, operation, undoDelayMs);
      return operationId;
    });
  }

  /** Cancels the upload of media that the user removed, and deletes its file. */
  async discardMedia({ id, kind }: Pick<MediaReference, 'id' | 'kind'>): Promise<void> {
    const { services, userId } = this.dependencies;
    await this.uploads.discardItem(id);
    await services.fileStore.deleteFile(buildMediaPath(userId, id, kind));
  }

  private async enqueueUpload(projectId: string, media: MediaReference): Promise<void> {
    const { services, userId, recordCache } = this.dependencies;
    const project = await recordCache.getProjectQuery(projectId).loadData();
    const isOnServer = project?.mediaFiles.some(({ id }) => id === media.id);
    const byteCount = await services.fileStore.getFileSize(
      buildMediaPath(userId, media.id, media.kind),
    );
    if (!isOnServer && byteCount !== null) {
      await this.uploads.enqueueItem(media.id, { ...media, projectId, byteCount });
    }
  }

  private setOnline(isOnline: boolean): void {
    const hasReconnected = isOnline && !this.store.getState().isOnline;
    this.store.setState({ isOnline });
    if (hasReconnected) {
      void this.syncNow();
    }
  }

  // It runs while the monitor reports offline too, because that report is only a hint.
  private async runPull(): Promise<void> {
    if (!this.isRunning) {
      return;
    }
    const { http, recordCache, operationStore, uploadStore } = this.dependencies;
    // Only what was confirmed before the pull began is certain to be part of it.
    const queuesBeforePull = [operationStore.getState(), uploadStore.getState()];
    try {
      const errorsByProjectId = await pullProjects(http, recordCache);
      this.store.setState({
        hasPulled: true,
        pullError: [...errorsByProjectId.values()][0] ?? null,
      });
      this.setOnline(true);
      for (const { items, removeItems } of queuesBeforePull) {
        const pulledItems = items.filter(
          (item) => item.status === 'confirmed' && !errorsByProjectId.has(item.content.projectId),
        );
        await removeItems(pulledItems.map((item) => item.id));
      }
      for (const project of await recordCache.loadProjects()) {
        await this.enqueueMissingWalkMedia(project);
      }
      void this.downloadOfflineFiles();
    } catch (pullError) {
      this.store.setState({ pullError });
    }
  }

  private async enqueueMissingWalkMedia(project: ProjectData): Promise<void> {
    const missingIds = new Set(project.walks.flatMap((walk) => walk.missingMediaIds));
    for (const { id, kind } of project.walkMedia.filter((media) => missingIds.has(media.id))) {
      await this.enqueueUpload(project.id, { id, kind, title: WALK_MEDIA_TITLES[kind] });
    }
  }
}
