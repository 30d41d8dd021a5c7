import { buildMediaPath } from '../../storage/storagePaths';
import { openTestWorkspace } from '../../tests/openTestWorkspace';
import { deleteUploadedFiles } from '../storageUsage';

const CONTENT = {
  date: '2027-01-08',
  weather: '',
  crewCount: 2,
  notes: '',
  photoKeys: ['photo-1'],
};

/** The log stays queued; its photo is uploaded. */
async function saveUnsentLog({ server, services, workspace }) {
  server.refuseRoute('POST /projects/:id/daily-logs', 503, 'service_unavailable');
  await services.fileStore.writeFile(buildMediaPath(workspace.userId, 'photo-1', 'photo'), 'JPEG');
  await workspace.syncEngine.saveOperation({
    type: 'createDailyLog',
    projectId: 'project-1',
    payload: { logId: 'log-1', content: CONTENT },
  });
  await jest.advanceTimersByTimeAsync(0);
}

test('a photo of unsent work is uploaded again when the server has lost it', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  await saveUnsentLog({ server, services, workspace });
  server.project.mediaFiles = [];

  await jest.advanceTimersByTimeAsync(30_000);

  expect(server.project.mediaFiles).toEqual([{ id: 'photo-1', kind: 'photo' }]);
});

test('a photo that the server accepts but never lists is uploaded again only once', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  server.routes['POST /media'] = () => ({ remoteKey: 'photo-1' });
  await saveUnsentLog({ server, services, workspace });

  await jest.advanceTimersByTimeAsync(120_000);

  expect(server.listRequestBodies('POST /media')).toHaveLength(2);
});

test('a discarded photo is not queued again', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  server.refuseRoute('POST /media', 422, 'media_invalid');
  await saveUnsentLog({ server, services, workspace });

  await workspace.syncEngine.discardMedia({ id: 'photo-1', kind: 'photo' });
  await jest.advanceTimersByTimeAsync(30_000);

  expect(workspace.syncEngine.uploads.store.getState().items).toEqual([]);
});

test('freeing storage keeps a photo whose upload response was lost', async () => {
  const { server, services, workspace } = await openTestWorkspace();
  server.refuseRoute('POST /media', 503, 'service_unavailable');
  await saveUnsentLog({ server, services, workspace });
  server.project.mediaFiles = [{ id: 'photo-1', kind: 'photo' }];
  await workspace.syncEngine.pullChanges();

  await deleteUploadedFiles(services.fileStore, workspace);

  const path = buildMediaPath(workspace.userId, 'photo-1', 'photo');
  expect(services.fileStore.files.has(path)).toBe(true);
});
