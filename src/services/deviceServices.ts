import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'expo-crypto';

import { type AppLifecycle, appLifecycle } from './appLifecycle';
import { type FileStore, fileStore } from './fileStore';
import { type Haptics, haptics } from './haptics';
import HtmlView from './HtmlView';
import { type KeyValueStorage, keyValueStorage } from './keyValueStorage';
import { createNetworkMonitor, type NetworkMonitor } from './networkMonitor';
import { type Permissions, permissions } from './permissions';
import { type PhotoPicker, photoPicker } from './photoPicker';
import { type PhotoResizer, photoResizer } from './photoResizer';
import { type SecureStorage, secureStorage } from './secureStorage';
import { type SystemBrowser, systemBrowser } from './systemBrowser';

/** Everything that the app needs from outside JavaScript. An entry or a test passes it to App. */
export interface DeviceServices {
  serverUrl: string;
  httpAdapter: AxiosAdapter | 'xhr';
  generateId: () => string;
  appLifecycle: AppLifecycle;
  fileStore: FileStore;
  haptics: Haptics;
  HtmlView: typeof HtmlView;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  secureStorage: SecureStorage;
  systemBrowser: SystemBrowser;
}

export function createDeviceServices(serverUrl: string): DeviceServices {
  return {
    serverUrl,
    // Only XHR sends a native file part and reports upload progress.
    httpAdapter: 'xhr',
    generateId: randomUUID,
    appLifecycle,
    fileStore,
    haptics,
    HtmlView,
    keyValueStorage,
    networkMonitor: createNetworkMonitor(serverUrl),
    permissions,
    photoPicker,
    photoResizer,
    secureStorage,
    systemBrowser,
  };
}
