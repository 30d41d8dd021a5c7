import type { AxiosAdapter } from 'axios';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import { type AppLifecycle, appLifecycle } from './appLifecycle';
import { type AppSwitcher, appSwitcher } from './appSwitcher';
import { type AssistantSocket, createAssistantSocket } from './assistantSocket';
import { type AudioPlayer, audioPlayer } from './audioPlayer';
import { type AudioRecorder, audioRecorder } from './audioRecorder';
import { type Biometrics, biometrics } from './biometrics';
import CameraPreview from './CameraPreview';
import DatePicker from './DatePicker';
import { type FileStore, fileStore } from './fileStore';
import { type Haptics, haptics } from './haptics';
import HtmlView from './HtmlView';
import { type KeyValueStorage, keyValueStorage } from './keyValueStorage';
import { type NativeAppearance, nativeAppearance } from './nativeAppearance';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { type Permissions, permissions } from './permissions';
import { type PhotoPicker, photoPicker } from './photoPicker';
import { type PhotoResizer, photoResizer } from './photoResizer';
import { type PositionTracker, positionTracker } from './positionTracker';
import { type SecureStorage, secureStorage } from './secureStorage';
import { type ShareSheet, shareSheet } from './shareSheet';
import { createSplashScreen, type SplashScreen } from './splashScreen';
import { type SystemBrowser, systemBrowser } from './systemBrowser';
import { type WakeLock, wakeLock } from './wakeLock';

/** Everything that the app needs from outside JavaScript. An entry or a test passes it to App. */
export interface DeviceServices {
  appVersion: string;
  serverUrl: string;
  httpAdapter: AxiosAdapter | 'xhr';
  generateId: () => string;
  appLifecycle: AppLifecycle;
  appSwitcher: AppSwitcher;
  assistantSocket: AssistantSocket;
  biometrics: Biometrics;
  audioRecorder: AudioRecorder;
  CameraPreview: typeof CameraPreview;
  audioPlayer: AudioPlayer;
  DatePicker: typeof DatePicker;
  fileStore: FileStore;
  haptics: Haptics;
  HtmlView: typeof HtmlView;
  keyValueStorage: KeyValueStorage;
  nativeAppearance: NativeAppearance;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  positionTracker: PositionTracker;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  systemBrowser: SystemBrowser;
  wakeLock: WakeLock;
}

export function createDeviceServices(serverUrl: string): DeviceServices {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    serverUrl,
    // Only XHR sends a native file part and reports upload progress.
    httpAdapter: 'xhr',
    generateId: randomUUID,
    appLifecycle,
    appSwitcher,
    assistantSocket: createAssistantSocket(serverUrl),
    biometrics,
    audioRecorder,
    CameraPreview,
    audioPlayer,
    DatePicker,
    fileStore,
    haptics,
    HtmlView,
    keyValueStorage,
    nativeAppearance,
    networkMonitor: createNetworkMonitor(serverUrl),
    permissions,
    photoPicker,
    photoResizer,
    positionTracker,
    secureStorage,
    shareSheet,
    splashScreen: createSplashScreen(),
    systemBrowser,
    wakeLock,
  };
}
