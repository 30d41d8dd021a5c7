import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { downloadFile, uploadMedia } from '../../api/endpoints/media';
import { createHttpClient } from '../../api/httpClient';
import { fileStore } from '../fileStore';

// axios reads these globals on import. Only the native networking module stays mocked.
jest.mock('axios', () => {
  const networkDirectory = 'react-native/Libraries/Network';
  globalThis.XMLHttpRequest = jest.requireActual(`${networkDirectory}/XMLHttpRequest`).default;
  globalThis.FormData = jest.requireActual(`${networkDirectory}/FormData`).default;
  jest.requireActual('expo/src/winter/FormData').installFormDataPatch(globalThis.FormData);
  return jest.requireActual('axios');
});

const PHOTO_PATH = 'media/photo-1.jpg';

const { sendRequest } = NativeModules.Networking;
const http = createHttpClient(
  { serverUrl: 'https://redloop.test', httpAdapter: 'xhr' },
  { getAccessToken: () => 'token', refreshAccessToken: jest.fn(), onCompanyInactive: jest.fn() },
);

let lastRequestId = 0;

async function takeNativeRequest() {
  await waitFor(() => expect(sendRequest).toHaveBeenCalled(), { timeout: 15_000 });
  const parameters = sendRequest.mock.lastCall;
  sendRequest.mockClear();
  if (Platform.OS === 'android') {
    const [, , id, headerEntries, data, , incrementalUpdates] = parameters;
    return { id, headers: Object.fromEntries(headerEntries), data, incrementalUpdates };
  }
  const [request, reportRequestId] = parameters;
  lastRequestId += 1;
  reportRequestId(lastRequestId);
  return { ...request, id: lastRequestId };
}

function emitResponse(requestId: number, status: number, body: string) {
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [requestId, status, {}, null]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId, null, false]);
}

/** Answers each attempt with the next of `statuses`, and resolves to the last native request. */
async function uploadPhoto(statuses: number[]) {
  await fileStore.writeFile(PHOTO_PATH, 'pixels');
  const file = (await fileStore.createFormPart(PHOTO_PATH, 'image/jpeg'))!;
  const media = { id: 'photo-1', projectId: 'project-1', kind: 'photo', file } as const;
  const upload = uploadMedia(http, media, jest.fn());
  let request;
  for (const status of statuses) {
    request = await takeNativeRequest();
    emitResponse(request.id, status, JSON.stringify({ remoteKey: media.id }));
  }
  await upload;
  return request;
}

async function startDownload(status: number, body: string) {
  const download = downloadFile(http, '/media/photo-1/display');
  const request = await takeNativeRequest();
  emitResponse(request.id, status, btoa(body));
  return { download, request };
}

test.each([[[200]], [[401, 200]]])(
  'an upload answered with %j passes the file to the platform by its URI',
  async (statuses) => {
    const request = await uploadPhoto(statuses);

    expect(request.data.formData.at(-1)).toMatchObject({
      fieldName: 'file',
      uri: await fileStore.getFileUri(PHOTO_PATH),
      name: 'photo-1.jpg',
      type: 'image/jpeg',
    });
  },
);

test('an upload leaves the content type and its boundary to the platform', async () => {
  const request = await uploadPhoto([200]);

  expect(Object.keys(request.headers)).toEqual(['accept', 'authorization']);
});

test('a download resolves to the bytes of the response', async () => {
  const { download } = await startDownload(200, '\x00\x7f\xff');

  expect([...(await download)]).toEqual([0, 127, 255]);
});

test('a download asks for the progress events that restart its stall timer', async () => {
  const { download, request } = await startDownload(200, 'pixels');
  await download;

  expect(request.incrementalUpdates).toBe(true);
});

test('a refused download rejects with the error code in its bytes', async () => {
  const body = JSON.stringify({ code: 'role_forbidden', detail: 'role=tech' });

  const { download } = await startDownload(403, body);

  await expect(download).rejects.toMatchObject({ code: 'role_forbidden' });
});
