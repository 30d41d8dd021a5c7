import { coalesceCalls } from './coalesceCalls';
import type { FileCache } from './FileCache';
import { OfflineDownloader } from './OfflineDownloader';
import type { Operation } from './operations/operation';
import type { MediaReference } from './operations/operationDefinition';
import { pullProjects } from './projectPull';
import type { QueueItem } from './queueItem';
import type { QueueStore } from './queueStore';
import type { RecordCache } from './RecordCache';
import { SendQueue } from './SendQueue';
import { createSyncStore } from './syncStore';
import { createOperationTransport, createUploadTransport, type MediaUpload } from './transports';
import { UploadScheduler } from './UploadScheduler';
import type { HttpClient } from '../api/httpClient';
import { installResponseGuard } from '../api/interceptors/responseGuard';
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
  readonly uploadScheduler: UploadScheduler;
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
    this.uploadScheduler = new UploadScheduler(
      this.uploads,
      recordCache,
      services.fileStore,
      userId,
    );
    // After a stop another workspace may own the same storage, which a late response would overwrite.
    installResponseGuard(http, () => this.isRunning);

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
      await this.uploadScheduler.enqueueOperationMedia(operation);
      const operationId = this.dependencies.services.generateId();
      await this.operations.enqueueItem(operationId, operation, undoDelayMs);
      return operationId;
    });
  }

  /** Cancels the upload of media that the user removed, and deletes its file. */
  async discardMedia({ id, kind }: Pick<MediaReference, 'id' | 'kind'>): Promise<void> {
    const { services, userId } = this.dependencies;
    // The file goes first, so that a concurrent pull cannot queue it again.
    await services.fileStore.deleteFile(buildMediaPath(userId, id, kind));
    await this.uploads.discardItem(id);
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
    const [operations, uploads] = [operationStore.getState(), uploadStore.getState()];
    try {
      const errorsByProjectId = await pullProjects(http, recordCache);
      this.store.setState({
        hasPulled: true,
        pullError: [...errorsByProjectId.values()][0] ?? null,
      });
      this.setOnline(true);
      await uploads.removeItems(listPulledIds(uploads.items, errorsByProjectId));
      for (const project of await recordCache.loadProjects()) {
        await this.uploadScheduler.enqueueMissingMedia(project, operationStore.getState().items);
      }
      await operations.removeItems(listPulledIds(operations.items, errorsByProjectId));
      void this.downloadOfflineFiles();
    } catch (pullError) {
      this.store.setState({ pullError });
    }
  }
}

function listPulledIds(
  items: QueueItem<{ projectId: string }>[],
  errorsByProjectId: Map<string, unknown>,
): string[] {
  return items
    .filter((item) => item.status === 'confirmed' && !errorsByProjectId.has(item.content.projectId))
    .map((item) => item.id);
}
