import { createSessionStore, type SessionStore } from '../../src/auth/sessionStore';
import { openWorkspace, type Workspace } from '../../src/sync/workspace';

export type PhoneServices = Parameters<typeof createSessionStore>[0] &
  Parameters<typeof openWorkspace>[0];

/** One launch of the app without its screens. It does what SessionGate and WorkspaceProvider do. */
export class AppProcess {
  readonly services: PhoneServices;
  readonly sessionStore: SessionStore;
  workspace: Workspace | null = null;

  private isKilled = false;

  constructor(services: PhoneServices) {
    this.services = {
      ...services,
      httpAdapter: this.bindToProcess(services).httpAdapter,
      fileStore: this.bindToProcess(services.fileStore),
      keyValueStorage: this.bindToProcess(services.keyValueStorage),
      secureStorage: this.bindToProcess(services.secureStorage),
    };
    this.sessionStore = createSessionStore(this.services);
    this.sessionStore.subscribe(({ status }) => status !== 'signedIn' && this.closeWorkspace());
  }

  /** It does nothing unless a user is signed in. */
  async startWorkspace(): Promise<void> {
    const { status, user, createAuthorizer } = this.sessionStore.getState();
    if (status === 'signedIn' && user) {
      this.closeWorkspace();
      this.workspace = await openWorkspace(this.services, user, createAuthorizer(user.id));
      this.workspace.syncEngine.startSync();
    }
  }

  killProcess(): void {
    this.isKilled = true;
    this.closeWorkspace();
  }

  private closeWorkspace(): void {
    this.workspace?.syncEngine.stopSync();
    this.workspace = null;
  }

  /** After the kill no method of `service` starts or settles, so the app's code runs no further. */
  private bindToProcess<Service extends object>(service: Service): Service {
    const blockIfKilled = (): Promise<never> | null =>
      this.isKilled ? new Promise(() => undefined) : null;
    return new Proxy(service, {
      get: (target, name) => {
        const method = Reflect.get(target, name) as (...values: unknown[]) => Promise<unknown>;
        return (...values: unknown[]) =>
          blockIfKilled() ?? method.apply(target, values).finally(blockIfKilled);
      },
    });
  }
}
