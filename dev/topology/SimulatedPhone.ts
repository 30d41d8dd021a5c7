import { randomUUID } from 'node:crypto';

import { type AxiosAdapter, getAdapter } from 'axios';

import { AppProcess, type PhoneServices } from './AppProcess';
import { httpAgent } from './httpAgent';
import { submitSignInForm } from './submitSignInForm';
import type { MediaKind } from '../../src/api/generated/schema';
import type { ProjectData } from '../../src/domain/projectData';
import { buildMediaPath } from '../../src/storage/storagePaths';
import type { Workspace } from '../../src/sync/workspace';
import { FakeAppLifecycle } from '../../src/tests/fakes/FakeAppLifecycle';
import { FakeFileStore } from '../../src/tests/fakes/FakeFileStore';
import { FakeNetworkMonitor } from '../../src/tests/fakes/FakeNetworkMonitor';
import { FakeKeyValueStorage, FakeSecureStorage } from '../../src/tests/fakes/FakeStorage';

/** The adapter that reaches the real server. Wrap it to simulate a slow or faulty network. */
export const sendHttpRequest: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, httpAgent, proxy: false, maxRedirects: 0 });

/** The app's real session and sync code in Node, on in-memory storage that outlasts a restart. */
export class SimulatedPhone {
  readonly fileStore = new FakeFileStore();
  readonly keyValueStorage = new FakeKeyValueStorage();
  readonly secureStorage = new FakeSecureStorage();
  readonly networkMonitor = new FakeNetworkMonitor();
  app: AppProcess;

  private readonly services: PhoneServices;
  private email = '';

  constructor(serverUrl: string, httpAdapter: AxiosAdapter = sendHttpRequest) {
    this.services = {
      serverUrl,
      httpAdapter,
      generateId: randomUUID,
      appLifecycle: new FakeAppLifecycle(),
      fileStore: this.fileStore,
      keyValueStorage: this.keyValueStorage,
      secureStorage: this.secureStorage,
      networkMonitor: this.networkMonitor,
      systemBrowser: {
        requestAuthorization: (endpoint) => submitSignInForm(endpoint, this.email),
        openLink: async () => undefined,
      },
    };
    this.app = new AppProcess(this.services);
  }

  get workspace(): Workspace {
    if (!this.app.workspace) {
      throw new Error(`email=${this.email} has no open workspace`);
    }
    return this.app.workspace;
  }

  /** Starts syncing as the user, who must have the test password. It does not await the pull. */
  async signIn(email: string): Promise<void> {
    this.email = email;
    await this.app.sessionStore.getState().signIn();
    await this.app.startWorkspace();
  }

  /** Kills the app wherever it is, and launches it again. */
  async restartApp(): Promise<void> {
    this.app.killProcess();
    this.app = new AppProcess(this.services);
    await this.app.sessionStore.getState().restoreSession();
    await this.app.startWorkspace();
  }

  /** The stored projects with the pending operations applied, as the screens show them. */
  async loadProjectViews(): Promise<ProjectData[]> {
    const { recordCache, syncEngine, selectProjectView } = this.workspace;
    const projects = await recordCache.loadProjects();
    const { items } = syncEngine.operations.store.getState();
    return projects.map((project) => selectProjectView(project, items));
  }

  /** Stores a captured file. Resolves to the media id for an operation to refer to. */
  async storeMedia(kind: MediaKind, content: Uint8Array): Promise<string> {
    const mediaId = randomUUID();
    await this.fileStore.writeFile(buildMediaPath(this.workspace.userId, mediaId, kind), content);
    return mediaId;
  }
}
