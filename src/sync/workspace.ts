import { FileCache } from './FileCache';
import { createHttpClient, type HttpClient } from '../api/httpClient';
import type { Authorizer } from '../api/interceptors/authorization';
import type { ProjectData } from '../domain/projectData';
import type { DeviceServices } from '../services/deviceServices';
import { type DraftStore, loadDraftStore } from '../storage/draftStore';
import { buildCacheDirectory, buildUserPath } from '../storage/storagePaths';
import type { Operation } from './operations/operation';
import type { OperationAuthor } from './operations/operationDefinition';
import { createProjectViewSelector, type ProjectViewSelector } from './projectView';
import { loadQueueStore } from './queueStore';
import { RecordCache } from './RecordCache';
import { SyncEngine, type SyncServices } from './SyncEngine';
import type { MediaUpload } from './transports';
import { WikiCache } from './WikiCache';

/** Everything that this phone holds for one user. No part of it is shared with another user. */
export interface Workspace {
  userId: string;
  http: HttpClient;
  syncEngine: SyncEngine;
  recordCache: RecordCache;
  wikiCache: WikiCache;
  /** Sheets, snapshots and thumbnails, which every assigned project keeps on the phone. */
  offlineFiles: FileCache;
  /** Full-size photos and audio that were opened, which can be deleted to free storage. */
  viewedFiles: FileCache;
  draftStore: DraftStore;
  selectProjectView: ProjectViewSelector;
}

type WorkspaceServices = SyncServices &
  Pick<DeviceServices, 'serverUrl' | 'httpAdapter' | 'keyValueStorage'>;

/** Rejects if the user's stored work cannot be read. The caller starts and stops `syncEngine`. */
export async function openWorkspace(
  services: WorkspaceServices,
  user: OperationAuthor,
  authorizer: Authorizer,
): Promise<Workspace> {
  const { fileStore, keyValueStorage } = services;
  const userId = user.id;
  const [operationStore, uploadStore, draftStore] = await Promise.all([
    loadQueueStore<Operation>(keyValueStorage, buildUserPath(userId, 'operations/')),
    loadQueueStore<MediaUpload>(keyValueStorage, buildUserPath(userId, 'uploads/')),
    loadDraftStore(keyValueStorage, userId),
  ]);
  const http = createHttpClient(services, authorizer);
  const cacheDirectory = buildCacheDirectory(userId);
  const recordCache = new RecordCache(fileStore, `${cacheDirectory}/records`);
  const offlineFiles = new FileCache(http, fileStore, `${cacheDirectory}/offline`);
  return {
    userId,
    http,
    syncEngine: new SyncEngine({
      services,
      userId,
      http,
      recordCache,
      offlineFiles,
      operationStore,
      uploadStore,
    }),
    recordCache,
    wikiCache: new WikiCache(http, recordCache),
    offlineFiles,
    viewedFiles: new FileCache(http, fileStore, `${cacheDirectory}/viewed`),
    draftStore,
    selectProjectView: createProjectViewSelector(user),
  };
}

/** The current view of a project, for an action that has saved operations since the last render. */
export async function loadProjectView(
  { recordCache, selectProjectView, syncEngine }: Workspace,
  projectId: string,
): Promise<ProjectData> {
  const project = await recordCache.getProjectQuery(projectId).loadData();
  if (!project) {
    throw new Error(`projectId=${projectId} is not on this phone`);
  }
  return selectProjectView(project, syncEngine.operations.store.getState().items);
}
