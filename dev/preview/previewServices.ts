import { browserBiometrics } from './browserBiometrics';
import BrowserDatePicker from './BrowserDatePicker';
import { browserFileStore } from './browserFileStore';
import BrowserHtmlView from './BrowserHtmlView';
import { createBrowserNetworkMonitor } from './browserNetworkMonitor';
import { browserPermissions } from './browserPermissions';
import { browserSecureStorage } from './browserSecureStorage';
import { browserShareSheet } from './browserShareSheet';
import SampleCamera from './SampleCamera';
import { isSamplePhoto, takeSamplePhoto } from './samplePhotos';
import { samplePositionTracker } from './samplePositionTracker';
import { sampleRecorder } from './sampleRecorder';
import { createDeviceServices, type DeviceServices } from '../../src/services/deviceServices';

/** The real services, with a stand-in for each module that a browser lacks. */
export function createPreviewServices(serverUrl: string): DeviceServices {
  const deviceServices = createDeviceServices(serverUrl);
  return {
    ...deviceServices,
    appSwitcher: { hideContent: () => () => undefined },
    biometrics: browserBiometrics,
    audioRecorder: sampleRecorder,
    CameraPreview: SampleCamera,
    DatePicker: BrowserDatePicker,
    fileStore: browserFileStore,
    HtmlView: BrowserHtmlView,
    nativeAppearance: {
      overrideScheme: (scheme) =>
        (document.documentElement.style.colorScheme = scheme ?? 'light dark'),
    },
    networkMonitor: createBrowserNetworkMonitor(serverUrl),
    permissions: browserPermissions,
    photoPicker: { ...deviceServices.photoPicker, takePhoto: async () => [takeSamplePhoto()] },
    // The samples are small JPEGs already, and a busy browser takes seconds to encode a canvas.
    photoResizer: {
      resizePhoto: async (uri) =>
        isSamplePhoto(uri) ? uri : deviceServices.photoResizer.resizePhoto(uri),
    },
    positionTracker: samplePositionTracker,
    secureStorage: browserSecureStorage,
    wakeLock: { acquireLock: () => () => undefined },
    shareSheet: browserShareSheet,
  };
}
