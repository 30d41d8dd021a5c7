import { randomUUID } from 'node:crypto';

import { Text } from 'react-native';

import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeAppSwitcher } from './FakeAppSwitcher';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeAudioRecorder } from './FakeAudioRecorder';
import { FakeBiometrics } from './FakeBiometrics';
import { createFakeCamera } from './fakeCamera';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePermissions } from './FakePermissions';
import { FakePositionTracker } from './FakePositionTracker';
import { FakeKeyValueStorage, FakeSecureStorage } from './FakeStorage';
import { FakeWakeLock } from './FakeWakeLock';
import { ScriptedSocket } from './ScriptedSocket';
import type { DeviceServices } from '../../services/deviceServices';
import type { InMemoryServer } from '../server/InMemoryServer';

const GRANT = { code: 'code', codeVerifier: 'verifier', redirectUri: 'redloop://sign-in' };

/** The services of a freshly installed app that talks to `server`. */
export function createFakeServices(server: InMemoryServer) {
  return {
    appVersion: '1.0.0',
    serverUrl: 'https://redloop.test',
    httpAdapter: server.handleRequest,
    generateId: randomUUID,
    appLifecycle: new FakeAppLifecycle(),
    appSwitcher: new FakeAppSwitcher(),
    assistantSocket: new ScriptedSocket(server),
    biometrics: new FakeBiometrics(),
    audioRecorder: new FakeAudioRecorder(),
    CameraPreview: createFakeCamera(),
    audioPlayer: new FakeAudioPlayer(),
    DatePicker: FakeDatePicker,
    fileStore: new FakeFileStore(),
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn() },
    HtmlView: ({ html, label }) => <Text aria-label={label}>{html}</Text>,
    keyValueStorage: new FakeKeyValueStorage(),
    nativeAppearance: { overrideScheme: jest.fn() },
    networkMonitor: new FakeNetworkMonitor(),
    permissions: new FakePermissions(),
    photoPicker: {
      takePhoto: jest.fn(async () => ['file:///cache/camera.jpg']),
      pickPhotos: jest.fn(async () => ['file:///cache/library.jpg']),
      recoverPhotos: jest.fn(async (): Promise<string[]> => []),
    },
    photoResizer: { resizePhoto: async (sourceUri) => sourceUri },
    positionTracker: new FakePositionTracker(),
    secureStorage: new FakeSecureStorage(),
    shareSheet: { sharePdf: jest.fn(async () => undefined) },
    splashScreen: { hideSplash: jest.fn() },
    systemBrowser: {
      requestAuthorization: jest.fn(async () => GRANT),
      openLink: jest.fn(async () => undefined),
    },
    wakeLock: new FakeWakeLock(),
  } satisfies DeviceServices;
}
