import { AxiosError, CanceledError } from 'axios';

import { uploadMedia } from '../endpoints/media';
import { createHttpClient } from '../httpClient';

const MEDIA = { id: 'media-1', projectId: 'project-1', kind: 'photo', file: new Blob([]) } as const;

function createClient(httpAdapter) {
  return createHttpClient({ serverUrl: 'https://redloop.test', httpAdapter });
}

function startUnansweredUpload() {
  const adapter = jest.fn(
    (config) =>
      new Promise((_resolve, reject) =>
        config.signal.addEventListener('abort', () => reject(new CanceledError())),
      ),
  );
  const onFailure = jest.fn();
  uploadMedia(createClient(adapter), MEDIA, jest.fn()).catch(onFailure);
  return {
    onFailure,
    reportProgress: () => adapter.mock.calls[0][0].onUploadProgress({ progress: 0.5 }),
  };
}

test('a request has a timeout of 20 s', async () => {
  const http = createClient(async (config) => ({ status: 200, headers: {}, config }));

  expect((await http.get('/projects')).config.timeout).toBe(20_000);
});

test.each([
  ['text/html', '<h1>Guest Wi-Fi</h1>'],
  ['text/plain', new ArrayBuffer(2)],
  ['application/json', '{"truncated'],
  ['application/json', ''],
])('status 200 with %s and the body %p counts as unreachable', async (contentType, data) => {
  const http = createClient(async (config) => ({
    status: 200,
    headers: { 'content-type': contentType },
    data,
    config,
  }));

  await expect(http.get('/projects')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a 403 from a proxy counts as unreachable, not as a refusal', async () => {
  const http = createClient(async (config) => {
    throw new AxiosError('Forbidden', undefined, config, null, { status: 403, data: 'Blocked' });
  });

  await expect(http.get('/projects')).rejects.toMatchObject({ code: 'unreachable' });
});

test('an upload fails after 60 s without progress', async () => {
  const { onFailure } = startUnansweredUpload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'unreachable' }));
});

test('an upload that makes progress outlasts 60 s', async () => {
  const { onFailure, reportProgress } = startUnansweredUpload();
  await jest.advanceTimersByTimeAsync(50_000);

  reportProgress();
  await jest.advanceTimersByTimeAsync(50_000);

  expect(onFailure).not.toHaveBeenCalled();
});
