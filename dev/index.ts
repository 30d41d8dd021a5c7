import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';
import { Platform } from 'react-native';

import App from '../App';
import { createPreviewServices } from './preview/previewServices';
import { createDeviceServices, type DeviceServices } from '../src/services/deviceServices';

const SERVER_PORT = 8000;

function createServices(): DeviceServices {
  if (Platform.OS !== 'web') {
    const expoHost = Constants.expoConfig?.hostUri?.split(':')[0];
    return createDeviceServices(`http://${expoHost}:${SERVER_PORT}`);
  }
  // The dev server itself serves an exported preview.
  return createPreviewServices(
    __DEV__ ? `http://${location.hostname}:${SERVER_PORT}` : location.origin,
  );
}

// In the browser, sign-in ends in a popup that loads this entry only to hand back the code.
if (maybeCompleteAuthSession().type !== 'success') {
  const services = createServices();
  registerRootComponent(() => createElement(App, { services }));
}
