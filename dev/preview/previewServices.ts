import { browserFileStore } from './browserFileStore';
import BrowserHtmlView from './BrowserHtmlView';
import { createBrowserNetworkMonitor } from './browserNetworkMonitor';
import { browserPermissions } from './browserPermissions';
import { browserSecureStorage } from './browserSecureStorage';
import { takeSamplePhoto } from './samplePhotos';
import { createDeviceServices, type DeviceServices } from '../../src/services/deviceServices';

/** The real services, with a stand-in for each module that a browser lacks. */
export function createPreviewServices(serverUrl: string): DeviceServices {
  const deviceServices = createDeviceServices(serverUrl);
  return {
    ...deviceServices,
    fileStore: browserFileStore,
    HtmlView: BrowserHtmlView,
    networkMonitor: createBrowserNetworkMonitor(serverUrl),
    permissions: browserPermissions,
    photoPicker: { ...deviceServices.photoPicker, takePhoto: async () => [takeSamplePhoto()] },
    secureStorage: browserSecureStorage,
  };
}
