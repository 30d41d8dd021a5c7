import { listProjects } from '../../api/endpoints/projects';
import { openTestWorkspace } from '../../tests/openTestWorkspace';
import { TECH } from '../../tests/records/users';

test('concurrent 401s share one refresh', async () => {
  const { server, workspace } = await openTestWorkspace();
  server.tokenGeneration += 1;

  await Promise.all([listProjects(workspace.http), listProjects(workspace.http)]);

  expect(server.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

test('a second 401 is not refreshed again', async () => {
  const { server, workspace } = await openTestWorkspace();
  server.refuseRoute('GET /projects', 401, 'access_token_invalid');

  await expect(listProjects(workspace.http)).rejects.toMatchObject({
    code: 'access_token_invalid',
  });

  expect(server.listRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  [401, 'refresh_token_rejected', 'expired'],
  [503, 'service_unavailable', 'signedIn'],
] as const)(
  'a refresh answered with %i %s leaves the session %s',
  async (status, code, expected) => {
    const { server, sessionStore, workspace } = await openTestWorkspace();
    server.tokenGeneration += 1;
    server.refuseRoute('POST /auth/refresh', status, code);

    await workspace.syncEngine.syncNow();

    expect(sessionStore.getState().status).toBe(expected);
  },
);

test('a workspace never sends a request as the next user', async () => {
  const { server, sessionStore, workspace } = await openTestWorkspace();
  server.user = TECH;
  await sessionStore.getState().signIn();

  await expect(listProjects(workspace.http)).rejects.toMatchObject({
    code: 'refresh_token_rejected',
  });
});

test('company_inactive marks the company as inactive', async () => {
  const { server, sessionStore, workspace } = await openTestWorkspace();
  server.refuseRoute('GET /projects', 403, 'company_inactive');

  await workspace.syncEngine.syncNow();

  expect(sessionStore.getState().user?.company.active).toBe(false);
});

test('tokens that survived an uninstall are discarded', async () => {
  const { services, sessionStore } = await openTestWorkspace();
  services.keyValueStorage.values.clear();

  await sessionStore.getState().restoreSession();

  expect(sessionStore.getState().status).toBe('signedOut');
  expect(services.secureStorage.secrets.size).toBe(0);
});

test("a proxy's JSON in place of new tokens leaves the stored ones unchanged", async () => {
  const { server, services, workspace } = await openTestWorkspace();
  const storedSecrets = new Map(services.secureStorage.secrets);
  server.tokenGeneration += 1;
  server.routes['POST /auth/refresh'] = () => ({ captive: true });

  await workspace.syncEngine.syncNow();

  expect(services.secureStorage.secrets).toEqual(storedSecrets);
});

test('a request that was repeated after a refresh fails if the user has signed out', async () => {
  const { server, sessionStore, workspace } = await openTestWorkspace();
  server.tokenGeneration += 1;
  server.routes['GET /projects'] = async () => {
    await sessionStore.getState().signOut();
    return [];
  };

  await expect(listProjects(workspace.http)).rejects.toMatchObject({
    code: 'refresh_token_rejected',
  });
});

test('a sign-out lasts although the keychain fails to delete the tokens', async () => {
  const { services, sessionStore } = await openTestWorkspace();
  services.secureStorage.failsWrites = true;
  await Promise.allSettled([sessionStore.getState().signOut()]);
  services.secureStorage.failsWrites = false;

  await sessionStore.getState().restoreSession();

  expect(sessionStore.getState().status).toBe('signedOut');
});
