import { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import { createHttpClient } from '../../api/httpClient';
import { FakeFileStore } from '../../tests/fakes/FakeFileStore';
import { buildProject } from '../../tests/records/projects';
import { buildRfi } from '../../tests/records/rfis';
import { buildSheet } from '../../tests/records/sheets';
import { FileCache } from '../FileCache';
import { OfflineDownloader } from '../OfflineDownloader';
import { createSyncStore } from '../syncStore';

// An overview and 9 x 6 tiles.
const SHEET_FILE_COUNT = 55;
const PROJECT = buildProject({
  sheets: [buildSheet(), buildSheet({ id: 'sheet-2', revisionId: 'revision-2' })],
});

function createHarness(fileStore = new FakeFileStore()) {
  const network = {
    isOnline: true,
    isReachable: true,
    missingRevisionId: 'none',
    activeCount: 0,
    peakCount: 0,
    urls: [] as string[],
  };

  async function httpAdapter(config: InternalAxiosRequestConfig) {
    const { url = '' } = config;
    network.urls.push(url);
    network.activeCount += 1;
    network.peakCount = Math.max(network.peakCount, network.activeCount);
    await new Promise((resolve) => setTimeout(resolve, 10));
    network.activeCount -= 1;
    const response = { status: 200, statusText: '', headers: {}, config, data: new ArrayBuffer(1) };
    if (!network.isReachable) {
      throw new AxiosError('Network Error');
    }
    if (url.includes(network.missingRevisionId)) {
      const data = Uint8Array.from(Buffer.from('{"code":"not_found","detail":"No file"}')).buffer;
      throw new AxiosError('Not found', undefined, config, null, {
        ...response,
        status: 404,
        data,
      });
    }
    return response;
  }

  const http = createHttpClient({ serverUrl: 'https://redloop.test', httpAdapter });
  const store = createSyncStore();
  const downloader = new OfflineDownloader(
    new FileCache(http, fileStore, 'offline'),
    store,
    () => network.isOnline,
  );

  async function runPass(project = PROJECT) {
    await Promise.all([
      downloader.downloadProjects([project]),
      jest.advanceTimersByTimeAsync(5_000),
    ]);
    return store.getState().sheetDownloads[project.id];
  }

  return { network, fileStore, store, runPass };
}

test('a pass saves every overview and tile, and reports the sheets as saved', async () => {
  const { fileStore, runPass } = createHarness();

  expect(await runPass()).toEqual({ savedCount: 2, totalCount: 2 });
  expect(fileStore.files.size).toBe(2 * SHEET_FILE_COUNT);
});

test('a pass saves RFI snapshots and photo thumbnails, but no audio', async () => {
  const { network, runPass } = createHarness();

  await runPass(
    buildProject({
      rfis: [buildRfi()],
      mediaFiles: [
        { id: 'photo-1', kind: 'photo' },
        { id: 'audio-1', kind: 'audio' },
      ],
    }),
  );

  expect(network.urls).toEqual(['/rfis/rfi-1/snapshot', '/media/photo-1/thumbnail']);
});

test('three files download at a time', async () => {
  const { network, runPass } = createHarness();

  await runPass();

  expect(network.peakCount).toBe(3);
});

test('a pass stops when the server is unreachable', async () => {
  const { network, runPass } = createHarness();
  network.isReachable = false;

  await runPass();

  expect(network.urls.length).toBeLessThan(6);
});

test('the pass after a stopped one downloads the files', async () => {
  const { network, runPass } = createHarness();
  network.isReachable = false;
  await runPass();
  network.isReachable = true;

  expect(await runPass()).toEqual({ savedCount: 2, totalCount: 2 });
});

test('files that the server refuses do not hold up later sheets', async () => {
  const { network, runPass } = createHarness();
  network.missingRevisionId = 'revision-1';

  expect(await runPass()).toEqual({ savedCount: 1, totalCount: 2 });
});

test('after a restart without signal, saved sheets are counted with no request', async () => {
  const firstLaunch = createHarness();
  await firstLaunch.runPass(buildProject({ sheets: [buildSheet()] }));
  const { network, runPass } = createHarness(firstLaunch.fileStore);
  network.isOnline = false;

  expect(await runPass()).toEqual({ savedCount: 1, totalCount: 2 });
  expect(network.urls).toEqual([]);
});

test('the files of a replaced revision are deleted', async () => {
  const { fileStore, runPass } = createHarness();
  await runPass();

  await runPass(buildProject({ sheets: [buildSheet({ revisionId: 'revision-3' })] }));

  expect(fileStore.files.size).toBe(SHEET_FILE_COUNT);
});

test('after a restart, saved sheets are never reported as missing', async () => {
  const firstLaunch = createHarness();
  await firstLaunch.runPass();
  const { store, runPass } = createHarness(firstLaunch.fileStore);
  const savedCounts = new Set();
  store.subscribe((state) => savedCounts.add(state.sheetDownloads[PROJECT.id]?.savedCount));

  await runPass();

  expect([...savedCounts]).toEqual([2]);
});

test('a project is reported as saved only after its RFI snapshots', async () => {
  const { network, store, runPass } = createHarness();
  const latestUrls: unknown[] = [];
  store.subscribe((state) => {
    if (state.sheetDownloads[PROJECT.id]?.savedCount === 2) {
      latestUrls.push(network.urls.at(-1));
    }
  });

  await runPass({ ...PROJECT, rfis: [buildRfi()] });

  expect(latestUrls).toEqual(['/rfis/rfi-1/snapshot']);
});
