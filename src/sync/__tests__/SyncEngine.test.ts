import { openTestWorkspace } from '../../tests/openTestWorkspace';
import type { Workspace } from '../workspace';

const COMPLETION_ROUTE = 'PUT /tasks/:id/completion';

async function completeTask({ syncEngine }: Workspace) {
  const completion = { done: true, at: '2027-01-08T15:00:00Z' };
  await syncEngine.saveOperation({
    type: 'setTaskCompletion',
    projectId: 'project-1',
    payload: { taskId: 'task-1', completion },
  });
  await jest.advanceTimersByTimeAsync(0);
}

function listPendingOps({ syncEngine }: Workspace) {
  return syncEngine.operations.store.getState().items;
}

async function readProjectView(workspace: Workspace) {
  const [project] = await workspace.recordCache.loadProjects();
  return workspace.selectProjectView(project, listPendingOps(workspace));
}

test('an operation leaves the queue once a pull includes it', async () => {
  const { workspace } = await openTestWorkspace();

  await completeTask(workspace);

  expect(listPendingOps(workspace)).toEqual([]);
  expect((await readProjectView(workspace)).tasks[0].done).toBe(true);
});

test('a 200 that does not echo the id leaves the operation waiting', async () => {
  const { server, workspace } = await openTestWorkspace();
  server.routes[COMPLETION_ROUTE] = () => ({ message: 'Welcome to the guest network' });

  await completeTask(workspace);

  expect(listPendingOps(workspace)).toMatchObject([{ status: 'waiting' }]);
});

test('a confirmed change that was never pulled still shows after a restart', async () => {
  const { server, workspace, startWorkspace } = await openTestWorkspace();
  server.refuseRoute('GET /projects/:id/changes', 503, 'service_unavailable');
  await completeTask(workspace);
  workspace.syncEngine.stopSync();

  const restartedWorkspace = await startWorkspace();

  expect((await readProjectView(restartedWorkspace)).tasks[0].done).toBe(true);
});

test('a confirmed change still shows when the pull cannot be stored', async () => {
  const { services, workspace } = await openTestWorkspace();
  services.fileStore.failsWrites = true;

  await completeTask(workspace);

  expect((await readProjectView(workspace)).tasks[0].done).toBe(true);
});

test('returning to the foreground retries at once', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  const restoreRoute = server.refuseRoute(COMPLETION_ROUTE, 503, 'service_unavailable');
  await completeTask(workspace);
  restoreRoute();

  services.appLifecycle.changeState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(server.project.tasks[0].done).toBe(true);
});

test('Sync now sends although the network monitor wrongly reports offline', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  services.networkMonitor.setOnline(false);
  await completeTask(workspace);

  await workspace.syncEngine.syncNow();
  await jest.advanceTimersByTimeAsync(0);

  expect(server.project.tasks[0].done).toBe(true);
});

test('a project that is no longer assigned is deleted from the phone', async () => {
  const { server, workspace } = await openTestWorkspace();
  server.projects = [];

  await workspace.syncEngine.syncNow();

  expect(await workspace.recordCache.getProjectQuery('project-1').loadData()).toBeNull();
});

test("a proxy's JSON is not stored as the project list", async () => {
  const { server, workspace } = await openTestWorkspace();
  server.projects = [];
  await workspace.syncEngine.syncNow();
  server.routes['GET /projects'] = () => ({ captive: true });

  await workspace.syncEngine.syncNow();

  expect(await workspace.recordCache.loadProjects()).toEqual([]);
});

test('a response that arrives after a stop writes nothing', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  server.delayMs = 10_000;
  await completeTask(workspace);
  workspace.syncEngine.stopSync();
  const storedValues = new Map(services.keyValueStorage.values);

  await jest.advanceTimersByTimeAsync(10_000);

  expect(services.keyValueStorage.values).toEqual(storedValues);
});
